import { parseCoordinates } from "@foodmap/core/coordinates";
import { isInTaiwan } from "@foodmap/core/geo";
import { problem } from "@foodmap/core/problems";
import { checkRecord } from "@foodmap/core/records";
import { formatVideoTime } from "@foodmap/core/videoLinks";
import { coordinatesText } from "./coordinatesText";
import { KINDS } from "./kinds";

// A form holds "values": one string, number or boolean for each field, so a draft keeps exactly what was typed.

// A Chinese keyboard types full-width digits.
const narrow = (text) => text.normalize("NFKC").trim();

const wholeNumberOf = (text) => {
    const digits = narrow(text).replace(/,(?=\d{3}\b)/g, "");
    return /^\d+$/.test(digits) ? Number(digits) : digits;
};

const dateOf = (text) =>
    narrow(text)
        .replace(/[/.]/g, "-")
        .replace(/-(\d)\b/g, "-0$1");

const readSeconds = (text) => {
    const time = narrow(text);
    if (!/^\d+(:[0-5]\d){0,2}$/.test(time)) return time;
    return time.split(":").reduce((seconds, part) => seconds * 60 + Number(part), 0);
};

/** What typed text means, by the type of its field. */
export const READERS = { whole: wholeNumberOf, date: dateOf, phone: narrow, videoTime: readSeconds };
const WRITERS = { whole: String, videoTime: formatVideoTime };

/**
 * The point in a coordinates field, or null when it holds none in Taiwan.
 * @param {string} text
 */
export const pointOf = (text) => {
    const point = parseCoordinates(text);
    return point && isInTaiwan(point) ? point : null;
};

/** Whether a field is part of the form, given the other values. */
export const isShown = (field, values) => field.when?.(values) ?? true;

const emptyValueOf = ({ type }) => (type === "toggle" ? false : "");

const mapFields = (kind, valueOf) =>
    Object.fromEntries(KINDS[kind].fields.map((field) => [field.name, valueOf(field)]));

/**
 * The values of a new record.
 * @param {string} kind
 * @param {object} [seed] Text to start with, by field
 */
export const blankValues = (kind, seed = {}) =>
    mapFields(kind, (field) => seed[field.name] ?? field.initial?.() ?? emptyValueOf(field));

/** The values that show a stored record. */
export const valuesOf = (kind, record) =>
    mapFields(kind, (field) => {
        if (field.type === "coordinates") return coordinatesText(record);
        const value = record[field.name] ?? null;
        return value === null ? emptyValueOf(field) : (WRITERS[field.type]?.(value) ?? value);
    });

/** The code of the problem with text that `pointOf` cannot read. A map app's short link holds no point. */
export const coordinatesProblem = (text) =>
    /https?:\/\//i.test(text) && !parseCoordinates(text) ? "linkWithoutPoint" : "notCoordinates";

/**
 * Moves problems from a record's fields to the form's, where latitude and longitude are one.
 * @param {Record<string, import("@foodmap/core/problems").Problem>} problems
 * @param {string} [typed] What the coordinates field holds
 */
export const toFormProblems = ({ lat, lng, ...problems }, typed = "") =>
    lat || lng ? { ...problems, coordinates: problem(coordinatesProblem(typed)) } : problems;

/**
 * Checks a form by its schema in core, and gives either `{ value }` to send or `{ problems }` by field.
 * @param {string} kind
 * @param {object} values
 */
export const checkValues = (kind, values) => {
    const { coordinates, ...input } = mapFields(kind, (field) => {
        if (!isShown(field, values)) return undefined;
        return READERS[field.type]?.(values[field.name]) ?? values[field.name];
    });
    const { value, problems } = checkRecord(kind, { ...input, ...(coordinates && pointOf(coordinates)) });
    if (problems?.startSeconds) problems.startSeconds = problem("notVideoTime");
    return problems ? { problems: toFormProblems(problems, coordinates) } : { value };
};

/** Whether two sets of values agree in every field. */
export const sameValues = (one, other) => Object.keys(one).every((name) => one[name] === other[name]);

/**
 * Merges two edits of the same values. Where both changed a field, mine stays and theirs is listed in `clashes`.
 * @param {{ base: object, mine: object, theirs: object }} versions
 * @returns {{ values: object, clashes: object }}
 */
export const mergeEdits = ({ base, mine, theirs }) => {
    const values = { ...mine };
    const clashes = {};
    for (const name of Object.keys(mine)) {
        if (theirs[name] === base[name] || theirs[name] === mine[name]) continue;
        (mine[name] === base[name] ? values : clashes)[name] = theirs[name];
    }
    return { values, clashes };
};
