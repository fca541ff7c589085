import { COUNTY_LABELS } from "@foodmap/core/labels";
import { foldEach } from "./folding.js";
import { endsEnglishStreet, findWords, startsStreet } from "./query.js";
import { COUNTY_WORDS, PLACE_NICKNAMES } from "./vocabulary.js";

/**
 * What the name of a county or district means. 新竹 is two counties, and 東區 four districts.
 * @typedef {object} Area
 * @property {boolean} isCounty
 * @property {number} points What each of its characters earns a row that lies there
 * @property {{ county: string, addressWords?: string[], place?: import("./places.js").Place }[]} members
 *
 * An area's name within a query. 台南 may be a street's in 台南路邊攤, as 基隆 is in 基隆路.
 * @typedef {{ start: number, end: number, meaning: Area, mayBeStreet: boolean }} AreaWord
 */

// A full name is surer than a shop's name that has it, and a short one only as sure: 永和豆漿 is not only in 永和.
const POINTS = { sure: 9, short: 8 };

const SUFFIX = /[市縣區鄉鎮]$| (?:City|County|District|Township)$/;

const listCountyNames = (county) => {
    const { zh, en } = COUNTY_LABELS[county];
    const english = SUFFIX.test(en) ? [en] : [`${en} City`, `${en} County`];
    return [zh, ...english, zh.replace(SUFFIX, ""), en.replace(SUFFIX, ""), ...(COUNTY_WORDS[county] ?? [])];
};

/**
 * Knows the counties and districts by their names.
 * @param {ReturnType<import("./folding.js").createFolder>} fold
 * @param {[string, string, string, number, number][]} districtRows From the generated table
 */
export const createAreas = (fold, districtRows) => {
    const byName = new Map();
    const add = (name, isCounty, points, member) => {
        if (!byName.has(name)) byName.set(name, { isCounty, points, members: [] });
        // 桃園 is the city, and 桃園區 its district.
        if (byName.get(name).isCounty === isCounty) byName.get(name).members.push(member);
    };

    for (const county of Object.keys(COUNTY_LABELS)) {
        for (const name of new Set(foldEach(fold, listCountyNames(county)))) add(name, true, POINTS.sure, { county });
    }

    const districts = districtRows.map(([county, name, nameEn, lat, lng]) => {
        return { id: `${county}/${name}`, kind: "district", county, name, nameEn, lat, lng };
    });
    const foldNames = (read) => foldEach(fold, districts.map(read));
    const [names, englishNames] = [foldNames(({ name }) => name), foldNames(({ nameEn }) => nameEn)];
    const shortEnglishNames = foldNames(({ nameEn }) => nameEn.replace(SUFFIX, ""));
    districts.forEach((place, at) => {
        const shortName = names[at].slice(0, -1);
        // Older addresses have 板橋市 and 淡水鎮 for what are now districts.
        const formerSuffixes = shortName.length > 1 && place.name.endsWith("區") ? ["市", "鎮", "鄉"] : [];
        const formerNames = formerSuffixes.map((suffix) => place.name.slice(0, -1) + suffix);
        const member = {
            county: place.county,
            place,
            addressWords: [place.name, place.nameEn.replace(/District$/, "Dist"), ...formerNames],
        };
        for (const name of [names[at], englishNames[at]]) add(name, false, POINTS.sure, member);
        for (const name of foldEach(fold, formerNames.concat(PLACE_NICKNAMES[place.name] ?? [])))
            add(name, false, POINTS.short, member);
        if (shortName.length > 1)
            for (const name of [shortName, shortEnglishNames[at]]) add(name, false, POINTS.short, member);
    });

    return {
        districts,
        has: (foldedName) => byName.has(foldedName),
        /**
         * The counties and districts that a query names: not the Keelung of Keelung Road, nor the 西區 of 中西區.
         * @param {import("./query.js").Query} query
         * @returns {AreaWord[]}
         */
        findIn: (query) => {
            const words = findWords(query, byName).filter(({ end }) => !endsEnglishStreet(query, end));
            return words
                .filter(({ start, end }) => !words.some((other) => other.start < start && other.end >= end))
                .map((word) => ({ ...word, mayBeStreet: startsStreet(query, word.end) }));
        },
    };
};
