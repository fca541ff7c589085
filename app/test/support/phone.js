import { Platform } from "react-native";
import { androidStorage } from "./androidStorage";

/** The simulated phone that the modules in `test/__mocks__` act on. Each launch has its own. */
export const phone = {
    language: "en",
    storage: androidStorage(),
    keychain: {},
    /** What the app has written or been given, by uri. */
    files: {},
    /** "undetermined", "granted" or "denied" */
    permission: "undetermined",
    /** How many more refusals the system takes before it stops asking. */
    refusalsLeft: Platform.OS === "android" ? 2 : 1,
    /** @type {{ lat: number, lng: number, accuracy?: number } | undefined} */
    position: undefined,
    /** The schemes that some installed app opens. */
    schemes: ["https", "tel", Platform.OS === "android" ? "geo" : "maps"],
    /** The links that other apps have opened. */
    opened: [],
    /**
     * The system's own screen that is over the app.
     * @type {{ name: string, options?: object, close: (answer?: unknown) => void } | null}
     */
    dialog: null,
    appStateListeners: new Set(),
};

/** @param {"active" | "inactive" | "background"} state */
export const changeAppState = (state) => [...phone.appStateListeners].forEach((listener) => listener(state));

/**
 * Puts a screen of the system's over the app, and resolves to what the test closes it with. On Android it is another
 * activity, so the app is in the background meanwhile.
 */
export const showDialog = (name, options) =>
    new Promise((resolve) => {
        const close = (answer) => {
            phone.dialog = null;
            resolve(answer);
            queueMicrotask(() => changeAppState("active"));
        };
        phone.dialog = { name, options, close };
        if (Platform.OS === "android") changeAppState("background");
        else if (name === "permission") changeAppState("inactive");
    });

/** An error as an Expo module rejects with it. */
export const codedError = (code) => Object.assign(new Error(code), { code });
