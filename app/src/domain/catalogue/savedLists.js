/**
 * Gives the test for one record's save, tick or follow.
 * @param {string} kind
 * @param {string} refId
 */
export const isItem = (kind, refId) => (item) => item.kind === kind && item.refId === refId;

/**
 * Saves, ticks or follows with some more, newest first. A record that is there already stays as it is.
 * @template {{ kind: string, refId: string, savedAt: string }} Item
 * @param {Item[]} items
 * @param {Item[]} added
 * @returns {Item[]}
 */
export const addItems = (items, added) => {
    const keys = new Set(items.map(({ kind, refId }) => `${kind} ${refId}`));
    const fresh = added.filter(({ kind, refId }) => !keys.has(`${kind} ${refId}`) && keys.add(`${kind} ${refId}`));
    return [...fresh, ...items].sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt));
};

/** A longer address would be cut by chat apps, or refused by a proxy. */
export const MAX_SHARED_PLACES = 150;

/**
 * The path of a shared list.
 * @param {string[]} ids
 */
export const writeListPath = (ids) => `/list?ids=${ids.slice(0, MAX_SHARED_PLACES).map(encodeURIComponent).join(",")}`;

/**
 * The ids in a shared list's address.
 * @param {unknown} ids
 */
export const readListIds = (ids) =>
    [
        ...new Set(
            String(ids ?? "")
                .split(/[,\s]+/)
                .filter(Boolean),
        ),
    ].slice(0, MAX_SHARED_PLACES);
