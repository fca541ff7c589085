// A selection's markers at one zoom.
//
// A spot joins the nearest leader of higher rank that it would overlap, and leads when there is none. The leaders are
// the markers, so no two overlap. The rule never looks at the view, so panning cannot regroup anything, and it needs
// only a spot's surroundings, so it is worked out for what comes on screen.
import { CELL_PIXELS } from "../../domain/geometry/curve.js";
import { createGrid, LINE } from "./grid.js";
import { MAX_ZOOM } from "../../domain/geometry/projection.js";

/**
 * Positions are as `projection.js` gives them.
 * @param {import("../../domain/filters/filters.js").Selection} selection
 * @param {number} zoom
 */
export const createLayer = (selection, zoom) => {
    // Between whole zooms it uses the closer one's cells, which are then smaller on screen than a marker.
    const { cellSize, spots, spotAt, readBlock, tilesOver } = createGrid(selection, Math.ceil(zoom));
    const reach = Math.round(CELL_PIXELS * 2 ** (MAX_ZOOM - zoom));
    const { rows, source } = selection;

    const findLeader = (spot) => {
        const { x, y, rank } = spot;
        const firstColumn = ((x - reach) / cellSize) | 0;
        const lastColumn = ((x + reach) / cellSize) | 0;
        const firstLine = ((y - reach) / cellSize) | 0;
        const lastLine = ((y + reach) / cellSize) | 0;
        readBlock(firstColumn, firstLine, lastColumn, lastLine);
        let leader = spot;
        let nearest = reach;
        for (let line = firstLine; line <= lastLine; line++) {
            for (let cell = line * LINE + firstColumn, last = line * LINE + lastColumn; cell <= last; cell++) {
                const other = spots.get(cell);
                if (other === undefined || other === spot) continue;
                // Targets are squares, so the larger of the two gaps decides whether they overlap.
                const across = other.x > x ? other.x - x : x - other.x;
                const down = other.y > y ? other.y - y : y - other.y;
                const gap = across > down ? across : down;
                if (gap >= nearest) continue;
                if (other.rank < rank) {
                    (spot.lesser ??= []).push(other);
                } else if ((other.leader ?? findLeader(other)) === other) {
                    leader = other;
                    nearest = gap;
                }
            }
        }
        return (spot.leader = leader);
    };

    const getLeader = (spot) => spot.leader ?? findLeader(spot);

    const makeMarker = (leader) => {
        let { count } = leader;
        leader.lesser?.forEach((other) => {
            if (getLeader(other) === leader) count += other.count;
        });
        const item = source.items[leader.row];
        const { id, lat, lng } = item;
        const { x, y } = leader;
        return (leader.marker =
            count === 1
                ? { key: id, lat, lng, x, y, count, item }
                : { key: "cluster:" + id, lat, lng, x, y, count, zoom });
    };

    return {
        /** The markers in a box. A follower leaves its tile's list once it is known. */
        markersIn: ({ left, top, right, bottom }) => {
            const tiles = tilesOver(left, top, right, bottom);
            const markers = [];
            for (let next = 0; next < tiles.length; next++) {
                const tile = tiles[next];
                for (let at = tile.length - 1; at >= 0; at--) {
                    const spot = tile[at];
                    if (spot.x < left || spot.x > right || spot.y < top || spot.y > bottom) continue;
                    if (spot.marker !== null) markers.push(spot.marker);
                    else if (getLeader(spot) === spot) markers.push(makeMarker(spot));
                    else tile.splice(at, 1);
                }
            }
            return markers;
        },

        /** The marker that holds the restaurant at a position. */
        markerAt: (x, y) => {
            const leader = getLeader(spotAt(x, y));
            return leader.marker ?? makeMarker(leader);
        },

        /** The rows of all the restaurants in that marker. */
        rowsAt: (x, y) => {
            const leader = getLeader(spotAt(x, y));
            const followers = (leader.lesser ?? []).filter((other) => getLeader(other) === leader);
            return [leader, ...followers].flatMap(({ start, count }) => rows.slice(start, start + count));
        },
    };
};
