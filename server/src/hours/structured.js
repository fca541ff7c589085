import { foldText } from "../../../core/src/text.js";
import { readDayList } from "./dayList.js";

// Hours that a program gives as data, written out as a text that `parseHours` reads.

const DAY_NAMES = ["週一", "週二", "週三", "週四", "週五", "週六", "週日"];
const DAY_CODES = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];
const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;
const CLOSED = "公休";
const UNKNOWN = "未知";
const TIME = /^(?:(\d{1,2}):(\d\d)(?::00)?|(\d\d)(\d\d))$/;
const LONE_TIME = /^\d{1,2}(?::\d\d)? ?[ap]m$/i;
const MEAL = /^(breakfast|brunch|lunch|tea|dinner|morning|afternoon|evening|[早午晚]餐|[上中下]午|晚上|宵夜)$/i;

const ROLES = Object.entries({
    day: /^(day|days|weekday|day_?of_?week|service_?days|星期)$/i,
    from: /^((open|start)(s|ing)?(_?(time|at))?|from|開始(時間)?)$/i,
    to: /^((close|closing|end)s?(_?(time|at))?|to|結束(時間)?)$/i,
    shifts: /^(hours|times?|slots|shifts|intervals|(營業)?時[間段])$/i,
    isClosed: /^(is_?)?closed$/i,
    isOpen: /^is_?open$/i,
    unused: /^(@type|is_?overnight|name|description)$/i,
});

