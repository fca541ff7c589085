import { estimateTextWidth } from "../../../domain/geometry/textWidth";
import { fontSizes, sizes, spacing } from "../../../theme/theme";
import { PILL_MARGIN, PILL_PADDING } from "../../atoms/Pill/styles";

export const ROW_PADDING = spacing.xxs;

// The widest row is "Open now", `$$$$`, and six pills that are no more than a target.
const WORDS_WIDTH = 74 + sizes.target;
const NARROW_PILLS = 6;

/**
 * The pills that fit one row after the filter button. Prices come all four or not at all.
 * @template {{ title?: string, isNarrow?: boolean }} Pill
 * @param {Pill[][]} groups The most wanted first
 * @param {{ rowWidth: number, fontScale: number, firstTitle?: string }} row `firstTitle` is that of a pill with a menu
 * @returns {{ pills: Pill[], narrowWidth: number, isFull: boolean }} Under 390 points a target gives up some width
 */
export const fitPills = (groups, { rowWidth, fontScale, firstTitle }) => {
    let room = rowWidth - 2 * ROW_PADDING;
    const narrowWidth = Math.min(sizes.target, Math.floor((room - WORDS_WIDTH) / NARROW_PILLS));
    const measure = ({ title, isNarrow }) =>
        title && !isNarrow
            ? estimateTextWidth(title, fontSizes.label * fontScale) + 2 * (PILL_PADDING + PILL_MARGIN)
            : narrowWidth;
    room -= narrowWidth;
    // Large text may wrap the row, but does not take the prices away.
    if (firstTitle)
        room -= Math.min(WORDS_WIDTH - sizes.target, measure({ title: firstTitle }) - PILL_PADDING) + narrowWidth;

    const pills = [];
    for (const run of groups.flatMap((group) => (group[0]?.isNarrow ? [group] : group.map((pill) => [pill])))) {
        const width = run.reduce((sum, pill) => sum + measure(pill), 0);
        if (width > room) continue;
        room -= width;
        pills.push(...run);
    }
    return { pills, narrowWidth, isFull: room < 1.5 * sizes.target };
};
