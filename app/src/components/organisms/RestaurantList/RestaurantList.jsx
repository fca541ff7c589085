import { useCallback, useState } from "react";
import { useNow } from "../../../data/clock";
import { useStatuses } from "../../../data/useStatuses";
import CardList from "../CardList/CardList";
import RestaurantRow from "../RestaurantRow/RestaurantRow";
import { styles } from "./styles";

// Long enough that rows which fly past are never asked about.
const VIEWABILITY = { minimumViewTime: 80 };
const FIRST_SCREENFUL = { first: 0, last: 5 };

const idOf = ({ id }) => id;

/**
 * Restaurants as cards. It asks for the status of only the rows on screen. Other props go to `CardList`.
 * @param {object} props
 * @param {object[]} props.restaurants
 * @param {(restaurant: object) => void} props.onPress Keep it stable, or every row is redrawn
 * @param {number | null} [props.at] The time that the diner chose in place of now
 * @param {{ lat: number, lng: number } | null} [props.origin] Where distances are from, in place of the diner
 * @param {boolean} [props.hasAddress]
 */
const RestaurantList = ({ restaurants, onPress, at, origin, hasAddress, ...rest }) => {
    const now = useNow();
    const [{ first, last }, setOnScreen] = useState(FIRST_SCREENFUL);
    const statusOf = useStatuses(restaurants.slice(first, last + 1).map(({ placeId }) => placeId));

    const noteOnScreen = useCallback(({ viewableItems }) => {
        const indexes = viewableItems.map(({ index }) => index);
        setOnScreen(indexes.length > 0 ? { first: Math.min(...indexes), last: Math.max(...indexes) } : FIRST_SCREENFUL);
    }, []);

    return (
        <CardList
            data={restaurants}
            keyExtractor={idOf}
            viewabilityConfig={VIEWABILITY}
            onViewableItemsChanged={noteOnScreen}
            renderCard={(restaurant) => (
                <RestaurantRow
                    restaurant={restaurant}
                    status={statusOf(restaurant.placeId)}
                    isPending={statusOf.isPending(restaurant.placeId)}
                    now={now}
                    at={at}
                    origin={origin}
                    hasAddress={hasAddress}
                    style={styles.row}
                    onPress={onPress}
                />
            )}
            {...rest}
        />
    );
};

export default RestaurantList;
