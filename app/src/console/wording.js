import { PROBLEM_MESSAGES } from "@foodmap/core/problems";
import en from "../i18n/en/console";
import enGeography from "../i18n/en/geography";
import enHoursQueue from "../i18n/en/hoursQueue";
import enSources from "../i18n/en/sources";
import enVideoPaste from "../i18n/en/videoPaste";
import i18n from "../i18n/i18n";
import { priceBand, priceSigns } from "../i18n/filterText";
import zh from "../i18n/zh/console";
import zhGeography from "../i18n/zh/geography";
import zhHoursQueue from "../i18n/zh/hoursQueue";
import zhProblems from "../i18n/zh/problems";
import zhSources from "../i18n/zh/sources";
import zhVideoPaste from "../i18n/zh/videoPaste";

/** Adds the console's texts, which diners never download. */
export const addConsoleTexts = () => {
    for (const [language, texts] of Object.entries({ en, zh })) i18n.addResourceBundle(language, "console", texts);
    i18n.addResourceBundle("en", "geography", enGeography);
    i18n.addResourceBundle("zh", "geography", zhGeography);
    i18n.addResourceBundle("en", "hoursQueue", enHoursQueue);
    i18n.addResourceBundle("zh", "hoursQueue", zhHoursQueue);
    i18n.addResourceBundle("en", "sources", enSources);
    i18n.addResourceBundle("zh", "sources", zhSources);
    i18n.addResourceBundle("en", "videoPaste", enVideoPaste);
    i18n.addResourceBundle("zh", "videoPaste", zhVideoPaste);
    i18n.addResourceBundle("en", "problems", PROBLEM_MESSAGES);
    i18n.addResourceBundle("zh", "problems", zhProblems);
};

/** One of the importer's sentences, without the command-line option that it may name. */
export const importerText = (sentence) => sentence.replace(/ \(--[^()]+\)/g, "");

const paramText = (t, param) => {
    if (Array.isArray(param)) return param.map((each) => paramText(t, each)).join(t("console:listSeparator"));
    return param?.code ? problemText(t, param) : (param?.[i18n.language] ?? param);
};

/**
 * A problem in the curator's language. One whose code is not known here keeps its English message.
 * @param {import("i18next").TFunction} t
 * @param {{ code: string, params?: object, message?: string }} [problem]
 */
export const problemText = (t, problem) => {
    if (!problem || !i18n.exists(`problems:${problem.code}`)) return problem?.message;
    const params = Object.entries(problem.params ?? {}).map(([name, param]) => [name, paramText(t, param)]);
    return t(`problems:${problem.code}`, { replace: Object.fromEntries(params) });
};

/**
 * The problem of each field that a failed request names.
 * @param {import("../data/api").ApiError | null} [error]
 */
export const readFieldProblems = (error) =>
    Object.fromEntries(
        Object.entries(error?.fields ?? {}).map(([name, message]) => [
            name,
            { ...error.params?.fields?.[name], message },
        ]),
    );

/**
 * Why something failed, in a sentence.
 * @param {import("i18next").TFunction} t
 * @param {import("../data/api").ApiError | Error} error
 */
export const errorText = (t, error) => {
    const { kind, code, params } = error;
    if (!kind) return t("console:errors.device");
    if (kind === "notFound") return t("common:errors.notFound");
    const { file } = readFieldProblems(error);
    if (file) return importerText(problemText(t, file));
    return problemText(t, { code: params?.cause ?? code, params }) ?? t(`common:errors.${kind}`);
};

/**
 * The name of one of a choice field's options.
 * @param {import("i18next").TFunction} t
 * @param {string} name The field's
 * @param {string | number} value
 */
export const optionText = (t, name, value) => {
    if (name === "priceLevel") return `${priceSigns(value)} · ${priceBand(t, value)}`;
    return t(`${name === "closure" ? "sources" : "common"}:${name}.${value}`);
};
