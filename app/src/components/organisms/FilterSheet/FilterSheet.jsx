import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { countValues, select, toggleValue } from "../../../domain/filters/filters";
import { clearFilters } from "../../../domain/filters/looserFilters";
import AppText from "../../atoms/AppText/AppText";
import Button from "../../atoms/Button/Button";
import NoMatches from "../NoMatches/NoMatches";
import Sheet from "../../molecules/Sheet/Sheet";
import ChipChoices from "./ChipChoices";
import PriceChoices from "./PriceChoices";
import { useStyles } from "./styles";

const DraftSheet = ({ source, filters, onApply, onClose }) => {
    const styles = useStyles();
    const { t } = useTranslation("filters");
    const [draft, setDraft] = useState(filters);
    const { count } = select(source, draft);
    const counts = countValues(source, draft);
    const isNarrowed = source.groups.some((group) => draft[group]?.length > 0);

    const footer = (
        <>
            {count === 0 && isNarrowed && <NoMatches isCompact source={source} filters={draft} onChange={setDraft} />}
            <View style={styles.buttons}>
                <Button
                    variant="quiet"
                    title={t("clear")}
                    style={styles.clear}
                    onPress={() => setDraft(clearFilters(source, draft))}
                />
                <Button title={t("apply")} style={styles.apply} onPress={() => onApply(draft)}>
                    <AppText aria-live="polite" weight="bold" color="onAction" style={styles.total}>
                        {"· "}
                        <AppText testID="result-count" weight="bold" color="onAction">
                            {count}
                        </AppText>
                        {` ${t("results", { count })}`}
                    </AppText>
                </Button>
            </View>
        </>
    );

    return (
        <Sheet isOpen title={t("title")} footer={footer} onClose={onClose}>
            {source.groups.map((group) => {
                const Choices = group === "price" ? PriceChoices : ChipChoices;
                const chosen = draft[group] ?? [];
                if (Object.keys(counts[group]).length === 0 && group !== "price" && group !== "county") return null;
                return (
                    <View key={group} role="group" aria-label={t(`group.${group}`)} style={styles.group}>
                        <AppText role="heading" aria-level={2} variant="heading">
                            {t(`group.${group}`)}
                        </AppText>
                        <Choices
                            source={source}
                            group={group}
                            chosen={chosen}
                            counts={counts[group]}
                            onToggle={(value) => setDraft((current) => toggleValue(current, group, value))}
                        />
                    </View>
                );
            })}
        </Sheet>
    );
};

/**
 * Every filter group of a source, with live counts. Nothing changes until Apply.
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {import("../../../domain/catalogue/sources").Source} props.source
 * @param {import("../../../domain/filters/filters").Filters} props.filters
 * @param {(filters: object) => void} props.onApply Called just before `onClose`
 * @param {() => void} props.onClose
 */
const FilterSheet = ({ isOpen, onApply, onClose, ...rest }) => {
    const apply = (draft) => {
        onApply(draft);
        onClose();
    };
    return isOpen ? <DraftSheet onApply={apply} onClose={onClose} {...rest} /> : null;
};

export default FilterSheet;
