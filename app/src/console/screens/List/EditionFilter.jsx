import { useTranslation } from "react-i18next";
import Choices from "../../components/Choices";
import { useReply } from "../../queries";
import { LARGEST_PAGE, pathOf } from "../../requests";

const nameEdition = ({ year, title, guide }) =>
    [year, guide].reduceRight((name, part) => (part && !name.includes(part) ? `${part} ${name}` : name), title);

/**
 * Narrows a list to one edition.
 * @param {object} props
 * @param {string} props.value An edition's id, or empty for all
 * @param {(id: string) => void} props.onChange
 */
const EditionFilter = ({ value, onChange }) => {
    const { t } = useTranslation("console");
    const editions = useReply(pathOf("editions"), { limit: LARGEST_PAGE }).data?.items ?? [];
    const titles = new Map([
        ["", t("list.views.all")],
        ...editions.map((edition) => [edition.id, nameEdition(edition)]),
    ]);
    return (
        <Choices
            label={t("fields.editionId")}
            options={[...titles.keys()]}
            titleOf={(id) => titles.get(id)}
            value={value}
            onChange={onChange}
        />
    );
};

export default EditionFilter;
