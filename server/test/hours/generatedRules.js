import fc from "fast-check";
import { clockText, DAY_MINUTES } from "../../../core/src/taipeiTime.js";

const HALF_HOUR = 30;

const listOf = (item, separator, maxLength) =>
    fc.array(item, { minLength: 1, maxLength }).map((items) => items.join(separator));
const runOf = (name) => fc.uniqueArray(name, { minLength: 1, maxLength: 2 }).map((ends) => ends.join("-"));
const phraseOf = (...parts) => fc.tuple(...parts).map((words) => words.join(" "));

const weekday = fc.constantFrom("Mo", "Tu", "We", "Th", "Fr", "Sa", "Su");
const month = fc.constantFrom("Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec");
const weekdays = listOf(runOf(weekday), ",", 3);
const nthWeekday = fc
    .tuple(weekday, fc.constantFrom("1", "2,4", "1-3", "5", "-1"))
    .map(([day, nth]) => `${day}[${nth}]`);
const datedDays = fc.oneof(nthWeekday, runOf(month), phraseOf(runOf(month), weekdays));

const halfHour = (min, max) => fc.integer({ min: min * 2, max: max * 2 }).map((halves) => halves * HALF_HOUR);

/** One or two shifts within a day, with no days named. */
export const dayShifts = fc
    .integer({ min: 1, max: 2 })
    .chain((count) => fc.uniqueArray(halfHour(5, 24), { minLength: count * 2, maxLength: count * 2 }))
    .map((times) => times.sort((a, b) => a - b).map(clockText))
    .map((times) =>
        times
            .map((time, index) => `${time}${index % 2 === 0 ? "-" : ","}`)
            .join("")
            .slice(0, -1),
    );

const nightShift = fc
    .tuple(halfHour(16, 23), halfHour(24.5, 28), fc.boolean())
    .map(([from, to, wraps]) => `${clockText(from)}-${clockText(wraps ? to - DAY_MINUTES : to)}`);

const rulesFor = (days) =>
    fc
        .tuple(
            phraseOf(weekdays, dayShifts),
            fc.array(
                fc.oneof(
                    phraseOf(
                        fc.constant(";"),
                        days,
                        fc.oneof(dayShifts, fc.constantFrom("off", "closed", "00:00-24:00")),
                    ),
                    phraseOf(fc.constant(";"), weekdays, dayShifts, fc.constant("off")),
                ),
                { maxLength: 3 },
            ),
        )
        .map(([first, later]) => first + later.join(""));

/**
 * Weekly `opening_hours` values. A night shift is never followed by a rule that replaces the next day:
 * there opening_hours cuts the night short at midnight, and this reader does not.
 */
export const weeklyRules = fc.oneof(
    rulesFor(weekdays),
    listOf(phraseOf(weekdays, fc.oneof(dayShifts, nightShift)), ", ", 3),
);

/** Values that also depend on the month and on a weekday's position in it. */
export const datedRules = rulesFor(datedDays);
