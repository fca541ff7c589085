import { useTranslation } from "react-i18next";
import Banner from "../../components/molecules/Banner/Banner";
import { useFilters } from "../../data/useFilters";
import { useMapStore } from "./mapState";
import { useStyles } from "./styles";

/**
 * Says that filters were removed to show the chosen restaurant, and offers them back, until either changes.
 * @param {object} props
 * @param {import("./mapState").Mode} props.mode
 */
const LiftedNote = ({ mode }) => {
    const styles = useStyles();
    const { t } = useTranslation("map");
    const { lifted, selectedId } = useMapStore((all) => all[mode]);
    const [filters, setFilters] = useFilters(mode);
    if (lifted?.restaurantId !== selectedId || lifted.after !== filters) return null;
    const action = { title: t("common:undo"), onPress: () => setFilters(lifted.before) };
    return (
        <Banner isInset icon="options-outline" message={t("filtersLifted")} action={action} style={styles.sheetNote} />
    );
};

export default LiftedNote;
