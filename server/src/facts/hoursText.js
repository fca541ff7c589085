import { LRUCache } from "lru-cache";
import { dayOf } from "../../../core/src/taipeiTime.js";
import * as reader from "../hours/parse.js";

// Many shops share a text, and an import asks about each one while it plans and again while it saves.
const MAX_REMEMBERED = 250_000;
// The reader decides, but most texts are not worth asking it about.
const MAY_STATE_CLOSURE =
    /[歇停搬遷迁暫暂]|休[業业]|結束|结束|收攤|倒閉|[整裝装]修|裝潢|clos|mov|relocat|renovat|business/i;

const readable = new LRUCache({ max: MAX_REMEMBERED });
const closures = new LRUCache({ max: MAX_REMEMBERED / 10 });

/**
 * Whether a text gives a whole ordinary week, or states a closure.
 * @param {string | null} [text]
 */
export const isReadable = (text) => {
    if (!text) return false;
    if (!readable.has(text)) readable.set(text, reader.isReadable(text));
    return readable.get(text);
};

/**
 * The closure that an hours text states, as a fact's value.
 * @param {string | null} text
 * @param {number} writtenAt Unix milliseconds
 * @returns {import("./statements.js").Said["closure"]}
 */
export const findClosureIn = (text, writtenAt) => {
    if (!text || !MAY_STATE_CLOSURE.test(text)) return undefined;
    const key = `${dayOf(writtenAt)} ${text}`;
    if (!closures.has(key)) closures.set(key, reader.findClosure(text, writtenAt) ?? false);
    const found = closures.get(key);
    return found ? { state: found.closure, until: found.closedUntil ?? undefined } : undefined;
};
