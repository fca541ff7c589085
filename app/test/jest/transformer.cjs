// Compiles for Hermes, as Metro does, and each file once for both platforms. Outside a release build,
// babel-preset-expo's output differs between iOS and Android only where it fills in `process.env.EXPO_OS`.
const { createTransformer } = require("babel-jest").default;

const compileFor = (platform) =>
    createTransformer({ caller: { name: "metro", bundler: "jest", engine: "hermes", platform } });
const COMPILERS = { ios: compileFor("ios"), android: compileFor("android") };

const choosePlatform = (source, { config }) => (source.includes("EXPO_OS") && config.haste.defaultPlatform) || "ios";

module.exports = {
    canInstrument: true,
    getCacheKey: (source, file, options) => {
        const platform = choosePlatform(source, options);
        return COMPILERS[platform].getCacheKey(source, file, { ...options, configString: `hermes ${platform}` });
    },
    process: (source, file, options) => COMPILERS[choosePlatform(source, options)].process(source, file, options),
};
