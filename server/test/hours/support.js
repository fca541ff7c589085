import assert from "node:assert/strict";
import { test } from "node:test";
import { dayOfIsoDate, weekdayOf } from "../../../core/src/taipeiTime.js";
import { loadCalendar } from "../../src/hours/calendar.js";
import { statusOf } from "../../src/hours/evaluate.js";
import { parseHours } from "../../src/hours/parse.js";

const DAY_NAMES = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];

export const calendar = loadCalendar();

/** A Monday in a week with no holiday. Its Tuesday is the month's second, and its lunar dates are 12/4 to 12/10. */
export const MONDAY = "2027-01-11";

/** Unix milliseconds of a Taipei time written as `2027-01-11` or `2027-01-11 18:30`. */
export const taipei = (at) => Date.parse(`${at.slice(0, 10)}T${at.slice(11) || "00:00"}:00+08:00`);

/** The status at a Taipei time of a text that was written on MONDAY. */
export const statusAt = (text, at = MONDAY, ownCalendar = calendar) =>
    statusOf(parseHours(text, taipei(MONDAY)), taipei(at), ownCalendar);

/** The coming week in short, as in `Mo closed; Tu-Su 11:00–20:00`. A week of equal days is just their hours. */
export const weekOf = (text, from) => {
    const runs = [];
    const { weeklyHours, exceptions } = statusAt(text, from);
    weeklyHours.forEach((ordinary, weekday) => {
        const hours = exceptions.find(({ date }) => weekdayOf(dayOfIsoDate(date)) === weekday)?.hours ?? ordinary;
        if (runs.at(-1)?.hours === hours) runs.at(-1).last = DAY_NAMES[weekday];
        else runs.push({ hours, first: DAY_NAMES[weekday] });
    });
    if (runs.length === 1) return runs[0].hours;
    return runs.map(({ first, last, hours }) => `${first}${last ? `-${last}` : ""} ${hours}`).join("; ");
};

/** One test that each of the texts gives the same week. */
export const testWeek = (name, week, texts) =>
    test(name, () => {
        for (const text of texts) assert.equal(weekOf(text), week, text);
    });

/** One test that each text gives the week beside it. */
export const testWeeks = (name, weeks) =>
    test(name, () => {
        for (const [text, week] of Object.entries(weeks)) assert.equal(weekOf(text), week, text);
    });

/** Asserts a text's state at each of some Taipei times. */
export const assertStates = (text, states) => {
    for (const [at, state] of Object.entries(states)) assert.equal(statusAt(text, at).state, state, `${text} at ${at}`);
};
