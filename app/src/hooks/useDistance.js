import { metresBetween } from "@foodmap/core/geo";
import { useTranslation } from "react-i18next";
import { useLocationStore } from "../data/useLocation";
import { estimateWalk } from "../domain/catalogue/walking";

const formatLength = (t, metres, isApproximate) => {
    const kilometres = (amount) => t("kilometres", { amount });
    if (isApproximate) return t("about", { distance: kilometres(Math.max(1, Math.round(metres / 1000))) });

    const tens = Math.round(metres / 10) * 10;
    if (tens < 1000) return t("metres", { amount: Math.max(10, tens) });
    return kilometres((metres / 1000).toFixed(metres < 9950 ? 1 : 0));
};

/**
 * How far away a place is, or null when there is nowhere to measure from. `length` is rounded as a person would say
 * it: "350 m", "1.4 km". `text` is the walk when the diner's own exact position is near enough, and else the length.
 * @param {{ lat: number, lng: number }} place
 * @param {{ lat: number, lng: number } | null} [origin] Measured from, in place of the diner
 * @returns {{ metres: number, walkMinutes: number | null, length: string, text: string } | null}
 */
export const useDistance = (place, origin = null) => {
    const { t } = useTranslation("restaurant");
    const { position, isApproximate } = useLocationStore();
    if (!origin && !position) return null;

    const metres = metresBetween(origin ?? position, place);
    const walkMinutes = origin || isApproximate ? null : estimateWalk(metres);
    const length = formatLength(t, metres, !origin && isApproximate);
    return { metres, walkMinutes, length, text: walkMinutes ? t("walk", { minutes: walkMinutes }) : length };
};
