import { clockText, dayOf, startOfDay } from "../../../core/src/taipeiTime.js";

/** The status that a schedule gives at an instant. */
export const statusOf = ({ span, closure, text }, ms, calendar) => {
    const today = dayOf(ms);
    const hours = span ? `${clockText(span.from)}–${clockText(span.to)}` : "unknown";
    const changes = [];
    for (let day = today; span && day <= today + 7; day += 1) {
        const start = startOfDay(day) / 1000;
        changes.push([start + span.from * 60, "open"], [start + span.to * 60, "closed"]);
    }
    const state = span ? (changes.findLast(([at]) => at * 1000 <= ms)?.[1] ?? "closed") : "unknown";
    return {
        state: closure === "permanent" ? "permanently_closed" : state,
        todayHours: hours,
        weeklyHours: Array(7).fill(hours),
        changes: changes.filter(([at]) => at * 1000 > ms),
        note: span ? null : text || null,
        hoursKind: "exact",
        holiday: calendar.isHoliday(today) === true,
    };
};
