import { metresBetween } from "../../../core/src/geo.js";
import { districtCoded, liesIn, villageNamed } from "./districts.js";
import { doorsNumbered, SAME_DOOR_METRES, unpackDoors } from "./doors.js";
import { estimateFromNeighbours } from "./neighbours.js";
import { inDigits, withRareFormsLost } from "./spelling.js";

/** The street of a door whose file gives it no road, hamlet or village. */
const NO_STREET = "";

/**
 * The one spot that some points agree on, or undefined.
 * @template {{ lat: number, lng: number }} Point
 * @param {Point[]} points
 */
export const agreedSpot = (points) =>
    points.every((point) => metresBetween(point, points[0]) <= SAME_DOOR_METRES) ? points[0] : undefined;

const namedStreets = ({ street, streetReadings, village }) => [
    ...streetReadings,
    ...(village && !street ? ["村", "里"].map((suffix) => inDigits(village.slice(0, -1) + suffix)) : []),
    ...withRareFormsLost(street),
];

const hasOnlyVillage = ({ village, street }) => Boolean(village) && !street;

/**
 * The names under which an address's street may be stored.
 * @param {import("./readAddress.js").Address} address
 */
export const streetsToSearch = (address) => [
    ...namedStreets(address),
    ...address.roads,
    ...(hasOnlyVillage(address) ? [NO_STREET] : []),
];

const isInVillage = (door, { village }) => {
    const area = village && villageNamed(districtCoded(door.district), village);
    return Boolean(area) && liesIn(area, door);
};

const doorsOn = (streets, number) =>
    streets.flatMap(({ district, doors }) => doorsNumbered(doors, number).map((door) => ({ ...door, district })));

/**
 * Finds an address among the house numbers. Two doors that both fit give nothing.
 * @param {import("./readAddress.js").Address} address
 * @param {(street: string) => { district: string, doors: string }[]} streetsNamed In the address's counties
 * @returns {{ lat: number, lng: number, precision: "door" | "near" } | undefined}
 */
export const findDoor = (address, streetsNamed) => {
    const { districts, numbers } = address;
    const isInDistrict = ({ district }) => districts.length === 0 || districts.some(({ code }) => code === district);
    // People often misjudge which side of a district's border they are on.
    const isInCity = ({ district }) => districts.some(({ city }) => city && city === districtCoded(district).city);
    const asWritten = namedStreets(address).map(streetsNamed);
    const readings = asWritten.some((streets) => streets.length > 0) ? asWritten : address.roads.map(streetsNamed);

    for (const isInScope of [isInDistrict, isInCity]) {
        for (const streets of readings) {
            for (const number of numbers) {
                const doors = doorsOn(streets.filter(isInScope), number);
                if (doors.length === 0) continue;
                const spot = agreedSpot(doors) ?? agreedSpot(doors.filter((door) => isInVillage(door, address)));
                return spot && { ...spot, precision: "door" };
            }
        }
    }

    if (hasOnlyVillage(address)) {
        const doors = doorsOn(streetsNamed(NO_STREET).filter(isInDistrict), numbers[0]);
        const spot = agreedSpot(doors.filter((door) => isInVillage(door, address)));
        if (spot) return { ...spot, precision: "door" };
    }

    const streets = readings.map((named) => named.filter(isInDistrict)).find((named) => named.length > 0) ?? [];
    const isOneStreet = streets.every(({ district }) => {
        const [one, other] = [district, streets[0].district].map(districtCoded);
        return one === other || (one.city && one.city === other.city);
    });
    const doors = isOneStreet ? streets.flatMap((street) => unpackDoors(street.doors)) : [];
    const spot = estimateFromNeighbours(doors, numbers[0]);
    return spot && { ...spot, precision: "near" };
};
