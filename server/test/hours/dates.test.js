import assert from "node:assert/strict";
import { test } from "node:test";
import { assertStates, statusAt, testWeek, testWeeks } from "./support.js";

/** Asserts the state at noon, on each date, of a shop that is open from 11:00 to 20:00 apart from a clause. */
const assertAtNoon = (clauses, datesByState) => {
    const states = Object.entries(datesByState).flatMap(([state, dates]) =>
        dates.map((date) => [`${date} 12:00`, state]),
    );
    for (const clause of clauses) assertStates(`11:00-20:00 ${clause}`, Object.fromEntries(states));
};

test("the nth weekday of the month", () => {
    assertAtNoon(
        ["每月第二、四個週二公休", "每月第2及第4個星期二休", "每月二、四週二公休", "closed 2nd & 4th Tuesday"],
        {
            closed: ["2027-01-12", "2027-01-26"],
            open: ["2027-01-05", "2027-01-19", "2027-01-13"],
        },
    );
});

test("the last weekday of the month", () => {
    assertAtNoon(["每月最後一個週一公休", "每月最後一週一公休", "公休日是每個月最後一個禮拜一"], {
        closed: ["2027-01-25", "2027-03-29"],
        open: ["2027-01-18", "2027-03-22"],
    });
});

test("the nth week is sure only where both ways of counting weeks agree", () => {
    assertAtNoon(["每月第二週的星期二公休"], {
        closed: ["2027-02-09"],
        unknown: ["2027-01-05", "2027-01-12"],
        open: ["2027-01-19", "2027-02-16"],
    });
});

test("days of the month", () => {
    assertAtNoon(["每月5、20號公休", "每月5日及20日休息", "5、20號休"], {
        closed: ["2027-01-05", "2027-03-20"],
        open: ["2027-01-06"],
    });
    assertAtNoon(["單號星期日休"], { closed: ["2027-01-17"], open: ["2027-01-10", "2027-01-15"] });
    assertAtNoon(["每月最後一天公休"], { closed: ["2027-02-28"], open: ["2027-03-28"] });
    assertAtNoon(["月底星期二休息"], { unknown: ["2027-01-26"], open: ["2027-01-12"] });
});

test("lunar days come round every month", () => {
    assertAtNoon(["初一、十五公休", "農曆每月初一及十五日休", "初一十五休"], {
        closed: ["2027-01-08", "2027-01-22", "2027-02-06"],
        open: ["2027-01-09", "2027-01-15"],
    });
    assertAtNoon(["農曆17日休息"], { closed: ["2027-01-24"], open: ["2027-01-17"] });
});

test("the New Year days come once a year", () => {
    assertAtNoon(
        ["除夕至初三公休", "過年休除夕~初三", "除夕休到初三", "除夕、初一、初二、初三休", "春節(除夕-初三)休息"],
        {
            closed: ["2027-02-05", "2027-02-06", "2027-02-08", "2026-02-16", "2028-01-25"],
            open: ["2027-02-04", "2027-02-09", "2027-01-08"],
        },
    );
    assertAtNoon(["除夕前兩天至初一休"], { closed: ["2027-02-03", "2027-02-06"], open: ["2027-02-02"] });
});

test("a New Year closure with no dates is unknown around New Year's Day", () => {
    assertAtNoon(["過年公休"], { closed: ["2027-02-06"], unknown: ["2027-02-05", "2027-02-09"], open: ["2027-02-20"] });
    assertAtNoon(["初一公休"], { closed: ["2027-02-06"], unknown: ["2027-01-08"], open: ["2027-01-09"] });
});

test("feasts and single dates", () => {
    assertAtNoon(["端午、中秋公休"], { closed: ["2027-06-09", "2027-09-15"], open: ["2027-09-16"] });
    assertAtNoon(["中秋節隔天休"], { closed: ["2027-09-16"], open: ["2027-09-15"] });
    assertAtNoon(["1/12-1/13公休", "1月12日、13日休", "1/12(二)、1/13(三)店休"], {
        closed: ["2027-01-12", "2027-01-13"],
        open: ["2027-01-14", "2027-01-19"],
    });
    assertAtNoon(["2026/1/12公休"], { closed: ["2026-01-12"], open: ["2027-01-12"] });
});

test("假日 includes public holidays, and 週末 does not", () => {
    const holiday = "2027-06-09";
    assert.equal(statusAt("平日11:00-20:00 假日09:00-22:00", holiday).todayHours, "09:00–22:00");
    assert.equal(statusAt("週一至週五11:00-20:00 週末09:00-22:00", holiday).todayHours, "11:00–20:00");
    assert.equal(statusAt("平日11:00-20:00 週末09:00-22:00", holiday).todayHours, "unknown");
    assertAtNoon(["假日公休", "國定假日休息"], { closed: [holiday], open: ["2027-06-10"] });
    assertAtNoon(["連假公休"], { closed: ["2027-03-01", "2027-02-27"], open: [holiday, "2027-03-06"] });
});

