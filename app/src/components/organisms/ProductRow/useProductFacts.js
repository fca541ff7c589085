import { useTranslation } from "react-i18next";
import { useFilterLabel } from "../../../hooks/useFilterLabel";
import { withCommas } from "../../../i18n/filterText";

/** A product's chain, price (null when it has none), month and channel, in the diner's language. */
export const useProductFacts = (product) => {
    const { t } = useTranslation("products");
    const labelOf = useFilterLabel();
    return {
        chain: labelOf("chain", product.chain),
        price: product.priceTwd == null ? null : t("price", { amount: withCommas(product.priceTwd) }),
        month: labelOf("month", product.releaseMonth),
        channel: labelOf("channel", product.channelId),
    };
};
