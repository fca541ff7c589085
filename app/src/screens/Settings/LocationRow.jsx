import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/atoms/Button/Button";
import SettingsRow from "../../components/molecules/SettingsRow/SettingsRow";
import { showToast } from "../../components/molecules/Toast/Toast";
import { checkLocation, locate, useLocationStore } from "../../data/useLocation";
import { openLocationSettings } from "../../platform/locationSettings";

/** Says whether the app may use the diner's location, and leads to where that is changed. */
const LocationRow = () => {
    const { t } = useTranslation("settings");
    const { phase, isApproximate } = useLocationStore();
    const isOff = phase === "unasked" || phase === "denied";

    useEffect(() => {
        checkLocation();
    }, []);

    // The system asks only once or twice. After that, and to turn it off, only its settings will do.
    const change = async () => {
        if (isOff && ((await locate()).phase !== "denied" || phase === "unasked")) return;
        if (openLocationSettings) openLocationSettings();
        else showToast({ message: t("location.inBrowser") });
    };

    return (
        <SettingsRow
            icon="location-outline"
            title={t("location.title")}
            help={t(`location.${isApproximate ? "approximate" : phase}`)}
        >
            <Button variant="quiet" title={t(isOff ? "location.turnOn" : "location.change")} onPress={change} />
        </SettingsRow>
    );
};

export default LocationRow;
