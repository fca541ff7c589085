const tileSource = ({ url }) => /^https?:\/\/[^/]+/.exec(url)[0].replace("{s}", "*");

/**
 * Helmet's options for the web app. Nothing asks for https, so the app also works on a local network.
 * @param {{ tiles: { url: string } | null }} settings
 */
export const webHeaders = ({ tiles }) => ({
    contentSecurityPolicy: {
        useDefaults: false,
        directives: {
            defaultSrc: ["'none'"],
            scriptSrc: ["'self'"],
            // react-native-web and Expo's font loader write their style sheets at run time.
            styleSrc: ["'self'", "'unsafe-inline'"],
            imgSrc: ["'self'", "data:", "blob:", "https:", ...(tiles ? [tileSource(tiles)] : [])],
            fontSrc: ["'self'"],
            connectSrc: ["'self'"],
            workerSrc: ["'self'"],
            manifestSrc: ["'self'"],
            objectSrc: ["'none'"],
            baseUri: ["'none'"],
            formAction: ["'self'"],
            frameAncestors: ["'none'"],
        },
    },
    // Tile servers ask to know the site. The path, which can name a restaurant, stays here.
    referrerPolicy: { policy: "strict-origin" },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
    // Over plain http, browsers log an error for each of these.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
});
