import { metresBetween } from "../../../../core/src/geo.js";
import { foldText } from "../../../../core/src/text.js";
import { doorKey } from "../../addresses/doorKey.js";
import { nameLikeness } from "../names.js";

/**
 * @typedef {object} Candidate A provider's result that may be one of our places.
 * @property {string} placeId The provider's
 * @property {string} name
 * @property {string} address
 * @property {number} lat
 * @property {number} lng
 * @property {number} metres From our pin
 */

const SAME_NAME = 0.9;
const RESPELT_NAME = 0.7;
const SIMILAR_NAME = 0.15;

// How far apart two sources may put one shop, by what else they agree on.
const METRES = { sameDoor: 500, sameName: 150, otherDoor: 100, respeltName: 80, anyName: 30 };
// Beyond this, a shop of the same name is a branch or a namesake.
const MAX_DOUBT_METRES = 1000;
const MAX_CANDIDATES = 5;

// A restaurant may have a café or bar of its name next door, with other hours.
const SIDE_BUSINESSES = [/咖啡|\b(caff?e|coffee)\b/, /酒吧|\b(bar|lounge)\b/, /烘焙|麵包|\bbakery\b/];

const nameSameBusiness = (...names) =>
    SIDE_BUSINESSES.every((words) => words.test(foldText(names[0])) === words.test(foldText(names[1])));

const compare = (shop, result) => {
    const doors = [shop.address, result.address].map(doorKey);
    const likeness = result.name ? Math.max(...shop.names.map((name) => nameLikeness(name, result.name))) : 0;
    return {
        result,
        metres: metresBetween(shop, result),
        likeness,
        isSameBusiness: likeness === 1 || nameSameBusiness(shop.names.join(" "), result.name),
        isSameDoor: doors.every(Boolean) && doors[0] === doors[1],
        isOtherDoor: doors.every(Boolean) && doors[0] !== doors[1],
    };
};

const agrees = ({ metres, likeness, isSameBusiness, isSameDoor, isOtherDoor }) => {
    if (likeness < RESPELT_NAME || !isSameBusiness) return false;
    if (isSameDoor) return metres <= METRES.sameDoor;
    if (likeness < SAME_NAME) return !isOtherDoor && metres <= METRES.respeltName;
    return metres <= (isOtherDoor ? METRES.otherDoor : METRES.sameName);
};

const isPossible = ({ metres, likeness, isSameDoor }) => {
    if (likeness >= RESPELT_NAME || isSameDoor) return metres <= MAX_DOUBT_METRES;
    return metres <= (likeness >= SIMILAR_NAME ? METRES.sameName : METRES.anyName);
};

// Of two that agree, such as a shop's old and new listings, one must be better on both counts.
const isClearOf = (best, other) =>
    (best.isSameDoor && other.isOtherDoor) || (best.likeness > other.likeness && best.metres <= other.metres);

const toCandidate = ({ result, metres }) => ({ ...result, metres: Math.round(metres) });

/**
 * What a provider's results say of a shop: which one it is, or those that a curator must choose from.
 * @param {{ names: string[], address: string, lat: number, lng: number }} shop
 * @param {Omit<Candidate, "metres">[]} results
 * @returns {{ state: "linked" | "unsure" | "notFound", providerPlaceId?: string, candidates: Candidate[] }}
 */
export const matchResults = (shop, results) => {
    const possible = [...new Map(results.map((result) => [result.placeId, result])).values()]
        .map((result) => compare(shop, result))
        .filter(isPossible)
        .sort((a, b) => b.likeness - a.likeness || a.metres - b.metres);
    const agreeing = possible.filter(agrees);
    const match = agreeing.find((best) => agreeing.every((other) => other === best || isClearOf(best, other)));
    if (match) return { state: "linked", providerPlaceId: match.result.placeId, candidates: [toCandidate(match)] };
    const candidates = possible.slice(0, MAX_CANDIDATES).map(toCandidate);
    return { state: candidates.length > 0 ? "unsure" : "notFound", candidates };
};
