import { KINDS, toRecord } from "./kinds.js";
import { holdsWord, wordsOf } from "./search.js";

const parent = (kind, field, column) => (eb) =>
    eb.selectFrom(kind).select(`${kind}.${column}`).whereRef(`${kind}.id`, "=", `page.${field}`);

const countOf = (kind, field) => (eb) =>
    eb.selectFrom(kind).select(eb.fn.countAll().as("count")).whereRef(`${kind}.${field}`, "=", "page.id");

const restaurantName = parent("restaurants", "restaurantId", "name");
const channelName = parent("channels", "channelId", "name");

/** What a list shows beside each record, so that the console need not fetch the records around it. */
const EXTRAS = {
    channels: { recommendationCount: countOf("recommendations", "channelId") },
    restaurants: {
        recommendationCount: countOf("recommendations", "restaurantId"),
        awardCount: countOf("awardEntries", "restaurantId"),
    },
    recommendations: { restaurantName, channelName },
    editions: { awardCount: countOf("awardEntries", "editionId") },
    awardEntries: {
        restaurantName,
        restaurantPublished: parent("restaurants", "restaurantId", "published"),
        editionYear: parent("editions", "editionId", "year"),
    },
    unplacedWinners: { editionYear: parent("editions", "editionId", "year") },
    products: { channelName },
    places: {},
};

/** The fields by which a kind's list can be narrowed. */
export const filtersOf = (kind) =>
    KINDS[kind].apiFields.filter((field) => field.endsWith("Id") || field === "published");

const matchesWord = (kind, word) => (eb) =>
    eb.or([
        holdsWord(`${kind}.searchText`, word),
        ...Object.entries(KINDS[kind].references).map(([field, target]) =>
            eb(
                field,
                "in",
                eb
                    .selectFrom(target)
                    .select("id")
                    .where(holdsWord(`${target}.searchText`, word)),
            ),
        ),
    ]);

/**
 * One page of records as `{items, total}`, last changed first, and editions by year.
 * Each word of `q` must be in the record or in one that it refers to.
 * @param {import("kysely").Kysely} db
 * @param {keyof typeof KINDS} kind
 * @param {{ q: string, limit: number, offset: number }} query With any of `filtersOf(kind)`
 */
export const listRecords = async (db, kind, { q, limit, offset, ...filters }) => {
    const matching = db
        .selectFrom(kind)
        .where((eb) => eb.and([eb.and(filters), ...wordsOf(q).map((word) => matchesWord(kind, word)(eb))]));
    const inOrder = (query) =>
        query.orderBy(kind === "editions" ? "year" : "updatedAt", "desc").orderBy(KINDS[kind].key, "desc");
    const extras = Object.entries(EXTRAS[kind]);

    const { total } = await matching.select(db.fn.countAll().as("total")).executeTakeFirst();
    const page = inOrder(matching).selectAll().limit(limit).offset(offset).as("page");
    const rows = await inOrder(db.selectFrom(page))
        .selectAll("page")
        .select((eb) => extras.map(([name, select]) => select(eb).as(name)))
        .execute();

    const shown = [...KINDS[kind].apiFields, ...Object.keys(EXTRAS[kind])];
    return { items: rows.map((row) => toRecord(kind, row, shown)), total };
};
