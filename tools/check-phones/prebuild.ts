import { cpSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import { expectIn, expo, SCRATCH, textUnder } from './expect';

function checkAndroid() {
  const manifest = textUnder('app/android/app/src/main', /AndroidManifest\.xml$/);
  expectIn('the Android manifest', manifest, [
    'android:allowBackup="false"',
    'FOREGROUND_SERVICE_DATA_SYNC',
    'android:foregroundServiceType="dataSync',
    'android.intent.action.SEND',
  ]);
  const asked = [...manifest.matchAll(/<uses-permission [^>]*permission\.(\w+)"[^>]*>/g)]
    .filter(([tag]) => !tag.includes('tools:node="remove"'))
    .map(([, name]) => name)
    .join(', ');
  expectIn(`the Android permissions (${asked})`, asked, ['CAMERA', 'RECORD_AUDIO'], ['READ_MEDIA', 'ALERT']);
  expectIn('the Gradle properties', textUnder('app/android', /gradle\.properties$/), [
    'reactNativeArchitectures=arm64-v8a,armeabi-v7a\n',
    'AsyncStorage_db_size_in_MB=',
  ]);
  expectIn('the main activity', textUnder('app/android', /MainActivity\.kt$/), [
    /fun onCreate[^}]*LAUNCHED_FROM_HISTORY.*super\.onCreate/s,
  ]);
}

function checkIos() {
  expectIn('the iOS property lists', textUnder('app/ios', /Info\.plist$/), [
    'NSPhotoLibraryUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    /NSCameraUsageDescription<\/key>\s*<string>Film/,
    /NSMicrophoneUsageDescription<\/key>\s*<string>Record/,
    '<string>com.expo.modules.backgroundtask.processing</string>',
    '<string>example.studio.work.*</string>',
    '<string>EXExpoAppSceneDelegate</string>',
    '<string>example.apps.1</string>',
    'NSExtensionActivationSupportsMovieWithMaxCount',
    /MainTargetUrlScheme<\/key>\s*<string>captionstudio</,
  ]);
  expectIn(
    'the app delegate',
    textUnder('app/ios', /AppDelegate\.swift$/),
    ['ExpoReactNativeFactoryProvider', 'initializeReactHost'],
    ['startReactNative'],
  );
  expectIn(
    'the iOS entitlements',
    textUnder('app/ios', /\.entitlements$/),
    ['group.example.studio'],
    ['aps-environment'],
  );
}

/** In a copy, so that a contributor's own `android/` and `ios/` are left alone. */
export function prebuild() {
  for (const path of ['package.json', 'app.config.ts', 'plugins', 'modules', 'src/assets/images']) {
    cpSync(path, join(SCRATCH, 'app', path), { recursive: true });
  }
  const template = join(require.resolve('expo/package.json'), '../template.tgz');
  expo(
    ['prebuild', '--no-install', ...(existsSync(template) ? ['--template', template] : [])],
    join(SCRATCH, 'app'),
  );
  checkAndroid();
  checkIos();
}
