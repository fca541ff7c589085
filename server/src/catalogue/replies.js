import { LRUCache } from "lru-cache";
import { oneAtATime } from "../../../core/src/oneAtATime.js";
import { inSnapshot } from "../db/batches.js";
import { selectVersion } from "../db/version.js";
import { emptyDelta, readDelta, readFull } from "./read.js";

const DELTA_CACHE = { max: 1000, maxSize: 16 * 1024 * 1024, sizeCalculation: ({ gzipped }) => gzipped?.length ?? 1 };

const covers = (made, wanted) => made?.epoch === wanted.epoch && made.stamp >= wanted.stamp;

/**
 * Makes `replyFor({since, epoch})`, which gives `{text}` or `{gzipped, etag?}`. Each reply is made once for a version
 * of the database, from one snapshot, so it never holds a child without its parent.
 * @param {import("../app.js").Context} context
 */
export const catalogueReplies = ({ db, currentVersion }) => {
    const [inFullQueue, inDeltaQueue] = [oneAtATime(), oneAtATime()];
    const deltas = new LRUCache(DELTA_CACHE);
    let full = null;
    let nothingNew = null;

    const fromSnapshot = (make) =>
        inSnapshot(db, async (snapshot) => make(snapshot, await selectVersion(snapshot).executeTakeFirst()));

    const makeFull = async (snapshot, version) => ({
        ...(await readFull(snapshot, version, full)),
        etag: `W/"${version.epoch}.${version.stamp}"`,
    });

    const fullReply = (version) => {
        if (covers(full?.version, version)) return full;
        return inFullQueue(async () => (covers(full?.version, version) ? full : (full = await fromSnapshot(makeFull))));
    };

    const deltaReply = async (version, since) => {
        const key = `${version.epoch}.${version.stamp}.${since}`;
        const makeDelta = async (snapshot, current) => {
            const delta = {
                gzipped: current.epoch === version.epoch ? await readDelta(snapshot, current, since) : null,
            };
            deltas.set(key, delta);
            return delta;
        };
        const delta = deltas.get(key) ?? (await inDeltaQueue(() => deltas.get(key) ?? fromSnapshot(makeDelta)));
        return delta.gzipped ? delta : fullReply(await currentVersion());
    };

    const nothingNewReply = (version) => {
        if (nothingNew?.version.stamp !== version.stamp || nothingNew.version.epoch !== version.epoch) {
            nothingNew = { version, text: JSON.stringify(emptyDelta(version)) };
        }
        return nothingNew;
    };

    return async ({ since, epoch }) => {
        const version = await currentVersion();
        // A cursor from the future belongs to another database, such as this one before its file was put back.
        const isForeign = (epoch !== undefined && epoch !== version.epoch) || since > version.stamp;
        if (since === undefined || isForeign) return fullReply(version);
        return since === version.stamp ? nothingNewReply(version) : deltaReply(version, since);
    };
};
