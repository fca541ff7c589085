import { CATEGORY_LABELS, COUNTY_LABELS } from "../../../core/src/labels.js";
import { foldText } from "../../../core/src/text.js";
import { KINDS, pickFields, toRecord } from "./kinds.js";
import { holdsWord, wordsOf } from "./search.js";

const parent = (kind, field, column) => (eb) =>
    eb.selectFrom(kind).select(`${kind}.${column}`).whereRef(`${kind}.id`, "=", `page.${field}`);

const countOf = (kind, field) => (eb) =>
    eb.selectFrom(kind).select(eb.fn.countAll().as("count")).whereRef(`${kind}.${field}`, "=", "page.id");

const unpublishedWinnerCount = (eb) =>
    countOf(
        "awardEntries",
        "editionId",
    )(eb)
        .innerJoin("restaurants", "restaurants.id", "awardEntries.restaurantId")
        .where("restaurants.published", "=", 0);

const ofEdition = {
    editionYear: parent("editions", "editionId", "year"),
    editionGuide: parent("editions", "editionId", "guide"),
};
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
    editions: { awardCount: countOf("awardEntries", "editionId"), unpublishedWinnerCount },
    awardEntries: {
        restaurantName,
        restaurantPublished: parent("restaurants", "restaurantId", "published"),
        ...ofEdition,
    },
    unplacedWinners: ofEdition,
    products: { channelName },
    places: {},
};

/** The choices that a search finds by their names, in both languages. */
const SEARCHED_LABELS = {
    awardEntries: { category: CATEGORY_LABELS },
    unplacedWinners: { category: CATEGORY_LABELS, county: COUNTY_LABELS },
};

/** The fields by which a kind's list can be narrowed. */
export const filtersOf = (kind) =>
    KINDS[kind].apiFields.filter((field) => field.endsWith("Id") || field === "published");

const matchesLabel = (eb, kind, word) =>
    Object.entries(SEARCHED_LABELS[kind] ?? {}).flatMap(([field, labels]) =>
        Object.entries(labels)
            .filter(([value, { en, zh }]) => foldText(`${value} ${en} ${zh}`).includes(word))
            .map(([value]) => eb(field, "=", value)),
    );

const matchesWord = (kind, word) => (eb) =>
    eb.or([
        holdsWord(`${kind}.searchText`, word),
        ...matchesLabel(eb, kind, word),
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

const withExtras = (kind, page) =>
    page.selectAll("page").select((eb) => Object.entries(EXTRAS[kind]).map(([name, select]) => select(eb).as(name)));

const toListed = (kind, row) => pickFields(toRecord(row), [...KINDS[kind].apiFields, ...Object.keys(EXTRAS[kind])]);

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
        .$if(kind === "unplacedWinners", (query) => query.where("restaurantId", "is", null))
        .where((eb) => eb.and([eb.and(filters), ...wordsOf(q).map((word) => matchesWord(kind, word)(eb))]));
    const inOrder = (query) =>
        query.orderBy(kind === "editions" ? "year" : "updatedAt", "desc").orderBy(KINDS[kind].key, "desc");

    const { total } = await matching.select(db.fn.countAll().as("total")).executeTakeFirst();
    const page = inOrder(matching).selectAll().limit(limit).offset(offset).as("page");
    const rows = await withExtras(kind, inOrder(db.selectFrom(page))).execute();
    return { items: rows.map((row) => toListed(kind, row)), total };
};

/** A few records, by id, as a list shows them. */
export const findListed = async (db, kind, ids) => {
    if (ids.length === 0) return new Map();
    const rows = await withExtras(kind, db.selectFrom(`${kind} as page`).where("page.id", "in", ids)).execute();
    return new Map(rows.map((row) => [row.id, toListed(kind, row)]));
};
