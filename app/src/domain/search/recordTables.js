import { CHAIN_LABELS, CUISINE_LABELS } from "@foodmap/core/labels";
import { columnOf, recordsById, rowsById } from "../catalogue/lookups.js";
import { untilChanged } from "../collections/memo.js";
import { foldEach } from "./folding.js";
import { createColumn } from "./textColumn.js";
import { CHAIN_WORDS, CUISINE_WORDS } from "./vocabulary.js";

/** What a matched character earns, by where a record has it. */
export const POINTS = { wholeName: 14, name: 8, dish: 6, kind: 5, source: 4, address: 3, title: 2 };

/** The rows that have each value. A row is the value's own position unless `rows` gives it. */
const groupRows = (values, rows) => {
    const groups = new Map();
    for (let at = 0, { length } = values; at < length; at++) {
        const value = values[at];
        const row = rows ? rows[at] : at;
        if (!value || row === undefined) continue;
        const group = groups.get(value);
        if (group) group.push(row);
        else groups.set(value, [row]);
    }
    return groups;
};

const listLabels = (labels, otherWords) => (key) => [...Object.values(labels[key] ?? {}), ...(otherWords[key] ?? [])];

const listChannelName = (channels) => (id) => [recordsById(channels).get(id)?.name ?? ""];

/**
 * Makes the searchable table of each kind of record. A table is kept until its lists change.
 * @param {ReturnType<import("./folding.js").createFolder>} fold
 * @returns {Record<string, (...lists: object[][]) => import("./matchRows.js").Table>}
 */
export const createRecordTables = (fold) => {
    const ownField = (records, name, options) => ({ column: createColumn(fold(columnOf(records, name))), ...options });

    const createTable = (records, otherFields, findRowsIn) => {
        const name = ownField(records, "name", { points: POINTS.name, wholePoints: POINTS.wholeName });
        return { records, names: name.column, fields: [name, ...otherFields], findRowsIn };
    };

    const sharedField = (groups, options, listTexts = (text) => [text]) => {
        const texts = [];
        const rowsByText = [];
        groups.forEach((rows, value) => {
            for (const text of listTexts(value)) {
                texts.push(text);
                rowsByText.push(rows);
            }
        });
        return { column: createColumn(fold(texts)), rowsByText, ...options };
    };

    const otherNamesField = (restaurants) => {
        const [names, rows] = [[], []];
        restaurants.forEach(({ nameEn, otherNames }, row) => {
            if (!nameEn && !otherNames?.length) return;
            for (const name of [nameEn, ...(otherNames ?? [])]) {
                names.push(name);
                rows.push(row);
            }
        });
        return sharedField(groupRows(names, rows), { points: POINTS.name, wholePoints: POINTS.wholeName });
    };

    const areaFinder = (records, addresses) => {
        const byCounty = groupRows(columnOf(records, "county"));
        const byDistrict = new Map();
        const findMemberRows = (member) => {
            const { county, addressWords } = member;
            if (!addressWords) return byCounty.get(county) ?? [];
            if (!byDistrict.has(member)) {
                const rows = addresses ? foldEach(fold, addressWords).flatMap(addresses.find) : [];
                byDistrict.set(
                    member,
                    rows.filter((row) => records[row].county === county),
                );
            }
            return byDistrict.get(member);
        };
        return ({ members }) => [].concat(...members.map(findMemberRows));
    };

    const restaurants = untilChanged((records, recommendations, channels, awardEntries, editions) => {
        const rowById = rowsById(records);
        const [recommended, awarded] = [recommendations, awardEntries].map((list) =>
            list.map(({ restaurantId }) => rowById.get(restaurantId)),
        );
        const dishes = groupRows(
            columnOf(recommendations, "dish").concat(columnOf(awardEntries, "dish")),
            recommended.concat(awarded),
        );
        const listEditionNames = (id) => ["title", "guide"].map((name) => recordsById(editions).get(id)?.[name] ?? "");
        const address = ownField(records, "address", { points: POINTS.address, isLong: true });
        const [kind, source] = [{ points: POINTS.kind }, { points: POINTS.source }];
        const fields = [
            otherNamesField(records),
            sharedField(dishes, { points: POINTS.dish }),
            sharedField(groupRows(columnOf(records, "cuisine")), kind, listLabels(CUISINE_LABELS, CUISINE_WORDS)),
            sharedField(
                groupRows(columnOf(recommendations, "channelId"), recommended),
                source,
                listChannelName(channels),
            ),
            sharedField(groupRows(columnOf(awardEntries, "categoryLabel"), awarded), { ...source, isLong: true }),
            sharedField(
                groupRows(columnOf(awardEntries, "editionId"), awarded),
                { ...source, isLong: true },
                listEditionNames,
            ),
            address,
            sharedField(groupRows(columnOf(recommendations, "videoTitle"), recommended), {
                points: POINTS.title,
                isLong: true,
            }),
        ];
        return createTable(records, fields, areaFinder(records, address.column));
    });

    const products = untilChanged((records, channels) =>
        createTable(records, [
            sharedField(
                groupRows(columnOf(records, "chain")),
                { points: POINTS.kind },
                listLabels(CHAIN_LABELS, CHAIN_WORDS),
            ),
            sharedField(
                groupRows(columnOf(records, "channelId")),
                { points: POINTS.source },
                listChannelName(channels),
            ),
        ]),
    );

    return {
        restaurants,
        products,
        channels: untilChanged((records) => createTable(records, [])),
        unplacedWinners: untilChanged((records) => createTable(records, [], areaFinder(records))),
    };
};
