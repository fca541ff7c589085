import { LRUCache } from "lru-cache";
import { Lunar, Solar } from "lunar-typescript";
import { DAY_MS } from "../../../../core/src/taipeiTime.js";

const CACHED_DAYS = 1000;

const cachedByDay = (compute) => {
    const cache = new LRUCache({ max: CACHED_DAYS, memoMethod: compute });
    return (day) => cache.memo(day);
};

/**
 * The Gregorian date of a Taipei day, and how many days its month has.
 * @type {(day: number) => { year: number, month: number, date: number, monthLength: number }}
 */
export const toDate = cachedByDay((day) => {
    const at = new Date(day * DAY_MS);
    const [year, month] = [at.getUTCFullYear(), at.getUTCMonth() + 1];
    return { year, month, date: at.getUTCDate(), monthLength: new Date(Date.UTC(year, month, 0)).getUTCDate() };
});

/** The day, as `dayOf` counts, of a Gregorian date. A date past the month's end is its last. */
export const dayOfDate = (year, month, date) =>
    Math.min(Date.UTC(year, month - 1, date), Date.UTC(year, month, 0)) / DAY_MS;

/** The year that puts a month and date nearest to a day. */
export const nearestYear = (month, date, day) => {
    const { year } = toDate(day);
    const distance = (candidate) => Math.abs(dayOfDate(candidate, month, date) - day);
    return [year - 1, year + 1].reduce((best, other) => (distance(other) < distance(best) ? other : best), year);
};

/**
 * The lunar date of a Taipei day. A leap month is negative. `ofNewYear` counts from the nearest Lunar
 * New Year: 1 is 初一, and 0 is 除夕.
 * @type {(day: number) => { month: number, date: number, ofNewYear: number }}
 */
export const toLunarDate = cachedByDay((day) => {
    const { year, month, date } = toDate(day);
    const solar = Solar.fromYmd(year, month, date);
    const lunar = solar.getLunar();
    const newYear = Lunar.fromYmd(month > 8 ? year + 1 : year, 1, 1).getSolar();
    return { month: lunar.getMonth(), date: lunar.getDay(), ofNewYear: solar.subtract(newYear) + 1 };
});

/** The day, as `dayOf` counts, of a date in the lunar year that begins in a Gregorian year. */
export const dayOfLunarDate = (year, month, date) => {
    const solar = Lunar.fromYmd(year, month, date).getSolar();
    return dayOfDate(solar.getYear(), solar.getMonth(), solar.getDay());
};
