import { hasJumpedBack } from "../db/clockJumps.js";
import { versionReader } from "../db/version.js";
import { write } from "./write.js";

/**
 * Makes `currentVersion()`. Once the clock is back from a jump ahead, it first has the dates mended, so that diners
 * need not wait for a curator's next write.
 * @param {Parameters<typeof write>[0] & { clock: () => number }} context
 * @returns {() => Promise<import("../db/version.js").Version>}
 */
export const currentVersionReader = (context) => {
    const readVersion = versionReader(context.db);
    let mending = null;

    return async () => {
        const version = await readVersion();
        if (!hasJumpedBack(version, context.clock())) return version;
        // Any write mends them. While writes fail, diners still get the catalogue as it is.
        await (mending ??= write(context, () => {})
            .catch(() => {})
            .finally(() => (mending = null)));
        return readVersion();
    };
};
