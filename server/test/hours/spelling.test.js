import assert from "node:assert/strict";
import { test } from "node:test";
import { statusAt, testWeek, testWeeks } from "./support.js";

testWeek("HTML from a web page's editor is read as its text", "Mo closed; Tu-Su 09:00–20:00", [
    "<p>09:00&ndash;20:00<br />週一公休</p>",
    '<div class="hours"><strong>09:00&#8211;20:00</strong></div><p>&nbsp;</p><p>一公休</p>',
    "09:00-20:00 <closed on Monday>",
]);

test("the note has no HTML", () => {
    assert.equal(statusAt("<p>09:00-20:00</p><p>不定休&amp;售完為止</p>").note, "09:00-20:00\n不定休&售完為止");
    assert.equal(statusAt("<p>&nbsp;</p>").note, null);
});

testWeek("look-alike characters and stray marks are read through", "Mo closed; Tu-Su 10:00–18:40", [
    "10:00一18:40 週ㄧ公休",
    "10:00:-18:40 週一 休　息",
    "上午十點到下午六點四十分，週一特休",
    "上午10:00開館至晚上18:40，週一公休",
    "W2-W7 10:00-18:40",
    "營 業 時 間 10:00-18:40\n店 休 日：週一",
]);

testWeek("spaced and shortened names of days are read", "Mo-Fr 10:00–18:00; Sa-Su 09:00–19:00", [
    "平　日 10:00-18:00 假    日 09:00-19:00",
    "M-F 10am-6pm, Sat.&Sun. 9am-7pm",
]);

testWeeks("a moved time may be written short", {
    "1200-2100 五六到2300": "Mo-Th 12:00–21:00; Fr-Sa 12:00–23:00; Su 12:00–21:00",
    "12:00-21:00 週五六延至23:00": "Mo-Th 12:00–21:00; Fr-Sa 12:00–23:00; Su 12:00–21:00",
    "1200-2100 假日1100開始": "Mo-Fr 12:00–21:00; Sa-Su 11:00–21:00",
});

testWeeks("a house number is not a range", { "和平街17巷20-1號": "unknown" });
