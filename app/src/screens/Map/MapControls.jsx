import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/atoms/AppText/AppText";
import Button from "../../components/atoms/Button/Button";
import IconButton from "../../components/atoms/IconButton/IconButton";
import { isMapAvailable } from "../../components/molecules/MapCanvas/availability";
import { updateMap } from "./mapState";
import { styles } from "./styles";
import { aroundDiner } from "./useCamera";
import { useLocate } from "./useLocate";

/**
 * The buttons that float over the bottom of the map or the list.
 * @param {object} props
 * @param {import("./mapState").Mode} props.mode
 * @param {boolean} props.isListShown
 * @param {number | null} props.count How many match the filters; null while that is not known, or a sheet shows it
 * @param {number} props.lift The height of the sheet under them
 */
const MapControls = ({ mode, isListShown, count, lift }) => {
    const { t } = useTranslation("map");
    const locate = useLocate();

    const goToDiner = async () => {
        const location = await locate();
        if (location.position) updateMap(mode, { target: aroundDiner(mode, location), selectedId: null });
    };

    const total = count !== null && (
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
                    title={t(isListShown ? "map" : "list") + (total ? " ·" : "")}
                    onPress={() => updateMap(mode, { isListShown: !isListShown, selectedId: null })}
                >
                    {total}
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
