import { useTranslation } from "react-i18next";
import { bestRemoval } from "../../../domain/filters/filters";
import { clearFilters } from "../../../domain/filters/looserFilters";
import { useFilterLabel } from "../../../hooks/useFilterLabel";
import Banner from "../../molecules/Banner/Banner";
import EmptyState from "../../molecules/EmptyState/EmptyState";

/**
 * Says that nothing matches, and offers to remove the filter whose removal brings back the most.
 * @param {object} props
 * @param {import("../../../domain/catalogue/sources").Source} props.source
 * @param {import("../../../domain/filters/filters").Filters} props.filters
 * @param {(filters: object) => void} props.onChange
 * @param {boolean} [props.isCompact] One line, for a sheet's footer
 * @param {boolean} [props.isUpperBound] The Open filter will hide some of what comes back
 */
const NoMatches = ({ source, filters, onChange, isCompact = false, isUpperBound = false }) => {
    const { t } = useTranslation("filters");
    const labelOf = useFilterLabel();
    const best = bestRemoval(source, filters);
    const name = best && filters[best.group].map((value) => labelOf(best.group, value)).join(t("listSeparator"));
    const action = {
        title: best ? t(isUpperBound ? "removeBestUpTo" : "removeBest", { name, count: best.count }) : t("clearAll"),
        onPress: () => onChange(best?.filters ?? clearFilters(source, filters)),
    };
    if (isCompact) return <Banner isInset tone="warning" message={t("noMatches")} action={action} />;
    return <EmptyState icon="funnel-outline" message={t("noMatches")} action={action} />;
};

export default NoMatches;
