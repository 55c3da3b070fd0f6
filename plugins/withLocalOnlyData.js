const { withEntitlementsPlist, withGradleProperties } = require("expo/config-plugins");

const DATABASE_SIZE_PROPERTY = "AsyncStorage_db_size_in_MB";

/**
 * Removes the push entitlement, and raises Android's 6 MB cap on stored sessions.
 * Mods run in reverse order, so app.json lists this plugin before expo-notifications.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withLocalOnlyData(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
  return withGradleProperties(configWithoutPush, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter((item) => item.key !== DATABASE_SIZE_PROPERTY),
      { type: "property", key: DATABASE_SIZE_PROPERTY, value: "100" },
    ];
    return modConfig;
  });
};
