import { randomUUID } from "node:crypto";

const SPOT = { address: "臺北市中正區測試路1號", lat: 25.04, lng: 121.51 };

const DEFAULTS = {
    channels: () => ({ name: "Test channel", videoPlatformUrl: "https://video.example/channel" }),
    restaurants: () => ({
        name: "Test noodles",
        placeId: randomUUID(),
        ...SPOT,
        county: "taipei",
        cuisine: "noodles",
        priceLevel: 1,
        published: true,
    }),
    recommendations: () => ({ videoTitle: "Test video", videoUrl: "https://video.example/watch" }),
    editions: () => ({ year: 2026, title: "Test awards" }),
    awardEntries: () => ({ category: "snack" }),
    unplacedWinners: () => ({ name: "Test stall", county: "tainan", category: "snack" }),
    products: () => ({
        name: "Test pudding",
        chain: "seven",
        releaseMonth: "2026-03",
        quote: "Worth a second one",
        videoUrl: "https://video.example/pudding",
        published: true,
    }),
    places: () => ({ name: "Test noodles", ...SPOT, hours: "11:00-21:00" }),
};

/** A valid, published record of a kind, but for the ids of the records that it refers to. */
export const recordOf = (kind, fields) => ({ ...DEFAULTS[kind](), ...fields });
