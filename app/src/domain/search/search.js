import { untilChanged } from "../collections/memo.js";
import { pick } from "../collections/order.js";
import { createAreas } from "./areas.js";
import { createFolder } from "./folding.js";
import { matchRows } from "./matchRows.js";
import { createPlaces } from "./places.js";
import { createWording, loosenCuts, parseQuery, removeStretch } from "./query.js";
import { listWithinWalk, rankByScore, rankFrom, rankNamesakes } from "./ranking.js";
import { createRecordTables } from "./recordTables.js";

/**
 * @typedef {import("./places.js").Place} Place
 * @typedef {object} Results
 * @property {object[]} restaurants Best first and then nearest, or from `origin` when there is one
 * @property {Place} [origin] The landmark that the query asks to look from
 * @property {Place[]} places Stations, night markets, sights and districts
 * @property {object[]} [wantedAtPlace] What the rest of the query finds, when it names one of `places` and more
 * @property {object[]} channels
 * @property {object[]} products
 * @property {object[]} unplacedWinners
 */

/** @type {Results} */
export const NO_RESULTS = { restaurants: [], places: [], channels: [], products: [], unplacedWinners: [] };

const NO_LANDMARKS = [];

/**
 * Makes the search function. Without the generated tables it knows no districts or simplified characters.
 * @param {Partial<typeof import("./tables.js")>} [tables]
 * @returns {(catalogue: object, typed: string, options?: { landmarks?: Place[], position?: { lat: number, lng: number } }) => Results}
 */
export const createSearch = ({ CHARACTER_PAIRS = "", DISTRICTS = [] } = {}) => {
    const fold = createFolder(CHARACTER_PAIRS);
    const wording = createWording(fold);
    const areas = createAreas(fold, DISTRICTS);
    const tables = createRecordTables(fold);
    const indexPlaces = untilChanged((landmarks) => createPlaces(fold, areas, landmarks));

    const match = (table, query) => matchRows(table, query, wording, table.findRowsIn && areas.findIn(query));

    /** Words that only an address or a title has are looked for when nothing else is found: the 墾丁 of 墾丁海鮮. */
    const orLooser = (table, query, matches) => (matches.rows.length > 0 ? matches : match(table, loosenCuts(query)));

    const searchMap = (table, placeIndex, query, position) => {
        const { records, names } = table;
        const literal = match(table, query);
        const asTyped = () => rankByScore(table, orLooser(table, query, literal), query, position);
        const named = placeIndex.findNamed(query.text, position);
        const mention = placeIndex.findMention(query);
        if (!mention) return { restaurants: asTyped(), places: placeIndex.shortlist(named) };

        const rest = removeStretch(query, mention);
        const restLength = wording.countTelling(rest);
        const wanted = restLength > 0 ? orLooser(table, rest, match(table, rest)) : undefined;
        if (wanted?.rows.length === 0) {
            const places = mention.isPlain ? [...named, ...rankNamesakes(mention.places, records, position)] : named;
            return { restaurants: asTyped(), places: placeIndex.shortlist(places) };
        }

        const wantedAtPlace = wanted && pick(records, wanted.rows);
        const meant = rankNamesakes(mention.places, wantedAtPlace ?? records, position);
        const places = placeIndex.shortlist(wanted ? meant : [...meant, ...named]);
        const [origin] = meant;
        // 幸福豆花 is a shop when there is one, and otherwise 豆花 near 幸福 station.
        const meansNearby = literal.rows.length === 0 || (!wanted && rest.text !== "");
        const isOrigin = mention.isPlain || (meansNearby && origin.kind !== "district");
        if (!isOrigin) return { restaurants: asTyped(), places, wantedAtPlace };

        const namedAfterIt = names.find(query.text);
        const namedSo = namedAfterIt.filter((row) => names.lengthAt(row) === query.text.length);
        const nearby = wanted ? rankFrom(table, wanted, restLength, origin) : listWithinWalk(records, origin);
        const restaurants = [...new Set([...pick(records, namedSo), ...nearby, ...pick(records, namedAfterIt)])];
        return { restaurants, origin, places, wantedAtPlace };
    };

    return (catalogue, typed, { landmarks = NO_LANDMARKS, position } = {}) => {
        const query = parseQuery(fold, typed);
        if (query.text === "") return NO_RESULTS;

        const { restaurants, recommendations, channels, awardEntries, editions, products, unplacedWinners } = catalogue;
        const find = (table) => rankByScore(table, match(table, query), query);
        const restaurantTable = tables.restaurants(restaurants, recommendations, channels, awardEntries, editions);
        return {
            ...searchMap(restaurantTable, indexPlaces(landmarks), query, position),
            channels: find(tables.channels(channels)),
            products: find(tables.products(products, channels)),
            unplacedWinners: find(tables.unplacedWinners(unplacedWinners)),
        };
    };
};
