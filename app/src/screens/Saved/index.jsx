import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import CardList from "../../components/organisms/CardList/CardList";
import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import Header from "../../components/molecules/Header/Header";
import OfflineBanner from "../../components/organisms/OfflineBanner/OfflineBanner";
import Screen from "../../components/molecules/Screen/Screen";
import { useStatuses } from "../../data/useStatuses";
import ChosenTimeBanner from "../../map/chosenTime/ChosenTimeBanner";
import { useChosenAt } from "../../map/chosenTime/useChosenAt";
import SavedActions from "./SavedActions";
import SavedRow from "./SavedRow";
import { useRemoveWithUndo } from "./useRemoveWithUndo";
import { useSavedEntries } from "./useSavedEntries";

const keyOf = ({ key }) => key;

/** The restaurants and products that the diner has saved on this device. */
const Saved = ({ navigation }) => {
    const { t } = useTranslation("saved");
    const removeWithUndo = useRemoveWithUndo();
    const at = useChosenAt();
    const entries = useSavedEntries();

    // By position, so that a row which moves up into a removed one's place counts as visible too.
    const [visibleRows, setVisibleRows] = useState([]);
    const onViewable = useCallback(({ viewableItems }) => setVisibleRows(viewableItems.map(({ index }) => index)), []);
    const statusOf = useStatuses(visibleRows.map((row) => entries[row]?.record?.placeId).filter(Boolean));

    const header = (
        <>
            <Header title={t("common:tabs.saved")} hasSettings />
            <OfflineBanner />
            {entries.length > 0 && <ChosenTimeBanner />}
        </>
    );

    return (
        <Screen layout={entries.length === 0 ? "scroll" : "list"} header={header}>
            {entries.length === 0 ? (
                <EmptyState
                    icon="heart-outline"
                    message={t("empty")}
                    hint={t("emptyHint")}
                    action={{ title: t("browse"), onPress: () => navigation.navigate("Restaurants") }}
                />
            ) : (
                <CardList
                    data={entries}
                    keyExtractor={keyOf}
                    ListHeaderComponent={<SavedActions entries={entries} />}
                    onViewableItemsChanged={onViewable}
                    renderCard={(entry) => (
                        <SavedRow
                            key={entry.key}
                            entry={entry}
                            statusOf={statusOf}
                            at={at}
                            onRemove={() => removeWithUndo(entry)}
                        />
                    )}
                />
            )}
        </Screen>
    );
};

export default Saved;