const isObject = (value) => typeof value === "object" && value !== null && !Array.isArray(value);
const isTime = (value) => typeof value === "string" && (TIME.test(value) || LONE_TIME.test(value));
const joinAll = (texts, separator) => (texts.includes(undefined) ? undefined : texts.filter(Boolean).join(separator));
const twoDigits = (number) => String(number).padStart(2, "0");
const formatMinutes = (minutes) => `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
const formatTime = (time) => time.replace(TIME, "$1$3:$2$4");

// Minutes since Monday began, or NaN. In `periods`, day 0 is Sunday.
const readWeekMinute = (point) => {
    const { day, time, hour = 0, minute = 0 } = isObject(point) ? point : {};
    const [hours, minutes] = time === undefined ? [hour, minute] : formatTime(String(time)).split(":").map(Number);
    const isValid = [day, hours, minutes].every((part) => Number.isInteger(part) && part >= 0);
    if (!isValid || day > 6 || minutes > 59 || hours * 60 + minutes > DAY_MINUTES) return NaN;
    return (((day + 6) % 7) * DAY_MINUTES + hours * 60 + minutes) % WEEK_MINUTES;
};

const readPeriods = (periods) => {
    const [first] = periods;
    if (periods.length === 1 && !first.close)
        return readWeekMinute(first.open) === 6 * DAY_MINUTES ? "24/7" : undefined;
    const shifts = DAY_CODES.map(() => []);
    for (const { open, close } of periods) {
        let from = readWeekMinute(open);
        const end = from + ((readWeekMinute(close) - from + WEEK_MINUTES) % WEEK_MINUTES);
        if (!(end > from)) return undefined;
        while (from < end) {
            const midnight = from - (from % DAY_MINUTES);
            // A shift that ends by the next morning stays whole. A longer one is cut at each midnight.
            const isOvernight = end - from < DAY_MINUTES && end - midnight <= DAY_MINUTES + 6 * 60;
            const to = isOvernight ? end : Math.min(end, midnight + DAY_MINUTES);
            const closes = to - midnight > DAY_MINUTES ? to - midnight - DAY_MINUTES : to - midnight;
            shifts[(midnight / DAY_MINUTES) % 7].push(`${formatMinutes(from - midnight)}-${formatMinutes(closes)}`);
            from = to;
        }
    }
    return joinAll(
        shifts.map((times, day) => (times.length > 0 ? `${DAY_CODES[day]} ${times.sort().join(",")}` : "")),
        "; ",
    );
};

const readRoles = (object) => {
    const roles = Object.keys(object).map((key) => ROLES.find(([, pattern]) => pattern.test(key))?.[0]);
    if (roles.length === 0 || roles.includes(undefined)) return undefined;
    return Object.fromEntries(Object.values(object).map((value, index) => [roles[index], value]));
};

const readTimePairs = (times) =>
    times.length % 2 === 0
        ? times.reduce((text, time, index) => `${text}${index % 2 ? "-" : ", "}${formatTime(time)}`, "").slice(2)
        : undefined;

// One day's shifts as text: empty when there are none, and undefined when the value is something else.
const readShifts = (value) => {
    if (value === null || value === false) return "";
    if (typeof value === "string") return value.replace(/\s*[\r\n]+\s*/g, ", ").trim();
    if (Array.isArray(value)) return value.every(isTime) ? readTimePairs(value) : joinAll(value.map(readShifts), ", ");
    if (!isObject(value)) return undefined;
    if (Object.keys(value).every((key) => MEAL.test(key))) return readShifts(Object.values(value));
    const { from, to, shifts, isClosed, isOpen } = readRoles(value) ?? {};
    if (isClosed === true || isOpen === false) return "";
    if (shifts !== undefined) return readShifts(shifts);
    if (typeof from === "string" && typeof to === "string" && from && to)
        return `${formatTime(from)}-${formatTime(to)}`;
    return from !== undefined && !from && !to ? "" : undefined;
};

const readDayNames = (names) => {
    const lists = [names].flat().map((name) => readDayList(String(name).replace(/^https?:\/\/schema\.org\//, "")));
    return lists.includes(undefined) ? undefined : lists.flat();
};

// `entries` are pairs of day names and shifts.
const readNamedDays = (entries, unlistedDay) => {
    const week = [];
    for (const [names, value] of entries) {
        const [days, shifts] = [readDayNames(names), readShifts(value)];
        if (!days || shifts === undefined) return undefined;
        for (const day of days) week[day] = joinAll([week[day] ?? "", shifts], ", ");
    }
    return DAY_NAMES.map((name, day) => `${name} ${(week[day] ?? unlistedDay) || CLOSED}`).join("\n");
};

const readList = (list) => {
    if (list.every((item) => isObject(item?.open))) return readPeriods(list);
    const days = list.map((item) => (isObject(item) ? readRoles(item)?.day : undefined));
    if (days.every((day) => day !== undefined)) {
        // schema.org lists only the days that are open. Anywhere else, a missing day may be one that was not found.
        const entries = list.map((item, index) => [days[index], item]);
        return readNamedDays(entries, "dayOfWeek" in list[0] ? CLOSED : UNKNOWN);
    }
    if (days.some((day) => day !== undefined)) return undefined;
    const isText = list.every((item) => typeof item === "string" && !isTime(item));
    // Seven entries with no day names are a week, but sources start it on Sunday or on Monday.
    const isUnnamedWeek = list.length === 7 && (!isText || list.every((line) => /^(\d|closed|公?休)/i.test(line)));
    if (isUnnamedWeek) return new Set(list.map(readShifts)).size === 1 ? readShifts(list[0]) : undefined;
    if (!isText) return readShifts(list);
    const dayLines = list.map((line) => /^(\D+?)[:：](.+)$/.exec(line)?.slice(1));
    const isPartOfWeek = list.length < 7 && dayLines.every((line) => line && readDayList(line[0])?.length === 1);
    return isPartOfWeek ? readNamedDays(dayLines, UNKNOWN) : list.join("\n");
};

const readObject = (object) => {
    const member = (name) => Object.entries(object).find(([key]) => foldText(key).replaceAll("_", "") === name)?.[1];
    const lists = ["periods", "weekdaydescriptions", "weekdaytext"].map(member).filter(Array.isArray);
    if (lists.length > 0) return lists.map(hoursFromStructure).find(Boolean);
    const entries = Object.entries(object);
    if (entries.length > 0 && entries.every(([key]) => readDayList(key))) return readNamedDays(entries, UNKNOWN);
    return readRoles(object)?.day === undefined ? readShifts(object) : readList([object]);
};

/**
 * Hours as a text for `parseHours`, from a text or from data: `periods`, lines for each day, shifts under day names,
 * `{day, open, close}` objects or pairs of times. Undefined for anything else, and for days that are only numbered.
 * @param {unknown} value
 * @returns {string | undefined}
 */
export const hoursFromStructure = (value) => {
    if (typeof value === "string") return value || undefined;
    if (Array.isArray(value)) return (value.length > 0 && readList(value)) || undefined;
    return (isObject(value) && readObject(value)) || undefined;
};
