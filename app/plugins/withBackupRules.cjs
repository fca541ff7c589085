const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

// AsyncStorage is a database. The curator's token stays out: no other phone could decrypt it.
const RULES = [
    '<include domain="database" path="." />',
    '<include domain="sharedpref" path="." />',
    '<exclude domain="sharedpref" path="SecureStore.xml" />',
].join("");

const element = (name, content) => `<${name}>${content}</${name}>`;

// Android 12 and later read the second file, and earlier versions the first.
const FILES = [
    { attribute: "android:fullBackupContent", name: "backup_rules", xml: element("full-backup-content", RULES) },
    {
        attribute: "android:dataExtractionRules",
        name: "data_extraction_rules",
        xml: element("data-extraction-rules", element("cloud-backup", RULES) + element("device-transfer", RULES)),
    },
];

const writeRules = async (config) => {
    const folder = path.join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
    await mkdir(folder, { recursive: true });
    for (const { name, xml } of FILES) {
        await writeFile(path.join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
    }
    return config;
};

const referToRules = (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    for (const { attribute, name } of FILES) application.$[attribute] = `@xml/${name}`;
    return config;
};

/** Puts the diner's saves, ticks and follows in Android's backups. */
module.exports = (config) => withAndroidManifest(withDangerousMod(config, ["android", writeRules]), referToRules);
