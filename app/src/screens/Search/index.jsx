import { useNavigation, useRoute } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/atoms/AppText/AppText";
import IconButton from "../../components/atoms/IconButton/IconButton";
import Input from "../../components/atoms/Input/Input";
import CatalogueWait from "../../components/molecules/CatalogueWait/CatalogueWait";
import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import Header from "../../components/molecules/Header/Header";
import { isMapAvailable } from "../../map/canvas/availability";
import RestaurantList from "../../components/organisms/RestaurantList/RestaurantList";
import Screen from "../../components/molecules/Screen/Screen";
import { track } from "../../data/analytics";
import { useCatalogue } from "../../data/useCatalogue";
import { useGoBack } from "../../hooks/useGoBack";
import { useShowOnMap } from "../../map/screen/useShowOnMap";
import { useStyles } from "./styles";
import { useSearch } from "./useSearch";

const MAX_QUERY_LENGTH = 200;

/** Searches the device's copy of the catalogue. Picking a result shows it on the map. */
const Search = () => {
    const styles = useStyles();
    const { t } = useTranslation("map");
    const navigation = useNavigation();
    const goBack = useGoBack();
    const mode = useRoute().params?.mode === "awards" ? "awards" : "restaurants";
    const { phase, refresh } = useCatalogue();
    const { hasText, query, found, onChangeText } = useSearch(mode);
    const showOnMap = useShowOnMap();
    const box = useRef(null);

    useEffect(() => navigation.setOptions({ title: t("search.title") }), [navigation, t]);

    const pick = useCallback(
        (restaurant) => {
            track("search", { mode });
            if (isMapAvailable) showOnMap(restaurant);
            else navigation.navigate("RestaurantDetail", { id: restaurant.id });
        },
        [mode, navigation, showOnMap],
    );

    const clear = () => {
        box.current.clear();
        box.current.focus();
        onChangeText("");
    };

    const header = (
        <Header
            onBack={goBack}
            actions={hasText && <IconButton variant="header" icon="close" label={t("search.clear")} onPress={clear} />}
            center={
                <Input
                    ref={box}
                    autoFocus
                    role="searchbox"
                    label={t("search.title")}
                    placeholder={t("search.placeholder")}
                    autoCapitalize="none"
                    enterKeyHint="search"
                    maxLength={MAX_QUERY_LENGTH}
                    style={styles.box}
                    onChangeText={onChangeText}
                />
            }
        />
    );

    const content = () => {
        if (phase !== "ready") return <CatalogueWait phase={phase} onRetry={refresh} />;
        if (query === "") return <EmptyState icon="search-outline" message={t("search.prompt")} />;
        if (found.length === 0) {
            const [message, hint] = [t("search.nothing", { query }), t("search.nothingHint")];
            return <EmptyState role="status" icon="search-outline" message={message} hint={hint} />;
        }
        return (
            <>
                <AppText role="status" variant="heading" style={styles.count}>
                    {t("search.found", { count: found.length })}
                </AppText>
                <RestaurantList
                    key={query}
                    hasAddress
                    restaurants={found}
                    keyboardShouldPersistTaps="handled"
                    keyboardDismissMode="on-drag"
                    onPress={pick}
                />
            </>
        );
    };

    return (
        <Screen layout="list" header={header}>
            {content()}
        </Screen>
    );
};

export default Search;
