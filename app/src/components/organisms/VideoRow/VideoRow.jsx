import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useVideoTitle } from "../../../hooks/useVideoTitle";
import AppText from "../../atoms/AppText/AppText";
import ListCard from "../../molecules/ListCard/ListCard";
import RestaurantPicture from "../RestaurantPicture/RestaurantPicture";

/**
 * A video's card, which opens its page.
 * @param {{ video: import("../../../domain/catalogue/videos").Video }} props
 */
const VideoRow = ({ video }) => {
    const { t } = useTranslation("discover");
    const navigation = useNavigation();
    const title = useVideoTitle(video);
    const { id, date, stops, products } = video;
    const facts = [
        date,
        stops.length > 0 && t("places", { count: stops.length }),
        products.length > 0 && t("products", { count: products.length }),
    ];
    const names = [...stops.map(({ restaurant }) => restaurant), ...products].map(({ name }) => name);
    return (
        <ListCard
            testID="video-row"
            {...(stops.length > 0
                ? { picture: <RestaurantPicture restaurant={stops[0].restaurant} /> }
                : { icon: "basket" })}
            onPress={() => navigation.navigate("Video", { id })}
        >
            <AppText weight="bold" numberOfLines={2}>
                {title}
            </AppText>
            <AppText variant="caption" color="muted">
                {facts.filter(Boolean).join(" · ")}
            </AppText>
            <AppText variant="caption" numberOfLines={1}>
                {names.join(t("filters:listSeparator"))}
            </AppText>
        </ListCard>
    );
};

export default VideoRow;
