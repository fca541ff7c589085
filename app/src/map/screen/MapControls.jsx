import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/atoms/AppText/AppText";
import Button from "../../components/atoms/Button/Button";
import IconButton from "../../components/atoms/IconButton/IconButton";
import { isMapAvailable } from "../canvas/availability";
import { aroundDiner } from "../domain/surroundings";
import { updateMap } from "./mapState";
import { useStyles } from "./styles";
import { useLocate } from "./useLocate";

/**
 * The buttons that float over the bottom of the map or the list.
 * @param {object} props
 * @param {import("./mapState").Mode} props.mode
 * @param {import("../../domain/filters/filters").Selection} props.selection
 * @param {boolean} props.isListShown
 * @param {boolean} props.hasCount False while the catalogue loads, and while the filter sheet shows the count
 * @param {number} props.lift The height of the sheet under them
 */
const MapControls = ({ mode, selection, isListShown, hasCount, lift }) => {
    const styles = useStyles();
    const { t } = useTranslation("map");
    const locate = useLocate();
    const { count } = selection;

    const goToDiner = async () => {
        const location = await locate();
        if (location.position)
            updateMap(mode, { target: aroundDiner(selection, location), selectedId: null, origin: null });
    };

    const total = hasCount && (
        <AppText testID="result-count" weight="bold" color="onAction">
            {count}
        </AppText>
    );

    return (
        <View style={[styles.controls, { bottom: lift }]}>
            {isMapAvailable ? (
                <Button
                    testID="list-toggle"
                    variant="floating"
                    icon={isListShown ? "map" : "list"}
                    title={t(isListShown ? "map" : "list")}
                    onPress={() => updateMap(mode, { isListShown: !isListShown, selectedId: null })}
                >
                    {total && <View style={styles.badge}>{total}</View>}
                </Button>
            ) : (
                total && (
                    <AppText weight="bold" color="onAction" style={styles.total}>
                        {total} {t("filters:results", { count })}
                    </AppText>
                )
            )}
            {!isListShown && (
                <IconButton
                    variant="floating"
                    icon="locate"
                    label={t("locate")}
                    style={styles.locate}
                    onPress={goToDiner}
                />
            )}
        </View>
    );
};

export default MapControls;
