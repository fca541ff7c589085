import { metresBetween } from "../../../core/src/geo.js";
import { packDoor, SAME_DOOR_METRES } from "./doors.js";

/** Collects doors by county and street. A building has a row for each floor, and only the first is kept. */
export class DoorBuffer {
    #counties = new Map();
    countiesSeen = new Set();
    size = 0;

    /** @param {import("./doorRows.js").DoorRow} door */
    add({ district, street, number, spot }) {
        this.countiesSeen.add(district.county);
        if (!this.#counties.has(district.county)) this.#counties.set(district.county, new Map());
        const streets = this.#counties.get(district.county);
        const key = district.code + street;
        if (!streets.has(key)) streets.set(key, { name: street, district: district.code, doors: new Map() });
        const { doors } = streets.get(key);
        // Two villages can each have a hamlet of one name, so a number far from its namesake is another door.
        const isKept = (kept) => metresBetween(kept, spot) <= SAME_DOOR_METRES;
        if (doors.get(number)?.some(isKept)) return;
        doors.set(number, [...(doors.get(number) ?? []), spot]);
        this.size += 1;
    }

    /** Empties the buffer, and gives each county's streets as they are stored. */
    *drain() {
        for (const [county, streets] of this.#counties) {
            let count = 0;
            const rows = [...streets.values()].map(({ doors, ...street }) => {
                const lines = [...doors].flatMap(([number, spots]) =>
                    spots.map((spot) => packDoor({ number, ...spot })),
                );
                count += lines.length;
                return { ...street, doors: lines.join("") };
            });
            yield { county, streets: rows, count };
        }
        this.#counties.clear();
        this.size = 0;
    }
}
