import { PRICE_LEVELS } from "@foodmap/core/enums";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { toggleValue, valuesOf } from "../../../domain/filters/filters";
import { useFilterLabel } from "../../../hooks/useFilterLabel";
import { priceBand } from "../../../i18n/filterText";
import { useLayout } from "../../../theme/useLayout";
import Pill from "../../atoms/Pill/Pill";
import { fitPills } from "./fitPills";
import { styles } from "./styles";

// With more values than this chosen, a group has one chip for them all.
const MOST_CHIPS = 3;

/**
 * The pills under a header's title: one row of those that fit, then a chip for every other filter that is on.
 * Nothing scrolls, so a filter that is on is never out of sight.
 * @param {object} props
 * @param {import("../../../domain/catalogue/sources").Source} props.source
 * @param {import("../../../domain/filters/filters").Filters} props.filters
 * @param {(filters: object) => void} props.onChange
 * @param {() => void} props.onOpenSheet
 * @param {string[]} [props.quickGroups] Groups whose values get a pill each, the most wanted first
 * @param {string[]} [props.groupsOnCards] Groups that the screen shows itself, and so need no chip
 * @param {object} [props.firstPill] The props of a `Pill` that follows the filter button
 * @param {{ title: string, name?: string, icon?: string, onRemove: () => void }[]} [props.chips] Filters that are
 *     not among the source's groups
 */
const FilterBar = ({
    source,
    filters,
    onChange,
    onOpenSheet,
    quickGroups = [],
    firstPill,
    chips = [],
    groupsOnCards = [],
}) => {
    const { t } = useTranslation("filters");
    const { width, fontScale } = useWindowDimensions();
    const { isWide, isShort } = useLayout();
    // Beside the title, on a short screen, the row is narrower than the window.
    const [measuredWidth, setMeasuredWidth] = useState(0);
    const labelOf = useFilterLabel();
    const toggle = (group, value) => () => onChange(toggleValue(filters, group, value));

    const describe = (group, value) => {
        const title = labelOf(group, value);
        const pill = { group, value, isOn: filters[group]?.includes(value), onPress: toggle(group, value) };
        if (group === "saved") return { ...pill, icon: pill.isOn ? "heart" : "heart-outline", label: title };
        if (group !== "price") return { ...pill, title };
        return { ...pill, title, isNarrow: true, testID: `price-${value}`, label: `${title}, ${priceBand(t, value)}` };
    };
    const listValues = (group) =>
        group === "price" ? PRICE_LEVELS : source.toggles?.includes(group) ? [true] : valuesOf(source, group);
    const offered = quickGroups
        .filter((group) => source.groups.includes(group))
        .map((group) => listValues(group).map((value) => describe(group, value)));
    const rowWidth = isShort ? measuredWidth || width : width;
    const { pills, narrowWidth, isFull } = fitPills(offered, { rowWidth, fontScale, firstTitle: firstPill?.title });

    const groupChips = source.groups.flatMap((group) => {
        if (groupsOnCards.includes(group)) return [];
        const hasPill = (value) => pills.some((pill) => pill.group === group && pill.value === value);
        const [shown, rest] = [true, false].map((has) => (filters[group] ?? []).filter((one) => hasPill(one) === has));
        if (rest.length <= MOST_CHIPS) {
            return rest.map((value) => ({ title: labelOf(group, value), onRemove: toggle(group, value) }));
        }
        const title = `${labelOf(group, rest[0])} +${rest.length - 1}`;
        return [{ title, onRemove: () => onChange({ ...filters, [group]: shown }) }];
    });
    const allChips = [...chips, ...groupChips];
    const sizing = { minWidth: narrowWidth, flexGrow: isFull && !isWide ? 1 : 0 };

    return (
        <View onLayout={isShort ? ({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width) : undefined}>
            <View style={styles.row}>
                <Pill role="button" icon="options-outline" label={t("title")} style={sizing} onPress={onOpenSheet} />
                {firstPill && <Pill {...firstPill} style={sizing} />}
                {pills.map(({ group, value, ...pill }) => (
                    <Pill
                        key={`${group}:${value}`}
                        {...pill}
                        style={[sizing, (pill.isNarrow || !pill.title) && styles.sign]}
                    />
                ))}
            </View>
            {allChips.length > 0 && (
                <View style={styles.row}>
                    {allChips.map(({ title, name = title, icon, onRemove }, index) => (
                        <Pill
                            key={`${index}:${title}`}
                            isOn
                            role="button"
                            icon={icon}
                            title={title}
                            label={t("remove", { name })}
                            trailingIcon="close"
                            style={styles.chip}
                            onPress={onRemove}
                        />
                    ))}
                </View>
            )}
        </View>
    );
};

export default FilterBar;
