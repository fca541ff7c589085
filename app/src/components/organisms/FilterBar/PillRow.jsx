import { ScrollView, View } from "react-native";
import { useLayout } from "../../../theme/useLayout";
import { styles } from "./styles";

/** A row of pills, which scrolls sideways under a thumb and wraps where there may be only a mouse. */
const PillRow = ({ children }) => {
    const { isWide, isShort } = useLayout();
    if (isWide && !isShort) return <View style={[styles.row, styles.wrapping]}>{children}</View>;
    return (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
            {children}
        </ScrollView>
    );
};

export default PillRow;
