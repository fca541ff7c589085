import * as z from "zod";
import * as field from "./fields.js";
import { MAX_DESCRIPTION_LENGTH, MAX_SHOPS_IN_VIDEO } from "./limits.js";
import { RECORD_SCHEMAS } from "./records.js";

// A video that a curator pastes, declared once for the console and the server.

const { failsWith, orNull } = field;
const { places, restaurants, recommendations, channels } = Object.fromEntries(
    Object.entries(RECORD_SCHEMAS).map(([kind, schema]) => [kind, schema.shape]),
);

export const VIDEO_TO_PREVIEW = z.object({
    videoUrl: orNull(field.httpsUrl),
    title: orNull(recommendations.videoTitle),
    description: z
        .string(failsWith("notText"))
        .max(MAX_DESCRIPTION_LENGTH, failsWith("tooLong", { max: MAX_DESCRIPTION_LENGTH })),
});

export const PASTED_SHOP = z.object({
    name: restaurants.name,
    address: orNull(places.address),
    hours: places.hours,
    phone: orNull(field.phone),
    startSeconds: recommendations.startSeconds,
    lat: orNull(places.lat),
    lng: orNull(places.lng),
    priceLevel: orNull(restaurants.priceLevel),
    restaurantId: orNull(field.id),
});

export const PASTED_VIDEO = z.object({
    videoUrl: field.httpsUrl,
    title: recommendations.videoTitle,
    videoDate: recommendations.videoDate,
    channel: channels.name,
    channelId: orNull(field.id),
    shops: z
        .array(PASTED_SHOP, failsWith("required"))
        .min(1, failsWith("required"))
        .max(MAX_SHOPS_IN_VIDEO, failsWith("tooManyShops", { max: MAX_SHOPS_IN_VIDEO })),
});
