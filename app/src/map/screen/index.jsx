import { useNavigation } from "@react-navigation/native";
import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import Banner from "../../components/molecules/Banner/Banner";
import FilterSheet from "../../components/organisms/FilterSheet/FilterSheet";
import { isMapAvailable } from "../canvas/availability";
import OfflineBanner from "../../components/organisms/OfflineBanner/OfflineBanner";
import Screen from "../../components/molecules/Screen/Screen";
import { useCatalogue } from "../../data/useCatalogue";
import { itemsOf } from "../../domain/filters/filters";
import { withOpen } from "../domain/openFilter";
import { useLayout } from "../../theme/useLayout";
import EditionSheet from "./EditionSheet";
import MapControls from "./MapControls";
import MapHeader from "./MapHeader";
import MapPane from "./MapPane";
import { editionOf, updateMap, useMapStore } from "./mapState";
import NoResults from "./NoResults";
import OpenAtSheet from "./OpenAtSheet";
import PinSheet from "./PinSheet";
import ResultList from "../list/ResultList";
import { useStyles } from "./styles";
import { useDismissKey } from "./useDismissKey";
import { useResults } from "./useResults";

/**
 * The Restaurants tab and the Awards tab: one map and list, given two sources.
 * @param {object} props
 * @param {import("./mapState").Mode} props.mode
 */
const MapScreen = ({ mode }) => {
    const styles = useStyles();
    const { t } = useTranslation("map");
    const navigation = useNavigation();
    const { isWide } = useLayout();
    const { catalogue, phase } = useCatalogue();
    const state = useMapStore((all) => all[mode]);
    const results = useResults(mode);
    const { source, filters, changeFilters, selection, open } = results;
    const [sheet, setSheet] = useState(null);
    const [pinSheetHeight, setPinSheetHeight] = useState(0);
    // The pins are redrawn first, and a list beside them follows.
    const listed = useDeferredValue(useMemo(() => ({ selection, filters }), [selection, filters]));

    const isListShown = state.isListShown || !isMapAvailable;
    const isBesideMap = isWide && !isListShown;
    const edition = mode === "awards" ? editionOf(catalogue, state.editionId) : undefined;
    const selected = useMemo(
        () => (state.selectedId ? itemsOf(selection).find(({ id }) => id === state.selectedId) : undefined),
        [selection, state.selectedId],
    );

    const closeSheet = () => setSheet(null);
    const openDetail = useCallback(({ id }) => navigation.navigate("RestaurantDetail", { id }), [navigation]);
    const backToMap = useCallback(() => updateMap(mode, { selectedId: null, isListShown: false }), [mode]);
    useDismissKey(!sheet && (selected || state.isListShown) ? backToMap : null);

    const notice = selection.count === 0 && (
        <ScrollView contentContainerStyle={styles.grow}>
            <NoResults mode={mode} results={results} />
        </ScrollView>
    );
    const list = notice || (
        <ResultList
            key={edition?.id}
            mode={mode}
            {...listed}
            isOpenOnly={open.isOn}
            at={open.at}
            isBesideMap={isBesideMap}
            hasCount={sheet !== "filters"}
            onOpenDetail={openDetail}
        />
    );

    const header = (
        <>
            <MapHeader mode={mode} results={results} edition={edition} onOpenSheet={setSheet} />
            {phase === "ready" && <OfflineBanner />}
            {!isMapAvailable && <Banner icon="map-outline" message={t("noMapsKey")} />}
        </>
    );

    return (
        <Screen layout="full" header={header}>
            <View style={styles.panes}>
                {isBesideMap && <View style={styles.side}>{list}</View>}
                <View style={styles.stage}>
                    {isMapAvailable && (
                        <MapPane
                            mode={mode}
                            selection={selection}
                            open={open}
                            selected={selected}
                            isCovered={isListShown}
                            notice={!isListShown && !isBesideMap && !sheet && notice}
                            onOpenDetail={openDetail}
                        />
                    )}
                    {isListShown && (
                        <View style={styles.cover}>
                            <View style={styles.column}>{list}</View>
                        </View>
                    )}
                    <MapControls
                        mode={mode}
                        isListShown={isListShown}
                        selection={selection}
                        hasCount={
                            phase !== "loading" &&
                            sheet !== "filters" &&
                            (Boolean(notice) || !(isListShown || isBesideMap))
                        }
                        lift={selected ? pinSheetHeight : 0}
                    />
                    {selected && (
                        <PinSheet
                            mode={mode}
                            restaurant={selected}
                            at={open.at}
                            onPress={openDetail}
                            onClose={backToMap}
                            onHeight={setPinSheetHeight}
                        />
                    )}
                </View>
            </View>
            <FilterSheet
                isOpen={sheet === "filters"}
                source={source}
                filters={filters}
                onApply={changeFilters}
                onClose={closeSheet}
            />
            {sheet === "edition" && <EditionSheet chosenId={edition?.id} onClose={closeSheet} />}
            {sheet === "time" && (
                <OpenAtSheet
                    at={open.at}
                    onChoose={(choice) => changeFilters(withOpen(filters, choice))}
                    onClose={closeSheet}
                />
            )}
        </Screen>
    );
};

export default MapScreen;
