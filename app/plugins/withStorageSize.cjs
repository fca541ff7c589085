const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// Android's AsyncStorage holds 6 MB unless told otherwise. A sync keeps the old catalogue until the new one is whole.
const MEGABYTES = "200";

module.exports = (config) =>
    withGradleProperties(config, (gradle) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradle.modResults,
            "AsyncStorage_db_size_in_MB",
            MEGABYTES,
        );
        return gradle;
    });
