import { readdirSync } from "node:fs";
import path from "node:path";

const FOLDER = path.join(__dirname, "../../src/i18n");

const entriesOf = (texts, prefix = "") =>
    Object.entries(texts).flatMap(([key, text]) =>
        typeof text === "string" ? [[prefix + key, text]] : entriesOf(text, `${prefix}${key}.`),
    );

const load = (language, file) => entriesOf(require(path.join(FOLDER, language, file)).default);

const placeholdersOf = (text) => [...new Set(text.match(/{{\w+/g))].filter((name) => name !== "{{count").sort();

const shapeOf = (entries) => Object.fromEntries(entries.map(([key, text]) => [key, placeholdersOf(text)]));

// Hermes has no plural rules, and would look for a singular form in Chinese too. So Chinese keys take no suffix.
test.each(readdirSync(path.join(FOLDER, "en")))("%s says the same things in English and Chinese", (file) => {
    const english = load("en", file).map(([key, text]) => [key.replace(/_(one|other)$/, ""), text]);
    expect(shapeOf(load("zh", file))).toEqual(shapeOf(english));
});
