import { STATUS_TTL_MS } from "../../../core/src/limits.js";
import { nextChange } from "../../../core/src/status.js";
import { dayOfIsoDate } from "../../../core/src/taipeiTime.js";
import { statusOf } from "../hours/evaluate.js";
import { parseHours } from "../hours/parse.js";

const reportedState = ({ state, openNow }) => state ?? { true: "open", false: "closed" }[openNow];

/** The closure that a place's own fields give, in the form of those that a text gives. */
const listOwnClosures = (answer) => {
    const isGone = answer.permanentlyClosed || answer.state === "permanently_closed";
    if (!isGone && !answer.closure) return [];
    const to = !isGone && answer.closedUntil ? dayOfIsoDate(answer.closedUntil) : Infinity;
    return [{ closure: isGone ? "permanent" : answer.closure, from: -Infinity, to }];
};

const readSchedule = (answer) => {
    const writtenAt = Date.parse(answer.hoursUpdatedAt ?? answer.hoursStoredAt) || answer.fetchedAt;
    const schedule = parseHours(answer.hours, writtenAt);
    return { ...schedule, closures: [...listOwnClosures(answer), ...schedule.closures] };
};

/**
 * A provider may know what the hours do not, so its word wins until the hours next change. Where the two disagree,
 * that word is good only while its answer is fresh, and the rest of that time is unknown.
 */
const withReportedState = (status, { state, fetchedAt }, statusThen, now) => {
    const change = nextChange(statusThen, fetchedAt);
    if (state === statusThen.state || change?.at <= now) return status;
    const reported = { ...status, state, closure: null, closedUntil: null };
    if (!change) return { ...reported, changes: null };

    const staleAt = Math.ceil((fetchedAt + STATUS_TTL_MS) / 1000);
    const changes = [...(staleAt * 1000 < change.at ? [[staleAt, "unknown"]] : []), ...status.changes];
    return { ...reported, changes: changes.filter(([, next], index) => next !== (changes[index - 1]?.[1] ?? state)) };
};

const evaluateAnswer = (answer, now, calendar) => {
    const schedule = readSchedule(answer);
    const status = statusOf(schedule, now, calendar);
    if (status.state === "permanently_closed") return status;

    const state = reportedState(answer);
    if (!answer.hours && !status.closure) {
        const { todayHours, weeklyHours } = answer;
        const worded = { todayHours: todayHours ?? status.todayHours, weeklyHours: weeklyHours ?? status.weeklyHours };
        return { ...status, ...worded, ...(state && { state, changes: null }) };
    }
    // A closure in the place's own fields is later word than any state.
    if (!state || (answer.closure && status.closure)) return status;
    const { fetchedAt } = answer;
    return withReportedState(status, { state, fetchedAt }, statusOf(schedule, fetchedAt, calendar), now);
};

/**
 * What the directory or a provider says about a place, as the status at an instant.
 * @param {import("../places/outside.js").HoursAnswer & { fetchedAt: number }} answer A directory's place also has
 *     `hoursStoredAt`, `closure` and `closedUntil`
 * @param {number} now Unix milliseconds
 * @param {import("../hours/calendar.js").Calendar} calendar
 * @returns {import("../../../core/src/status.js").OpenStatus}
 */
export const statusFromAnswer = (answer, now, calendar) => ({
    placeId: answer.placeId,
    ...evaluateAnswer(answer, now, calendar),
    hoursUpdatedAt: answer.hoursUpdatedAt ?? null,
    fetchedAt: new Date(answer.fetchedAt).toISOString(),
});
