import { hoursOfRange } from "./clockReading.js";
import {
    both,
    CLOSED_DAY,
    covers,
    either,
    END_OF_NIGHT,
    HOUR,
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
        const hours = hoursOfRange(shift.range, context);
        previous = hours.open[0];
        return { shift, hours };
    });
};

/** Shifts that overlap a little are one day's; ranges that overlap more are rival accounts of it. */
const followsOn = (day, hours) => {
    const [[from, to]] = hours.possible;
    return !overlaps(day.possible, [[Math.min(from + HOUR, to - 1), to]]);
};

/** A day of 10:00-10:30 has lost its PM. */
const isHalfAnHour = (spans) => spans.at(-1)[1] - spans[0][0] <= HOUR / 2;

/** In `17:00-23:00 隔壁市場06:00-12:00` unknown words set the second range apart, so it may be about anything. */
const isStray = (shift, opener, hours, day) => {
    if (shift === opener || shift.meal) return false;
    const isEarlier = hours.possible[0][0] < day.possible[0][0];
    const hasWords = shift.isLabelled || shift.hasUnknownSequel;
    return !opener.isLabelled && !opener.hasUnknownSequel && (shift.hasUnknownLabel || (isEarlier && hasWords));
};

const combine = (read) => {
    const accounts = [];
    let day = CLOSED_DAY;
    let opener;
    for (const { shift, hours } of read) {
        opener ??= shift;
        const isSideline =
            ((shift.isAside || shift.isLabelled) && !opener.isLabelled) || (shift.isExplained && !opener.isExplained);
        if (isStray(shift, opener, hours, day)) day = both(day, possibly(hours.possible));
        else if (followsOn(day, hours) || shift.meal || (opener.meal && !isSideline)) day = both(day, hours);
        else if (isSideline) day = both(day, possibly(hours.possible));
        else {
            accounts.push(day);
            [day, opener] = [hours, shift];
        }
    }
    const hours = accounts.reduce(either, day);
    const isOpenEnded = hours.possible.at(-1)?.[1] === END_OF_NIGHT;
    const saysNothing = read.length > 0 && (hours.open.length === 0 ? !isOpenEnded : isHalfAnHour(hours.open));
    return { hours: saysNothing ? UNKNOWN_DAY : hours, breaks: [], hasRivals: accounts.length > 0 };
};

const spanOfAll = (read) => withoutGaps(read.reduce((day, { hours }) => both(day, hours), CLOSED_DAY).possible);

/**
 * The hours that one heading's ranges give. A range beside 休息 is a break when it lies within the other hours.
 * @param {object[]} shifts `hours` statements
 * @param {import("../spans.js").Span[]} usualSpan From opening to closing in the hours before, for a heading with only a break
 * @returns {{ hours: import("../spans.js").DayHours, breaks: import("../spans.js").Span[][], hasRivals: boolean }}
 */
export const hoursOfShifts = (shifts, usualSpan) => {
    const read = readEach(shifts);
    if (!shifts.some(({ isBesideClosed }) => isBesideClosed)) return combine(read);

    const working = read.filter(({ shift }) => !shift.isBesideClosed || shift.mayBeHours);
    const [whole] = working.length > 0 ? spanOfAll(working) : usualSpan;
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
