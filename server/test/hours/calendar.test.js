import assert from "node:assert/strict";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import iconv from "iconv-lite";
import { dayOfIsoDate, isoDateOf, weekdayOf } from "../../../core/src/taipeiTime.js";
import { describeTableEnd, loadCalendar, ownHolidaysFile } from "../../src/hours/calendar.js";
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

const stateOn = (calendar) => (date) => statusAt("11:00-20:00 國定假日公休", `${date} 12:00`, calendar).state;

test("an operator's rows add days, as a spreadsheet saves them, but do not make a year known", (context) => {
    const table = "\ufeffDate,Name\r\n2040/3/6,節日\r\n\r\n2027-03-02\r\n";
    const calendar = loadCalendar(dataDirWith(context, table));
    assert.deepEqual(["2040-03-06", "2040-10-10", "2027-03-02", "2027-03-01", "2027-03-03"].map(stateOn(calendar)), [
        "closed",
        "unknown",
        "closed",
        "closed",
        "open",
    ]);
});

test("a year is known once it lists each yearly holiday that falls on a weekday", (context) => {
    const dates = "01-26 01-27 01-28 02-28 04-04 05-01 09-28 10-03 10-10 10-25 12-25".split(" ");
    const calendarOf = (listed) => loadCalendar(dataDirWith(context, listed.map((date) => `2028-${date}\n`).join("")));
    assert.equal(stateOn(calendarOf(dates))("2028-03-07"), "open");
    assert.equal(stateOn(calendarOf(dates.slice(0, -1)))("2028-03-07"), "unknown");
});

const governmentCalendar = (dayCount) => {
    const remarks = {
        "2028-01-01": "2,開國紀念日",
        "2028-10-09": "2,",
        "2028-10-10": "2,國慶日",
        "2028-10-14": "0,補行上班",
    };
    const rows = Array.from({ length: dayCount }, (_, index) => {
        const day = dayOfIsoDate("2028-01-01") + index;
        const rest = remarks[isoDateOf(day)] ?? (weekdayOf(day) >= 5 ? "2," : "0,");
        return `${isoDateOf(day).replaceAll("-", "")},${"一二三四五六日"[weekdayOf(day)]},${rest}\r\n`;
    });
    return `西元日期,星期,是否放假,備註\r\n${rows.join("")}`;
};

test("the government's calendar is read as it is published, in either encoding", (context) => {
    for (const bytes of [`\ufeff${governmentCalendar(366)}`, iconv.encode(governmentCalendar(366), "big5")]) {
        const calendar = loadCalendar(dataDirWith(context, bytes));
        const dates = ["2028-01-01", "2028-01-02", "2028-10-09", "2028-10-10", "2028-10-11", "2028-10-14"];
        assert.deepEqual(dates.map(stateOn(calendar)), ["closed", "open", "closed", "closed", "open", "open"]);
        assert.deepEqual(statusAt("11:00-20:00", "2028-10-10", calendar).holidays, [
            { date: "2028-10-10", name: "國慶日" },
        ]);
    }
    assert.equal(stateOn(loadCalendar(dataDirWith(context, governmentCalendar(100))))("2028-10-10"), "unknown");
});

test("the operator is warned from 90 days before the table ends", (context) => {
    const warningOn = (date, table) => describeTableEnd(loadCalendar(dataDirWith(context, table)), dayOfIsoDate(date));
    assert.equal(warningOn("2027-10-02"), null);
    assert.match(warningOn("2027-10-03"), /2028.*holidays\.csv/);
    assert.match(warningOn("2027-12-20", "2028-01-01\n"), /2028/);
    assert.equal(warningOn("2027-12-20", governmentCalendar(366)), null);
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
