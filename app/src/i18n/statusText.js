import { isoDateOf, weekdayOf } from "@foodmap/core/taipeiTime";

/** 2027-03-01 as 3/1. */
const shortDate = (isoDate) => isoDate.split("-").slice(1).map(Number).join("/");

/**
 * The two parts of a status in the diner's language, such as "Open now" and "until 21:00".
 * @param {import("i18next").TFunction} t
 * @param {import("../domain/status/statusPhrase").StatusPhrase} phrase
 * @returns {{ headline: string, detail: string | null }}
 */
export const statusText = (t, { headline, detail }) => {
    const day = detail?.weekday === undefined ? undefined : t(`status:weekday.${detail.weekday}`);
    const date = detail?.date && shortDate(detail.date);
    return {
        headline: t(`status:${headline}`),
        detail: detail && t(`status:${detail.key}`, { day, date, time: detail.time, minutes: detail.minutes }),
    };
};

const DAY_WORDS = { closed: "dayClosed", unknown: "unknown", "": "unknown", "00:00–24:00": "allDay" };

const doubtfulShiftText = (t, { from, to, untilSoldOut }) => {
    if (to) return t("status:maybe", { hours: `${from}–${to}` });
    return t(untilSoldOut ? "status:untilSoldOut" : "status:fromTime", { time: from });
};

/**
 * A day's shifts in the diner's language, in order: the sure ones, and those in doubt.
 * @param {import("i18next").TFunction} t
 * @param {import("../domain/status/hoursFacts").DayHours} day
 * @returns {string[]}
 */
export const shiftTexts = (t, { hours = "", doubtfulShifts }) => {
    const isWord = Object.hasOwn(DAY_WORDS, hours);
    if (doubtfulShifts.length === 0)
        return isWord ? [t(`status:${DAY_WORDS[hours]}`)] : hours.split(/, (?=\d\d:\d\d–)/);
    return [
        ...(isWord ? [] : hours.split(", ").map((shift) => [shift, shift])),
        ...doubtfulShifts.map((shift) => [shift.from, doubtfulShiftText(t, shift)]),
    ]
        .sort(([first], [second]) => (first < second ? -1 : 1))
        .map(([, text]) => text);
};

/**
 * Today's hours, after what is left of last night's: "Until 02:00, then closed".
 * @param {import("i18next").TFunction} t
 * @param {ReturnType<import("../domain/status/hoursFacts").hoursToday>} today
 */
export const todayText = (t, today) => {
    const hours = shiftTexts(t, today).join(t("status:comma"));
    if (!today.openUntil) return hours;
    return t(today.hours === "closed" ? "status:untilThenClosed" : "status:untilThen", {
        time: today.openUntil,
        hours,
    });
};

/**
 * Days of the week, such as "Mon, Wed–Sun".
 * @param {import("i18next").TFunction} t
 * @param {[number, number][]} runs
 */
export const weekdaysText = (t, runs) => {
    const name = (weekday) => t(`status:weekdayShort.${weekday}`);
    const runText = ([first, last]) => {
        if (first === last) return name(first);
        return last - first === 6 ? t("status:everyDay") : t("status:dayRun", { from: name(first), to: name(last) });
    };
    return runs.map(runText).join(t("status:comma"));
};

/**
 * The dates of an exception, such as "Mon 3/1 · Holiday".
 * @param {import("i18next").TFunction} t
 * @param {import("../domain/status/hoursTable").DatedLine} line
 * @param {string} language Holidays are named only in Chinese
 */
export const datesText = (t, { from, to, holiday }, language) => {
    const dateText = (day) =>
        t("status:date", { date: shortDate(isoDateOf(day)), day: t(`status:weekdayShort.${weekdayOf(day)}`) });
    const dates = from === to ? dateText(from) : [from, to].map((day) => shortDate(isoDateOf(day))).join("–");
    if (holiday === undefined) return dates;
    return `${dates} · ${(language.startsWith("zh") && holiday) || t("status:holiday")}`;
};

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
