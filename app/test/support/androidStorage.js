const ROW_LIMIT_BYTES = 2 * 1024 * 1024;

const bytesOf = (text) => Buffer.byteLength(text);

/**
 * Storage that fails as Android's does: a full database refuses a write, and an oversized value is written
 * but cannot be read. `writesLeft` counts down to the app being killed, after which nothing more changes.
 * @param {Record<string, string>} [disk]
 */
export const androidStorage = (disk = {}) => {
    const spend = () => {
        if (storage.writesLeft-- <= 0) throw new Error("The app was killed");
    };
    const storage = {
        disk,
        capacity: Infinity,
        writesLeft: Infinity,
        written: [],
        usedBytes: () => Object.values(disk).reduce((sum, value) => sum + bytesOf(value), 0),
        getAllKeys: async () => Object.keys(disk),
        getItem: async (key) => {
            if (bytesOf(disk[key] ?? "") > ROW_LIMIT_BYTES) throw new Error("Row too big to fit into CursorWindow");
            return disk[key] ?? null;
        },
        setItem: async (key, value) => {
            spend();
            const growth = bytesOf(value) - bytesOf(disk[key] ?? "");
            if (storage.usedBytes() + growth > storage.capacity) throw new Error("database or disk is full");
            disk[key] = value;
            storage.written.push(key);
        },
        multiRemove: async (keys) => {
            for (const key of keys) {
                spend();
                delete disk[key];
            }
        },
    };
    return storage;
};
