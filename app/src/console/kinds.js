import { AWARD_CATEGORIES, CHAINS, COUNTIES, CUISINES, PAUSES, PRICE_LEVELS } from "@foodmap/core/enums";
import { dayOf, isoDateOf } from "@foodmap/core/taipeiTime";
import { priceSigns } from "../i18n/filterText";
import { fromPlace } from "./fromPlace";

/**
 * @typedef {object} Field
 * @property {string} name Its key in the record, and in the texts `fields.*` and `hints.*`
 * @property {string} type A key of `CONTROLS`
 * @property {boolean} [optional]
 * @property {() => unknown} [initial] What a new record starts with
 * @property {(values: object) => boolean} [when] Shown, and saved, only while this holds
 * @property {(string | number)[]} [options] Of a choice
 * @property {string} [kind] What a reference points to
 * @property {object} [seed] What a record that is created from a reference starts with
 * @property {typeof fromPlace} [fills] The other values that picking a record sets
 */

/**
 * @typedef {object} Kind One description drives a kind's list, its form and its pickers. Its rules are in core.
 * @property {string} icon
 * @property {Field[]} fields
 * @property {(record: object) => string} title
 * @property {(record: object, t: Function) => (string | null)[]} details
 * @property {(record: object) => (string | false)[]} [tags] Keys of the texts `tags.*`
 * @property {boolean} [publishable]
 * @property {boolean} [byEdition] Its list is narrowed by edition, and its records are deleted together
 */

const today = () => isoDateOf(dayOf(Date.now()));
const nameOf = ({ name }) => name;

const name = { name: "name", type: "text" };
const address = { name: "address", type: "text", optional: true };
const coordinates = { name: "coordinates", type: "coordinates" };
const phone = { name: "phone", type: "phone", optional: true };
const dish = { name: "dish", type: "text", optional: true };
const videoUrl = { name: "videoUrl", type: "link" };
const imageUrl = { name: "imageUrl", type: "image", optional: true };
const editionId = { name: "editionId", type: "reference", kind: "editions" };
const channelId = { name: "channelId", type: "reference", kind: "channels" };
const published = { name: "published", type: "toggle" };

/** Whether a listed restaurant would be a pin that neither a channel nor an award stands behind. */
export const isUnendorsed = ({ recommendationCount, awardCount }) => recommendationCount === 0 && awardCount === 0;

export const CUISINE_FIELD = { name: "cuisine", type: "choice", options: CUISINES };
export const PRICE_FIELD = { name: "priceLevel", type: "choice", options: PRICE_LEVELS };

const CATEGORY_FIELDS = [
    { name: "category", type: "choice", options: AWARD_CATEGORIES },
    { name: "categoryLabel", type: "text", optional: true, when: ({ category }) => category === "other" },
];

const describeAward = ({ editionYear, editionGuide, category, categoryLabel }, t) =>
    [editionYear, editionGuide, categoryLabel ?? t(`common:category.${category}`)].filter(Boolean).join(" · ");

