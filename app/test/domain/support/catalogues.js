import { COUNTIES, CUISINES, PRICE_LEVELS } from "@foodmap/core/enums";
import { TAIWAN_BOUNDS } from "@foodmap/core/geo";
import fc from "fast-check";
import { select } from "../../../src/domain/filters/filters.js";
import { restaurantSource } from "../../../src/domain/catalogue/sources.js";

export const TAINAN = { lat: 22.997, lng: 120.213 };

/** Checks a property, with the same inputs on every run. */
export const forAll = (...arbitrariesAndCheck) =>
    fc.assert(fc.property(...arbitrariesAndCheck), { seed: 7, numRuns: 100 });

export const restaurant = (id, fields) => ({
    id,
    name: id,
    address: "",
    ...TAINAN,
    county: "tainan",
    cuisine: "other",
    priceLevel: 1,
    ...fields,
});

export const video = (restaurantId, channelId, fields) => ({
    id: `${restaurantId}-${channelId}`,
    restaurantId,
    channelId,
    videoTitle: "-",
    videoDate: null,
    ...fields,
});

export const award = (restaurantId, editionId, fields) => ({
    id: `${restaurantId}-${editionId}`,
    restaurantId,
    editionId,
    category: "snack",
    categoryLabel: null,
    ...fields,
});

export const catalogueOf = (lists) => ({
    channels: [],
    restaurants: [],
    recommendations: [],
    editions: [],
    awardEntries: [],
    products: [],
    ...lists,
});

export const selectAll = (restaurants) => select(restaurantSource(catalogueOf({ restaurants })), {});

export const idsOf = (records) => records.map(({ id }) => id);

export const sortedIdsOf = (records) => idsOf(records).sort();

const { west, east, south, north } = TAIWAN_BOUNDS;
const between = (min, max) => fc.noBias(fc.integer({ min: 0, max: 1e6 })).map((n) => min + (n / 1e6) * (max - min));
const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const anyPoint = fc.oneof(
    { weight: 5, arbitrary: fc.record({ lat: between(south, north), lng: between(west, east) }) },
    { weight: 1, arbitrary: fc.record({ lat: fc.constantFrom(south, north), lng: fc.constantFrom(west, east) }) },
);

// From stalls on one spot, through a street and a city, to the whole country.
const SPREADS = [0, 0.0001, 0.001, 0.01, 0.1, 2];

const crowd = fc
    .tuple(
        anyPoint,
        fc.constantFrom(...SPREADS),
        fc.array(fc.tuple(between(-1, 1), between(-1, 1)), { minLength: 1, maxLength: 60, size: "max" }),
    )
    .map(([{ lat, lng }, spread, offsets]) =>
        offsets.map(([up, across]) => ({
            lat: clamp(lat + up * spread, south, north),
            lng: clamp(lng + across * spread, west, east),
        })),
    );

/** The values that generated catalogues and filters draw on. */
export const VALUES = {
    price: PRICE_LEVELS,
    cuisine: CUISINES.slice(0, 3),
    county: COUNTIES.slice(0, 3),
    channel: ["one", "two", "three"],
};

const traits = fc.record({
    priceLevel: fc.constantFrom(...VALUES.price),
    cuisine: fc.constantFrom(...VALUES.cuisine),
    county: fc.constantFrom(...VALUES.county),
    channels: fc.subarray(VALUES.channel),
});

export const anyCatalogue = fc
    .tuple(fc.array(crowd, { minLength: 1, maxLength: 3 }), fc.array(traits, { minLength: 41, maxLength: 41 }))
    .map(([crowds, kinds]) => {
        const restaurants = crowds.flat().map((point, at) => restaurant(`r${at}`, { ...point, ...kinds[at % 41] }));
        const recommendations = restaurants.flatMap(({ id, channels }) => channels.map((one) => video(id, one)));
        return catalogueOf({ restaurants, recommendations });
    });

export const anyFilters = fc.record(
    Object.fromEntries(Object.entries(VALUES).map(([group, values]) => [group, fc.subarray(values)])),
    { requiredKeys: [] },
);

/** A selection of a generated catalogue, sometimes narrowed by price. */
export const anySelection = fc
    .tuple(anyCatalogue, fc.subarray(VALUES.price))
    .map(([catalogue, price]) => select(restaurantSource(catalogue), { price }));
