import path from "node:path";
import { pathToFileURL } from "node:url";
import { REQUEST_TIMEOUT_MS } from "../../../core/src/limits.js";
import { invalid } from "../errors.js";
import { directoryPlaces } from "./directory.js";
import { outsidePlaces } from "./outside.js";
import { createStandIn } from "./standIn.js";

/**
 * @typedef {object} Places A `PlacesProvider`, ready for the routes.
 * @property {(q: string) => Promise<{ placeId: string, name: string, lat: number, lng: number, address: string }[]>} search
 * @property {(placeIds: string[]) => Promise<(import("./outside.js").HoursAnswer & { fetchedAt: number })[]>} hours
 * @property {boolean} [isDirectory]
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
 * The provider that the context holds, else the one that the settings name.
 * @param {import("../app.js").Context} context
 * @param {import("fastify").FastifyBaseLogger} log
 * @returns {Promise<Places>}
 */
export const openPlaces = async (context, log) => {
    const { provider, settings, clock } = context;
    const name = settings.placesProvider;
    if (!provider && name === "directory") return directoryPlaces(context);
    const outside = provider ?? (STAND_INS.has(name) ? createStandIn(STAND_INS.get(name)) : await importProvider(name));
    return outsidePlaces(outside, { clock, log });
};