/** @type {Record<string, Kind>} */
export const KINDS = {
    channels: {
        icon: "play-circle-outline",
        fields: [name, { name: "videoPlatformUrl", type: "link", optional: true }],
        title: nameOf,
        details: (channel) => [channel.videoPlatformUrl],
    },
    restaurants: {
        icon: "restaurant-outline",
        publishable: true,
        fields: [
            { name: "placeId", type: "reference", kind: "places", fills: fromPlace },
            name,
            { name: "nameEn", type: "text", optional: true },
            CUISINE_FIELD,
            PRICE_FIELD,
            { name: "county", type: "choice", options: COUNTIES },
            address,
            coordinates,
            phone,
            imageUrl,
            { name: "awardOnly", type: "toggle" },
            published,
        ],
        title: nameOf,
        details: (restaurant, t) => [
            `${t(`common:cuisine.${restaurant.cuisine}`)} · ${priceSigns(restaurant.priceLevel)}`,
            restaurant.address || t(`common:county.${restaurant.county}`),
        ],
        tags: (restaurant) => [
            restaurant.awardCount > 0 && "winner",
            restaurant.published && isUnendorsed(restaurant) && "noRecommendation",
        ],
    },
    recommendations: {
        icon: "videocam-outline",
        fields: [
            { name: "restaurantId", type: "reference", kind: "restaurants" },
            channelId,
            { name: "videoTitle", type: "text" },
            videoUrl,
            { name: "startSeconds", type: "videoTime", optional: true },
            { name: "videoDate", type: "date", optional: true },
            dish,
        ],
        title: (recommendation) => recommendation.videoTitle,
        details: (recommendation) => [[recommendation.channelName, recommendation.dish].filter(Boolean).join(" · ")],
    },
    editions: {
        icon: "calendar-outline",
        publishable: true,
        fields: [
            { name: "year", type: "whole", initial: () => today().slice(0, 4) },
            { name: "title", type: "text" },
            { name: "guide", type: "text", optional: true },
            { ...published, initial: () => true },
            { name: "isLatest", type: "toggle", when: (values) => values.published },
        ],
        title: (edition) => edition.title,
        details: (edition) => [[edition.year, edition.guide].filter(Boolean).join(" · ")],
        tags: (edition) => [edition.isLatest && "latest"],
    },
    awardEntries: {
        icon: "trophy-outline",
        byEdition: true,
        fields: [
            editionId,
            { name: "restaurantId", type: "reference", kind: "restaurants", seed: { awardOnly: true } },
            ...CATEGORY_FIELDS,
            dish,
        ],
        title: (entry) => entry.restaurantName,
        details: (entry, t) => [describeAward(entry, t), entry.dish],
        tags: (entry) => [entry.restaurantPublished === false && "restaurantUnpublished"],
    },
    unplacedWinners: {
        icon: "help-circle-outline",
        byEdition: true,
        fields: [
            editionId,
            name,
            ...CATEGORY_FIELDS,
            dish,
            { name: "county", type: "choice", options: COUNTIES, optional: true },
            address,
            phone,
            { ...CUISINE_FIELD, optional: true },
            { ...PRICE_FIELD, optional: true },
            { name: "hours", type: "hours", optional: true },
        ],
        title: nameOf,
        details: (winner, t) => [
            describeAward(winner, t),
            winner.address || (winner.county && t(`common:county.${winner.county}`)),
        ],
    },
    products: {
        icon: "basket-outline",
        publishable: true,
        fields: [
            name,
            { name: "chain", type: "choice", options: CHAINS },
            { name: "priceTwd", type: "whole", optional: true },
            imageUrl,
            channelId,
            { name: "releaseMonth", type: "date", initial: () => today().slice(0, 7) },
            { name: "quote", type: "paragraph" },
            videoUrl,
            published,
        ],
        title: nameOf,
        details: (product, t) => [
            `${t(`common:chain.${product.chain}`)} · ${product.releaseMonth}`,
            product.channelName,
        ],
    },
    places: {
        icon: "location-outline",
        fields: [
            name,
            address,
            coordinates,
            phone,
            { name: "hours", type: "hours", optional: true },
            { name: "closure", type: "choice", options: PAUSES, optional: true },
            { name: "closedUntil", type: "date", optional: true, when: ({ closure }) => Boolean(closure) },
            { name: "permanentlyClosed", type: "toggle" },
        ],
        title: nameOf,
        details: (place) => [place.address, place.hours],
        tags: (place) => [place.permanentlyClosed && "closedForGood", place.closure],
    },
};

/** The kinds that have a list of their own, in the order in which an empty catalogue is filled. */
export const LISTED_KINDS = [
    "channels",
    "restaurants",
    "editions",
    "awardEntries",
    "unplacedWinners",
    "products",
    "places",
];

/** The field that identifies a record of this kind. */
export const idFieldOf = (kind) => (kind === "places" ? "placeId" : "id");

/** A record's id. */
export const idOf = (kind, record) => record[idFieldOf(kind)];
