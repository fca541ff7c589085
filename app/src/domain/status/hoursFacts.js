import { nextChange, stateAt } from "@foodmap/core/status";
import { clockText, dayOf, isoDateOf, minuteOf, weekdayOf } from "@foodmap/core/taipeiTime";

/**
 * @typedef {import("@foodmap/core/status").OpenStatus} OpenStatus
 * @typedef {object} DayHours
 * @property {string} hours As in `weeklyHours`
 * @property {{ from: string, to: string | null, untilSoldOut: boolean }[]} doubtfulShifts
 */

const MONTH_DAYS = 30;
const YEAR_DAYS = 365;

const isKnown = ({ hours, doubtfulShifts }) => (Boolean(hours) && hours !== "unknown") || doubtfulShifts.length > 0;
const isInBusiness = (status) => Boolean(status) && status.state !== "permanently_closed";

/**
 * One day of the ordinary week.
 * @param {OpenStatus} status
 * @param {number} weekday 0 is Monday
 * @returns {DayHours}
 */
export const ordinaryHours = (status, weekday) => ({
    hours: status.weeklyHours[weekday],
    doubtfulShifts: status.doubtfulShifts?.[weekday] ?? [],
});

/**
 * The hours that begin on one of the next seven days.
 * @param {OpenStatus} status
 * @param {number} day As `dayOf` counts
 * @returns {DayHours}
 */
export const hoursOnDay = (status, day) => {
    const exception = status.exceptions?.find(({ date }) => date === isoDateOf(day));
    return exception ? { hours: exception.hours, doubtfulShifts: [] } : ordinaryHours(status, weekdayOf(day));
};

/** When last night's shift ends, if the place is open on it now and today's hours do not say so. */
const findEndOfNight = (status, now, { hours }) => {
    const change = nextChange(status, now);
    if (stateAt(status, now) !== "open" || change?.state !== "closed" || dayOf(change.at) !== dayOf(now)) return null;
    const end = clockText(minuteOf(change.at));
    return /^\d\d:\d\d/.test(hours) && hours < end ? null : end;
};

/**
 * Today's hours, or undefined when they are not known, or the place is closed for now or for good.
 * @param {OpenStatus | undefined} status
 * @param {number} now Unix milliseconds
 * @returns {(DayHours & { openUntil: string | null }) | undefined} `openUntil` is the end of last night's shift
 */
export const hoursToday = (status, now) => {
    if (!isInBusiness(status) || closureAt(status, now)) return undefined;
    const listed = hoursOnDay(status, dayOf(now));
    // A provider may word today's hours itself. In a status from before midnight, they are about the day that has ended.
    const worded = { ...listed, hours: dayOf(Date.parse(status.fetchedAt)) === dayOf(now) && status.todayHours };
    const today = worded.hours && worded.hours !== "unknown" ? worded : listed;
    return isKnown(today) ? { ...today, openUntil: findEndOfNight(status, now, today) } : undefined;
};

/** @param {OpenStatus | undefined} status */
export const hasAnyHours = (status) =>
    isInBusiness(status) &&
    (status.weeklyHours.some((_, weekday) => isKnown(ordinaryHours(status, weekday))) ||
        Boolean(status.exceptions?.some(({ hours, reason }) => reason !== "closure" && hours !== "unknown")));

/**
 * The closure that is in force at an instant, if any.
 * @param {OpenStatus} status
 * @param {number} ms Unix milliseconds
 */
export const closureAt = ({ closure, closedUntil }, ms) =>
    closure && (!closedUntil || isoDateOf(dayOf(ms)) <= closedUntil) ? closure : null;

/**
 * The public holiday that falls on a day of the coming week, if any.
 * @param {OpenStatus} status
 * @param {number} day As `dayOf` counts
 */
export const findHoliday = (status, day) => status.holidays?.find(({ date }) => date === isoDateOf(day));

/**
 * How long ago the hours were confirmed, in the largest unit that fits. Null when that is not known.
 * @param {string | null | undefined} hoursUpdatedAt ISO 8601
 * @param {number} now Unix milliseconds
 * @returns {{ unit: "today" | "days" | "months" | "years", count?: number } | null}
 */
export const ageOfHours = (hoursUpdatedAt, now) => {
    const days = dayOf(now) - dayOf(Date.parse(hoursUpdatedAt));
    if (!(days >= 0)) return null;
    if (days < 1) return { unit: "today" };
    if (days < 2 * MONTH_DAYS) return { unit: "days", count: days };
    if (days <= YEAR_DAYS) return { unit: "months", count: Math.floor(days / MONTH_DAYS) };
    return { unit: "years", count: Math.floor(days / YEAR_DAYS) };
};
