import { useTranslation } from "react-i18next";
import Spinner from "../../atoms/Spinner/Spinner";
import EmptyState from "../EmptyState/EmptyState";

/**
 * Stands in for a screen's content until the device has a catalogue.
 * @param {object} props
 * @param {"loading" | "unavailable"} props.phase
 * @param {() => void} props.onRetry
 */
const CatalogueWait = ({ phase, onRetry }) => {
    const { t } = useTranslation();
    if (phase === "loading") return <Spinner />;
    return (
        <EmptyState
            icon="cloud-offline-outline"
            message={t("errors.offline")}
            action={{ title: t("retry"), onPress: onRetry }}
        />
    );
};

export default CatalogueWait;
