import { recordsByRestaurant } from "../../domain/catalogue/lookups.js";

const STATE_POINTS = { open: 4, unknown: 1, closed: 0, permanently_closed: -20 };
const SAVED_POINTS = 6;
const WINNER_POINTS = 3;
const MOST_VIDEO_POINTS = 4;

/**
 * Whether a restaurant has won in any published edition.
 * @param {{ awardEntries: object[] }} catalogue
 * @param {string} id
 */
export const isWinner = ({ awardEntries }, id) => recordsByRestaurant(awardEntries).has(id);

/**
 * A restaurant's claim to a full pin and a name: the higher, the better.
 * @param {{ awardEntries: object[], recommendations: object[] }} catalogue
 * @param {string} id
 * @param {{ state: string, isSaved: boolean }} now
 */
export const rankRestaurant = (catalogue, id, { state, isSaved }) =>
    STATE_POINTS[state] +
    (isSaved ? SAVED_POINTS : 0) +
    (isWinner(catalogue, id) ? WINNER_POINTS : 0) +
    Math.min(MOST_VIDEO_POINTS, recordsByRestaurant(catalogue.recommendations).get(id)?.length ?? 0);
