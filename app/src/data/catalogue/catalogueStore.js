import { oneAtATime } from "@foodmap/core/oneAtATime";
import { create } from "zustand";
import { DEVICE_KINDS, EMPTY_CATALOGUE, mergeCatalogue, touches } from "../../domain/catalogue/mergeCatalogue";
import { storage } from "../storage";
import { downloadCatalogue } from "./download";
import { createStoredCopy } from "./storedCopy";

// The maps need no products, so those stay on disk until a screen or a delta wants them.
const MAP_KINDS = DEVICE_KINDS.filter((kind) => kind !== "products");

/**
 * The catalogue in memory. `kinds` names the lists that are filled in. `version` is what to sync from,
 * and is null when the whole catalogue has to be fetched.
 */
export const useCatalogueStore = create(() => ({ catalogue: EMPTY_CATALOGUE, kinds: [], version: null }));

const { getState, setState } = useCatalogueStore;
const copy = createStoredCopy(storage);
const inTurn = oneAtATime();
/** True from a full reply until it is stored, since the chunks on disk are of no use to it. */
let isCopyObsolete = false;

const readKinds = async (wanted) => {
    const { catalogue, kinds } = getState();
    const lists = await Promise.all(wanted.map(async (kind) => [kind, await copy.read(kind)]));
    return { catalogue: { ...catalogue, ...Object.fromEntries(lists) }, kinds: [...kinds, ...wanted] };
};

const readProducts = async () => {
    const { kinds, version } = getState();
    if (kinds.includes("products") || !version) return;
    setState(await readKinds(["products"]).catch(() => ({ version: null })));
};

/** Shows the stored copy. One that is missing or damaged is left for the sync to replace. */
export const restoreCatalogue = () =>
    inTurn(async () => {
        const version = await copy.open();
        setState({ ...(await readKinds(MAP_KINDS)), version });
    }).catch(() => {});

/** Reads the products, and resolves to whether they are now in memory. */
export const restoreProducts = () => inTurn(readProducts).then(() => getState().kinds.includes("products"));

const saveCopy = async () => {
    const { catalogue, kinds, version } = getState();
    await copy.save(Object.fromEntries(kinds.map((kind) => [kind, catalogue[kind]])), version, isCopyObsolete);
    isCopyObsolete = false;
};

/** Resolves to false when the reply cannot be used, because the copy that it builds on proved damaged. */
const applyReply = async (reply) => {
    if (!reply.full && touches(reply, "products")) await readProducts();
    const { catalogue, kinds, version } = getState();
    if (!reply.full && !version) return false;

    const { full, cursor, epoch } = reply;
    const merged = mergeCatalogue(catalogue, reply);
    if (merged === catalogue && cursor === version?.cursor) return true;
    isCopyObsolete ||= full;
    setState({ catalogue: merged, kinds: full ? DEVICE_KINDS : kinds, version: { cursor, epoch } });
    // With the disk full, this run still has the catalogue, and the next one syncs on from the older copy.
    inTurn(saveCopy).catch(() => {});
    return true;
};

/** Brings the catalogue up to date with the server. Calls must not overlap. */
export const syncCatalogue = async () => {
    const version = await inTurn(async () => (getState().version?.isOutdated ? null : getState().version));
    const reply = await downloadCatalogue(version);
    const isApplied = await inTurn(() => applyReply(version ? reply : { ...reply, full: true }));
    if (!isApplied) await syncCatalogue();
};
