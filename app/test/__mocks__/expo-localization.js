import { phone } from "../support/phone";

export const getLocales = () => [{ languageCode: phone.language }];
export const useLocales = getLocales;
