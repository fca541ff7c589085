import assert from "node:assert/strict";
import test from "node:test";
import sharp from "sharp";
import { DAY_MS } from "../../../core/src/taipeiTime.js";
import { findImage, saveImage, UNUSED_IMAGE_DAYS } from "../../src/images/store.js";
import { testServer, upload } from "../support/server.js";

const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: "tomato" } });

test("an upload is turned upright, resized and stripped, and every instance serves it", async (t) => {
    const { curator, create, env } = await testServer(t);
    const photo = await picture(2400, 1200)
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD0: { Artist: "private" }, IFD3: { GPSLatitudeRef: "N" } })
        .jpeg()
        .toBuffer();
    const { status, body } = await curator.post("/curator/images", upload(photo, "photo.jpg"));
    assert.equal(status, 201);
    assert.deepEqual((await curator.post("/curator/images", upload(photo, "again.jpg"))).body, body);
    assert.equal((await create("products", { imageUrl: body.url })).imageUrl, body.url);

    const { raw, headers } = await (await testServer(t, { env })).diner.get(body.url);
    const { format, width, height, exif, icc, xmp } = await sharp(raw).metadata();
    assert.deepEqual([headers["content-type"], format, width, height], ["image/webp", "webp", 600, 1200]);
    assert.deepEqual([exif, icc, xmp], [undefined, undefined, undefined]);
});

test("each stated format is read, and a small image is not enlarged", async (t) => {
    const { curator, diner } = await testServer(t);
    for (const format of ["jpeg", "png", "webp", "gif", "avif"]) {
        const file = await picture(40, 30).toFormat(format).toBuffer();
        const { body } = await curator.post("/curator/images", upload(file, "image"));
        assert.equal((await sharp((await diner.get(body.url)).raw).metadata()).width, 40);
    }
});

test("a file that is no photograph is refused under its field", async (t) => {
    const { curator, diner } = await testServer(t);
    const cutShort = (await picture(400, 400).png().toBuffer()).subarray(0, 200);
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const content of ["", "plain text", svg, cutShort]) {
        const { status, body } = await curator.post("/curator/images", upload(content, "image.png"));
        assert.deepEqual([status, body.fields], [422, { file: "Must be a JPEG, PNG, WebP, GIF or AVIF image" }]);
    }
    assert.deepEqual((await curator.post("/curator/images", { url: "https://images.example/a.png" })).body.fields, {
        file: "Required",
    });
    assert.equal((await diner.get("/images/missing.webp")).status, 404);
});

test("an image that would take too much memory to decode is refused, with the cause", async (t) => {
    const { curator } = await testServer(t);
    const outcomeOf = async (image) => {
        const { status, body } = await curator.post("/curator/images", upload(await image.toBuffer(), "a"));
        return status === 413 ? body.params.cause : status;
    };
    assert.equal(await outcomeOf(picture(8064, 6048).jpeg({ optimiseCoding: false })), 201);
    assert.equal(await outcomeOf(picture(4000, 3500).jpeg({ progressive: true })), "progressiveTooLarge");
    assert.equal(await outcomeOf(picture(16_001, 1).png()), "imageTooLarge");
    assert.equal(await outcomeOf(picture(16_000, 1).png()), 201);
});

test("an old upload that no product uses goes when another comes", async (t) => {
    const server = await testServer(t);
    const ids = {};
    const save = async (name) => (ids[name] = await saveImage(server, Buffer.from(name)));
    const kept = async () => {
        const found = await Promise.all(Object.values(ids).map((id) => findImage(server.db, id)));
        return found.filter(Boolean).map(String);
    };
    await server.create("products", { imageUrl: `/images/${await save("in a draft")}.webp`, published: false });
    await server.create("products", { imageUrl: `https://guide.example/images/${await save("linked")}.webp?v=1` });
    await save("abandoned");
    await save("uploaded again");

    server.clock.advance(UNUSED_IMAGE_DAYS * DAY_MS);
    await save("uploaded again");
    assert.equal((await kept()).length, 4);
    server.clock.advance(1);
    await save("new");
    assert.deepEqual(await kept(), ["in a draft", "linked", "uploaded again", "new"]);
});
