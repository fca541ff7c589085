import { saveLandmarks } from "../../server/src/landmarks/store.js";
import { northOf, startGuide, TAINAN, TAIPEI } from "./diner.js";

export const VIDEO_ID = "aB3_dE6-gH9";
const LUNCH = "11:00-21:00";
const NIGHT = "18:00-23:00";

/**
 * `startGuide` with one channel, its video of three shops in Tainan and a product, an older video, and one station.
 * @param {import("node:test").TestContext} t
 */
export const startVideoGuide = async (t) => {
    const app = await startGuide(t);
    const channel = await app.create("channels", { name: "Slurp" });
    const recommend = (restaurant, fields) =>
        app.create("recommendations", {
            restaurantId: restaurant.id,
            channelId: channel.id,
            videoTitle: "A morning in Tainan",
            videoUrl: `https://www.youtube.com/watch?v=${VIDEO_ID}`,
            videoDate: "2026-12-01",
            ...fields,
        });
    const addInTainan = (name, metres, fields) =>
        app.addShop(name, { ...northOf(TAINAN, metres), county: "tainan", hours: LUNCH, ...fields });

    const shops = {
        rice: await addInTainan("Shrimp Rice", 300),
        soup: await addInTainan("Beef Soup", 0),
        ice: await addInTainan("Mango Ice", 600, { hours: NIGHT }),
        north: await app.addShop("North Noodles", { ...TAIPEI, cuisine: "ramen", hours: LUNCH }),
    };
    await recommend(shops.rice, { startSeconds: 252, dish: "Rice with duck egg" });
    await recommend(shops.soup, { startSeconds: 56, videoUrl: `https://youtu.be/${VIDEO_ID}?si=abc` });
    await recommend(shops.ice, { startSeconds: 665 });
    await recommend(shops.north, {
        videoTitle: "Late noodles",
        videoUrl: "https://video.example/late",
        videoDate: "2025-03-01",
    });
    const product = await app.create("products", {
        name: "Bottled Tea",
        channelId: channel.id,
        videoUrl: `https://www.youtube.com/shorts/${VIDEO_ID}`,
    });
    await saveLandmarks(app, [{ name: "臺南", nameEn: "Tainan", kind: "station", ...northOf(TAINAN, 1000) }]);
    return { ...app, channel, shops, product, recommend, addInTainan };
};
