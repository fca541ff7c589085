import {
    allOf,
    anyOf,
    EVERY_DAY,
    halfYear,
    HOLIDAY,
    LONG_WEEKEND,
    lunarYearly,
    monthDays,
    NEW_YEAR,
    nthInMonth,
    SOME_DAYS,
    someOf,
    weekdays,
    WEEKEND,
    workdays,
    WORKING_WEEK,
    yearly,
} from "../selectors.js";
import { words } from "./words.js";

const WEEK = "{週|星期|禮拜}";
const ENGLISH_DAYS = [
    "mo, mon, monday{s|}",
    "tu, tue{s|}, tuesday{s|}",
    "wed{s|}, wednesday{s|}",
    "th, thu{r|rs|}, thursday{s|}",
    "fr, fri, friday{s|}",
    "sa, sat, saturday{s|}",
    "su, sun, sunday{s|}",
];
const ENGLISH_MONTHS = `jan{uary|} feb{ruary|} mar{ch|} apr{il|} may jun{e|} jul{y|} aug{ust|} sep{t|tember|}
    oct{ober|} nov{ember|} dec{ember|}`.split(/\s+/);

const DRAGON_BOAT = lunarYearly(505);
const MID_AUTUMN = lunarYearly(815);
const SUMMER_BREAK = yearly(701, 831);
const WINTER_BREAK = someOf(yearly(120, 225));
const DATES = Array.from({ length: 31 }, (_, index) => index + 1);

const everyOtherMonth = (first) =>
    anyOf(...[0, 2, 4, 6, 8, 10].map((step) => yearly((first + step) * 100 + 1, (first + step) * 100 + 31)));

const days = (phrases, ...selectors) => words("days", phrases, { selectors });
const season = (phrases, selector) => words("season", phrases, { selectors: [{ ...selector, isNamed: true }] });
const qualifier = (phrases, selector) => words("qualifier", phrases, { selectors: [selector] });

