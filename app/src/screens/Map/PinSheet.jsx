import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/atoms/AppText/AppText";
import IconButton from "../../components/atoms/IconButton/IconButton";
import Touchable from "../../components/atoms/Touchable/Touchable";
import AwardBadges from "../../components/molecules/AwardBadges/AwardBadges";
import ChannelLine from "../../components/molecules/ChannelLine/ChannelLine";
import RestaurantActions from "../../components/molecules/RestaurantActions/RestaurantActions";
import SaveButton from "../../components/molecules/SaveButton/SaveButton";
import SlidingPanel from "../../components/molecules/SlidingPanel/SlidingPanel";
import StatusLine from "../../components/molecules/StatusLine/StatusLine";
import { useNow } from "../../data/clock";
import { useStatuses } from "../../data/useStatuses";
import { useDistanceText } from "../../i18n/useDistanceText";
import { priceSigns } from "../../i18n/useFilterLabel";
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
    const { id, name, cuisine, priceLevel, placeId } = restaurant;
    const now = useNow();
    const statusOf = useStatuses([placeId]);
    const distance = useDistanceText(restaurant);

    // Spares a keyboard the way through every other pin.
    const summary = useRef(null);
    useEffect(() => {
        summary.current.focus({ preventScroll: true });
    }, [id]);

    return (
        <SlidingPanel testID="pin-sheet" style={styles.pinSheet} onClose={onClose} onHeight={onHeight}>
            <Touchable ref={summary} isCard style={styles.summary} onPress={() => onPress(restaurant)}>
                <AppText variant="title" numberOfLines={2} style={styles.besideCorner}>
                    {name}
                </AppText>
                <AppText variant="small" color="muted">
                    {[t(`cuisine.${cuisine}`), priceSigns(priceLevel), distance].filter(Boolean).join(" · ")}
                </AppText>
                <StatusLine status={statusOf(placeId)} isPending={statusOf.isPending(placeId)} now={now} at={at} />
                <AwardBadges restaurantId={id} />
                <ChannelLine restaurantId={id} />
            </Touchable>
            <View style={styles.corner}>
                <SaveButton kind="restaurant" record={restaurant} />
                <IconButton icon="close" label={t("close")} onPress={onClose} />
            </View>
            <View style={styles.sheetActions}>
                <RestaurantActions isBrief restaurant={restaurant} />
            </View>
        </SlidingPanel>
    );
};

export default PinSheet;
