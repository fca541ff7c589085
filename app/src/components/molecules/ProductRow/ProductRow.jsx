import { memo } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../atoms/AppText/AppText";
import IconRow from "../../atoms/IconRow/IconRow";
import ListCard from "../ListCard/ListCard";
import ProductImage from "../ProductImage/ProductImage";
import { useProductFacts } from "./useProductFacts";

/**
 * A product's card, with the first two lines of the host's comment.
 * @param {object} props
 * @param {object} props.product
 * @param {(product: object) => void} props.onPress
 * @param {React.ReactNode} [props.trailing] In place of the chevron
 */
const ProductRow = ({ product, onPress, trailing }) => {
    const { t } = useTranslation("products");
    const { chain, price, month, channel } = useProductFacts(product);
    return (
        <ListCard
            testID="product-row"
            picture={<ProductImage url={product.imageUrl} />}
            trailing={trailing}
            onPress={() => onPress(product)}
        >
            <AppText weight="bold" numberOfLines={2}>
                {product.name}
            </AppText>
            <AppText variant="caption" color="muted">
                {[chain, price, month].filter(Boolean).join(" · ")}
            </AppText>
            <AppText variant="small" numberOfLines={2}>
                {t("quoteOpen") + product.quote.trim() + t("quoteClose")}
            </AppText>
            <IconRow icon="play-circle-outline" numberOfLines={1}>
                {channel}
            </IconRow>
        </ListCard>
    );
};

export default memo(ProductRow);
