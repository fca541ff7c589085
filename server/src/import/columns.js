import { foldText } from "../../../core/src/text.js";
import { DAY_FIELDS, HEADER_NAMES } from "./headerNames.js";

const MAX_HEADER_LENGTH = 100;
// How surely a header names a field. Lower is surer; within a grade, the order of the names decides.
const GRADE = { part: 1000, vague: 2000, nested: 4000 };

const keyOf = (text) => text.replace(/[^\p{Letter}\p{Number}]/gu, "").replaceAll("坐標", "座標");

const HOURS_WORD = /^(營業時間|(opening)?hours)|(營業時間|時間|(opening)?hours)$/;
const OWNER_WORD = /^(店家|餐廳|商店|商家|門市|業者|所在|restaurant|store|shop|place)(?!id$)/;
const DAYS = new Set(
    [...Object.values(DAY_FIELDS), "平日 假日 週末 周末 weekdays weekends weekend"].join(" ").split(" "),
);
// 餐飲店家名稱 and "company address" end as the plain header does. Hours do not count, since what comes before limits them.
const ENDING = /(名稱|店名|地址|電話|經度|緯度|[xy]?座標[xy]?|address|phone|latitude|longitude)$/;

// X座標 is one half of a 座標.
const LATIN = /(?<!座標(?=[xy]))(?![xy]座標)[a-z\d]/g;
// The `id` in `channel.id` is not the row's, nor is a nested day or note.
const NEVER_NESTED = /Id$|^openDays$|^note$/;

const OF_SOMETHING_ELSE =
    /menu|dish|review|owner|author|user|parking|email|電子郵件|負責人|機關|單位|活動|圖片|照片|檔案/;

// 店名（必填）, "店名 Name", 店家聯絡電話 and 營業時間（週一） each hold a name that we know.
const partsOf = (header) => {
    const day = keyOf(header).replace(HOURS_WORD, "");
    if (day.length > 1 && DAYS.has(day)) return [day];
    // Hours for some days only must not be taken for those of every day.
    if (/[週周][一二三四五六日]|星期|平日|假日|[春夏秋冬淡旺]季/.test(header) && /時間/.test(header)) return [];
    const key = keyOf(header.replace(/[([【].*?[)\]】]/g, ""));
    return [key, key.replace(OWNER_WORD, ""), key.replace(LATIN, ""), key.replace(/(?<=hours)\d$/, "")];
};

const namesOf = (text) => {
    const [sure, vague = []] = text.split("|").map((names) => names.match(/\S+/g) ?? []);
    return new Map([
        ...vague.map((name, index) => [name, GRADE.vague + index]),
        ...sure.map((name, index) => [name, index]),
    ]);
};

const FIELDS = Object.fromEntries(
    Object.entries(HEADER_NAMES).map(([kind, fields]) => [
        kind,
        Object.entries(fields).map(([field, names]) => [field, namesOf(names)]),
    ]),
);

const matchesOf = (kind, header) => {
    if (header.length > MAX_HEADER_LENGTH) return [];
    const folded = foldText(header);
    const parts = partsOf(folded);
    const whole = keyOf(folded);
    const leaf = OF_SOMETHING_ELSE.test(folded)
        ? undefined
        : (folded.match(/\.([^.]+)$/)?.[1] ?? whole.match(ENDING)?.[0]);
    return FIELDS[kind].flatMap(([field, names], order) => {
        const rank = Math.min(
            names.get(whole) ?? Infinity,
            ...parts.map((part) => GRADE.part + (names.get(part) ?? Infinity)),
            NEVER_NESTED.test(field) ? Infinity : GRADE.nested + (names.get(keyOf(leaf ?? "")) ?? Infinity),
        );
        return rank < Infinity ? [{ field, rank, order }] : [];
    });
};

/**
 * Which columns hold which fields. A field may have several, best first, of which a row uses the first that is filled.
 * @param {keyof typeof HEADER_NAMES} kind
 * @param {string[]} headers
 * @returns {Record<string, number[]>}
 */
export const mapColumns = (kind, headers) => {
    const gradeOf = ({ rank }) => Math.floor(rank / GRADE.part);
    const matches = headers
        .flatMap((header, column) => matchesOf(kind, header).map((match) => ({ ...match, column })))
        .sort((a, b) => gradeOf(a) - gradeOf(b) || a.order - b.order || a.rank - b.rank);
    const [columns, taken] = [{}, new Set()];
    for (const { field, rank, column } of matches) {
        if (taken.has(column) || (columns[field] && rank >= GRADE.vague)) continue;
        (columns[field] ??= []).push(column);
        taken.add(column);
    }
    return columns;
};

/**
 * What the readers of formats need to know about a kind's headers.
 * @param {keyof typeof HEADER_NAMES} kind
 */
export const headerRules = (kind) => ({
    scoreHeaders: (headers) => {
        const columns = mapColumns(kind, headers);
        return columns.name ? Object.keys(columns).length : 0;
    },
    isKnownHeader: (header) => matchesOf(kind, header).length > 0,
});
