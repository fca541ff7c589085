import { foldText } from "../../../core/src/text.js";
import { readDayList } from "../hours/dayList.js";
import { DAY_FIELDS, HEADER_NAMES } from "./headerNames.js";

const MAX_HEADER_LENGTH = 100;

/** How surely a header names a field. Lower is surer; within a grade, the order of the names decides. */
export const GRADE = { part: 1000, vague: 2000, ending: 4000 };

const toKey = (text) => text.replace(/[^\p{Letter}\p{Number}]/gu, "").replaceAll("坐標", "座標");

// "px_wgs84", "regularOpeningHours" and "店名Name" fall into their words.
const splitWords = (header) =>
    foldText(header.replace(/([a-z])([A-Z])/g, "$1 $2"))
        .replace(/wgs ?84|epsg:? ?4326/g, " ")
        .match(/[a-z]+|\d+|[^\P{Letter}a-z]+/gu) ?? [];

// Words that say how a value is written, and not what it is.
const NEUTRAL_WORD =
    /^(gps|geo|deg|degrees?|decimal|dd|84|zh|tw|cht|hant|text|txt|value|str|info|main|primary|full|regular|usual|normal|poi)$/;
const OWNER_WORD = /^(店家|餐廳|商店|商家|門市|業者|所在|目前|一般|正常|固定|restaurant|store|shop|place)(?!id$)/;
const HOURS_WORD = /營業時[間段]|開放時間|時間|時段|(?:(?:opening|business|open)[ _]?)?hours/g;
const BRACKETS = /[([【].*?[)\]】]/g;
const PUBLIC_HOLIDAYS = /[及和與、/&]?(?:國定|例)?假日$/;
// X座標 is one half of a 座標.
const LATIN = /(?<!座標(?=[xy]))(?![xy]座標)[a-z\d]/g;

// What a header ends in says what it holds. Hours are not among these, since what comes before them limits them.
const ENDINGS = Object.entries({
    名稱: /名稱?$|name$/,
    address: /[地住店]址$|address$| addr$/,
    phone: /電話(號碼)?$|phone$| tel$/,
    公休日: /[公店定]休|休[息假業]日|(closed?|closing|rest) days?|days? off|weekly (holidays?|off)/,
    lat: /^(?!.*(經|lo?ng|lon\b)).*(緯度|latitude|\blat\b)/,
    lng: /^(?!.*(緯|lat)).*(經度|longitude|\b(lng|lon)\b)/,
});
const COORDINATE_ENDING = /[xy]?座標[xy]?$/;
const NAME_OF_SOMETHING_ELSE =
    /(縣市?|城市|[區鄉鎮村里路街站姓菜排報簽別檔類獎人]|類別|獎項|影片|頻道|地圖|清單|英文|(city|county|town|district|area|region|road|street|station|file|type|category|class|first|last|nick|contact|video|channel|award|guide|list|map|sheet|en) ?)(名稱?|name)$/;
const OF_SOMETHING_ELSE =
    /thumbnail|menu|dish|review|owner|author|user|parking|hotel|nearby|photo|email|viewport|bounds|bbox|layer|style|umap|popular|happy|delivery|secondary|special|電子郵件|負責人|機關|單位|活動|圖片|照片|檔案|圖層|停車|附近|菜單/;
// This week's hours may hold a holiday, so they count only when the file has no regular ones.
const ONE_WEEK = /^(current|this ?week|本週|本周)/;
// The `id` in `channel.id` is not the row's, nor is a nested day or note.
const NEVER_BY_ENDING = /Id$|^openDays$|^note$/;

const DAYS = Object.keys(DAY_FIELDS);

const readNames = (text) => {
    const [sure, vague = []] = text.split("|").map((names) => names.match(/\S+/g) ?? []);
    return new Map([
        ...vague.map((name, index) => [name, GRADE.vague + index]),
        ...sure.map((name, index) => [name, index]),
    ]);
};

const FIELDS = Object.fromEntries(
    Object.entries(HEADER_NAMES).map(([kind, fields]) => [
        kind,
        Object.entries(fields).map(([field, names]) => [field, readNames(names)]),
    ]),
);

