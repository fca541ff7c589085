import { movePlace, scaleAt, toX, toY } from "../../domain/geometry/projection.js";
import { MARKER_SIZES } from "./markerSizes.js";

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const SPIRAL_STEP = 8;

/**
 * Where to draw numbered pins so that every number can be read. One that would cover an earlier one moves to the
 * nearest room on a spiral around its place.
 * @param {{ lat: number, lng: number }[]} places
 * @param {number} zoom
 */
export const spreadOut = (places, zoom) => {
    const scale = scaleAt(zoom);
    const taken = [];
    return places.map((place) => {
        for (let turn = 0; ; turn++) {
            const radius = SPIRAL_STEP * Math.sqrt(turn) * scale;
            const [across, down] = [Math.cos(turn * GOLDEN_ANGLE) * radius, Math.sin(turn * GOLDEN_ANGLE) * radius];
            const [x, y] = [toX(place.lng) + across, toY(place.lat) + down];
            if (taken.some((other) => Math.hypot(other.x - x, other.y - y) < MARKER_SIZES.numbered * scale)) continue;
            taken.push({ x, y });
            return movePlace(place, across, down);
        }
    });
};
