import * as z from "zod";
import { OPEN_STATES } from "../../../core/src/enums.js";
import { REQUEST_TIMEOUT_MS, STATUS_TTL_MS } from "../../../core/src/limits.js";
import { problem } from "../../../core/src/problems.js";
import { placeId as placeIdSchema } from "../../../core/src/records.js";
import { unavailable } from "../errors.js";
import { hoursFromStructure } from "../hours/structured.js";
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
    hours: z
        .unknown()
        .transform((hours) => (hours ? hoursFromStructure(hours) : undefined))
        .optional(),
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

const hasStorableId = ({ placeId }) => placeIdSchema.safeParse(placeId).success;

const REPLIES = {
    hours: z.array(HOURS_ANSWER),
    search: z.array(FOUND_PLACE).transform((found) => found.filter(hasStorableId)),
};

/**
 * Calls a provider's `search` or `hours`, and checks its reply. A provider may ignore its signal, so the wait ends
 * whether or not its work does.
 * @param {{ search: Function, hours: Function }} provider
 * @param {"search" | "hours"} method
 * @param {string | string[]} argument
 * @param {{ signal?: AbortSignal, timeLimitMs?: number, near?: { lat: number, lng: number } }} [options]
 */
export const askProvider = async (provider, method, argument, options = {}) => {
    const { signal: stopSignal, timeLimitMs = PROVIDER_TIMEOUT_MS, ...hints } = options;
    const controller = new AbortController();
    const { signal } = controller;
    const stop = () => controller.abort(stopSignal.reason);
    const timer = setTimeout(() => controller.abort(new Error(`No answer within ${timeLimitMs} ms`)), timeLimitMs);
    const aborted = new Promise((_resolve, reject) => signal.addEventListener("abort", () => reject(signal.reason)));
    stopSignal?.addEventListener("abort", stop);
    try {
        return REPLIES[method].parse(await Promise.race([provider[method](argument, { ...hints, signal }), aborted]));
    } finally {
        clearTimeout(timer);
        stopSignal?.removeEventListener("abort", stop);
    }
};

/**
 * A provider that is not ours, with its replies checked, cut off when slow, and kept for 15 minutes.
 * @param {{ search: Function, hours: Function }} provider
 * @param {{ clock: () => number, log: import("fastify").FastifyBaseLogger }} options
 * @returns {Pick<import("./provider.js").Places, "search" | "hours">}
 */
export const outsidePlaces = (provider, { clock, log }) => {
    const ask = async (method, argument) => {
        try {
            return await askProvider(provider, method, argument);
        } catch (error) {
            // Not the error itself: an HTTP client's holds the request, with the operator's key.
            log.error({ method, cause: error?.message }, "The places provider failed");
            throw unavailable(problem("providerUnavailable"));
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
