import assert from "node:assert/strict";
import { test } from "node:test";
import {
    findLink,
    formatVideoTime,
    linkToSecond,
    readStartSeconds,
    readYouTubeId,
    videoKey,
} from "../src/videoLinks.js";

const ID = "aB3_dE6-gH9";

test("every spelling of a YouTube link has the video's id as its key", () => {
    for (const link of [
        `https://www.youtube.com/watch?v=${ID}`,
        `https://m.youtube.com/watch?app=desktop&v=${ID}&t=4m12s&list=PL1#comments`,
        `https://youtu.be/${ID}?si=xyz`,
        `https://YouTube.com/shorts/${ID}/`,
        `https://www.youtube.com/live/${ID}?feature=share`,
        `https://www.youtube-nocookie.com/embed/${ID}?start=3`,
        ` youtu.be/${ID} `,
    ]) {
        assert.equal(videoKey(link), ID, link);
    }
});

test("a channel, a playlist or another site's link has no YouTube id", () => {
    for (const link of [
        "https://www.youtube.com/@someone",
        "https://www.youtube.com/embed/videoseries?list=PL1",
        `https://youtube.com.example.com/watch?v=${ID}`,
        "",
    ]) {
        assert.equal(readYouTubeId(link), null, link);
    }
});

test("another site's links share a key only when they lead to one video", () => {
    const videos = [
        ["https://www.instagram.com/reel/Cx1/?igsh=abc", "https://instagram.com/someone/p/Cx1"],
        ["https://www.instagram.com/reel/Cx2/"],
        ["https://www.facebook.com/watch/?v=12&ref=sharing", "https://m.facebook.com/someone/videos/12/"],
        ["https://example.com/play?b=2&a=1&utm_source=line", "https://www.example.com/play/?a=1&b=2&t=9#top"],
        ["https://example.com/play?a=1&b=3"],
        ["https://constructor/play"],
    ];
    const keys = videos.map((spellings) => [...new Set(spellings.map(videoKey))]);
    assert.equal(new Set(keys.flat()).size, videos.length);
    for (const key of keys) assert.match(key.join(), /^[a-z0-9]{14}$/);
});

test("a link to a second replaces the link's own, and keeps its key", () => {
    for (const [link, wanted] of [
        [`https://youtube.com/shorts/${ID}?t=5`, `https://www.youtube.com/watch?v=${ID}&t=252s`],
        ["https://vimeo.com/77#t=1s", "https://vimeo.com/77#t=252s"],
        ["https://www.bilibili.com/video/BV1?t=1&p=2", "https://www.bilibili.com/video/BV1?p=2&t=252"],
    ]) {
        assert.equal(linkToSecond(link, 252), wanted);
        assert.equal(videoKey(wanted), videoKey(link));
        assert.equal(readStartSeconds(wanted), 252);
    }
});

test("a link stays as given with no second, or on a site that cannot start partway", () => {
    assert.equal(linkToSecond(`https://youtu.be/${ID}?t=5`, null), `https://youtu.be/${ID}?t=5`);
    assert.equal(linkToSecond("https://example.com/play?a=1", 252), "https://example.com/play?a=1");
});

test("a link's own start is read in seconds, or in hours and minutes", () => {
    const starts = ["?t=75", "?t=1h2m3s&si=x", "?t=2m", "?t=", "?t=soon", ""].map((query) =>
        readStartSeconds(`https://youtu.be/${ID}${query}`),
    );
    assert.deepEqual(starts, [75, 3723, 120, null, null, null]);
});

test("a link is found among pasted words", () => {
    assert.equal(findLink(`快看這集https://youtu.be/${ID}?si=x，好餓`), `https://youtu.be/${ID}?si=x`);
    assert.equal(findLink(`Try this (www.youtube.com/watch?v=${ID}).`), `www.youtube.com/watch?v=${ID}`);
    assert.equal(findLink("youtube 牛肉麵"), null);
});

test("a second is written as a player shows it", () => {
    assert.deepEqual([0, 56, 252, 3852].map(formatVideoTime), ["0:00", "0:56", "4:12", "1:04:12"]);
});
