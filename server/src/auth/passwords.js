import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

// One of OWASP's settings for scrypt: 16 MB a hash, so a burst of sign-ins cannot exhaust memory.
const COST = { N: 2 ** 14, r: 8, p: 5 };
const SALT_BYTES = 16;
const KEY_BYTES = 32;

const derive = (password, salt, cost) => promisify(scrypt)(password.normalize("NFKC"), salt, KEY_BYTES, cost);

const encode = (salt, key) => ["scrypt", COST.N, COST.r, COST.p, salt.toString("hex"), key.toString("hex")].join("$");

/** Checked for a name that does not exist, so that the time taken tells nothing. No password matches it. */
export const DECOY_HASH = encode(randomBytes(SALT_BYTES), randomBytes(KEY_BYTES));

/** A salted hash that names its own cost, so that the cost can rise in a later release. */
export const hashPassword = async (password) => {
    const salt = randomBytes(SALT_BYTES);
    return encode(salt, await derive(password, salt, COST));
};

/** Whether `hash` was made from this password. */
export const isPasswordOf = async (password, hash) => {
    const [, N, r, p, salt, key] = hash.split("$");
    const derived = await derive(password, Buffer.from(salt, "hex"), { N: Number(N), r: Number(r), p: Number(p) });
    return timingSafeEqual(derived, Buffer.from(key, "hex"));
};
