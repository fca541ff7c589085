import { CATALOGUE_KINDS } from "../../../core/src/enums.js";
import { conflict } from "../errors.js";
import { KINDS } from "./kinds.js";
import { settleLatestEdition } from "./latestEdition.js";
import { withdraw } from "./visibility.js";

const BLOCKED_BY = {
    channels: {
        field: "channelId",
        users: ["recommendations", "products"],
        code: "channel_in_use",
        message: "Remove its recommendations and products first",
    },
    restaurants: {
        field: "restaurantId",
        users: ["awardEntries"],
        code: "has_award_entries",
        message: "Remove its award entries first",
    },
    editions: {
        field: "editionId",
        users: ["awardEntries"],
        code: "edition_in_use",
        message: "Remove its award entries first",
    },
    places: { field: "placeId", users: ["restaurants"], code: "place_in_use", message: "Remove its restaurants first" },
};

const checkUnused = async (db, { field, users, code, message }, id) => {
    for (const kind of users) {
        const user = await db.selectFrom(kind).select("id").where(field, "=", id).limit(1).executeTakeFirst();
        if (user) throw conflict(code, message);
    }
};

const deleteWhere = async (writing, kind, field, id) => {
    if (CATALOGUE_KINDS.includes(kind)) await withdraw(writing, kind, (eb) => eb(field, "=", id));
    await writing.db.deleteFrom(kind).where(field, "=", id).execute();
    writing.hasChanges = true;
};

/**
 * Deletes a record, and a restaurant's recommendations with it. Throws a `Refusal` while other records need it.
 * @param {import("./write.js").Writing} writing
 * @param {keyof typeof KINDS} kind
 * @param {string} id
 */
export const removeRecord = async (writing, kind, id) => {
    if (BLOCKED_BY[kind]) await checkUnused(writing.db, BLOCKED_BY[kind], id);
    if (kind === "restaurants") await deleteWhere(writing, "recommendations", "restaurantId", id);
    await deleteWhere(writing, kind, KINDS[kind].key, id);
    if (kind === "editions") await settleLatestEdition(writing);
};
