import { CATEGORY_LABELS, CHAIN_LABELS } from "../../../../core/src/labels.js";
import { problem } from "../../../../core/src/problems.js";
import { excerpt, RowRefusal } from "../errors.js";
import { wordKey } from "./plain.js";

const lookUp = (labels, otherNames) =>
    new Map(
        Object.entries(labels).flatMap(([id, { en, zh }]) =>
            [id, en, zh, ...otherNames[id].split(" ")].map((name) => [wordKey(name), id]),
        ),
    );

const CATEGORIES = lookUp(CATEGORY_LABELS, {
    snack: "snacks streetfood 小吃類 街頭小吃",
    fine_dining: "精緻料理 高級餐廳 高級料理 高級餐飲 精緻餐廳",
    dessert: "desserts 甜品 甜點類",
    bowl: "bowls 碗 碗類",
    other: "others 其它",
});

const CHAINS = lookUp(CHAIN_LABELS, {
    seven: "711 seveneleven 小七 統一超商 統一",
    family: "全家便利商店 全家超商 全家familymart",
    pxmart: "全聯福利中心 px 全联",
    costco: "costco好市多 好市多costco",
    carrefour: "家樂福超市 家樂福量販 家乐福",
    hilife: "萊爾富便利商店 萊爾富hilife",
    okmart: "ok ok便利商店 ok便利店 來來超商",
});

/**
 * An award entry's category. One that we do not know becomes a category that the curator defines.
 * @param {string | undefined} text
 * @param {string | undefined} label From a column of its own, as an export has
 */
export const readCategory = (text, label) => {
    if (text === undefined && label === undefined) return {};
    const category = text === undefined ? "other" : CATEGORIES.get(wordKey(text));
    return category
        ? { category, categoryLabel: (category === "other" && label) || null }
        : { category: "other", categoryLabel: text };
};

/** @param {string | undefined} text */
export const readChain = (text) => {
    // Excel takes 7-11 for a date, and writes it back as one.
    const isMangled = /^(7月11日|11-jul|jul-11|\d{4}[-/]0?7[-/]11(t00:00:00)?)$/i.test(text);
    const chain = isMangled ? "seven" : text && CHAINS.get(wordKey(text));
    if (chain || !text) return chain;
    throw new RowRefusal(problem("unknownChain", { value: excerpt(text), known: Object.values(CHAIN_LABELS) }));
};
