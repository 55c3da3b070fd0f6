const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * Keeps Android from recreating the activity when the system text size changes. expo-speech
 * shuts its engine down with the activity and does not start it again.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withLiveFontScale(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const handledChanges = new Set([
      ...attributes["android:configChanges"].split("|"),
      "fontScale",
    ]);
    attributes["android:configChanges"] = [...handledChanges].join("|");
    return modConfig;
  });
};
