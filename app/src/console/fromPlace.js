import { countyFromAddress } from "@foodmap/core/counties";
import { countyAt } from "../data/countyAt";
import { coordinatesText } from "./coordinatesText";

const givenBy = async (place) => ({
    name: place.name ?? "",
    phone: place.phone ?? "",
    address: place.address ?? "",
    coordinates: coordinatesText(place),
    county: countyFromAddress(place.address ?? "") ?? (await countyAt(place)) ?? "",
});

/**
 * The values of a restaurant's form that its place sets.
 * A name or phone that the curator typed stays. One that came with the place picked before does not.
 * @param {object} place
 * @param {object} form
 * @param {object} form.values
 * @param {object} [form.previous] The place that the form had until now
 * @param {boolean} [form.isUpdate] `place` is a later copy of `previous`, so only what differs between them is set
 */
export const fromPlace = async (place, { values, previous, isUpdate }) => {
    const unchanged = isUpdate && previous ? await givenBy(previous) : {};
    const isTyped = (name) => ["name", "phone"].includes(name) && values[name] && values[name] !== previous?.[name];
    const given = Object.entries(await givenBy(place));
    return Object.fromEntries(given.filter(([name, value]) => value !== unchanged[name] && !isTyped(name)));
};
