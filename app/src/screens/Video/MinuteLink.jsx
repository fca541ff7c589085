import { formatVideoTime } from "@foodmap/core/videoLinks";
import { useTranslation } from "react-i18next";
import { openRecommendation } from "../../actions/links";
import AppText from "../../components/atoms/AppText/AppText";
import Icon from "../../components/atoms/Icon/Icon";
import Touchable from "../../components/atoms/Touchable/Touchable";
import { sizes } from "../../theme/theme";
import { styles } from "./styles";

/**
 * Opens the video where it comes to a restaurant.
 * @param {object} props
 * @param {string} props.name The restaurant's
 * @param {object} props.recommendation
 */
const MinuteLink = ({ name, recommendation }) => {
    const { t } = useTranslation("discover");
    const time = formatVideoTime(recommendation.startSeconds);
    return (
        <Touchable
            role="link"
            label={t("video.watchFrom", { name, time })}
            style={styles.minute}
            onPress={() => openRecommendation(recommendation)}
        >
            <Icon name="play-circle" size={sizes.iconLarge} color="action" />
            <AppText variant="tab" color="action">
                {time}
            </AppText>
        </Touchable>
    );
};

export default MinuteLink;
