import { useQuery } from "@tanstack/react-query";
import { useEffect, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { api } from "../../data/api";
import { createMap } from "./leaflet/createMap";
import { useStyles } from "./styles";
import { useLatest } from "./useLatest";

const CONFIG_QUERY = {
    queryKey: ["config"],
    queryFn: async () => (await api.get("/config")).data,
    staleTime: Infinity,
};

/** The web's map, on Leaflet. Its props are described in `MapCanvas.jsx`. */
const MapCanvas = ({ ref, style, ...props }) => {
    const styles = useStyles();
    const { markers, glyph = "restaurant", selectedKey, userLocation } = props;
    const { t, i18n } = useTranslation();
    const tiles = useQuery(CONFIG_QUERY).data?.tiles;
    const latest = useLatest(props);
    const element = useRef(null);
    const map = useRef(null);

    useLayoutEffect(() => {
        map.current = createMap(element.current, latest);
        return map.current.remove;
    }, [latest]);

    useImperativeHandle(
        ref,
        () => ({
            moveTo: (camera) => map.current.moveTo(camera),
            fitBounds: (bounds) => map.current.moveTo({ bounds }),
        }),
        [],
    );

    useLayoutEffect(
        () => map.current.showMarkers(markers, { glyph, selectedKey, t }),
        [markers, glyph, selectedKey, t],
    );
    useEffect(() => map.current.showUser(userLocation), [userLocation]);
    useEffect(() => map.current.showLanguage(i18n.language, t), [i18n.language, t]);
    useEffect(() => (tiles ? map.current.showTiles(tiles) : undefined), [tiles]);

    return (
        <View testID="map" style={[styles.canvas, style]}>
            <div ref={element} role="group" aria-label={t("canvas.label")} />
        </View>
    );
};

export default MapCanvas;
