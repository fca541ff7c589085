import assert from "node:assert/strict";
import { test } from "node:test";
import {
    countYearsInARow,
    createNewWinnerTest,
    listUnplacedWinners,
    nameEdition,
} from "../../src/domain/catalogue/awards.js";
import { EMPTY_CATALOGUE } from "../../src/domain/catalogue/mergeCatalogue.js";
import { award, idsOf, restaurant } from "./support/catalogues.js";

const WINS = {
    steady: ["Bowls 2024", "Bowls 2025", "Bowls 2026", "Bowls 2027"],
    back: ["Bowls 2025", "Bowls 2027"],
    rival: ["Stars 2026", "Bowls 2027"],
    found: ["Bowls 2027"],
};
const editions = Object.fromEntries(
    [...new Set(Object.values(WINS).flat())].map((id) => [
        id,
        { id, guide: id.split(" ")[0], year: Number(id.slice(-4)) },
    ]),
);
const unplaced = (name, editionId, fields) => ({
    id: name,
    name,
    editionId,
    county: "tainan",
    category: "snack",
    ...fields,
});
const catalogue = {
    ...EMPTY_CATALOGUE,
    editions: Object.values(editions),
    restaurants: Object.keys(WINS).map((id) => restaurant(id)),
    awardEntries: Object.entries(WINS).flatMap(([id, won]) => won.map((editionId) => award(id, editionId))),
    unplacedWinners: [
        unplaced("found", "Bowls 2026"),
        unplaced("rival", "Bowls 2026", { county: "taipei" }),
        unplaced("hill", "Bowls 2026"),
        unplaced("hill", "Bowls 2027"),
        unplaced("shore", "Bowls 2027", { county: "penghu", category: "dessert" }),
    ],
};
const latest = editions["Bowls 2027"];

test("a winner is new when its own guide's edition before lacked it, placed or not", () => {
    assert.deepEqual(idsOf(catalogue.restaurants.filter(createNewWinnerTest(catalogue, latest))), ["back", "rival"]);
});

test("nothing is new in a guide's first year", () => {
    assert.equal(createNewWinnerTest(catalogue, editions["Stars 2026"]), undefined);
});

test("years in a row end at a gap, and count one guide only", () => {
    assert.deepEqual(
        catalogue.restaurants.map((one) => countYearsInARow(catalogue, one, latest)),
        [4, 1, 1, 2],
    );
    assert.equal(countYearsInARow(catalogue, catalogue.restaurants[0], editions["Bowls 2025"]), 2);
});

test("winners with no place follow the filters that they can answer", () => {
    for (const [filters, ids] of [
        [{}, ["hill", "shore"]],
        [{ county: ["tainan"] }, ["hill"]],
        [{ category: ["dessert"] }, ["shore"]],
        [{ newThisYear: [true] }, ["shore"]],
        [{ price: [1] }, []],
    ]) {
        assert.deepEqual(idsOf(listUnplacedWinners(catalogue, latest, filters)), ids);
    }
});

test("an edition is named by its guide, or else its title, with the year once", () => {
    const names = [{ guide: "Bowls", title: "Tenth list" }, { title: "Bowls" }, { title: "2027 Bowls" }];
    assert.deepEqual(
        names.map((fields) => nameEdition({ year: 2027, ...fields })),
        ["Bowls 2027", "Bowls 2027", "2027 Bowls"],
    );
});
