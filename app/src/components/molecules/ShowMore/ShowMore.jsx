import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../atoms/Button/Button";

const STEP = 30;

/**
 * The first of some items, and a button for more, for a list within a page that scrolls.
 * @template Item
 * @param {object} props
 * @param {Item[]} props.items
 * @param {(item: Item) => React.ReactElement} props.renderItem Gives an element with a key
 * @param {number} [props.first] How many show at first
 */
const ShowMore = ({ items, renderItem, first = STEP }) => {
    const { t } = useTranslation("discover");
    const [limit, setLimit] = useState(first);
    return (
        <>
            {items.slice(0, limit).map(renderItem)}
            {items.length > limit && (
                <Button
                    variant="quiet"
                    title={t("showMore", { count: items.length - limit })}
                    onPress={() => setLimit(limit + STEP)}
                />
            )}
        </>
    );
};

export default ShowMore;
