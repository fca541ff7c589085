import { problem } from "../../../core/src/problems.js";
import { excerpt } from "./errors.js";

/**
 * A problem as a summary lists it: `reason` in English, and `code` and `params` for the app to word.
 * @param {import("../errors.js").Reason} reason
 */
export const describeProblem = (reason) =>
    typeof reason === "string" ? { reason } : { reason: reason.message, code: reason.code, params: reason.params };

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
