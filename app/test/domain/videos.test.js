import assert from "node:assert/strict";
import { test } from "node:test";
import { makeOrderedId } from "@foodmap/core/videoOrder";
import { videoKey } from "@foodmap/core/videoLinks";
import { findAdditions, noteRestaurants } from "../../src/domain/catalogue/following.js";
import { EMPTY_CATALOGUE } from "../../src/domain/catalogue/mergeCatalogue.js";
import { countStops, findVideo, listVideos } from "../../src/domain/catalogue/videos.js";
import { idsOf, restaurant, video } from "./support/catalogues.js";

const REEL = "https://www.instagram.com/reel/Cx1/";
const catalogue = {
    ...EMPTY_CATALOGUE,
    restaurants: ["a", "b", "c", "d"].map((id) => restaurant(id)),
    recommendations: [
        video("a", "one", { videoUrl: "https://youtu.be/walk", videoDate: "2026-05-01" }),
        video("b", "one", { videoUrl: "https://www.youtube.com/watch?v=walk", startSeconds: 300 }),
        video("c", "one", { videoUrl: "https://youtu.be/walk?si=x&t=56" }),
        video("b", "one", { id: "again", videoUrl: "https://youtu.be/walk", startSeconds: 900 }),
        video("d", "one", { videoUrl: "https://youtu.be/walk2", videoDate: "2026-09-01" }),
        video("d", "two", { videoUrl: `${REEL}?igsh=1` }),
    ],
    products: [
        { id: "tea", channelId: "one", videoUrl: "https://youtube.com/shorts/walk", releaseMonth: "2026-04" },
        { id: "bun", channelId: "one", videoUrl: "https://youtu.be/haul", releaseMonth: "2026-07" },
    ],
};

test("a video has each of its shops once, in its own order, and its products, whatever the link's spelling", () => {
    const { stops, products, date } = findVideo(catalogue, "walk");
    assert.deepEqual(
        stops.map(({ restaurant, recommendation }) => [restaurant.id, recommendation.startSeconds]),
        [
            ["c", 56],
            ["b", 300],
            ["a", null],
        ],
    );
    assert.deepEqual([idsOf(products), date], [["tea"], "2026-05-01"]);
    assert.equal(countStops(catalogue, catalogue.products[0]), 3);
});

test("shops without a minute keep an import's order, also after an edit, and later ones follow", () => {
    const series = "f0000000-0000-4000-8000-123456789abc";
    const stop = (restaurantId, id, updatedAt) =>
        video(restaurantId, "one", { id, updatedAt, videoUrl: "https://youtu.be/walk" });
    const recommendations = [
        stop("a", "00000000-0000-4000-8000-000000000000", "2027-01-02"),
        stop("b", makeOrderedId(series, 16), "2027-01-01"),
        stop("c", makeOrderedId(series, 9), "2027-01-03"),
    ];
    const { stops } = findVideo({ ...catalogue, recommendations }, "walk");
    assert.deepEqual(
        stops.map(({ restaurant }) => restaurant.id),
        ["c", "b", "a"],
    );
});

test("another site's video is found by its key, and an unknown key finds nothing", () => {
    assert.equal(findVideo(catalogue, videoKey(REEL)).channelId, "two");
    for (const id of ["wal", "youtu", ""]) assert.equal(findVideo(catalogue, id), undefined);
});

test("a channel's videos go from the newest, those with only products too", () => {
    assert.deepEqual(idsOf(listVideos(catalogue, "one")), ["walk2", "haul", "walk"]);
});

test("a followed channel's additions are its new restaurants, and not its edited or merged ones", () => {
    const noted = noteRestaurants(catalogue, ["two"]);
    assert.deepEqual(findAdditions(catalogue, noted).restaurantIds, []);

    const recommendations = [video("b", "two", { dish: "edited" }), video("a", "two"), video("c", "one")];
    const later = { ...catalogue, recommendations, merges: [{ id: "d", intoId: "b" }] };
    assert.deepEqual(findAdditions(later, noted), { channelIds: ["two"], restaurantIds: ["a"] });
});
