/** The query for a page of editions that holds only the newest published one. */
export const NEWEST_EDITION = { published: true, limit: 1 };

/**
 * @param {string} year As typed
 * @param {{ items: object[] }} page The reply to `NEWEST_EDITION`
 */
export const isNewestYear = (year, { items }) => Number(year.normalize("NFKC")) > (items[0]?.year ?? 0);
