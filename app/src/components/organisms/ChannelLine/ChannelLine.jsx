import { useTranslation } from "react-i18next";
import { useCatalogue } from "../../../data/useCatalogue";
import { guideOf } from "../../../domain/catalogue/guide";
import IconRow from "../../atoms/IconRow/IconRow";

/**
 * The channels that have recommended a restaurant.
 * @param {object} props
 * @param {string} props.restaurantId
 */
const ChannelLine = ({ restaurantId }) => {
    const { t } = useTranslation("filters");
    const channels = guideOf(useCatalogue().catalogue).channelsOf(restaurantId);
    if (channels.length === 0) return null;
    return (
        <IconRow icon="play-circle-outline" numberOfLines={2}>
            {channels.map(({ name }) => name).join(t("listSeparator"))}
        </IconRow>
    );
};

export default ChannelLine;
