import { useTranslation } from "react-i18next";
import Banner from "../../components/molecules/Banner/Banner";
import { useLocation } from "../../data/useLocation";
import { useLocate } from "../screen/useLocate";

/** Says why the list is not sorted by exact distance, and offers what can change that. */
const LocationNote = () => {
    const { t } = useTranslation("map");
    const { phase, isApproximate } = useLocation();
    const locate = useLocate();
    if (phase === "found" && !isApproximate) return null;

    const title = { denied: t("location.enable"), unavailable: t("common:retry") }[phase];
    return (
        <Banner
            icon="location-outline"
            message={t(`location.${phase === "found" ? "approximate" : phase}`)}
            action={title && { title, onPress: locate }}
        />
    );
};

export default LocationNote;
