import { countyFromAddress } from "@foodmap/core/counties";
import { countyAt } from "../data/countyAt";
import { coordinatesText } from "./coordinatesText";

const toValues = (place) => ({
    name: place.name ?? "",
    address: place.address ?? "",
    coordinates: coordinatesText(place),
    phone: place.phone ?? "",
});

const findCounty = async (place) => countyFromAddress(place.address ?? "") ?? (await countyAt(place)) ?? "";

/**
 * The fields of a restaurant's form that are set apart from its place. As on the server, those are the ones that are
 * filled in and differ from the place's.
 * @param {object} values
 * @param {object} place
 */
export const listSetApart = (values, place) =>
    Object.entries(toValues(place))
        .filter(([name, value]) => values[name] !== "" && values[name] !== value)
        .map(([name]) => name);

/** Every value of a restaurant's form that its place gives. */
export const takeFromPlace = async (place) => ({ ...toValues(place), county: await findCounty(place) });

/**
 * The values of a restaurant's form that its place sets: all but those set apart. Picking another place also replaces
 * the address and the pin, which belong with the place picked before.
 * @param {object} place
 * @param {object} form
 * @param {object} form.values
 * @param {object} [form.previous] The place that the form had until now
 * @param {boolean} [form.isUpdate] `place` is a later copy of `previous`
 */
export const fromPlace = async (place, { values, previous = {}, isUpdate }) => {
    const apart = listSetApart(values, previous).filter((name) => isUpdate || ["name", "phone"].includes(name));
    const hasOwnCounty = isUpdate && values.county !== "" && values.county !== (await findCounty(previous));
    if (hasOwnCounty || apart.includes("coordinates")) apart.push("county");
    return Object.fromEntries(Object.entries(await takeFromPlace(place)).filter(([name]) => !apart.includes(name)));
};
