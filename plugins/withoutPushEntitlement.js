const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the APNs entitlement that expo-notifications adds. The app's notifications are local. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, entitlementsConfig => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
