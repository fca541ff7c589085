import { setMaxListeners } from "node:events";
import { STATUS_BATCH_SIZE } from "../../../../core/src/limits.js";
import { write } from "../../records/write.js";
import { findLinks, saveLink } from "../links.js";
import { askProvider } from "../outside.js";
import { matchResults } from "./matchResults.js";
import { pacedCalls, ProviderDown } from "./pacedCalls.js";
import { searchQueries } from "./searchQueries.js";
import { shopsToLink } from "./shopsToLink.js";

/** Calls a second, unless the operator says otherwise. */
const DEFAULT_RATE = 10;

const MAX_CALLS_AT_ONCE = 8;
// No diner is waiting, and an adapter may walk through several pages.
const TIME_LIMIT_MS = 30_000;

/**
 * @typedef {object} Progress
 * @property {number} total Places to search for
 * @property {number} linked
 * @property {number} unsure
 * @property {number} notFound
 * @property {number} failed Places that the provider gave no answer about. The next run tries them again
 * @property {string} [failure] The provider's last error
 */

const forEachAtOnce = async (items, work) => {
    const queue = items.values();
    const takeInTurn = async () => {
        for (const item of queue) await work(item);
    };
    await Promise.all(Array.from({ length: MAX_CALLS_AT_ONCE }, takeInTurn));
};

// A link may be to a listing that is gone, or to an earlier provider, and a restaurant's own id may be no provider's.
const dropThoseKnown = async (shops, ask) => {
    const withId = shops.filter(({ providerId }) => providerId);
    const known = new Set();
    for (let start = 0; start < withId.length; start += STATUS_BATCH_SIZE) {
        const batch = withId.slice(start, start + STATUS_BATCH_SIZE);
        const answers = await ask("hours", [...new Set(batch.map(({ providerId }) => providerId))]);
        const isKnown = ({ providerId, link }) =>
            answers ? answers.some(({ placeId }) => placeId === providerId) : link?.state === "linked";
        for (const shop of batch.filter(isKnown)) known.add(shop);
    }
    return shops.filter((shop) => !known.has(shop));
};

const searchFor = async (shop, ask) => {
    const results = [];
    let match;
    for (const query of searchQueries(shop)) {
        const found = await ask("search", query, { near: { lat: shop.lat, lng: shop.lng } });
        if (!found) return undefined;
        results.push(...found);
        match = matchResults(shop, results);
        if (match.state === "linked") break;
    }
    return match;
};

const saveMatch = (context, { placeId, link }, match) =>
    write(context, async (writing) => {
        const current = (await findLinks(writing.db, [placeId])).get(placeId);
        const isDecidedMeanwhile = current?.state !== link?.state || current?.checkedAt !== link?.checkedAt;
        // One run in which the provider misses a place must not cost it a link that a curator may have chosen.
        if (isDecidedMeanwhile || (link?.state === "linked" && match.state !== "linked")) return;
        await saveLink(writing, placeId, match);
    });

/**
 * Searches the provider for each published restaurant that has no status, and links it where name and spot agree. Each
 * outcome is saved at once. The run ends early when `signal` aborts or the provider stays down.
 * @param {import("../../app.js").Context} context
 * @param {{ search: Function, hours: Function }} provider
 * @param {{ rate?: number, signal?: AbortSignal, onProgress?: (progress: Progress) => void, firstPauseMs?: number }} [options]
 * @returns {Promise<Progress>}
 */
export const linkPlaces = async (context, provider, { rate = DEFAULT_RATE, onProgress, ...options } = {}) => {
    const stopper = new AbortController();
    const signal = AbortSignal.any([stopper.signal, options.signal].filter(Boolean));
    setMaxListeners(MAX_CALLS_AT_ONCE + 2, signal);
    const call = pacedCalls({ ...options, rate, signal });
    const progress = { total: 0, linked: 0, unsure: 0, notFound: 0, failed: 0 };

    const ask = (method, argument, extra) =>
        call(() => askProvider(provider, method, argument, { ...extra, signal, timeLimitMs: TIME_LIMIT_MS })).catch(
            (error) => {
                if (!signal.aborted) progress.failure = String(error?.message ?? error);
                if (error instanceof ProviderDown) stopper.abort();
                return undefined;
            },
        );

    const shops = await dropThoseKnown(await shopsToLink(context), ask);
    progress.total = shops.length;
    onProgress?.(progress);
    await forEachAtOnce(shops, async (shop) => {
        if (signal.aborted) return;
        const match = await searchFor(shop, ask);
        if (match) await saveMatch(context, shop, match);
        if (match || !signal.aborted) progress[match?.state ?? "failed"] += 1;
        onProgress?.(progress);
    }).catch((error) => {
        stopper.abort();
        throw error;
    });
    if (stopper.signal.aborted)
        progress.failed = progress.total - progress.linked - progress.unsure - progress.notFound;
    if (progress.failed === 0) delete progress.failure;
    return progress;
};
