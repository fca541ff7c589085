import { parseCoordinates, parseDegrees, pointOf } from "../../../core/src/coordinates.js";
import { isInTaiwan } from "../../../core/src/geo.js";
import { characterCount, foldText, tidyText } from "../../../core/src/text.js";
import { FileError } from "../import/errors.js";
import { readTable } from "../import/formats/readTable.js";

const MAX_NAME_LENGTH = 80;

// Matched against a header without its case, spaces and punctuation.
const HEADERS = {
    name: /^((station|landmark|scenicspot)?name(zh(tw)?)?|title|(中文)?(站名|名稱)|(車站|景點|夜市|地標)(中文)?名稱)$/,
    nameEn: /^((station)?name(en|english)|en(glish)?name|english|(車站)?英文(站名|名稱|名)?)$/,
    kind: /^(kind|type|class|category|類型|類別|種類)$/,
    line: /^(system|line|路線|系統)$/,
    lat: /^(\w*lat|latitude|py|y|緯度)$/,
    lng: /^(\w*(lng|lon)|long(itude)?|px|x|經度)$/,
    spot: /^(coordinates?|location|[座坐]標|經緯度)$/,
};

const KIND_WORDS = {
    night_market: /night.?market|夜市/,
    station: /station|metro|mrt|subway|rail|站$|捷運|[高台]鐵|火車/,
};

const findColumns = (headers) => {
    const keys = headers.map((header) => foldText(header ?? "").replace(/[^\p{L}\d]/gu, ""));
    const columns = Object.entries(HEADERS).map(([field, pattern]) => [
        field,
        keys.findIndex((key) => pattern.test(key)),
    ]);
    return Object.fromEntries(columns.filter(([, index]) => index >= 0));
};

const scoreHeaders = (headers) => {
    const columns = findColumns(headers);
    return "name" in columns ? Object.keys(columns).length : 0;
};

const readKind = ({ kind, line, name }) => {
    const stated = Object.keys(KIND_WORDS).find((each) => KIND_WORDS[each].test(foldText(kind)));
    if (stated) return stated;
    if (line) return "station";
    // Maps file night markets under markets or attractions, and an old station under museums.
    if (/(夜市|night market)(商圈)?(\s*[(（].*)?$/i.test(name) && kind !== "sight") return "night_market";
    return !kind && /(站|station)$/i.test(name) ? "station" : "sight";
};

const readSpot = ({ lat, lng, spot }) => {
    const degrees = [lat, lng].map(parseDegrees);
    return degrees.includes(null) ? parseCoordinates(spot) : pointOf(...degrees);
};

const isName = (text) => text !== "" && characterCount(text) <= MAX_NAME_LENGTH;

/**
 * The landmarks in a list of any format that the importer reads, and the rows that are none.
 * @param {Buffer} bytes
 * @param {{ encoding?: string, sheet?: string }} options
 * @returns {Promise<{ landmarks: Omit<import("./store.js").Landmark, "id">[], refused: { row: number, reason: string }[] }>}
 */
export const readLandmarks = async (bytes, { encoding, sheet }) => {
    const isKnownHeader = (header) => Object.keys(findColumns([header])).length > 0;
    const { headers, rows } = await readTable(bytes, { encoding, sheet, scoreHeaders, isKnownHeader });
    const columns = findColumns(headers);
    if (!("name" in columns && ("spot" in columns || ("lat" in columns && "lng" in columns)))) {
        throw new FileError("A list of landmarks needs the columns name, lat and lng. It may have nameEn and kind.");
    }

    const [landmarks, refused] = [[], []];
    for (const { number, cells } of rows) {
        const readCell = (field) => tidyText(String(cells[columns[field]] ?? "").replace(/[\s\p{Control}]+/gu, " "));
        const row = Object.fromEntries(Object.keys(HEADERS).map((field) => [field, readCell(field).toWellFormed()]));
        const spot = readSpot(row);
        if (!isName(row.name)) {
            refused.push({ row: number, reason: `The name must have 1 to ${MAX_NAME_LENGTH} characters.` });
        } else if (!spot || !isInTaiwan(spot)) {
            refused.push({ row: number, reason: "The coordinates are missing, or are not in Taiwan." });
        } else {
            landmarks.push({
                name: row.name,
                nameEn: isName(row.nameEn) ? row.nameEn : null,
                kind: readKind(row),
                ...spot,
            });
        }
    }
    return { landmarks, refused };
};
