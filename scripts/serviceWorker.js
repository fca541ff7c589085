import { readFileSync } from "node:fs";
import path from "node:path";
import { generateSW } from "workbox-build";

const HASHED_FILES = /^(_expo|assets)\//;
// Metro names the entry and the console's chunk alike. Only the entry is in the page.
const INDEX_SCRIPT = /\/index-\w+\.js$/;

// The next three functions are copied into the worker as text, so they can use nothing else from this file.

const isPage = ({ request, url }) => request.mode === "navigate" && !url.pathname.includes(".");

const isHashedFile = ({ sameOrigin, url }) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname);

// The server is asked first, so that a new release and a changed security policy both apply on the very next load.
const pageFromServerOrCache = async ({ request }) => {
    const fetched = fetch(request);
    const reply = await Promise.race([fetched, new Promise((resolve) => setTimeout(resolve, 1500))]).catch(() => {});
    if (reply?.status < 500) return reply;
    return (await caches.match("/index.html", { ignoreSearch: true })) ?? fetched;
};

/**
 * Writes `sw.js` into a web build, so that the app relaunches offline. The console and the large Chinese fonts
 * are kept only once they have been used.
 * @param {string} dir
 */
export const writeServiceWorker = async (dir) => {
    const page = readFileSync(path.join(dir, "index.html"), "utf8");
    const isForDiners = ({ url }) => !INDEX_SCRIPT.test(url) || page.includes(url);

    const { warnings } = await generateSW({
        swDest: path.join(dir, "sw.js"),
        globDirectory: dir,
        globPatterns: ["**/*.{html,js,css,ttf,woff2,ico}", "**/cuisines/*.png"],
        globIgnores: ["**/noto-sans-tc-*"],
        manifestTransforms: [(entries) => ({ manifest: entries.filter(isForDiners) })],
        dontCacheBustURLsMatching: HASHED_FILES,
        maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
        // Otherwise "/" would be answered from the cache without asking the server.
        directoryIndex: null,
        runtimeCaching: [
            { urlPattern: isPage, handler: pageFromServerOrCache },
            {
                urlPattern: isHashedFile,
                handler: "CacheFirst",
                options: { cacheName: "used-files", expiration: { maxEntries: 12 } },
            },
            {
                urlPattern: /\/villages\//,
                handler: "StaleWhileRevalidate",
                options: { cacheName: "villages", expiration: { maxEntries: 40 } },
            },
        ],
        skipWaiting: true,
        clientsClaim: true,
        cleanupOutdatedCaches: true,
        inlineWorkboxRuntime: true,
        sourcemap: false,
        mode: "production",
    });
    if (warnings.length > 0) throw new Error(warnings.join("\n"));
};
