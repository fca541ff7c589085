import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { isToastShown, showToast } from "../../components/molecules/Toast/Toast";
import { useSaved } from "../../hooks/useSaved";

/** Gives a function that removes a saved entry. Removals made while Undo is still on offer are undone together. */
export const useRemoveWithUndo = () => {
    const { t } = useTranslation("saved");
    const { remove, put } = useSaved();
    const last = useRef(null);

    return (entry) => {
        const earlier = last.current && isToastShown(last.current.toast) ? last.current.entries : [];
        const entries = [...earlier.filter(({ key }) => key !== entry.key), entry];
        const toast = {
            message:
                entries.length === 1
                    ? t("removed", { name: entry.name })
                    : t("removedSeveral", { total: entries.length }),
            action: { title: t("common:undo"), onPress: () => entries.forEach(({ item }) => put(item)) },
        };
        last.current = { toast, entries };
        remove(entry.item);
        showToast(toast);
    };
};
