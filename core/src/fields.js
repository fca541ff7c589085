import * as z from "zod";
import { problem } from "./problems.js";
import { characterCount, tidyText } from "./text.js";

const MAX_URL_LENGTH = 2000;
const UPLOADED_IMAGE = /^\/images\/[\w-]+\.\w+$/;
// PostgreSQL refuses NUL, and half a surrogate pair cannot be stored as UTF-8.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

// Zod compiles its checks with `new Function` where it can. The web app's content security policy forbids even trying.
if ("window" in globalThis) z.config({ jitless: true });

// A Zod issue carries only a string, so the problem travels in it as JSON.
const encode = (code, params) => JSON.stringify(problem(code, params));

/**
 * The problem behind one of a Zod error's issues.
 * @param {{ message: string }} issue
 * @returns {import("./problems.js").Problem}
 */
export const readProblem = ({ message }) =>
    message.startsWith("{") ? JSON.parse(message) : { code: "notValid", params: {}, message };

/**
 * Zod's `error` option for a problem.
 * @param {string} code A key of `PROBLEM_MESSAGES`
 * @param {object} [params]
 */
export const failsWith = (code, params) => {
    const [required, invalid] = [encode("required"), encode(code, params)];
    return { error: ({ input }) => (input == null || input === "" ? required : invalid) };
};

const bounded = (string, max) =>
    string
        .refine((value) => value.length <= max || characterCount(value) <= max, failsWith("tooLong", { max }))
        .refine((value) => !UNSTORABLE.test(value), failsWith("badCharacters"))
        .meta({ maxLength: max });

const filled = (string) => string.refine((value) => tidyText(value) !== "", failsWith("required"));

const ANY_URL = z.url();
const isHttps = (value) => /^https:\/\/[^\s/?#@\\]+([/?#]\S*)?$/i.test(value) && ANY_URL.safeParse(value).success;

/** Text that may be empty, with its outer spaces removed. */
export const optionalText = (max) => bounded(z.string(failsWith("notText")).overwrite(tidyText), max);

/** Text of 1 to `max` characters, with its outer spaces removed. */
export const text = (max) => filled(optionalText(max));

/** Text of 1 to `max` characters, kept exactly as it was typed. */
export const verbatimText = (max) => filled(bounded(z.string(failsWith("notText")), max));

const blankAsNull = (schema) =>
    z.preprocess((value) => (typeof value === "string" && tidyText(value) === "" ? null : value), schema.nullable());

/** Lets a field be left out, null or blank, and makes all three null. */
export const orNull = (schema) => blankAsNull(schema).default(null);

/** Lets a field be null or blank, which clears it, or left out, which keeps what is stored. */
export const orKept = (schema) => blankAsNull(schema).optional();

/** One of `values`. */
export const choice = (values) => z.enum(values, failsWith("notChoice"));

/** A number from `min` to `max`. */
export const numberIn = (min, max) => z.number(failsWith("notInRange", { min, max })).min(min).max(max);

/** A whole number from `min` to `max`. */
export const wholeIn = (min, max) => z.int(failsWith("notWholeInRange", { min, max })).min(min).max(max);

export const flag = z.boolean(failsWith("notBoolean"));
export const id = z.guid(failsWith("notId")).toLowerCase();
export const date = z.iso.date(failsWith("notDate"));
export const instant = z.iso.datetime({ offset: true, ...failsWith("notInstant") });
export const month = z.string(failsWith("notMonth")).regex(/^(19|20)\d\d-(0[1-9]|1[0-2])$/);
export const phone = text(60).regex(/\d/, failsWith("notPhone"));
export const httpsUrl = text(MAX_URL_LENGTH).refine(isHttps, failsWith("notHttps"));

/** An https link, or the path that `POST /curator/images` gave. */
export const imageUrl = text(MAX_URL_LENGTH).refine(
    (value) => UPLOADED_IMAGE.test(value) || isHttps(value),
    failsWith("notHttps"),
);
