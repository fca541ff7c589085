import { checkRecord } from "../../../core/src/records.js";
import { geocode, placesPin } from "../addresses/geocode.js";
import { conflict, invalid, invalidField } from "../errors.js";
import { findCounty } from "../facts/followPlaces.js";
import { addStatements } from "../facts/savePlaces.js";
import { publishImportedWinners } from "../records/actions.js";
import { createRecord, existingRecord } from "../records/edits.js";
import { pickFields } from "../records/kinds.js";
import { findRecord, findRecords } from "../records/read.js";
import { saveRecords } from "../records/save.js";
import { write } from "../records/write.js";

/**
 * @typedef {object} Placing Where a winner is: the first of `restaurantId`, `placeId` and `address` that is given.
 * @property {string | null} restaurantId
 * @property {string | null} placeId
 * @property {string} address
 * @property {number} [lat] With `lng`, the address's pin. Otherwise its house number gives one
 * @property {number} [lng]
 * @property {number | null} priceLevel For a new restaurant, in place of the list's
 */

const AWARD_LIST = { source: "unplaced winners", sourceKind: "awards" };

/** An unplaced winner. Throws a `Refusal` when there is none, or it has been placed. */
export const findUnplaced = async (db, id) => {
    const winner = await existingRecord(db, "unplacedWinners", id);
    if (winner.restaurantId) throw conflict("already_placed");
    return winner;
};

const createChecked = async (writing, kind, input) => {
    const { value, problems } = checkRecord(kind, input);
    if (problems) throw invalid(problems);
    return (await createRecord(writing, kind, value)).record;
};

const findPicked = async (db, kind, field, id) => {
    const record = await findRecord(db, kind, id);
    if (!record) throw invalidField(field, "notFound");
    return record;
};

const locate = async (db, { county }, { address, lat, lng }) => {
    if (lat !== undefined && lng !== undefined) return { lat, lng };
    if (address === "") throw invalidField("address", "required");
    const [found] = await geocode(db, [{ address, counties: county ? [county] : [] }]);
    if (!placesPin(found)) throw invalidField("address", "addressNotFound");
    return { lat: found.lat, lng: found.lng };
};

// The curator gave only the address and the spot. The phone and the hours are the list's, and their age is unknown.
const createPlace = async (writing, { name, phone, hours }, location) => {
    const { placeId } = await createChecked(writing, "places", { name, ...location });
    const said = { ...(phone && { phone }), ...(hours && { hours }) };
    if (phone || hours) await addStatements(writing, [{ ...AWARD_LIST, placeId, said, observedAt: null }]);
    return findRecord(writing.db, "places", placeId);
};

const findOrCreateRestaurant = async (writing, winner, { restaurantId, placeId, address, priceLevel }, spot) => {
    const { db } = writing;
    if (restaurantId) return findPicked(db, "restaurants", "restaurantId", restaurantId);
    const place = placeId
        ? await findPicked(db, "places", "placeId", placeId)
        : await createPlace(writing, winner, { address, ...spot });
    const [atPlace] = await findRecords(db, "restaurants", [place.placeId], "placeId");
    return (
        atPlace ??
        createChecked(writing, "restaurants", {
            ...pickFields(place, ["placeId", "address", "lat", "lng", "phone"]),
            name: winner.name,
            county: findCounty(place) ?? winner.county,
            cuisine: winner.cuisine ?? "other",
            priceLevel: priceLevel ?? winner.priceLevel,
            // Being award-only, it reaches diners only once its edition does.
            awardOnly: true,
            published: true,
        })
    );
};

const findOrCreateEntry = async (writing, winner, restaurantId) => {
    const entries = await findRecords(writing.db, "awardEntries", [restaurantId], "restaurantId");
    const fields = pickFields(winner, ["editionId", "category", "categoryLabel", "dish"]);
    return (
        entries.find(({ editionId }) => editionId === winner.editionId) ??
        (await saveRecords(writing, "awardEntries", [{ ...fields, restaurantId }]))[0]
    );
};

/**
 * Turns an unplaced winner into an award entry, and gives the entry.
 * @param {import("../app.js").Context} context
 * @param {string} id
 * @param {Placing} placing
 */
export const placeWinner = async (context, id, placing) => {
    const isPicked = placing.restaurantId || placing.placeId;
    const spot = isPicked ? null : await locate(context.db, await findUnplaced(context.db, id), placing);

    return write(context, async (writing) => {
        const winner = await findUnplaced(writing.db, id);
        const { id: restaurantId } = await findOrCreateRestaurant(writing, winner, placing, spot);
        const entry = await findOrCreateEntry(writing, winner, restaurantId);
        await saveRecords(writing, "unplacedWinners", [{ ...winner, restaurantId }]);
        const edition = await findRecord(writing.db, "editions", winner.editionId);
        if (edition.published) await publishImportedWinners(writing, [restaurantId]);
        return entry;
    });
};
