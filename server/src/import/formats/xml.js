import { decodeXML } from "entities";
import { Parser } from "saxen";
import { checkLimit } from "../limits.js";

/** XML that is not well formed. */
export class XmlError extends Error {
    /** @param {number} line Counted from 1 */
    constructor(line) {
        super(`Broken XML at line ${line}`);
        this.line = line;
    }
}

const withoutPrefix = (name) => name.slice(name.indexOf(":") + 1);

/**
 * Calls `visit` at the end of each element. It builds no tree, so memory does not grow with the document.
 * Names come without their prefix, and `parents` are the elements that are still open, outermost first.
 * @param {string} xml
 * @param {(element: { name: string, text: string, attribute: (name: string) => string | undefined }, parents: object[]) => void} visit
 */
export const visitElements = (xml, visit) => {
    const [parser, open] = [new Parser(), []];
    let count = 0;
    const fail = (_, where) => {
        throw new XmlError(where().line + 1);
    };
    const addText = (text) => {
        if (open.length > 0) open.at(-1).text += text;
    };
    parser.on("error", fail);
    parser.on("attention", (text, _, where) => text.includes("<!ENTITY") && fail(text, where));
    parser.on("openTag", (name, readAttributes) => {
        checkLimit("elements", ++count);
        const attributes = readAttributes() || {};
        const attribute = (wanted) => {
            const key = Object.keys(attributes).find((each) => withoutPrefix(each) === wanted);
            return key && decodeXML(attributes[key]);
        };
        checkLimit("depth", open.push({ name: withoutPrefix(name), text: "", attribute }));
    });
    parser.on("text", (text) => addText(text.includes("&") ? decodeXML(text) : text));
    parser.on("cdata", addText);
    parser.on("closeTag", () => visit(open.pop(), open));
    parser.parse(xml.trimStart());
    if (open.length > 0) throw new XmlError(xml.split("\n").length);
};
