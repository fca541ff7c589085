import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import IconButton from "../../components/atoms/IconButton/IconButton";
import RestaurantActions from "../../components/organisms/RestaurantActions/RestaurantActions";
import SaveButton from "../../components/organisms/SaveButton/SaveButton";
import SlidingPanel from "../../components/molecules/SlidingPanel/SlidingPanel";
import { sizes } from "../../theme/theme";
import LiftedNote from "./LiftedNote";
import PinSummary from "./PinSummary";
import { useStyles } from "./styles";

// For the handle, and the buttons that float above it.
const KEPT_CLEAR = 2 * sizes.target;

/**
 * The chosen pin's restaurant, at the bottom of the map. Tapping it opens the detail.
 * @param {object} props
 * @param {import("./mapState").Mode} props.mode
 * @param {object} props.restaurant
 * @param {number | null} props.at The time that the diner chose in place of now
 * @param {(restaurant: object) => void} props.onPress
 * @param {() => void} props.onClose
 * @param {(height: number) => void} props.onHeight
 */
const PinSheet = ({ mode, restaurant, at, onPress, onClose, onHeight }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const [room, setRoom] = useState(Infinity);
    const [contentHeight, setContentHeight] = useState(0);
    // With large text or a phone on its side the content scrolls, and only the handle drags.
    const isTall = contentHeight > room;

    return (
        <View style={styles.sheetLayer}>
            <View
                style={styles.sheetColumn}
                onLayout={({ nativeEvent }) => setRoom(Math.max(sizes.target, nativeEvent.layout.height - KEPT_CLEAR))}
            >
                <SlidingPanel testID="pin-sheet" isDraggedByContent={!isTall} onClose={onClose} onHeight={onHeight}>
                    <ScrollView
                        scrollEnabled={isTall}
                        style={isTall && { maxHeight: room }}
                        onContentSizeChange={(_, height) => setContentHeight(height)}
                    >
                        <LiftedNote mode={mode} />
                        <View>
                            <PinSummary restaurant={restaurant} at={at} onPress={onPress} />
                            <View style={styles.corner}>
                                <SaveButton kind="restaurant" record={restaurant} />
                                <IconButton icon="close" label={t("close")} onPress={onClose} />
                            </View>
                        </View>
                        <View style={styles.sheetActions}>
                            <RestaurantActions isBrief restaurant={restaurant} />
                        </View>
                    </ScrollView>
                </SlidingPanel>
            </View>
        </View>
    );
};

export default PinSheet;
