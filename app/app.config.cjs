const path = require("node:path");
const { SHARED_PAGES } = require("../core/src/appPaths.js");
const { version } = require("../package.json");
const english = require("./assets/locales/en.json");
const { colors, gradients } = require("./src/theme/light.js").light;

const APP_ID = process.env.APP_ID || "tw.foodmapguide.app";
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const buildNumber = process.env.BUILD_NUMBER || "1";
if (!/^[1-9]\d{0,8}$/.test(buildNumber)) throw new Error("BUILD_NUMBER must be a whole number from 1");

// Links to the server open the installed app, once the server has the matching association files.
const [, linkHost] = /^https:\/\/([^/:]+)/.exec(process.env.EXPO_PUBLIC_API_URL ?? "") ?? [];
const linkPaths = [...SHARED_PAGES.map((kind) => ({ pathPrefix: `/${kind}/` })), { path: "/list" }];
const linkFilter = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: linkPaths.map((linkPath) => ({ scheme: "https", host: linkHost, ...linkPath })),
};

const interFaces = Object.entries({ 400: "400Regular", 600: "600SemiBold", 700: "700Bold" }).map(([weight, name]) => ({
    weight: Number(weight),
    path: path.relative(__dirname, require.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`)),
}));

module.exports = {
    name: "Food Map Guide",
    slug: "food-map-guide",
    version,
    scheme: "foodmap",
    icon: "./assets/icon.png",
    userInterfaceStyle: "automatic",
    locales: { en: "./assets/locales/en.json", "zh-Hant": "./assets/locales/zh-Hant.json" },
    ios: {
        bundleIdentifier: APP_ID,
        buildNumber,
        supportsTablet: true,
        associatedDomains: linkHost && [`applinks:${linkHost}`],
        infoPlist: {
            NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
            // AsyncStorage holds the diner's saves, and leaves itself out of backups unless told otherwise.
            RCTAsyncStorageExcludeFromBackup: false,
        },
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APP_ID,
        versionCode: Number(buildNumber),
        intentFilters: linkHost && [linkFilter],
        adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: gradients.behindText[0] },
        // Libraries and the template ask for these, and the app uses none of them.
        blockedPermissions: [
            "READ_EXTERNAL_STORAGE",
            "WRITE_EXTERNAL_STORAGE",
            "SYSTEM_ALERT_WINDOW",
            "VIBRATE",
            "USE_BIOMETRIC",
            "USE_FINGERPRINT",
        ].map((name) => `android.permission.${name}`),
    },
    web: { output: "single", favicon: "./assets/icon.png", themeColor: gradients.behindText[0] },
    extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
    plugins: [
        "./plugins/withStorageSize.cjs",
        "./plugins/withBackupRules.cjs",
        // Built with the iOS 27 SDK, an app with no scene manifest ends at launch.
        ["expo-build-properties", { ios: { enableSceneSupport: true } }],
        "expo-localization",
        ["react-native-maps", { androidGoogleMapsApiKey: androidMapsKey }],
        ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 200, backgroundColor: colors.action }],
        ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
        [
            "expo-image-picker",
            {
                photosPermission: english.ios.NSPhotoLibraryUsageDescription,
                cameraPermission: false,
                microphonePermission: false,
            },
        ],
        [
            "expo-location",
            {
                locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
                locationAlwaysPermission: false,
                locationAlwaysAndWhenInUsePermission: false,
                // The library links CoreMotion, and App Store Connect refuses that without a purpose string.
                motionUsagePermission: english.ios.NSMotionUsageDescription,
            },
        ],
        [
            "expo-font",
            {
                ios: { fonts: interFaces.map((face) => face.path) },
                android: { fonts: [{ fontFamily: "Inter", fontDefinitions: interFaces }] },
            },
        ],
    ],
};
