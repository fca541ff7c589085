import { DAY_MINUTES } from "../../../core/src/taipeiTime.js";
import { EVERY_DAY } from "./selectors.js";
import { HOUR, surely } from "./spans.js";

const RANGE = String.raw`[0-2]\d:[0-5]\d ?[-~–～] ?[0-2]\d:[0-5]\d`;
const PLAIN_DAY = new RegExp(`^${RANGE}(?:[,，、;；] ?${RANGE})?$`);
const TIME = /\d\d:\d\d/g;

/**
 * A short cut past the grammar for the commonest text: one or two ranges in rising 24-hour times, and nothing else.
 * @param {string} text
 * @returns {import("./rules/rule.js").Rule[] | null} Null when anything about it needs judging
 */
export const readPlainDay = (text) => {
    if (!PLAIN_DAY.test(text)) return null;
    const times = text.match(TIME).map((time) => time.slice(0, 2) * HOUR + Number(time.slice(3)));
    const isRising = times.every((time, index) => time > (times[index - 1] ?? 0));
    if (!isRising || times.at(-1) > DAY_MINUTES || times.at(-1) - times[0] <= HOUR) return null;
    const spans = times.length === 2 ? [times] : [times.slice(0, 2), times.slice(2)];
    return [{ when: EVERY_DAY, effect: "replace", hours: surely(spans) }];
};
