import { useEffect, useImperativeHandle, useRef } from "react";
import { View } from "react-native";

/** While `isDetached`, the map drops every move. */
export const nativeMap = { isDetached: false };

/** Stands in for the native map: it is ready at once, and arrives wherever it is sent. */
const MapView = ({ ref, ...props }) => {
    const first = useRef(props);
    useImperativeHandle(ref, () => ({
        animateToRegion: (region) => nativeMap.isDetached || props.onRegionChangeComplete(region),
    }));
    useEffect(() => first.current.onMapReady(), []);
    return <View testID="native-map" {...props} />;
};

export const Marker = (props) => <View {...props} />;

export default MapView;
