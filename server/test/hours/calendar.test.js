import assert from "node:assert/strict";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { dayOfIsoDate } from "../../../core/src/taipeiTime.js";
import { loadCalendar, ownHolidaysFile } from "../../src/hours/calendar.js";
import { assertStates, statusAt } from "./support.js";

const dataDirWith = (context, table) => {
    const dataDir = mkdtempSync(join(tmpdir(), "foodmap-holidays-"));
    context.after(() => rmSync(dataDir, { recursive: true }));
    if (table !== undefined) writeFileSync(ownHolidaysFile(dataDir), table);
    return dataDir;
};

test("the shipped table needs no file from the operator", (context) => {
    const { isHoliday } = loadCalendar(dataDirWith(context));
    const answers = ["2027-03-01", "2027-03-02", "2040-01-01"].map((date) => isHoliday(dayOfIsoDate(date)));
    assert.deepEqual(answers, [true, false, null]);
});

test("past the table's last year, a day that depends on it is unknown", () => {
    assertStates("11:00-20:00 國定假日公休", { "2040-03-06 12:00": "unknown", "2040-03-06 09:00": "closed" });
    assertStates("平日11:00-20:00 假日10:00-21:00", { "2040-03-06 12:00": "unknown", "2040-03-10 10:30": "open" });
    assertStates("11:00-20:00 週一公休(國定假日除外)", { "2040-03-05 12:00": "unknown", "2040-03-06 12:00": "open" });
    assertStates("11:00-20:00 週一公休", { "2040-03-05 12:00": "closed", "2040-03-06 12:00": "open" });
});

test("an operator's table adds years and days, as a spreadsheet saves it", (context) => {
    const table = "\ufeffDate,Name\r\n2040/3/6,節日\r\n\r\n2027-03-02\r\n";
    const calendar = loadCalendar(dataDirWith(context, table));
    const stateOn = (date) => statusAt("11:00-20:00 國定假日公休", `${date} 12:00`, calendar).state;
    assert.deepEqual(["2040-03-06", "2040-03-07", "2027-03-02", "2027-03-01", "2039-03-07"].map(stateOn), [
        "closed",
        "open",
        "closed",
        "closed",
        "unknown",
    ]);
});

test("a bad table is refused with its file and line", (context) => {
    for (const cell of ["2040-02-30", "March 6", "2040-13-01", ""]) {
        const dataDir = dataDirWith(context, `date,name\n2040-01-01,元旦\n${cell},節日\n`);
        assert.throws(
            () => loadCalendar(dataDir),
            ({ message }) => message.includes(ownHolidaysFile(dataDir)) && message.includes(`"${cell}" on line 3`),
        );
    }
    assert.throws(() => loadCalendar(dataDirWith(context, 'date,name\n2040-01-01,"元旦')), /cannot be read/);
});
