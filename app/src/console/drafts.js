import { createDeviceValue } from "../data/deviceValue";

/**
 * @typedef {object} Draft An edit that has not been saved.
 * @property {string} kind
 * @property {string} id
 * @property {object} values What the form holds
 * @property {object} base The values that the edit began from
 * @property {string | null} updatedAt The version that `base` shows, or null for a new record
 * @property {object} clashes By field, what another curator saved where this edit has something else
 */

const stored = createDeviceValue("consoleDrafts", { drafts: [] });

const isOf = (kind, id) => (draft) => draft.kind === kind && draft.id === id;
const without = (drafts, kind, id) => drafts.filter((draft) => !isOf(kind, id)(draft));

/** Reads the drafts that earlier runs, and other browser tabs, have left. */
export const restoreDrafts = stored.restore;

/** Every draft, the last one changed first. */
export const useDrafts = () => stored.useValue().drafts;

/** @returns {Draft | undefined} */
export const findDraft = (kind, id) => stored.get().drafts.find(isOf(kind, id));

/** @param {Draft} draft */
export const keepDraft = (draft) =>
    stored.update(({ drafts }) => ({ drafts: [draft, ...without(drafts, draft.kind, draft.id)] }));

/** Forgets a record's draft, if it has one. */
export const dropDraft = (kind, id) => {
    if (findDraft(kind, id)) stored.update(({ drafts }) => ({ drafts: without(drafts, kind, id) }));
};
