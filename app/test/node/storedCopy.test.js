import { createStoredCopy } from "../../src/data/catalogue/storedCopy";
import { DEVICE_KINDS, EMPTY_CATALOGUE, mergeCatalogue } from "../../src/domain/catalogue/mergeCatalogue";
import { androidStorage } from "../support/androidStorage";

const FIRST = { cursor: "1", epoch: "a" };
const SECOND = { cursor: "2", epoch: "a" };

const restaurant = (number, name = `𩵚魠魚羹 ${number}`) => ({
    id: `r${number}`,
    name,
    lat: 23 + number / 10_000,
    county: number % 2 ? "tainan" : "penghu",
    phone: number % 3 ? null : `06-222-${number}`,
    published: true,
});

const catalogueOf = (size) => ({
    ...EMPTY_CATALOGUE,
    channels: [{ id: "c1", name: "Channel" }],
    restaurants: Array.from({ length: size }, (_, number) => restaurant(number)),
    products: [{ id: "p1", quote: '  "So good"\n\\ ' }],
});

const delta = (changed, deleted) => ({ ...EMPTY_CATALOGUE, ...changed, deleted: { ...EMPTY_CATALOGUE, ...deleted } });

const relaunch = async (disk) => {
    const storage = androidStorage(disk);
    const copy = createStoredCopy(storage);
    const version = await copy.open();
    const catalogue = {};
    for (const kind of DEVICE_KINDS) catalogue[kind] = await copy.read(kind);
    return { storage, copy, version, catalogue };
};

const diskWith = async (catalogue) => {
    const storage = androidStorage();
    await createStoredCopy(storage).save(catalogue, FIRST, true);
    return storage.disk;
};

const chunkKeys = (keys) => keys.filter((key) => key.startsWith("catalogue/"));

test("a catalogue of more than 3 MB reads back whole, though Android cannot read a value that large", async () => {
    const products = Array.from({ length: 2500 }, (_, number) => ({
        id: `p${number}`,
        quote: "好".repeat(495) + number,
    }));
    const catalogue = { ...catalogueOf(3000), products };
    const stored = await relaunch(await diskWith(catalogue));
    expect(stored.storage.usedBytes()).toBeGreaterThan(3 * 1024 * 1024);
    expect(stored.catalogue).toEqual(catalogue);
    expect(stored.version).toEqual(FIRST);
});

test.each([
    ["an edit", delta({ restaurants: [restaurant(2500, "Renamed")] })],
    ["a new record", delta({ restaurants: [restaurant(9999)] })],
    ["a deletion", delta({}, { restaurants: ["r7"] })],
])("%s rewrites one chunk, and leaves none behind", async (_, reply) => {
    const { storage, copy, catalogue } = await relaunch(await diskWith(catalogueOf(4500)));
    const chunksBefore = chunkKeys(Object.keys(storage.disk)).length;
    const merged = mergeCatalogue(catalogue, reply);

    await copy.save(merged, SECOND, false);

    expect(chunkKeys(storage.written)).toHaveLength(1);
    expect(chunkKeys(Object.keys(storage.disk))).toHaveLength(chunksBefore);
    expect((await relaunch(storage.disk)).catalogue).toEqual(merged);
});

test("a delta keeps the kinds that were never read", async () => {
    const catalogue = catalogueOf(3);
    const storage = androidStorage(await diskWith(catalogue));
    const copy = createStoredCopy(storage);
    await copy.open();
    await copy.read("channels");

    await copy.save({ channels: [] }, SECOND, false);

    expect((await relaunch(storage.disk)).catalogue).toEqual({ ...catalogue, channels: [] });
});

test.each([
    ["a delta", false],
    ["a full sync", true],
])("killed at any write of %s, the app relaunches on the old catalogue or the new", async (_, isFull) => {
    const disk = await diskWith(catalogueOf(2100));
    const reply = delta({ restaurants: [restaurant(1, "New"), restaurant(2050, "Newer")] }, { products: ["p1"] });
    const cursorsSeen = new Set();

    for (let writes = 0, isFinished = false; !isFinished; writes++) {
        const { storage, copy, catalogue } = await relaunch({ ...disk });
        const merged = mergeCatalogue(catalogue, reply);
        storage.writesLeft = writes;
        isFinished = await copy.save(merged, SECOND, isFull).then(
            () => true,
            () => false,
        );

        const after = await relaunch(storage.disk);
        cursorsSeen.add(after.version.cursor);
        expect(JSON.stringify(after.catalogue)).toBe(JSON.stringify(after.version.cursor === "1" ? catalogue : merged));
    }
    expect([...cursorsSeen]).toEqual(["1", "2"]);
});

test("a full disk leaves the old catalogue, the saved items and the free space as they were", async () => {
    const disk = { ...(await diskWith(catalogueOf(100))), saved: "mine" };
    const { storage, copy } = await relaunch({ ...disk });
    storage.capacity = storage.usedBytes() + 200_000;

    await expect(copy.save(catalogueOf(9000), SECOND, true)).rejects.toThrow("full");

    expect(chunkKeys(storage.written).length).toBeGreaterThan(1);
    expect(storage.disk).toEqual(disk);
});

test("a save that follows a failed one stores both changes", async () => {
    const { storage, copy, catalogue } = await relaunch(await diskWith(catalogueOf(2100)));
    const first = mergeCatalogue(catalogue, delta({ restaurants: [restaurant(1, "First")] }));
    const second = mergeCatalogue(first, delta({}, { products: ["p1"] }));
    storage.capacity = 0;
    await expect(copy.save(first, SECOND, false)).rejects.toThrow("full");

    storage.capacity = Infinity;
    await copy.save(second, SECOND, false);

    expect((await relaunch(storage.disk)).catalogue).toEqual(second);
});

test("two windows that save in turn leave a whole catalogue", async () => {
    const disk = await diskWith(catalogueOf(10));
    const [one, other] = [await relaunch(disk), await relaunch(disk)];
    const renamed = mergeCatalogue(one.catalogue, delta({ restaurants: [restaurant(1, "Renamed")] }));

    await one.copy.save(renamed, SECOND, false);
    await other.copy.save({ ...other.catalogue, products: [] }, { cursor: "3", epoch: "a" }, false);

    expect(await relaunch(disk)).toMatchObject({ version: SECOND, catalogue: renamed });
});
