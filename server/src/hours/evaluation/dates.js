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
export const dateOf = cachedByDay((day) => {
    const at = new Date(day * DAY_MS);
    const [year, month] = [at.getUTCFullYear(), at.getUTCMonth() + 1];
    return { year, month, date: at.getUTCDate(), monthLength: new Date(Date.UTC(year, month, 0)).getUTCDate() };
});

/**
 * The lunar date of a Taipei day. A leap month is negative. `ofNewYear` counts from the nearest Lunar
 * New Year: 1 is 初一, and 0 is 除夕.
 * @type {(day: number) => { month: number, date: number, ofNewYear: number }}
 */
export const lunarDateOf = cachedByDay((day) => {
    const { year, month, date } = dateOf(day);
    const solar = Solar.fromYmd(year, month, date);
    const lunar = solar.getLunar();
    const newYear = Lunar.fromYmd(month > 8 ? year + 1 : year, 1, 1).getSolar();
    return { month: lunar.getMonth(), date: lunar.getDay(), ofNewYear: solar.subtract(newYear) + 1 };
});
