import { createHash } from "node:crypto";
import { metresBetween } from "../../../core/src/geo.js";
import { foldText } from "../../../core/src/text.js";
import { roundDegrees } from "../addresses/doors.js";
import { inBatches, inPages } from "../db/batches.js";
import { write } from "../records/write.js";

/**
 * @typedef {object} Landmark
 * @property {string} id
 * @property {string} name
 * @property {string | null} nameEn
 * @property {"station" | "night_market" | "sight"} kind
 * @property {number} lat
 * @property {number} lng
 */

// The platforms of one interchange lie up to this far apart.
const SAME_LANDMARK_METRES = 600;
const ID_LENGTH = 12;

// The metro's 台北車站 is the railway's 臺北, and 高鐵桃園站 is the high-speed line's 桃園.
const nameKey = ({ name, kind }) => {
    const folded = foldText(name).replace(/\s/g, "");
    return `${kind} ${kind === "station" ? folded.replace(/^(捷運|高鐵)(?=..)|(?<=..)(火?車|捷運)?站$/g, "") : folded}`;
};

const withId = (landmark) => {
    const hash = createHash("sha256").update(`${nameKey(landmark)} ${landmark.lat} ${landmark.lng}`);
    return { id: hash.digest("base64url").slice(0, ID_LENGTH), ...landmark };
};

const landmarkIndex = () => {
    const byName = new Map();
    return {
        add: (landmark) => byName.set(nameKey(landmark), [...(byName.get(nameKey(landmark)) ?? []), landmark]),
        find: (landmark) =>
            byName.get(nameKey(landmark))?.find((other) => metresBetween(landmark, other) <= SAME_LANDMARK_METRES),
        all: () => [...byName.values()].flat(),
    };
};

// A station has a row for each of its lines. The first gives its spot, and the fullest its name.
const mergeRepeats = (rows) => {
    const index = landmarkIndex();
    for (const row of rows) {
        const first = index.find(row);
        if (!first) index.add({ ...row, lat: roundDegrees(row.lat), lng: roundDegrees(row.lng) });
        else if (row.name.length > first.name.length)
            Object.assign(first, { name: row.name, nameEn: row.nameEn ?? first.nameEn });
        else first.nameEn ??= row.nameEn;
    }
    return index.all();
};

/**
 * @param {import("kysely").Kysely} db
 * @returns {Promise<Landmark[]>}
 */
export const allLandmarks = async (db) => {
    const landmarks = [];
    for await (const page of inPages(db.selectFrom("landmarks").selectAll(), "id")) landmarks.push(...page);
    return landmarks;
};

/** @param {import("kysely").Kysely} db */
export const hasLandmarks = async (db) =>
    Boolean(await db.selectFrom("landmarks").select("id").limit(1).executeTakeFirst());

/**
 * Adds landmarks. One of the same kind and name close to a stored one updates it.
 * @param {import("../app.js").Context} context
 * @param {Omit<Landmark, "id">[]} rows
 * @param {{ replace?: boolean, dryRun?: boolean }} [options] `replace` removes the stored ones that `rows` lacks
 * @returns {Promise<{ created: number, updated: number, unchanged: number, removed: number }>}
 */
export const saveLandmarks = (context, rows, { replace, dryRun } = {}) =>
    write(context, async (writing) => {
        const { db } = writing;
        const stored = landmarkIndex();
        (await allLandmarks(db)).forEach(stored.add);

        const [created, updated, matched] = [[], [], new Set()];
        for (const landmark of mergeRepeats(rows)) {
            const old = stored.find(landmark);
            if (!old) created.push(withId(landmark));
            if (!old || matched.has(old)) continue;
            matched.add(old);
            const changed = { ...old, ...landmark, nameEn: landmark.nameEn ?? old.nameEn };
            if (Object.keys(old).some((field) => old[field] !== changed[field])) updated.push(changed);
        }
        const removed = replace ? stored.all().filter((old) => !matched.has(old)) : [];

        if (!dryRun) {
            for await (const batch of inBatches([...removed, ...updated, ...created].map(({ id }) => id))) {
                await db.deleteFrom("landmarks").where("id", "in", batch).execute();
                writing.hasChanges = true;
            }
            for await (const batch of inBatches([...updated, ...created]))
                await db.insertInto("landmarks").values(batch).execute();
        }
        const unchanged = matched.size - updated.length;
        return { created: created.length, updated: updated.length, unchanged, removed: removed.length };
    });
