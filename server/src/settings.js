import { statSync } from "node:fs";
import path from "node:path";
import * as z from "zod";
import { fieldMessages } from "../../core/src/records.js";
import { invalid } from "./errors.js";

const LOG_LEVELS = ["silent", "error", "warn", "info", "debug"];
const PROXY_RANGES = ["loopback", "linklocal", "uniquelocal"];

const whole = (max, error) => z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().max(max, error));

const proxyAddress = z.union([z.enum(PROXY_RANGES), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const trustProxy = z.string().transform((value, context) => {
    if (value === "false" || value === "0") return false;
    // Trusting every hop would let a caller choose its own address, so "true" means the nearest one.
    const hops = value === "true" ? 1 : Number(value);
    if (Number.isInteger(hops) && hops > 0) return (_address, hop) => hop < hops;
    const addresses = value.split(",").map((address) => address.trim());
    if (addresses.every((address) => proxyAddress.safeParse(address).success)) return addresses;
    context.addIssue("Must be true, false, a number of proxies, or a list of their addresses");
    return z.NEVER;
});

const isTileUrl = (url) =>
    /^https?:\/\/(\{s\}\.)?[\w.-]+(:\d+)?\/\S+$/.test(url) && ["{z}", "{x}", "y}"].every((part) => url.includes(part));

const isFile = (file) => statSync(file, { throwIfNoEntry: false })?.isFile() === true;

const FINGERPRINT = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

const fingerprints = z
    .string()
    .transform((value) => value.split(",").map((fingerprint) => fingerprint.trim().toUpperCase()))
    .refine((list) => list.every((each) => FINGERPRINT.test(each)), "Must be SHA-256 fingerprints, such as 14:6D:…");

const ENVIRONMENT = z
    .object({
        PORT: whole(65535, "Must be a port number, from 0 to 65535").default(3000),
        HOST: z.string().default("127.0.0.1"),
        DATA_DIR: z.string().default("data"),
        DATABASE_URL: z
            .string()
            .regex(/^postgres(ql)?:\/\//, "Must start with postgres://. Leave it unset for SQLite")
            .optional(),
        PLACES_PROVIDER: z.string().default("directory"),
        TRUST_PROXY: trustProxy.default(["loopback"]),
        RATE_LIMIT_PER_MINUTE: whole(Number.MAX_SAFE_INTEGER, "Must be a whole number, or 0 for no limit").default(
            12_000,
        ),
        MAP_TILE_URL: z.string().refine(isTileUrl, "Must be an http(s) address with {z}, {x} and {y}").optional(),
        MAP_TILE_ATTRIBUTION: z.string().optional(),
        STREETS_FILE: z.string().refine(isFile, "Must be the path of a PMTiles file").optional(),
        APP_ID: z
            .string()
            .regex(/^[a-z]\w*(\.[a-z][\w-]*)+$/i, "Must be the app's identifier, such as tw.example.app")
            .default("tw.foodmapguide.app"),
        APPLE_TEAM_ID: z
            .string()
            .regex(/^[A-Z0-9]{10}$/, "Must be ten capitals and digits")
            .optional(),
        ANDROID_CERT_SHA256: fingerprints.default([]),
        PRIVACY_CONTACT: z.string().optional(),
        LOG_LEVEL: z.enum(LOG_LEVELS, `Must be one of ${LOG_LEVELS.join(", ")}`).default("warn"),
    })
    .refine((env) => !env.MAP_TILE_URL || env.MAP_TILE_ATTRIBUTION, {
        path: ["MAP_TILE_ATTRIBUTION"],
        error: "Must credit the tiles when MAP_TILE_URL is set",
    });

/**
 * Checks the environment variables, and throws a `Refusal` that names each wrong one. An empty variable counts as unset.
 * @param {Record<string, string | undefined>} env
 */
export const readSettings = (env) => {
    const { data, error } = ENVIRONMENT.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
    if (error) throw invalid(fieldMessages(error.issues));
    return {
        port: data.PORT,
        host: data.HOST,
        dataDir: path.resolve(data.DATA_DIR),
        databaseUrl: data.DATABASE_URL,
        placesProvider: data.PLACES_PROVIDER,
        trustProxy: data.TRUST_PROXY,
        rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
        tiles: data.MAP_TILE_URL ? { url: data.MAP_TILE_URL, attribution: data.MAP_TILE_ATTRIBUTION } : null,
        streetsFile: data.STREETS_FILE && path.resolve(data.STREETS_FILE),
        phoneApp: { id: data.APP_ID, appleTeamId: data.APPLE_TEAM_ID, androidFingerprints: data.ANDROID_CERT_SHA256 },
        privacyContact: data.PRIVACY_CONTACT,
        logLevel: data.LOG_LEVEL,
    };
};
