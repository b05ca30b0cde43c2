const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android's AsyncStorage refuses every write past 6 MB, for all accounts together, unless it is given more. */
module.exports = function withLargerStorage(config) {
  return withGradleProperties(config, (result) => {
    const others = result.modResults.filter(({ key }) => key !== KEY);
    result.modResults = [...others, { type: 'property', key: KEY, value: '512' }];
    return result;
  });
};
