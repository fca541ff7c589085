import { compile } from "zod";
import { labelField } from "../../../../core/src/fieldLabels.js";
import { problem } from "../../../../core/src/problems.js";
import { fieldProblems, RECORD_SCHEMAS } from "../../../../core/src/records.js";
import { excerpt, RowRefusal } from "../errors.js";

/** The refusal of a row, by a code of core's `problems/imports.js`. */
export const refusal = (code, params) => new RowRefusal(problem(code, params));

/** Points something out about a row that is accepted. */
export const warn = (item, code, params) => item.warnings.push(problem(code, params));

const compiledSchemas = {};

/** A record in its stored form. Refuses the row when the record breaks its schema. */
export const checkOrRefuse = (kind, record) => {
    const { data, error } = (compiledSchemas[kind] ??= compile(RECORD_SCHEMAS[kind])).safeParse(record);
    if (data) return Object.assign(record, data);
    const [name, reason] = Object.entries(fieldProblems(error.issues)).at(-1);
    const field = labelField(kind === "channels" && name === "name" ? "channel" : name);
    if (record[name] === undefined) throw refusal("fieldMissing", { field });
    throw refusal("fieldNotAccepted", { field, value: excerpt(record[name]), reason });
};

/**
 * Notes for the preview that a row changes a field, or asks for a change that is not made.
 * @param {import("../rows.js").Item} item
 * @param {{ field: string, from: unknown, to: unknown, isApplied: boolean }} change
 */
export const noteChange = (item, change) => (item.changes ??= []).push(change);

/** Points out the fields that a row leaves as a curator set them. */
export const warnOfCuratorFields = (item, fields) => {
    if (fields.length > 0) warn(item, "keptCurators", { names: fields.map(labelField) });
};
