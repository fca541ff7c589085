// Which of a scene's restaurants get a full pin, and which of those a name. The rest stay dots.
//
// Each takes the room that it needs, from the best down. Those that had a pin or a name before the pan go first, so
// that nothing changes under the diner's eyes.
import { scaleAt, toX, toY } from "../../domain/geometry/projection.js";
import { estimateTextWidth } from "../../domain/geometry/textWidth.js";
import { MARKER_SIZES } from "./markerSizes.js";
import { createSpace } from "./space.js";

/**
 * @typedef {object} Placement
 * @property {import("./clusters.js").Marker} marker
 * @property {number} size Its side in points: one of `MARKER_SIZES`
 * @property {number} nameWidth 0 when its name is not shown
 *
 * @typedef {{ key: string, name: string, lat: number, lng: number, x: number, y: number }} Station
 */

const { dot: DOT, pin: PIN, nameHeight: NAME_HEIGHT, nameText: NAME_TEXT, station: STATION } = MARKER_SIZES;
const NAME_PADDING = 4;
// Where the whole name has no room, four Chinese characters and an ellipsis may.
const CUT_NAME = 5.25 * NAME_TEXT + NAME_PADDING;
const DINER_RADIUS = 10;

const measureName = (name) => Math.min(MARKER_SIZES.widestName, estimateTextWidth(name, NAME_TEXT) + NAME_PADDING);

/**
 * A name as the map writes it, without the branch or the note in brackets that follows it.
 * @param {string} name
 */
export const shortenName = (name) => name.replace(/(\S)\s*[(（【].*$/, "$1");

const leastSize = ({ count, members }) => {
    if (count === 1) return DOT;
    if (members) return MARKER_SIZES.tinyCluster;
    return count < 100 ? MARKER_SIZES.cluster : MARKER_SIZES.largeCluster;
};

const byRank = (a, b) => b.rank - a.rank || a.marker.x - b.marker.x;

const createSheet = ({ box, zoom }, position) => {
    const scale = scaleAt(zoom);
    const { take, isFree } = createSpace();
    // A pin may stand where the diner does, but a name would hide their dot.
    const dinerX = position ? (toX(position.lng) - box.left) / scale : -Infinity;
    const dinerY = position ? (toY(position.lat) - box.top) / scale : -Infinity;

    const grow = (placement, size, isForced) => {
        const { x, y } = placement;
        const half = size / 2;
        if (!isForced && !isFree(placement, x - half, y - half, x + half, y + half)) return false;
        take(placement, x - half, y - half, x + half, y + half);
        placement.size = size;
        return true;
    };

    const add = (marker, size) => {
        const x = (marker.x - box.left) / scale;
        const y = (marker.y - box.top) / scale;
        const placement = { marker, x, y, size, nameWidth: 0, rank: 0 };
        grow(placement, size, true);
        return placement;
    };

    const nameAt = (placement, width, left, top) => {
        const isBesideDiner = dinerX + DINER_RADIUS > left && dinerX - DINER_RADIUS < left + width;
        if (isBesideDiner && dinerY + DINER_RADIUS > top && dinerY - DINER_RADIUS < top + NAME_HEIGHT) return false;
        if (!isFree(placement, left, top, left + width, top + NAME_HEIGHT)) return false;
        take(placement, left, top, left + width, top + NAME_HEIGHT);
        placement.nameWidth = width;
        return true;
    };

    return {
        add,
        grow,
        namePin: (placement, knownWidth) => {
            const { x, y, marker } = placement;
            const width = knownWidth || measureName(shortenName(marker.item.name));
            if (nameAt(placement, width, x - width / 2, y + PIN / 2)) return true;
            return width > CUT_NAME && nameAt(placement, CUT_NAME, x - CUT_NAME / 2, y + PIN / 2);
        },
        addStation: (station) => {
            const placement = add(station, STATION);
            const width = measureName(station.name);
            const top = placement.y - NAME_HEIGHT / 2;
            const isNameFirst =
                !nameAt(placement, width, placement.x + STATION / 2, top) &&
                nameAt(placement, width, placement.x - STATION / 2 - width, top);
            return { ...station, nameWidth: placement.nameWidth, isNameFirst };
        },
    };
};

/**
 * Gives a function that lays out one map's scenes, one after another.
 * @param {number} [mostNames]
 * @returns {(scene: import("./scene.js").Scene, options: {
 *     rank: (restaurant: object) => number,
 *     isPending?: (restaurant: object) => boolean,
 *     selectedId?: string | null,
 *     position?: { lat: number, lng: number } | null,
 *     stations?: Station[],
 * }) => { placements: Placement[], stations: (Station & { nameWidth: number, isNameFirst: boolean })[] }}
 *     A restaurant whose rank is pending has no claim to the same room next time
 */
export const createLayout = (mostNames = Infinity) => {
    /** The width of each full pin's name in the last scene. */
    let lastWidths = new Map();
    let lastZoom;

    return (scene, { rank, isPending, selectedId, position, stations = [] }) => {
        const { add, grow, namePin, addStation } = createSheet(scene, position);
        if (scene.zoom !== lastZoom) lastWidths.clear();
        lastZoom = scene.zoom;

        const placements = [];
        const restaurants = [];
        for (const marker of scene.outside) add(marker, leastSize(marker));
        for (const marker of scene.markers) {
            const placement = add(marker, leastSize(marker));
            placements.push(placement);
            if (marker.count === 1) restaurants.push(placement);
        }
        const placedStations = stations.map(addStation);

        let namesLeft = mostNames;
        const tryName = (placement, width) => namesLeft > 0 && namePin(placement, width) && namesLeft--;
        const held = [];
        const others = [];
        for (const placement of restaurants) {
            const { key } = placement.marker;
            if (key === selectedId) grow(placement, PIN, true);
            (key === selectedId || lastWidths.has(key) ? held : others).push(placement);
        }
        for (const placement of held) if (placement.size === DOT) grow(placement, PIN);
        for (const placement of held) {
            const width = lastWidths.get(placement.marker.key);
            const hasClaim = placement.size === PIN && width !== 0;
            if (!(hasClaim && tryName(placement, width))) others.push(placement);
        }

        for (const placement of placements) if (placement.marker.members) grow(placement, MARKER_SIZES.smallCluster);
        for (const placement of others) placement.rank = rank(placement.marker.item);
        for (const placement of others.sort(byRank)) {
            if (placement.size === PIN || grow(placement, PIN)) tryName(placement);
        }

        lastWidths = new Map();
        for (const { marker, size, nameWidth } of restaurants) {
            if (size === PIN && !isPending?.(marker.item)) lastWidths.set(marker.key, nameWidth);
        }
        return { placements, stations: placedStations };
    };
};
