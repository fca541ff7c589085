import { randomId } from "../data/randomId";

const unopened = new Set();

/** An id for a new record. */
export const newId = () => {
    const id = randomId();
    unopened.add(id);
    return id;
};

/** True once for an id that `newId` has just made, under which nothing can be stored yet. */
export const claimNewId = (id) => unopened.delete(id);
