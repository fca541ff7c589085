import { CHAINS, COUNTIES } from "../../../core/src/enums.js";
import { DAY_MS, dayOf, isoDateOf } from "../../../core/src/taipeiTime.js";
import { sampleLocation } from "./locations.js";
import { seededRandom } from "./random.js";
import * as words from "./words.js";

/** How many restaurants the usual catalogue has. */
export const USUAL_SIZE = 5000;

const PER_RESTAURANT = { recommendations: 1.6, awardEntries: 0.3, products: 0.6 };
const AWARD_ONLY_SHARE = 0.06;
const STALLS_AT_ONE_SPOT = 3;
const CURATOR_CATEGORY = "新秀獎";

const times = (count, make) => Array.from({ length: Math.round(count) }, (_, index) => make(index));
const fill = (template, values) => template.replace(/{(\w+)}/g, (_, name) => values[name]);

const makeShops = ({ random, size, record, updatedAt }) => {
    const market = sampleLocation(random, "tainan");
    // The first shops cover every county and the next share a spot, so that a small sample has both.
    const locate = (index) =>
        index >= COUNTIES.length && index < COUNTIES.length + STALLS_AT_ONE_SPOT
            ? market
            : sampleLocation(random, COUNTIES[index]);

    return times(size, (index) => {
        const kitchen = random.weighted(words.KITCHENS);
        const { county, ...location } = locate(index);
        const name = `${[words.NAME_MOODS, words.NAME_THINGS, kitchen.trades].map(random.pick).join("")}（範例）`;
        const phone = random.chance(0.7) ? `00-0000-${String(index % 10_000).padStart(4, "0")}` : null;
        const shared = { placeId: `sample-${index + 1}`, name, ...location, phone };
        const hours = random.pick(random.chance(0.05) ? words.HOURS.unreadable : kitchen.hours);
        const { cuisine, priceLevels } = kitchen;
        return {
            kitchen,
            place: { ...shared, hours, permanentlyClosed: random.chance(0.01), updatedAt },
            restaurant: record({ ...shared, county, cuisine, priceLevel: random.pick(priceLevels), published: true }),
        };
    });
};

const makeRecommendations = ({ random, size, record, daysAgo }, shops, channels) => {
    const recommended = shops.slice(0, Math.ceil(size * (1 - AWARD_ONLY_SHARE)));
    return times(size * PER_RESTAURANT.recommendations, (index) => {
        const { restaurant, kitchen } = recommended[index] ?? random.pick(recommended);
        const dish = random.pick(kitchen.dishes);
        return record({
            restaurantId: restaurant.id,
            channelId: random.pick(channels).id,
            videoTitle: fill(random.pick(words.VIDEO_TITLES), { dish, town: restaurant.address.slice(0, 2) }),
            videoUrl: `https://example.com/videos/${index + 1}`,
            videoDate: daysAgo(random.below(1000)),
            dish,
        });
    });
};

const categoryOf = ({ cuisine, priceLevel }) => {
    if (["dessert", "bakery", "cafe"].includes(cuisine)) return "dessert";
    if (["noodles", "beef_noodles", "rice", "ramen"].includes(cuisine)) return "bowl";
    if (priceLevel === 2) return "other";
    return priceLevel === 1 ? "snack" : "fine_dining";
};

const makeAwardEntries = ({ random, size, record }, shops, editions) => {
    const count = Math.round((size * PER_RESTAURANT.awardEntries) / editions.length);
    // Winners come from the end of the list, where the shops without a recommendation are, and half win twice.
    return editions.flatMap((edition, age) =>
        times(count, (index) => {
            const { restaurant, kitchen } = shops.at(-1 - index - age * Math.floor(count / 2));
            const category = categoryOf(restaurant);
            return record({
                editionId: edition.id,
                restaurantId: restaurant.id,
                category,
                categoryLabel: category === "other" ? CURATOR_CATEGORY : null,
                dish: random.pick(kitchen.dishes),
            });
        }),
    );
};

const makeProducts = ({ random, size, record, daysAgo }, channels) =>
    times(size * PER_RESTAURANT.products, (index) => {
        const flavour = random.pick(words.PRODUCT_FLAVOURS);
        return record({
            name: `${random.pick(words.NAME_MOODS)}${flavour}${random.pick(words.PRODUCT_GOODS)}（範例）`,
            chain: random.pick(CHAINS),
            priceTwd: random.chance(0.9) ? 29 + 10 * random.below(20) : null,
            imageUrl: null,
            channelId: random.pick(channels).id,
            releaseMonth: daysAgo(random.below(540)).slice(0, 7),
            quote: fill(random.pick(words.QUOTES), { flavour }),
            videoUrl: `https://example.com/videos/product-${index + 1}`,
            published: true,
        });
    });

/**
 * An invented catalogue in the usual proportions, as `GET /catalogue` gives it, with the restaurants' `places`.
 * @param {{ size?: number, seed?: number, now?: number }} [options] `size` counts restaurants; `now` sets the dates
 */
export const sampleCatalogue = ({ size = USUAL_SIZE, seed = 1, now = Date.now() } = {}) => {
    const random = seededRandom(seed);
    const updatedAt = new Date(now).toISOString();
    const record = (fields) => ({ id: random.uuid(), ...fields, updatedAt });
    const daysAgo = (days) => isoDateOf(dayOf(now - days * DAY_MS));
    const context = { random, size, record, updatedAt, daysAgo };

    const channels = words.CHANNEL_NAMES.map((name, index) =>
        record({ name, videoPlatformUrl: `https://example.com/channels/${index + 1}`, createdAt: updatedAt }),
    );
    const thisYear = Number(daysAgo(0).slice(0, 4));
    const editions = [thisYear, thisYear - 1].map((year) =>
        record({ year, title: `範例美食獎 ${year}`, isLatest: year === thisYear, published: true }),
    );
    const shops = makeShops(context);
    return {
        channels,
        restaurants: shops.map(({ restaurant }) => restaurant),
        recommendations: makeRecommendations(context, shops, channels),
        editions,
        awardEntries: makeAwardEntries(context, shops, editions),
        products: makeProducts(context, channels),
        places: shops.map(({ place }) => place),
    };
};
