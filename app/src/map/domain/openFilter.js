import { STATUS_HORIZON_DAYS } from "@foodmap/core/limits";
import { DAY_MS, MINUTE_MS, startOfDay } from "@foodmap/core/taipeiTime";
import { foldText } from "@foodmap/core/text";

// Open now and Open at are kept with the other filters, as `open: ["now"]` or `open: [unixMs]`.

/**
 * What the Open filter asks for. A chosen time that has passed no longer filters anything.
 * @param {import("../../domain/filters/filters.js").Filters} filters
 * @param {number} now Unix milliseconds
 * @returns {{ isOn: boolean, at: number | null }} `at` is null for Open now
 */
export const readOpenFilter = ({ open = [] }, now) => {
    const [choice] = open;
    if (typeof choice === "number" && choice + MINUTE_MS > now) return { isOn: true, at: choice };
    return { isOn: choice === "now", at: null };
};

/**
 * @param {import("../../domain/filters/filters.js").Filters} filters
 * @param {"now" | number | null} choice Null turns the Open filter off
 */
export const withOpen = (filters, choice) => ({ ...filters, open: choice === null ? [] : [choice] });

/**
 * Whether the Open filter hides a place in this state. An unknown one stays, since it may well be open.
 * @param {string} state
 */
export const isShut = (state) => state === "closed" || state === "permanently_closed";

/**
 * How many of these states are open, unknown and shut.
 * @param {string[]} states
 */
export const countStates = (states) => ({
    open: states.filter((state) => state === "open").length,
    unknown: states.filter((state) => state === "unknown").length,
    closed: states.filter(isShut).length,
});

/**
 * Reads a time typed for Open at: `18:30`, `1830`, `9` or `9.05`.
 * @param {number} day As `dayOf` counts
 * @param {string} text
 * @param {number} now Unix milliseconds
 * @returns {{ at: number } | { problem: "notTime" | "past" | "tooFar" }}
 */
export const readOpenAt = (day, text, now) => {
    const [, hour, minute = 0] = /^(\d\d?)(?:[:.]?([0-5]\d))?$/.exec(foldText(text).trim()) ?? [];
    const sinceMidnight = (Number(hour) * 60 + Number(minute)) * MINUTE_MS;
    if (!(sinceMidnight <= DAY_MS)) return { problem: "notTime" };

    const at = startOfDay(day) + sinceMidnight;
    if (at + MINUTE_MS <= now) return { problem: "past" };
    return at - now < STATUS_HORIZON_DAYS * DAY_MS ? { at } : { problem: "tooFar" };
};
