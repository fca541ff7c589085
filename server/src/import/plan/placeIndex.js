import { metresBetween } from "../../../../core/src/geo.js";
import { doorKey } from "../../addresses/doorKey.js";
import { Groups } from "../../groups.js";
import { contactKey, Name, namesAgree } from "../../places/names.js";

/** Two listings of one name this close together are one place. */
export const SAME_PLACE_METRES = 100;
/** A row is compared with at most this many listings that share a key, so that an import's time stays linear. */
export const MAX_COMPARED = 20;

// A little over SAME_PLACE_METRES anywhere in Taiwan, so a match is in a point's own cell or the next.
const CELL_DEGREES = 0.00105;
const STEPS = [-1, 0, 1];
const findCell = ({ lat, lng }, north = 0, east = 0) =>
    (Math.floor(lat / CELL_DEGREES) + north) * 1e6 + Math.floor(lng / CELL_DEGREES) + east;

/** Listings by a key. Those of a key that many share, such as a chain's name, are also kept by where they are. */
class KeyIndex {
    #listings = new Groups();
    #cells = new Map();

    add(key, listing) {
        this.#listings.add(key, listing);
        const listings = this.#listings.of(key);
        if (listings.length <= MAX_COMPARED) return;
        const isFirstCrowded = !this.#cells.has(key);
        if (isFirstCrowded) this.#cells.set(key, new Groups());
        for (const each of isFirstCrowded ? listings : [listing]) this.#cells.get(key).add(findCell(each), each);
    }

    /** Within `SAME_PLACE_METRES` of a point, or anywhere. */
    find(key, point) {
        const listings = this.#listings.of(key);
        if (!point || listings.length === 0) return listings;
        const cells = this.#cells.get(key);
        const inCell = (north, east) => cells.of(findCell(point, north, east)).slice(0, MAX_COMPARED);
        const around = cells ? STEPS.flatMap((north) => STEPS.flatMap((east) => inCell(north, east))) : listings;
        return around.filter((listing) => metresBetween(point, listing) <= SAME_PLACE_METRES);
    }
}

/** A name and spot under which we know a place: its own, its restaurant's or a row's. Its keys are made when needed. */
export class Listing extends Name {
    #door;

    /** @param {{ placeId?: string, name: string, address?: string, phone?: string, lat?: number, lng?: number }} record */
    constructor({ placeId, name, address, phone, lat, lng, county }, isMatchedLoosely = false) {
        super(name);
        this.placeId = placeId;
        this.address = address;
        this.phone = phone;
        this.lat = lat;
        this.lng = lng;
        this.county = county;
        this.isMatchedLoosely = isMatchedLoosely;
    }

    get door() {
        return (this.#door ??= doorKey(this.address) ?? "");
    }
}

const listForms = ({ forms }) => [...new Set([...forms.whole, ...forms.parts])];

/** Finds the places that we have by name and spot. Each way of looking is indexed when it is first used. */
export class PlaceIndex {
    #listings = [];
    #indexes = new Map();
    #hasLoose = false;

    /** @param {Listing} listing */
    add(listing) {
        this.#listings.push(listing);
        this.#hasLoose ||= listing.isMatchedLoosely;
    }

    #index(name, listKeys) {
        if (!this.#indexes.has(name)) this.#indexes.set(name, { index: new KeyIndex(), size: 0 });
        const entry = this.#indexes.get(name);
        while (entry.size < this.#listings.length) {
            const listing = this.#listings[entry.size++];
            for (const key of listKeys(listing)) entry.index.add(key, listing);
        }
        return entry.index;
    }

    /** The listings of a row's very name: within 100 m of a point, or anywhere. */
    findNamed(row, point) {
        return this.#index("name", ({ key }) => [key]).find(row.key, point);
    }

    /** The listings of a row's very name at its road and number. */
    findAtDoor(row) {
        if (!row.door || this.findNamed(row).length === 0) return [];
        const index = this.#index("door", ({ key, door }) => (door ? [`${door} ${key}`] : []));
        return index.find(`${row.door} ${row.key}`).slice(0, MAX_COMPARED);
    }

    /** The listings with a row's phone and house number, whose name starts as its name does. A crowd identifies none. */
    findWithContact(row) {
        const listKeys = (listing) => {
            const contact = contactKey(listing);
            return contact ? [`${contact} ${listing.key[0]}`] : [];
        };
        const listings = listKeys(row).flatMap((key) =>
            this.#index("contact", listKeys)
                .find(key)
                .slice(0, MAX_COMPARED + 1),
        );
        return listings.length > MAX_COMPARED ? [] : listings;
    }

    /** The listings that are matched loosely and whose name agrees with a row's: within 100 m of a point, or anywhere. */
    findAlike(row, point) {
        if (!this.#hasLoose) return [];
        const index = this.#index("forms", (listing) => (listing.isMatchedLoosely ? listForms(listing) : []));
        const found = new Set(listForms(row).flatMap((form) => index.find(form, point)));
        return [...found].filter((listing) => namesAgree(row.forms, listing.forms));
    }
}
