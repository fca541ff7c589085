import { useTranslation } from "react-i18next";
import { useRecords } from "../../../data/useCatalogue";
import { guideOf } from "../../../domain/catalogue/guide";
import AppText from "../../atoms/AppText/AppText";

const findDish = (records) => records.find(({ dish }) => dish)?.dish;

/**
 * What to order at a restaurant and who recommends it, on one line.
 * @param {object} props
 * @param {string} props.restaurantId
 * @param {object} [props.recommendation] Shows only this one's dish, as on its video's page
 */
const DishLine = ({ restaurantId, recommendation }) => {
    const { t } = useTranslation("restaurant");
    const guide = guideOf(useRecords());
    const dish = recommendation
        ? recommendation.dish
        : (findDish(guide.recommendationsOf(restaurantId)) ?? findDish(guide.awardsOf(restaurantId)));
    const channels = recommendation ? [] : guide.channelsOf(restaurantId);
    const who =
        channels.length > 1
            ? t("channelAndOthers", { name: channels[0].name, others: channels.length - 1 })
            : channels[0]?.name;
    if (!dish && !who) return null;
    return (
        <AppText variant="caption" color="muted" numberOfLines={1}>
            {Boolean(dish) && (
                <AppText variant="caption" weight="bold">
                    {dish}
                </AppText>
            )}
            {Boolean(dish && who) && " · "}
            {who}
        </AppText>
    );
};

export default DishLine;
