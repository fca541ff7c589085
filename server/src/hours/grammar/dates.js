import { monthDays, SOME_DAYS } from "../selectors.js";
import {
    datesEndingAlike,
    datesOffInMonth,
    daysOfMonth,
    listOfDates,
    listOfMonths,
    lunarDates,
    partOfMonth,
    positionsInMonth,
    relativeDays,
    runOfDates,
} from "./dateMeanings.js";
import { firstIn, rewriter } from "./productions.js";

const rewriteDates = rewriter(
    {
        n: "number | digit | numeral",
        notTime: "(?! oclock | colon | meridiem | dayCount | counter | month | dash (clock | compact))",
        listed: "and | comma",
        through: "opens? (closed | ceased)? dash{1,2} nextYear?",
        dateUnit: "dayMark | dateMark",
        lunarLead: "(newYear | firstMonth | lunar | monthly | every){0,4}",
        lunarDate: `eve (before n (dayCount | dayMark) opens? (?= dash))?
            | first n (((listed | dash) n | digit | numeral) notTime){0,8} dateUnit?`,
        dateList: "n (dateUnit? (listed | dash) n notTime){0,15}",
        markedDates: "dateList dateMark | number (and number){1,15} dayMark",
        inMonth: "monthPart | first n? | period (?! n | clock) | n dateUnit",
        dated: `(date | year? (n month | monthName) n dateUnit) (weekday | left weekday right)? | year? n month inMonth? | year number (?= opens)
            | (?<= closed) monthName number notTime | year? monthName (number notTime (?! dash number))?`,
        position: "(ordinal n (listed? n){0,4} | last n? | nth) (counter | week){0,2}",
    },
    // 初一、十五 and 除夕至初五
    [
        ["lunarLead lunarDate ((listed | through)? lunarLead lunarDate){0,9}", lunarDates],
        // 每月最後一天
        ["monthly? last n (dayCount | dayMark)", () => ({ kind: "days", selectors: [monthDays([-1])] })],
        // 每月第二、第四個
        ["monthly? (month? monthPart)? position (listed? position){0,4} (?! other)", positionsInMonth],
        // 倒數第二個
        ["monthly? fromEnd position", positionsInMonth],
        // 每月兩個週一 says how many, not which.
        [
            "monthly? (n dash)? (?<! n listed?) n counter (?= weekday)",
            () => ({ kind: "qualifier", selectors: [SOME_DAYS] }),
        ],
        // 每月2、4週
        ["monthly n (listed? n){0,4} ((counter | week){1,2} | (?= weekday))", positionsInMonth],
        ["relativeDay", relativeDays],
        // 1月公休：12、13
        [
            "(thisMonth | n month) (closed | dayOff) colon? number (dateUnit? listed number){0,15} notTime (?! dash) dateUnit?",
            datesOffInMonth,
        ],
        ["thisMonth number (dateUnit? and number){0,15} dateUnit", listOfDates],
        // 1/12、13 and 1月12、13日
        ["lunar? (date (and number notTime){1,15} | n month n (dateUnit? and n){1,15} dateUnit)", listOfDates],
        // 7、8月
        ["lunar? (n listed | digit){1,11} n month (?! inMonth | dash)", listOfMonths],
        // 4-9月
        ["lunar? n dash dated (?<! date)", runOfDates],
        // 1/12-1/14 and 3月中旬至10月底
        [
            "lunar? dated (through lunar? (dated | n dateUnit | (?<= (date | monthName number) dash) number notTime))?",
            runOfDates,
        ],
        // 每月逢5、10休
        ["monthly? upon n (listed n){0,3}", datesEndingAlike],
        // 每月5、20號
        ["(monthly? lunar monthly? | monthly) every? dateList notTime dateUnit?", daysOfMonth],
        // Anywhere else, 15號 is likely an address.
        [
            "(every | (?<= (closed | dayOff) colon?)) markedDates | markedDates (?= filler? (closed | dayOff))",
            daysOfMonth,
        ],
        // 13日公休, but 月休3日 counts days.
        ["(?<! closed | dayOff | before | later) number dayMark (?= filler? closed)", daysOfMonth],
        // 月底
        ["(monthly month? | month) (monthPart | first | period (?! n | clock))", partOfMonth],
    ],
);

/**
 * The pass that reads dates: lunar days, months, days of the month and positions in the month.
 * @param {import("../tokenize.js").Token[]} tokens
 * @param {number} writtenDay The day on which the text was written, as `dayOf` counts
 */
export const readDates = (tokens, writtenDay) =>
    rewriteDates(tokens, { writtenDay, isYearly: firstIn(tokens, "everyYear") !== undefined });
