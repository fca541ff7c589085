import { dayOf } from "@foodmap/core/taipeiTime";

/** @typedef {import("@foodmap/core/status").OpenStatus} OpenStatus */

const MONTH_DAYS = 30;
const YEAR_DAYS = 365;

/**
 * A weekday's hours, or undefined when they are not known or the place has closed for good.
 * @param {OpenStatus | undefined} status
 * @param {number} weekday 0 for Monday
 */
export const knownHours = (status, weekday) => {
    const hours = status?.state === "permanently_closed" ? undefined : status?.weeklyHours[weekday];
    return hours && hours !== "unknown" ? hours : undefined;
};

/** @param {OpenStatus | undefined} status */
export const hasAnyHours = (status) => Boolean(status?.weeklyHours.some((_, weekday) => knownHours(status, weekday)));

/**
 * Whether it is a public holiday. A status from before midnight speaks of the day that has ended.
 * @param {OpenStatus} status
 * @param {number} now Unix milliseconds
 */
export const isHolidayNow = ({ holiday, fetchedAt }, now) =>
    Boolean(holiday) && dayOf(Date.parse(fetchedAt)) === dayOf(now);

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
