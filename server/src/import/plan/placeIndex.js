import { metresBetween } from "../../../../core/src/geo.js";
import { Groups } from "../groups.js";
import { contactOf, doorOf, splitName, nameKey, namesAgree } from "../../places/names.js";

/** Two listings of one name this close together are one place. */
export const SAME_PLACE_METRES = 100;

// A little over SAME_PLACE_METRES of latitude, so a match is in a point's own band or the next.
const BAND_DEGREES = 0.001;
const bandOf = ({ lat }) => Math.floor(lat / BAND_DEGREES);

/** Listings by a form of their name and their latitude, so that a chain of any size is searched in constant time. */
class FormIndex {
    #anywhere = new Groups();
    #banded = new Groups();

    add(form, listing) {
        this.#anywhere.add(form, listing);
        this.#banded.add(`${bandOf(listing)} ${form}`, listing);
    }

    anywhere(form) {
        return this.#anywhere.of(form);
    }

    near(form, point) {
        if (!this.#anywhere.has(form)) return [];
        return [-1, 0, 1]
            .flatMap((step) => this.#banded.of(`${bandOf(point) + step} ${form}`))
            .filter((listing) => metresBetween(point, listing) <= SAME_PLACE_METRES);
    }
}

/**
 * @typedef {object} Listing A name and spot under which we know a place: its own, or its restaurant's.
 * @property {string} placeId
 * @property {string} name
 * @property {string} key From `nameKey`
 * @property {string} address
 * @property {number} lat
 * @property {number} lng
 * @property {string} [county]
 */

/** Finds the places that we have by name and spot. */
export class PlaceIndex {
    #exact = new FormIndex();
    #alike = new FormIndex();
    #doors = new Groups();
    #contacts = new Groups();

    /**
     * @param {{ placeId: string, name: string, address: string, lat: number, lng: number, county?: string }} record
     * @param {boolean} isMatchedLoosely Whether `alike` and `atDoor` should find it too
     */
    add({ placeId, name, address, phone, lat, lng, county }, isMatchedLoosely) {
        const listing = { placeId, name, address, lat, lng, county, key: nameKey(name) };
        this.#exact.add(listing.key, listing);
        const contact = contactOf({ phone, address });
        if (contact) this.#contacts.add(`${contact} ${listing.key[0]}`, listing);
        if (!isMatchedLoosely) return;
        listing.forms = splitName(name);
        const door = doorOf(address);
        if (door) this.#doors.add(`${door} ${listing.key}`, listing);
        for (const form of new Set([...listing.forms.whole, ...listing.forms.parts])) this.#alike.add(form, listing);
    }

    /**
     * The listings of this very name: within 100 m of a point and nearest first, or anywhere.
     * @returns {Listing[]}
     */
    named(key, point) {
        if (!point) return this.#exact.anywhere(key);
        return this.#exact
            .near(key, point)
            .sort((a, b) => metresBetween(point, a) - metresBetween(point, b) || (a.placeId < b.placeId ? -1 : 1));
    }

    /**
     * The listings of this very name at a road and number.
     * @returns {Listing[]}
     */
    atDoor(key, door) {
        return this.#doors.of(`${door} ${key}`);
    }

    /**
     * The listings with a row's phone and house number, whose name starts as its name does.
     * @returns {Listing[]}
     */
    withContact(row) {
        return this.#contacts.of(`${contactOf(row)} ${row.key[0]}`);
    }

    /**
     * The listings whose name agrees with this one: within 100 m of a point, or anywhere.
     * @returns {Listing[]}
     */
    alike(name, point) {
        const forms = splitName(name);
        const found = [...forms.whole, ...forms.parts].flatMap((form) =>
            point ? this.#alike.near(form, point) : this.#alike.anywhere(form),
        );
        return [...new Set(found)].filter((listing) => namesAgree(forms, listing.forms));
    }
}
