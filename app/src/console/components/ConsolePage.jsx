import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/molecules/Banner/Banner";
import Header from "../../components/molecules/Header/Header";
import Screen from "../../components/molecules/Screen/Screen";
import { useConnection } from "../../data/useConnection";
import { useGoBack } from "../../hooks/useGoBack";

/**
 * A page of the console: its title, the way back, and a banner while offline. Other props go to `Screen`.
 * @param {object} props
 * @param {string} props.title
 * @param {() => void} [props.onBack] In place of going back one page
 * @param {React.ReactNode} [props.actions] For the header
 */
const ConsolePage = ({ title, onBack, actions, ...rest }) => {
    const { t } = useTranslation("console");
    const navigation = useNavigation();
    const goBack = useGoBack();
    const { isOnline } = useConnection();

    useEffect(() => navigation.setOptions({ title }), [navigation, title]);

    const header = (
        <>
            <Header title={title} onBack={onBack ?? goBack} actions={actions} />
            {!isOnline && <Banner tone="warning" icon="cloud-offline-outline" message={t("offline")} />}
        </>
    );
    return <Screen header={header} {...rest} />;
};

export default ConsolePage;
