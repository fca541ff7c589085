import { CATALOGUE_KINDS } from "../../../core/src/enums.js";
import { saveRecords } from "../records/save.js";
import { write } from "../records/write.js";

/**
 * Puts a sample catalogue and its places into the database.
 * @param {{ db: import("kysely").Kysely, clock?: () => number }} context
 * @param {ReturnType<typeof import("./catalogue.js").sampleCatalogue>} sample
 */
export const storeSample = (context, sample) =>
    write(context, async (writing) => {
        const places = sample.places.map((place) => ({ ...place, hoursUpdatedAt: place.hours && place.updatedAt }));
        await saveRecords(writing, "places", places);
        for (const kind of CATALOGUE_KINDS) await saveRecords(writing, kind, sample[kind]);
    });
