import { kmlWithFolders } from "@tmcw/togeojson";
import { DOMParser, onErrorStopParsing } from "@xmldom/xmldom";
import { FileError } from "../errors.js";
import { checkLimit } from "../limits.js";
import { featuresTable } from "./geojson.js";

const TAGS = /<!\[CDATA\[|<!--|<\/|\/>|<(?![!?])(Placemark\b)?/g;
const SECTION_ENDS = { "<![CDATA[": "]]>", "<!--": "-->" };
const LABELLED_LINE = /^\s*([^\d:：<>]{1,20})[:：](?!\/\/)(.*)$/;
const MORE_HOURS =
    /^\s*(週|周|星期|禮拜|每|[平假]日|[午晚]餐|[上中下]午|[早晚]上|[一二三四五六日][\s:：~～至、\d一二三四五六日-]|\d|mon|tue|wed|thu|fri|sat|sun)/i;
const STYLE = /^(style|icon|label-|stroke|fill|visibility|gx_media)/;

// The parser builds the whole tree, so the limits are checked on the text.
const checkSize = (text) => {
    const tags = new RegExp(TAGS);
    let [depth, elements, placemarks] = [0, 0, 0];
    for (let match = tags.exec(text); match; match = tags.exec(text)) {
        const [tag, isPlacemark] = match;
        if (tag in SECTION_ENDS) {
            tags.lastIndex = text.indexOf(SECTION_ENDS[tag], tags.lastIndex) + 1 || text.length;
            checkLimit("elements", ++elements);
        } else if (tag === "</" || tag === "/>") {
            depth = Math.max(0, depth - 1);
        } else {
            checkLimit("depth", ++depth);
            checkLimit("elements", ++elements);
            if (isPlacemark) checkLimit("rows", ++placemarks);
        }
    }
};

// Google My Maps keeps what its users type in the description, as lines such as "電話：02-1234-5678".
const readDescription = (description, isKnownHeader) => {
    const lines = String(description?.value ?? description ?? "")
        .split(/<br ?\/?>|<\/p>|\n/i)
        .map((line) => line.replace(/<[^<>]*>/g, "").replaceAll("&nbsp;", " "));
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

const featuresIn = (node, folder, isKnownHeader) => {
    if (node.children) return node.children.flatMap((child) => featuresIn(child, node.meta?.name, isKnownHeader));
    const { description, ...properties } = node.properties;
    const own = Object.entries(properties).filter(([key]) => !STYLE.test(key));
    const { labelled, others } = readDescription(description, isKnownHeader);
    const loose = { folder, "layer and description": [folder, ...others] };
    return [{ geometry: node.geometry, properties: { ...loose, ...Object.fromEntries([...labelled, ...own]) } }];
};

const parseKml = (text) => {
    try {
        const document = new DOMParser({ onError: onErrorStopParsing }).parseFromString(text.trimStart(), "text/xml");
        return kmlWithFolders(document);
    } catch (error) {
        const where = error.locator?.lineNumber ? ` at line ${error.locator.lineNumber}` : "";
        throw new FileError(`The KML is damaged${where}. Export it again.`);
    }
};

/**
 * The table in KML: a row for each placemark, with its data columns and its folder.
 * @param {string} text
 * @param {(header: string) => boolean} isKnownHeader
 */
export const readKml = (text, isKnownHeader) => {
    if (!/<(\w+:)?kml\b/.test(text)) {
        throw new FileError("The file is a web page or XML, but not KML. Use CSV, .xlsx, JSON, GeoJSON or KML.");
    }
    checkSize(text);
    if (text.includes("<NetworkLink") && !text.includes("<Placemark")) {
        throw new FileError('The KML only links to a map. Export it again without "Keep data up to date".');
    }
    return featuresTable(featuresIn(parseKml(text), undefined, isKnownHeader));
};
