import { useTranslation } from "react-i18next";
import RestaurantRow from "../../components/organisms/RestaurantRow/RestaurantRow";
import Sheet from "../../components/molecules/Sheet/Sheet";
import { useNow } from "../../data/clock";
import { useStatuses } from "../../data/useStatuses";

/**
 * The restaurants of a cluster that no zoom can split, such as the stalls of one market.
 * @param {object} props
 * @param {object[]} props.restaurants
 * @param {number | null} props.at The time that the diner chose in place of now
 * @param {(restaurant: object) => void} props.onPress
 * @param {() => void} props.onClose
 */
const SpotSheet = ({ restaurants, at, onPress, onClose }) => {
    const { t } = useTranslation("map");
    const now = useNow();
    const statusOf = useStatuses(restaurants.map(({ placeId }) => placeId));
    return (
        <Sheet isOpen title={t("sameSpot", { total: restaurants.length })} onClose={onClose}>
            {restaurants.map((restaurant) => (
                <RestaurantRow
                    key={restaurant.id}
                    restaurant={restaurant}
                    status={statusOf(restaurant.placeId)}
                    isPending={statusOf.isPending(restaurant.placeId)}
                    now={now}
                    at={at}
                    onPress={onPress}
                />
            ))}
        </Sheet>
    );
};

export default SpotSheet;
