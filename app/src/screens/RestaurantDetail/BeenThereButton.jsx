import { useTranslation } from "react-i18next";
import Button from "../../components/atoms/Button/Button";
import { useVisits } from "../../hooks/useSaved";

/**
 * Ticks a restaurant on this device, or unticks it.
 * @param {{ restaurant: object }} props
 */
const BeenThereButton = ({ restaurant }) => {
    const { t } = useTranslation("discover");
    const { isSaved, toggle } = useVisits();
    const isOn = isSaved("restaurant", restaurant.id);
    return (
        <Button
            testID="been-there"
            role="checkbox"
            aria-checked={isOn}
            variant="quiet"
            icon={isOn ? "checkmark-circle" : "ellipse-outline"}
            title={t("beenThere")}
            onPress={() => toggle("restaurant", restaurant)}
        />
    );
};

export default BeenThereButton;
