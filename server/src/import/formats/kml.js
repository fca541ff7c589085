import { decodeHTML } from "entities";
import { problem } from "../../../../core/src/problems.js";
import { readShopDetails } from "../descriptions/readShops.js";
import { FileError } from "../errors.js";
import { findCentre } from "./geojson.js";
import { RecordsTable } from "./records.js";
import { visitElements, XmlError } from "./xml.js";

const LABELLED_LINE = /^\s*([^\d:：<>]{1,20})[:：](?!\/\/)(.*)$/;
const MORE_HOURS =
    /^\s*(週|周|星期|禮拜|每|[平假]日|[午晚]餐|[上中下]午|[早晚]上|[一二三四五六日][\s:：~～至、\d一二三四五六日-]|\d{1,2}[:：點]|\d{4} ?[-~～]|mon|tue|wed|thu|fri|sat|sun)/i;
const OWN_FIELDS = new Set(["name", "address", "phoneNumber"]);

// Google My Maps keeps what its users type in the description, as lines such as "電話：02-1234-5678".
const readDescription = (description, isKnownHeader) => {
    const lines = description
        // GIS programs write a table with a label and a value in each row.
        .replace(/<\/t[dh]>\s*<td[^<>]*>/gi, "：")
        .split(/<br ?\/?>|<\/(?:p|div|tr|li)>|\n/i)
        .map((line) => decodeHTML(line.replace(/<[^<>]*>/g, "")));
    const [labelled, others] = [new Map(), []];
    let last;
    for (const line of lines.filter((each) => each.trim())) {
        const [, label = "", value] = line.match(LABELLED_LINE) ?? [];
        // Hours often run on over several lines, and a day off that was dropped would read as open.
        if (/時間|hours/i.test(last) && MORE_HOURS.test(line)) {
            labelled.set(last, `${labelled.get(last)}\n${line}`);
        } else {
            last = label && isKnownHeader(label) ? label.trim() : undefined;
            if (last) labelled.set(last, value);
            else others.push(line);
        }
    }
    return { labelled, others };
};

const readPositions = (text) =>
    (text.replace(/\s*,\s*/g, ",").match(/\S+/g) ?? []).map((tuple) => tuple.split(",").slice(0, 2).map(Number));

const toRecord = ({ fields, description = "", points, outline }, folder, isKnownHeader) => {
    const { labelled, others: unlabelled } = readDescription(description, isKnownHeader);
    const { others, ...details } = readShopDetails(unlabelled.join("\n"));
    const centre = findCentre(points.length > 0 ? points : outline);
    return {
        folder,
        "layer and description": [folder, ...others],
        ...Object.fromEntries([...labelled, ...[...fields].filter(([key, value]) => value || !labelled.has(key))]),
        ...Object.fromEntries(
            Object.entries(details).flatMap(([field, text]) => (text ? [[`${field} (description)`, text]] : [])),
        ),
        geometry: centre?.some(Boolean) ? centre : null,
    };
};

const noteInPlacemark = (placemark, { name, text, attribute }, parent) => {
    const isOwn = parent.name === "Placemark";
    if (isOwn && name === "description") placemark.description = text;
    else if (isOwn && OWN_FIELDS.has(name)) placemark.fields.set(name, text.trim());
    else if (name === "coordinates" && parent.name === "Point") placemark.points.push(readPositions(text)[0] ?? []);
    else if (name === "coordinates") placemark.outline = placemark.outline.concat(readPositions(text));
    else if (name === "SimpleData" || (name === "value" && parent.name === "Data")) {
        const key = (name === "value" ? parent.attribute("name") : attribute("name")) ?? "";
        // A data column called "name" is a second candidate, beside the placemark's own.
        placemark.fields.set(placemark.fields.has(key) ? `${key} (data)` : key, text.trim());
    }
};

const newPlacemark = () => ({ fields: new Map(), points: [], outline: [] });

const addPlacemarks = (table, text, isKnownHeader) => {
    let placemark = newPlacemark();
    visitElements(text, (element, parents) => {
        const parent = parents.at(-1);
        if (element.name === "Placemark") {
            table.add(toRecord(placemark, parents.findLast(({ title }) => title)?.title, isKnownHeader));
            placemark = newPlacemark();
        } else if (element.name === "name" && parent?.name === "Folder") {
            parent.title = element.text.trim();
        } else if (parents.some(({ name }) => name === "Placemark")) {
            noteInPlacemark(placemark, element, parent);
        }
    });
};

/**
 * The table in KML documents: a row for each placemark, with its data columns and its folder.
 * @param {string[]} texts One document, or all of those in a KMZ file
 * @param {import("../columns.js").HeaderRules} rules
 */
export const readKml = (texts, rules) => {
    const table = new RecordsTable(rules);
    for (const text of texts) {
        if (!/<(\w+:)?kml\b/.test(text)) throw new FileError(problem("notKml"));
        try {
            addPlacemarks(table, text, rules.isKnownHeader);
        } catch (error) {
            throw error instanceof XmlError ? new FileError(problem("kmlDamaged", { line: error.line })) : error;
        }
    }
    const { headers, rows } = table.finish();
    if (rows.length === 0 && texts.some((text) => /<(\w+:)?NetworkLink/.test(text))) {
        throw new FileError(problem("kmlOnlyLinks"));
    }
    return { headers, rows };
};
