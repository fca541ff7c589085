import { metresBetween } from "../../../core/src/geo.js";

// Where numbers this close in order are further apart on the ground, the street is not numbered in order.
const MAX_GAP_METRES = 150;
const MAX_GAP_NUMBERS = 40;
const MAX_STEP_METRES = 50;
const MAX_STEP_NUMBERS = 4;

// 臨8 is a temporary number, given where 8 would be.
const NUMBER_PARTS = /^臨?(\d+)(?:\D(\d+))?/;

const withOrder = (door) => {
    const [, main, sub = 0] = door.number.match(NUMBER_PARTS) ?? [];
    return { ...door, main: Number(main), sub: Number(sub) };
};

const inOrder = (a, b) => a.main - b.main || a.sub - b.sub;

const between = (below, above, wanted) => {
    if (metresBetween(below, above) > MAX_GAP_METRES) return undefined;
    const share = (wanted.main - below.main) / (above.main - below.main) || 0;
    return { lat: below.lat + (above.lat - below.lat) * share, lng: below.lng + (above.lng - below.lng) * share };
};

// At the end of a row of doors, the last will do when the one before it is close by. 8 alone will do for 8-1.
const besideLast = ([last, previous], wanted) => {
    if (!last || Math.abs(wanted.main - last.main) > (previous ? MAX_STEP_NUMBERS : 0)) return undefined;
    return !previous || metresBetween(last, previous) <= MAX_STEP_METRES ? last : undefined;
};

/**
 * Where a missing number must be, going by its neighbours on the same side of the street. Undefined when they do not
 * settle it.
 * @param {import("./doors.js").Door[]} doors Those of one street
 * @param {string} number
 * @param {boolean} isLane A lane is short, so 8-1 is beside 8 there. On a road it may be far down a track
 * @returns {{ lat: number, lng: number } | undefined}
 */
export const estimateFromNeighbours = (doors, number, isLane) => {
    const wanted = withOrder({ number });
    const side = doors
        .map(withOrder)
        .filter(({ main }) => main % 2 === wanted.main % 2)
        .sort(inOrder);
    const below = side.filter((door) => inOrder(door, wanted) <= 0).reverse();
    const above = side.filter((door) => inOrder(door, wanted) > 0);
    const spot =
        above[0]?.main - below[0]?.main <= MAX_GAP_NUMBERS
            ? between(below[0], above[0], wanted)
            : (besideLast(below, wanted) ?? besideLast(above, wanted));
    const isBeside = below[0]?.main === wanted.main && (isLane || below[0].sub === wanted.sub);
    return spot ?? (isBeside ? below[0] : undefined);
};
