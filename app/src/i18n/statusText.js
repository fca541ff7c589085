import { weekdayOf } from "@foodmap/core/taipeiTime";

/**
 * The two parts of a status in the diner's language, such as "Open now" and "until 21:00".
 * @param {import("i18next").TFunction} t
 * @param {import("../domain/status/statusPhrase").StatusPhrase} phrase
 * @returns {{ headline: string, detail: string | null }}
 */
export const statusText = (t, { headline, detail }) => {
    const day = detail?.weekday === undefined ? undefined : t(`status:weekday.${detail.weekday}`);
    return {
        headline: t(`status:${headline}`),
        detail: detail && t(`status:${detail.key}`, { day, time: detail.time, minutes: detail.minutes }),
    };
};

const DAY_WORDS = { closed: "dayClosed", unknown: "unknown", "": "unknown", "00:00–24:00": "allDay" };

/**
 * One entry of `weeklyHours` in the diner's language.
 * @param {import("i18next").TFunction} t
 * @param {string | undefined} hours
 */
export const dayHoursText = (t, hours = "") =>
    Object.hasOwn(DAY_WORDS, hours) ? t(`status:${DAY_WORDS[hours]}`) : hours;

/**
 * A day of the coming week: "Today", "Thu", or "Next Wed" for the one that shares today's name.
 * @param {import("i18next").TFunction} t
 * @param {number} day As `dayOf` counts
 * @param {number} today
 */
export const dayName = (t, day, today) => {
    if (day === today) return t("status:today");
    const name = t(`status:weekdayShort.${weekdayOf(day)}`);
    return weekdayOf(day) === weekdayOf(today) ? t("status:next", { day: name }) : name;
};
