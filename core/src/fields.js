import * as z from "zod";
import { problemMessage } from "./problems.js";
import { characterCount, tidyText } from "./text.js";

const MAX_URL_LENGTH = 2000;
const UPLOADED_IMAGE = /^\/images\/[\w-]+\.\w+$/;
// PostgreSQL refuses NUL, and half a surrogate pair cannot be stored as UTF-8.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

// Zod compiles its checks with `new Function` where it can. The web app's content security policy forbids even trying.
if ("window" in globalThis) z.config({ jitless: true });

const problemsByMessage = new Map();

const message = (problem, values) => {
    const described = { problem, ...values };
    const english = problemMessage(described);
    problemsByMessage.set(english, described);
    return english;
};

/**
 * The key and values behind a field message from these schemas, so that a form can translate it.
 * @param {string} english
 * @returns {{ problem: string, min?: number, max?: number } | undefined}
 */
export const problemOf = (english) => problemsByMessage.get(english);

/**
 * Zod's `error` option for a problem.
 * @param {string} problem A key of `PROBLEM_MESSAGES`
 * @param {{ min?: number, max?: number }} [values]
 */
export const failsWith = (problem, values) => {
    const [required, invalid] = [message("required"), message(problem, values)];
    return { error: ({ input }) => (input == null || input === "" ? required : invalid) };
};

const bounded = (string, max) =>
    string
        .refine((value) => value.length <= max || characterCount(value) <= max, failsWith("tooLong", { max }))
        .refine((value) => !UNSTORABLE.test(value), failsWith("badCharacters"))
        .meta({ maxLength: max });

const filled = (string) => string.refine((value) => tidyText(value) !== "", { error: message("required") });

const isHttps = (value) => /^https:\/\/[^\s/?#@\\]+([/?#]\S*)?$/i.test(value) && z.url().safeParse(value).success;

/** Text that may be empty, with its outer spaces removed. */
export const optionalText = (max) => bounded(z.string(failsWith("notText")).overwrite(tidyText), max);

/** Text of 1 to `max` characters, with its outer spaces removed. */
export const text = (max) => filled(optionalText(max));

/** Text of 1 to `max` characters, kept exactly as it was typed. */
export const verbatimText = (max) => filled(bounded(z.string(failsWith("notText")), max));

/** Lets a field be left out, null or blank, and makes all three null. */
export const orNull = (schema) =>
    z
        .preprocess((value) => (typeof value === "string" && tidyText(value) === "" ? null : value), schema.nullable())
        .default(null);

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
