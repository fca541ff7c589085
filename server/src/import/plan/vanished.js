import { problem } from "../../../../core/src/problems.js";
import { findVanishing, isOlder } from "../../facts/history.js";
import { nameKey } from "../../places/names.js";
import { readDate } from "./rowFacts.js";

// A file that drops more than this, and more than it keeps, is a part of its source or an unrelated file of that name.
const ALWAYS_BELIEVED = 10;

/**
 * Stages that a source no longer lists the places that are not in its file, which puts them in the hours queue.
 * @param {import("./plan.js").Plan} plan
 * @param {import("../rows.js").Item[]} items Every row, refused or not
 */
export const stageVanished = (plan, items) => {
    const { directory, source, importId, storedAt } = plan;
    const isOwn = (statement) => statement.source === source && statement.sourceKind === "list";
    const refusedKeys = new Set(items.filter(({ refusal }) => refusal).map(({ name }) => nameKey(name)));
    const dropped = {
        source,
        sourceKind: "list",
        said: { vanished: true },
        observedAt: readDate(plan, {}),
        storedAt,
        importId,
    };

    const missingIds = [];
    let keptCount = 0;
    for (const [placeId, rows] of directory.statementRows) {
        if (!rows.some(isOwn)) continue;
        if (plan.itemsByPlace.has(placeId)) keptCount++;
        else missingIds.push(placeId);
    }
    if (keptCount === 0) return;

    const vanishedIds = missingIds.filter((placeId) => {
        const own = directory.listStatements(placeId).filter(isOwn);
        const wasRefused = own.some(({ said }) => said.name && refusedKeys.has(nameKey(said.name)));
        return !wasRefused && !findVanishing(own) && !own.some((statement) => isOlder(dropped, statement));
    });
    if (vanishedIds.length > Math.max(keptCount, ALWAYS_BELIEVED)) {
        plan.fileWarnings.push(problem("tooManyVanished", { count: vanishedIds.length }));
        return;
    }
    for (const placeId of vanishedIds) directory.added.push({ ...dropped, placeId });
    plan.vanishedCount = vanishedIds.length;
};
