import { useTranslation } from "react-i18next";
import AppText from "../../../components/atoms/AppText/AppText";
import Spinner from "../../../components/atoms/Spinner/Spinner";
import { useGoBack } from "../../../hooks/useGoBack";
import ConsolePage from "../../components/ConsolePage";
import ErrorBanner from "../../components/ErrorBanner";
import PagedCards from "../../components/PagedCards";
import SearchBox from "../../components/SearchBox";
import { useStoredRecord } from "../../queries";
import { usePagedList } from "../../usePagedList";
import Pair from "./Pair";

const Page = ({ children, ...rest }) => {
    const { t } = useTranslation("console");
    return (
        <ConsolePage title={t("merge.title")} {...rest}>
            <AppText variant="small" color="muted">
                {t("merge.about")}
            </AppText>
            {children}
        </ConsolePage>
    );
};

const LikelyPairs = () => {
    const { t } = useTranslation("console");
    const list = usePagedList("/curator/restaurant-twins");
    const { scrollRef, search, setSearch } = list;
    return (
        <Page scrollRef={scrollRef}>
            <SearchBox label={t("kinds.restaurants.search")} value={search} onChange={setSearch} />
            <PagedCards
                list={list}
                keyOf={({ restaurants }) => restaurants.map(({ id }) => id).join()}
                renderCard={({ restaurants }) => <Pair restaurants={restaurants} />}
                empty={{ icon: "checkmark-circle-outline", message: t("merge.empty") }}
            />
        </Page>
    );
};

const ChosenPair = ({ first, second }) => {
    const goBack = useGoBack();
    const queries = [useStoredRecord("restaurants", first), useStoredRecord("restaurants", second)];
    const waiting = queries.find(({ data }) => !data);
    return (
        <Page>
            {!waiting && <Pair restaurants={queries.map(({ data }) => data)} onMerged={goBack} />}
            {waiting && (waiting.error ? <ErrorBanner error={waiting.error} onRetry={waiting.refetch} /> : <Spinner />)}
        </Page>
    );
};

/** Merges the route's `first` and `second` restaurants, or without them lists the likely twins. */
const ConsoleMerge = ({ route: { params } }) =>
    params?.first && params.second ? <ChosenPair first={params.first} second={params.second} /> : <LikelyPairs />;

export default ConsoleMerge;
