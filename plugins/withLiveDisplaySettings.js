const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * Keeps Android from recreating the activity when text size, display size or bold text changes.
 * expo-speech shuts its engine down with the activity and does not start it again.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withLiveDisplaySettings(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const handledChanges = new Set([
      ...attributes["android:configChanges"].split("|"),
      "fontScale",
      "density",
      "fontWeightAdjustment",
    ]);
    attributes["android:configChanges"] = [...handledChanges].join("|");
    return modConfig;
  });
};
