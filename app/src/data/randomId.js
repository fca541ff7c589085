import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

/** A new UUID. Not `randomUUID`, which a plain-http page on the local network does not have. */
export const randomId = () => v4({ random: getRandomBytes(16) });
