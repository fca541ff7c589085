import assert from "node:assert/strict";
import { test } from "node:test";
import { isFresh, nextChange, stateAt } from "../src/status.js";

const status = {
    state: "open",
    changes: [
        [100, "closed"],
        [200, "open"],
    ],
    fetchedAt: "2027-01-11T04:00:00.000Z",
};

test("a change takes effect at its very second", () => {
    assert.deepEqual(
        [99_999, 100_000, 199_999, 200_000].map((ms) => stateAt(status, ms)),
        ["open", "closed", "closed", "open"],
    );
});

test("the next change is the first one still to come", () => {
    assert.deepEqual(nextChange(status, 100_000), { at: 200_000, state: "open" });
    assert.equal(nextChange(status, 200_000), null);
});

test("a status with no changes keeps its state", () => {
    assert.equal(stateAt({ state: "closed", changes: null }, 500_000), "closed");
});

test("a status is fresh for just under 15 minutes", () => {
    assert.equal(isFresh(status, Date.parse("2027-01-11T04:14:59Z")), true);
    assert.equal(isFresh(status, Date.parse("2027-01-11T04:15:00Z")), false);
    assert.equal(isFresh(status, Date.parse("2027-01-10T04:00:00Z")), false);
});
