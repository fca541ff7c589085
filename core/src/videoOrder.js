import { readStartSeconds } from "./videoLinks.js";

// A video without chapter times has only the order of its description. Its recommendations keep that order in their
// ids, which share a random start and end with their position.
const POSITION_DIGITS = 6;

const readSeries = (id) => id.slice(0, -POSITION_DIGITS);

/**
 * A UUID that sorts at a position among those made from the same one.
 * @param {string} uuid
 * @param {number} position
 */
export const makeOrderedId = (uuid, position) =>
    readSeries(uuid) + position.toString(16).padStart(POSITION_DIGITS, "0");

const compare = (a, b) => Number(a > b) - Number(a < b);

const withStart = (recommendation) => ({
    ...recommendation,
    startSeconds: recommendation.startSeconds ?? readStartSeconds(recommendation.videoUrl),
});

/**
 * One video's recommendations by their minute, which a link may give too. Those without one follow as they were
 * entered, an import's rows together and in their order.
 * @template {{ id: string, videoUrl: string, startSeconds?: number | null, updatedAt: string }} Recommendation
 * @param {Recommendation[]} recommendations
 * @returns {Recommendation[]}
 */
export const sortInVideoOrder = (recommendations) => {
    const enteredAt = new Map();
    for (const { id, updatedAt } of [...recommendations].sort((a, b) => compare(b.updatedAt, a.updatedAt))) {
        enteredAt.set(readSeries(id), updatedAt);
    }
    const readStart = ({ startSeconds }) => startSeconds ?? Number.MAX_SAFE_INTEGER;
    const readEntry = ({ id }) => enteredAt.get(readSeries(id));
    return recommendations
        .map(withStart)
        .sort((a, b) => readStart(a) - readStart(b) || compare(readEntry(a), readEntry(b)) || compare(a.id, b.id));
};
