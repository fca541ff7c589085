module.exports = {
    presets: ["babel-preset-expo"],
    // Jest cannot run `import()`, by which the console is loaded.
    env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
