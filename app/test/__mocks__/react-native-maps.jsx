import { useEffect, useImperativeHandle, useRef } from "react";
import { Platform, View } from "react-native";

// MapKit animates no further than about this, and jumps instead.
const FURTHEST_ANIMATED_DEGREES = 0.5;

/**
 * Stands in for the native map: it is ready at once, and arrives wherever it is sent. As in the library's
 * AIRMapManager.m, iOS sends no event for a move that was meant to be animated and was not.
 */
const MapView = ({ ref, ...props }) => {
    const first = useRef(props);
    const region = useRef(props.initialRegion);
    useImperativeHandle(ref, () => ({
        animateToRegion: (target) => {
            const isJump = Math.abs(target.latitude - region.current.latitude) > FURTHEST_ANIMATED_DEGREES;
            region.current = target;
            if (!(isJump && Platform.OS === "ios")) props.onRegionChangeComplete(target);
        },
    }));
    useEffect(() => first.current.onMapReady(), []);
    return <View testID="native-map" {...props} />;
};

/** Neither platform's marker passes on a label or a role: see the library's MarkerManager.java and RNMapsMarkerView.mm. */
export const Marker = ({ accessibilityLabel, accessibilityRole, ...props }) => <View {...props} />;

export default MapView;
