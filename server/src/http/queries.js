import * as z from "zod";
import { optionalText, wholeIn } from "../../../core/src/fields.js";

const MAX_PAGE_SIZE = 1000;
const DEFAULT_PAGE_SIZE = 50;

/** Lets a query parameter be left out or empty. */
export const optionalParameter = (schema) => z.preprocess((value) => (value === "" ? undefined : value), schema);

/** A query parameter, read as a number for `schema`. */
export const numeric = (schema) =>
    z.preprocess((value) => (value === undefined || value === "" ? undefined : Number(value)), schema);

/** The query of a curator's list. */
export const LIST_QUERY = z.object({
    q: optionalText(200).default(""),
    limit: numeric(wholeIn(1, MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE)),
    offset: numeric(wholeIn(0, 1_000_000_000).default(0)),
});
