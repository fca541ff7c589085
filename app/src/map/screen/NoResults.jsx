import { useTranslation } from "react-i18next";
import CatalogueWait from "../../components/molecules/CatalogueWait/CatalogueWait";
import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import NoMatches from "../../components/organisms/NoMatches/NoMatches";
import { useCatalogue } from "../../data/useCatalogue";

const ICONS = { restaurants: "restaurant-outline", awards: "trophy-outline" };

/**
 * Why there is nothing to show: no catalogue yet, an empty one, or filters that nothing matches.
 * @param {object} props
 * @param {import("./mapState").Mode} props.mode
 * @param {ReturnType<import("./useResults").useResults>} props.results
 */
const NoResults = ({ mode, results: { source, filters, changeFilters, open } }) => {
    const { t } = useTranslation("map");
    const { phase, refresh, isRefreshing } = useCatalogue();
    if (phase !== "ready") return <CatalogueWait phase={phase} onRetry={refresh} />;
    if (source.items.length > 0)
        return <NoMatches source={source} filters={filters} isUpperBound={open.isOn} onChange={changeFilters} />;
    return (
        <EmptyState
            icon={ICONS[mode]}
            message={t(`empty.${mode}`)}
            action={{ title: t("checkAgain"), isBusy: isRefreshing, onPress: refresh }}
        />
    );
};

export default NoResults;
