import { useTranslation } from "react-i18next";
import { useIsDegraded } from "../../../data/useIsDegraded";
import Banner from "../Banner/Banner";

/** Shows while the server cannot be reached or gives no status. */
const OfflineBanner = () => {
    const { t } = useTranslation();
    if (!useIsDegraded()) return null;
    return <Banner testID="offline-banner" tone="warning" icon="cloud-offline-outline" message={t("offline")} />;
};

export default OfflineBanner;
