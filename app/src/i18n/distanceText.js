/**
 * A distance as a person would round it: "350 m", "1.4 km", "27 km".
 * @param {import("i18next").TFunction} t
 * @param {number} metres
 * @param {boolean} [isApproximate] The phone gave only a rough position
 */
export const distanceText = (t, metres, isApproximate = false) => {
    const kilometres = (amount) => t("restaurant:kilometres", { amount });
    if (isApproximate) return t("restaurant:about", { distance: kilometres(Math.max(1, Math.round(metres / 1000))) });

    const tens = Math.round(metres / 10) * 10;
    if (tens < 1000) return t("restaurant:metres", { amount: Math.max(10, tens) });
    return kilometres((metres / 1000).toFixed(metres < 9950 ? 1 : 0));
};
