import { showToast } from "../components/molecules/Toast/Toast";
import { track } from "../data/analytics";
import { serverNow } from "../data/clock";
import { followedChannels, savedItems, visits } from "../data/savedItems";
import { addItems, isItem } from "../domain/catalogue/savedLists";
import i18n from "../i18n/i18n";

const createListHook = (list, onAdd) => {
    const change = async (changeItems) => {
        const isStored = await list.update(({ items }) => ({ items: changeItems(items) }));
        if (!isStored) showToast({ message: i18n.t("saved:notStored") });
    };

    const put = (item) => change((items) => addItems(items, [item]));
    const remove = ({ kind, refId }) => change((items) => items.filter((item) => !isItem(kind, refId)(item)));

    const addAll = (kind, records) => {
        onAdd?.(kind);
        const savedAt = new Date(serverNow()).toISOString();
        const added = records.map(({ id, name }) => ({ kind, refId: id, name, savedAt }));
        return change((items) => addItems(items, added));
    };

    const toggle = (kind, record) =>
        list.get().items.some(isItem(kind, record.id)) ? remove({ kind, refId: record.id }) : addAll(kind, [record]);

    const useList = () => {
        const { items } = list.useValue();
        return { items, isSaved: (kind, refId) => items.some(isItem(kind, refId)), toggle, addAll, remove, put };
    };
    return useList;
};

/**
 * What the diner has saved, newest first. `toggle(kind, record)` saves or unsaves a catalogue record,
 * `addAll(kind, records)` saves several, and `put(item)` undoes `remove(item)`. A change that cannot be stored is
 * reported in a toast.
 */
export const useSaved = createListHook(savedItems, (kind) => track("save", { kind }));

/** The restaurants ticked "Been there", as `useSaved` gives saves. */
export const useVisits = createListHook(visits);

/** The channels that the diner follows, as `useSaved` gives saves. */
export const useFollows = createListHook(followedChannels);
