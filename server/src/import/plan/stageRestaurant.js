import { COUNTY_LABELS } from "../../../../core/src/labels.js";
import { RowRefusal } from "../errors.js";
import { countyAt, countyOf } from "../../places/county.js";
import { publishing } from "./publishing.js";
import { stagePlace } from "./stagePlace.js";

const countyFor = ({ counties }, spot) => {
    const county = counties.length === 1 ? counties[0] : countyOf(spot);
    if (county && (counties.length === 0 || counties.includes(county))) return county;
    const names = counties.map((each) => COUNTY_LABELS[each].en).join(" or ");
    throw new RowRefusal(
        names
            ? `The county could be ${names}, and the coordinates are in neither.`
            : "The coordinates are at sea or abroad. Check them, or add the county.",
    );
};

const createRestaurant = (plan, { values: row, warnings }, { place, match }) => {
    const priceLevel = row.priceLevel ?? plan.options.price;
    if (!priceLevel)
        throw new RowRefusal(
            "The price is missing. Fill in a price column, or give a price for rows that lack one (--price).",
        );
    const own = match?.by === "ownId" ? row : {};
    const spot = { address: own.address ?? place.address, lat: own.lat ?? place.lat, lng: own.lng ?? place.lng };
    const restaurant = plan.draft.create("restaurants", {
        ...spot,
        id: row.restaurantId,
        placeId: place.placeId,
        name: row.name,
        phone: own.phone ?? place.phone,
        county: countyFor(row, spot),
        cuisine: row.cuisine ?? plan.options.cuisine ?? "other",
        priceLevel,
        published: publishing(plan, row.published),
    });
    const actual = countyAt(spot);
    if (actual !== restaurant.county) {
        const where = actual ? `in ${COUNTY_LABELS[actual].en}` : "at sea or abroad";
        warnings.push(
            `The row says ${COUNTY_LABELS[restaurant.county].en}, but its coordinates are ${where}. Check the pin.`,
        );
    }
    plan.draft.whenKept(() => plan.restaurantsAt.add(place.placeId, restaurant.id));
    return restaurant;
};

const updateRestaurant = (plan, { values: row }, { restaurant, match, earlierRow }) => {
    // An award list knows a cuisine less well than the list that brought the restaurant, and "other" says nothing.
    const mayReplace =
        restaurant.cuisine === "other" || (!earlierRow && (plan.kind !== "awards" || match.by === "ownId"));
    return plan.draft.update("restaurants", restaurant, {
        cuisine: mayReplace && row.cuisine !== "other" ? row.cuisine : undefined,
        priceLevel: earlierRow ? undefined : row.priceLevel,
        county: match.by === "ownId" && row.counties.length === 1 ? row.counties[0] : undefined,
        published: publishing(plan, row.published),
    });
};

/**
 * Stages a row's place and its restaurant.
 * @param {import("./plan.js").Plan} plan
 * @param {import("../rows.js").Item} item
 * @returns {{ restaurant: object, earlierRow?: number }} With the number of an earlier row for the same place
 */
export const stageRestaurant = (plan, item) => {
    const staged = stagePlace(plan, item);
    const restaurant = (staged.restaurant ? updateRestaurant : createRestaurant)(plan, item, staged);
    item.restaurantId = restaurant.id;
    return { restaurant, earlierRow: staged.earlierRow };
};
