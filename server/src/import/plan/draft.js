import { randomUUID } from "node:crypto";
import { checkRecord } from "../../../../core/src/records.js";
import { KINDS } from "../../records/kinds.js";
import { allRecords } from "../../records/read.js";
import { quoted, RowRefusal } from "../errors.js";

const inWords = (field) => field.replace(/[A-Z]/g, " $&").toLowerCase();

/** The fields of a record that a curator has set. Half of one spot and half of another is neither, so both count. */
export const correctedFieldsOf = ({ correctedFields: fields = [] }) =>
    fields.includes("lat") || fields.includes("lng") ? [...fields, "lat", "lng"] : fields;

const check = (kind, record) => {
    const { value, fields } = checkRecord(kind, record);
    if (value) return { ...record, ...value };
    const [[field, message]] = Object.entries(fields).slice(-1);
    const label = kind === "channels" && field === "name" ? "channel" : inWords(field);
    if (record[field] === undefined) throw new RowRefusal(`The ${label} is missing.`);
    throw new RowRefusal(`The ${label} ${quoted(record[field])} is not accepted: ${message}.`);
};

/**
 * Our records in memory, as an import would leave them. A row's changes are staged, and are kept only if the whole row
 * is accepted. A preview is a draft that is never saved.
 */
export class Draft {
    /** @type {Record<string, Map<string, object>>} */
    records = {};
    /** The ids of the new and changed records of each kind. @type {Record<string, Set<string>>} */
    changedIds = {};
    #staged = [];
    #whenKept = [];
    #warn;

    /**
     * @param {import("kysely").Kysely} db
     * @param {(keyof typeof KINDS)[]} kinds Each after those that it refers to
     */
    static async load(db, kinds) {
        const draft = new Draft();
        for (const kind of kinds) {
            const records = await allRecords(db, kind);
            draft.records[kind] = new Map(records.map((record) => [record[KINDS[kind].key], record]));
            draft.changedIds[kind] = new Set();
        }
        return draft;
    }

    /** Those of `fields` that say something new, without what a curator has set. */
    changesTo(stored, fields, { isQuiet = false } = {}) {
        const corrected = correctedFieldsOf(stored);
        const differing = Object.keys(fields).filter(
            (field) => fields[field] !== undefined && fields[field] !== stored[field],
        );
        const kept = differing.filter((field) => corrected.includes(field));
        if (kept.length > 0 && !isQuiet) this.#warn(`Kept what a curator set: ${kept.map(inWords).join(", ")}.`);
        return Object.fromEntries(
            differing.filter((field) => !kept.includes(field)).map((field) => [field, fields[field]]),
        );
    }

    /** Stages a new record, and gives it with its id. */
    create(kind, fields) {
        const { key } = KINDS[kind];
        const record = check(kind, { ...fields, [key]: fields[key] ?? randomUUID() });
        this.#staged.push({ kind, record, isNew: true });
        return record;
    }

    /** Stages what `changesTo` allows, and gives the record as it will be. */
    update(kind, stored, fields, options) {
        const changes = this.changesTo(stored, fields, options);
        if (Object.keys(changes).length === 0) return stored;
        const record = check(kind, { ...stored, ...changes });
        this.#staged.push({ kind, record, isNew: false });
        return record;
    }

    /** Puts off a change to an index until the row is accepted. */
    whenKept(action) {
        this.#whenKept.push(action);
    }

    /**
     * Runs the staging of one row, and keeps its changes unless it throws.
     * @param {keyof typeof KINDS} mainKind The kind whose creation counts as the row's
     * @param {(reason: string) => void} warn
     * @param {() => void} stage
     * @returns {"created" | "updated" | "unchanged"}
     */
    applyRow(mainKind, warn, stage) {
        [this.#staged, this.#whenKept, this.#warn] = [[], [], warn];
        stage();
        for (const { kind, record } of this.#staged) {
            const id = record[KINDS[kind].key];
            this.records[kind].set(id, record);
            this.changedIds[kind].add(id);
        }
        for (const action of this.#whenKept) action();
        if (this.#staged.some(({ kind, isNew }) => isNew && kind === mainKind)) return "created";
        return this.#staged.length > 0 ? "updated" : "unchanged";
    }
}
