import { linkToSecond } from "@foodmap/core/videoLinks";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { openVideo } from "../../actions/links";
import Button from "../../components/atoms/Button/Button";
import TextLink from "../../components/atoms/TextLink/TextLink";
import ProductRow from "../../components/organisms/ProductRow/ProductRow";
import RestaurantRow from "../../components/organisms/RestaurantRow/RestaurantRow";
import SaveAllButton from "../../components/organisms/SaveAllButton/SaveAllButton";
import { useCatalogue } from "../../data/useCatalogue";
import { guideOf } from "../../domain/catalogue/guide";
import { useOpenRestaurant } from "../../hooks/useOpenRestaurant";
import { useVideoTitle } from "../../hooks/useVideoTitle";
import MapPage from "../../map/page/MapPage";
import PageSummary from "../../map/page/PageSummary";
import { usePageStatuses } from "../../map/page/usePageStatuses";
import MinuteLink from "./MinuteLink";

/** @param {{ video: import("../../domain/catalogue/videos").Video }} props */
const VideoPage = ({ video }) => {
    const { t } = useTranslation("discover");
    const navigation = useNavigation();
    const openRestaurant = useOpenRestaurant();
    const { id, url, date, stops, products } = video;
    const title = useVideoTitle(video);
    const channel = guideOf(useCatalogue().catalogue).channelById(video.channelId);
    const restaurants = useMemo(() => stops.map(({ restaurant }) => restaurant), [stops]);
    const { openFact, getRowProps } = usePageStatuses(restaurants);

    return (
        <MapPage
            testID="video-page"
            isNumbered
            heading={t("video.title")}
            title={title}
            path={`/video/${id}`}
            restaurants={restaurants}
        >
            <PageSummary
                title={title}
                facts={[
                    date,
                    stops.length > 0 && t("places", { count: stops.length }),
                    openFact,
                    products.length > 0 && t("products", { count: products.length }),
                ]}
                link={
                    channel && (
                        <TextLink
                            title={channel.name}
                            onPress={() => navigation.navigate("Channel", { id: channel.id })}
                        />
                    )
                }
            >
                <Button icon="play" title={t("video.watch")} onPress={() => openVideo(linkToSecond(url, 0))} />
                <SaveAllButton variant="quiet" restaurants={restaurants} products={products} />
            </PageSummary>
            {stops.map(({ restaurant, recommendation }, index) => (
                <RestaurantRow
                    key={restaurant.id}
                    {...getRowProps(restaurant)}
                    hasDistance={recommendation.startSeconds === null}
                    number={index + 1}
                    recommendation={recommendation}
                    trailing={
                        recommendation.startSeconds !== null && (
                            <MinuteLink name={restaurant.name} recommendation={recommendation} />
                        )
                    }
                    onPress={openRestaurant}
                />
            ))}
            {products.map((product) => (
                <ProductRow
                    key={product.id}
                    product={product}
                    onPress={() => navigation.navigate("ProductDetail", { id: product.id })}
                />
            ))}
        </MapPage>
    );
};

export default VideoPage;
