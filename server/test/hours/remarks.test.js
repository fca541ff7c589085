import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_HOURS_LENGTH } from "../../../core/src/limits.js";
import { parseHours } from "../../src/hours/parse.js";
import { statusAt, testWeek, testWeeks, weekOf } from "./support.js";

const assertLeavesHours = (hoursKind, clauses) => {
    for (const clause of clauses) {
        const text = `11:00-20:00 ${clause}`;
        assert.equal(weekOf(text), "11:00–20:00", text);
        assert.equal(statusAt(text).hoursKind, hoursKind, text);
        assert.equal(statusAt(text, "2027-01-11 21:00").state, "closed", text);
    }
};

test("last orders, advice and contact details change nothing", () => {
    assertLeavesHours("exact", [
        "(最後點餐19:30)",
        "19:30最後點餐",
        "L.O. 19:30",
        "平日最後點餐19:00，假日最後點餐19:30",
        "假日建議提前訂位",
        "採預約制",
        "全年無休",
        "平日下午茶 14:00-17:00",
        "Happy Hour 17:00-19:00",
        "☎️ 02-2345-6789",
        "電話 0912-345-678 https://example.com/11-22",
        "台北市中山路二段20巷 15號2樓",
        "低消100-300元，6-12歲半價",
    ]);
});

test("irregular days off and selling out are a caveat", () => {
    assertLeavesHours("caveat", [
        "不定休",
        "(不定期公休)",
        "售完為止",
        "月休四天",
        "平日不定時休",
        "平日可能提早閉店",
        "公休日請見粉專",
        "遇颱風暫停營業",
    ]);
});

test("the note is the shop's own words, whenever the week does not say all that they do", () => {
    for (const text of ["11:00-20:00 週一公休", "平日11:00-20:00，假日10:00-21:00，全年無休"]) {
        assert.equal(statusAt(text).note, null, text);
    }
    for (const text of [
        "１１：００－２０：００（隔周一公休）",
        "11:00-20:00 週一休，初一、十五公休",
        "11:00-20:00 國定假日休",
        "11:00-20:00，三大節(端午中秋過年)、週一休",
        "11:00-14:00(最後點餐13:30) 17:00-21:00(售完為止)",
        "17:00-12:00",
        "夏季10:00-20:00 冬季10:00-18:00",
        "請電話洽詢",
    ]) {
        assert.equal(statusAt(text).note, text);
    }
});

test("a text is understood unless it leaves part of an ordinary week unknown", () => {
    for (const text of ["11:00-20:00 過年休", "平日9-17 假日9-18 週一休，遇假日順延", "Mo-Fr 09:00-17:00", "已歇業"]) {
        assert.equal(parseHours(text).understood, true, text);
    }
    for (const text of ["", "請電洽", "06:00~售完", "11:00-20:00 隔週一休", "週一公休", "Mo-Su 11:00-09:30"]) {
        assert.equal(parseHours(text).understood, false, text);
    }
});

test("no text, or one over the limit, is unknown", () => {
    const longest = "11:00-20:00".padEnd(MAX_HOURS_LENGTH, "。");
    assert.equal(weekOf(longest), "11:00–20:00");
    for (const text of [null, undefined, "", " \n", `${longest}。`]) {
        const { state, note } = statusAt(text);
        assert.deepEqual({ state, note }, { state: "unknown", note: null });
    }
});

testWeeks("a break or a day off that is not pinned down is never read as open", {
    "10:00-20:00(中午午休至1點)": "10:00–11:00, 17:00–20:00",
    "10:00-20:00（午休兩小時）": "10:00–11:00, 17:00–20:00",
    "11:00-14:00 17:00-20:00，中間休息": "11:00–14:00, 17:00–20:00",
    "10:00-20:00 每月逢5休": "Mo-Th 10:00–20:00; Fr unknown; Sa-Su 10:00–20:00",
});

testWeeks("days after 休 are never the only days that it opens", {
    "11:00-21:00\n常態休六日": "Mo-Fr 11:00–21:00; Sa-Su closed",
    "11:00-21:00 老闆休週末": "Mo-Fr 11:00–21:00; Sa-Su unknown",
});

testWeek("a word for closing that is joined to unknown words may be about any day", "unknown", [
    "10:00-18:00 跟著批發市場公休",
    "10:00-18:00，學校放假就休",
    "10:00-18:00 逢朔望休",
]);

testWeek("a warning of a day off now and then leaves the hours standing", "10:00–18:00", [
    "10:00-18:00 如遇包場將暫停營業",
    "10:00-18:00 員工旅遊會休",
    "10:00-18:00 公休請來電詢問",
    "10:00-18:00 外送暫停服務",
    "10:00-18:00 不開發票",
]);

testWeek("the calendar's red days are the weekend and holidays", "Mo-Fr 10:00–18:00; Sa-Su closed", [
    "10:00-18:00 見紅就休",
    "10:00-18:00（逢紅休）",
    "10:00-18:00 紅字日公休",
    "10:00-18:00 週末沒有開",
]);
