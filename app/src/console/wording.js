import { problemOf } from "@foodmap/core/fields";
import { PROBLEM_MESSAGES } from "@foodmap/core/problems";
import en from "../i18n/en/console";
import i18n from "../i18n/i18n";
import { priceBand, priceSigns } from "../i18n/filterText";
import zh from "../i18n/zh/console";

const PROBLEMS_BY_MESSAGE = new Map(Object.entries(PROBLEM_MESSAGES).map(([problem, text]) => [text, { problem }]));

/** Adds the console's texts, which diners never download. */
export const addConsoleTexts = () => {
    for (const [language, texts] of Object.entries({ en, zh })) i18n.addResourceBundle(language, "console", texts);
};

/** One of the importer's sentences, without the command-line option that it may name. */
export const importerText = (sentence) => sentence.replace(/ \(--[\w-]+\)/g, "");

/**
 * A field's English message, from a schema or from the server, in the curator's language.
 * @param {import("i18next").TFunction} t
 * @param {string} [english]
 */
export const problemText = (t, english) => {
    const { problem, ...values } = problemOf(english) ?? PROBLEMS_BY_MESSAGE.get(english) ?? {};
    return problem ? t(`console:problems.${problem}`, values) : english;
};

/**
 * Why something failed, in a sentence.
 * @param {import("i18next").TFunction} t
 * @param {Error & { kind?: string, code?: string, fields?: Record<string, string> }} error
 */
export const errorText = (t, { kind, code, fields }) => {
    if (!kind) return t("console:errors.device");
    if (fields?.file) return importerText(problemText(t, fields.file));
    return t([`console:errors.${code}`, `common:errors.${kind}`]);
};

/**
 * The name of one of a choice field's options.
 * @param {import("i18next").TFunction} t
 * @param {string} name The field's
 * @param {string | number} value
 */
export const optionText = (t, name, value) =>
    name === "priceLevel" ? `${priceSigns(value)} · ${priceBand(t, value)}` : t(`common:${name}.${value}`);
