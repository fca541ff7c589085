import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/atoms/AppText/AppText";
import Spinner from "../../../components/atoms/Spinner/Spinner";
import RestaurantRow from "../../../components/organisms/RestaurantRow/RestaurantRow";
import { useNow } from "../../../data/clock";
import { useCatalogue } from "../../../data/useCatalogue";
import { useIsDegraded } from "../../../data/useIsDegraded";
import { useStatuses } from "../../../data/useStatuses";
import { findNeighbours } from "../../../domain/catalogue/sorting";
import { shownState } from "../../../domain/status/statusPhrase";

const MOST_CHECKED = 30;
const MOST_OFFERED = 3;
const FURTHEST_METRES = 5000;

/**
 * The nearest other places that are open now. Offline no status is known, so it offers the nearest and says so.
 * @param {object} props
 * @param {object} props.restaurant
 * @param {() => void} props.onLeave Called when one is opened
 */
const OpenNearby = ({ restaurant, onLeave }) => {
    const { t } = useTranslation("report");
    const navigation = useNavigation();
    const { catalogue, phase } = useCatalogue();
    const { restaurants } = catalogue;
    const now = useNow();
    const isDegraded = useIsDegraded();
    const neighbours = useMemo(
        () => findNeighbours(restaurants, restaurant, FURTHEST_METRES).slice(0, MOST_CHECKED),
        [restaurants, restaurant],
    );
    const statusOf = useStatuses(neighbours.map(({ placeId }) => placeId));
    if (phase !== "ready") return isDegraded ? null : <Spinner />;
    if (neighbours.some(({ placeId }) => statusOf.isPending(placeId))) return <Spinner />;

    const offered = neighbours
        .filter(({ placeId }) => isDegraded || shownState(statusOf(placeId), now) === "open")
        .slice(0, MOST_OFFERED);
    if (offered.length === 0) return <AppText>{t("noneNearby")}</AppText>;

    const open = ({ id }) => {
        onLeave();
        navigation.push("RestaurantDetail", { id });
    };
    return (
        <>
            <AppText role="heading" aria-level={2} variant="heading">
                {t(isDegraded ? "nearby" : "openNearby")}
            </AppText>
            {offered.map((each) => (
                <RestaurantRow
                    key={each.id}
                    restaurant={each}
                    origin={restaurant}
                    status={statusOf(each.placeId)}
                    now={now}
                    onPress={open}
                />
            ))}
        </>
    );
};

export default OpenNearby;
