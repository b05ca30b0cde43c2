import type { ExpoConfig } from 'expo/config';

const GROUND = '#0B1A1F';
const APP_ID = process.env.APP_ID ?? 'lk.captionstudio.app';

/** Google's iOS sign-in returns to the client id written backwards. */
const googleIosScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');

/** Several plugins write these, and must agree. */
const RECORDING = {
  cameraPermission: 'Film yourself while you read your script.',
  microphonePermission: 'Record your voice while you read your script.',
};

const config: ExpoConfig = {
  name: 'Caption Studio',
  slug: 'video-captioning-studio',
  version: '1.0.0',
  // One string: iOS's share extension crashes on a list.
  scheme: 'captionstudio',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: './src/assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    scheme: googleIosScheme,
    supportsTablet: true,
    // The names that modules/ffmpeg/ios/ContinuedWork.swift gives its tasks.
    infoPlist: { BGTaskSchedulerPermittedIdentifiers: [`${APP_ID}.work.*`] },
  },
  android: {
    package: APP_ID,
    // Projects hold private footage.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './src/assets/images/adaptive-icon.png', backgroundColor: GROUND },
    // Libraries ask for these, but the system's picker shows the gallery without them.
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_MEDIA_VISUAL_USER_SELECTED'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './src/assets/images/mark.png' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './src/assets/images/mark.png', imageWidth: 128, backgroundColor: GROUND },
    ],
    [
      'expo-build-properties',
      {
        // FFmpegKit has no x86 binaries.
        android: { buildArchs: ['arm64-v8a', 'armeabi-v7a'] },
        // Built with Xcode 27, an app without scenes dies at launch: https://github.com/expo/expo/issues/46664
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-camera', { ...RECORDING, barcodeScannerEnabled: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose videos to caption, and photos for the image tools.',
        ...RECORDING,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: 'Choose videos to caption, and photos for the image tools.',
        savePhotosPermission: 'Save your captioned videos and images to your gallery.',
        granularPermissions: [],
      },
    ],
    ['expo-audio', { microphonePermission: RECORDING.microphonePermission, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-sharing',
      {
        android: {
          enabled: true,
          singleShareMimeTypes: ['video/*', 'audio/*'],
          multipleShareMimeTypes: ['video/*', 'audio/*'],
        },
        // iOS has no rule for sound, so a voice note counts as a file.
        ios: {
          enabled: true,
          activationRule: { supportsMovieWithMaxCount: 20, supportsFileWithMaxCount: 20 },
        },
      },
    ],
    // Plugins change a file in reverse order, so this one comes before the one that it undoes.
    './plugins/withoutPush',
    ['expo-notifications', { icon: './src/assets/images/adaptive-icon.png', color: '#14B8A6' }],
    ['expo-localization', { supportedLocales: ['en', 'si'] }],
    './plugins/withForegroundService',
    './plugins/withLargerStorage',
    './plugins/withBackgroundLaunch',
    './plugins/withShareTakenOnce',
    'expo-background-task',
    'expo-video',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
