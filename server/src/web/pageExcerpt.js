import { inSnapshot } from "../db/batches.js";
import { promptly } from "../db/outage.js";
import { KINDS, toRecord } from "../records/kinds.js";

const readShown = async (db, kind, field, values) => {
    if (values.length === 0) return [];
    const { dinerFields } = KINDS[kind];
    const query = db.selectFrom(kind).select(dinerFields).where("syncedAt", "is not", null);
    const rows = await query.where(field, "in", [...new Set(values)]).execute();
    return rows.map(toRecord);
};

const listField = (records, field) => records.map((record) => record[field]);

const readExcerpt = async (db, id) => {
    const restaurants = await readShown(db, "restaurants", "id", [id]);
    if (restaurants.length === 0) return undefined;
    const recommendations = await readShown(db, "recommendations", "restaurantId", [id]);
    const awardEntries = await readShown(db, "awardEntries", "restaurantId", [id]);
    return {
        restaurants,
        recommendations,
        awardEntries,
        channels: await readShown(db, "channels", "id", listField(recommendations, "channelId")),
        editions: await readShown(db, "editions", "id", listField(awardEntries, "editionId")),
    };
};

/**
 * The catalogue's records that one restaurant's page shows, or undefined if diners cannot see it.
 * @param {import("kysely").Kysely} db
 * @param {string} id
 */
export const findExcerpt = (db, id) => promptly(inSnapshot(db, (snapshot) => readExcerpt(snapshot, id.toLowerCase())));

/**
 * The app's page with an excerpt in its head, as data that no browser runs.
 * @param {string} html
 * @param {object} excerpt
 */
export const addExcerpt = (html, excerpt) => {
    // With no "<" in it, no text can end the element.
    const json = JSON.stringify(excerpt).replaceAll("<", "\\u003c");
    return html.replace("</head>", () => `<script type="application/json" id="excerpt">${json}</script></head>`);
};
