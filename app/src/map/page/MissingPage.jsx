import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import CatalogueWait from "../../components/molecules/CatalogueWait/CatalogueWait";
import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import Header from "../../components/molecules/Header/Header";
import Screen from "../../components/molecules/Screen/Screen";
import { useGoBack } from "../../hooks/useGoBack";

/**
 * Stands in for a linked page until its record comes, or says that it is gone. Other props go to `EmptyState`.
 * @param {object} props
 * @param {string} props.heading
 * @param {ReturnType<import("../../data/useRecord").useLinked>} props.linked
 */
const MissingPage = ({ heading, linked: { phase, refresh }, ...rest }) => {
    const { t } = useTranslation("restaurant");
    const navigation = useNavigation();
    const goBack = useGoBack();
    return (
        <Screen header={<Header title={heading} onBack={goBack} />}>
            {phase === "removed" ? (
                <EmptyState action={{ title: t("toMap"), onPress: () => navigation.popTo("Tabs") }} {...rest} />
            ) : (
                <CatalogueWait phase={phase} onRetry={refresh} />
            )}
        </Screen>
    );
};

export default MissingPage;
