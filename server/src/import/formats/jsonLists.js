import { countiesNamed } from "../../../../core/src/counties.js";
import { checkLimit } from "../limits.js";
import { featureRecord, isFeature } from "./geojson.js";
import { isObject, recordsTable } from "./records.js";

// Where in a JSON document its shops are.

const SAMPLE_SIZE = 10;
// A name with a spot outranks any number of other fields.
const SPOT_BONUS = 1000;
// Lists of other things that have names, and even spots. They are searched only when nothing else is found.
const BESIDE_SHOPS = /menu|dish|review|comment|nearby|parking|hotel|photo|停車|附近|菜單|住宿/i;
const BRANCHES = /(branch(es)?|分店|門市)$/i;
const WRAPPER = /(^|\.)(result|data|item|record|place|restaurant|shop|store)$/i;

/**
 * @typedef {object} FoundList
 * @property {string} name Its path, such as `themes.spots`
 * @property {unknown[]} items Objects, or the rows of a grid
 * @property {number} rank Under 1 when its objects have no name
 * @property {string} [nameHeader]
 * @property {boolean} [isLone] Whether it is one object and no list
 * @property {object} shared What the objects around it say of all its items
 */

const isContainer = (value) => typeof value === "object" && value !== null;
const isGrid = (value) => Array.isArray(value) && value.length > 0 && value.every(Array.isArray);
const hasObjects = (value) => Array.isArray(value) && value.some(isObject);
const toRecord = (item) => (isFeature(item) ? featureRecord(item) : item);

// A record's own headers leave out the lists within it.
const withoutLists = (value) => {
    if (!isObject(value)) return value;
    const kept = Object.entries(value).filter(([, item]) => !hasObjects(item));
    return Object.fromEntries(kept.map(([key, item]) => [key, withoutLists(item)]));
};

// 信義店 is no name without its chain's.
const withChainName = (list, chain) => {
    if (!BRANCHES.test(list.name) || typeof chain !== "string") return list;
    const rename = (item) => {
        const name = item?.[list.nameHeader];
        return typeof name === "string" && !name.includes(chain)
            ? { ...item, [list.nameHeader]: `${chain} ${name}` }
            : item;
    };
    return { ...list, items: list.items.map(rename) };
};

const pickEvenly = (items) => {
    const step = Math.ceil(items.length / SAMPLE_SIZE);
    return items.filter((_, index) => index % step === 0);
};

class ListFinder {
    #rules;
    #skipped;
    #verdicts = new Map();
    #listCount = 0;

    constructor(rules, skipped) {
        this.#skipped = skipped;
        this.#rules = rules;
    }

