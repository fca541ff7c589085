import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import IconButton from "../../components/atoms/IconButton/IconButton";
import CatalogueWait from "../../components/molecules/CatalogueWait/CatalogueWait";
import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import Header from "../../components/molecules/Header/Header";
import OfflineBanner from "../../components/organisms/OfflineBanner/OfflineBanner";
import Screen from "../../components/molecules/Screen/Screen";
import { useRecord } from "../../data/useRecord";
import { useGoBack } from "../../hooks/useGoBack";
import { shareLink } from "../../actions/links";
import { useLayout } from "../../theme/useLayout";
import AwardsCard from "./AwardsCard";
import HoursCard from "./HoursCard";
import RecommendationsCard from "./RecommendationsCard";
import { styles } from "./styles";
import SummaryCard from "./SummaryCard";

/** Everything about one restaurant. A link may open it before the catalogue has come, or after it was removed. */
const RestaurantDetail = ({ navigation, route }) => {
    const { t } = useTranslation("restaurant");
    const goBack = useGoBack();
    const { isWide } = useLayout();
    const { id } = route.params;
    const { record: restaurant, phase, refresh } = useRecord("restaurants", id);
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

    const share = () => shareLink({ title, path: `/restaurant/${id}` });
    const shareButton = <IconButton variant="header" icon="share-social-outline" label={t("share")} onPress={share} />;
    const header = (
        <>
            <Header title={title} onBack={goBack} actions={shareButton} />
            <OfflineBanner />
        </>
    );

    return (
        <Screen testID="restaurant-detail" header={header}>
            <View style={[styles.cards, isWide && styles.columns]}>
                <View style={[styles.cards, isWide && styles.fill]}>
                    <SummaryCard restaurant={restaurant} />
                    <RecommendationsCard restaurantId={id} />
                </View>
                <View style={[styles.cards, isWide && styles.fill]}>
                    <HoursCard restaurant={restaurant} />
                    <AwardsCard restaurantId={id} />
                </View>
            </View>
        </Screen>
    );
};

export default RestaurantDetail;
