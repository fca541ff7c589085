import { isWithin } from "@foodmap/core/geo";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../components/atoms/Button/Button";
import MapCanvas from "../canvas/MapCanvas";
import { nearestTo } from "../domain/area";
import { expand, markerOf, viewOf } from "../domain/clusters";
import { clearOfSheet } from "../domain/surroundings";
import { useLayout } from "../../theme/useLayout";
import { updateMap } from "./mapState";
import OpenLine from "./OpenLine";
import SpotSheet from "./SpotSheet";
import { useStyles } from "./styles";
import { useCamera } from "./useCamera";
import { useMarkers } from "./useMarkers";

const GLYPHS = { restaurants: "restaurant", awards: "award" };
const ZOOM_IN_STEPS = 2;
// The share of the map, from its top, that the pin's sheet and the buttons over it leave clear.
const CLEAR_SHARE = 0.45;

const isUnderSheet = ({ lat }, { north, south }) => (north - lat) / (north - south) > CLEAR_SHARE;

/**
 * The map, and the hints that float at its top.
 * @param {object} props
 * @param {import("./mapState").Mode} props.mode
 * @param {import("../../domain/filters/filters").Selection} props.selection
 * @param {{ isOn: boolean, at: number | null }} props.open
 * @param {object} [props.selected] The restaurant whose sheet is up. The hints make way for it
 * @param {boolean} props.isCovered By the list: the map keeps its place, but draws and asks for nothing
 * @param {React.ReactNode} [props.notice] Why there is nothing to show
 * @param {(restaurant: object) => void} props.onOpenDetail
 */
const MapPane = ({ mode, results, selected, isCovered, notice, onOpenDetail }) => {
    const styles = useStyles();
    const { t } = useTranslation("map");
    const { isWide } = useLayout();
    const { selection, open } = results;
    const camera = useCamera(mode, results);
    const view = isCovered ? null : camera.view;
    const { markers, shown, tally } = useMarkers({ selection, view, open, selectedId: selected?.id });
    const [spot, setSpot] = useState(null);

    const zoom = view?.zoom;
    const selectedKey = useMemo(
        () => (selected && zoom ? markerOf(shown, selected, zoom)?.key : undefined),
        [shown, selected, zoom],
    );

    const pressMarker = (marker) => {
        if (marker.item) {
            const move = isUnderSheet(marker, view.bounds) && { target: clearOfSheet({ ...view, lat: marker.lat }) };
            return updateMap(mode, { selectedId: marker.item.id, ...move });
        }
        const expansion = expand(shown, marker);
        updateMap(mode, { selectedId: null, ...(expansion.view && { target: expansion.view }) });
        setSpot(expansion.items ?? null);
    };

    const goToNearest = () => {
        const nearest = nearestTo(shown, view);
        updateMap(mode, { selectedId: nearest.id, target: clearOfSheet(viewOf(shown, nearest)) });
    };

    // The middle of the view may be mountains or sea.
    const zoomIn = () => {
        const { lat, lng } = nearestTo(shown, view);
        updateMap(mode, { target: { lat, lng, zoom: view.zoom + ZOOM_IN_STEPS } });
    };

    const isViewEmpty = view && shown.count > 0 && !markers.some((marker) => isWithin(marker, view.bounds));

    return (
        <View aria-hidden={isCovered} inert={isCovered} style={styles.fill}>
            <MapCanvas
                {...camera.canvasProps}
                markers={markers}
                glyph={GLYPHS[mode]}
                selectedKey={selectedKey}
                onMarkerPress={pressMarker}
                onMapPress={() => updateMap(mode, { selectedId: null })}
            />
            <View style={[styles.hints, isWide && styles.besideZoom]}>
                {Boolean(notice) && <View style={[styles.card, styles.shrink]}>{notice}</View>}
                {tally && selection.count > 0 && !selected && (
                    <OpenLine isInset tally={tally} at={open.at} style={styles.card} onZoomIn={zoomIn} />
                )}
                {isViewEmpty && !selected && (
                    <Button
                        variant="quiet"
                        icon="navigate"
                        title={t("nearest")}
                        style={styles.hint}
                        onPress={goToNearest}
                    />
                )}
            </View>
            {spot && !selected && (
                <SpotSheet restaurants={spot} at={open.at} onPress={onOpenDetail} onClose={() => setSpot(null)} />
            )}
        </View>
    );
};

export default MapPane;