test("a day off may give way to a public holiday", () => {
    assertAtNoon(["週一公休，遇國定假日照常營業", "週一休(國定假日除外)", "週一公休 連假不休"], {
        open: ["2027-03-01", "2027-03-02"],
        closed: ["2027-03-08"],
    });
    assertAtNoon(["週日公休(遇假日照常營業)"], { open: ["2027-02-28"], closed: ["2027-03-07"] });
    assertAtNoon(["初一、十五公休，遇假日照常營業"], { open: ["2027-02-20"], closed: ["2027-01-22"] });
});

test("a day off on a public holiday may move to the next day", () => {
    assertAtNoon(["週一公休，國定假日順延一天", "週一公休(遇國定假日照常營業，隔日補休)"], {
        open: ["2027-03-01", "2027-03-03", "2027-03-09"],
        closed: ["2027-03-02", "2027-03-08"],
    });
    assertAtNoon(["週一公休，逢國定假日改休週三"], { open: ["2027-03-01", "2027-03-10"], unknown: ["2027-03-03"] });
});

test("months bound the hours", () => {
    assertAtNoon(["(3月至10月營業)", "11月~2月休息", "11、12、1、2月公休"], {
        open: ["2027-03-01", "2027-10-31"],
        closed: ["2027-02-28", "2027-11-01"],
    });
    for (const text of ["4-9月 10:00-20:00，其他月份 10:00-18:00", "10:00-20:00(4~9月) 10:00-18:00(10~3月)"]) {
        assertStates(text, { "2027-04-01 19:00": "open", "2027-03-31 19:00": "closed", "2027-03-31 12:00": "open" });
    }
});

test("a season may run on into the next year", () => {
    assertStates("4至9月 10:00-20:00；10月至翌年3月 10:00-18:00", {
        "2027-01-11 12:00": "open",
        "2027-01-11 19:00": "closed",
    });
});

test("between summer and winter, only the hours that they share are sure", () => {
    assertStates("夏季10:00-20:00 冬季10:00-18:00", {
        "2027-07-01 19:00": "open",
        "2027-01-11 19:00": "closed",
        "2027-04-15 19:00": "unknown",
        "2027-04-15 12:00": "open",
    });
    assertStates("夏季10:00-20:00", { "2027-07-01 12:00": "open", "2027-01-11 12:00": "unknown" });
});

test("a weekday may be counted from the end of the month", () => {
    assertStates("11:00-20:00 每月倒數第二個週一公休", {
        "2027-01-11 12:00": "open",
        "2027-01-18 12:00": "closed",
        "2027-01-25 12:00": "open",
    });
});

testWeek("a count of Mondays off does not say which", "Mo unknown; Tu-Su 11:00–20:00", [
    "11:00-20:00 每月有兩個週一公休",
    "11:00-20:00 每月其中1-2個週一公休",
    "11:00-20:00 (每月休其中一個週一)",
]);

test("hours from a date hold after it, and say nothing before it", () => {
    assertStates("2027/1/12起 週二至週日 11:00-20:00", {
        "2027-01-10 12:00": "unknown",
        "2027-01-12 12:00": "open",
        "2027-03-01 12:00": "closed",
    });
});

test("a loose run of New Year days leaves the rest of the year alone", () => {
    assertStates("11:00-20:00 休過年前幾天到初四", { "2027-01-11 12:00": "open", "2027-02-04 12:00": "unknown" });
});

test("a day off that a holiday displaces may be named in a later clause", () => {
    assertStates("10:00-18:00 週一休，國定假日照常營業，隔日補休", {
        "2027-03-01 12:00": "open",
        "2027-03-02 12:00": "closed",
    });
});

testWeek("a day off is found however its date is written", "Mo-Tu 11:00–21:00; We closed; Th-Su 11:00–21:00", [
    "11:00-21:00 1月休6.13.20.27",
    "11:00-21:00 元月十三日休息一天",
    "11:00-21:00 1月13日(三)尾牙公休",
    "11:00-21:00 1/13 包場不對外開放",
    "11:00-21:00 本月13、27號休",
    "11:00-21:00 13日公休",
]);

testWeeks("a change holds from its date, or on it", {
    "11:00-21:00 單月週一休、雙月週二休": "Mo closed; Tu-Su 11:00–21:00",
    "11:00-21:00 過年期間休到初五": "11:00–21:00",
    "11:00-21:00 2月起週一公休": "11:00–21:00",
    "11:00-21:00 1月起每週一公休": "Mo closed; Tu-Su 11:00–21:00",
    "11:00-21:00 1/13營業時間改為17:00-21:00": "Mo-Tu 11:00–21:00; We 17:00–21:00; Th-Su 11:00–21:00",
});

testWeek("a pause with a vague end is not open meanwhile", "unknown", [
    "11:00-21:00 休息到月底",
    "11:00-21:00 休息到過年後",
]);
