import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import IconButton from "../../components/atoms/IconButton/IconButton";
import Input from "../../components/atoms/Input/Input";
import Spinner from "../../components/atoms/Spinner/Spinner";
import CatalogueWait from "../../components/molecules/CatalogueWait/CatalogueWait";
import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import Header from "../../components/molecules/Header/Header";
import Screen from "../../components/molecules/Screen/Screen";
import { useCatalogue } from "../../data/useCatalogue";
import { useGoBack } from "../../hooks/useGoBack";
import ChosenTimeBanner from "../../map/chosenTime/ChosenTimeBanner";
import LinkResult from "./LinkResult";
import Prompt from "./Prompt";
import Results from "./Results";
import { useStyles } from "./styles";
import { usePicking } from "./usePicking";
import { useSearch } from "./useSearch";

// Room for a share sheet's title and link.
const MAX_QUERY_LENGTH = 500;

/** Searches the device's copy of the catalogue. */
const Search = ({ navigation, route }) => {
    const styles = useStyles();
    const { t } = useTranslation("discover");
    const goBack = useGoBack();
    const { phase, refresh } = useCatalogue();
    const { firstText, hasText, isReady, query, results, videoId, onChangeText } = useSearch();
    const picking = usePicking(route.params?.mode === "awards" ? "awards" : "restaurants", query);
    const box = useRef(null);

    useEffect(() => navigation.setOptions({ title: t("search.title") }), [navigation, t]);
    // Android keeps a covered screen on the window, and its keyboard up.
    useEffect(() => navigation.addListener("blur", () => Keyboard.dismiss()), [navigation]);

    const clear = () => {
        box.current.clear();
        box.current.focus();
        onChangeText("");
    };

    const header = (
        <>
            <Header
                onBack={goBack}
                actions={
                    hasText && <IconButton variant="header" icon="close" label={t("search.clear")} onPress={clear} />
                }
                center={
                    <Input
                        ref={box}
                        autoFocus
                        selectTextOnFocus={firstText !== ""}
                        role="searchbox"
                        label={t("search.title")}
                        placeholder={t("search.placeholder")}
                        defaultValue={firstText}
                        autoCapitalize="none"
                        enterKeyHint="search"
                        maxLength={MAX_QUERY_LENGTH}
                        style={styles.box}
                        onChangeText={onChangeText}
                    />
                }
            />
            {results && <ChosenTimeBanner />}
        </>
    );

    const renderContent = () => {
        if (phase !== "ready") return <CatalogueWait phase={phase} onRetry={refresh} />;
        if (videoId) return <LinkResult videoId={videoId} />;
        if (results) return <Results key={query} results={results} picking={picking} />;
        if (query === "") return <Prompt />;
        if (!isReady) return <Spinner />;
        const [message, hint] = [t("search.nothing", { query }), t("search.nothingHint")];
        return <EmptyState role="status" icon="search-outline" message={message} hint={hint} />;
    };

    return (
        <Screen layout={results && phase === "ready" ? "list" : "scroll"} header={header}>
            {renderContent()}
        </Screen>
    );
};

export default Search;
