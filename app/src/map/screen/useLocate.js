import { useTranslation } from "react-i18next";
import { showToast } from "../../components/molecules/Toast/Toast";
import { locate } from "../../data/useLocation";
import { openLocationSettings } from "../../platform/locationSettings";

/** Gives a function that looks for the diner now, says why when it fails, and resolves to the location. */
export const useLocate = () => {
    const { t } = useTranslation("map");
    return async () => {
        const location = await locate();
        if (location.phase === "found") return location;

        const reason = location.phase === "unasked" ? "denied" : location.phase;
        const message = t(`locateFailed.${reason}`);
        if (reason !== "denied") showToast({ message });
        else if (openLocationSettings)
            showToast({ message, action: { title: t("common:settings"), onPress: openLocationSettings } });
        else showToast({ message: t("locateFailed.deniedInBrowser") });
        return location;
    };
};
