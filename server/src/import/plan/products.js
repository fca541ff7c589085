import { CHAIN_LABELS } from "../../../../core/src/labels.js";
import { Groups } from "../../groups.js";
import { nameKey } from "../../places/names.js";
import { channelStager } from "./channels.js";
import { isCorrected } from "./draft.js";
import { refusal, warn } from "./problems.js";
import { decidePublished } from "./publishing.js";

// A product is one channel's word on one item. The looser keys find it after its video, month or name has changed.
const listKeys = ({ name, chain, channelId, releaseMonth, videoUrl, quote }) => ({
    listing: [nameKey(name), chain, channelId, releaseMonth].join(" "),
    video: [nameKey(name), chain, videoUrl].join(" "),
    words: [videoUrl, quote].join(" "),
});

const identifyItem = ({ name, chain }) => `${nameKey(name)} ${chain}`;

/**
 * Makes the function that stages a row of products.
 * @param {import("./plan.js").Plan} plan
 */
export const productStager = (plan) => {
    const { draft } = plan;
    const stageChannel = channelStager(plan);
    const byKey = new Groups();
    const remember = (product) => Object.values(listKeys(product)).forEach((key) => byKey.add(key, product));
    draft.records.products.forEach(remember);
    const rowsById = new Map();
    const rowsByItem = new Groups();
    for (const { values } of plan.items) if (values) rowsByItem.add(identifyItem(values), values);

    const findProduct = (id, fields) => {
        if (draft.records.products.has(id)) return draft.records.products.get(id);
        const keys = listKeys(fields);
        const isFree = (product) => !rowsById.has(product.id);
        const wasRenamed = (product) =>
            isFree(product) && !plan.hasRowNamed(nameKey(product.name)) && isCorrected(product, "name");
        // Rows that each bring their own id are separate products, as in an export.
        const listed = byKey.of(keys.listing).filter((product) => !id || isFree(product));
        const exact = listed.find(({ videoUrl }) => videoUrl === fields.videoUrl);
        // When a file has several rows for one item, a near match may be another row's product.
        if (exact || rowsByItem.of(identifyItem(fields)).length > 1)
            return exact ?? byKey.of(keys.words).find(wasRenamed);
        return listed.find(isFree) ?? byKey.of(keys.video).find(isFree) ?? byKey.of(keys.words).find(wasRenamed);
    };

    return (item) => {
        const { productId, name, chain, priceTwd, imageUrl, releaseMonth, quote, videoUrl } = item.values;
        const channelId = stageChannel(item.values, byKey.of(listKeys(item.values).video)[0]?.channelId).id;
        const fields = { name, chain, priceTwd, imageUrl, channelId, releaseMonth, quote, videoUrl };
        const stored = findProduct(productId, fields);
        const earlierRow = rowsById.get(stored?.id);
        if (earlierRow && quote !== stored.quote) throw refusal("sameProductOtherQuote", { row: earlierRow });
        if (earlierRow) warn(item, "sameProduct", { row: earlierRow });
        fields.published = decidePublished(plan, item, { cell: item.values.published, stored });
        const product = stored
            ? draft.update("products", stored, earlierRow ? {} : fields)
            : draft.create("products", { ...fields, id: productId });
        item.detail = `${CHAIN_LABELS[product.chain].en} · ${product.releaseMonth}`;
        draft.whenKept(() => {
            rowsById.set(product.id, earlierRow ?? item.number);
            if (!stored) remember(product);
        });
    };
};
