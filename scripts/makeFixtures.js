// Keeps a small database and backup of this release, and what they hold, for the tests of later releases to open.
import assert from "node:assert/strict";
import { mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { gzipSync } from "node:zlib";
import sharp from "sharp";
import { buildApp } from "../server/src/app.js";
import { addCurator } from "../server/src/auth/curators.js";
import { backUp } from "../server/src/backup/backUp.js";
import { openDatabase, SQLITE_FILE } from "../server/src/db/open.js";
import { VERSION } from "../server/src/release.js";
import { sampleCatalogue } from "../server/src/sample/catalogue.js";
import { storeSample } from "../server/src/sample/store.js";
import { readSettings } from "../server/src/settings.js";
import { clientOf, upload } from "../server/test/support/server.js";
import { ROOT } from "./run.js";

const login = { username: "fixture", password: "the fixture's password" };
const out = path.join(ROOT, "server/test/fixtures/releases", VERSION);

const settings = readSettings({ DATA_DIR: await mkdtemp(path.join(tmpdir(), "foodmap-")), LOG_LEVEL: "silent" });
const db = await openDatabase(settings);
const app = await buildApp({ db, settings });
const sample = sampleCatalogue({ size: 5 });
await storeSample({ db }, sample);
await addCurator(db, login.username, login.password);

const curator = clientOf(app, (await clientOf(app).post("/auth/login", login)).body.token);
const send = async (method, ...request) => {
    const { status, body } = await curator[method](...request);
    assert.ok(status < 300, JSON.stringify(body));
    return body;
};
const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: "teal" } })
    .png()
    .toBuffer();
const { url: imageUrl } = await send("post", "/curator/images", upload(picture, "picture.png"));
const [product, draft, deletedProduct] = sample.products.map(({ updatedAt, ...fields }) => fields);
const [{ updatedAt, ...place }] = sample.places;
await send("put", `/curator/products/${product.id}`, { ...product, imageUrl });
await send("put", `/curator/products/${draft.id}`, { ...draft, published: false });
await send("put", `/curator/places/${place.placeId}`, { ...place, hours: "24小時", permanentlyClosed: false });
const list = "name,lat,lng,hours\n樣本麵攤,25.05,121.52,11:00-21:00\n樣本麵攤二店,25.06,121.53,暫停營業";
const { importId } = await send("post", "/curator/import/restaurants?price=1&publish=true", upload(list, "shops.csv"));
await send("delete", `/curator/products/${deletedProduct.id}`);
await send("post", "/reports", { placeId: place.placeId, kind: "was_closed" });
await send("post", "/auth/logout");

const { cursor, epoch, full, deleted, merged, ...catalogue } = await send("get", "/catalogue");
const expected = { login, imageUrl, draftProductId: draft.id, alwaysOpenPlaceId: place.placeId, importId, catalogue };
await mkdir(out, { recursive: true });
await writeFile(path.join(out, "expected.json"), `${JSON.stringify(expected, null, 1)}\n`);
await backUp({ db, settings, clock: Date.now }, path.join(out, "guide.backup"));
await app.close();
await db.destroy();
await writeFile(path.join(out, "database.gz"), gzipSync(await readFile(path.join(settings.dataDir, SQLITE_FILE))));
await rm(settings.dataDir, { recursive: true });
console.log(`Wrote ${out}`);
