import { countyOf } from "../places/county.js";
import { changedFields, withCorrections } from "./corrections.js";
import { findRecords } from "./read.js";
import { saveRecords } from "./save.js";

const changesFor = (restaurant, before, after) => {
    const differs = (field) => before[field] !== after[field];
    // A name or phone that the curator gave the restaurant itself stays.
    const isBorrowed = (field) => restaurant[field] === before[field] || restaurant[field] === null;
    const county = countyOf(after);
    return {
        ...(differs("name") && isBorrowed("name") && { name: after.name }),
        ...(differs("phone") && isBorrowed("phone") && { phone: after.phone }),
        ...(differs("address") && { address: after.address }),
        ...((differs("lat") || differs("lng")) && { lat: after.lat, lng: after.lng }),
        ...(county && county !== countyOf(before) && { county }),
    };
};

// A place that the directory lacked was, until now, where its restaurant stood.
const placeUnder = ({ address, lat, lng }, place) => ({ ...place, lat, lng, address: place.address && address });

/**
 * Carries a curator's change of a place over to the restaurants there, whose own copy is what diners see.
 * @param {import("./write.js").Writing} writing
 * @param {object} place As just saved
 * @param {object} [stored] The place that it replaced
 */
export const followPlace = async (writing, place, stored) => {
    const moved = [];
    for (const restaurant of await findRecords(writing.db, "restaurants", [place.placeId], "placeId")) {
        const changes = changesFor(restaurant, stored ?? placeUnder(restaurant, place), place);
        if (changedFields(restaurant, changes).length === 0) continue;
        moved.push(withCorrections(writing, "restaurants", { ...restaurant, ...changes }, restaurant));
    }
    await saveRecords(writing, "restaurants", moved);
};