    #judge(objects) {
        checkLimit("lists", ++this.#listCount);
        const { headers } = recordsTable(objects.map(toRecord).map(withoutLists), this.#rules);
        const key = headers.join("\n");
        if (!this.#verdicts.has(key)) {
            const { score, nameHeader, hasSpot } = this.#rules.judgeHeaders(headers);
            this.#verdicts.set(key, { nameHeader, rank: nameHeader && hasSpot ? SPOT_BONUS + score : score });
        }
        return this.#verdicts.get(key);
    }

    #inMembers(object, name, outerShared) {
        const isShared = ([key, value]) => !isContainer(value) && this.#rules.isSharedHeader(key);
        const shared = { ...outerShared, ...Object.fromEntries(Object.entries(object).filter(isShared)) };
        return Object.entries(object).flatMap(([key, value]) => {
            if (!isContainer(value) || this.#skipped?.test(key)) return [];
            if (countiesNamed(key).length > 0) return this.find(value, name, { ...shared, county: key });
            return this.find(value, name ? `${name}.${key}` : key, shared);
        });
    }

    // The items are the list, unless they only group lists that are better.
    #inItems(items, name, shared) {
        const sample = pickEvenly(items.filter(isObject));
        const own = { name, items, shared, ...this.#judge(sample) };
        const isBetter = ({ rank, isLone }) => !isLone && (rank > own.rank || (rank === own.rank && rank > SPOT_BONUS));
        const hasBetter = (item) => !isFeature(item) && this.#inMembers(item, name, shared).some(isBetter);
        if (!sample.some(hasBetter)) return [own];
        return items.filter(isObject).flatMap((item) => {
            const inner = this.#inMembers(item, name, shared).filter(({ isLone }) => !isLone);
            // A shop may stand beside the groups.
            const alone = inner.length === 0 && own.rank > SPOT_BONUS ? this.find(item, name, shared) : [];
            return [...inner.map((list) => withChainName(list, item[own.nameHeader])), ...alone];
        });
    }

    #inObject(object, name, shared) {
        const values = Object.values(object);
        const sample = pickEvenly(values);
        const isShop = (value) => isObject(value) && this.#judge([value]).nameHeader?.includes(".") === false;
        const isById = values.length > 1 && values.every(isObject) && sample.every(isShop);
        if (isById) return this.#inItems(values, name, shared);
        const own = { name, items: [object], shared, isLone: true, ...this.#judge([object]) };
        if (isFeature(object)) return [own];
        const inner = this.#inMembers(object, name, shared);
        const isShopItself = own.rank > SPOT_BONUS && !own.nameHeader.includes(".");
        const isBetter = (list) =>
            list.rank >= own.rank || (list.rank >= 1 && !isShopItself && (!list.isLone || WRAPPER.test(list.name)));
        const isWrapper = Array.isArray(object.features) || inner.some(isBetter) || (own.rank < 1 && inner.length > 0);
        return isWrapper ? inner : [own];
    }

    /** @returns {FoundList[]} */
    find(value, name, shared) {
        if (hasObjects(value)) return this.#inItems(value, name, shared);
        if (isGrid(value) && value.some(hasObjects)) return this.find(value.flat(), name, shared);
        if (isGrid(value)) return [{ name, items: value, shared, rank: 0 }];
        return isObject(value) ? this.#inObject(value, name, shared) : [];
    }
}

/**
 * The lists in a JSON document, best first. Lists at one path are one list, and so are all that have the same names
 * and spots, unless `sheet` asks for one of them.
 * @param {unknown} json
 * @param {import("../columns.js").HeaderRules & { sheet?: string }} rules
 * @returns {{ names: string[], items: unknown[], isGrid: boolean }[]}
 */
export const findLists = (json, rules) => {
    const groups = new Map();
    const likely = new ListFinder(rules, rules.sheet === undefined ? BESIDE_SHOPS : undefined).find(json, "", {});
    for (const list of likely.some(({ rank }) => rank >= 1) ? likely : new ListFinder(rules).find(json, "", {})) {
        const isJoined = list.rank > SPOT_BONUS && !list.isLone && rules.sheet === undefined;
        const key = isJoined ? `spots ${list.nameHeader}` : `${isGrid(list.items)} ${list.name}`;
        const group = groups.get(key) ?? { names: new Set(), items: [], rank: 0, isGrid: isGrid(list.items) };
        groups.set(key, group);
        group.names.add(list.name);
        group.rank = Math.max(group.rank, list.isLone ? Math.min(list.rank, SPOT_BONUS) : list.rank);
        const hasShared = Object.keys(list.shared).length > 0;
        for (const item of list.items.map(toRecord)) {
            // An item's own keys come first, and their values win.
            checkLimit(
                "rows",
                group.items.push(hasShared && isObject(item) ? { ...item, ...list.shared, ...item } : item),
            );
        }
    }
    const hasSpots = ({ rank }) => Number(rank >= SPOT_BONUS);
    return [...groups.values()]
        .sort((a, b) => hasSpots(b) - hasSpots(a) || b.items.length - a.items.length)
        .map((group) => ({ ...group, names: [...group.names] }));
};
