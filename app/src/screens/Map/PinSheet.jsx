import { useTranslation } from "react-i18next";
import { View } from "react-native";
import IconButton from "../../components/atoms/IconButton/IconButton";
import RestaurantActions from "../../components/molecules/RestaurantActions/RestaurantActions";
import SaveButton from "../../components/molecules/SaveButton/SaveButton";
import SlidingPanel from "../../components/molecules/SlidingPanel/SlidingPanel";
import PinSummary from "./PinSummary";
import { styles } from "./styles";

/**
 * The chosen pin's restaurant, at the bottom of the map. Tapping it opens the detail.
 * @param {object} props
 * @param {object} props.restaurant
 * @param {number | null} props.at The time that the diner chose in place of now
 * @param {(restaurant: object) => void} props.onPress
 * @param {() => void} props.onClose
 * @param {(height: number) => void} props.onHeight
 */
const PinSheet = ({ restaurant, at, onPress, onClose, onHeight }) => {
    const { t } = useTranslation();
    return (
        <View style={styles.sheetLayer}>
            <View style={styles.sheetColumn}>
                <SlidingPanel testID="pin-sheet" style={styles.pinSheet} onClose={onClose} onHeight={onHeight}>
                    <PinSummary restaurant={restaurant} at={at} onPress={onPress} />
                    <View style={styles.corner}>
                        <SaveButton kind="restaurant" record={restaurant} />
                        <IconButton icon="close" label={t("close")} onPress={onClose} />
                    </View>
                    <View style={styles.sheetActions}>
                        <RestaurantActions isBrief restaurant={restaurant} />
                    </View>
                </SlidingPanel>
            </View>
        </View>
    );
};

export default PinSheet;
