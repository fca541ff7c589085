import { recordLabels } from "../recordLabels";

export default {
    ...recordLabels("en"),
    appName: "Food Map Guide",
    region: { north: "North", central: "Central", south: "South", east: "East", islands: "Islands" },
    tabs: { restaurants: "Restaurants", awards: "Awards", products: "Products", saved: "Saved" },
    settings: "Settings",
    back: "Back",
    close: "Close",
    cancel: "Cancel",
    retry: "Retry",
    undo: "Undo",
    loading: "Loading",
    offline: "Offline — showing saved data; open status unavailable",
    crashed: "Something went wrong on this screen",
    canvas: {
        label: "Map",
        cluster: "{{count}} restaurants here",
        zoomIn: "Zoom in",
        zoomOut: "Zoom out",
    },
    errors: {
        offline: "Can't reach the server. Check your connection.",
        timeout: "The server took too long to answer.",
        unauthorized: "Please sign in again.",
        invalid: "Some fields need correcting.",
        conflict: "That clashes with another record.",
        notFound: "This no longer exists.",
        rateLimited: "Too many requests. Try again in a minute.",
        tooLarge: "That file is too large.",
        server: "The server had a problem. Try again shortly.",
    },
};
