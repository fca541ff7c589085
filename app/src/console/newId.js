import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

/** An id for a new record. Not `randomUUID`, which a plain-http page on the local network does not have. */
export const newId = () => v4({ random: getRandomBytes(16) });
