import { useTranslation } from "react-i18next";
import { useLinked } from "../../data/useRecord";
import { findVideo } from "../../domain/catalogue/videos";
import MissingPage from "../../map/page/MissingPage";
import VideoPage from "./VideoPage";

/** The shops and products of one video. */
const Video = ({ route }) => {
    const { t } = useTranslation("discover");
    const linked = useLinked(route.params.id, findVideo, { withProducts: true });
    if (linked.record) return <VideoPage video={linked.record} />;
    return (
        <MissingPage
            heading={t("video.title")}
            linked={linked}
            icon="play-circle-outline"
            message={t("video.removed")}
        />
    );
};

export default Video;
