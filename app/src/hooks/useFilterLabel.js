import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";
import { useCatalogue } from "../data/useCatalogue";
import { guideOf } from "../domain/catalogue/guide";
import { categoryName, priceSigns } from "../i18n/filterText";

/** Gives `(group, value) => text`, for any value of any filter group. */
export const useFilterLabel = () => {
    const { t } = useTranslation("filters");
    const { catalogue } = useCatalogue();
    const labels = {
        price: priceSigns,
        category: (value) => categoryName(t, value),
        channel: (id) => guideOf(catalogue).channelById(id)?.name ?? t("removedChannel"),
        month: (value) => format(parseISO(value), t("monthPattern")),
    };
    return (group, value) =>
        value === true ? t(`toggle.${group}`) : (labels[group]?.(value) ?? t(`common:${group}.${value}`));
};
