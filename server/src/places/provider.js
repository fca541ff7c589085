import path from "node:path";
import { pathToFileURL } from "node:url";
import { REQUEST_TIMEOUT_MS } from "../../../core/src/limits.js";
import { invalid } from "../errors.js";
import { combinedPlaces } from "./combined.js";
import { directoryPlaces } from "./directory.js";
import { outsidePlaces } from "./outside.js";
import { createStandIn } from "./standIn.js";

/**
 * @typedef {object} Places A `PlacesProvider`, ready for the routes.
 * @property {(q: string) => Promise<{ placeId: string, name: string, lat: number, lng: number, address: string }[]>} search
 * @property {(placeIds: string[]) => Promise<(import("./outside.js").HoursAnswer & { fetchedAt: number })[]>} hours
 * @property {(placeIds: string[]) => Promise<Set<string>>} findProvided Those whose status comes from the provider
 */

const STAND_INS = new Map([
    ["stand-in", {}],
    ["stand-in:slow", { delayMs: REQUEST_TIMEOUT_MS * 2 }],
    ["stand-in:failing", { fails: true }],
    ["stand-in:no-open-now", { omitsOpenNow: true }],
]);

const importProvider = async (file) => {
    const module = await import(pathToFileURL(path.resolve(file))).catch((error) => {
        const names = ["directory", ...STAND_INS.keys()].join(", ");
        throw invalid({ PLACES_PROVIDER: `Must be ${names}, or the path of a module that loads (${error.message})` });
    });
    const provider = module.default ?? module;
    if (typeof provider.search === "function" && typeof provider.hours === "function") return provider;
    throw invalid({ PLACES_PROVIDER: `${file} must export the functions search and hours` });
};

/**
 * The operator's provider: the one that the context holds, else the one that the settings name, else undefined.
 * @param {import("../app.js").Context} context
 * @returns {Promise<{ search: Function, hours: Function } | undefined>}
 */
export const loadProvider = async ({ provider, settings: { placesProvider: name } }) => {
    if (provider || name === "directory") return provider;
    return STAND_INS.has(name) ? createStandIn(STAND_INS.get(name)) : importProvider(name);
};

/**
 * The directory, joined by the operator's provider when there is one.
 * @param {import("../app.js").Context} context
 * @param {import("fastify").FastifyBaseLogger} log
 * @returns {Promise<Places>}
 */
export const openPlaces = async (context, log) => {
    const [directory, provider] = [directoryPlaces(context), await loadProvider(context)];
    if (!provider) return { ...directory, findProvided: async () => new Set() };
    return combinedPlaces(context, directory, outsidePlaces(provider, { clock: context.clock, log }));
};
