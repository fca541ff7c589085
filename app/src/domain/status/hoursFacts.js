import { dayOf, weekdayOf } from "@foodmap/core/taipeiTime";

/** @typedef {import("@foodmap/core/status").OpenStatus} OpenStatus */

const MONTH_DAYS = 30;
const YEAR_DAYS = 365;

const isKnown = (hours) => Boolean(hours) && hours !== "unknown";
const isInBusiness = (status) => Boolean(status) && status.state !== "permanently_closed";

// What a status from before midnight says of "today" is about the day that has ended.
const isFromToday = ({ fetchedAt }, now) => dayOf(Date.parse(fetchedAt)) === dayOf(now);

/**
 * Today's hours, or undefined when they are not known or the place has closed for good.
 * @param {OpenStatus | undefined} status
 * @param {number} now Unix milliseconds
 */
export const hoursToday = (status, now) => {
    if (!isInBusiness(status)) return undefined;
    return [isFromToday(status, now) && status.todayHours, status.weeklyHours[weekdayOf(dayOf(now))]].find(isKnown);
};

/** @param {OpenStatus | undefined} status */
export const hasAnyHours = (status) => isInBusiness(status) && status.weeklyHours.some(isKnown);

/**
 * @param {OpenStatus} status
 * @param {number} now Unix milliseconds
 */
export const isHolidayNow = (status, now) => Boolean(status.holiday) && isFromToday(status, now);

/**
 * How long ago the hours were confirmed, in the largest unit that fits.
 * @param {string} hoursUpdatedAt ISO 8601
 * @param {number} now Unix milliseconds
 * @returns {{ unit: "today" | "days" | "months" | "years", count?: number }}
 */
export const ageOfHours = (hoursUpdatedAt, now) => {
    const days = dayOf(now) - dayOf(Date.parse(hoursUpdatedAt));
    if (days < 1) return { unit: "today" };
    if (days < 2 * MONTH_DAYS) return { unit: "days", count: days };
    if (days < 2 * YEAR_DAYS) return { unit: "months", count: Math.floor(days / MONTH_DAYS) };
    return { unit: "years", count: Math.floor(days / YEAR_DAYS) };
};
