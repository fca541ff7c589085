import { showToast } from "../components/molecules/Toast/Toast";
import i18n from "../i18n/i18n";
import { track } from "../data/analytics";
import { serverNow } from "../data/clock";
import { savedItems } from "../data/savedItems";

const isItem = (kind, refId) => (item) => item.kind === kind && item.refId === refId;
const without = (items, { kind, refId }) => items.filter((item) => !isItem(kind, refId)(item));
const newestFirst = (a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt);

const change = async (itemsAfter) => {
    const isStored = await savedItems.update(({ items }) => ({ items: itemsAfter(items) }));
    if (!isStored) showToast({ message: i18n.t("saved:notStored") });
};

const put = (item) => change((items) => [item, ...without(items, item)].sort(newestFirst));
const remove = (item) => change((items) => without(items, item));

const toggle = (kind, { id: refId, name }) => {
    if (savedItems.get().items.some(isItem(kind, refId))) return remove({ kind, refId });
    track("save", { kind });
    return put({ kind, refId, name, savedAt: new Date(serverNow()).toISOString() });
};

/**
 * What the diner has saved, newest first. `toggle(kind, record)` saves or unsaves a catalogue record,
 * and `put(item)` undoes `remove(item)`. A change that cannot be stored is reported in a toast.
 */
export const useSaved = () => {
    const { items } = savedItems.useValue();
    return { items, isSaved: (kind, refId) => items.some(isItem(kind, refId)), toggle, remove, put };
};
