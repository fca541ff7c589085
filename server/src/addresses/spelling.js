import { foldText } from "../../../core/src/text.js";

// Registers keep old forms of these characters, and people type the common ones.
const RARE_FORMS = "舘脚峯双塩磘廍菓梹献舖邨厦濓羗犂坂庄恒卧裏衕褔墻巿温竪効灔";
const COMMON_FORMS = "館腳峰雙鹽窯部果檳獻鋪村廈濂羌犁板莊恆臥裡衖福牆市溫豎效灩";
const SIMPLIFIED_FORMS = "区县乡镇号邻楼东义兴园华湾";
const TRADITIONAL_FORMS = "區縣鄉鎮號鄰樓東義興園華灣";

const pairUp = (from, to) => [...from].map((character, index) => [character, to[index]]);
const VARIANTS = new Map([...pairUp(RARE_FORMS, COMMON_FORMS), ...pairUp(SIMPLIFIED_FORMS, TRADITIONAL_FORMS)]);
const VARIANT = new RegExp(`[${[...VARIANTS.keys()].join("")}]`, "g");
const HAS_RARE_FORM = new RegExp(`[${COMMON_FORMS}]`, "g");

const DIGITS = "〇一二三四五六七八九";
const UNITS = { 十: 10, 百: 100, 千: 1000 };

/** The characters that numbers are written in, for use inside a regular expression's brackets. */
export const NUMERALS = `${DIGITS}零十百千廿卅`;

const CHINESE_NUMBER = new RegExp(`[${NUMERALS}]+`, "g");

// Both 一二三 and 一百二十三 are 123.
const readChineseNumber = (written) => {
    const characters = [...written.replaceAll("零", "〇").replaceAll("廿", "二十").replaceAll("卅", "三十")];
    if (!characters.some((character) => character in UNITS)) return characters.map((c) => DIGITS.indexOf(c)).join("");
    let [total, digit] = [0, 0];
    for (const character of characters) {
        if (character in UNITS) [total, digit] = [total + (digit || 1) * UNITS[character], 0];
        else digit = DIGITS.indexOf(character);
    }
    return String(total + digit);
};

/**
 * An address without differences of width, case, dash or character form.
 * @param {string} text
 */
export const foldAddress = (text) =>
    foldText(text)
        .replace(VARIANT, (character) => VARIANTS.get(character))
        .replace(/[‐-―−─ー]/g, "-");

/**
 * Folded text with its numbers in digits and 之 as a dash, so that 二段 equals 2段 and 8之1 equals 8-1.
 * @param {string} folded
 */
export const inDigits = (folded) =>
    folded.replace(CHINESE_NUMBER, readChineseNumber).replace(/(?<=\d)[-之]+(?=\d)/g, "-");

/**
 * A street's name as files hold it that could not encode its rare characters: 公舘路 is 公?路 there.
 * @param {string} street
 */
export const withRareFormsLost = (street) =>
    Array.from(street.matchAll(HAS_RARE_FORM), ({ index }) => `${street.slice(0, index)}?${street.slice(index + 1)}`);

const RESPELLABLE = new RegExp(`[\\P{Script=Han}台${COMMON_FORMS}${TRADITIONAL_FORMS}]`, "u");

/**
 * The first characters of a street's name that every spelling of it holds. It may be empty.
 * @param {string} street As `readAddress` gives it
 */
export const unvaryingPart = (street) => street.split(RESPELLABLE).find(Boolean) ?? "";
