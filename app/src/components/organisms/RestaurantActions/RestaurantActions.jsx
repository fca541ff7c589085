import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCatalogue } from "../../../data/useCatalogue";
import { guideOf } from "../../../domain/catalogue/guide";
import { callPhone, openDirections, openVideo } from "../../../actions/links";
import Button from "../../atoms/Button/Button";
import { styles } from "./styles";

/**
 * Directions, the newest video and Call, each when the restaurant has what it takes.
 * @param {object} props
 * @param {object} props.restaurant
 * @param {boolean} [props.isBrief] Keeps to two buttons, so Call shows only when there is no video
 */
const RestaurantActions = ({ restaurant, isBrief = false }) => {
    const { t } = useTranslation("restaurant");
    const [video] = guideOf(useCatalogue().catalogue).recommendationsOf(restaurant.id);
    const hasCall = Boolean(restaurant.phone) && !(isBrief && video);
    return (
        <View style={styles.actions}>
            <Button
                icon="navigate"
                title={t("directions")}
                style={styles.action}
                onPress={() => openDirections(restaurant)}
            />
            {video && (
                <Button
                    variant="quiet"
                    icon="play"
                    title={t("openVideo")}
                    style={styles.action}
                    onPress={() => openVideo(video.videoUrl)}
                />
            )}
            {hasCall && (
                <Button
                    variant="quiet"
                    icon="call"
                    title={t("call")}
                    style={styles.action}
                    onPress={() => callPhone(restaurant.phone)}
                />
            )}
        </View>
    );
};

export default RestaurantActions;
