import { dayOf } from "../../../core/src/taipeiTime.js";
import { statusOf } from "../hours/evaluate.js";
import { parseHours } from "../hours/parse.js";

const fixed = (state, hours) => ({
    state,
    todayHours: hours,
    weeklyHours: Array(7).fill(hours),
    changes: [],
    note: null,
    hoursKind: "exact",
});

const UNKNOWN = fixed("unknown", "unknown");
const PERMANENTLY_CLOSED = fixed("permanently_closed", "closed");

const reportedState = ({ state, openNow }) => state ?? { true: "open", false: "closed" }[openNow];

const hoursOf = (answer, now, calendar) => {
    const state = reportedState(answer);
    if (answer.permanentlyClosed || state === "permanently_closed") return PERMANENTLY_CLOSED;

    const { hours, todayHours, weeklyHours } = answer;
    const read = hours
        ? statusOf(parseHours(hours), now, calendar)
        : { ...UNKNOWN, todayHours: todayHours ?? UNKNOWN.todayHours, weeklyHours: weeklyHours ?? UNKNOWN.weeklyHours };
    // A provider may know of a closure that the text does not, so its word wins.
    return state ? { ...read, state, changes: null } : read;
};

/**
 * What a provider said about a place, as the status at an instant.
 * @param {import("../places/outside.js").HoursAnswer & { fetchedAt: number }} answer
 * @param {number} now Unix milliseconds
 * @param {{ isHoliday: (day: number) => boolean | null }} calendar
 * @returns {import("../../../core/src/status.js").OpenStatus}
 */
export const statusFromAnswer = (answer, now, calendar) => ({
    placeId: answer.placeId,
    ...hoursOf(answer, now, calendar),
    holiday: calendar.isHoliday(dayOf(now)) === true,
    hoursUpdatedAt: answer.hoursUpdatedAt ?? null,
    fetchedAt: new Date(answer.fetchedAt).toISOString(),
});
