import { useTranslation } from "react-i18next";
import { useRecords } from "../../../data/useCatalogue";
import { listCustomCategories, nameEdition } from "../../../domain/catalogue/awards";
import { categoryOf } from "../../../domain/catalogue/sources";
import { categoryName } from "../../../i18n/filterText";
import Tag from "../../atoms/Tag/Tag";

const MARKS = { snack: "fast-food", fine_dining: "wine", dessert: "ice-cream", bowl: "restaurant", other: "trophy" };
/** The categories that curators define take these in turn. */
const CUSTOM_MARKS = ["star", "ribbon", "medal", "diamond", "sparkles", "flame", "leaf", "flower", "flag", "sunny"];

/**
 * One award: its category's mark, then its guide, year and category.
 * @param {{ award: { category: string, categoryLabel?: string | null, edition: object } }} props
 */
const AwardBadge = ({ award }) => {
    const { t } = useTranslation();
    const { awardEntries } = useRecords();
    const category = categoryOf(award);
    const mark = award.categoryLabel
        ? CUSTOM_MARKS[listCustomCategories(awardEntries).indexOf(category) % CUSTOM_MARKS.length]
        : MARKS[category];
    const [edition, name] = [nameEdition(award.edition), categoryName(t, category)];
    // A list of several awards may give a guide's own name as the category.
    const title = name === award.edition.guide ? edition : `${edition} ${name}`;
    return <Tag tone="award" icon={mark ?? MARKS.other} title={title} />;
};

export default AwardBadge;
