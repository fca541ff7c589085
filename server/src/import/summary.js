import { statusOf } from "../hours/evaluate.js";
import { parseHours } from "../hours/parse.js";
import { describeProblem, listFileWarnings } from "./rowProblems.js";

const PREVIEW_ROWS = 50;
const MAX_SHOWN_LENGTH = 100;

const shown = (text) => text.slice(0, MAX_SHOWN_LENGTH).replace(/[\p{Control}\p{Surrogate}]+/gu, " ");

const coverageOf = ({ draft: { records }, now }, calendar) => {
    const states = new Map();
    const hasStatus = ({ placeId }) => {
        const { hours, permanentlyClosed } = records.places.get(placeId) ?? {};
        if (permanentlyClosed || !hours) return permanentlyClosed;
        if (!states.has(hours)) states.set(hours, statusOf(parseHours(hours), now, calendar).state);
        return states.get(hours) !== "unknown";
    };
    const count = (restaurants) => ({
        published: restaurants.length,
        withStatus: restaurants.filter(hasStatus).length,
    });
    const shownEntries = [...records.awardEntries.values()].filter(
        ({ editionId }) => records.editions.get(editionId).published,
    );
    const winnerIds = new Set(shownEntries.map(({ restaurantId }) => restaurantId));
    const published = [...records.restaurants.values()].filter((restaurant) => restaurant.published);
    return { restaurants: count(published), winners: count(published.filter(({ id }) => winnerIds.has(id))) };
};

const countUnendorsed = ({ kind, draft: { records } }, accepted) => {
    if (kind !== "restaurants") return 0;
    const ids = new Set(accepted.map(({ restaurantId }) => restaurantId));
    for (const { restaurantId } of [...records.recommendations.values(), ...records.awardEntries.values()])
        ids.delete(restaurantId);
    return [...ids].filter((id) => records.restaurants.get(id).published).length;
};

/**
 * What an import did, or would do.
 * @param {{ table: object, columns: Record<string, number[]>, items: import("./rows.js").Item[] }} file
 * @param {import("./plan/plan.js").Plan} plan
 * @param {object} calendar From `loadCalendar`
 */
export const summarise = ({ table, columns, items }, plan, calendar) => {
    const accepted = items.filter(({ refusal }) => !refusal);
    const counted = (test) => accepted.filter(test).length;
    const about = (item, rest) => ({ row: item.number, name: shown(item.name), ...rest });
    const used = new Set(Object.values(columns).flat());
    return {
        created: counted(({ outcome }) => outcome === "created"),
        updated: counted(({ outcome }) => outcome === "updated"),
        unchanged: counted(({ outcome }) => outcome === "unchanged"),
        refused: items.filter(({ refusal }) => refusal).map((item) => about(item, describeProblem(item.refusal))),
        warnings: [
            ...listFileWarnings(table),
            ...accepted.flatMap((item) => item.warnings.map((reason) => about(item, describeProblem(reason)))),
        ],
        linked: counted(({ isLinked }) => isLinked),
        hoursNotUnderstood: counted(({ values: { hours } }) => hours && !plan.isReadable(hours)),
        withoutRecommendation: countUnendorsed(plan, accepted),
        coverage: coverageOf(plan, calendar),
        columns: Object.fromEntries(
            Object.entries(columns).map(([field, [column]]) => [field, shown(table.headers[column].trim())]),
        ),
        ignoredColumns: table.headers.filter((header, column) => !used.has(column) && header.trim()).map(shown),
        dryRun: plan.options.dryRun,
        preview: accepted
            .slice(0, PREVIEW_ROWS)
            .map((item) => about(item, { outcome: item.outcome, detail: item.detail })),
    };
};
