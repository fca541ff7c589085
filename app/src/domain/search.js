import { metresBetween } from "@foodmap/core/geo";
import { COUNTY_LABELS, CUISINE_LABELS } from "@foodmap/core/labels";
import { foldText } from "@foodmap/core/text";
import { recordsById, recordsByRestaurant } from "./guide.js";
import { oncePer } from "./memo.js";

const WEIGHTS = [8, 4, 2, 1];

const labelText = (label) => Object.values(label ?? {}).join(" ");

const textsOf = oncePer(({ items, recommendations, channels }) =>
    items.map((item) =>
        [
            item.name,
            labelText(CUISINE_LABELS[item.cuisine]),
            (recordsByRestaurant(recommendations).get(item.id) ?? [])
                .map(
                    (one) =>
                        `${recordsById(channels).get(one.channelId)?.name ?? ""} ${one.videoTitle} ${one.dish ?? ""}`,
                )
                .join(" "),
            `${item.address} ${labelText(COUNTY_LABELS[item.county])}`,
        ].map(foldText),
    ),
);

/**
 * The restaurants that have every word of a query, best first.
 * @param {import("./sources.js").Source} source
 * @param {string} query
 * @param {{ position?: { lat: number, lng: number } }} [options] Equal matches go from the nearest to `position`
 */
export const search = (source, query, { position } = {}) => {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return [];
    return textsOf(source)
        .map((texts, row) => ({
            item: source.items[row],
            weights: words.map((word) => WEIGHTS[texts.findIndex((text) => text.includes(word))]),
        }))
        .filter(({ weights }) => weights.every(Boolean))
        .map(({ item, weights }) => ({
            item,
            score: weights.reduce((sum, weight) => sum + weight),
            tie: position ? metresBetween(position, item) : item.name.length,
        }))
        .sort((a, b) => b.score - a.score || a.tie - b.tie)
        .map(({ item }) => item);
};
