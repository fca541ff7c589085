import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useTheme } from "../../../theme/useTheme";
import { styles } from "./styles";

/** Fills the space of something that is still loading. */
const Spinner = () => {
    const { colors } = useTheme();
    const { t } = useTranslation();
    return <ActivityIndicator aria-label={t("loading")} size="large" color={colors.action} style={styles.spinner} />;
};

export default Spinner;
