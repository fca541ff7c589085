import { countyFromAddress } from "@foodmap/core/counties";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/molecules/Banner/Banner";
import { countyAt } from "../../../data/countyAt";
import { useDebounced } from "../../../hooks/useDebounced";
import { pointOf } from "../../values";

/** The county under a coordinates text: null at sea, and undefined until it is known. */
const useCountyUnder = (coordinates) => {
    const point = pointOf(coordinates);
    const queryFn = () => countyAt(point);
    return useQuery({ queryKey: ["countyAt", point], queryFn, enabled: point !== null, networkMode: "always" }).data;
};

/**
 * Warns of a pin that is out at sea, or in another county than the form's or than it was. It never stops a save.
 * @param {{ editor: ReturnType<typeof import("./useEditor").useEditor> }} props
 */
const PinWarning = ({ editor: { values, base, fill } }) => {
    const { t } = useTranslation("sources");
    const actual = useCountyUnder(useDebounced(values.coordinates));
    const before = useCountyUnder(base.coordinates);
    const expected = values.county ?? countyFromAddress(values.address) ?? before;
    if (actual === null) return <Banner isInset tone="warning" icon="warning-outline" message={t("pin.atSea")} />;
    if (!actual || !expected || actual === expected) return null;

    const [county, other] = [actual, expected].map((each) => t(`common:county.${each}`));
    const action = { title: t("pin.useCounty", { county }), onPress: () => fill({ county: actual }) };
    return (
        <Banner
            isInset
            tone="warning"
            icon="warning-outline"
            message={t("pin.otherCounty", { actual: county, expected: other })}
            action={"county" in values ? action : undefined}
        />
    );
};

export default PinWarning;
