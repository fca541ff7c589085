import { findRecords } from "../records/read.js";
import { saveRecords } from "../records/save.js";

// A placed winner tells a later import which restaurant the list's name means, so it follows its award entry.

/** The placed winners that became these award entries. */
export const findPlacedWinners = async (db, entries) => {
    const toPair = ({ editionId, restaurantId }) => `${editionId} ${restaurantId}`;
    const pairs = new Set(entries.map(toPair));
    const winners = await findRecords(
        db,
        "unplacedWinners",
        entries.map(({ editionId }) => editionId),
        "editionId",
    );
    return winners.filter((winner) => pairs.has(toPair(winner)));
};

/** Points the winners that became an entry at the restaurant that a curator has changed it to. */
export const followEntry = async (writing, before, after) => {
    if (before.restaurantId === after.restaurantId) return;
    const winners = await findPlacedWinners(writing.db, [before]);
    await saveRecords(
        writing,
        "unplacedWinners",
        winners.map((winner) => ({ ...winner, restaurantId: after.restaurantId })),
    );
};
