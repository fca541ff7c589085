import { dayOf } from "../../../../core/src/taipeiTime.js";
import { closureOf } from "../../hours/parse.js";
import { countyOf } from "../../places/county.js";
import { findPlace } from "./findPlace.js";
import { fieldsChangedSince } from "./sources.js";

const PAUSED = "暫停營業";
/** The fields of a place that its restaurant repeats. */
const SHARED_FIELDS = ["name", "address", "lat", "lng", "phone"];

const pick = (record, fields) => Object.fromEntries(fields.map((field) => [field, record[field]]));

// A temporary closure lives in the hours text, so that the hours are still there when it ends.
const hoursFrom = ({ hours, closure }, stored) => {
    const text = hours ?? stored ?? "";
    if (closure === "temporary") return closureOf(text) ? text : `${PAUSED}\n${text}`.trim();
    const hasReopened = closure === "open" && hours === undefined && text.startsWith(PAUSED);
    return hasReopened ? text.slice(PAUSED.length).trim() || null : hours;
};

const fieldsFrom = (row, stored) => ({
    ...pick(row, SHARED_FIELDS),
    hours: hoursFrom(row, stored?.hours),
    permanentlyClosed: row.closure && row.closure === "permanent",
});

const hoursDateOf = ({ now }, { hoursDate }) => (hoursDate <= now ? hoursDate : undefined);

const confirmedAt = (plan, row) => new Date(hoursDateOf(plan, row) ?? plan.now).toISOString();

const isOverruled = ({ claims }, { closure = "open" }, { placeId }) =>
    closure !== "open" && claims.get(placeId)?.values.closure === "open";

// Which fields of a place that we have a row may set.
const fieldsToOffer = (plan, row, { match, stored, said, restaurant }) => {
    const hasBetterHours = plan.isReadable(said.hours) && !plan.isReadable(stored.hours);
    const gaps = ["address", "phone", "hours"].filter(
        (field) => !stored[field] || (field === "hours" && hasBetterHours),
    );
    const closes = said.permanentlyClosed ? ["permanentlyClosed"] : [];
    // A source that repeats itself does not undo what another has said since.
    const news = match.link ? fieldsChangedSince(match.link, said) : Object.keys(said);
    if (isOverruled(plan, row, stored)) return [];
    if (plan.claims.has(stored.placeId)) return [...gaps, ...closes].filter((field) => news.includes(field));
    if (match.link) return news;

    if (dayOf(hoursDateOf(plan, row)) < dayOf(Date.parse(stored.hoursUpdatedAt))) return gaps;
    const losesHours =
        match.by !== "ownId" && row.sourceId && plan.isReadable(stored.hours) && !plan.isReadable(said.hours);
    const status = ["permanentlyClosed", ...(losesHours ? [] : ["hours"])];
    if (match.by === "ownId" && (restaurant || plan.kind === "places")) return news;
    if (match.by === "name" && plan.kind !== "awards") return [...status, "address", "lat", "lng", "phone"];
    return [...status, ...gaps];
};

const updatePlace = (plan, row, found) => {
    const { stored, said, restaurant } = found;
    // An exported restaurant carries its own name and spot, which are no news about its place.
    const isEcho = (field) =>
        found.match.by === "ownId" && SHARED_FIELDS.includes(field) && restaurant?.[field] === said[field];
    const offered = fieldsToOffer(plan, row, found).filter((field) => !isEcho(field));
    const changes = plan.draft.changesTo(stored, pick(said, offered));
    const isReconfirmed = said.hours === stored.hours && hoursDateOf(plan, row) > Date.parse(stored.hoursUpdatedAt);
    const hasNewHours = "hours" in changes || "permanentlyClosed" in changes;
    if (hasNewHours || isReconfirmed) changes.hoursUpdatedAt = confirmedAt(plan, row);
    if (plan.draft.records.places.has(stored.placeId)) return plan.draft.update("places", stored, changes);
    return hasNewHours ? plan.draft.create("places", { ...stored, ...changes }) : { ...stored, ...changes };
};

// With an outside provider, a restaurant's place is in no directory of ours, and its export says nothing of its status.
const placeBehind = (restaurant) => ({
    ...pick(restaurant, ["placeId", ...SHARED_FIELDS]),
    hours: null,
    permanentlyClosed: false,
    hoursUpdatedAt: null,
});

const createPlace = (plan, row, said) => {
    if (row.restaurantId && row.placeId && !row.closure && !row.hours) return placeBehind(row);
    const hoursUpdatedAt = said.hours || said.permanentlyClosed ? confirmedAt(plan, row) : null;
    return plan.draft.create("places", { ...said, placeId: row.placeId, hoursUpdatedAt });
};

const follow = ({ draft }, restaurant, before, after) => {
    const changed = SHARED_FIELDS.filter((field) => before[field] !== after[field]);
    const hasMoved = changed.includes("lat") || changed.includes("lng");
    const moved = hasMoved ? { lat: after.lat, lng: after.lng, county: countyOf(after) ?? undefined } : {};
    return draft.update("restaurants", restaurant, { ...pick(after, changed), ...moved }, { isQuiet: true });
};

/**
 * Stages a row's place, new or changed, and the change to the restaurants that are there.
 * @param {import("./plan.js").Plan} plan
 * @param {import("../rows.js").Item} item
 * @returns {{ place: object, restaurant?: object, match?: import("./findPlace.js").Match, earlierRow?: number }}
 */
export const stagePlace = (plan, item) => {
    const { draft, claims, sources, index } = plan;
    const row = item.values;
    const match = findPlace(plan, row, (reason) => item.warnings.push(reason));
    const there = plan.restaurantsAt.of(match?.placeId).map((id) => draft.records.restaurants.get(id));
    const own =
        plan.kind === "places"
            ? undefined
            : row.restaurantId
              ? there.find(({ id }) => id === row.restaurantId)
              : there[0];
    const stored = match && (draft.records.places.get(match.placeId) ?? placeBehind(there[0]));
    const said = fieldsFrom(row, stored);
    const place = match
        ? updatePlace(plan, row, { match, stored, said, restaurant: own })
        : createPlace(plan, row, said);
    const followers = there.map((restaurant) => follow(plan, restaurant, stored, place));
    const earlierRow = claims.get(place.placeId)?.number;

    if (isOverruled(plan, row, place)) {
        item.warnings.push(
            `Row ${earlierRow} is the same place and says that it is in business, so it was not closed.`,
        );
    } else if (earlierRow && said.hours && said.hours !== place.hours && plan.isReadable(said.hours)) {
        item.warnings.push(`Row ${earlierRow} is the same place with other hours, and those were kept.`);
    }

    draft.whenKept(() => {
        const { placeId } = place;
        item.isLinked = !earlierRow && (match?.by === "name" || match?.by === "likeness");
        if (!earlierRow) claims.set(placeId, item);
        if (place.name !== stored?.name || place.lat !== stored.lat) index.add(place, plan.matchesLoosely);
        if (match?.by !== "ownId" && draft.records.places.has(placeId))
            sources.remember(sources.identify(row), placeId, said);
    });
    item.detail = place.address || `${place.lat}, ${place.lng}`;
    return { place, restaurant: followers[there.indexOf(own)], match, earlierRow };
};

/**
 * Points out a row that only repeats an earlier one.
 * @param {import("../rows.js").Item} item
 * @param {number} [earlierRow]
 */
export const noteRepeat = ({ warnings }, earlierRow) => {
    if (earlierRow && warnings.length === 0) warnings.push(`It is the same place as row ${earlierRow}.`);
};
