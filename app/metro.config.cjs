const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("woff2");

// Every bundle passes through here, also one that Xcode or Gradle makes without the shell's variables.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryFiles, options, ...rest) => {
    const isPhoneRelease = !options.dev && ["ios", "android"].includes(options.platform);
    if (isPhoneRelease && !/^https:\/\/[^/\s]+/.test(process.env.EXPO_PUBLIC_API_URL ?? "")) {
        throw new Error("A release build needs the server's https address. Set EXPO_PUBLIC_API_URL in app/.env");
    }
    return getTransformOptions(entryFiles, options, ...rest);
};

module.exports = config;
