import { videoKey } from "@foodmap/core/videoLinks";
import { sortInVideoOrder } from "@foodmap/core/videoOrder";
import { newestFirst } from "../collections/order.js";
import { recordsById } from "./lookups.js";

/**
 * The recommendations and products that share a link.
 * @typedef {object} Video
 * @property {string} id Its key
 * @property {string} url
 * @property {string | null} title Null when it has only products, which carry none
 * @property {string | null} date A day, or the products' month
 * @property {string} channelId
 * @property {{ restaurant: object, recommendation: object }[]} stops In the video's order
 * @property {object[]} products
 */

const HASHED_KEY = /^[a-z0-9]{14}$/;

const keysByLink = new Map();

const readKey = ({ videoUrl }) => {
    if (!keysByLink.has(videoUrl)) keysByLink.set(videoUrl, videoKey(videoUrl));
    return keysByLink.get(videoUrl);
};

const buildVideo = ({ restaurants }, id, recommendations, products) => {
    const seen = new Set();
    const stops = sortInVideoOrder(recommendations)
        .map((recommendation) => ({
            restaurant: recordsById(restaurants).get(recommendation.restaurantId),
            recommendation,
        }))
        .filter(({ restaurant }) => restaurant && !seen.has(restaurant) && seen.add(restaurant));
    const first = stops[0]?.recommendation ?? products[0];
    if (!first) return undefined;
    const date = recommendations.find(({ videoDate }) => videoDate)?.videoDate ?? first.releaseMonth ?? null;
    return {
        id,
        url: first.videoUrl,
        title: first.videoTitle ?? null,
        date,
        channelId: first.channelId,
        stops,
        products,
    };
};

/**
 * @param {object} catalogue
 * @param {string} id A video's key
 * @returns {Video | undefined}
 */
export const findVideo = (catalogue, id) => {
    // YouTube's id stands in its links, so most need not be parsed.
    const isHashed = HASHED_KEY.test(id);
    const isInVideo = (record) => (isHashed || record.videoUrl.includes(id)) && readKey(record) === id;
    return buildVideo(catalogue, id, catalogue.recommendations.filter(isInVideo), catalogue.products.filter(isInVideo));
};

/**
 * How many restaurants a recommendation's video has. It parses only the links that share its title or YouTube id.
 * @param {object} catalogue
 * @param {{ videoUrl: string, videoTitle?: string }} record A recommendation or a product
 */
export const countStops = ({ recommendations }, record) => {
    const id = readKey(record);
    const isAlike = ({ videoUrl, videoTitle }) =>
        videoTitle === record.videoTitle || videoUrl === record.videoUrl || videoUrl.includes(id);
    const siblings = recommendations.filter((other) => isAlike(other) && readKey(other) === id);
    return new Set(siblings.map(({ restaurantId }) => restaurantId)).size;
};

/**
 * A channel's videos, newest first.
 * @param {object} catalogue
 * @param {string} channelId
 * @returns {Video[]}
 */
export const listVideos = (catalogue, channelId) => {
    const parts = new Map();
    for (const kind of ["recommendations", "products"]) {
        for (const record of catalogue[kind].filter((one) => one.channelId === channelId)) {
            const id = readKey(record);
            if (!parts.has(id)) parts.set(id, { recommendations: [], products: [] });
            parts.get(id)[kind].push(record);
        }
    }
    return Array.from(parts, ([id, { recommendations, products }]) =>
        buildVideo(catalogue, id, recommendations, products),
    )
        .filter(Boolean)
        .sort((a, b) => newestFirst(a.date, b.date));
};
