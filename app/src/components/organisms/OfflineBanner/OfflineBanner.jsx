import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsDegraded } from "../../../data/useIsDegraded";
import Banner from "../../molecules/Banner/Banner";

/** Shows while the server cannot be reached or gives no status. Other props go to `Banner`. */
const OfflineBanner = (props) => {
    const { t } = useTranslation();
    const { left, right } = useSafeAreaInsets();
    if (!useIsDegraded()) return null;
    return (
        <Banner
            testID="offline-banner"
            tone="warning"
            icon="cloud-offline-outline"
            message={t("offline")}
            style={{ marginLeft: left, marginRight: right }}
            {...props}
        />
    );
};

export default OfflineBanner;
