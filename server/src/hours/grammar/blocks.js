import { breadthOf, EVERY_DAY, FEW_DAYS, maskOf, SOME_DAYS } from "../selectors.js";

/**
 * @typedef {object} Block The ranges under one heading
 * @property {import("../selectors.js").Selector[]} [days]
 * @property {import("../selectors.js").Selector} [season]
 * @property {object[]} shifts Its `hours` statements
 * @property {Block} [parent] The block inside which it stands in brackets
 * @property {number} [position] How many shifts of the parent come before it
 * @property {boolean} [isAddition] Its ranges come on top of the usual hours, as in 週六另有午餐
 */

const SEPARATORS = new Set(["and", "comma", "stop"]);

/** 11:00-20:00(平日) 10:00-21:00(假日): hours come first and a heading last, so every heading trails its hours. */
const headingsTrail = (statements, kind) => {
    const sequence = statements.filter((statement) => statement.kind === kind || statement.kind === "hours");
    const last = sequence.at(-1);
    const isWeekly = kind !== "heading" || (last?.kind === kind && maskOf(last.days) !== 0);
    return sequence[0]?.kind === "hours" && last.kind === kind && isWeekly;
};

const startsAgain = (first, { from, to }) =>
    from.hour === first.from.hour || (from.hour < first.to?.hour && to?.hour > first.from.hour);

/** Puts the one heading of a text in front of the hours that it trails. */
const withOnlyHeading = (heading, run) => {
    const [first, ...later] = run.filter(({ kind }) => kind === "hours");
    // In 11:00-21:00 11:00-22:00(週五) the day begins again, and the heading is for that part.
    const restart = run.indexOf(later.find(({ range }) => startsAgain(first.range, range)));
    if (restart > 0) return run.toSpliced(restart, 0, heading);
    const breadth = breadthOf({ mask: maskOf(heading.days) });
    // 11:00-20:00(週一) is as likely to name the day off.
    if (breadth < 2 && !heading.isOpen) return [{ ...heading, days: [SOME_DAYS] }, ...run];
    // In 11:00-21:00、21:00-24:00(週五六) the days may be for the last range alone.
    const mayBeForLast = breadth <= FEW_DAYS && later.length > 0;
    return mayBeForLast ? [heading, { kind: "trades", days: [EVERY_DAY] }, ...run] : [heading, ...run];
};

/** Moves each trailing heading in front of the hours that it belongs to. */
const putHeadingsFirst = (statements, kind) => {
    if (!headingsTrail(statements, kind)) return statements;
    const headings = statements.filter((statement) => statement.kind === kind);
    const runs = [[]];
    for (const statement of statements) {
        const run = runs.at(-1);
        if (statement.kind !== kind || !run.some((earlier) => earlier.kind === "hours")) run.push(statement);
        else {
            const isOnlyOne = kind === "heading" && headings.length === 1;
            runs[runs.length - 1] = isOnlyOne ? withOnlyHeading(statement, run) : [statement, ...run];
            runs.push([]);
        }
    }
    return runs.flat();
};

const seasonsWithoutHours = (statements, blocks) =>
    statements
        .filter(({ kind, days }) => kind === "seasonHeading" && !blocks.some(({ season }) => season === days[0]))
        .map(({ days }) => ({ kind: "mentioned", days }));

/**
 * Gives each range the headings that it stands under. A heading in brackets ends with them.
 * @param {object[]} statements
 * @returns {{ blocks: Block[], others: object[] }} Each of the other statements knows the `block` before it
 */
export const readBlocks = (statements) => {
    const blocks = [];
    const others = [];
    const outer = [];
    let scope = {};

    const dropUnusedHeading = () => {
        const { heading, block } = scope;
        if (!heading || block || heading.isImplied || heading === outer.at(-1)?.heading) return;
        others.push({ ...heading, kind: "mentioned" });
    };
    const addShift = (shift) => {
        if (shift.days) return blocks.push({ days: shift.days, season: scope.season, shifts: [shift] });
        const isAside = scope.block !== undefined && scope.block === outer.at(-1)?.block;
        // Under 午餐 平日… 假日…, the next meal starts again with no days.
        if (shift.meal && scope.meal) scope = { season: scope.season };
        if (!scope.block) {
            const parent = outer.at(-1)?.block;
            const { heading, season } = scope;
            const position = parent?.shifts.length;
            scope.block = {
                days: heading?.days,
                season,
                shifts: [],
                parent,
                position,
                isAddition: heading?.isAddition,
            };
            blocks.push(scope.block);
        }
        shift.meal ??= scope.meal;
        shift.isAside = isAside;
        scope.block.shifts.push(shift);
    };

    for (const statement of putHeadingsFirst(putHeadingsFirst(statements, "heading"), "seasonHeading")) {
        const { kind } = statement;
        if (kind === "hours") addShift(statement);
        else if (kind === "left") outer.push({ ...scope });
        else if (kind === "right") {
            const opened = outer.at(-1);
            const ownsHours = opened?.block || scope.heading !== opened?.heading;
            if (ownsHours) dropUnusedHeading();
            if (outer.pop() && ownsHours) scope = opened;
        } else if (kind === "heading") {
            dropUnusedHeading();
            scope = { season: scope.season, meal: scope.meal, heading: statement };
        } else if (kind === "seasonHeading") {
            scope = {
                heading: scope.block?.season || !scope.block ? scope.heading : undefined,
                season: statement.days[0],
            };
        } else if (kind === "mealHeading") scope = { season: scope.season, meal: statement.meal };
        else if (!SEPARATORS.has(kind)) {
            // Hours right after 週六日限量供應 may be for those days alone.
            if (kind === "unsettled" && blocks.length === 0 && !scope.heading && maskOf(statement.days) !== 0) {
                scope.heading = { days: [SOME_DAYS], isImplied: true };
            }
            const block = blocks.at(-1);
            others.push({ ...statement, block, position: block?.shifts.length, isAside: outer.length > 0 });
        }
    }
    outer.length = 0;
    dropUnusedHeading();
    return { blocks, others: [...others, ...seasonsWithoutHours(statements, blocks)] };
};
