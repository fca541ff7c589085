import { memo, useState } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";
import AppText from "../../components/atoms/AppText/AppText";
import ImageMarker, { CENTRED } from "./ImageMarker";
import { clusterLookOf } from "./markerLooks";
import { PIN_IMAGES } from "./pinImages";
import { useStyles } from "./styles";

/**
 * A pin or a cluster on the phone's map. Its props are plain values, so that it is redrawn only when one changes.
 * @param {object} props
 * @param {string} props.markerKey
 * @param {number} props.lat
 * @param {number} props.lng
 * @param {number} props.count
 * @param {string} props.look A key of `PIN_LOOKS`
 * @param {string} props.label
 * @param {(key: string) => void} props.onPress
 */
const PhoneMarker = ({ markerKey, lat, lng, count, look, label, testID, onPress }) => {
    const styles = useStyles();
    const [drawnCount, setDrawnCount] = useState(null);
    const common = {
        testID,
        accessibilityLabel: label,
        accessibilityRole: "button",
        coordinate: { latitude: lat, longitude: lng },
        zIndex: 1,
        onPress: () => onPress(markerKey),
    };
    if (count === 1) return <ImageMarker {...common} image={PIN_IMAGES[look]} />;

    const { diameter, fontSize } = clusterLookOf(count);
    return (
        // A view that is not tracked until it has been drawn stays invisible.
        <Marker {...common} stopPropagation anchor={CENTRED} tracksViewChanges={drawnCount !== count}>
            <View key={count} collapsable={false} style={styles.target} onLayout={() => setDrawnCount(count)}>
                <View style={[styles.cluster, { width: diameter, height: diameter }]}>
                    <AppText weight="bold" color="onAction" allowFontScaling={false} style={{ fontSize }}>
                        {count}
                    </AppText>
                </View>
            </View>
        </Marker>
    );
};

export default memo(PhoneMarker);
