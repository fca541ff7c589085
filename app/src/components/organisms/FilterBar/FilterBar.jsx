import { PRICE_LEVELS } from "@foodmap/core/enums";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { toggleValue, valuesOf } from "../../../domain/filters/filters";
import { useFilterLabel } from "../../../hooks/useFilterLabel";
import { priceBand } from "../../../i18n/filterText";
import { useLayout } from "../../../theme/useLayout";
import Pill from "../../atoms/Pill/Pill";
import PillRow from "./PillRow";
import { styles } from "./styles";

const offeredValues = (source, group) => (group === "price" ? PRICE_LEVELS : valuesOf(source, group));

/**
 * The pills under a header's title. The first row never shifts; chosen values without a pill come in a second one.
 * @param {object} props
 * @param {import("../../../domain/catalogue/sources").Source} props.source
 * @param {import("../../../domain/filters/filters").Filters} props.filters
 * @param {(filters: object) => void} props.onChange
 * @param {() => void} props.onOpenSheet
 * @param {string[]} [props.quickGroups] Groups with a one-tap pill for each value. Only the first is in the first row
 * @param {React.ReactNode} [props.before] Pills after the filter button
 * @param {React.ReactNode} [props.after] Pills at the end of the first row
 * @param {React.ReactNode} [props.firstChip] A removable filter that is not one of the source's groups
 */
const FilterBar = ({ source, filters, onChange, onOpenSheet, quickGroups = [], before, after, firstChip }) => {
    const { t } = useTranslation("filters");
    const { isWide, isShort } = useLayout();
    const labelOf = useFilterLabel();
    const toggle = (group, value) => () => onChange(toggleValue(filters, group, value));

    const [firstPills, ...otherPills] = quickGroups.map((group) =>
        offeredValues(source, group).map((value) => (
            <Pill
                key={`${group}:${value}`}
                title={labelOf(group, value)}
                isOn={filters[group]?.includes(value)}
                onPress={toggle(group, value)}
                {...(group === "price" && {
                    testID: `price-${value}`,
                    label: `${labelOf(group, value)}, ${priceBand(t, value)}`,
                })}
            />
        )),
    );

    const chips = source.groups.flatMap((group) =>
        (filters[group] ?? [])
            .filter((value) => !(quickGroups.includes(group) && offeredValues(source, group).includes(value)))
            .map((value) => (
                <Pill
                    key={`${group}:${value}`}
                    isOn
                    role="button"
                    title={labelOf(group, value)}
                    label={t("remove", { name: labelOf(group, value) })}
                    trailingIcon="close"
                    onPress={toggle(group, value)}
                />
            )),
    );
    const hasSecondRow = Boolean(firstChip) || chips.length + otherPills.flat().length > 0;
    const secondRow = (
        <>
            {firstChip}
            {chips}
            {otherPills.flat()}
        </>
    );

    return (
        <View style={isWide && !isShort && styles.wrapping}>
            <PillRow>
                <Pill role="button" icon="options-outline" label={t("title")} onPress={onOpenSheet} />
                {before}
                {firstPills}
                {after}
                {isShort && secondRow}
            </PillRow>
            {!isShort && hasSecondRow && <PillRow>{secondRow}</PillRow>}
        </View>
    );
};

export default FilterBar;
