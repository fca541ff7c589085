import { metresBetween } from "@foodmap/core/geo";
import { foldText } from "@foodmap/core/text";
import { foldEach, SEPARATOR } from "./folding.js";
import { findWords, startsHouseNumber, startsStreet } from "./query.js";
import { createColumn } from "./textColumn.js";
import { PLACE_NICKNAMES, STATION_PREFIXES, STATION_SUFFIXES } from "./vocabulary.js";

/**
 * Somewhere to look from.
 * @typedef {object} Place
 * @property {string} id
 * @property {"station" | "night_market" | "sight" | "district"} kind
 * @property {string} name
 * @property {string | null} nameEn
 * @property {number} lat
 * @property {number} lng
 * @property {Place} [district] The nearest, for a landmark whose name is not enough
 *
 * A landmark's name within a query. It is plain when it can be nothing else: 中山站 is, and 中山 is not.
 * @typedef {{ start: number, end: number, places: Place[], isPlain: boolean }} Mention
 */

const KIND_ORDER = ["district", "station", "night_market", "sight"];
const NICKNAMES = new Map(Object.entries(PLACE_NICKNAMES));
const MOST_PLACES = 4;
const SAME_PLACE_METRES = 600;
const UNTELLING_NAME = /^(?:.?|夜市|nightmarket)$/;
const BRACKETS_AND_SLASHES = /[/／(（)）]/;
const HIGH_SPEED = /高[鐵铁]|hsr/i;
const MARKET_EXTRAS = /[觀観]光|國際|\btourist\b|[(（].*/gi;
const LOOSE_EXTRAS = /[街路](?=夜市)|(?:商圈|老街)$/;

/** A place's names, with the parts of 台北101/世貿, and 士林觀光夜市 as people say it. */
const listNames = ({ kind, name, nameEn }) => {
    const names = [name, nameEn, NICKNAMES.get(name)].filter(Boolean);
    if (kind === "night_market") return names.flatMap((one) => [one, one.replace(MARKET_EXTRAS, "")]);
    return kind === "station" ? names.flatMap((one) => [one, ...one.split(BRACKETS_AND_SLASHES)]) : names;
};

/** 饒河夜市 for 饒河街觀光夜市, and 西門町 for 西門町商圈. */
const shortenName = ({ name }) => name.replace(MARKET_EXTRAS, "").replace(LOOSE_EXTRAS, "");

const areAlike = (one, other) =>
    one.kind === other.kind && foldText(one.name).startsWith(foldText(other.name).slice(0, 2));

/** Leaves out each place that repeats an earlier one, as a station does for each of its lines. */
const dropRepeats = (places) => {
    const kept = [];
    for (let at = 0; at < places.length && kept.length < MOST_PLACES; at++) {
        const isRepeat = (other) => metresBetween(other, places[at]) < SAME_PLACE_METRES && areAlike(other, places[at]);
        if (!kept.some(isRepeat)) kept.push(places[at]);
    }
    return kept;
};

const findNearest = (places, point) =>
    places.reduce(
        (best, place) => (metresBetween(point, place) < metresBetween(point, best) ? place : best),
        places[0],
    );

/**
 * Knows landmarks and districts by either of their names.
 * @param {ReturnType<import("./folding.js").createFolder>} fold
 * @param {ReturnType<import("./areas.js").createAreas>} areas
 * @param {Place[]} landmarks
 */
export const createPlaces = (fold, areas, landmarks) => {
    const [prefixes, suffixes] = [STATION_PREFIXES, STATION_SUFFIXES].map((words) => foldEach(fold, words));
    const stationWords = new RegExp(`^(?:${prefixes.join("|")})|(?:${suffixes.join("|")})$`, "g");

    const owners = [];
    const names = [];
    for (const place of [...areas.districts, ...landmarks]) {
        for (const name of listNames(place)) {
            owners.push(place);
            names.push(name);
        }
    }
    const folded = fold(names);
    const column = createColumn(folded);

    const byName = new Map();
    const add = (name, place) => {
        if (UNTELLING_NAME.test(name)) return;
        if (byName.has(name)) byName.get(name).push(place);
        else byName.set(name, [place]);
    };
    folded.text.split(SEPARATOR, names.length).forEach((name, at) => {
        if (owners[at].kind !== "district") add(name, owners[at]);
        if (owners[at].kind === "station") add(name.replace(stationWords, ""), owners[at]);
    });

    // A shortened name counts only where no other place has it.
    const shortened = landmarks.filter((place) => LOOSE_EXTRAS.test(place.name.replace(MARKET_EXTRAS, "")));
    const shortNames = foldEach(fold, shortened.map(shortenName));
    const taken = new Set(shortNames.filter((name) => byName.has(name) || areas.has(name)));
    shortNames.forEach((name, at) => taken.has(name) || add(name, shortened[at]));

    /** Takes in the 捷運 and 站 around a name. */
    const readMention = ({ text }, { start, end, meaning }) => {
        const stations = meaning.filter(({ kind }) => kind === "station");
        const prefix = prefixes.find((word) => text.endsWith(word, start)) ?? "";
        const suffix = suffixes.find((word) => text.startsWith(word, end)) ?? "";
        if (stations.length > 0 && prefix + suffix !== "") {
            return { start: start - prefix.length, end: end + suffix.length, places: stations, isPlain: true };
        }
        const word = text.slice(start, end);
        const isPlain = meaning.some(
            ({ kind }) => kind === "night_market" || (kind === "station" && word.replace(stationWords, "") !== word),
        );
        return { start, end, places: meaning, isPlain };
    };

    return {
        /**
         * The landmark or district that a query names, if any: a plain name before another, and then the longest.
         * @param {import("./query.js").Query} query
         * @returns {Mention | undefined}
         */
        findMention: (query) => {
            const areaWords = areas.findIn(query).filter(({ mayBeStreet }) => !mayBeStreet);
            // 臺南 is the city unless 站 follows.
            const isCounty = ({ start, end }) =>
                areaWords.some(
                    (word) =>
                        word.meaning.isCounty &&
                        word.start < end &&
                        word.end > start &&
                        word.end - word.start >= end - start,
                );
            const districts = areaWords
                .filter(({ meaning }) => !meaning.isCounty)
                .map(({ start, end, meaning }) => ({
                    start,
                    end,
                    places: meaning.members.map(({ place }) => place),
                    isPlain: false,
                }));
            // Some sights and stations are named for their street.
            const mentions = findWords(query, byName)
                .filter(({ end }) => !startsHouseNumber(query, end))
                .map((word) => readMention(query, word))
                .filter((mention) => mention.isPlain || !(isCounty(mention) || startsStreet(query, mention.end)));

            const weigh = ({ start, end, isPlain }) => (isPlain ? query.text.length : 0) + end - start;
            const [best, ...others] = [...districts, ...mentions].sort((a, b) => weigh(b) - weigh(a));
            const equals = others.filter(({ start, end }) => start === best.start && end === best.end);
            if (!best) return undefined;
            const places = [...new Set([best, ...equals].flatMap((mention) => mention.places))];
            const highSpeed = places.filter(({ name, nameEn }) => HIGH_SPEED.test(`${name} ${nameEn}`));
            const wantsHighSpeed = highSpeed.length > 0 && HIGH_SPEED.test(query.text.slice(best.start, best.end));
            return { ...best, places: wantsHighSpeed ? highSpeed : places };
        },

        /**
         * The first few places to show. Landmarks that share a name get their district.
         * @param {Place[]} places
         */
        shortlist: (places) =>
            dropRepeats(places).map((place, _, shown) => {
                const isNamesake = (other) =>
                    other !== place && other.kind === place.kind && foldText(other.name) === foldText(place.name);
                return place.kind !== "district" && shown.some(isNamesake)
                    ? { ...place, district: findNearest(areas.districts, place) }
                    : place;
            }),

        /**
         * The places with a text in their name: whole names first, then those that start with it. Sights are
         * many, so theirs must start with it.
         * @param {string} text Folded
         * @param {{ lat: number, lng: number }} [position]
         */
        findNamed: (text, position) =>
            (text.length > 1 ? column.find(text) : [])
                .filter((at) => owners[at].kind !== "sight" || column.startsWith(at, text))
                .map((at) => {
                    const place = owners[at];
                    const extra = column.lengthAt(at) - text.length - (place.kind === "district" ? 1 : 0);
                    const fit = column.startsWith(at, text) ? Number(extra > 0) : 2;
                    const rank = (place.kind === "sight" && fit > 0 ? fit + 2 : fit) * KIND_ORDER.length;
                    const tie = position ? metresBetween(position, place) : extra;
                    return { place, rank: rank + KIND_ORDER.indexOf(place.kind), tie };
                })
                .sort((a, b) => a.rank - b.rank || a.tie - b.tie)
                .map(({ place }) => place),
    };
};
