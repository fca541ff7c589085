import { problem } from "../../../core/src/problems.js";
import { foldText } from "../../../core/src/text.js";
import { ColumnSample } from "./columnValues.js";
import { excerpt, FileError } from "./errors.js";
import { HEADER_NAMES } from "./headerNames.js";
import { GRADE, matchHeader } from "./headers.js";

/** What the header of a column of links ends in, when they lay behind the text of another column's cells. */
export const LINK_SUFFIX = " (link)";

// The field of the link behind a cell, by the field of the cell.
const LINK_FIELDS = {
    ...Object.fromEntries(["videoUrl", "channelUrl", "mapLink", "imageUrl", "url"].map((field) => [field, field])),
    ...Object.fromEntries(["name", "address", "location"].map((field) => [field, "mapLink"])),
    videoTitle: "videoUrl",
    channel: "channelUrl",
};
const SPOT_FIELDS = ["lat", "point", "address", "mapLink", "location"];
// What a list may say once for all of its shops.
const SHARED_FIELDS =
    /^(county|year|guide|category|cuisine|channel|channelUrl|videoUrl|videoTitle|videoDate|chain|month)$/;

const isSameHeader = (a, b) => foldText(a).replace(/\s+/g, "") === foldText(b).replace(/\s+/g, "");
const toGrade = ({ rank }) => Math.floor(rank / GRADE.part);
const bySureness = (a, b) => toGrade(a) - toGrade(b) || a.order - b.order || a.rank - b.rank || a.depth - b.depth;

const matchColumn = (kind, header) => {
    if (!header.endsWith(LINK_SUFFIX)) return matchHeader(kind, header);
    const [ofText] = matchHeader(kind, header.slice(0, -LINK_SUFFIX.length)).sort(bySureness);
    const field = LINK_FIELDS[ofText?.field];
    // A link comes before the text that it lies behind.
    return field in HEADER_NAMES[kind] ? [{ field, rank: ofText.field === field ? -1 : GRADE.part, order: 0 }] : [];
};

// A name is not an id or a layer's title, and a latitude is not in metres.
const markMisfits = (matches, sample) => {
    const hasVideos = matches.some(({ field }) => field === "videoUrl" || field === "url");
    const hasOtherUse = (column) =>
        matches.some(
            (match) =>
                match.column === column && (match.field === "nameEn" || (match.field === "videoTitle" && hasVideos)),
        );
    for (const match of matches) match.fits = sample.fits(match.field, match.column);
    const names = matches.filter(({ field, fits }) => field === "name" && fits).sort(bySureness);
    const rivals = names.filter(({ column }) => !hasOtherUse(column)).slice(0, 10);
    for (const name of names.slice(0, 10)) {
        const isTitle = rivals.some((rival) => rival !== name && sample.isGroupTitle(name.column, rival.column));
        if (isTitle || !sample.isFilled(name.column)) name.fits = false;
    }
};

/**
 * Which columns hold which fields. A field may have several, best first, of which a row uses the first that is filled.
 * @param {keyof typeof HEADER_NAMES} kind
 * @param {{ headers: string[], rows?: { cells: (string | undefined)[] }[] }} table
 * @param {Record<string, string>} [chosen] The header that the user gave for a field. An empty one leaves the field out
 * @returns {Record<string, number[]>}
 */
export const mapColumns = (kind, { headers, rows = [] }, chosen = {}) => {
    const [columns, takenBy] = [{}, new Map()];
    for (const [field, header] of Object.entries(chosen)) {
        const column = header ? headers.findIndex((each) => isSameHeader(each, header)) : -1;
        if (column >= 0) takenBy.set((columns[field] = [column])[0], {});
    }
    const sample = new ColumnSample(rows);
    const matches = headers
        .flatMap((header, column) =>
            matchColumn(kind, header).map((match) => ({ ...match, column, depth: header.split(".").length })),
        )
        .filter(({ field, column }) => !(field in chosen) && sample.allows(field, column));
    markMisfits(matches, sample);
    const first = {};
    for (const match of matches.sort((a, b) => b.fits - a.fits || bySureness(a, b))) {
        const { field, rank, column, dayCount, fits } = match;
        // One column may hold the hours of several days, and a day's own column beats that of a range.
        const isFree = !takenBy.has(column) || (dayCount > 1 && takenBy.get(column).dayCount > 1);
        const isOutranked = first[field] && (rank >= GRADE.vague || !fits || dayCount > (first[field].dayCount || 1));
        if (!isFree || isOutranked) continue;
        first[field] ??= match;
        (columns[field] ??= []).push(column);
        takenBy.set(column, match);
    }
    if (!columns.name && columns.nameEn && !("name" in chosen)) columns.name = columns.nameEn;
    return columns;
};

/**
 * Refuses a choice of column that names no field or no header.
 * @param {keyof typeof HEADER_NAMES} kind
 * @param {string[]} headers
 * @param {Record<string, string>} [chosen]
 */
export const checkChosenColumns = (kind, headers, chosen = {}) => {
    for (const [field, header] of Object.entries(chosen)) {
        const fields = Object.keys(HEADER_NAMES[kind]);
        if (!fields.includes(field)) {
            throw new FileError(problem("noSuchField", { field: excerpt(field), known: fields.join(", ") }));
        }
        if (header && !headers.some((each) => isSameHeader(each, header))) {
            throw new FileError(
                problem("noSuchColumn", { header: excerpt(header), found: excerpt(headers.join(", ")) }),
            );
        }
    }
};

/**
 * @typedef {object} HeaderRules What the readers of formats need to know about a kind's headers.
 * @property {(headers: string[]) => number} scoreHeaders How many fields a row names; under 1 when none is the name
 * @property {(headers: string[]) => { score: number, nameHeader?: string, hasSpot: boolean }} judgeHeaders
 * @property {(header: string) => boolean} isKnownHeader
 * @property {(header: string) => boolean} isSharedHeader Whether a list may give it once for all of its shops
 */

/**
 * @param {keyof typeof HEADER_NAMES} kind
 * @param {Record<string, string>} [chosen]
 * @returns {HeaderRules}
 */
export const headerRules = (kind, chosen = {}) => {
    const known = new Map();
    const fieldsNamed = (header) => {
        if (!known.has(header)) known.set(header, matchColumn(kind, header).sort(bySureness));
        return known.get(header);
    };
    const judgeHeaders = (headers) => {
        const columns = mapColumns(kind, { headers }, chosen);
        const count = Object.keys(columns).length;
        // A list of videos is known by its descriptions, as any other is by its names.
        const [main] = columns.name ?? columns.description ?? [];
        return {
            score: main !== undefined ? count : count / 100,
            nameHeader: headers[main],
            hasSpot: SPOT_FIELDS.some((field) => field in columns),
        };
    };
    return {
        judgeHeaders,
        scoreHeaders: (headers) => judgeHeaders(headers).score,
        isKnownHeader: (header) =>
            fieldsNamed(header).length > 0 || Object.values(chosen).some((each) => isSameHeader(each, header)),
        isSharedHeader: (header) =>
            fieldsNamed(header).some(
                ({ field, rank }) => SHARED_FIELDS.test(field) && (field !== "cuisine" || rank < GRADE.vague),
            ),
    };
};
