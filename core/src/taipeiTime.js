// Taipei is UTC+8 all year, so plain arithmetic is exact and needs neither Intl nor the device's zone.

export const MINUTE_MS = 60 * 1000;
export const DAY_MINUTES = 24 * 60;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

const OFFSET_MS = 8 * 60 * MINUTE_MS;

/**
 * The Taipei day that an instant falls on, counted from 1970-01-01.
 * @param {number} ms Unix milliseconds
 */
export const dayOf = (ms) => Math.floor((ms + OFFSET_MS) / DAY_MS);

/**
 * The instant, in Unix milliseconds, at which a Taipei day begins.
 * @param {number} day As `dayOf` counts
 */
export const startOfDay = (day) => day * DAY_MS - OFFSET_MS;

/**
 * Minutes since the last Taipei midnight.
 * @param {number} ms Unix milliseconds
 */
export const minuteOf = (ms) => Math.floor((ms - startOfDay(dayOf(ms))) / MINUTE_MS);

/**
 * 0 for Monday to 6 for Sunday.
 * @param {number} day As `dayOf` counts
 */
export const weekdayOf = (day) => (((day + 3) % 7) + 7) % 7;

/**
 * A day as `YYYY-MM-DD`.
 * @param {number} day As `dayOf` counts
 */
export const isoDateOf = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);

/**
 * The day, as `dayOf` counts, of a `YYYY-MM-DD` date.
 * @param {string} isoDate
 */
export const dayOfIsoDate = (isoDate) => Date.parse(isoDate) / DAY_MS;

/**
 * Minutes since midnight as `HH:MM`.
 * @param {number} minutes
 */
export const clockText = (minutes) =>
    `${String(Math.floor(minutes / 60)).padStart(2, "0")}:${String(minutes % 60).padStart(2, "0")}`;
