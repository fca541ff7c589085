import { useTranslation } from "react-i18next";
import { useNow } from "../../data/clock";
import { useStatuses } from "../../data/useStatuses";
import { statusPhrase } from "../../domain/status/statusPhrase";
import { useChosenAt } from "../chosenTime/useChosenAt";

/**
 * The statuses of a page's restaurants. `getRowProps(restaurant)` gives a `RestaurantRow` its own, and `openFact` says
 * how many are open, if any.
 * @param {object[]} restaurants
 */
export const usePageStatuses = (restaurants) => {
    const { t } = useTranslation("discover");
    const now = useNow();
    const at = useChosenAt();
    const statusOf = useStatuses(restaurants.map(({ placeId }) => placeId));
    const open = restaurants.filter(({ placeId }) => statusPhrase(statusOf(placeId), now, at).state === "open").length;
    return {
        openFact: open > 0 && t("openCount", { count: open }),
        getRowProps: (restaurant) => {
            const { placeId } = restaurant;
            return { restaurant, status: statusOf(placeId), isPending: statusOf.isPending(placeId), now, at };
        },
    };
};
