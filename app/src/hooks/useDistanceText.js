import { metresBetween } from "@foodmap/core/geo";
import { useTranslation } from "react-i18next";
import { useLocationStore } from "../data/useLocation";

const distanceText = (t, metres, isApproximate) => {
    const kilometres = (amount) => t("kilometres", { amount });
    if (isApproximate) return t("about", { distance: kilometres(Math.max(1, Math.round(metres / 1000))) });

    const tens = Math.round(metres / 10) * 10;
    if (tens < 1000) return t("metres", { amount: Math.max(10, tens) });
    return kilometres((metres / 1000).toFixed(metres < 9950 ? 1 : 0));
};

/**
 * How far the diner is from a place, as a person would round it: "350 m", "1.4 km". Null without a position.
 * @param {{ lat: number, lng: number }} place
 */
export const useDistanceText = (place) => {
    const { t } = useTranslation("restaurant");
    const { position, isApproximate } = useLocationStore();
    return position && distanceText(t, metresBetween(position, place), isApproximate);
};
