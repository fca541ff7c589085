import { EVERY_DAY, namedWeekdays, WHOLE_WEEK } from "../selectors.js";
import { withoutGaps } from "../spans.js";
import { buildUnnamedDayRules, buildBlockRules } from "./fromBlocks.js";
import { buildStatementRules } from "./fromStatements.js";
import { UNREAD_RULES } from "./rule.js";
import { readShifts } from "./shifts.js";

/**
 * Turns the statements of a free text into rules, in the order in which they apply. Each block gains its `hours`.
 * @param {{ blocks: import("../grammar/blocks.js").Block[], others: object[] }} text
 * @param {import("./rule.js").Rule[]} moreRules
 * @returns {import("./rule.js").Rule[]}
 */
export const buildRules = ({ blocks, others }, moreRules) => {
    const rules = [...moreRules];
    const usual = { spans: [], mask: 0 };
    for (const block of blocks) {
        const { hours, breaks, hasRivals } = readShifts(block.shifts, withoutGaps(usual.spans));
        block.hours = hours;
        block.hasRivals = hasRivals;
        rules.push(...buildBlockRules(block, breaks, usual));
        if (hours.possible.length > 0) usual.spans = hours.possible;
        usual.mask |= namedWeekdays(block.days ?? [EVERY_DAY]);
    }
    rules.push(...buildStatementRules(others, blocks), ...buildUnnamedDayRules(blocks, others));

    // Hours with no day left to keep them on mean that the text was misread.
    const daysOff = namedWeekdays(rules.filter(({ effect }) => effect === "closed").map(({ when }) => when));
    return daysOff === WHOLE_WEEK && blocks.length > 0 ? UNREAD_RULES : rules.sort((a, b) => a.rank - b.rank);
};