/** The words that days and dates are made of. */
const DAY_WORDS = [
    // 每週一天 is one day a week, not every Monday.
    ...[..."一二三四五六日"].flatMap((name, value) => [
        ...words("weekday", `${WEEK}{| }${name}, {${WEEK}|}(${name})`, { value, notBefore: /天(?!氣)|次/y }),
        ...words("weekday", `{${WEEK}|w}${value + 1}`, { value, notBefore: /[\d:點]/y }),
        ...words("weekday", `${ENGLISH_DAYS[value]}, ${"月火水木金土日"[value]}曜{日|}`, { value }),
    ]),
    ...words("weekday", `${WEEK}{天|七}, 主日`, { value: 6 }),
    ...[..."一二三四五六"].flatMap((name, value) => words("weekday", `拜${name}`, { value })),
    ...words("weekday", "we", { value: 2, notBefore: /'| (?!off|close)[a-z]/y }),
    ...words("week", `${WEEK}, week{s|}`),
    ...words("dayMark", "日"),
    ...words("dayCount", "天, 次, day{s|}"),
    ...words("every", "每{逢|個|}, every, each"),
    ...words("upon", "逢", { notBefore: /(?!\d\d?(?:[、,]\d\d?){0,3} ?[公店]?休)/y }),

    ...days("每{日|天|一天}, 天天, 全週, 平{日|}假日, 一週七天, daily, every{ |}day, 7 days a week", EVERY_DAY),
    ...days("平{常| |}日, 平{時|常}, 週間, 非{例|}假日, {工作|上班}日, weekday{s|}, m{-|~}f", workdays(WORKING_WEEK)),
    ...days("小週末", someOf(weekdays(1 << 2)), someOf(weekdays(1 << 4))),
    ...days("週{末|未}, 雙休日, weekend{s|}", weekdays(WEEKEND)),
    ...days(
        "{例|例休|星期|週休|節|國定例|放}假日, 假{ |}日, 例假, 假期, {見|逢}紅{字|}, 紅{字|字日|日|日子}",
        weekdays(WEEKEND),
        HOLIDAY,
    ),
    ...days("國{定|訂}{假|節}日, 國{定|}假, 公眾假期, 節{日|慶}, ph, {public |national |}holiday{s|}", HOLIDAY),
    ...days("{國定|}連假, {國定|}連續假{日|期}, long weekend{s|}", LONG_WEEKEND),

    ...words("newYear", "{農曆|}{過年|春節|新年|年節}{假期|連假|}, 農曆年, 年假, {chinese|lunar} new year, cny", {
        selectors: [NEW_YEAR],
    }),
    ...words("firstMonth", "大年, 正月"),
    ...words("firstMonth", "年", { notBefore: /[^初]|$/y }),
    ...words("eve", "除夕{夜|}, {大|}年三十", { value: 0 }),
    ...words("eve", "小年夜", { value: -1 }),
    ...days("元宵{節|}", lunarYearly(115)),
    ...days("端午{節|}", DRAGON_BOAT),
    ...days("中元{節|}", lunarYearly(715)),
    ...days("中秋{節|}", MID_AUTUMN),
    ...days("三{大|}節, 逢年過節", NEW_YEAR, DRAGON_BOAT, MID_AUTUMN),
    ...days("元旦", yearly(101)),
    ...days("清明{節|}", someOf(yearly(404, 405))),
    ...days("勞動{節|}", yearly(501)),
    ...days("母親節", allOf(yearly(501, 531), weekdays(1 << 6), nthInMonth([2]))),
    ...days("父親節", yearly(808)),
    ...days("國慶{日|}, 雙十節", yearly(1010)),
    ...days("冬至", someOf(yearly(1221, 1222))),
    ...days("{聖|耶}誕節, christmas", yearly(1225)),
    ...days("跨年{夜|}", yearly(1231)),

    ...season("{春|}夏{季|天|日|令|}, summer", halfYear(true)),
    ...season("{秋|}冬{季|天|日|令|}, winter", halfYear(false)),
    ...season("春{季|天}", someOf(yearly(201, 531))),
    ...season("秋{季|天}", someOf(yearly(901, 1130))),
    ...season("暑{假|期}", SUMMER_BREAK),
    ...season("寒假", WINTER_BREAK),
    ...season("寒暑假", anyOf(SUMMER_BREAK, WINTER_BREAK)),
    ...season("{單|單數|奇數}月{份|}", everyOtherMonth(1)),
    ...season("{雙|雙數|偶數}月{份|}", everyOtherMonth(2)),
    ...season("{旺|淡|產|雨}季", SOME_DAYS),
    ...words("otherDays", "其{他|它|餘}{日|天|日子|}, other days"),
    ...words("otherSeasons", "其{他|它|餘}{月份|季節}, 非{寒|}暑假"),

    ...words("relativeDay", "今{日|天}, 本日, today", { from: 0, to: 0 }),
    ...words("relativeDay", "明{日|天}, tomorrow", { from: 1, to: 1 }),
    // Weeks are counted from Monday or from Sunday, so these take in both.
    ...words("relativeDay", `{本|這|這個}${WEEK}, this week`, { from: -6, to: 7, isWeek: true }),
    ...words("relativeDay", `下{個|}${WEEK}, next week`, { from: 1, to: 14, isWeek: true }),
    ...words("thisMonth", "{本|這個}月{份|}"),
    ...words("everyYear", "每年, every year, annually"),
    ...words("nextYear", "{隔|翌|次|明}年"),

    ...words("lunar", "農曆, 陰曆, 舊曆"),
    ...words("monthly", "每{個|}月{份|}, {of |}{the|every|each} month, monthly"),
    ...words("month", "月{份|}"),
    ...ENGLISH_MONTHS.flatMap((name, index) => words("monthName", name, { value: index + 1 })),
    ...words("monthName", "元月{份|}", { value: 1 }),
    ...words("monthPart", "上旬", { value: [1, 10] }),
    ...words("monthPart", "中旬", { value: [11, 20] }),
    ...words("monthPart", "下旬, 底, 尾, 末", { value: [21, 31] }),
    ...words("first", "初", { value: [1, 10] }),
    ...words("dateMark", "號"),
    ...words("ordinal", "第"),
    ...words("last", "最後{的|}, 最末, last", { value: -1 }),
    ...words("fromEnd", "倒數"),
    ...["1st, first", "2nd, second", "3rd, third", "4th, fourth"].flatMap((phrases, index) =>
        words("nth", phrases, { value: index + 1 }),
    ),
    ...words("counter", "個"),
    ...words("before", "前{夕|}, 之前, 以前"),
    ...words("later", "{過|之|以|}後"),
    ...qualifier(`{隔|單|雙|單數|雙數|每二|每二個|隔個}${WEEK}, every other, alternate`, SOME_DAYS),
    ...words("qualifier", "隔", { selectors: [SOME_DAYS], notBefore: /(?![週星禮個月休公店一二三四五六])\p{L}/uy }),
    ...qualifier("單{號|日|數日}", monthDays(DATES.filter((date) => date % 2 === 1))),
    ...qualifier("雙{號|日|數日}", monthDays(DATES.filter((date) => date % 2 === 0))),
];

export default DAY_WORDS;
