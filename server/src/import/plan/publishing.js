import { noteChange, warn } from "./problems.js";

/**
 * `true` when a row's record is to be published, else undefined: an import never unpublishes.
 * @param {import("./plan.js").Plan} plan
 * @param {import("../rows.js").Item} item
 * @param {{ cell?: boolean, stored?: { published: boolean } }} record What the row itself says, and what we have
 */
export const decidePublished = ({ options }, item, { cell, stored }) => {
    if (cell === false && stored?.published) {
        warn(item, "keptPublished");
        noteChange(item, { field: "published", from: true, to: false, isApplied: false });
    }
    return (options.publish && cell !== false) || undefined;
};
