import { useCallback, useImperativeHandle, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import MapView from "react-native-maps";
import halo from "../../../assets/pins/halo.png";
import { cameraFor, regionOf, viewOfRegion } from "./camera";
import ImageMarker from "./ImageMarker";
import { labelOf, pinLookOf, testIdOf } from "./markerLooks";
import PhoneMarker from "./PhoneMarker";
import { useStyles } from "./styles";
import { useLatest } from "./useLatest";

const MOVE_MS = 300;

// Google's own shops would be mistaken for our pins.
const WITHOUT_SHOPS = [{ featureType: "poi.business", stylers: [{ visibility: "off" }] }];

/**
 * The map itself: it draws markers and reports what is in view. Its ref has `moveTo(camera)` and `fitBounds(bounds)`.
 * @param {object} props
 * @param {{ key: string, lat: number, lng: number, count: number, label?: string, state?: string,
 *     closingSoon?: boolean }[]} props.markers One with a `count` over 1 is a cluster
 * @param {"restaurant" | "award"} [props.glyph]
 * @param {string} [props.selectedKey]
 * @param {{ lat: number, lng: number }} [props.userLocation]
 * @param {{ lat: number, lng: number, zoom: number } | { bounds: object }} props.initialView
 * @param {(view: { lat: number, lng: number, zoom: number, bounds: object }) => void} [props.onViewChange]
 * @param {(marker: object) => void} [props.onMarkerPress]
 * @param {(point: { lat: number, lng: number }) => void} [props.onMapPress]
 */
const MapCanvas = ({ ref, style, ...props }) => {
    const styles = useStyles();
    const { markers, glyph = "restaurant", selectedKey, userLocation, initialView, onMapPress } = props;
    const { t } = useTranslation();
    const latest = useLatest(props);
    const map = useRef(null);
    const [size, setSize] = useState(null);
    const isReady = useRef(false);
    // A map that is not ready drops a move, so the target is kept until the map has come to rest.
    const unfinished = useRef(null);

    const regionFor = (target) => regionOf(cameraFor(target, size), size);
    const moveTo = (target) => {
        unfinished.current = target;
        if (isReady.current) map.current.animateToRegion(regionFor(target), MOVE_MS);
    };
    useImperativeHandle(ref, () => ({ moveTo, fitBounds: (bounds) => moveTo({ bounds }) }));

    const pressMarker = useCallback(
        (key) => {
            const marker = latest.current.markers.find((candidate) => candidate.key === key);
            if (marker) latest.current.onMarkerPress?.(marker);
        },
        [latest],
    );

    const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setSize(layout);
    const report = (region) => props.onViewChange?.(viewOfRegion(region, size));
    const initialRegion = size && regionFor(initialView);

    // Android's map is ready anew, where it was left, each time that its screen returns to the front.
    const start = () => {
        if (!isReady.current) report(initialRegion);
        isReady.current = true;
        if (unfinished.current) moveTo(unfinished.current);
    };
    const settle = (region) => {
        if (isReady.current) unfinished.current = null;
        report(region);
    };

    const selected = markers.find(({ key }) => key === selectedKey);

    return (
        <View testID="map" style={[styles.canvas, style]} onLayout={measure}>
            {size && (
                <MapView
                    ref={map}
                    style={StyleSheet.absoluteFill}
                    initialRegion={initialRegion}
                    userInterfaceStyle="light"
                    customMapStyle={WITHOUT_SHOPS}
                    showsPointsOfInterests={false}
                    showsUserLocation={Boolean(userLocation)}
                    showsMyLocationButton={false}
                    toolbarEnabled={false}
                    moveOnMarkerPress={false}
                    rotateEnabled={false}
                    pitchEnabled={false}
                    onMapReady={start}
                    onRegionChangeComplete={settle}
                    onPress={({ nativeEvent: { coordinate } }) =>
                        onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
                    }
                >
                    {selected && (
                        <ImageMarker coordinate={{ latitude: selected.lat, longitude: selected.lng }} image={halo} />
                    )}
                    {markers.map((marker) => (
                        <PhoneMarker
                            key={marker.key}
                            markerKey={marker.key}
                            lat={marker.lat}
                            lng={marker.lng}
                            count={marker.count}
                            look={pinLookOf(marker, glyph)}
                            label={labelOf(marker, t)}
                            testID={testIdOf(marker)}
                            onPress={pressMarker}
                        />
                    ))}
                </MapView>
            )}
        </View>
    );
};

export default MapCanvas;
