import assert from "node:assert/strict";
import { test } from "node:test";
import { dark } from "../../src/theme/dark.js";
import { light } from "../../src/theme/light.js";

const luminance = (hex) => {
    const [red, green, blue] = hex
        .match(/\w\w/g)
        .map((pair) => parseInt(pair, 16) / 255)
        .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrast = (a, b) => {
    const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
    return (lighter + 0.05) / (darker + 0.05);
};

const GROUNDS_BY_INK = {
    text: "page surface selectionTint",
    muted: "page surface",
    heading: "page surface selectionTint",
    action: "page surface actionTint selectionTint warningTint dangerTint",
    actionFill: "onAction",
    onAction: "actionFill floatingFill toastFill openFill closedFill dangerFill",
    toastAction: "toastFill",
    open: "surface openTint",
    closed: "closedTint",
    warning: "surface warningTint",
    danger: "page surface dangerTint",
    award: "surface awardTint",
    mapLabel: "land",
};

test("both themes have the same tokens", () => {
    for (const group of ["colors", "gradients", "shadows"]) {
        assert.deepEqual(Object.keys(dark[group]).sort(), Object.keys(light[group]).sort());
    }
});

for (const { name, colors, gradients } of [light, dark]) {
    test(`the ${name} theme's text has a contrast of 4.5, and its fields' borders of 3`, () => {
        for (const [ink, grounds] of Object.entries(GROUNDS_BY_INK)) {
            for (const ground of grounds.split(" ")) {
                assert.ok(contrast(colors[ink], colors[ground]) >= 4.5, `${ink} on ${ground}`);
            }
        }
        for (const end of gradients.behindText) assert.ok(contrast(colors.onAction, end) >= 4.5, end);
        assert.ok(contrast(colors.inputBorder, colors.surface) >= 3);
    });
}
