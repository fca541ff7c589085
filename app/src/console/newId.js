import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

const unopened = new Set();

/** An id for a new record. Not `randomUUID`, which a plain-http page on the local network does not have. */
export const newId = () => {
    const id = v4({ random: getRandomBytes(16) });
    unopened.add(id);
    return id;
};

/** True once for an id that `newId` has just made, under which nothing can be stored yet. */
export const claimNewId = (id) => unopened.delete(id);
