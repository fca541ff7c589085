import { chromium } from "playwright-core";
import { findProgram } from "../../scripts/system.js";

// The headless shell comes first: it opens a profile in a fraction of the time.
const NAMES = [
    "chromium-headless-shell",
    "chromium",
    "chromium-browser",
    "google-chrome",
    "google-chrome-stable",
    "Google Chrome",
    "chrome.exe",
];
const USUAL_DIRS = ["/Applications/Google Chrome.app/Contents/MacOS", "C:\\Program Files\\Google\\Chrome\\Application"];

export const NO_BROWSER = "Chromium was not found: put it on PATH, or set CHROME_PATH";

export const browserPath = process.env.CHROME_PATH || findProgram(NAMES, USUAL_DIRS);

/** Starts a headless Chromium. */
export const launchBrowser = () => {
    if (!browserPath) throw new Error(NO_BROWSER);
    return chromium.launch({ executablePath: browserPath, args: ["--disable-gpu", "--disable-quic"] });
};
