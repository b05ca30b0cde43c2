const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always asks for Push. Ours are all local, and the entitlement would need a capability. */
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, (result) => {
    delete result.modResults['aps-environment'];
    return result;
  });
};
