import { escapeUTF8 } from "entities";
import { CHAIN_LABELS, CUISINE_LABELS } from "../../../core/src/labels.js";
import { videoKey } from "../../../core/src/videoLinks.js";
import { inPages } from "../db/batches.js";
import { promptly } from "../db/outage.js";
import { findSurvivors } from "../merge/survivors.js";

// Previews are in Chinese: a chat app fetches one for all its readers, and says nothing of their language.
const SITE_NAME = "美食地圖指南";
const NAMES_LISTED = 6;
const KINDS_WITH_VIDEOS = ["recommendations", "products"];

const joinParts = (...parts) => parts.filter(Boolean).join(" · ");

const selectShown = (db, kind) => db.selectFrom(kind).where(`${kind}.syncedAt`, "is not", null);

const findShown = (db, kind, id) => selectShown(db, kind).selectAll().where("id", "=", id).executeTakeFirst();

const selectRecommended = (db) =>
    selectShown(db, "recommendations").innerJoin("restaurants", "restaurants.id", "restaurantId");

const listNames = async (query, column = "restaurants.name") => {
    const rows = await query
        .select(column)
        .distinct()
        .limit(NAMES_LISTED + 1)
        .execute();
    const names = rows.slice(0, NAMES_LISTED).map(({ name }) => name);
    return names.join("、") + (rows.length > NAMES_LISTED ? "…" : "");
};

const restaurantPreview = async (db, id) => {
    const restaurant = await findShown(db, "restaurants", (await findSurvivors(db, [id])).get(id) ?? id);
    if (!restaurant) return undefined;
    const { name, cuisine, priceLevel, address } = restaurant;
    return { title: name, description: joinParts(CUISINE_LABELS[cuisine].zh, "$".repeat(priceLevel), address) };
};

const productPreview = async (db, id) => {
    const product = await findShown(db, "products", id);
    return product && { title: product.name, description: joinParts(CHAIN_LABELS[product.chain].zh, product.quote) };
};

const channelPreview = async (db, id) => {
    const channel = await findShown(db, "channels", id);
    if (!channel) return undefined;
    const names = await listNames(selectRecommended(db).where("channelId", "=", id));
    return { title: channel.name, description: joinParts("頻道推薦", names) };
};

/** By a video's key, the ids of its first few recommendations, or of its products when it has none. */
const listVideos = async (db) => {
    const videos = new Map();
    for (const kind of KINDS_WITH_VIDEOS) {
        for await (const rows of inPages(selectShown(db, kind).select(["id", "videoUrl"]), "id")) {
            for (const { id, videoUrl } of rows) {
                const key = videoKey(videoUrl);
                if (!videos.has(key)) videos.set(key, { kind, ids: [] });
                const video = videos.get(key);
                if (video.kind === kind && video.ids.length <= NAMES_LISTED) video.ids.push(id);
            }
        }
    }
    return videos;
};

/** A text that changes whenever diners have to fetch or drop a record with a video. */
const readVideosVersion = async (db) => {
    const latest = (table, column) => db.selectFrom(table).select(db.fn.max(column).as("stamp")).executeTakeFirst();
    const changes = KINDS_WITH_VIDEOS.map((kind) => latest(kind, "syncedAt"));
    return JSON.stringify(await Promise.all([...changes, latest("removals", "removedAt")]));
};

const videoPreview = async (db, { kind, ids }) => {
    const first = await findShown(db, kind, ids[0]);
    if (!first) return undefined;
    const channel = await findShown(db, "channels", first.channelId);
    if (kind === "products") {
        const description = await listNames(selectShown(db, kind).where("id", "in", ids), "name");
        return { title: joinParts(channel?.name, "商品推薦"), description };
    }
    const names = await listNames(selectRecommended(db).where("recommendations.id", "in", ids));
    return { title: first.videoTitle, description: joinParts(channel?.name, names) };
};

/**
 * Makes `findPreview({kind, id})`: the `{title, description}` of a shared page, if diners can see it.
 * @param {import("../app.js").Context} context
 */
export const previewFinder = ({ db, currentVersion }) => {
    let videos;

    // A key cannot be turned back into its links, so the keys are listed, and again after one may have changed.
    const findVideo = async (key) => {
        const version = `${(await currentVersion()).epoch} ${await readVideosVersion(db)}`;
        if (videos?.version !== version) videos = { version, byKey: listVideos(db) };
        const byKey = await videos.byKey.catch((error) => {
            videos = undefined;
            throw error;
        });
        return byKey.has(key) ? videoPreview(db, byKey.get(key)) : undefined;
    };

    const finders = { restaurant: restaurantPreview, product: productPreview, channel: channelPreview };
    return ({ kind, id }) => promptly(kind === "video" ? findVideo(id) : finders[kind](db, id.toLowerCase()));
};

/**
 * The app's page with a preview's title and description in its head, as text.
 * @param {string} html
 * @param {{ title: string, description: string }} preview
 */
export const addPreview = (html, preview) => {
    const [title, description] = [preview.title, preview.description].map(escapeUTF8);
    const tags = [
        `<title>${title}｜${SITE_NAME}</title>`,
        `<meta name="description" content="${description}" />`,
        `<meta property="og:title" content="${title}" />`,
        `<meta property="og:description" content="${description}" />`,
        `<meta property="og:site_name" content="${SITE_NAME}" />`,
    ];
    // A function, since "$" has a meaning in a replacement string.
    return html.replace(/<title>.*?<\/title>/s, () => tags.join(""));
};
