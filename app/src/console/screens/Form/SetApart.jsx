import { useTranslation } from "react-i18next";
import Banner from "../../../components/molecules/Banner/Banner";
import { listSetApart, takeFromPlace } from "../../fromPlace";
import { useStoredRecord } from "../../queries";

/**
 * Names the fields in which a restaurant will no longer follow its place.
 * @param {{ editor: ReturnType<typeof import("./useEditor").useEditor> }} props
 */
const SetApart = ({ editor: { values, fill } }) => {
    const { t } = useTranslation("sources");
    const { data: place } = useStoredRecord("places", values.placeId);
    // A place that only an outside provider has is no record of ours, and nothing follows it.
    const apart = place?.updatedAt ? listSetApart(values, place) : [];
    if (apart.length === 0) return null;
    const fields = apart.map((name) => t(`console:fields.${name}`)).join(t("console:listSeparator"));
    return (
        <Banner
            isInset
            icon="git-branch-outline"
            message={t("apart.message", { fields })}
            action={{ title: t("apart.follow"), onPress: () => takeFromPlace(place).then(fill) }}
        />
    );
};

export default SetApart;
