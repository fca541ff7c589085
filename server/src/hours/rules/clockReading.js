import { DAY_MINUTES } from "../../../../core/src/taipeiTime.js";
import { either, END_OF_NIGHT, HOUR, NOON, possibly, surely, UNKNOWN_DAY } from "../spans.js";

const LATEST_HOUR = 30;
const LATEST_USUAL_NIGHT = 4 * HOUR;
const LONGEST_USUAL_NIGHT_SHIFT = 15 * HOUR;
const LONGEST_SHIFT = 22 * HOUR;

const written = ({ hour, minute }) => hour * HOUR + minute;
const isValid = ({ hour, minute }) => hour <= LATEST_HOUR && minute < HOUR;
const isTwentyFourHour = ({ hour }) => hour === 0 || hour > 12;

/** Minutes after midnight on a 12-hour dial, for each period of the day. */
const BY_PERIOD = {
    morning: (dial) => dial,
    smallHours: (dial) => dial,
    noon: (dial) => (dial < 6 * HOUR ? dial + NOON : dial),
    afternoon: (dial) => dial + NOON,
    evening: (dial) => dial + (dial < 4 * HOUR ? DAY_MINUTES : NOON),
    lateNight: (dial) => dial + (dial < 7 * HOUR ? DAY_MINUTES : NOON),
};

const inPeriod = (time, period) => (isTwentyFourHour(time) ? written(time) : BY_PERIOD[period](written(time) % NOON));

const nextAfter = (minutes, from, step = DAY_MINUTES) =>
    minutes > from ? minutes : minutes + (Math.floor((from - minutes) / step) + 1) * step;

/** When a shift starts, or NaN when that cannot be told. */
const readStart = (start, end, { meal, previous, isPlain }) => {
    const from = written(start);
    const period = start.period ?? meal;
    if (isTwentyFourHour(start)) return from;
    if (period === "morning" && start.hour === 12) {
        // AM12:00~AM2:00 more likely starts at noon than lasts two hours.
        if (end?.period === "morning") return end.hour < 4 ? NaN : from - NOON;
        return start.isSuffixed && !(end?.hour > 12) ? NaN : from;
    }
    // People write PM11:30 for a lunch that starts before noon.
    if (period && end?.hour > 12 && end.hour < 24 && inPeriod(start, period) >= written(end)) return from;
    const isLatePm = period === "afternoon" && start.hour >= 10 && start.hour < 12 && end?.period !== "morning";
    if (isLatePm && end?.hour > 5 && inPeriod(end, period) <= from + NOON) return NaN;
    if (period) return inPeriod(start, period);
    // In 11:00-14:00 05:00-21:00 the second start is the evening's, since it would otherwise swallow the first shift.
    const isDinner =
        isPlain && start.hour >= 4 && start.hour <= 6 && previous?.[0] > from && previous[1] <= from + NOON;
    if (isDinner && end?.hour > 12 && written(end) > from + NOON) return from + NOON;
    if (start.hour === 12 || (start.isPadded && start.hour < 10)) return from;

    // In 5–9 PM the PM is for both times, but 10:00-10:30pm is not half an hour.
    if (end?.isSuffixed && end.period === "afternoon" && !isTwentyFourHour(end) && from < written(end) % NOON) {
        const length = written(end) - from;
        if (length <= HOUR) return start.hour >= 7 ? from : NaN;
        return start.hour <= 7 || length > 2 * HOUR ? from + NOON : NaN;
    }
    const isSecondShift = previous && start.hour < 10 && from < previous[0] && from + NOON >= previous[1];
    if (isSecondShift && !(end?.hour > 12)) return from + NOON;
    if (isSecondShift && from + NOON < written(end)) return NaN;
    const isSmallHour =
        start.hour <= (end?.hour < 10 ? 3 : 2) || (start.hour <= 6 && ["evening", "smallHours"].includes(end?.period));
    return isSmallHour ? NaN : from;
};

/** 12 o'clock with AM or PM is used both ways in Taiwan, so the length of the shift decides. */
const twelveOClock = (from, end, isFollowed) => {
    const [noon, midnight] = [written(end), written(end) + NOON];
    if (from >= NOON) return [midnight];
    if (end.isSuffixed && end.period === "morning")
        return from < 8 * HOUR && !end.isStandard ? [noon, midnight] : [midnight];
    if (end.isSuffixed || isFollowed || from < 8 * HOUR) return [noon];
    return from < 10 * HOUR ? [noon, midnight] : [midnight];
};

