/** A phone's screen reader follows the phone's language, so there is nothing to tell it. */
export const announceLanguage = () => {};
