import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDistanceText } from "../../../hooks/useDistanceText";
import { priceSigns } from "../../../i18n/filterText";
import AppText from "../../atoms/AppText/AppText";
import AwardBadges from "../AwardBadges/AwardBadges";
import ChannelLine from "../ChannelLine/ChannelLine";
import ListCard from "../../molecules/ListCard/ListCard";
import StatusLine from "../../molecules/StatusLine/StatusLine";
import { styles } from "./styles";

/**
 * A restaurant in a list, with its status, awards and channels. Other props go to `ListCard`.
 * @param {object} props
 * @param {object} props.restaurant
 * @param {(restaurant: object) => void} props.onPress
 * @param {import("@foodmap/core/status").OpenStatus} [props.status]
 * @param {number} props.now Unix milliseconds
 * @param {number | null} [props.at] The time that the diner chose in place of now
 * @param {boolean} [props.isPending] The status has been asked for and has not come yet
 * @param {boolean} [props.hasAddress] Shows the address, which tells branches apart, in place of the county
 */
const RestaurantRow = ({ restaurant, onPress, status, now, at, isPending, hasAddress = false, ...rest }) => {
    const { t } = useTranslation();
    const distance = useDistanceText(restaurant);
    const { id, name, cuisine, priceLevel, county, address } = restaurant;
    const facts = [t(`cuisine.${cuisine}`), priceSigns(priceLevel), (hasAddress && address) || t(`county.${county}`)];
    return (
        <ListCard testID="restaurant-row" icon="restaurant" onPress={() => onPress(restaurant)} {...rest}>
            <View style={styles.top}>
                <AppText weight="bold" style={styles.name}>
                    {name}
                </AppText>
                {Boolean(distance) && (
                    <AppText variant="caption" color="muted">
                        {distance}
                    </AppText>
                )}
            </View>
            <AppText variant="caption" color="muted">
                {facts.join(" · ")}
            </AppText>
            <StatusLine status={status} now={now} at={at} isPending={isPending} />
            <AwardBadges restaurantId={id} />
            <ChannelLine restaurantId={id} />
        </ListCard>
    );
};

export default memo(RestaurantRow);
