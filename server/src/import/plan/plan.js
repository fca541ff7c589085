import { inBatches } from "../../db/batches.js";
import { parseHours } from "../../hours/parse.js";
import { Groups } from "../groups.js";
import { attempt } from "../rows.js";
import { awardStager } from "./awards.js";
import { Draft } from "./draft.js";
import { nameKey } from "../../places/names.js";
import { PlaceIndex } from "./placeIndex.js";
import { productStager } from "./products.js";
import { restaurantStager } from "./restaurants.js";
import { Sources } from "./sources.js";
import { noteRepeat, stagePlace } from "./stagePlace.js";

/**
 * @typedef {object} Plan What the staging of every row shares.
 * @property {"places" | "restaurants" | "awards" | "products"} kind
 * @property {import("../options.js").ImportOptions} options
 * @property {number} now Unix milliseconds
 * @property {object[]} rows The values of every row that could be read
 * @property {Draft} draft
 * @property {Sources} sources
 * @property {PlaceIndex} index
 * @property {Groups} restaurantsAt Restaurant ids by `placeId`
 * @property {Set<string>} keysInFile The `nameKey` of every row
 * @property {Set<string>} placeIdsInFile
 * @property {Map<string, import("../rows.js").Item>} claims The first row for each place, by `placeId`
 * @property {boolean} matchesLoosely Whether a name may match any place's in another form, and not only a winner's
 * @property {(hours: string | null | undefined) => boolean} isReadable
 */

const placeStager = (plan) => (item) => noteRepeat(item, stagePlace(plan, item).earlierRow);

const STAGING = {
    places: { mainKind: "places", stager: placeStager, needs: [] },
    restaurants: { mainKind: "restaurants", stager: restaurantStager, needs: ["channels", "recommendations"] },
    awards: { mainKind: "awardEntries", stager: awardStager, needs: [] },
    products: { mainKind: "products", stager: productStager, needs: ["channels", "products"] },
};

// Every summary counts the restaurants and winners that have a status.
const ALWAYS_NEEDED = ["places", "restaurants", "editions", "awardEntries"];

const readableCheck = () => {
    const answers = new Map();
    return (hours) => {
        if (!hours) return false;
        if (!answers.has(hours)) {
            const { understood, closure } = parseHours(hours);
            answers.set(hours, understood || closure !== null);
        }
        return answers.get(hours);
    };
};

const indexPlaces = ({ draft: { records }, index, restaurantsAt, matchesLoosely }) => {
    const winnerIds = new Set([...records.awardEntries.values()].map(({ restaurantId }) => restaurantId));
    for (const place of records.places.values()) index.add(place, matchesLoosely);
    for (const restaurant of records.restaurants.values()) {
        restaurantsAt.add(restaurant.placeId, restaurant.id);
        const place = records.places.get(restaurant.placeId);
        const isWinner = winnerIds.has(restaurant.id);
        const isListed = ["name", "lat", "lng"].every((field) => place?.[field] === restaurant[field]);
        if (!isListed || (isWinner && !matchesLoosely)) index.add(restaurant, matchesLoosely || isWinner);
    }
};

// Of a place's rows the first decides, so those that give its status go first, and a shop that reopened before its old
// listing. A row without coordinates may be a place that a later row brings, so it goes last.
const turnOf = ({ lat, closure }) => (lat === undefined ? 3 : ({ open: 0, temporary: 1, permanent: 1 }[closure] ?? 2));

/**
 * Works out what a file's rows would change, and writes nothing. Each item gets its outcome or its refusal.
 * @param {import("kysely").Kysely} db
 * @param {{ kind: Plan["kind"], items: import("../rows.js").Item[], source: string, options: Plan["options"], now: number }} request
 * @param {(done: number, total: number) => void} onProgress
 * @returns {Promise<Plan>}
 */
export const planImport = async (db, { kind, items, source, options, now }, onProgress) => {
    const { mainKind, stager, needs } = STAGING[kind];
    const readable = items.filter(({ values }) => values);
    const rows = readable.map(({ values }) => Object.assign(values, { key: nameKey(values.name) }));
    const plan = {
        kind,
        options,
        now,
        rows,
        draft: await Draft.load(db, [...ALWAYS_NEEDED, ...needs]),
        sources: await Sources.load(db, source, rows),
        index: new PlaceIndex(),
        restaurantsAt: new Groups(),
        keysInFile: new Set(rows.map(({ key }) => key)),
        placeIdsInFile: new Set(rows.map(({ placeId }) => placeId)),
        claims: new Map(),
        matchesLoosely: kind === "awards",
        isReadable: readableCheck(),
    };
    if (kind !== "products") indexPlaces(plan);

    const ordered = readable.toSorted((a, b) => turnOf(a.values) - turnOf(b.values));
    const stage = stager(plan);
    let done = 0;
    for await (const batch of inBatches(ordered)) {
        for (const item of batch) {
            const warn = (reason) => item.warnings.push(reason);
            attempt(item, () => (item.outcome = plan.draft.applyRow(mainKind, warn, () => stage(item))));
        }
        onProgress((done += batch.length), ordered.length);
    }
    return plan;
};
