import { oneAtATime } from "../../../core/src/oneAtATime.js";
import { findListed } from "../records/list.js";
import { wordsOf } from "../records/search.js";
import { findTwins } from "./twins.js";

/**
 * Makes `listTwins({q, limit, offset})`: the pairs of restaurants at one door or within 30 m, as `{items, total}`, the
 * likeliest twins first. They are found once for a version of the database.
 * @param {import("../app.js").Context} context
 */
export const twinsList = ({ db, currentVersion }) => {
    const inTurn = oneAtATime();
    let found = {};

    const readPairs = async () => {
        const { stamp, epoch } = await currentVersion();
        if (found.stamp !== stamp || found.epoch !== epoch)
            found = { stamp, epoch, twins: await findTwins(db, found.twins) };
        return found.twins.pairs;
    };

    return async ({ q, limit, offset }) => {
        const words = wordsOf(q);
        const matching = (await inTurn(readPairs)).filter(({ restaurants }) =>
            words.every((word) => restaurants.some(({ searchText }) => searchText.includes(word))),
        );
        const page = matching.slice(offset, offset + limit);
        const listed = await findListed(
            db,
            "restaurants",
            page.flatMap(({ restaurants }) => restaurants.map(({ id }) => id)),
        );
        const items = page
            .map(({ rank, ...pair }) => ({ ...pair, restaurants: pair.restaurants.map(({ id }) => listed.get(id)) }))
            .filter(({ restaurants }) => restaurants.every(Boolean));
        return { items, total: matching.length };
    };
};
