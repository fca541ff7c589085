const Runtime = require("jest-runtime").default;

// What holds state from one launch: the app, the simulated phone, and react-query's online and focus managers.
const RELOADED = /\/app\/(src\/|test\/__mocks__\/|test\/support\/phone\.js)|\/@tanstack\//;

/**
 * Has `jest.resetModules()` keep React Native and the other libraries, which take most of a launch's time to load.
 * Jest has no public way to reset only some modules.
 */
module.exports = class extends Runtime {
    resetModules() {
        for (const file of this._moduleRegistry.keys()) {
            if (RELOADED.test(file.replaceAll("\\", "/"))) this._moduleRegistry.delete(file);
        }
    }

    teardown() {
        super.resetModules();
        super.teardown();
    }
};
