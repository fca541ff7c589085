import { nameKey } from "../places/names.js";

const HAN = /\p{Script=Han}/u;
const LATIN_RUN = /[\p{Script=Latin}\d][\p{Script=Latin}\p{Mark}\d\s'’&.,+-]*/gu;
const BRACKETED = /[(（[【][^)）\]】]*[)）\]】]/g;

/** A name that has no Chinese, or the Latin half of a bilingual one: Le Palais in 頤宮中餐廳 Le Palais. */
const readEnglishName = (name) => {
    if (!HAN.test(name)) return /\p{Script=Latin}/u.test(name) ? name : undefined;
    const runs = name.replace(BRACKETED, " ").match(LATIN_RUN) ?? [];
    const words = runs.filter((run) => /\p{Script=Latin}{3}/u.test(run));
    return words.length === 1 ? words[0].replace(/[\s,&+-]+$/, "") : undefined;
};

const chooseEnglishName = (survivor, loser) => {
    const english = survivor.nameEn ?? loser.nameEn;
    if (english || readEnglishName(survivor.name)) return english;
    return readEnglishName(loser.name) ?? null;
};

/**
 * The fields of the restaurant that survives a merge: its own, and the other's where it has none.
 * @param {object} survivor
 * @param {object} loser
 */
export const combineFields = (survivor, loser) => {
    const nameEn = chooseEnglishName(survivor, loser);
    const seen = new Set([survivor.name, nameEn].filter(Boolean).map(nameKey));
    const names = [...survivor.otherNames, loser.name, loser.nameEn, ...loser.otherNames].filter(Boolean);
    return {
        nameEn,
        otherNames: names.filter((name) => !seen.has(nameKey(name)) && seen.add(nameKey(name))),
        imageUrl: survivor.imageUrl ?? loser.imageUrl,
        cuisine: survivor.cuisine === "other" ? loser.cuisine : survivor.cuisine,
        awardOnly: loser.awardOnly === false ? false : survivor.awardOnly && loser.awardOnly,
        publishesWithEdition: survivor.publishesWithEdition && loser.publishesWithEdition,
    };
};
