import { readRange } from "./clockReading.js";
import {
    both,
    CLOSED_DAY,
    covers,
    either,
    END_OF_NIGHT,
    HOUR,
    isSettled,
    overlaps,
    possibly,
    UNKNOWN_DAY,
    withoutGaps,
} from "../spans.js";

const readEach = (shifts) => {
    let previous;
    return shifts.map((shift, index) => {
        const next = shifts[index + 1];
        const context = {
            meal: shift.meal?.value,
            previous,
            isPlain: !shift.isLabelled && !shift.isAside,
            next: next?.isAside ? undefined : next?.range.from,
        };
        const hours = readRange(shift.range, context);
        previous = hours.open[0];
        return { shift, hours };
    });
};

/** Shifts that overlap a little are one day's; ranges that overlap more are rival readings of it. */
const followsOn = (day, hours) => {
    const [[from, to]] = hours.possible;
    return !overlaps(day.possible, [[Math.min(from + HOUR, to - 1), to]]);
};

/** A day of 10:00-10:30 has lost its PM. */
const isHalfAnHour = (spans) => spans.at(-1)[1] - spans[0][0] <= HOUR / 2;

/** In `17:00-23:00 隔壁市場06:00-12:00` unknown words set the second range apart, so it may be about anything. */
const isStray = (shift, firstShift, hours, day) => {
    if (shift === firstShift || shift.meal) return false;
    const isEarlier = hours.possible[0][0] < day.possible[0][0];
    const hasWords = shift.isLabelled || shift.hasUnknownWordsAfter;
    return (
        !firstShift.isLabelled && !firstShift.hasUnknownWordsAfter && (shift.hasUnknownLabel || (isEarlier && hasWords))
    );
};

/** 15:00-16:00開放預約 is too short for a shift, and 熬煮24小時 is no time of day. */
const isAboutOtherThings = ({ shift, hours }) => {
    const [[from, to]] = hours.possible;
    if (shift.range.isAllDay) return shift.hasUnknownLabel || shift.hasUnknownWordsAfter;
    return shift.isEvent && shift.isJoinedAfter && !shift.meal && to - from < 2 * HOUR;
};

const combine = (read) => {
    const rivals = [];
    let day = CLOSED_DAY;
    let firstShift;
    for (const { shift, hours } of read) {
        firstShift ??= shift;
        const isSideRemark =
            ((shift.isAside || shift.isLabelled) && !firstShift.isLabelled) ||
            (shift.isExplained && !firstShift.isExplained);
        if (isStray(shift, firstShift, hours, day)) day = both(day, possibly(hours.possible));
        else if (followsOn(day, hours) || shift.meal || (firstShift.meal && !isSideRemark)) day = both(day, hours);
        else if (isSideRemark) day = both(day, possibly(hours.possible));
        else {
            rivals.push(day);
            [day, firstShift] = [hours, shift];
        }
    }
    const hours = rivals.reduce(either, day);
    const isOpenEnded = hours.possible.at(-1)?.[1] === END_OF_NIGHT;
    const isUnusable = read.length > 0 && (hours.open.length === 0 ? !isOpenEnded : isHalfAnHour(hours.open));
    return {
        hours: isUnusable ? UNKNOWN_DAY : hours,
        breaks: [],
        hasRivals: rivals.length > 0 || (hours.open.length > 0 && !isOpenEnded && !isSettled(hours)),
    };
};

const outerSpan = (read) => withoutGaps(read.reduce((day, { hours }) => both(day, hours), CLOSED_DAY).possible);

/**
 * The hours that one heading's ranges give. A range beside 休息 is a break when it lies within the other hours.
 * @param {object[]} shifts `hours` statements
 * @param {import("../spans.js").Span[]} usualSpan From opening to closing in the hours before, for a heading with only a break
 * @returns {{ hours: import("../spans.js").DayHours, breaks: import("../spans.js").Span[][], hasRivals: boolean }}
 */
export const readShifts = (shifts, usualSpan) => {
    const all = readEach(shifts);
    const read = all.every(isAboutOtherThings) ? all : all.filter((range) => !isAboutOtherThings(range));
    if (!shifts.some(({ isBesideClosed }) => isBesideClosed)) return combine(read);

    const working = read.filter(({ shift }) => !shift.isBesideClosed || shift.mayBeHours);
    const [whole] = working.length > 0 ? outerSpan(working) : usualSpan;
    const isBreak = ({ shift, hours }) => {
        if (!shift.isBesideClosed || !whole || hours.open.length === 0) return false;
        const margin = shift.mayBeHours ? 1 : 0;
        return covers([[whole[0] + margin, whole[1] - margin]], hours.open);
    };
    const inDoubt = ({ shift, hours }) => ({
        shift,
        hours: shift.isBesideClosed && !shift.mayBeHours ? possibly(hours.possible) : hours,
    });
    return {
        ...combine(read.filter((range) => !isBreak(range)).map(inDoubt)),
        breaks: read.filter(isBreak).map(({ hours }) => hours.open),
    };
};
