import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/atoms/AppText/AppText";
import Icon from "../../components/atoms/Icon/Icon";
import Touchable from "../../components/atoms/Touchable/Touchable";
import SectionCard from "../../components/molecules/SectionCard/SectionCard";
import { useCatalogue } from "../../data/useCatalogue";
import { guideOf } from "../../domain/catalogue/guide";
import { openVideo } from "../../actions/links";
import { styles } from "./styles";

/**
 * The videos that recommend a restaurant, newest first. Each opens outside the app.
 * @param {object} props
 * @param {string} props.restaurantId
 */
const RecommendationsCard = ({ restaurantId }) => {
    const { t } = useTranslation("restaurant");
    const guide = guideOf(useCatalogue().catalogue);
    const recommendations = guide.recommendationsOf(restaurantId);
    if (recommendations.length === 0) return null;
    return (
        <SectionCard icon="play-circle" title={t("recommendedBy")}>
            {recommendations.map(({ id, channelId, videoTitle, videoUrl, videoDate }) => (
                <Touchable key={id} style={styles.entry} onPress={() => openVideo(videoUrl)}>
                    <View style={styles.fill}>
                        <View style={styles.entryTop}>
                            <AppText weight="bold">{guide.channelById(channelId)?.name}</AppText>
                            <AppText variant="caption" color="muted">
                                {videoDate}
                            </AppText>
                        </View>
                        <AppText variant="small" color="muted">
                            {videoTitle}
                        </AppText>
                    </View>
                    <Icon name="open-outline" color="action" />
                </Touchable>
            ))}
        </SectionCard>
    );
};

export default RecommendationsCard;
