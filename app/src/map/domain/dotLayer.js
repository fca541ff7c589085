// A selection's markers at one walking zoom, where each restaurant has a marker of its own.
//
// One that would touch a neighbour steps aside, by no more than its own width. It joins the neighbour when it has
// nowhere to go, or when both are on the same spot. What has been placed never moves, so panning changes nothing.
import { movePlace, scaleAt } from "../../domain/geometry/projection.js";
import { MARKER_SIZES } from "./markerSizes.js";

const { abs, max } = Math;
// The key of a cell is `line * LINE + column`.
const LINE = 1 << 17;
// prettier-ignore
const STEPS = [[1, 0], [-1, 0], [0, 1], [0, -1], [1, 1], [-1, -1], [1, -1], [-1, 1]];

/**
 * Positions are as `projection.js` gives them.
 * @param {import("../../domain/filters/filters.js").Selection} selection
 * @param {number} zoom
 */
export const createDotLayer = ({ source: { items, xs, ys } }, zoom) => {
    // The least distance between markers, and the side of a cell. So a cell holds one slot at most.
    const gap = Math.ceil(MARKER_SIZES.tinyCluster * scaleAt(zoom));
    const slotByCell = new Map();
    const slotByRow = new Map();

    // A step can lead past the corner that positions are counted from.
    const cellAt = (x, y) => ((y / gap + 2) | 0) * LINE + ((x / gap + 2) | 0);

    const findTouching = (x, y) => {
        const middle = cellAt(x, y);
        let touching;
        let nearest = gap;
        for (let line = middle - LINE; line <= middle + LINE; line += LINE) {
            for (let cell = line - 1; cell <= line + 1; cell++) {
                const slot = slotByCell.get(cell);
                if (slot === undefined) continue;
                const distance = max(abs(slot.x - x), abs(slot.y - y));
                if (distance >= nearest) continue;
                touching = slot;
                nearest = distance;
            }
        }
        return touching;
    };

    const addSlot = (row, x, y) => {
        const slot = { x, y, rows: [row], marker: null };
        slotByCell.set(cellAt(x, y), slot);
        slotByRow.set(row, slot);
        return slot;
    };

    const join = (row, slot) => {
        slot.rows.push(row);
        slot.marker = null;
        slotByRow.set(row, slot);
        return slot;
    };

    const stepAside = (row, neighbour) => {
        const x = xs[row];
        const y = ys[row];
        const besideX = neighbour.x + (x < neighbour.x ? -gap : gap);
        const besideY = neighbour.y + (y < neighbour.y ? -gap : gap);
        // The shortest steps that clear this neighbour, then a whole step each way.
        const across = [besideX, y];
        const down = [x, besideY];
        const nearest = abs(besideX - x) <= abs(besideY - y) ? [across, down] : [down, across];
        for (const [nextX, nextY] of nearest) if (!findTouching(nextX, nextY)) return addSlot(row, nextX, nextY);
        for (const [right, below] of STEPS) {
            const nextX = x + right * gap;
            const nextY = y + below * gap;
            if (!findTouching(nextX, nextY)) return addSlot(row, nextX, nextY);
        }
        return join(row, neighbour);
    };

    const placeCrowded = (rows) => {
        const slotBySpot = new Map();
        for (const row of rows) {
            const spot = `${xs[row]},${ys[row]}`;
            const neighbour = findTouching(xs[row], ys[row]);
            const [first] = neighbour.rows;
            const twin = xs[first] === xs[row] && ys[first] === ys[row] ? neighbour : slotBySpot.get(spot);
            slotBySpot.set(spot, twin ? join(row, twin) : stepAside(row, neighbour));
        }
    };

    const makeMarker = ({ x, y, rows }) => {
        const row = rows[0];
        const item = items[row];
        const { lat, lng } = x === xs[row] && y === ys[row] ? item : movePlace(item, x - xs[row], y - ys[row]);
        if (rows.length === 1) return { key: item.id, lat, lng, x, y, count: 1, item };
        const members = rows.map((member) => items[member]);
        return { key: "cluster:" + item.id, lat, lng, x, y, count: rows.length, zoom, members };
    };

    return {
        /** The markers that hold some rows. Those that have room are placed first, so that only the crowded move. */
        markersFor: (rows) => {
            const crowded = [];
            for (let at = 0, { length } = rows; at < length; at++) {
                const row = rows[at];
                if (slotByRow.has(row)) continue;
                if (findTouching(xs[row], ys[row])) crowded.push(row);
                else addSlot(row, xs[row], ys[row]);
            }
            if (crowded.length > 0) placeCrowded(crowded);

            const markers = [];
            for (let at = 0, { length } = rows; at < length; at++) {
                const slot = slotByRow.get(rows[at]);
                if (slot.rows[0] === rows[at]) markers.push((slot.marker ??= makeMarker(slot)));
            }
            return markers;
        },
    };
};
