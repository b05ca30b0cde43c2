const androidOnly = { platforms: { ios: null } };

// iOS signs in through the browser and has its own background time, so it builds none of these, nor Google's pods.
module.exports = {
  dependencies: {
    'react-native-background-actions': androidOnly,
    'react-native-nitro-google-signin': androidOnly,
    'react-native-nitro-modules': androidOnly,
  },
};
