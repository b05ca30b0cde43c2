import type { ExpoConfig } from 'expo/config';

const GROUND = '#0B1A1F';
const APP_ID = process.env.APP_ID ?? 'lk.captionstudio.app';

/** Google's iOS sign-in returns to the client id written backwards. */
const googleIosScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');

const config: ExpoConfig = {
  name: 'Caption Studio',
  slug: 'video-captioning-studio',
  version: '1.0.0',
  scheme: ['captionstudio', ...(googleIosScheme ? [googleIosScheme] : [])],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: './src/assets/images/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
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
    // FFmpeg's Android binaries are arm64 only.
    ['expo-build-properties', { android: { buildArchs: ['arm64-v8a'] } }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose videos to caption, and photos for the image tools.',
        cameraPermission: false,
        microphonePermission: false,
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
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-sharing',
      {
        android: { enabled: true, singleShareMimeTypes: ['video/*'], multipleShareMimeTypes: ['video/*'] },
        ios: { enabled: true, activationRule: { supportsMovieWithMaxCount: 20 } },
      },
    ],
    ['expo-notifications', { icon: './src/assets/images/adaptive-icon.png', color: '#14B8A6' }],
    ['expo-localization', { supportedLocales: ['en', 'si'] }],
    './plugins/withForegroundService',
    './plugins/withLargerStorage',
    'expo-background-task',
    'expo-video',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
