import { sql } from "kysely";
import { findRecords } from "../records/read.js";
import { holdsWord, wordsOf } from "../records/search.js";

const MAX_RESULTS = 20;

// `searchText` is the folded name, a line break, and the folded address.
const nameIsLike = (word, before, after) => holdsWord("searchText", word, { before, after: `${after}\n%` });

const closeness = (word) => sql`case
    when ${nameIsLike(word, "", "")} then 0
    when ${nameIsLike(word, "", "%")} then 1
    when ${nameIsLike(word, "%", "%")} then 2
    else 3 end`;

/**
 * The places in our own database.
 * @param {import("../app.js").Context} context
 * @returns {import("./provider.js").Places}
 */
export const directoryPlaces = ({ db, clock }) => ({
    hours: async (placeIds) => {
        const places = await findRecords(db, "places", placeIds);
        const fetchedAt = clock();
        return places.map((place) => ({ ...place, fetchedAt }));
    },

    search: (q) => {
        const words = wordsOf(q);
        return db
            .selectFrom("places")
            .select(["placeId", "name", "lat", "lng", "address"])
            .where((eb) => eb.and(words.map((word) => holdsWord("searchText", word))))
            .orderBy(closeness(words[0]))
            .orderBy("permanentlyClosed")
            .orderBy(sql`length(name)`)
            .orderBy("placeId")
            .limit(MAX_RESULTS)
            .execute();
    },
});
