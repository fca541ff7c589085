import { useQuery } from "@tanstack/react-query";
import { useEffect, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { api } from "../../data/api";
import { useCatalogue } from "../../data/useCatalogue";
import { useTheme } from "../../theme/useTheme";
import { createMap } from "./leaflet/createMap";
import { useStyles } from "./styles";
import { useLatest } from "./useLatest";

const CONFIG_QUERY = {
    queryKey: ["config"],
    queryFn: async () => (await api.get("/config")).data,
    staleTime: Infinity,
};
const NO_STATIONS = [];

/** The web's map, on Leaflet. Its props are described in `MapCanvas.jsx`. */
const MapCanvas = ({ ref, style, ...props }) => {
    const styles = useStyles();
    const theme = useTheme();
    const { markers, stations = NO_STATIONS, selectedKey, userLocation, coveredHeight = 0 } = props;
    const { t, i18n } = useTranslation();
    const { language } = i18n;
    const { data: config, isLoading } = useQuery(CONFIG_QUERY);
    // The background would take the network and the processor from the first pins.
    const isBackgroundDue = useCatalogue().phase !== "loading" && !isLoading;
    const latest = useLatest(props);
    const element = useRef(null);
    const map = useRef(null);

    useLayoutEffect(() => {
        map.current = createMap(element.current, latest);
        return map.current.remove;
    }, [latest]);

    useImperativeHandle(ref, () => ({ moveTo: (target) => map.current.moveTo(target) }), []);

    useLayoutEffect(() => map.current.showTheme(theme), [theme]);
    useLayoutEffect(() => map.current.showStations(stations), [stations]);
    useEffect(() => map.current.showUser(userLocation), [userLocation]);
    useEffect(() => map.current.showZoomButtons(t), [t]);
    useLayoutEffect(
        () => (isBackgroundDue ? map.current.showBackground({ config, theme, language }) : undefined),
        [isBackgroundDue, config, theme, language],
    );

    // After the background, whose names keep clear of them.
    useLayoutEffect(
        () => map.current.showMarkers(markers, { selectedKey, t }),
        [markers, selectedKey, t, isBackgroundDue, theme],
    );

    return (
        <View testID="map" style={[styles.canvas, style]}>
            <div
                ref={element}
                role="group"
                aria-label={t("canvas.label")}
                style={{ "--covered": `${coveredHeight}px` }}
            />
        </View>
    );
};

export default MapCanvas;
