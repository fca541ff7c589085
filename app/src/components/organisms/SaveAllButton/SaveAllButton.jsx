import { useTranslation } from "react-i18next";
import { useSaved } from "../../../hooks/useSaved";
import Button from "../../atoms/Button/Button";
import { showToast } from "../../molecules/Toast/Toast";

/**
 * Saves some restaurants and products with one tap, which can be undone. Other props go to `Button`.
 * @param {object} props
 * @param {object[]} props.restaurants
 * @param {object[]} [props.products]
 */
const SaveAllButton = ({ restaurants, products = [], ...rest }) => {
    const { t } = useTranslation("discover");
    const { isSaved, addAll, remove } = useSaved();
    const unsaved = Object.entries({ product: products, restaurant: restaurants })
        .map(([kind, records]) => ({ kind, records: records.filter(({ id }) => !isSaved(kind, id)) }))
        .filter(({ records }) => records.length > 0);
    const isDone = unsaved.length === 0;

    const save = () => {
        if (isDone) return showToast({ message: t("allSaved") });
        const added = unsaved.flatMap(({ kind, records }) => records.map(({ id }) => ({ kind, refId: id })));
        const undo = { title: t("common:undo"), onPress: () => added.forEach(remove) };
        showToast({ message: t("savedCount", { count: added.length }), action: undo });
        for (const { kind, records } of unsaved) addAll(kind, records);
    };

    return (
        <Button
            icon={isDone ? "heart" : "heart-outline"}
            title={t(isDone ? "allSaved" : "saveAll")}
            onPress={save}
            {...rest}
        />
    );
};

export default SaveAllButton;
