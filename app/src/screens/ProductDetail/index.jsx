import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "../../components/atoms/IconButton/IconButton";
import CatalogueWait from "../../components/molecules/CatalogueWait/CatalogueWait";
import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import Header from "../../components/molecules/Header/Header";
import Screen from "../../components/molecules/Screen/Screen";
import { useRecord } from "../../data/useRecord";
import { useGoBack } from "../../hooks/useGoBack";
import { shareLink } from "../../actions/links";
import ProductCards from "./ProductCards";

/** One product, opened from a list or a link. */
const ProductDetail = ({ navigation, route }) => {
    const { t } = useTranslation("products");
    const goBack = useGoBack();
    const { record: product, phase, refresh } = useRecord("products", route.params.id);
    const title = product?.name ?? t("title");

    useEffect(() => navigation.setOptions({ title }), [navigation, title]);

    const share = product && (
        <IconButton
            variant="header"
            icon="share-social-outline"
            label={t("restaurant:share")}
            onPress={() => shareLink({ title, path: `/product/${product.id}` })}
        />
    );
    const toList = { title: t("browse"), onPress: () => navigation.popTo("Tabs", { screen: "Products" }) };

    return (
        <Screen header={<Header title={t("title")} onBack={goBack} actions={share} />}>
            {phase === "ready" && <ProductCards product={product} />}
            {phase === "removed" && <EmptyState icon="basket-outline" message={t("removed")} action={toList} />}
            {(phase === "loading" || phase === "unavailable") && <CatalogueWait phase={phase} onRetry={refresh} />}
        </Screen>
    );
};

export default ProductDetail;
