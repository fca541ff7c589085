// A selection's restaurants by cell, at one whole zoom. Those in a cell would overlap on screen anyway, so each cell
// is one spot, placed on one of them. Cells are read off the curve a square tile at a time, as the map gets there.
import { CELL_PIXELS, toCode, firstFrom, nextFrom } from "../../domain/geometry/curve.js";
import { MAX_ZOOM } from "../../domain/geometry/projection.js";

/**
 * @typedef {object} Spot
 * @property {number} start Where its restaurants start in the selection's rows
 * @property {number} count
 * @property {number} row The restaurant that it is placed on
 * @property {number} x
 * @property {number} y
 * @property {number} rank Higher for a fuller cell, and never the same for two cells less than four apart
 * @property {Spot | null} leader The layer works out this and the next two
 * @property {Spot[] | null} lesser The spots of lower rank that it would overlap
 * @property {object | null} marker
 */

/** The key of a cell or a tile is `line * LINE + column`. */
export const LINE = 1 << 15;

// A tile is 2^TILE_BITS cells wide.
const TILE_BITS = 3;

/** One of a cell's restaurants where they lie thickest, so that a cluster is never put on a stray. */
const thickestRow = (codes, rows, start, count) => {
    const step = (count + 1) >> 2;
    let best = start;
    let tightest = Infinity;
    for (let at = start, end = start + count - step; at < end; at += step) {
        const gap = codes[rows[at + step]] - codes[rows[at]];
        if (gap < tightest) {
            tightest = gap;
            best = at;
        }
    }
    return rows[best + (step >> 1)];
};

/**
 * @param {import("../../domain/filters/filters.js").Selection} selection
 * @param {number} zoom A whole zoom
 */
export const createGrid = ({ source: { codes, xs, ys }, rows }, zoom) => {
    const cellSize = CELL_PIXELS << (MAX_ZOOM - zoom);
    const cellBits = 2 * (MAX_ZOOM - zoom);
    const codesPerTile = (1 << cellBits) * (1 << (2 * TILE_BITS));
    /** @type {Map<number, Spot>} */
    const spots = new Map();
    const tiles = new Map();

    const cellAt = (x, y) => ((y / cellSize) | 0) * LINE + ((x / cellSize) | 0);

    const readTile = (column, line) => {
        const tile = [];
        tiles.set(line * LINE + column, tile);
        if (column < 0 || line < 0) return tile;
        const firstCode = toCode(column, line) * codesPerTile;
        const endCode = firstCode + codesPerTile;
        const { length } = rows;
        let start = firstFrom(codes, rows, firstCode, 0, length);
        while (start < length) {
            const code = codes[rows[start]];
            if (code >= endCode) break;
            const cellCode = code >> cellBits;
            const count = nextFrom(codes, rows, (cellCode + 1) << cellBits, start) - start;
            const row = count < 3 ? rows[start] : thickestRow(codes, rows, start, count);
            const x = xs[row];
            const y = ys[row];
            const rank = count * 16 + (cellCode & 15);
            const spot = { start, count, row, x, y, rank, leader: null, lesser: null, marker: null };
            spots.set(cellAt(x, y), spot);
            tile.push(spot);
            start += count;
        }
        return tile;
    };

    const tileAt = (column, line) => tiles.get(line * LINE + column) ?? readTile(column, line);

    return {
        cellSize,
        spots,

        /** The spot that a restaurant at this position belongs to. */
        spotAt: (x, y) => {
            tileAt((x / cellSize) >> TILE_BITS, (y / cellSize) >> TILE_BITS);
            return spots.get(cellAt(x, y));
        },

        /** Makes sure that `spots` has a small block of cells, given that it has one of them. */
        readBlock: (firstColumn, firstLine, lastColumn, lastLine) => {
            const left = firstColumn >> TILE_BITS;
            const top = firstLine >> TILE_BITS;
            const right = lastColumn >> TILE_BITS;
            const bottom = lastLine >> TILE_BITS;
            if (left === right && top === bottom) return;
            tileAt(left, top);
            tileAt(right, bottom);
            if (left === right || top === bottom) return;
            tileAt(left, bottom);
            tileAt(right, top);
        },

        /** The spots of every tile that a box touches, a list for each. */
        tilesOver: (left, top, right, bottom) => {
            const touched = [];
            const firstColumn = (left / cellSize) >> TILE_BITS;
            const lastColumn = (right / cellSize) >> TILE_BITS;
            const lastLine = (bottom / cellSize) >> TILE_BITS;
            for (let line = (top / cellSize) >> TILE_BITS; line <= lastLine; line++) {
                for (let column = firstColumn; column <= lastColumn; column++) touched.push(tileAt(column, line));
            }
            return touched;
        },
    };
};
