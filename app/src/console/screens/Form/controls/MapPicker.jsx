import { TAIWAN_BOUNDS } from "@foodmap/core/geo";
import { useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../../../components/atoms/Button/Button";
import IconRow from "../../../../components/atoms/IconRow/IconRow";
import { isMapAvailable } from "../../../../map/canvas/availability";
import MapCanvas from "../../../../map/canvas/MapCanvas";
import { coordinatesText } from "../../../coordinatesText";
import { pointOf } from "../../../values";
import { useStyles } from "../styles";

const STREET_ZOOM = 15;
const PIN = "picked";

// Six places are a tenth of a metre.
const rounded = (degrees) => Number(degrees.toFixed(6));

/**
 * Shows how typed or pasted coordinates were read, and sets them from a tap on the map.
 * @param {import("../Field").ControlProps} props
 */
const MapPicker = ({ label, value, onChange, disabled }) => {
    const styles = useStyles();
    const { t } = useTranslation("console");
    const [isOpen, setIsOpen] = useState(false);
    const [tapped, setTapped] = useState(null);
    const map = useRef(null);
    const point = useMemo(() => pointOf(value), [value]);
    const markers = useMemo(() => (point ? [{ key: PIN, ...point, count: 1, label }] : []), [point, label]);
    const isTyped = value !== tapped;

    useEffect(() => {
        if (point && isTyped) map.current?.moveTo({ ...point, zoom: STREET_ZOOM });
    }, [point, isTyped]);

    const pick = ({ lat, lng }) => {
        if (disabled) return;
        const text = coordinatesText({ lat: rounded(lat), lng: rounded(lng) });
        setTapped(text);
        onChange(text);
    };

    return (
        <>
            {point !== null && coordinatesText(point) !== value.trim() && (
                <IconRow icon="checkmark-circle-outline" color="open">
                    {t("form.readAs", { text: coordinatesText(point) })}
                </IconRow>
            )}
            {isMapAvailable && (
                <Button
                    variant="quiet"
                    icon="map-outline"
                    title={t(isOpen ? "form.hideMap" : "form.pickOnMap")}
                    aria-expanded={isOpen}
                    onPress={() => setIsOpen(!isOpen)}
                />
            )}
            {isOpen && (
                <View style={styles.map}>
                    <MapCanvas
                        ref={map}
                        markers={markers}
                        selectedKey={PIN}
                        initialView={point ? { ...point, zoom: STREET_ZOOM } : { bounds: TAIWAN_BOUNDS }}
                        onMapPress={pick}
                    />
                </View>
            )}
        </>
    );
};

export default MapPicker;
