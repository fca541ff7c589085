import { useTranslation } from "react-i18next";
import CatalogueWait from "../../components/molecules/CatalogueWait/CatalogueWait";
import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import NoMatches from "../../components/organisms/NoMatches/NoMatches";
import { useCatalogue } from "../../data/useCatalogue";
import UnplacedWinners from "../awards/UnplacedWinners";
import { useUnplacedWinners } from "../awards/useUnplacedWinners";
import { styles } from "../list/styles";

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
    const hasUnplaced = useUnplacedWinners().length > 0 && mode === "awards";
    if (phase !== "ready") return <CatalogueWait phase={phase} onRetry={refresh} />;
    if (source.items.length > 0 || hasUnplaced) {
        return (
            <>
                {source.items.length > 0 && (
                    <NoMatches source={source} filters={filters} isUpperBound={open.isOn} onChange={changeFilters} />
                )}
                {hasUnplaced && <UnplacedWinners style={styles.unplacedAlone} />}
            </>
        );
    }
    return (
        <EmptyState
            icon={ICONS[mode]}
            message={t(`empty.${mode}`)}
            action={{ title: t("checkAgain"), isBusy: isRefreshing, onPress: refresh }}
        />
    );
};

export default NoResults;
