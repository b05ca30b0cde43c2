const { withAppDelegate } = require('expo/config-plugins');
const insertCode = require('./insertCode');

const code = `    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
    }`;

/**
 * With scenes, Expo starts JavaScript only when one connects, and a background wake connects none: the queue's
 * recovery would never run. This starts it a moment after any launch, which does nothing if a scene already has.
 */
module.exports = function withBackgroundLaunch(config) {
  return withAppDelegate(config, (result) =>
    insertCode(result, { tag: 'background-launch', anchor: /reactNativeFactory = factory/, code }),
  );
};
