/** The diner's screens that have a fixed path. */
export const SCREEN_PATHS = ["awards", "products", "saved", "settings", "search", "list"];

/** The kinds of page that are shared as `/KIND/ID`. */
export const SHARED_PAGES = ["restaurant", "product", "video", "channel"];
