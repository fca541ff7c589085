// Limits that the app and the server must agree on.

export const STATUS_BATCH_SIZE = 50;
export const STATUS_TTL_MS = 15 * 60 * 1000;
export const STATUS_HORIZON_DAYS = 7;
export const REQUEST_TIMEOUT_MS = 8000;
export const EVENT_BATCH_SIZE = 50;
export const MAX_HOURS_LENGTH = 2000;
export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 200_000;
export const MAX_IDS_AT_ONCE = 5000;
export const BIN_DAYS = 30;
export const STORED_IMAGE_SIDE = 1200;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
// YouTube allows half of this.
export const MAX_DESCRIPTION_LENGTH = 10_000;
export const MAX_SHOPS_IN_VIDEO = 100;
