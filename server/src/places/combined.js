import { dayOf, isoDateOf } from "../../../core/src/taipeiTime.js";
import { findRecords } from "../records/read.js";
import { findLinkedPlaceIds, findLinks, idAtProvider } from "./links.js";

const isCorrected = (place, field) => Boolean(place?.correctedFields.includes(field));

/**
 * Whether a place is closed for good, or for a time that has not ended.
 * @param {object | undefined} place
 * @param {number} now Unix milliseconds
 */
export const hasClosure = (place, now) =>
    Boolean(
        place?.permanentlyClosed ||
        (place?.closure && !(place.closedUntil && place.closedUntil < isoDateOf(dayOf(now)))),
    );

/**
 * Whether a curator's hours or closure decide a place's status, whatever a provider says.
 * @param {object | undefined} place
 * @param {number} now Unix milliseconds
 */
export const isDecidedByCurator = (place, now) =>
    (isCorrected(place, "hours") && Boolean(place.hours)) || (isCorrected(place, "closure") && hasClosure(place, now));

const saysGone = (answer) => answer.permanentlyClosed || answer.state === "permanently_closed";

const givesStatus = (answer) =>
    saysGone(answer) ||
    answer.hours ||
    typeof answer.openNow === "boolean" ||
    (answer.state ?? "unknown") !== "unknown";

const chooseAnswer = (own, provided, now) => {
    // A curator who set a place as in business overrules a provider that has it as gone.
    if (!provided || (saysGone(provided) && isCorrected(own, "closure"))) return own;
    return !givesStatus(provided) && (own?.hours || hasClosure(own, now)) ? own : provided;
};

/**
 * The directory and an operator's provider as one. A curator's correction comes first, then the provider for a linked
 * place, then the place's own hours.
 * @param {import("../app.js").Context} context
 * @param {import("./provider.js").Places} directory
 * @param {ReturnType<typeof import("./outside.js").outsidePlaces>} outside
 * @returns {import("./provider.js").Places}
 */
export const combinedPlaces = ({ db, clock }, directory, outside) => {
    const findProviderIds = (placeIds, places, links) => {
        const ids = placeIds
            .filter((placeId) => !isDecidedByCurator(places.get(placeId), clock()))
            .map((placeId) => [placeId, idAtProvider(placeId, places.get(placeId), links.get(placeId))]);
        return new Map(ids.filter(([, providerId]) => providerId));
    };
    const byPlaceId = (places) => new Map(places.map((place) => [place.placeId, place]));

    return {
        hours: async (placeIds) => {
            const own = byPlaceId(await directory.hours(placeIds));
            const providerIds = findProviderIds(placeIds, own, await findLinks(db, placeIds));
            const provided = byPlaceId(await outside.hours([...new Set(providerIds.values())]));
            return placeIds.flatMap((placeId) => {
                const answer = chooseAnswer(own.get(placeId), provided.get(providerIds.get(placeId)), clock());
                return answer ? [{ ...answer, placeId }] : [];
            });
        },

        // A result that is linked to a place of ours is given as that place, so that picking it makes no twin.
        search: async (q) => {
            const [provided, own] = await Promise.all([outside.search(q), directory.search(q)]);
            const ourIds = await findLinkedPlaceIds(db, provided);
            const results = provided.map((result) => ({
                ...result,
                placeId: ourIds.get(result.placeId) ?? result.placeId,
            }));
            return [...byPlaceId([...results, ...own]).values()];
        },

        findProvided: async (placeIds) => {
            const own = byPlaceId(await findRecords(db, "places", placeIds));
            const links = await findLinks(db, placeIds);
            // A search is only made for a place whose own id the provider did not know.
            const isKnown = (placeId) => (links.get(placeId)?.state ?? "linked") === "linked";
            return new Set([...findProviderIds(placeIds, own, links).keys()].filter(isKnown));
        },
    };
};
