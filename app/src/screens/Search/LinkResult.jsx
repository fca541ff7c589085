import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import CatalogueWait from "../../components/molecules/CatalogueWait/CatalogueWait";
import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import VideoRow from "../../components/organisms/VideoRow/VideoRow";
import { useLinked } from "../../data/useRecord";
import { findVideo } from "../../domain/catalogue/videos";

/**
 * Opens the page of a pasted link's video. Its card stays here for the way back.
 * @param {{ videoId: string }} props
 */
const LinkResult = ({ videoId }) => {
    const { t } = useTranslation("discover");
    const navigation = useNavigation();
    const { record: video, phase, refresh } = useLinked(videoId, findVideo, { withProducts: true });
    const foundId = video?.id;

    useEffect(() => {
        if (foundId) navigation.navigate("Video", { id: foundId });
    }, [navigation, foundId]);

    if (video) return <VideoRow video={video} />;
    if (phase !== "removed") return <CatalogueWait phase={phase} onRetry={refresh} />;
    return (
        <EmptyState
            role="status"
            icon="play-circle-outline"
            message={t("video.removed")}
            hint={t("video.removedHint")}
        />
    );
};

export default LinkResult;
