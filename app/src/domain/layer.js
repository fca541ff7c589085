// How a selection is grouped at one whole zoom.
//
// The restaurants in a cell would overlap anyway, so each cell is one spot, placed on one of them. A spot leads unless
// a larger spot that leads is within reach, and every other spot joins the nearest leader. Leaders are the markers, so
// no two overlap. The rule does not depend on the view, yet needs only a spot's surroundings: it is worked out a tile
// at a time as the map gets there.
import { CELL_PIXELS, codeOf, firstFrom } from "./curve.js";
import { MAX_ZOOM } from "./projection.js";

const TILE_BITS = 2;
const ROW_STEP = 1 << 15;

/** One of the restaurants from `start` to `end`, where they lie thickest. */
const thickestRow = (codes, rows, start, end) => {
    const step = (end - start) >> 2;
    if (step === 0) return rows[(start + end) >> 1];
    let best = start;
    let tightest = Infinity;
    for (let at = start; at + step < end; at += step) {
        const gap = codes[rows[at + step]] - codes[rows[at]];
        if (gap < tightest) [best, tightest] = [at, gap];
    }
    return rows[best + (step >> 1)];
};

const outranks = (a, b) => a.count > b.count || (a.count === b.count && a.start < b.start);

/**
 * @param {import("./filters.js").Selection} selection
 * @param {number} zoom A whole zoom
 */
export const createLayer = ({ source, rows }, zoom) => {
    const { items, codes, xs, ys } = source;
    const shift = MAX_ZOOM - zoom;
    const reach = CELL_PIXELS << shift;
    const cellCodes = 4 ** shift;
    const spots = new Map();
    const tileSpots = new Map();
    const tileMarkers = new Map();

    const spotsOfTile = (column, row) => {
        const key = row * ROW_STEP + column;
        let found = tileSpots.get(key);
        if (found) return found;
        tileSpots.set(key, (found = []));
        const firstCode = codeOf(column, row) * 4 ** TILE_BITS * cellCodes;
        let start = firstFrom(codes, rows, firstCode, 0, rows.length);
        const stop = firstFrom(codes, rows, firstCode + 4 ** TILE_BITS * cellCodes, start, rows.length);
        while (start < stop) {
            const end = firstFrom(codes, rows, ((codes[rows[start]] >> (2 * shift)) + 1) * cellCodes, start + 1, stop);
            const at = thickestRow(codes, rows, start, end);
            const spot = { start, end, count: end - start, at, x: xs[at], y: ys[at] };
            spots.set(((spot.y / reach) | 0) * ROW_STEP + ((spot.x / reach) | 0), spot);
            found.push(spot);
            start = end;
        }
        return found;
    };

    const spotAt = (column, row) => {
        if (column < 0 || row < 0) return undefined;
        spotsOfTile(column >> TILE_BITS, row >> TILE_BITS);
        return spots.get(row * ROW_STEP + column);
    };

    const distance = (a, b) => Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y));

    const neighboursOf = (spot) => {
        if (spot.neighbours) return spot.neighbours;
        const column = (spot.x / reach) | 0;
        const row = (spot.y / reach) | 0;
        spot.neighbours = [];
        for (let y = row - 1; y <= row + 1; y++) {
            for (let x = column - 1; x <= column + 1; x++) {
                const other = spotAt(x, y);
                if (other && other !== spot && distance(spot, other) < reach) spot.neighbours.push(other);
            }
        }
        return spot.neighbours;
    };

    const leads = (spot) => (spot.leads ??= !neighboursOf(spot).some((other) => outranks(other, spot) && leads(other)));

    const leaderOf = (spot) =>
        (spot.leader ??= leads(spot)
            ? spot
            : neighboursOf(spot)
                  .filter(leads)
                  .reduce((best, other) => (distance(spot, other) < distance(spot, best) ? other : best)));

    const groupOf = (leader) => [leader, ...neighboursOf(leader).filter((other) => leaderOf(other) === leader)];

    const markerOf = (leader) => {
        if (leader.marker) return leader.marker;
        const item = items[leader.at];
        const { id, lat, lng } = item;
        const count = groupOf(leader).reduce((sum, spot) => sum + spot.count, 0);
        leader.marker =
            count === 1 ? { key: id, lat, lng, count, item } : { key: `cluster:${id}`, lat, lng, count, zoom };
        return leader.marker;
    };

    const leaderAt = (x, y) => leaderOf(spotAt((x / reach) | 0, (y / reach) | 0));

    return {
        markersIn: (left, top, right, bottom) => {
            const tile = reach << TILE_BITS;
            const markers = [];
            const [x0, y0, x1, y1] = [left - reach, top - reach, right + reach, bottom + reach];
            for (let row = Math.max(0, (y0 / tile) | 0); row * tile <= y1; row++) {
                for (let column = Math.max(0, (x0 / tile) | 0); column * tile <= x1; column++) {
                    const key = row * ROW_STEP + column;
                    if (!tileMarkers.has(key)) tileMarkers.set(key, spotsOfTile(column, row).filter(leads));
                    for (const spot of tileMarkers.get(key)) {
                        if (spot.x >= x0 && spot.x <= x1 && spot.y >= y0 && spot.y <= y1) markers.push(markerOf(spot));
                    }
                }
            }
            return markers;
        },
        markerAt: (x, y) => markerOf(leaderAt(x, y)),
        rowsAt: (x, y) => groupOf(leaderAt(x, y)).flatMap(({ start, end }) => rows.slice(start, end)),
    };
};
