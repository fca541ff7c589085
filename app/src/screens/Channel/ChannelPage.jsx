import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { openWebPage } from "../../actions/links";
import Button from "../../components/atoms/Button/Button";
import TextLink from "../../components/atoms/TextLink/TextLink";
import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import ShowMore from "../../components/molecules/ShowMore/ShowMore";
import VideoRow from "../../components/organisms/VideoRow/VideoRow";
import { useCatalogue } from "../../data/useCatalogue";
import { listVideos } from "../../domain/catalogue/videos";
import { useFollows } from "../../hooks/useSaved";
import MapPage from "../../map/page/MapPage";
import PageSummary from "../../map/page/PageSummary";
import { useShowResults } from "../../map/screen/useShowResults";

const FIRST_VIDEOS = 15;

/** @param {{ channel: { id: string, name: string, videoPlatformUrl: string | null } }} props */
const ChannelPage = ({ channel }) => {
    const { t } = useTranslation("discover");
    const { id, name, videoPlatformUrl } = channel;
    const { catalogue } = useCatalogue({ withProducts: true });
    const showResults = useShowResults();
    const follows = useFollows();
    const isFollowed = follows.isSaved("channel", id);

    const videos = useMemo(() => listVideos(catalogue, id), [catalogue, id]);
    const restaurants = useMemo(
        () => [...new Set(videos.flatMap(({ stops }) => stops.map(({ restaurant }) => restaurant)))],
        [videos],
    );
    const showOnMap = () =>
        showResults({ subset: { label: name, ids: restaurants.map((restaurant) => restaurant.id) } });

    return (
        <MapPage
            testID="channel-page"
            heading={t("channel.title")}
            title={name}
            path={`/channel/${id}`}
            restaurants={restaurants}
        >
            <PageSummary
                title={name}
                facts={[t("videos", { count: videos.length }), t("places", { count: restaurants.length })]}
                link={
                    Boolean(videoPlatformUrl) && (
                        <TextLink title={t("channel.visit")} onPress={() => openWebPage(videoPlatformUrl)} />
                    )
                }
            >
                <Button
                    variant={isFollowed ? "quiet" : "primary"}
                    icon={isFollowed ? "checkmark" : "add"}
                    title={t(isFollowed ? "channel.following" : "channel.follow")}
                    onPress={() => follows.toggle("channel", channel)}
                />
                {restaurants.length > 0 && (
                    <Button variant="quiet" icon="map-outline" title={t("restaurant:showOnMap")} onPress={showOnMap} />
                )}
            </PageSummary>
            <ShowMore
                first={FIRST_VIDEOS}
                items={videos}
                renderItem={(video) => <VideoRow key={video.id} video={video} />}
            />
            {videos.length === 0 && <EmptyState icon="play-circle-outline" message={t("channel.empty")} />}
        </MapPage>
    );
};

export default ChannelPage;
