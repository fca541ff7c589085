const path = require("node:path");
const english = require("./assets/locales/en.json");
const { colors, gradients } = require("./src/theme/light.js").light;

const APP_ID = process.env.APP_ID ?? "tw.foodmapguide.app";
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const interFaces = Object.entries({ 400: "400Regular", 600: "600SemiBold", 700: "700Bold" }).map(([weight, name]) => ({
    weight: Number(weight),
    path: path.relative(__dirname, require.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`)),
}));

module.exports = {
    name: "Food Map Guide",
    slug: "food-map-guide",
    version: "1.0.0",
    scheme: "foodmap",
    icon: "./assets/icon.png",
    userInterfaceStyle: "automatic",
    locales: { en: "./assets/locales/en.json", "zh-Hant": "./assets/locales/zh-Hant.json" },
    ios: {
        bundleIdentifier: APP_ID,
        supportsTablet: true,
        infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APP_ID,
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
        "expo-localization",
        ["react-native-maps", { androidGoogleMapsApiKey: androidMapsKey }],
        ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 200, backgroundColor: colors.action }],
        ["expo-secure-store", { faceIDPermission: false }],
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
                motionUsagePermission: false,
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
