import * as z from "zod";
import { OPEN_STATES } from "../../../core/src/enums.js";
import { REQUEST_TIMEOUT_MS, STATUS_TTL_MS } from "../../../core/src/limits.js";
import { unavailable } from "../errors.js";
import { batchCache } from "../status/batchCache.js";

/** Short of the app's own limit, so that the app gets an answer. */
const PROVIDER_TIMEOUT_MS = REQUEST_TIMEOUT_MS - 2000;

const CACHED_ANSWERS = 100_000;
const CACHED_SEARCHES = 500;

const HOURS_ANSWER = z.object({
    placeId: z.string(),
    openNow: z.boolean().nullish(),
    state: z.enum(OPEN_STATES).nullish(),
    permanentlyClosed: z.boolean().nullish(),
    hours: z.string().nullish(),
    todayHours: z.string().nullish(),
    weeklyHours: z.array(z.string()).length(7).nullish(),
    hoursUpdatedAt: z.iso.datetime({ offset: true }).nullish(),
});

/** @typedef {z.infer<typeof HOURS_ANSWER>} HoursAnswer What a provider knows of one place. */

const FOUND_PLACE = z.object({
    placeId: z.string(),
    name: z.string().default(""),
    lat: z.number(),
    lng: z.number(),
    address: z.string().default(""),
});

const REPLIES = { hours: z.array(HOURS_ANSWER), search: z.array(FOUND_PLACE) };

// A provider may ignore the signal, so the wait ends whether or not its work does.
const withTimeLimit = (work) => {
    const controller = new AbortController();
    let timer;
    const timeUp = new Promise((_resolve, reject) => {
        timer = setTimeout(() => {
            reject(new Error(`No answer within ${PROVIDER_TIMEOUT_MS} ms`));
            controller.abort();
        }, PROVIDER_TIMEOUT_MS);
    });
    return Promise.race([work(controller.signal), timeUp]).finally(() => clearTimeout(timer));
};

/**
 * A provider that is not ours, with its replies checked, cut off when slow, and kept for 15 minutes.
 * @param {{ search: Function, hours: Function }} provider
 * @param {{ clock: () => number, log: import("fastify").FastifyBaseLogger }} options
 * @returns {import("./provider.js").Places}
 */
export const outsidePlaces = (provider, { clock, log }) => {
    const ask = async (method, argument) => {
        try {
            return REPLIES[method].parse(await withTimeLimit(async (signal) => provider[method](argument, { signal })));
        } catch (error) {
            // Not the error itself: an HTTP client's holds the request, with the operator's key.
            log.error({ method, cause: error?.message }, "The places provider failed");
            throw unavailable("The places service is unavailable. Try again shortly");
        }
    };

    const kept = (value, madeAt) => ({ value, madeAt, expiresAt: madeAt + STATUS_TTL_MS });

    const loadAnswers = async (placeIds) => {
        const answers = new Map((await ask("hours", [...placeIds])).map((answer) => [answer.placeId, answer]));
        const fetchedAt = clock();
        return placeIds.map((placeId) => kept({ placeId, ...answers.get(placeId), fetchedAt }, fetchedAt));
    };
    const loadSearch = async ([q]) => [kept(await ask("search", q), clock())];

    const answers = batchCache({ load: loadAnswers, clock, maxSize: CACHED_ANSWERS });
    const searches = batchCache({ load: loadSearch, clock, maxSize: CACHED_SEARCHES });
    return {
        hours: async (placeIds) => (await answers(placeIds)).map(({ value }) => value),
        search: async (q) => (await searches([q]))[0].value,
    };
};
