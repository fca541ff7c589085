import { RowRefusal } from "../errors.js";

/**
 * `true` when a row is to be published, else undefined: an import never unpublishes.
 * @param {import("./plan.js").Plan} plan
 * @param {boolean | undefined} cell What the row itself says
 */
export const publishing = ({ options }, cell) => (options.publish && cell !== false) || undefined;

/**
 * Refuses a new recommendation or award entry that diners would see although the import does not publish. Neither has
 * a flag of its own: it shows as soon as its parents are published.
 * @param {import("./plan.js").Plan} plan
 * @param {Record<string, { published: boolean }>} parents By the word for each
 */
export const checkStaysUnseen = ({ options }, parents) => {
    if (options.publish || !Object.values(parents).every(({ published }) => published)) return;
    const named = Object.keys(parents).join(" and ");
    throw new RowRefusal(
        `Diners would see it at once, under its published ${named}. Publish this import (--publish) to add it.`,
    );
};
