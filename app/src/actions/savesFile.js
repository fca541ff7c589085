import { showToast } from "../components/molecules/Toast/Toast";
import { followedChannels, savedItems, visits } from "../data/savedItems";
import { addItems } from "../domain/catalogue/savedLists";
import { MAX_FILE_BYTES, readSavesFile, writeSavesFile } from "../domain/catalogue/savesFile";
import i18n from "../i18n/i18n";
import { readPickedFile, saveFile } from "../platform/files";
import { pickFile } from "../platform/pickFile";

// Neither of these rejects: each says in a toast what went wrong.

const FILE_NAME = "food-map-guide-saves.json";
const LISTS = Object.entries({ saved: savedItems, visits, follows: followedChannels });

const say = (key, params) => showToast({ message: i18n.t(`discover:file.${key}`, params) });
const countItems = () => LISTS.reduce((count, [, list]) => count + list.get().items.length, 0);

/** Hands the diner a file of their saves, ticks and follows. */
export const exportSaves = () => {
    const lists = Object.fromEntries(LISTS.map(([name, list]) => [name, list.get().items]));
    return saveFile(FILE_NAME, writeSavesFile(lists), "application/json").catch(() => say("notSaved"));
};

const addFromFile = async () => {
    const asset = await pickFile();
    if (!asset) return;
    if (asset.size > MAX_FILE_BYTES) return say("tooLarge");
    const { lists, problem } = readSavesFile(await readPickedFile(asset));
    if (problem) return say(problem);

    const before = countItems();
    const stored = await Promise.all(
        LISTS.map(([name, list]) => list.update(({ items }) => ({ items: addItems(items, lists[name]) }))),
    );
    if (stored.includes(false)) return showToast({ message: i18n.t("saved:notStored") });
    const count = countItems() - before;
    say(count > 0 ? "imported" : "nothingNew", { count });
};

/** Asks for such a file, and adds what it has to what is here. */
export const importSaves = () => addFromFile().catch(() => say("failed"));
