import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/atoms/AppText/AppText";
import Icon from "../../components/atoms/Icon/Icon";
import Touchable from "../../components/atoms/Touchable/Touchable";
import AwardBadges from "../../components/organisms/AwardBadges/AwardBadges";
import ChannelLine from "../../components/organisms/ChannelLine/ChannelLine";
import StatusLine from "../../components/molecules/StatusLine/StatusLine";
import { useNow } from "../../data/clock";
import { useStatuses } from "../../data/useStatuses";
import { useDistanceText } from "../../hooks/useDistanceText";
import { priceSigns } from "../../i18n/filterText";
import { useStyles } from "./styles";

const DRAG_DISTANCE = 16;

/**
 * The tappable part of the pin's sheet.
 * @param {object} props
 * @param {object} props.restaurant
 * @param {number | null} props.at The time that the diner chose in place of now
 * @param {(restaurant: object) => void} props.onPress
 */
const PinSummary = ({ restaurant, at, onPress }) => {
    const styles = useStyles();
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

    // Dragging the sheet with a mouse ends in a click.
    const pressedAtY = useRef(NaN);
    const press = (event) => {
        const isDrag = Math.abs(event.nativeEvent.pageY - pressedAtY.current) > DRAG_DISTANCE;
        pressedAtY.current = NaN;
        if (!isDrag) onPress(restaurant);
    };

    return (
        <Touchable
            ref={summary}
            isCard
            style={styles.summary}
            onPressIn={({ nativeEvent }) => (pressedAtY.current = nativeEvent.pageY)}
            onPress={press}
        >
            <View style={styles.nameRow}>
                <AppText variant="title" numberOfLines={2} style={styles.name}>
                    {name}
                </AppText>
                <Icon name="chevron-forward" />
            </View>
            <AppText variant="small" color="muted">
                {[t(`cuisine.${cuisine}`), priceSigns(priceLevel), distance].filter(Boolean).join(" · ")}
            </AppText>
            <StatusLine status={statusOf(placeId)} isPending={statusOf.isPending(placeId)} now={now} at={at} />
            <AwardBadges restaurantId={id} />
            <ChannelLine restaurantId={id} />
        </Touchable>
    );
};

export default PinSummary;
