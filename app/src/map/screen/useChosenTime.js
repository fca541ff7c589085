import { clockText, dayOf, minuteOf } from "@foodmap/core/taipeiTime";
import { useTranslation } from "react-i18next";
import { useNow } from "../../data/clock";
import { dayName } from "../../i18n/statusText";

/**
 * The time chosen for Open at, in the diner's language.
 * @param {number | null} at Unix milliseconds
 * @returns {{ day: string, time: string } | null}
 */
export const useChosenTime = (at) => {
    const { t } = useTranslation();
    const today = dayOf(useNow());
    return at === null ? null : { day: dayName(t, dayOf(at), today), time: clockText(minuteOf(at)) };
};
