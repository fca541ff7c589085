import { countiesNamed } from "../../../../core/src/counties.js";
import { districtsNamed } from "../../addresses/districts.js";
import { findCuisineInName } from "../cells/cuisines.js";

// What a piece of a description is, by its words. Every text here has half-width digits and signs.

const CLOCK = String.raw`(?:[0-2]? ?\d ?[:.點時] ?(?:[0-5] ?\d|半)?分?|(?:[01]\d|2[0-4]|\d)[0-5][05](?!\d)|\d{1,2}(?= ?[ap]\.?m))`;
const DASH = "[-~–—〜至到]+|to";
const TIME_RANGE = new RegExp(
    String.raw`(?<![\d$/])${CLOCK} ?(?:[ap]\.?m\.?)? ?(?:(?:${DASH}) ?(?:[凌清早中下晚傍隔次翌][晨上午晚日天] ?|[ap]m ?)*(?:${CLOCK}(?! ?[元塊年人])|[售賣]完)|(?:起|開[賣始])?[,( ]*[售賣]完)|24 ?(?:小時|h(?:ou)?rs?\b|h\b)`,
    "i",
);
const HOURS_WITHOUT_RANGE = /[公店定排]休|無休|[一二三四五六日天]\)? ?休|休[週周]|不定期?休|closed|day off|營業[到至]/i;
const HOURS_WORDS =
    /[\d\s\p{P}\p{S}]|營業|時間|時段|供應|開[放始賣店]|打烊|最[後晚]|[點供出]餐|收客|入[場店]|[售賣]完|為止|提早|即止|[公店排]?休[息假]?|不?固?定期?|全[年天]|國定|例?假|[平每單雙隔]|[週周]末?|星期|禮拜|[一二三四五六日天月號]|[早午晚]餐|[早中上下午晚凌清晨傍]|宵夜|小時|[點時分半至到起及和與無僅只約]|限定|預約制?|\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|[ap]\.?m|\b(?:open|closed?|daily|on|to|and|last|order|hours?|hrs?|h|l\.?o)\b/giu;
const HOURS_HINT = /\d:\d\d|[週周][一二三四五六日末]|星期|[平假]日|[售賣]完|[午晚]餐$|\b(mon|tue|wed|thu|fri|sat|sun)/i;
const MAX_OTHER_LETTERS = 6;

const countOtherLetters = (text) =>
    text
        .replace(/\([^()]*\)/g, "")
        .replace(HOURS_WORDS, "")
        .replace(/[a-z]+/gi, "xx").length;

/** @param {string} text */
export const hasTimeRange = (text) => TIME_RANGE.test(text);

/** Where a text's first range of times starts, or -1. */
export const findTimeRange = (text) => text.search(TIME_RANGE);

/** Whether a text is opening hours or days off, with few other words. */
export const isHours = (text) =>
    hasTimeRange(text)
        ? countOtherLetters(text) <= MAX_OTHER_LETTERS
        : HOURS_WITHOUT_RANGE.test(text) && countOtherLetters(text) <= MAX_OTHER_LETTERS / 2;

/** Where a sentence that began with hours goes on to something else, or undefined. */
export const findChatter = (text) =>
    [...text.matchAll(/[,。!][^,。!]*/g)].find(
        ({ 0: clause, index }) =>
            hasTimeRange(text.slice(0, index)) &&
            !/[\d休公售賣]/.test(clause) &&
            countOtherLetters(clause) > MAX_OTHER_LETTERS,
    )?.index;

/** Whether a text would belong to hours beside it, as 週一至週五 and 最後點餐 20:30 do. */
export const isPartOfHours = (text) => HOURS_HINT.test(text) && countOtherLetters(text) <= 1;

const SENTENCE =
    /[,;!?…]|。(?![a-z])|\.\.|[的了]$|[嗎呢啦喔唷哦耶欸誒囉]$|真的|今天|這[家間次集是裡個道碗]|本[片集]|我們|你們|可以|記得|歡迎|謝謝|感謝|訂閱|追蹤|按讚|分享|留言|合作|影片|頻道|只要|不[用收限能會要]|每次|居然|竟然|結果|沒有|還有|都是|因為|但是|用餐時間|\d ?分鐘|捷運|出口|停車|步行|\b(?:subscribe|follow|thanks?|please)\b/i;
