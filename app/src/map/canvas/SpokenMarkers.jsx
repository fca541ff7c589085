import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import Touchable from "../../components/atoms/Touchable/Touchable";
import { sizes } from "../../theme/theme";
import { toScreen } from "./camera";
import { getLabel } from "./markerLooks";

const useIsScreenReaderOn = () => {
    const [isOn, setIsOn] = useState(false);
    useEffect(() => {
        AccessibilityInfo.isScreenReaderEnabled().then(setIsOn);
        const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", setIsOn);
        return () => subscription.remove();
    }, []);
    return isOn;
};

/**
 * An invisible button over each marker, while a screen reader is on. react-native-maps hands a marker's label to
 * neither platform's map.
 * @param {object} props
 * @param {import("./markerLooks").CanvasMarker[]} props.markers
 * @param {{ lat: number, lng: number, zoom: number }} props.view
 * @param {{ width: number, height: number }} props.size Of the map
 * @param {(key: string) => void} props.onPress
 */
const SpokenMarkers = ({ markers, view, size, onPress }) => {
    const { t } = useTranslation();
    if (!useIsScreenReaderOn()) return null;
    return markers.map((marker) => {
        const { x, y } = toScreen(marker, view, size);
        if (x < 0 || y < 0 || x > size.width || y > size.height) return null;
        const style = { position: "absolute", left: x - sizes.target / 2, top: y - sizes.target / 2 };
        return (
            <Touchable key={marker.key} label={getLabel(marker, t)} style={style} onPress={() => onPress(marker.key)} />
        );
    });
};

export default SpokenMarkers;
