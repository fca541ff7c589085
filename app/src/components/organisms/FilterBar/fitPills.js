import { estimateTextWidth } from "../../../domain/geometry/textWidth";
import { fontSizes, sizes, spacing } from "../../../theme/theme";
import { PILL_MARGIN, PILL_PADDING } from "../../atoms/Pill/styles";

export const ROW_PADDING = spacing.xxs;

// The widest row is "Open now", `$$$$`, and six pills that are no more than a target.
const WORDS_WIDTH = 74 + sizes.target;
const NARROW_PILLS = 6;
// Rather than be narrower than this, the last pill is left to the sheet.
const NARROWEST = 38;
const CHIP_ICON_WIDTH = sizes.iconSmall + spacing.xxs;

const measureTitle = (title, fontScale) =>
    estimateTextWidth(title, fontSizes.label * fontScale) + 2 * (PILL_PADDING + PILL_MARGIN);

/**
 * The pills that fit one row after the filter button. Prices come all four or not at all.
 * @template {{ title?: string, isNarrow?: boolean, isOn?: boolean }} Pill
 * @param {Pill[][]} groups The most wanted first
 * @param {{ rowWidth: number, fontScale: number, firstTitle?: string }} row `firstTitle` is that of a pill with a menu
 * @returns {{ runs: { pills: Pill[], width: number }[], room: number, narrowWidth: number }} `room` is what is left.
 *     Under 390 points a target gives up some width
 */
export const fitPills = (groups, { rowWidth, fontScale, firstTitle }) => {
    let room = rowWidth - 2 * ROW_PADDING;
    const narrowWidth = Math.min(sizes.target, Math.max(NARROWEST, Math.floor((room - WORDS_WIDTH) / NARROW_PILLS)));
    const measure = ({ title, isNarrow }) => (title && !isNarrow ? measureTitle(title, fontScale) : narrowWidth);
    room -= narrowWidth;
    // Large text may wrap the row, but does not take the prices away.
    if (firstTitle)
        room -= Math.min(WORDS_WIDTH - sizes.target, measure({ title: firstTitle }) - PILL_PADDING) + narrowWidth;

    const runs = [];
    for (const run of groups.flatMap((group) => (group[0]?.isNarrow ? [group] : group.map((pill) => [pill])))) {
        const width = run.reduce((sum, pill) => sum + measure(pill), 0);
        if (width > room) continue;
        room -= width;
        runs.push({ pills: run, width });
    }
    return { runs, room, narrowWidth };
};

/**
 * A row less as many of its last pills that are off as the chips need. Undefined when they cannot all fit.
 * @param {ReturnType<typeof fitPills>} row
 * @param {{ title: string, icon?: string }[]} chips
 * @param {number} fontScale
 */
export const makeRoomForChips = (row, chips, fontScale) => {
    const measure = ({ title, icon }) => measureTitle(title, fontScale) + (icon ? 2 : 1) * CHIP_ICON_WIDTH;
    let room = chips.reduce((left, chip) => left - measure(chip), row.room);
    const runs = [...row.runs];
    for (let at = runs.length - 1; at >= 0 && room < 0; at--) {
        if (!runs[at].pills.some(({ isOn }) => isOn)) room += runs.splice(at, 1)[0].width;
    }
    return room < 0 ? undefined : { ...row, runs, room };
};
