const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const PERMISSIONS = ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_DATA_SYNC', 'WAKE_LOCK'];

/** react-native-background-actions declares its service without the type that Android 14 requires. */
module.exports = function withForegroundService(config) {
  return withAndroidManifest(config, (result) => {
    const manifest = result.modResults;
    AndroidConfig.Permissions.ensurePermissions(
      manifest,
      PERMISSIONS.map((name) => `android.permission.${name}`),
    );
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE),
      {
        $: {
          'android:name': SERVICE,
          'android:foregroundServiceType': 'dataSync',
          'android:exported': 'false',
        },
      },
    ];
    return result;
  });
};
