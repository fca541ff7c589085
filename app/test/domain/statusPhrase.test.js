import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { isClosingSoon, shownState, statusPhrase } from "../../src/domain/status/statusPhrase.js";

// 2027-01-11 is a Monday.
const taipei = (date, time) => Date.parse(`2027-01-${date}T${time}+08:00`);
const status = (state, ...changes) => ({
    state,
    fetchedAt: "2027-01-11T01:00:00.000Z",
    changes: changes.map(([date, time, next]) => [taipei(date, time) / 1000, next]),
});
const words = (...args) => {
    const { headline, detail } = statusPhrase(...args);
    return { headline, ...detail };
};

describe("an open place", () => {
    test("gives its closing time", () => {
        const shop = status("open", [11, "21:00", "closed"]);
        assert.deepEqual(words(shop, taipei(11, "12:00")), { headline: "openNow", key: "until", time: "21:00" });
    });

    test("is open until 02:00 in the small hours of an overnight shift", () => {
        const bar = status("closed", [11, "18:00", "open"], [12, "02:00", "closed"]);
        assert.deepEqual(words(bar, taipei(12, "01:00")), { headline: "openNow", key: "until", time: "02:00" });
    });

    test("closes at 24:00 and not at 00:00", () => {
        assert.equal(words(status("open", [12, "00:00", "closed"]), taipei(11, "20:00")).time, "24:00");
    });

    test("counts down its last hour across midnight", () => {
        const shop = status("open", [12, "00:30", "closed"]);
        assert.deepEqual(words(shop, taipei(11, "23:50")), { headline: "openNow", key: "closesIn", minutes: 40 });
    });

    test("never closes in 0 minutes", () => {
        assert.equal(words(status("open", [11, "21:00", "closed"]), taipei(11, "20:59:45")).minutes, 1);
    });

    test("is closing soon only in its last 30 minutes", () => {
        const shop = status("open", [11, "21:00", "closed"]);
        const soon = ["20:29", "20:30", "20:59", "21:00"].map((time) => isClosingSoon(shop, taipei(11, time)));
        assert.deepEqual(soon, [false, true, true, false]);
    });

    test("that never closes is open 24 hours, also just before midnight", () => {
        const phrase = statusPhrase(status("open"), taipei(11, "23:50"));
        assert.deepEqual(phrase, { state: "open", headline: "allDay", detail: null, closingSoon: false });
    });

    test("round the clock until Sunday gives the closing time on its last day", () => {
        const shop = status("open", [17, "00:00", "closed"]);
        assert.equal(words(shop, taipei(12, "10:00")).headline, "allDay");
        assert.deepEqual(words(shop, taipei(16, "10:00")), { headline: "openNow", key: "until", time: "24:00" });
    });

    test("is read in Taipei time from an instant given in UTC", () => {
        const shop = status("closed", [11, "11:00", "open"], [11, "14:00", "closed"]);
        const noon = Date.parse("2027-01-11T04:00Z");
        assert.deepEqual(words(shop, noon), { headline: "openNow", key: "until", time: "14:00" });
    });

    test("promises no closing time when its later hours are unknown", () => {
        const shop = status("open", [11, "14:00", "unknown"]);
        const phrase = statusPhrase(shop, taipei(11, "13:50"));
        assert.deepEqual(phrase, { state: "open", headline: "openNow", detail: null, closingSoon: false });
    });

    test("is not called open 24 hours when the provider gave only openNow", () => {
        assert.deepEqual(words({ state: "open", changes: null }, taipei(11, "12:00")), { headline: "openNow" });
    });
});

describe("a closed place", () => {
    test("gives the time when it opens later today", () => {
        const shop = status("open", [11, "14:00", "closed"], [11, "17:30", "open"]);
        assert.deepEqual(words(shop, taipei(11, "14:00")), { headline: "closedNow", key: "opens", time: "17:30" });
    });

    test("names the day of the reopening after two days off", () => {
        const shop = status("closed", [13, "11:00", "open"]);
        const expected = { headline: "closedNow", key: "opensOn", time: "11:00", weekday: 2 };
        assert.deepEqual(words(shop, taipei(11, "09:00")), expected);
    });

    test("drops the day's name once midnight has passed", () => {
        const shop = status("closed", [12, "11:00", "open"]);
        assert.equal(words(shop, taipei(11, "23:59")).key, "opensOn");
        assert.equal(words(shop, taipei(12, "00:00")).key, "opens");
    });

    test("says next Monday when that is a week away", () => {
        assert.equal(words(status("closed", [18, "11:00", "open"]), taipei(11, "15:00")).key, "opensNext");
    });

    test("promises no opening when the next hours are unknown", () => {
        const shop = status("closed", [12, "00:00", "unknown"], [13, "11:00", "open"]);
        assert.deepEqual(words(shop, taipei(11, "22:00")), { headline: "closedNow" });
    });
});

test("no status is unknown, and a closure for good is said as such", () => {
    assert.deepEqual(words(undefined, taipei(11, "12:00")), { headline: "unknown" });
    assert.deepEqual(words(status("permanently_closed"), taipei(11, "12:00")), { headline: "gone" });
});

describe("at a chosen time", () => {
    const now = taipei(11, "09:00");

    test("the words are about that time, with no countdown", () => {
        const shop = status("closed", [13, "17:00", "open"], [13, "21:00", "closed"]);
        assert.deepEqual(words(shop, now, taipei(13, "20:45")), { headline: "openThen", key: "until", time: "21:00" });
        assert.deepEqual(words(shop, now, taipei(13, "12:00")), {
            headline: "closedThen",
            key: "opens",
            time: "17:00",
        });
    });

    test("nothing is promised beyond the week that the status covers", () => {
        const shop = status("closed", [18, "06:00", "open"]);
        assert.deepEqual(words(shop, now, taipei(18, "08:00")), { headline: "openThen" });
        assert.equal(shownState(shop, now, taipei(18, "09:00")), "unknown");
    });

    test("a status without changes is unknown, unless the place has closed for good", () => {
        const at = taipei(13, "12:00");
        assert.equal(shownState({ state: "open", changes: null }, now, at), "unknown");
        assert.equal(shownState({ state: "permanently_closed", changes: null }, now, at), "permanently_closed");
    });
});
