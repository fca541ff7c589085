import { metresBetween } from "../../../../core/src/geo.js";
import { COUNTY_LABELS } from "../../../../core/src/labels.js";
import { quoted, RowRefusal } from "../errors.js";
import { countyOf } from "../../places/county.js";
import { differByInsert, differByTranslation, doorOf, splitName, nameKey, namesAgree } from "../../places/names.js";
import { SAME_PLACE_METRES } from "./placeIndex.js";
import { fieldsChangedSince } from "./sources.js";

const MAX_CANDIDATES_SHOWN = 5;
// Two sources can put one street door this far apart.
const SAME_DOOR_METRES = 2000;

/**
 * @typedef {object} Match
 * @property {string} placeId
 * @property {"ownId" | "source" | "name" | "likeness"} by
 * @property {{ digest: string | null }} [link] What the row's source said of the place last time
 */

const onePerPlace = (listings) => [...new Map(listings.map((listing) => [listing.placeId, listing])).values()];

const described = (listings) => {
    const shown = listings.toSorted((a, b) => (a.key > b.key) - (a.key < b.key)).slice(0, MAX_CANDIDATES_SHOWN);
    const more = listings.length > shown.length ? `, and ${listings.length - shown.length} more` : "";
    const line = ({ name, address, lat, lng, placeId }) =>
        `${quoted(name)} at ${quoted(address || `${lat}, ${lng}`)} (${placeId})`;
    return shown.map(line).join("; ") + more;
};

const byOwnId = ({ draft, restaurantsAt }, { restaurantId, placeId }) => {
    const isOurs = draft.records.places.has(placeId) || restaurantsAt.has(placeId);
    const found = draft.records.restaurants.get(restaurantId)?.placeId ?? (isOurs && placeId);
    return found ? { placeId: found, by: "ownId" } : undefined;
};

const matchOf = (link) => link && { placeId: link.placeId, by: "source", link };

// A bare number may be only a row's position, and the next file of the same name numbers other shops the same way.
const isBareNumber = ({ sourceId }) => /^\d{1,6}$/.test(sourceId);

const bySureId = (row, { own }) =>
    own && (!isBareNumber(own) || !fieldsChangedSince(own, row).some((field) => ["name", "lat", "lng"].includes(field)))
        ? matchOf(own)
        : undefined;

// The shop has moved or has a new name, and either its id is a bare number or the file has another name too.
const byLikelyId = ({ draft, keysInFile }, row, { own, others }) =>
    matchOf(
        [own, ...others.filter((link) => !isBareNumber(link))].filter(Boolean).find((link) => {
            const place = draft.records.places.get(link.placeId);
            if (!fieldsChangedSince(link, row).includes("name")) return true;
            return metresBetween(place, row) <= SAME_PLACE_METRES && !keysInFile.has(nameKey(place.name));
        }),
    );

const byName = ({ index, placeIdsInFile }, row) => {
    // Two rows that each bring their own placeId are two places, as in an export.
    const listing = index.named(row.key, row).find(({ placeId }) => !row.placeId || !placeIdsInFile.has(placeId));
    return listing && { placeId: listing.placeId, by: "name" };
};

// Sources disagree on a shop's spot and on the tail of its name far more often than on its phone and house number.
const byContact = ({ index }, row) => {
    const listings = index
        .withContact(row)
        .filter(
            (listing) => metresBetween(listing, row) <= SAME_DOOR_METRES && differByTranslation(listing.key, row.key),
        );
    return onePerPlace(listings).length === 1 ? { placeId: listings[0].placeId, by: "likeness" } : undefined;
};

const sharingContact = ({ index }, row) =>
    index.withContact(row).filter((listing) => metresBetween(listing, row) <= SAME_PLACE_METRES);

const byLikeness = (plan, row) => {
    const { index, claims, keysInFile } = plan;
    const door = doorOf(row.address);
    const isSameDoor = (listing) => metresBetween(listing, row) <= SAME_DOOR_METRES && doorOf(listing.address) === door;
    // A file that lists both names knows them as two shops.
    const isFree = ({ placeId, key }) => !claims.has(placeId) && (key === row.key || !keysInFile.has(key));
    const atDoor = door ? index.atDoor(row.key, door).filter(isSameDoor) : [];
    const respelt = sharingContact(plan, row).filter(
        ({ name, key }) => differByInsert(key, row.key) || namesAgree(splitName(name), splitName(row.name)),
    );
    const listings = onePerPlace([...index.alike(row.name, row), ...atDoor, ...respelt].filter(isFree));
    const fitting = listings.length > 1 && door ? listings.filter(isSameDoor) : listings;
    if (fitting.length === 1) return { placeId: fitting[0].placeId, by: "likeness" };
    return listings.length > 0 ? { candidates: listings } : undefined;
};

const byCounty = ({ index }, { name, key, counties, address }) => {
    const door = doorOf(address);
    const fits = (listing) =>
        (counties.length === 0 || counties.includes((listing.county ??= countyOf(listing)))) &&
        (!door || (doorOf(listing.address) ?? door) === door);
    const exact = onePerPlace(index.named(key).filter(fits));
    const candidates = onePerPlace([...exact, ...index.alike(name).filter(fits)]);
    if (counties.length > 0 && exact.length === 1 && candidates.length === 1)
        return { placeId: exact[0].placeId, by: "likeness" };

    const where = counties.length > 0 ? ` in ${counties.map((county) => COUNTY_LABELS[county].en).join(" or ")}` : "";
    const lacking = counties.length > 0 ? "The coordinates are missing" : "The coordinates and the county are missing";
    throw new RowRefusal(
        candidates.length === 0
            ? `${lacking}, and we have no such place${where}. Add its latitude and longitude.`
            : `${lacking}. It could be ${described(candidates)}. Add the right placeId, or its latitude and longitude.`,
    );
};

// One owner may run two shops behind one door, so only a curator can tell.
const pointOutNeighbours = (plan, row, warn) => {
    const isStored = ({ placeId }) => plan.draft.records.places.get(placeId)?.updatedAt;
    const listings = onePerPlace(sharingContact(plan, row).filter(isStored));
    if (listings.length === 0) return;
    warn(
        `It has the phone and house number of ${described(listings)}. If it is that shop, add its placeId to the row.`,
    );
};

/**
 * The place that a row is, or undefined for a new one. Refuses a row that could be several, or has no spot and is none.
 * @param {import("./plan.js").Plan} plan
 * @param {object} row Its values
 * @param {(reason: string) => void} warn
 * @returns {Match | undefined}
 */
export const findPlace = (plan, row, warn) => {
    const links = plan.sources.linksOf(plan.sources.identify(row));
    const known = byOwnId(plan, row) ?? (row.placeId && !row.sourceId ? undefined : bySureId(row, links));
    if (known) return known;
    if (row.lat === undefined) return byLikelyId(plan, row, links) ?? byCounty(plan, row);

    const found =
        byName(plan, row) ??
        byLikelyId(plan, row, row.sourceId ? links : { others: [] }) ??
        (row.placeId ? undefined : (byContact(plan, row) ?? byLikeness(plan, row)));
    if (!found) pointOutNeighbours(plan, row, warn);
    if (!found?.candidates) return found;
    const doubt = `It could be ${described(found.candidates)}`;
    if (plan.kind === "awards")
        throw new RowRefusal(`${doubt}. Add the right placeId, or any new one to keep it apart.`);
    warn(`${doubt}, so it was linked to none.`);
    return undefined;
};
