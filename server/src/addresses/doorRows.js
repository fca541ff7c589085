import { LRUCache } from "lru-cache";
import proj4 from "proj4";
import { countiesNamed } from "../../../core/src/counties.js";
import { FileError } from "../import/errors.js";
import { districtCoded, districtsNamed, liesAround } from "./districts.js";
import { splitAtNumbers } from "./readAddress.js";
import { foldAddress, inDigits } from "./spelling.js";

// Matched against a header without its case, spaces and punctuation.
const HEADERS = {
    county: /^(省市縣市代碼|縣市(名稱|代碼)?|county(code)?)$/,
    district: /^(鄉鎮市區(名稱|代碼)?|(district|town|area)code|district|town)$/,
    village: /^(村里|village)$/,
    road: /^(街(或)?路段|road|street(roadsection)?)$/,
    hamlet: /^(地區|area)$/,
    lane: /^(巷|lane)$/,
    alley: /^(弄|alley)$/,
    number: /^(號(樓)?|number)$/,
    lat: /^((wgs84)?緯度|lat(itude)?)$/,
    lng: /^((wgs84)?經度|lng|lon(gitude)?)$/,
    x: /^((twd97)?橫[座坐]標|x(382[56])?|twd97x)$/,
    y: /^((twd97)?縱[座坐]標|y(382[56])?|twd97y)$/,
};

// EPSG:3826. The islands' EPSG:3825 differs only in lying two degrees further west.
const TWD97 = proj4("+proj=tmerc +lon_0=121 +k=0.9999 +x_0=250000 +ellps=GRS80 +units=m", "WGS84");
const ZONE_SHIFTS = [0, -2];
const MAX_STREET_LENGTH = 100;

const findColumns = (header) => {
    const keys = header.map((cell) => foldAddress(cell).replace(/[^\p{L}\d]/gu, ""));
    const columns = Object.fromEntries(
        Object.entries(HEADERS).map(([field, pattern]) => [field, keys.findIndex((key) => pattern.test(key))]),
    );
    const has = (...fields) => fields.every((field) => columns[field] >= 0);
    if (has("district", "road", "number") && (has("lat", "lng") || has("x", "y"))) return columns;
    throw new FileError(
        "This is not a file of house numbers. Its first row must name a district (鄉鎮市區代碼), a road (街路段), " +
            "a number (號), and coordinates (橫座標 and 縱座標, or lat and lng).",
    );
};

const readDistrict = (county, name) => {
    const folded = foldAddress(name).trim();
    if (/^\d+$/.test(folded)) return districtCoded(folded);
    // Some files run the start of a village's name into the district's.
    const named = [4, 3, 2].map((length) => districtsNamed(folded.slice(0, length), countiesNamed(county)));
    return named.find((districts) => districts.length === 1)?.[0];
};

// Files mark a character that they could not encode as ?, ■ or {近似字}.
const compact = (text) =>
    foldAddress(text)
        .replaceAll("■", "?")
        .replace(/[^\p{L}\d?-]/gu, "");

const withUnit = (text, unit) => (/^[\d-]+$/.test(text) ? text + unit : text);

// A number may start with the last part of its street, as 3衖5號 does.
const readNumber = (text) => {
    const split = splitAtNumbers(withUnit(compact(text), "號"));
    return split && { streetEnd: inDigits(split.head), number: split.numbers[0] };
};

const readStreet = (village, road, hamlet, lane, alley) => {
    const name = compact(road) + compact(hamlet) || compact(village);
    return inDigits(name) + inDigits(withUnit(compact(lane), "巷") + withUnit(compact(alley), "弄"));
};

// Neighbouring rows repeat nearly all their cells, and folding them is most of the work.
const memoised = (read) => {
    const cache = new LRUCache({ max: 20_000, memoMethod: (key) => ({ value: read(...key.split("\0")) }) });
    return (...cells) => cache.memo(cells.join("\0")).value;
};

const locate = (district, x, y) => {
    if (!Number.isFinite(x + y)) return undefined;
    const [lng, lat] = x > 180 ? TWD97.forward([x, y]) : [x, y];
    // Degrees need this too: published conversions have read the islands' metres in the main island's zone.
    const shift = ZONE_SHIFTS.find((degrees) => liesAround(district, { lat, lng: lng + degrees }));
    return shift === undefined ? undefined : { lat, lng: lng + shift };
};

/**
 * @typedef {object} DoorRow
 * @property {import("./districts.js").District} district
 * @property {string} street
 * @property {string} number
 * @property {{ lat: number, lng: number }} spot
 */

/**
 * Makes the reader of a house-number file's rows. It gives undefined for a row that is no door in its district.
 * @param {string[]} header
 * @returns {(cells: string[]) => DoorRow | undefined}
 */
export const doorReader = (header) => {
    const columns = findColumns(header);
    const [districtIn, streetIn, numberIn] = [readDistrict, readStreet, readNumber].map(memoised);

    return (cells) => {
        const cell = (field) => cells[columns[field]] ?? "";
        const district = districtIn(cell("county"), cell("district"));
        const door = numberIn(cell("number"));
        if (!district || !door) return undefined;
        const lane = cell("lane") === cell("number") ? "" : cell("lane");
        const street = streetIn(cell("village"), cell("road"), cell("hamlet"), lane, cell("alley")) + door.streetEnd;
        if (street.length > MAX_STREET_LENGTH) return undefined;

        const [x, y] = (Number(cell("lat")) ? ["lng", "lat"] : ["x", "y"]).map((field) => Number(cell(field)));
        const spot = locate(district, x, y);
        return spot && { district, street, number: door.number, spot };
    };
};
