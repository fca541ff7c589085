import { id, phone } from "../../../core/src/fields.js";
import { readCategory, readChain } from "./cells/choices.js";
import { readCuisine } from "./cells/cuisines.js";
import { readDate, readInstant, readMonth, readYear } from "./cells/dates.js";
import { readClosure, readHours } from "./cells/hours.js";
import { readLocation } from "./cells/location.js";
import { oneLine, readFlag, readLink, readPhone } from "./cells/plain.js";
import { readAmount, readPriceLevel } from "./cells/prices.js";
import { quoted, RowRefusal } from "./errors.js";

// What each kind of row says. A value is undefined where the row is silent, and then never replaces what we have.

const ownId = (text) => text && id.safeParse(text).data;

const nameOf = ({ text }) => {
    const [name, branch] = [text("name"), text("branch")];
    return oneLine(branch && !name.includes(branch) ? `${name} ${branch}` : name);
};

const phoneOf = ({ text, warn }) => {
    const number = readPhone(text("phone"));
    if (number === undefined || phone.safeParse(number).success) return number;
    warn(`The phone ${quoted(number)} was left out, since it is not a phone number.`);
    return undefined;
};

const hoursDateOf = ({ text, dateOrder, warn }) => {
    try {
        return text("updatedAt") && readInstant(text("updatedAt"), dateOrder("updatedAt"));
    } catch (error) {
        if (!(error instanceof RowRefusal)) throw error;
        warn(error.reason);
        return undefined;
    }
};

const place = (row) => ({
    placeId: row.text("placeId"),
    sourceId: row.text("sourceId"),
    name: nameOf(row),
    ...readLocation(row),
    phone: phoneOf(row),
    hours: readHours(row),
    closure: readClosure(row),
    hoursDate: hoursDateOf(row),
});

const restaurant = (row) => ({
    ...place(row),
    // Another program's restaurant id is one of its own, and not one of ours.
    sourceId: row.text("sourceId") ?? (ownId(row.text("restaurantId")) ? undefined : row.text("restaurantId")),
    restaurantId: ownId(row.text("restaurantId")),
    priceLevel: readPriceLevel(row.text("price")),
    cuisine: readCuisine(row.text("cuisine")),
    dish: oneLine(row.text("dish")),
    published: readFlag(row.text("published"), "published"),
});

const channel = ({ text }) => ({ channel: oneLine(text("channel")), channelUrl: readLink(text("channelUrl")) });

// A column named only "link" holds the video when the row names a channel, or when it leads to a video site.
const videoUrlOf = ({ text }) => {
    const url = text("url") ?? "";
    const isVideo = /youtu\.?be|tiktok|vimeo|bilibili/i.test(url) || (text("channel") && !/maps|goo\.gl/i.test(url));
    return readLink(text("videoUrl") ?? ((isVideo && url) || undefined));
};

const recommendation = (row) => {
    const videoUrl = videoUrlOf(row);
    const videoDate = videoUrl && readDate(row.text("videoDate"), row.dateOrder("videoDate"));
    return { ...channel(row), videoUrl, videoDate, videoTitle: oneLine(row.text("videoTitle")) };
};

/** @type {Record<string, (row: import("./rows.js").Row) => object>} */
export const VALUE_READERS = {
    places: place,
    restaurants: (row) => ({ ...restaurant(row), ...recommendation(row) }),
    awards: (row) => ({
        ...restaurant(row),
        ...readCategory(row.text("category"), row.text("categoryLabel")),
        year: readYear(row.text("year")),
        editionTitle: row.text("editionTitle"),
        editionPublished: readFlag(row.text("editionPublished"), "edition published"),
    }),
    products: (row) => ({
        ...channel(row),
        productId: ownId(row.text("productId")),
        name: oneLine(row.text("name")),
        chain: readChain(row.text("chain")),
        priceTwd: readAmount(row.text("price")),
        imageUrl: readLink(row.text("imageUrl")),
        releaseMonth: readMonth(row.text("month"), row.dateOrder("month")),
        // Even "?" or "無" is what the host said.
        quote: row.text("quote") || row.raw("quote")?.trim() ? row.raw("quote") : undefined,
        videoUrl: readLink(row.text("videoUrl")),
        published: readFlag(row.text("published"), "published"),
    }),
};
