const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications adds the push entitlement, which local reminders do not need. Mods run in
 * reverse order, so this must be listed before it in app.json.
 */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