const PRAISE = /[超很太最][好讚強愛推多大級]|好[吃喝]到|一定|就是|大家|必[點吃]|推薦/;
// 我們的食堂 has a sentence's words, but is short and ends as a name does.
const SHOP_NAME_ONLY = /^(?!這|今天)\p{Letter}{2,7}(?:[店館屋坊舖鋪堂]|餐廳|廚房|咖啡)$/u;
const PRICE = /\$|nt ?\d|\d ?[元塊折%]/i;
const MAX_NAME_WIDTH = 48;

/** @param {string} text */
export const hasPraise = (text) => PRAISE.test(text);

/**
 * Whether a text could be a name: short, and no sentence or price.
 * @param {string} text
 * @param {{ isSetApart?: boolean }} [options] Whether it is set apart, so that 超級 or 必吃 may be part of a name
 */
export const couldBeName = (text, { isSetApart = false } = {}) =>
    (isSetApart || !hasPraise(text)) &&
    /\p{Letter}.|.\p{Letter}|\p{Script=Han}/u.test(text) &&
    text.replace(/\P{ASCII}/gu, "xx").length <= MAX_NAME_WIDTH &&
    (!SENTENCE.test(text) || (isSetApart && SHOP_NAME_ONLY.test(text))) &&
    !PRICE.test(text) &&
    !/[#@]/.test(text);

const HEADING =
    /^(?:本集|本次|今日|本日|影片中?)?(?:店家|店[舖鋪]|餐廳|美食|商家|詳細|相關|更多)?(?:資訊|資料|名單|清單|介紹|一覽|地圖)$|^(?:本?店家?|餐廳|地[址點]|位置|時間軸|章節|目錄|(?:shop |store |restaurant )?info(?:rmation)?|chapters?|timestamps?)$/i;

/** Whether a text only announces what follows, as 店家資訊 does. */
export const isHeading = (text) => HEADING.test(text);

/** Whether a word is a county or a district, with or without its 市 or 區. */
const isAreaName = (word) => {
    const split = countiesNamed(word.slice(0, 2)).length > 0 ? word.replace(/^..[市縣]?/, "") : word;
    return (
        countiesNamed(word).length > 0 ||
        [split, `${split}區`].some((name) => name.length > 1 && districtsNamed(name).length > 0)
    );
};

const SHOP_ENDING =
    /(?:[店館屋坊舖鋪堂軒閣亭苑居家攤記號樓室所園]|餐廳|小吃|廚房|私廚|料理|restaurant|kitchen|bistro|house)$/i;

/** Whether a name says that it is a shop, or what it sells. */
export const soundsLikeShop = (name) => SHOP_ENDING.test(name) || findCuisineInName(name) !== undefined;

/** Whether a text names only where the shops are: 台南 · 安平, or a street with no number. */
export const isArea = (text) => {
    const [first = "", ...others] = text.split(/[\s·•・‧|/,-]+/).filter(Boolean);
    if (/^..[市縣].{1,3}[區鄉鎮市]/.test(text) && isAreaName(text.slice(0, 3))) return true;
    const isWithinArea = (word) =>
        /(?:百貨|[飯酒]店|[夜市商][市場圈]|站)$/.test(word) || (word.length <= 5 && !soundsLikeShop(word));
    return isAreaName(first.replace(/美食$/, "")) && others.every(isWithinArea);
};

const TOPIC =
    /美食|小吃$|推薦|必吃|吃播|大胃王|大食|吃到飽|挑戰|評比|開箱|探店|食記|日常|旅[遊行]|景點|夜市|[台臺]灣|^宵夜$|^(?:vlog|shorts?|ep ?\d*|4k|asmr|mukbang|buffet|foodie|yummy|sub|cc)$|food|challenge|all you can|taiwan|taipei/i;

/** Whether a word or a hashtag tells what a video is about, and so names no shop. */
export const isTopic = (word) => (TOPIC.test(word) && !/^.{2,}[^地統灣板市]小吃$/.test(word)) || isAreaName(word);
