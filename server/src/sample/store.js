import { CATALOGUE_KINDS } from "../../../core/src/enums.js";
import { BLANK, pickDiffering, toSaid } from "../facts/fields.js";
import { addStatements } from "../facts/savePlaces.js";
import { saveRecords } from "../records/save.js";
import { write } from "../records/write.js";

const toStatement = (place) => ({
    placeId: place.placeId,
    source: "sample",
    sourceKind: "list",
    said: pickDiffering(toSaid(place), BLANK),
    observedAt: Date.parse(place.updatedAt),
});

/**
 * Puts a sample catalogue and its places into the database.
 * @param {{ db: import("kysely").Kysely, clock?: () => number }} context
 * @param {ReturnType<typeof import("./catalogue.js").sampleCatalogue>} sample
 */
export const storeSample = (context, sample) =>
    write(context, async (writing) => {
        await addStatements(writing, sample.places.map(toStatement));
        for (const kind of CATALOGUE_KINDS) await saveRecords(writing, kind, sample[kind]);
    });
