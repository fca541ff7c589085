import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import { useCatalogue } from "../../../data/useCatalogue";
import { useLayout } from "../../../theme/useLayout";
import Cell from "./Cell";
import { styles } from "./styles";

/**
 * A page of cards from the catalogue: in two columns on a wide screen, and synced by pulling down.
 * Other props go to `FlashList`.
 * @param {object} props
 * @param {(item: object) => React.ReactNode} props.renderCard
 */
const CardList = ({ renderCard, ...rest }) => {
    const { columns } = useLayout();
    const { refresh, isRefreshing } = useCatalogue();
    return (
        <FlashList
            numColumns={columns}
            renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
            CellRendererComponent={Cell}
            contentContainerStyle={styles.content}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshing={isRefreshing}
            onRefresh={refresh}
            {...rest}
        />
    );
};

export default CardList;
