import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/atoms/AppText/AppText";
import IconButton from "../../components/atoms/IconButton/IconButton";
import IconRow from "../../components/atoms/IconRow/IconRow";
import AwardBadges from "../../components/organisms/AwardBadges/AwardBadges";
import { isMapAvailable } from "../../map/canvas/availability";
import RestaurantActions from "../../components/organisms/RestaurantActions/RestaurantActions";
import SaveButton from "../../components/organisms/SaveButton/SaveButton";
import SectionCard from "../../components/molecules/SectionCard/SectionCard";
import StatusLine from "../../components/molecules/StatusLine/StatusLine";
import { useNow } from "../../data/clock";
import { useCatalogue } from "../../data/useCatalogue";
import { useStatuses } from "../../data/useStatuses";
import { localNumber } from "../../domain/catalogue/dialNumber";
import { guideOf } from "../../domain/catalogue/guide";
import { hoursToday } from "../../domain/status/hoursFacts";
import { dayHoursText } from "../../i18n/statusText";
import { useDistanceText } from "../../hooks/useDistanceText";
import { priceBand, priceSigns } from "../../i18n/filterText";
import { useShowOnMap } from "../../map/screen/useShowOnMap";
import HoursWarnings from "./HoursWarnings";
import { styles } from "./styles";

const FACT = { variant: "body", color: "text", selectable: true };

/**
 * What a diner decides by, and the ways to act on it.
 * @param {object} props
 * @param {object} props.restaurant
 */
const SummaryCard = ({ restaurant }) => {
    const { t } = useTranslation("restaurant");
    const { id, name, cuisine, priceLevel, placeId, address, county, phone } = restaurant;
    const guide = guideOf(useCatalogue().catalogue);
    const now = useNow();
    const statusOf = useStatuses([placeId]);
    const distance = useDistanceText(restaurant);
    const showOnMap = useShowOnMap();

    const status = statusOf(placeId);
    const todayHours = hoursToday(status, now);
    const facts = [t(`common:cuisine.${cuisine}`), `${priceSigns(priceLevel)} (${priceBand(t, priceLevel)})`, distance];
    const dishes = new Set([...guide.recommendationsOf(id), ...guide.awardsOf(id)].flatMap(({ dish }) => dish ?? []));

    return (
        <SectionCard>
            <View style={styles.withButton}>
                <AppText selectable variant="display" style={styles.fill}>
                    {name}
                </AppText>
                <SaveButton kind="restaurant" record={restaurant} variant="quiet" />
            </View>
            <AppText variant="small" color="muted">
                {facts.filter(Boolean).join(" · ")}
            </AppText>
            <StatusLine status={status} isPending={statusOf.isPending(placeId)} now={now} />
            <AwardBadges restaurantId={id} />
            {todayHours && (
                <IconRow icon="time-outline" {...FACT}>
                    {t("todayHours", { hours: dayHoursText(t, todayHours) })}
                </IconRow>
            )}
            {dishes.size > 0 && (
                <IconRow icon="restaurant-outline" {...FACT}>
                    {t("dish", { dish: [...dishes].join(t("filters:listSeparator")) })}
                </IconRow>
            )}
            <View style={styles.withButton}>
                <View style={styles.fill}>
                    <IconRow icon="location-outline" {...FACT}>
                        {address || t(`common:county.${county}`)}
                    </IconRow>
                </View>
                {isMapAvailable && (
                    <IconButton
                        icon="map-outline"
                        color="action"
                        label={t("showOnMap")}
                        style={styles.lineButton}
                        onPress={() => showOnMap(restaurant)}
                    />
                )}
            </View>
            {Boolean(phone) && (
                <IconRow icon="call-outline" {...FACT}>
                    {localNumber(phone)}
                </IconRow>
            )}
            {status && <HoursWarnings status={status} now={now} />}
            <View style={styles.actions}>
                <RestaurantActions restaurant={restaurant} />
            </View>
        </SectionCard>
    );
};

export default SummaryCard;
