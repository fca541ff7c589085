// Packages that ship only as ES modules or uncompiled source.
const TO_COMPILE = [
    "(jest-)?react-native",
    "@react-native",
    "expo",
    "@expo",
    "@react-navigation",
    "standard-navigation",
    "@shopify",
    "@gorhom",
    "react-error-boundary",
    "uuid",
    "zod",
];

const project = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/phone/**/*.test.{js,jsx}"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
    transformIgnorePatterns: [`/node_modules/(?!${TO_COMPILE.join("|")})`],
});

// The first render of a test file compiles most of the app.
module.exports = { testTimeout: 120_000, projects: [project("ios"), project("android")] };
