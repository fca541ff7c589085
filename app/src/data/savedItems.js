import { createDeviceValue } from "./deviceValue";

/**
 * @typedef {object} SavedItem
 * @property {"restaurant" | "product"} kind
 * @property {string} refId
 * @property {string} savedAt
 * @property {string} name As it was when saved, to show if the record is withdrawn
 */

export const savedItems = createDeviceValue("saved", { items: [] });
