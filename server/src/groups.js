/** Lists of values by key. */
export class Groups extends Map {
    /** The values under a key, which may be none. */
    of(key) {
        return this.get(key) ?? [];
    }

    add(key, value) {
        const values = this.get(key);
        if (values) values.push(value);
        else this.set(key, [value]);
    }
}
