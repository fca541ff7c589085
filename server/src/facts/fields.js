import { isSameValue } from "./history.js";
import { FACT_FIELDS } from "./resolve.js";

const toClosure = ({ permanentlyClosed, closure, closedUntil }) => {
    if (permanentlyClosed) return { state: "permanent" };
    return closure ? { state: closure, until: closedUntil ?? undefined } : { state: "open" };
};

/**
 * A place, or a restaurant that has none, with each field as a fact holds it.
 * @returns {import("./statements.js").Said}
 */
export const toSaid = (place) => ({
    name: place.name,
    address: place.address,
    spot: { lat: place.lat, lng: place.lng },
    phone: place.phone ?? null,
    hours: place.hours ?? null,
    closure: toClosure(place),
});

/** What `toSaid` gives where nothing is known. */
export const BLANK = { address: "", phone: null, hours: null, closure: { state: "open" } };

/**
 * Those of the fields that `said` gives in which it differs from `other`.
 * @param {import("./statements.js").Said} said
 * @param {import("./statements.js").Said} other
 * @returns {import("./statements.js").Said}
 */
export const pickDiffering = (said, other, fields = FACT_FIELDS) =>
    Object.fromEntries(
        fields
            .filter((field) => said[field] !== undefined && !isSameValue(said[field], other[field]))
            .map((field) => [field, said[field]]),
    );
