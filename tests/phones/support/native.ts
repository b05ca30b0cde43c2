// Import this first. It puts stand-ins where native code would be; the app and its adapters are the real ones.
import './datePicker';
import 'react-native-gesture-handler/jestSetup';
import { Platform } from 'react-native';

// Hermes has none of these.
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  delete Intl[name];
delete Array.prototype.toSorted;
for (const name of [
  'crypto',
  'MessageChannel',
  'CompressionStream',
  'DecompressionStream',
  'BroadcastChannel',
])
  delete globalThis[name];
// React Native's Blob can't be made from bytes.
globalThis.Blob = class {
  constructor() {
    throw new Error('A phone made a Blob');
  }
};

// React Native's signals have no `reason` and no `throwIfAborted`.
const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');
Object.assign(globalThis, { AbortController, AbortSignal });
require('expo/src/winter/AbortSignal').installAbortSignalPatch(AbortSignal);
globalThis.requestIdleCallback = require('node:timers').setImmediate;

// The preset says version 1000, and libraries choose their paths by it.
const [major, minor] = require('react-native/package.json').version.split('.').map(Number);
Platform.constants.reactNativeVersion = { major, minor, patch: 0 };

jest.mock(
  '../../../node_modules/expo-file-system/src/ExpoFileSystem',
  () => require('./disk').nativeFileSystem,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/react-native-skia', () => require('./skia'));
jest.mock('expo-camera', () => require('./camera'));
jest.mock('expo-video', () => require('./player'));
// It takes Node's Buffer as a sign that the global decoder knows UTF-16. A phone has neither.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return library;
});
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  useAudioPlayer: () => ({ play() {}, pause() {}, seekTo: async () => {} }),
  useAudioPlayerStatus: () => ({ playing: false, currentTime: 0, duration: 0 }),
}));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (path) => ({
      downloadAsync: async () => ({ localUri: require('node:url').pathToFileURL(path).href }),
    }),
  },
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('axios', () => jest.requireActual('../../../node_modules/axios/dist/node/axios.cjs'));

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () =>
  require('./uiThread').checking(
    { __esModule: true, ...jest.requireActual('react-native-reanimated'), scrollTo: jest.fn() },
    [
      'useAnimatedProps',
      'useAnimatedReaction',
      'useAnimatedScrollHandler',
      'useAnimatedStyle',
      'useDerivedValue',
      'useFrameCallback',
    ],
  ),
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(80),
  };
});

jest.mock('expo-secure-store', () => {
  const kept = new Map();
  const checked = (key) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
    return key;
  };
  return {
    getItemAsync: async (key) => kept.get(checked(key)) ?? null,
    setItemAsync: async (key, value) => void kept.set(checked(key), value),
    deleteItemAsync: async (key) => void kept.delete(checked(key)),
  };
});

// Desktop FFmpeg has no phone encoder, so exports take the way of a phone whose chip refuses.
jest.mock('@modules/ffmpeg', () => {
  const { start } = require('../../../tools/ffmpeg/desktopRunner').desktopRunner();
  return {
    startSession(program, args, onProgress) {
      const scans = /-(count|show)_(frames|packets)|[ :](packet|frame)=/.test(args.join(' '));
      if (program === 'ffprobe' && scans && !args.includes('-read_intervals')) {
        console.error("A phone can't cancel FFprobe, so it must not read a whole file");
      }
      return start(program, args, onProgress);
    },
    excludeFromBackup: jest.fn(),
    beginBackgroundTime: jest.fn(async () => 1),
    endBackgroundTime: jest.fn(async () => {}),
    continuedWork: { begin: jest.fn(), report: jest.fn(), end: jest.fn() },
  };
});

jest.mock('react-native-background-actions', () => ({
  start: jest.fn(async (task) => void task()),
  updateNotification: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  Asset: { create: jest.fn() },
}));
jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(),
  getSharedPayloads: jest.fn(() => []),
  getResolvedSharedPayloadsAsync: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));
