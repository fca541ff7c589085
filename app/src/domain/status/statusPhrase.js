import { STATUS_HORIZON_DAYS } from "@foodmap/core/limits";
import { nextChange, stateAt } from "@foodmap/core/status";
import { clockText, DAY_MINUTES, DAY_MS, dayOf, MINUTE_MS, minuteOf, weekdayOf } from "@foodmap/core/taipeiTime";
import { closureAt, hoursOnDay } from "./hoursFacts.js";

const CLOSING_SOON_MINUTES = 30;
const COUNTDOWN_MINUTES = 60;
const WEEK_DAYS = 7;

/**
 * @typedef {object} StatusPhrase What to say about a place, as keys of the `status` texts.
 * @property {"open" | "closed" | "unknown" | "permanently_closed"} state
 * @property {string} headline
 * @property {{ key: string, time?: string, weekday?: number, minutes?: number, date?: string } | null} detail
 * @property {boolean} closingSoon
 */

// A provider that gave only "open now" has said nothing about any other time, and changes are listed for a week.
const reaches = ({ changes, fetchedAt }, ms) =>
    Boolean(changes) && ms < Date.parse(fetchedAt) + STATUS_HORIZON_DAYS * DAY_MS;

const minutesUntil = (change, ms) => Math.ceil((change.at - ms) / MINUTE_MS);

/**
 * The state to show for a place now, or at the time that the diner chose.
 * @param {import("@foodmap/core/status").OpenStatus | undefined} status
 * @param {number} now Unix milliseconds
 * @param {number | null} [at] Unix milliseconds
 */
export const shownState = (status, now, at = null) => {
    if (!status) return "unknown";
    if (at !== null && status.state !== "permanently_closed" && !reaches(status, at)) return "unknown";
    return stateAt(status, at ?? now);
};

/**
 * Whether a place is open at an instant and closes within half an hour of it.
 * @param {import("@foodmap/core/status").OpenStatus | undefined} status
 * @param {number} ms Unix milliseconds
 */
export const isClosingSoon = (status, ms) => {
    if (!status || stateAt(status, ms) !== "open") return false;
    const change = nextChange(status, ms);
    return change?.state === "closed" && minutesUntil(change, ms) <= CLOSING_SOON_MINUTES;
};

// Shops write closing at midnight as 24:00 of the day that ends.
const closingTime = (at) => clockText(minuteOf(at) || DAY_MINUTES);

const openWords = (status, ms, isLive) => {
    const headline = isLive ? "openNow" : "openThen";
    if (!status.changes) return { headline, detail: null };

    const change = nextChange(status, ms);
    if (change ? change.at - ms > DAY_MS : reaches(status, ms + DAY_MS)) return { headline: "allDay", detail: null };
    if (change?.state !== "closed") return { headline, detail: null };

    const minutes = minutesUntil(change, ms);
    if (isLive && minutes < COUNTDOWN_MINUTES) return { headline, detail: { key: "closesIn", minutes } };
    return { headline, detail: { key: "until", time: closingTime(change.at) } };
};

const reopening = (status, ms) => {
    const change = nextChange(status, ms);
    if (change?.state !== "open") return null;

    const time = clockText(minuteOf(change.at));
    const daysAhead = dayOf(change.at) - dayOf(ms);
    if (daysAhead === 0) return { key: "opens", time };
    return { key: daysAhead < WEEK_DAYS ? "opensOn" : "opensNext", time, weekday: weekdayOf(dayOf(change.at)) };
};

/** A shift that has a start and no end is worth telling, although the state is unknown. */
const openEndedShift = (status, ms) => {
    const shift = status?.doubtfulShifts && hoursOnDay(status, dayOf(ms)).doubtfulShifts.find(({ to }) => to === null);
    return shift ? { key: shift.untilSoldOut ? "untilSoldOut" : "fromTime", time: shift.from } : null;
};

/**
 * A status as a person would say it, in Taipei time.
 * @param {import("@foodmap/core/status").OpenStatus | undefined} status
 * @param {number} now Unix milliseconds
 * @param {number | null} [at] The time that the diner chose in place of now
 * @returns {StatusPhrase}
 */
export const statusPhrase = (status, now, at = null) => {
    const state = shownState(status, now, at);
    const [ms, isLive] = [at ?? now, at === null];

    if (state === "open") return { state, ...openWords(status, ms, isLive), closingSoon: isClosingSoon(status, ms) };
    if (state === "closed" && closureAt(status, ms)) {
        const detail = status.closedUntil && { key: "closedUntil", date: status.closedUntil };
        return { state, headline: status.closure, detail, closingSoon: false };
    }
    if (state === "closed") {
        const headline = isLive ? "closedNow" : "closedThen";
        return { state, headline, detail: reopening(status, ms), closingSoon: false };
    }
    if (state === "unknown")
        return { state, headline: "unknown", detail: openEndedShift(status, ms), closingSoon: false };
    return { state, headline: "gone", detail: null, closingSoon: false };
};
