const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications adds the push entitlement, but every alert is a local notification. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** expo-task-manager adds the "fetch" mode, but its only task here receives locations. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

/** List this plugin first in app.json: mods run in the reverse order of their plugins. */
module.exports = function withoutUnusedCapabilities(config) {
  return withoutBackgroundFetch(withoutPushEntitlement(config));
};
