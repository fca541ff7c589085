import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const APP_FILES = ["app/**/*.{js,jsx}"];

const forbidImports = (patterns, paths = []) => ({ "no-restricted-imports": ["error", { patterns, paths }] });

export default defineConfig([
    globalIgnores(["app/dist/", "app/.expo/", "app/android/", "app/ios/", "data/"]),
    js.configs.recommended,
    {
        rules: {
            eqeqeq: ["error", "smart"],
            "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
            "prefer-const": "error",
        },
    },
    {
        files: [
            "*.js",
            "**/*.cjs",
            "{server,scripts,bench,e2e}/**",
            "core/test/**",
            "app/*.config.js",
            "app/plugins/**",
        ],
        languageOptions: { globals: globals.node },
    },
    // These hand functions to the browser to run.
    { files: ["e2e/**", "bench/**", "scripts/**"], languageOptions: { globals: globals.browser } },
    {
        files: ["core/src/**"],
        languageOptions: { globals: { URL: "readonly" } },
        rules: forbidImports(["node:*", "react*", "**/server/**", "**/app/**"]),
    },
    { files: ["server/src/**"], rules: forbidImports(["@foodmap/*", "**/app/src/**"]) },
    {
        files: APP_FILES,
        extends: [expo],
        // The exports of both phone bundles and the web build already prove every import.
        rules: { "import/no-unresolved": "off", "import/namespace": "off", "import/no-named-as-default-member": "off" },
    },
    { files: ["app/test/**"], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
    {
        files: ["app/src/screens/**", "app/src/components/molecules/**"],
        rules: forbidImports(
            ["@expo/vector-icons*"],
            [
                {
                    name: "react-native",
                    importNames: ["Text", "Button", "Pressable", "TouchableOpacity", "Alert"],
                    message: "Use the app's own AppText, Button, Touchable or ConfirmDialog.",
                },
            ],
        ),
    },
    { files: ["app/src/domain/**"], rules: forbidImports(["react*", "expo*"]) },
]);
