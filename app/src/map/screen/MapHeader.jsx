import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/atoms/AppText/AppText";
import IconButton from "../../components/atoms/IconButton/IconButton";
import Pill from "../../components/atoms/Pill/Pill";
import FilterBar from "../../components/organisms/FilterBar/FilterBar";
import Header from "../../components/molecules/Header/Header";
import { withOpen } from "../domain/openFilter";
import { useStyles } from "./styles";
import { useChosenTime } from "./useChosenTime";

const QUICK_GROUPS = { restaurants: ["price"], awards: ["price", "category"] };

/**
 * The title, the edition, and the one-tap filters.
 * @param {object} props
 * @param {import("./mapState").Mode} props.mode
 * @param {ReturnType<import("./useResults").useResults>} props.results
 * @param {{ year: number }} [props.edition]
 * @param {(sheet: "filters" | "edition" | "time") => void} props.onOpenSheet
 */
const MapHeader = ({ mode, results: { source, filters, changeFilters, open }, edition, onOpenSheet }) => {
    const styles = useStyles();
    const { t } = useTranslation("map");
    const navigation = useNavigation();
    const when = useChosenTime(open.at);
    const title = t(`common:tabs.${mode}`);

    const titleWithEdition = edition && (
        <View style={styles.titleRow}>
            <AppText role="heading" variant="header" color="onAction">
                {title}
            </AppText>
            <Pill
                isOn
                role="button"
                title={String(edition.year)}
                label={t("edition.pick", { year: edition.year })}
                trailingIcon="chevron-down"
                onPress={() => onOpenSheet("edition")}
            />
        </View>
    );

    const isOpenNow = open.isOn && !when;
    const openPill = (
        <Pill
            testID="open-now"
            title={t("open.now")}
            isOn={isOpenNow}
            onPress={() => changeFilters(withOpen(filters, isOpenNow ? null : "now"))}
        />
    );
    const timeChip = when && (
        <Pill
            isOn
            role="button"
            icon="time-outline"
            title={t("open.when", when)}
            label={t("filters:remove", { name: t("open.atTime", when) })}
            trailingIcon="close"
            onPress={() => changeFilters(withOpen(filters, null))}
        />
    );

    const search = () => navigation.navigate("Search", { mode });
    const actions = <IconButton variant="header" icon="search" label={t("search.title")} onPress={search} />;

    return (
        <Header hasSettings title={title} center={titleWithEdition} actions={actions}>
            <FilterBar
                source={source}
                filters={filters}
                quickGroups={QUICK_GROUPS[mode]}
                before={openPill}
                firstChip={timeChip}
                after={
                    <Pill role="button" icon="time-outline" title={t("open.at")} onPress={() => onOpenSheet("time")} />
                }
                onChange={changeFilters}
                onOpenSheet={() => onOpenSheet("filters")}
            />
        </Header>
    );
};

export default MapHeader;
