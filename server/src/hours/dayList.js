import { foldText } from "../../../core/src/text.js";

const MAX_LENGTH = 60;
const CHINESE_DAYS = "一二三四五六日";
const ENGLISH_DAYS = ["mo", "tu", "we", "th", "fr", "sa", "su"];
const ENGLISH_DAY =
    /(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:days?)?\.?|\b(?:mo|tu|we|th|fr|sa|su)\b/g;

/**
 * The days that a header or a key names and nothing else, such as 週一至週五, 週六日 or Mon-Fri. Monday is 0.
 * @param {string} text
 * @returns {number[] | undefined}
 */
export const readDayList = (text) => {
    if (text.length > MAX_LENGTH) return undefined;
    const days = foldText(text)
        .replace(ENGLISH_DAY, (name) => CHINESE_DAYS[ENGLISH_DAYS.indexOf(name.slice(0, 2))])
        .replace(/(?:[週周]|星期|禮拜)天/g, "日")
        .replace(/[~〜–—至到]|through|thru|to/g, "-")
        .replace(/[週周]|星期|禮拜|and|[\s_,、/&和及與]/g, "");
    if (!/^(?:[一二三四五六日](?:-[一二三四五六日])?)+$/.test(days)) return undefined;
    return [...days.matchAll(/(.)(?:-(.))?/g)].flatMap(([, first, last = first]) => {
        const [from, to] = [CHINESE_DAYS.indexOf(first), CHINESE_DAYS.indexOf(last)];
        return Array.from({ length: ((to - from + 7) % 7) + 1 }, (_, step) => (from + step) % 7);
    });
};
