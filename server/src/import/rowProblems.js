import { problem } from "../../../core/src/problems.js";
import { excerpt } from "./errors.js";

/**
 * A problem as a summary lists it: `reason` in English, and `code` and `params` for the app to word.
 * @param {import("../../../core/src/problems.js").Problem} problem
 */
export const describeProblem = ({ message, code, params }) => ({ reason: message, code, params });

/**
 * What to check about a file as a whole, as warnings of row 0.
 * @param {import("./formats/readTable.js").Table & { unread?: string[] }} table
 */
export const listFileWarnings = ({ name, unread = [], joined }) => [
    ...unread.map((other) => ({
        row: 0,
        name: excerpt(other),
        ...describeProblem(problem("otherSheetRead", { value: excerpt(name) })),
    })),
    ...(joined
        ? [{ row: 0, name: "", ...describeProblem(problem("listsJoined", { names: excerpt(joined.join(", ")) })) }]
        : []),
];
