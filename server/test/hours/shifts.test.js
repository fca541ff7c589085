import { test } from "node:test";
import { assertStates, testWeek, testWeeks } from "./support.js";

testWeek("an added meal comes on top of the day's hours", "Mo-Fr 17:30–21:00; Sa-Su 11:30–14:00, 17:30–21:00", [
    "17:30-21:00，週六日另有午餐時段11:30-14:00",
    "17:30-21:00 (假日加開11:30-14:00)",
    "午餐11:30-14:00(僅週六日)、晚餐17:30-21:00",
]);

test("an added meal on a day with no other hours leaves the usual shift unknown", () => {
    assertStates("週一至週五17:00-22:00，週六日另有午餐時段11:30-14:00", {
        "2027-01-16 12:00": "open",
        "2027-01-16 15:00": "closed",
        "2027-01-16 18:00": "unknown",
    });
});

testWeeks("a day off in brackets between shifts is for the shift before it", {
    "午餐11:30-14:00(週一休) 晚餐17:30-21:00": "Mo 17:30–21:00; Tu-Su 11:30–14:00, 17:30–21:00",
    "11:30-14:00(週一公休)、17:30-21:00(週二公休)": "Mo 17:30–21:00; Tu 11:30–14:00; We-Su 11:30–14:00, 17:30–21:00",
});

test("the other shift is unknown when such a day off may be for the whole day", () => {
    for (const text of ["11:30-14:00(週一休) 17:30-21:00", "午餐11:30-14:00(週一公休) 晚餐17:30-21:00"]) {
        assertStates(text, { "2027-01-11 12:00": "closed", "2027-01-11 18:00": "unknown" });
    }
});

testWeek("a day off after the last shift is for the whole day", "Mo closed; Tu-Su 11:30–14:00, 17:30–21:00", [
    "午餐11:30-14:00 晚餐17:30-21:00(週一休)",
    "11:30-14:00(週一休)17:30-21:00(週一休)",
]);

testWeeks("a day that is named only for one meal keeps that meal", {
    "週一到週六 11:00-14:00 17:00-20:00 週日只有晚上": "Mo-Sa 11:00–14:00, 17:00–20:00; Su 17:00–20:00",
});

testWeeks("a break on some days is not a day off on the days named next", {
    "11:00-21:00 平日14:30-17:00休息 假日不休息": "Mo-Fr 11:00–14:30, 17:00–21:00; Sa-Su 11:00–21:00",
});

testWeek("a range that words explain leaves the hours around it standing", "11:00–21:00", [
    "11:00-21:00，14:00-17:00只供應飲料",
    "11:00-21:00，14:00-17:00廚房休息",
    "11:00-21:00，下午2點到5點不供餐",
]);

testWeeks("a range in which nothing is served is not the hours", { 下午2點到5點不供餐: "unknown" });

testWeeks("days that trail a second account of the day are for that account", {
    "11:00-21:00 / 11:00-22:00(週五、六)": "Mo-Th 11:00–21:00; Fr-Sa 11:00–22:00; Su 11:00–21:00",
    "11:00-20:00(二~六) 11:00-18:00(日) 公休日：週一公休": "Mo closed; Tu-Sa 11:00–20:00; Su 11:00–18:00",
});

testWeeks("each line may have its own days off", {
    "10:00-18:00(咖啡) 週一休\n19:00-23:00(酒吧) 週一二休": "Mo closed; Tu 10:00–18:00; We-Su 10:00–18:00, 19:00–23:00",
});

testWeeks("休 before an afternoon range is a break, on few days as on many", {
    "11:00-22:00 (平日休14:00-17:00) (假日休15:00-17:00)":
        "Mo-Fr 11:00–14:00, 17:00–22:00; Sa-Su 11:00–15:00, 17:00–22:00",
});

testWeeks("a time may be moved by a length of time", {
    "10:00-20:00 六日延長半小時": "Mo-Fr 10:00–20:00; Sa-Su 10:00–20:30",
    "10:00-20:00 週末延後一小時打烊": "Mo-Fr 10:00–20:00; Sa-Su 10:00–21:00",
    "10:00-20:00 假日提早30分鐘開門": "Mo-Fr 10:00–20:00; Sa-Su 09:30–20:00",
    "10:00-20:00 假日提早至9:00": "Mo-Fr 10:00–20:00; Sa-Su 09:00–20:00",
    "10:00-20:00 假日提早至18:00": "Mo-Fr 10:00–20:00; Sa-Su 10:00–18:00",
    "10:00-20:00 (假日提早一小時)": "Mo-Fr 10:00–20:00; Sa-Su unknown",
});

testWeeks("a moved time keeps to its season", {
    "4-9月 09:00-17:00(假日到19:00) 10-3月 09:00-16:00": "09:00–16:00",
});

testWeek("days in brackets before a mark are for the range before them", "Mo-Fr 08:00–20:00; Sa-Su 10:00–20:00", [
    "08:00-20:00(平日)；10:00-20:00(週未)",
    "08:00-20:00(平日)；10:00-20:00(沒上班的時候)",
    "08:00-20:00 10:00-20:00(六、日)",
]);

testWeeks("a break keeps its word when a day off follows it", {
    "11:00-21:00 14:00-17:00休息 週一公休": "Mo closed; Tu-Su 11:00–14:00, 17:00–21:00",
});

test("one meal's hours do not close the rest of a day that runs without a break", () => {
    assertStates("午餐11:00-16:00 晚餐16:00-21:00 假日午餐11:30-15:00", {
        "2027-01-16 12:00": "open",
        "2027-01-16 18:00": "unknown",
    });
});

testWeek(
    "a shift that is marked for some days is kept on those alone",
    "Mo-Fr 17:30–21:00; Sa-Su 11:30–14:00, 17:30–21:00",
    [
        "11:30-14:00(假日限定) 17:30-21:00",
        "午餐11:30-14:00(僅週六日) 晚餐17:30-21:00",
        "Lunch 11:30-14:00 (Sat, Sun only) Dinner 17:30-21:00",
    ],
);

testWeeks("a meal that is not served is left out", {
    "11:30-14:00 17:30-21:00 (午餐暫停供應)": "17:30–21:00",
    "11:30-14:00 17:30-21:00 目前僅供應晚餐": "17:30–21:00",
    "11:30-14:00 17:30-21:00 週日無晚餐": "Mo-Sa 11:30–14:00, 17:30–21:00; Su 11:30–14:00",
    "11:30-14:00 17:30-21:00 週一整天、週二中午休": "Mo closed; Tu 17:30–21:00; We-Su 11:30–14:00, 17:30–21:00",
});

test("afternoon tea alone says nothing of the other hours and days", () => {
    assertStates("平日下午茶14:00-17:00", {
        "2027-01-12 12:00": "unknown",
        "2027-01-12 15:00": "open",
        "2027-01-16 15:00": "unknown",
    });
});
