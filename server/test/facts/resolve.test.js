import assert from "node:assert/strict";
import { test } from "node:test";
import { resolvePlace } from "../../src/facts/resolve.js";

const [LUNCH, DINNER, ALL_DAY] = ["11:00-14:00", "17:00-21:00", "09:00-22:00"];
const UNREADABLE = "看老闆心情";
const SHOP = { name: "阿明麵", spot: { lat: 25.04, lng: 121.54 } };
const [OPEN, PAUSED, GONE] = ["open", "temporary", "permanent"].map((state) => ({ closure: { state } }));
const STORED_FROM = Date.parse("2026-06-01T12:00:00+08:00");

const from = (source, said, date, sourceKind = "list") => ({
    source,
    sourceKind,
    said,
    observedAt: date ? Date.parse(`${date}T00:00:00+08:00`) : null,
});
const curator = (said) => ({ source: "curator", sourceKind: "curator", said });

/** The place, after statements that were stored a minute apart. */
const resolveAll = (...statements) =>
    resolvePlace(
        statements.map((statement, index) => {
            const storedAt = STORED_FROM + index * 60_000;
            return { placeId: "p", observedAt: storedAt, storedAt, ...statement };
        }),
    );
const resolve = (...statements) => resolveAll(from("directory", SHOP), ...statements);
const hoursAfter = (...statements) => resolve(...statements).hours;
const reviewsAfter = (...statements) => resolve(...statements).reviews;
const closureAfter = (...statements) => {
    const { permanentlyClosed, closure } = resolve(...statements);
    return permanentlyClosed ? "permanent" : closure;
};

test("among sources the later value wins, a tie keeps the first, and an undated one ranks last until it changes", () => {
    const [a, b] = [from("a", { hours: LUNCH }, "2025-01-01"), from("b", { hours: DINNER }, "2024-01-01")];
    assert.equal(hoursAfter(a, b), LUNCH);
    assert.equal(hoursAfter(b, a), LUNCH);
    assert.equal(hoursAfter(a, from("b", { hours: DINNER }, "2025-01-01")), LUNCH);
    assert.equal(hoursAfter(from("c", { hours: ALL_DAY }), b), DINNER);

    const { hours, hoursUpdatedAt } = resolve(from("c", { hours: DINNER }), a, from("c", { hours: ALL_DAY }));
    assert.deepEqual([hours, hoursUpdatedAt], [ALL_DAY, null]);
});

test("the same value with a later date refreshes it, and keeps when its text was first stored", () => {
    const said = (source, hours, date) => from(source, { hours }, date);
    const place = resolve(
        said("a", LUNCH, "2023-01-01"),
        said("b", DINNER, "2024-01-01"),
        said("a", LUNCH, "2025-01-01"),
    );
    assert.deepEqual(
        [place.hours, place.hoursUpdatedAt, Date.parse(place.hoursStoredAt)],
        [LUNCH, "2024-12-31T16:00:00.000Z", STORED_FROM + 60_000],
    );
});

test("a curator's value stands, and only a source's later change calls for a review", () => {
    const edited = [from("a", { hours: LUNCH }), curator({ hours: DINNER })];
    assert.deepEqual(reviewsAfter(...edited, from("a", { hours: LUNCH }, "2026-06-01")), []);
    assert.deepEqual(reviewsAfter(...edited, from("b", { hours: ALL_DAY })), []);
    assert.deepEqual(reviewsAfter(...edited, from("a", { hours: DINNER })), []);

    const changed = [...edited, from("a", { hours: ALL_DAY })];
    assert.equal(hoursAfter(...changed), DINNER);
    assert.deepEqual(reviewsAfter(...changed), [
        { reason: "conflict", field: "hours", source: "a", value: ALL_DAY, curatorValue: DINNER },
    ]);
    assert.deepEqual(reviewsAfter(...changed, curator({ checked: true })), []);
});

test("readable hours beat unreadable ones, and newer unreadable ones call for a review", () => {
    const readable = from("a", { hours: LUNCH }, "2024-01-01");
    for (const source of ["a", "b"]) {
        const { hours, reviews } = resolve(readable, from(source, { hours: UNREADABLE }, "2025-01-01"));
        assert.deepEqual([hours, reviews], [LUNCH, [{ reason: "unreadable", source, value: UNREADABLE }]]);
    }
    assert.deepEqual(reviewsAfter(readable, from("b", { hours: UNREADABLE }, "2023-01-01")), []);
    assert.equal(hoursAfter(from("b", { hours: UNREADABLE })), UNREADABLE);
});

test("a video's or an award list's name, address and spot only fill gaps, and its hours count by their date", () => {
    const other = { name: "阿明", address: "範例路1號", spot: { lat: 25.041, lng: 121.54 }, hours: DINNER };
    const video = from("video:1", other, "2025-01-01", "video");
    const listed = from("a", { ...SHOP, hours: LUNCH }, "2020-01-01");
    for (const place of [resolveAll(listed, video), resolveAll(video, listed)]) {
        assert.deepEqual([place.name, place.lat, place.address, place.hours], [SHOP.name, 25.04, "範例路1號", DINNER]);
    }
    assert.equal(resolveAll(from("guide", SHOP, null, "awards"), video).name, SHOP.name);
    assert.equal(resolveAll(video, from("guide", SHOP, null, "awards")).name, other.name);
});

test("a closure beats every statement that is not known to be later, and hours never end one", () => {
    for (const paused of [from("a", PAUSED), from("a", { hours: "暫停營業" })]) {
        assert.equal(closureAfter(curator({ hours: LUNCH }), paused), "temporary");
        assert.equal(closureAfter(curator(OPEN), paused), "temporary");
        assert.equal(closureAfter(paused, from("b", { hours: LUNCH }, "2026-06-01")), "temporary");
        assert.equal(closureAfter(paused, from("b", OPEN)), "temporary");
        assert.equal(closureAfter(paused, curator({ hours: LUNCH })), "temporary");
        assert.equal(closureAfter(paused, curator(OPEN)), null);
    }
    assert.equal(closureAfter(curator(OPEN), from("a", GONE, "2026-06-01")), "permanent");
    assert.equal(closureAfter(from("a", GONE, "2024-01-01"), from("b", PAUSED, "2025-01-01")), "permanent");
});

test("a later statement that the shop is in business ends a source's closure, and a curator's only by a curator", () => {
    assert.equal(closureAfter(from("b", OPEN, "2025-01-02"), from("a", GONE, "2025-01-01")), null);
    assert.equal(closureAfter(from("a", PAUSED), from("a", OPEN)), null);
    assert.equal(closureAfter(from("a", { hours: "暫停營業" }), from("a", { hours: LUNCH })), null);
    assert.equal(closureAfter(from("a", { hours: "暫停營業" }), from("a", { hours: UNREADABLE })), "temporary");

    const reopened = resolve(from("a", PAUSED), curator(GONE), from("a", OPEN));
    assert.deepEqual([reopened.permanentlyClosed, reopened.reviews[0].field], [true, "closure"]);
    assert.equal(closureAfter(curator(GONE), curator(OPEN)), null);
});

test("a closure keeps its end, and the hours for afterwards", () => {
    const until = "2026-07-01";
    const place = resolve(from("a", { hours: LUNCH }), from("b", { closure: { state: "temporary", until } }));
    assert.deepEqual([place.hours, place.closure, place.closedUntil], [LUNCH, "temporary", until]);
});