/** An end with no period, at or before its start: overnight, or a 12-hour time. */
const earlierEnd = (from, start, end, { meal, next }) => {
    const to = written(end);
    const [afternoon, overnight] = [to + NOON, to + DAY_MINUTES];
    const fitsAfternoon = afternoon > from && !isTwentyFourHour(end);
    const nextShift = next && nextAfter(written(next), from, NOON);
    if (fitsAfternoon && (meal === "noon" || start.period === "noon" || afternoon <= nextShift)) return [afternoon];
    const isUsualNight = to < HOUR || (to <= LATEST_USUAL_NIGHT && (end.isPadded || from >= NOON));
    if (from >= NOON && from !== written(start) && fitsAfternoon) return [afternoon];
    if (fitsAfternoon && end.isSpoken && from >= 9 * HOUR && to >= 3 * HOUR) return [afternoon];
    if (isUsualNight) return [overnight];
    if (fitsAfternoon && (start.period || meal) && !isTwentyFourHour(start)) return [afternoon];
    const isNightShift = overnight - from <= LONGEST_USUAL_NIGHT_SHIFT && (!fitsAfternoon || to <= 8 * HOUR);
    return isNightShift ? [overnight] : [];
};

/** The times at which a shift can end: one, two when the words allow both, or none when they make no sense. */
const readEnds = (from, start, end, context) => {
    if (end.hour === 12 && ["morning", "afternoon"].includes(end.period)) {
        return twelveOClock(from, end, context.next !== undefined);
    }
    if (end.isNextDay) return [((end.period ? inPeriod(end, end.period) : written(end)) % DAY_MINUTES) + DAY_MINUTES];
    if (end.period && !isTwentyFourHour(end)) {
        const to = nextAfter(inPeriod(end, end.period), from);
        const isSlip = to > DAY_MINUTES + NOON + HOUR || to - from > LONGEST_SHIFT;
        return isSlip ? [] : [to];
    }
    if (from === 0 && written(end) === DAY_MINUTES - 1) return [DAY_MINUTES];
    return written(end) > from ? [written(end)] : earlierEnd(from, start, end, context);
};

/**
 * The hours that a written range means. What could be a 12-hour slip, and a start with no end, are only possible.
 * @param {{ from: import("../grammar/times.js").Time, to?: import("../grammar/times.js").Time }} range
 * @param {object} [context]
 * @param {string} [context.meal] The period that the range's label implies
 * @param {import("../spans.js").Span} [context.previous] The shift before it
 * @param {boolean} [context.isPlain] No words or brackets set it apart from that shift
 * @param {import("../grammar/times.js").Time} [context.next] The start of the shift after it
 * @returns {import("../spans.js").DayHours}
 */
export const readRange = ({ from: start, to: end }, context = {}) => {
    if (start.or || end?.or) {
        const choices = (time) => (time?.or ? [time, { ...time.or, period: time.or.period ?? time.period }] : [time]);
        const plain = (time) => time && { ...time, or: undefined };
        return choices(start)
            .flatMap((from) => choices(end).map((to) => readRange({ from: plain(from), to: plain(to) }, context)))
            .reduce(either);
    }
    const from = isValid(start) ? readStart(start, end, context) : NaN;
    if (!(from < END_OF_NIGHT)) return UNKNOWN_DAY;
    const ends = end && isValid(end) ? readEnds(from, start, end, context).filter((to) => to > from) : [];
    return ends.length > 0 ? ends.map((to) => surely([[from, to]])).reduce(either) : possibly([[from, END_OF_NIGHT]]);
};

/**
 * The minutes that a lone time means, as in 假日到五點: of its possible readings, the one nearest a usual time.
 * @param {import("../grammar/times.js").Time} time
 * @param {number} usual
 */
export const minutesNear = (time, usual) => {
    if (time.offset) return usual + time.offset;
    const minutes = time.period ? inPeriod(time, time.period) : written(time);
    const step = time.period || isTwentyFourHour(time) ? DAY_MINUTES : NOON;
    return minutes + Math.max(0, Math.round((usual - minutes) / step)) * step;
};
