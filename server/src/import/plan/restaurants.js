import { Groups } from "../groups.js";
import { channelStager } from "./channels.js";
import { correctedFieldsOf } from "./draft.js";
import { checkStaysUnseen } from "./publishing.js";
import { noteRepeat } from "./stagePlace.js";
import { stageRestaurant } from "./stageRestaurant.js";

/**
 * Makes the function that stages a row of restaurants: its place, its restaurant, and its recommendation.
 * @param {import("./plan.js").Plan} plan
 */
export const restaurantStager = (plan) => {
    const { draft } = plan;
    const stageChannel = channelStager(plan);
    const byRestaurant = new Groups();
    const remember = (recommendation) => byRestaurant.add(recommendation.restaurantId, recommendation);
    draft.records.recommendations.forEach(remember);
    const seenIds = new Set();

    const findRecommendation = (fields) => {
        const all = byRestaurant.of(fields.restaurantId);
        const same = all.filter(
            ({ channelId, videoUrl }) => channelId === fields.channelId && videoUrl === fields.videoUrl,
        );
        const hasSameWords = ({ videoTitle, dish }) =>
            videoTitle === fields.videoTitle && dish === (fields.dish ?? null);
        // A curator may have mended the link or changed the channel since the last import.
        const wasCorrected = (stored) =>
            ["videoUrl", "channelId"].some((field) => correctedFieldsOf(stored).includes(field)) &&
            stored.videoTitle === fields.videoTitle &&
            (stored.videoUrl === fields.videoUrl || stored.channelId === fields.channelId) &&
            !seenIds.has(stored.id);
        return same.find(hasSameWords) ?? same[0] ?? all.find(wasCorrected);
    };

    const stageRecommendation = (restaurant, row) => {
        const { videoUrl, videoTitle, videoDate, dish } = row;
        const known = byRestaurant.of(restaurant.id).find((each) => each.videoUrl === videoUrl);
        const channelId = stageChannel(row, known?.channelId).id;
        const fields = { restaurantId: restaurant.id, channelId, videoUrl, videoTitle, videoDate, dish };
        const stored = findRecommendation(fields);
        if (seenIds.has(stored?.id)) return;
        const recommendation = stored
            ? draft.update("recommendations", stored, fields)
            : draft.create("recommendations", { ...fields, videoTitle: videoTitle ?? restaurant.name });
        if (!stored) checkStaysUnseen(plan, { restaurant });
        draft.whenKept(() => {
            seenIds.add(recommendation.id);
            if (!stored) remember(recommendation);
        });
    };

    return (item) => {
        const { restaurant, earlierRow } = stageRestaurant(plan, item);
        const { videoUrl, channel = plan.options.channel } = item.values;
        if (videoUrl) stageRecommendation(restaurant, item.values);
        else if (channel) item.warnings.push("No recommendation was made, since the row has no video link.");
        else noteRepeat(item, earlierRow);
    };
};
