import { test } from "node:test";
import { assertStates, testWeek, testWeeks } from "./support.js";

testWeek("the times of an event or of booking are not opening hours", "17:00–23:00", [
    "17:00-23:00 每天15:00-16:00開放預約",
    "15:00-16:00開放電話預約，營業時間17:00-23:00",
    "17:00-23:00 (每日14:00-16:00接聽電話)",
    "17:00-23:00 週三19:00-21:00 爵士演出",
    "17:00-23:00 每週二 18:00-20:00 啤酒買一送一",
    "17:00-23:00 週六10:00-12:00 料理教室",
    "訂位時間10:00-18:00 營業時間17:00-23:00",
    "17:00-23:00 湯頭熬煮24小時",
    "17:00-23:00，晚上7點到9點人最多",
    "17:00-23:00 每日現做",
]);

testWeeks("a brief range among unknown words is not surely open, and closes nothing", {
    "17:00-22:00 老闆每天早上4點到6點去挑魚": "17:00–22:00",
    "11:00-21:00 炸物供應時間 週六日14:00-17:00": "Mo-Fr 11:00–21:00; Sa-Su 14:00–17:00",
});

testWeeks("a real shift stands, whatever words follow it", {
    "11:00-14:00 17:00-20:00 開放訂位": "11:00–14:00, 17:00–20:00",
    "11:00-21:00 週日11:00-14:00 近捷運站": "Mo-Sa 11:00–21:00; Su 11:00–14:00",
    "平日11:00-21:00 假日10:00-13:00 學生優惠": "Mo-Fr 11:00–21:00; Sa-Su 10:00–13:00",
});

testWeeks("words after the days, or a telephone number before the hours, do not move them", {
    "17:00-23:00 週二、三、四、五、六、日 不定休": "Mo closed; Tu-Su 17:00–23:00",
    "11:00-20:30(二~六) 11:00-18:30(日) 公休日：每週一公休 歡迎光臨": "Mo closed; Tu-Sa 11:00–20:30; Su 11:00–18:30",
    "11:00-19:00 公休日：每週一公休 假日人潮多": "Mo closed; Tu-Su 11:00–19:00",
    "訂位電話 0912345678 午餐11:30-14:30；晚餐18:00-22:00": "11:30–14:30, 18:00–22:00",
    "每日現做 週二至週日 11:00-19:00": "Mo closed; Tu-Su 11:00–19:00",
    "11:00-19:00 每週休星期一 二樓有座位": "Mo closed; Tu-Su 11:00–19:00",
    "18:00-23:00 週五、六 可刷卡": "unknown",
    "訂房專線時間:08:00~22:00": "unknown",
});

testWeek("days inside a sentence do not close the other days", "Mo-Fr unknown; Sa-Su 11:00–20:00", [
    "11:00-20:00 肉圓只有週末才有",
    "假日限定草莓蛋糕 11:00-20:00",
]);

testWeek("words and house numbers that hold a numeral name no day", "06:00–13:00", [
    "一大早6:00就開賣，賣到13:00",
    "日夜都有開 06:00-13:00",
    "林尾路一六○號 06:00-13:00",
    "榮華巷四五號06:00-13:00",
    "週末人很多建議早點去 06:00-13:00",
]);

test("what a brief range leaves open to doubt is unknown", () => {
    assertStates("17:00-22:00 老闆每天早上4點到6點去挑魚", { "2027-01-12 05:00": "unknown" });
    assertStates("11:00-21:00 炸物供應時間 週六日14:00-17:00", { "2027-01-16 12:00": "unknown" });
});
