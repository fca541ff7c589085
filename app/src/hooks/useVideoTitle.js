import { useTranslation } from "react-i18next";
import { useCatalogue } from "../data/useCatalogue";
import { guideOf } from "../domain/catalogue/guide";

/**
 * A video's title, or a description of one that has only products.
 * @param {import("../domain/catalogue/videos").Video} video
 */
export const useVideoTitle = ({ title, channelId }) => {
    const { t } = useTranslation("discover");
    const channel = guideOf(useCatalogue().catalogue).channelById(channelId);
    return title ?? t("video.untitled", { name: channel?.name });
};
