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
