/** Lists of values by key. */
export class Groups extends Map {
    /** The values under a key, which may be none. */
    of(key) {
        return this.get(key) ?? [];
    }

    add(key, value) {
        if (this.has(key)) this.get(key).push(value);
        else this.set(key, [value]);
    }
}
