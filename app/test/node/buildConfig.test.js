import { execFileSync } from "node:child_process";
import path from "node:path";

const APP = path.join(__dirname, "../..");

/** What Expo's config plugins would write into the native projects. */
const nativeConfig = (env) => {
    const output = execFileSync(
        process.execPath,
        [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
        {
            cwd: APP,
            env: { PATH: process.env.PATH, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1", ...env },
        },
    );
    const { extra, locales, android, _internal } = JSON.parse(output);
    return { extra, locales, versionCode: android.versionCode, ..._internal.modResults };
};

let config;
let release;
beforeAll(() => {
    config = nativeConfig();
    release = nativeConfig({
        EXPO_PUBLIC_API_URL: "https://eat.example.com",
        GOOGLE_MAPS_ANDROID_KEY: "test-key",
        BUILD_NUMBER: "42",
    });
});

test("Android asks only for the network and location", () => {
    const asked = config.android.manifest.manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");
    expect(asked.map(({ $ }) => $["android:name"].replace("android.permission.", "")).sort()).toEqual([
        "ACCESS_COARSE_LOCATION",
        "ACCESS_FINE_LOCATION",
        "INTERNET",
    ]);
});

test("iOS explains each permission that it asks for, in both languages", () => {
    const asked = Object.keys(config.ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
    expect(asked.sort()).toEqual([
        "NSLocationWhenInUseUsageDescription",
        "NSMotionUsageDescription",
        "NSPhotoLibraryUsageDescription",
    ]);
    expect(Object.keys(config.locales)).toEqual(["en", "zh-Hant"]);
    for (const file of Object.values(config.locales)) {
        expect(Object.keys(require(path.join("../..", file)).ios)).toEqual(expect.arrayContaining(asked));
    }
});

test("foodmap: links open the app", () => {
    expect(config.ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("foodmap");
    expect(JSON.stringify(config.android.manifest)).toContain('"android:scheme":"foodmap"');
});

test("Android's storage is raised past its 6 MB", () => {
    expect(config.android.gradleProperties).toContainEqual({
        type: "property",
        key: "AsyncStorage_db_size_in_MB",
        value: "200",
    });
});

test("the app is told whether its Android build has a maps key", () => {
    expect(JSON.stringify(release.android.manifest)).toContain("test-key");
    expect([config.extra.hasAndroidMapsKey, release.extra.hasAndroidMapsKey]).toEqual([false, true]);
});

test("iOS has a scene manifest, without which a build by the current Xcode ends at launch", () => {
    const [scene] =
        config.ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expect(scene.UISceneDelegateClassName).toBe("EXExpoAppSceneDelegate");
});

test("both platforms take the build number, and follow the device's theme", () => {
    expect([release.ios.infoPlist.CFBundleVersion, release.versionCode]).toEqual(["42", 42]);
    expect(config.ios.infoPlist.UIUserInterfaceStyle).toBe("Automatic");
    expect(JSON.stringify(config.android.strings)).toContain('"expo_system_ui_user_interface_style"');
});

test("shared links to the server open the app", () => {
    expect(release.ios.entitlements["com.apple.developer.associated-domains"]).toEqual(["applinks:eat.example.com"]);
    const [activity] = release.android.manifest.manifest.application[0].activity;
    const { data } = activity["intent-filter"].find(({ $ }) => $?.["android:autoVerify"]);
    expect(data.map(({ $ }) => $["android:host"] + ($["android:pathPrefix"] ?? $["android:path"]))).toEqual(
        ["/restaurant/", "/product/", "/video/", "/channel/", "/list"].map((link) => `eat.example.com${link}`),
    );
});

test("the device's storage is in both platforms' backups", () => {
    expect(config.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    expect(config.android.manifest.manifest.application[0].$).toMatchObject({
        "android:allowBackup": "true",
        "android:fullBackupContent": "@xml/backup_rules",
        "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
});

test("a phone's release bundle needs an https address, and no other bundle does", () => {
    const script = `
        const { getTransformOptions } = require("./metro.config.cjs").transformer;
        const isAllowed = ([address, platform, dev]) => {
            process.env.EXPO_PUBLIC_API_URL = address;
            try {
                return Boolean(getTransformOptions([], { platform, dev }));
            } catch {
                return false;
            }
        };
        console.log(JSON.stringify(JSON.parse(process.argv[1]).map(isAllowed)));`;
    const builds = [
        ["", "ios", false],
        ["http://192.168.0.2:3000", "android", false],
        ["https://eat.example.com", "android", false],
        ["http://192.168.0.2:3000", "ios", true],
        ["", "web", false],
    ];
    const output = execFileSync(process.execPath, ["--eval", script, JSON.stringify(builds)], { cwd: APP });
    expect(JSON.parse(output)).toEqual([false, false, true, true, true]);
});
