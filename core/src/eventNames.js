/**
 * The usage events that the app sends, and the only properties that each may carry.
 * None has room for search text, coordinates, or anything that identifies a device.
 */
export const EVENT_PROPERTIES = {
    app_open: ["platform"],
    screen_view: ["screen"],
    located: ["county"],
    filter: ["mode", "group"],
    search: ["mode"],
    save: ["kind"],
    open_video: [],
    directions: [],
    call: [],
    share: [],
};
