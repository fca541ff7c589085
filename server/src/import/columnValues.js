import { parseDegrees } from "../../../core/src/coordinates.js";
import { filledText } from "./cells/plain.js";

// What a column's values say about its field, where its header is not enough.

const SAMPLE_ROWS = 200;
const ID_OR_LINK =
    /^(\w+\/[\w-]+(\/[\w-]+)*|[\da-f-]{24,}|(?=.*\d)[\w-]{16,}|\d+|https?:\S+|(point|placemark|marker|untitled|點|未命名的?地標)[ _#]?\d*|[a-z]{1,4}[_-]?\d{3,})$/i;
const DATE = /^\d{3,4}[-/.年]\d{1,2}/;
const LINK = /^(https?:\/)?\/|^[\w.-]+\.\w+\//i;
const isDegrees = (text) => parseDegrees(text) !== null;

// A column that fails its `fits` is the field's last choice, and one that fails its `needs` is not the field at all.
const CHECKS = {
    name: { fits: (text) => !ID_OR_LINK.test(text) },
    lat: { fits: isDegrees },
    lng: { fits: isDegrees },
    address: { fits: (text) => !LINK.test(text) && !/^\S+@\S+$/.test(text) },
    published: { needs: (text) => !DATE.test(text) },
    video: { fits: (text) => /^[\w-]{11}$/.test(text) },
    imageUrl: { fits: (text) => LINK.test(text) },
    videoDate: { needs: (text) => !/^(true|false|yes|no|是|否)$/i.test(text) },
};

/** The first rows of a table, to judge its columns by. */
export class ColumnSample {
    #rows;

    /** @param {{ cells: (string | undefined)[] }[]} rows */
    constructor(rows) {
        this.#rows = rows.slice(0, SAMPLE_ROWS);
    }

    #values(column) {
        return this.#rows.map(({ cells }) => filledText(cells[column])).filter(Boolean);
    }

    #mostPass(column, test) {
        const values = test ? this.#values(column) : [];
        return values.filter(test ?? Boolean).length * 2 >= values.length;
    }

    /** Whether the column can be the field at all. */
    allows(field, column) {
        return this.#mostPass(column, CHECKS[field]?.needs);
    }

    /** Whether the column's values look like the field's. */
    fits(field, column) {
        return this.#mostPass(column, CHECKS[field]?.fits);
    }

    /** Whether the column has a value in any row. With no rows, it may. */
    isFilled(column) {
        return this.#rows.length === 0 || this.#values(column).length > 0;
    }

    /** Whether `column` names groups of rows, as a layer's title does, and `other` tells their rows apart. */
    isGroupTitle(column, other) {
        const [values, others] = [this.#values(column), this.#values(other)];
        // "信義店" tells a chain's rows apart too, but it is no name.
        const areBranches = others.every((text) => /^.{1,4}(店|門市)$/.test(text));
        const areDistinct = new Set(others).size >= Math.max(2, values.length * 0.8);
        return new Set(values).size * 2 <= values.length && areDistinct && !areBranches;
    }
}
