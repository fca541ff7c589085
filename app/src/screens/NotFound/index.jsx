import { useTranslation } from "react-i18next";
import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import Header from "../../components/molecules/Header/Header";
import Screen from "../../components/molecules/Screen/Screen";
import { useGoBack } from "../../hooks/useGoBack";

/** Where a link that names no screen leads. */
const NotFound = ({ navigation }) => {
    const { t } = useTranslation();
    return (
        <Screen header={<Header title={t("appName")} onBack={useGoBack()} />}>
            <EmptyState
                icon="compass-outline"
                message={t("notFound.title")}
                hint={t("notFound.hint")}
                action={{ title: t("restaurant:toMap"), onPress: () => navigation.popTo("Tabs") }}
            />
        </Screen>
    );
};

export default NotFound;
