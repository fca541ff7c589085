import { DAY_MS } from "../../../core/src/taipeiTime.js";
import { Groups } from "../groups.js";
import { isOlder, isSameValue } from "./history.js";
import { inStoredOrder, sourceKey } from "./statements.js";

const KEPT_MS = 3 * DAY_MS;

const refreshes = (earlier, later) =>
    isOlder(earlier, later) && isSameValue(earlier.said, later.said) && isSameValue(earlier.rowKeys, later.rowKeys);

/**
 * Deletes the old statements that only gave a later date to the one before, and got a later one from the next. A daily
 * source with dates would otherwise add a row for each place every day. What the places resolve to stays the same.
 * @param {import("../records/write.js").Writing} writing
 * @param {Iterable<import("./statements.js").Statement[]>} statementsByPlace One batch of places
 */
export const pruneRefreshes = async ({ db, stamp }, statementsByPlace) => {
    const byImport = new Groups();
    for (const statements of statementsByPlace) {
        if (statements.length < 3) continue;
        const bySource = new Groups();
        for (const each of statements.toSorted(inStoredOrder)) if (each.importId) bySource.add(sourceKey(each), each);
        for (const own of bySource.values()) {
            const isBetween = (each, index) => refreshes(own[index], each) && refreshes(each, own[index + 2]);
            for (const { importId, storedAt, placeId, source } of own.slice(1, -1).filter(isBetween)) {
                if (stamp - storedAt > KEPT_MS) byImport.add(`${importId} ${source}`, { importId, source, placeId });
            }
        }
    }
    for (const pruned of byImport.values()) {
        const [{ importId, source }] = pruned;
        const placeIds = pruned.map(({ placeId }) => placeId);
        await db
            .deleteFrom("placeFacts")
            .where("placeId", "in", placeIds)
            .where("importId", "=", importId)
            .where("source", "=", source)
            .execute();
    }
};
