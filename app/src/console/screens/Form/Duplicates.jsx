import { useTranslation } from "react-i18next";
import Banner from "../../../components/molecules/Banner/Banner";
import { useReply } from "../../queries";
import { useDebounced } from "../../../hooks/useDebounced";
import { useOpenForm } from "../../useOpenForm";
import { pointOf } from "../../values";

/**
 * Warns that the restaurant in the form may be in the catalogue already.
 * @param {{ editor: ReturnType<typeof import("./useEditor").useEditor> }} props
 */
const Duplicates = ({ editor: { id, values } }) => {
    const { t } = useTranslation("console");
    const { edit } = useOpenForm();
    const name = useDebounced(values.name.trim());
    const point = pointOf(useDebounced(values.coordinates));
    const enabled = name !== "" && point !== null;
    const params = { name, ...point, placeId: values.placeId || undefined };
    const { data } = useReply("/curator/restaurant-duplicates", params, { enabled });

    const others = enabled && data ? data.items.filter((other) => other.id !== id) : [];
    return others.map((other) => (
        <Banner
            key={other.id}
            isInset
            tone="warning"
            icon="copy-outline"
            message={t("form.duplicate", { name: [other.name, other.address].filter(Boolean).join(" · ") })}
            action={{ title: t("form.openDuplicate"), onPress: () => edit("restaurants", other) }}
        />
    ));
};

export default Duplicates;
