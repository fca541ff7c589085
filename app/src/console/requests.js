import { KIND_PATHS } from "@foodmap/core/enums";
import { MAX_IDS_AT_ONCE } from "@foodmap/core/limits";
import { api } from "../data/api";
import { idFieldOf } from "./kinds";

export const LARGEST_PAGE = 1000;

const DOUBLE_CLICK_MS = 500;
const BATCH_TIMEOUT_MS = 60_000;
const TRANSFER_TIMEOUT_MS = 10 * 60_000;

/** Where the records of a kind are listed and created. */
export const pathOf = (kind) => `/curator/${KIND_PATHS[kind]}`;

/** Where one record is read, replaced and deleted. */
export const recordPathOf = (kind, id) => `${pathOf(kind)}/${encodeURIComponent(id)}`;

/** The reply to a GET. */
export const read = async (path, params) => (await api.get(path, { params })).data;

/** One stored record. */
export const readRecord = (kind, id) => read(recordPathOf(kind, id));

/** Every record of a kind that matches a list's filters, from all of its pages. */
export const readAll = async (kind, filters) => {
    const records = [];
    for (;;) {
        const { items } = await read(pathOf(kind), { ...filters, limit: LARGEST_PAGE, offset: records.length });
        records.push(...items);
        if (items.length < LARGEST_PAGE) return records;
    }
};

/**
 * Replaces the version `updatedAt` of a record, or without one creates it. The id is the form's own, so a retry
 * creates nothing twice.
 */
export const writeRecord = async (kind, id, fields, updatedAt) => {
    const reply = updatedAt
        ? await api.put(recordPathOf(kind, id), { ...fields, updatedAt })
        : await api.post(pathOf(kind), { ...fields, [idFieldOf(kind)]: id });
    return reply.data;
};

/** Deletes a record. One that is already gone counts as deleted. */
export const deleteRecord = (kind, id) =>
    api.delete(recordPathOf(kind, id)).catch((error) => {
        if (error.kind !== "notFound") throw error;
    });

const postInBatches = async (path, ids, body) => {
    for (let from = 0; from < ids.length; from += MAX_IDS_AT_ONCE) {
        await api.post(path, { ...body, ids: ids.slice(from, from + MAX_IDS_AT_ONCE) }, { timeout: BATCH_TIMEOUT_MS });
    }
};

/** Publishes or unpublishes any number of records. */
export const publishRecords = (kind, ids, published) => postInBatches(`${pathOf(kind)}/publish`, ids, { published });

/** Moves any number of award entries or unplaced winners to the bin. */
export const deleteRecords = (kind, ids) => postInBatches(`${pathOf(kind)}/delete`, ids);

/**
 * The reply to a POST that acts on a row of a queue. It comes no sooner than a double click ends, since the next row
 * then moves under the pointer.
 */
export const act = async (path, body) => {
    const doubleClick = new Promise((resolve) => setTimeout(resolve, DOUBLE_CLICK_MS));
    const [{ data }] = await Promise.all([api.post(path, body, { timeout: BATCH_TIMEOUT_MS }), doubleClick]);
    return data;
};

/** The status that an hours text gives at an instant, in Unix milliseconds. */
export const previewHours = async (text, ms) =>
    (await api.post("/curator/hours-preview", { text, at: new Date(ms).toISOString() })).data;

/** Sends a file that `formPartOf` gave. `config` goes to axios. */
export const upload = async (path, part, params, config) => {
    const body = new FormData();
    body.append("file", part);
    // Without the header, axios on a phone sends the form as URL-encoded.
    const headers = { "Content-Type": "multipart/form-data" };
    return (await api.post(path, body, { params, headers, timeout: TRANSFER_TIMEOUT_MS, ...config })).data;
};

/** The bytes of a file. Read as text, a CSV file would lose the BOM that Excel needs. */
export const download = async (path) =>
    new Uint8Array((await api.get(path, { responseType: "arraybuffer", timeout: TRANSFER_TIMEOUT_MS })).data);
