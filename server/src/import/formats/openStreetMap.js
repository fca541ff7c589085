import { problem } from "../../../../core/src/problems.js";
import { excerpt, FileError } from "../errors.js";
import { featureRecord, findCentre, isFeature } from "./geojson.js";
import { isObject, recordsTable } from "./records.js";

const ELEMENT_ID = /^(node|way|relation)\/\d+$/;
// From the largest part to the smallest, each with the word that a bare number needs after it.
const ADDRESS_PARTS = [
    [["city", "county", "province"]],
    [["district", "town", "suburb"]],
    [["hamlet", "village"]],
    [["street"]],
    [["place"]],
    [["section"], "段"],
    [["lane"], "巷"],
    [["alley"], "弄"],
    [["housenumber"], "號"],
    [["floor"], "樓"],
];

const readTag = (tags, ...keys) => keys.map((key) => tags[key]).find((value) => typeof value === "string") ?? "";

const readAddress = (tags) =>
    readTag(tags, "addr:full") ||
    ADDRESS_PARTS.reduce((address, [keys, unit = ""]) => {
        const written = readTag(tags, ...keys.map((key) => `addr:${key}`));
        const part = written.replace(/^(?!B\d).*[\d一二三四五六七八九十]$/, (text) =>
            text.includes(unit) ? text : text + unit,
        );
        // The street often holds the lane already.
        return unit !== "號" && address.includes(part) ? address : address + part;
    }, "");

const isGone = (tags) =>
    tags.disused === "yes" ||
    (!tags.amenity && !tags.shop && Object.keys(tags).some((key) => /^(disused|abandoned|was):/.test(key)));

const toRecord = ({ id, centre, timestamp, tags }) => ({
    id: ELEMENT_ID.test(id) ? id : null,
    name: readTag(tags, "name", "name:zh-Hant", "name:zh", "name:en"),
    name_en: readTag(tags, "name:en"),
    lat: centre?.[1],
    lon: centre?.[0],
    address: readAddress(tags),
    phone: readTag(tags, "phone", "contact:phone"),
    cuisine: readTag(tags, "cuisine", "amenity", "shop"),
    opening_hours: readTag(tags, "opening_hours"),
    permanently_closed: isGone(tags),
    closed_since: readTag(tags, "end_date"),
    updated: readTag(tags, "check_date:opening_hours", "check_date") || timestamp,
});

const toTable = (elements, rules) => ({
    ...recordsTable(elements.map(toRecord), rules),
    source: "openstreetmap",
    credit: "openStreetMap",
});

const asList = (value) => (Array.isArray(value) ? value : []);

// `out center`, `out geom` and `out bb` each give a way's place in their own form, and `>` gives its nodes apart.
const listPoints = (element, nodes) => {
    const { lat, center, geometry, bounds } = element;
    if (lat !== undefined || center) return [center ?? element];
    if (bounds) return ["min", "max"].map((end) => ({ lat: bounds[`${end}lat`], lon: bounds[`${end}lon`] }));
    const outline = [...asList(geometry), ...asList(element.members).flatMap((member) => asList(member?.geometry))];
    return (outline.length > 0 ? outline : asList(element.nodes).map((id) => nodes.get(id))).filter(isObject);
};

const readOverpass = ({ elements, remark }, rules) => {
    // Overpass reports a timeout with status 200, beside whatever it had found by then.
    if (typeof remark === "string" && remark.includes("error")) {
        throw new FileError(problem("overpassIncomplete", { remark: excerpt(remark) }));
    }
    const nodes = new Map(elements.filter((element) => element?.type === "node").map((node) => [node.id, node]));
    const toElement = (element) => ({
        ...element,
        // A node and a way may have the same number.
        id: typeof element.type === "string" && Number.isInteger(element.id) ? `${element.type}/${element.id}` : "",
        centre: findCentre(listPoints(element, nodes).map(({ lat, lon }) => [lon, lat])),
    });
    // Nodes without tags are the corners of ways.
    return toTable(elements.filter((element) => isObject(element?.tags)).map(toElement), rules);
};

const isMappedFeature = (feature) => {
    const id = isFeature(feature) && feature.properties?.["@id"];
    return typeof id === "string" && ELEMENT_ID.test(id);
};

/**
 * The table in an Overpass API answer, or in the GeoJSON that overpass turbo makes of one. Undefined for other JSON.
 * @param {unknown} json
 * @param {import("../columns.js").HeaderRules} rules
 * @returns {import("./readTable.js").Table | undefined}
 */
export const readOpenStreetMap = (json, rules) => {
    if (Array.isArray(json.elements) && ("osm3s" in json || json.elements[0]?.tags)) return readOverpass(json, rules);
    const features = asList(json.features);
    if (features.length === 0 || !features.every(isMappedFeature)) return undefined;
    const elements = features.map(featureRecord).map((tags) => ({ id: tags["@id"], centre: tags.geometry, tags }));
    return toTable(elements, rules);
};
