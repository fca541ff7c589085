import { createRequire } from "node:module";

/** This release's number. */
export const VERSION = createRequire(import.meta.url)("../../package.json").version;
