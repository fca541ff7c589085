import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCatalogue } from "../../../data/useCatalogue";
import { guideOf } from "../../../domain/catalogue/guide";
import { categoryOf } from "../../../domain/catalogue/sources";
import { categoryName } from "../../../i18n/filterText";
import Tag from "../../atoms/Tag/Tag";
import { styles } from "./styles";

/**
 * A badge for every year that a restaurant has won, newest first.
 * @param {object} props
 * @param {string} props.restaurantId
 * @param {boolean} [props.isBrief] Only the newest, for a row
 */
const AwardBadges = ({ restaurantId, isBrief = false }) => {
    const { t } = useTranslation();
    const awards = guideOf(useCatalogue().catalogue).awardsOf(restaurantId);
    if (awards.length === 0) return null;
    return (
        <View style={styles.badges}>
            {(isBrief ? awards.slice(0, 1) : awards).map((award) => (
                <Tag
                    key={award.id}
                    tone="award"
                    icon="trophy"
                    title={`${award.edition.year} ${categoryName(t, categoryOf(award))}`}
                />
            ))}
        </View>
    );
};

export default AwardBadges;
