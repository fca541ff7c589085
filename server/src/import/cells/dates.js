import { problem } from "../../../../core/src/problems.js";
import { DAY_MS, dayOf, dayOfIsoDate, isoDateOf, startOfDay } from "../../../../core/src/taipeiTime.js";
import { foldText } from "../../../../core/src/text.js";
import { excerpt, RowRefusal } from "../errors.js";

const MAX_DATE_LENGTH = 50;
const ROC_YEAR_ZERO = 1911;
const SPREADSHEET_DAY_OF_1970 = 25569;
const MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];
const ZONED = /^\d{4}-\d\d-\d\d[t ]\d\d:\d\d(:\d\d(\.\d+)?)? ?(z|[+-]\d\d:?\d\d)$/;
const TIME_OF_DAY = /(?:t|,? +(?:[上下]午 ?)?)\d{1,2}:\d\d.*$/;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})\b/;

const fullYear = (digits) => Number(digits) + (digits.length === 3 ? ROC_YEAR_ZERO : 0);

const splitDay = (day) => isoDateOf(day).split("-").map(Number);

const partsWithMonthName = (text) => {
    const month = text
        .match(/[a-z]{3,}/g)
        .map((word) => MONTHS.indexOf(word.slice(0, 3)) + 1)
        .find(Boolean);
    const numbers = text.match(/\d+/g) ?? [];
    if (numbers[0]?.length === 4) numbers.reverse();
    const year = numbers.at(-1) ?? "";
    // Excel rewrites 2026-01 as Jan-26.
    const isShort = year.length === 2 && text.includes("-");
    if (!month || numbers.length > 2 || !(isShort || year.length === 4)) return [];
    return [Number(year) + (isShort ? 2000 : 0), month, ...numbers.slice(0, -1).map(Number)];
};

const partsWithYearLast = ([first, second, year], order) => {
    if (first > 12 || first === second || (order === "dayFirst" && second <= 12)) return [year, second, first];
    return second > 12 || order === "monthFirst" ? [year, first, second] : [];
};

// The year, the month and, when there is one, the day.
const splitDate = (cell, order) => {
    const whole = foldText(cell);
    if (whole.length > MAX_DATE_LENGTH) return [];
    if (ZONED.test(whole)) return Number.isNaN(Date.parse(cell)) ? [] : splitDay(dayOf(Date.parse(cell)));
    const text = whole.replace(TIME_OF_DAY, "").replace(/^民國 ?/, "");
    if (/^[3-6]\d{4}(\.\d+)?$/.test(text)) return splitDay(Math.floor(text) - SPREADSHEET_DAY_OF_1970);
    if (/^1\d{9}(\d{3})?$/.test(text)) return splitDay(dayOf(Number(text.padEnd(13, "0"))));
    if (/[a-z]{3}/.test(text)) return partsWithMonthName(text);
    if (YEAR_LAST.test(text)) return partsWithYearLast(text.match(YEAR_LAST).slice(1).map(Number), order);
    const [, year, ...rest] =
        text.match(/^(\d{4}|1\d\d) ?[-/.年] ?(\d{1,2})(?: ?[-/.月] ?(\d{1,2}) ?[日號]?| ?月份?)?$/) ??
        text.match(/^(20\d\d|1\d\d)(\d\d)(\d\d)?$/) ??
        text.replace(/^(\d{1,2})[-/.](\d{4})$/, "$2-$1").match(/^(\d{4})-(\d{1,2})$/) ??
        [];
    return year ? [fullYear(year), ...rest.filter(Boolean).map(Number)] : [];
};

const isoDateFrom = ([year, month, day]) => {
    const date = new Date(Date.UTC(year, month - 1, day));
    const isReal = year >= 1900 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
    return isReal ? isoDateOf(date.getTime() / DAY_MS) : undefined;
};

/**
 * Whether a column's dates such as 03/04/2026 put the day or the month first, when some of them can only be read one way.
 * @param {(string | undefined)[]} cells
 * @returns {"dayFirst" | "monthFirst" | undefined}
 */
export const detectDateOrder = (cells) => {
    const matches = cells.map((cell) => cell?.trim().match(YEAR_LAST)).filter(Boolean);
    const [dayFirst, monthFirst] = [1, 2].map((group) => matches.some((match) => match[group] > 12));
    if (dayFirst === monthFirst) return undefined;
    return dayFirst ? "dayFirst" : "monthFirst";
};

/**
 * A date as `YYYY-MM-DD`, in Taipei. A year of three digits is of the Republic of China's calendar.
 * @param {string | undefined} text
 * @param {ReturnType<typeof detectDateOrder>} [order]
 */
export const readDate = (text, order) => {
    const date = text && isoDateFrom(splitDate(text, order));
    if (date || !text) return date;
    throw new RowRefusal(problem("unclearDate", { value: excerpt(text) }));
};

/**
 * The last day of a date or of a month, as text that sorts with `YYYY-MM-DD`. Undefined when it is neither.
 * @param {string} text
 * @param {ReturnType<typeof detectDateOrder>} [order]
 */
export const readLastDay = (text, order) => {
    const [year, month, day] = splitDate(text, order);
    return day ? isoDateFrom([year, month, day]) : isoDateFrom([year, month, 1])?.replace(/01$/, "31");
};

/**
 * An instant in Unix milliseconds. One with no zone is in Taipei, and a date alone is its first moment.
 * @param {string} text
 * @param {ReturnType<typeof detectDateOrder>} [order]
 */
export const readInstant = (text, order) => {
    const date = readDate(text, order);
    if (ZONED.test(text.toLowerCase())) return Date.parse(text);
    const [, time] = text.match(/\d[T ]((?:[01]\d|2[0-3])(?::[0-5]\d){1,2})$/) ?? [];
    return time ? Date.parse(`${date}T${time}+08:00`) : startOfDay(dayOfIsoDate(date));
};

/**
 * A month as `YYYY-MM`, from a month or a date.
 * @param {string | undefined} text
 * @param {ReturnType<typeof detectDateOrder>} [order]
 */
export const readMonth = (text, order) => {
    if (text === undefined) return undefined;
    const [year, month, day = 1] = splitDate(text, order);
    const date = isoDateFrom([year, month, day]);
    if (date) return date.slice(0, 7);
    throw new RowRefusal(problem("unclearMonth", { value: excerpt(text) }));
};

/** @param {string | undefined} text */
export const readYear = (text) => {
    if (text === undefined) return undefined;
    // A winner's several awards may each give the year.
    const written = [...new Set(foldText(text).split("\n"))].join(" ");
    const [, year] = written.match(/^(?:民國)? ?(1\d\d|\d,?\d{3})(?:\.0+)? ?年?度?$/) ?? [];
    if (year) return fullYear(year.replace(",", ""));
    throw new RowRefusal(problem("unclearYear", { value: excerpt(text) }));
};

/**
 * A time in a video, from seconds or from `4:12` or `1:04:12`. Undefined for anything else.
 * @param {string} text
 */
export const readSeconds = (text) =>
    /^(\d{1,5}|(\d:)?\d{1,3}:[0-5]\d|0\d:\d\d:\d\d)$/.test(foldText(text))
        ? foldText(text)
              .split(":")
              .reduce((seconds, part) => seconds * 60 + Number(part), 0)
        : undefined;
