import { Refusal } from "../errors.js";

/** The whole file cannot be imported. Nothing was written. */
export class FileError extends Refusal {
    /** @param {import("../errors.js").Reason} reason What is wrong, and the fix */
    constructor(reason) {
        super(422, "invalid", reason, { file: reason });
    }
}

/** One row cannot be imported. It is no `Error`, since 200,000 stack traces would take seconds. */
export class RowRefusal {
    /** @param {import("../../../core/src/problems.js").Problem} reason What is wrong, and the fix */
    constructor(reason) {
        this.reason = reason;
    }
}

const MAX_QUOTED_LENGTH = 60;

/**
 * A cell's value for a message: short, on one line, and harmless in a terminal.
 * @param {unknown} value
 */
export const excerpt = (value) => {
    const text = String(value);
    const shown = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
    return shown.replace(/[\p{Control}\p{Surrogate}]+/gu, " ");
};
