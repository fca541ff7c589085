import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import CatalogueWait from "../../components/molecules/CatalogueWait/CatalogueWait";
import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import Header from "../../components/molecules/Header/Header";
import Screen from "../../components/molecules/Screen/Screen";
import { EXCERPT, ExcerptContext } from "../../data/catalogue/excerpt";
import { useRecord } from "../../data/useRecord";
import { findRestaurant } from "../../domain/catalogue/merges";
import { useGoBack } from "../../hooks/useGoBack";
import Page from "./Page";

/** Everything about one restaurant. A link may open it before the catalogue has come, or after it was removed. */
const RestaurantDetail = ({ navigation, route }) => {
    const { t } = useTranslation("restaurant");
    const goBack = useGoBack();
    const { id } = route.params;
    const { record, phase, refresh } = useRecord("restaurants", id);
    const restaurant = record ?? (phase === "removed" ? undefined : findRestaurant(EXCERPT, id));
    const title = restaurant?.name ?? t("title");

    useEffect(() => navigation.setOptions({ title }), [navigation, title]);

    if (!restaurant) {
        const toMap = { title: t("toMap"), onPress: () => navigation.popTo("Tabs") };
        return (
            <Screen header={<Header title={title} onBack={goBack} />}>
                {phase === "removed" ? (
                    <EmptyState icon="storefront-outline" message={t("removed")} action={toMap} />
                ) : (
                    <CatalogueWait phase={phase} onRetry={refresh} />
                )}
            </Screen>
        );
    }
    return (
        <ExcerptContext value={record ? null : EXCERPT}>
            <Page restaurant={restaurant} />
        </ExcerptContext>
    );
};

export default RestaurantDetail;
