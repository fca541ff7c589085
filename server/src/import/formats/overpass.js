import { FileError, quoted } from "../errors.js";
import { isObject, recordsTable } from "./records.js";

const textIn = (tags, ...keys) => keys.map((key) => tags[key]).find((value) => typeof value === "string") ?? "";

const addressIn = (tags) => {
    const [city, district, street, number] = ["city", "district", "street", "housenumber"].map((part) =>
        textIn(tags, `addr:${part}`),
    );
    return textIn(tags, "addr:full") || `${city}${district}${street}${number.replace(/\d$/, "$&號")}`;
};

const isGone = (tags) =>
    tags.disused === "yes" ||
    (!tags.amenity && !tags.shop && Object.keys(tags).some((key) => /^(disused|abandoned|was):/.test(key)));

const recordOf = ({ type, id, lat, lon, center, timestamp, tags }) => ({
    // A node and a way may have the same number.
    id: ["node", "way", "relation"].includes(type) && Number.isInteger(id) ? `${type}/${id}` : null,
    name: textIn(tags, "name", "name:zh-Hant", "name:zh", "name:en"),
    lat: lat ?? center?.lat,
    lon: lon ?? center?.lon,
    address: addressIn(tags),
    phone: textIn(tags, "phone", "contact:phone"),
    cuisine: textIn(tags, "cuisine", "amenity", "shop"),
    opening_hours: textIn(tags, "opening_hours"),
    permanently_closed: isGone(tags),
    updated: textIn(tags, "check_date:opening_hours", "check_date") || timestamp,
});

/** @param {unknown} json */
export const isOverpass = (json) => Array.isArray(json?.elements) && ("osm3s" in json || json.elements[0]?.tags);

/**
 * The table in an Overpass API answer: nodes, and the ways and relations that `out center` gave a centre.
 * @param {{ elements: unknown[], remark?: string }} json
 * @returns {import("./readTable.js").Table}
 */
export const overpassTable = ({ elements, remark }) => {
    // Overpass reports a timeout with status 200, beside whatever it had found by then.
    if (typeof remark === "string" && remark.includes("error")) {
        throw new FileError(`The Overpass answer is incomplete: ${quoted(remark)}. Ask for a smaller area.`);
    }
    // Nodes without tags are the corners of ways.
    const tagged = elements.filter((element) => isObject(element?.tags));
    return { ...recordsTable(tagged.map(recordOf)), source: "openstreetmap" };
};
