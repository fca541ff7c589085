/** @typedef {Record<"saved" | "visits" | "follows", import("../../data/savedItems").SavedItem[]>} Lists */

const APP = "food-map-guide";
const FORMAT = 1;
const KINDS = { saved: ["restaurant", "product"], visits: ["restaurant"], follows: ["channel"] };
const MAX_TEXT_LENGTH = 200;

/** Android cannot read back a stored value much larger than this. */
export const MAX_FILE_BYTES = 1_500_000;

const isText = (value) => typeof value === "string" && value !== "" && value.length <= MAX_TEXT_LENGTH;

const isItemOf = (kinds) => (item) =>
    kinds.includes(item?.kind) &&
    isText(item.refId) &&
    isText(item.name) &&
    isText(item.savedAt) &&
    Date.parse(item.savedAt) > 0;

const parseJson = (text) => {
    try {
        return JSON.parse(text.replace(/^\ufeff/, ""));
    } catch {
        return null;
    }
};

/**
 * The text of a file of saves, ticks and follows.
 * @param {Lists} lists
 */
export const writeSavesFile = (lists) => `${JSON.stringify({ app: APP, format: FORMAT, ...lists })}\n`;

/**
 * Reads such a file whole, or says why not.
 * @param {string} text
 * @returns {{ lists: Lists } | { problem: "notOurs" | "newer" | "damaged" }}
 */
export const readSavesFile = (text) => {
    const file = parseJson(text);
    if (file?.app !== APP) return { problem: text.includes(`"${APP}"`) ? "damaged" : "notOurs" };
    if (file.format > FORMAT) return { problem: "newer" };

    const lists = {};
    for (const [list, kinds] of Object.entries(KINDS)) {
        if (!Array.isArray(file[list]) || !file[list].every(isItemOf(kinds))) return { problem: "damaged" };
        lists[list] = file[list].map(({ kind, refId, name, savedAt }) => ({ kind, refId, name, savedAt }));
    }
    return { lists };
};
