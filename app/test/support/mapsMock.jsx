import { useEffect, useImperativeHandle, useRef } from "react";
import { View } from "react-native";

/** Stands in for the native map: it is ready at once, and arrives wherever it is sent. */
const MapView = ({ ref, ...props }) => {
    const first = useRef(props);
    useImperativeHandle(ref, () => ({ animateToRegion: props.onRegionChangeComplete }));
    useEffect(() => first.current.onMapReady(), []);
    return <View testID="native-map" {...props} />;
};

export const Marker = (props) => <View {...props} />;

export default MapView;
