import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/atoms/Button/Button";
import ShowMore from "../../components/molecules/ShowMore/ShowMore";
import RestaurantRow from "../../components/organisms/RestaurantRow/RestaurantRow";
import SaveAllButton from "../../components/organisms/SaveAllButton/SaveAllButton";
import SaveButton from "../../components/organisms/SaveButton/SaveButton";
import { useCatalogue } from "../../data/useCatalogue";
import { useLinked } from "../../data/useRecord";
import { findRestaurant } from "../../domain/catalogue/merges";
import { readListIds, writeListPath } from "../../domain/catalogue/savedLists";
import { useOpenRestaurant } from "../../hooks/useOpenRestaurant";
import MapPage from "../../map/page/MapPage";
import MissingPage from "../../map/page/MissingPage";
import PageSummary from "../../map/page/PageSummary";
import { usePageStatuses } from "../../map/page/usePageStatuses";
import { useShowResults } from "../../map/screen/useShowResults";

const findEach = (catalogue, ids) => readListIds(ids).map((id) => findRestaurant(catalogue, id));

/** Undefined while any is missing, so that the device syncs before it calls one removed. */
const findAll = (catalogue, ids) => {
    const found = findEach(catalogue, ids);
    return found.length > 0 && found.every(Boolean) ? found : undefined;
};

/** The places that a friend shared. The link is all there is of the list. */
const SharedList = ({ route }) => {
    const { t } = useTranslation("discover");
    const ids = String(route.params?.ids ?? "");
    const { catalogue } = useCatalogue();
    const linked = useLinked(ids, findAll);
    const openRestaurant = useOpenRestaurant();
    const showResults = useShowResults();

    const found = useMemo(() => findEach(catalogue, ids), [catalogue, ids]);
    const restaurants = useMemo(() => [...new Set(found.filter(Boolean))], [found]);
    const { openFact, getRowProps } = usePageStatuses(restaurants);
    const heading = t("list.title");
    if (restaurants.length === 0)
        return <MissingPage heading={heading} linked={linked} icon="list-outline" message={t("list.removed")} />;

    const title = t("list.shareTitle", { count: restaurants.length });
    const shownIds = restaurants.map(({ id }) => id);
    const missing = linked.phase === "removed" && t("list.missing", { count: found.filter((one) => !one).length });
    return (
        <MapPage
            testID="shared-list"
            heading={heading}
            title={title}
            path={writeListPath(shownIds)}
            restaurants={restaurants}
        >
            <PageSummary title={title} facts={[openFact, missing]}>
                <SaveAllButton restaurants={restaurants} />
                <Button
                    variant="quiet"
                    icon="map-outline"
                    title={t("restaurant:showOnMap")}
                    onPress={() => showResults({ subset: { label: heading, ids: shownIds } })}
                />
            </PageSummary>
            <ShowMore
                items={restaurants}
                renderItem={(restaurant) => (
                    <RestaurantRow
                        key={restaurant.id}
                        {...getRowProps(restaurant)}
                        trailing={<SaveButton kind="restaurant" record={restaurant} />}
                        onPress={openRestaurant}
                    />
                )}
            />
        </MapPage>
    );
};

export default SharedList;