const isAboutSomethingElse = (header) => OF_SOMETHING_ELSE.test(foldText(header));

// 營業時間（週一至週五）, "hours.Sat/Sun" and 週一(午) hold the hours of some days.
const findDayFields = (folded) => {
    const text = folded.replace(/^.*\.(?=[^.\s]{2})/, "").replace(HOURS_WORD, "");
    const forms = [text.replace(/[()[\]【】:]/g, ""), text.replace(BRACKETS, "")].map((form) =>
        form.replace(/^[\s_-]+|[\s_-]+$/g, ""),
    );
    for (const form of forms.filter(({ length }) => length > 1)) {
        const days = readDayList(form.replace(PUBLIC_HOLIDAYS, ""));
        if (days) return [...days.map((day) => DAYS[day]), ...(PUBLIC_HOLIDAYS.test(form) ? ["publicHolidays"] : [])];
    }
    return [];
};

// 店名（必填）, "店名 Name", 店家聯絡電話 and "px_wgs84" each hold a name that we know.
const findParts = (header) => {
    const folded = foldText(header);
    const part = toKey(folded.replace(HOURS_WORD, ""));
    if (/^([平假]日|[週周]末|[夏冬]季|summer|winter|week(days|ends?))$/.test(part)) return [part];
    // Hours for some days only must not be taken for those of every day.
    if (/[週周][一二三四五六日]|星期|平日|假日|[春夏秋冬淡旺]季/.test(folded) && /時間/.test(folded)) return [];
    const words = splitWords(header.normalize("NFKC").replace(BRACKETS, ""));
    const key = toKey(words.filter((word) => !NEUTRAL_WORD.test(word)).join(""));
    const plain = toKey(folded.replace(BRACKETS, ""));
    return [plain, key, key.replace(OWNER_WORD, ""), key.replace(LATIN, ""), key.replace(/(?<=hours|time)\d$/, "")];
};

const findEndings = (header) => {
    if (isAboutSomethingElse(header)) return [];
    const words = splitWords(header).filter((word) => !NEUTRAL_WORD.test(word));
    const text = words.join(" ");
    const endings = NAME_OF_SOMETHING_ELSE.test(text) ? [] : ENDINGS.filter(([, pattern]) => pattern.test(text));
    const leaf = NAME_OF_SOMETHING_ELSE.test(text) ? "" : (foldText(header).match(/\.([^.]+)$/)?.[1] ?? "");
    return [toKey(leaf), toKey(text).match(COORDINATE_ENDING)?.[0], ...endings.map(([name]) => name)];
};

const matchNames = (kind, header) => {
    const dayFields = isAboutSomethingElse(header) ? [] : findDayFields(foldText(header));
    const [whole, parts, endings] = [toKey(foldText(header)), findParts(header), findEndings(header)];
    return FIELDS[kind].flatMap(([field, names], order) => {
        const best = (keys) => Math.min(...keys.map((key) => names.get(key) ?? Infinity));
        const rank = Math.min(
            dayFields.includes(field) ? GRADE.part + dayFields.length : Infinity,
            names.get(whole) ?? Infinity,
            GRADE.part + best(parts),
            NEVER_BY_ENDING.test(field) ? Infinity : GRADE.ending + best(endings),
        );
        return rank < Infinity ? [{ field, rank, order, dayCount: dayFields.length }] : [];
    });
};

/**
 * The fields that a header could name, by its words alone.
 * @param {keyof typeof HEADER_NAMES} kind
 * @param {string} header
 * @returns {{ field: string, rank: number, order: number, dayCount: number }[]} `dayCount` is how many days it names
 */
export const matchHeader = (kind, header) => {
    if (header.length > MAX_HEADER_LENGTH) return [];
    if (!ONE_WEEK.test(foldText(header))) return matchNames(kind, header);
    return matchNames(kind, foldText(header).replace(ONE_WEEK, ""))
        .filter(({ field }) => field === "hours")
        .map((match) => ({ ...match, rank: 2 * GRADE.ending + match.rank }));
};
