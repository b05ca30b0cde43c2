import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { EXPO_CLI, EXPO_ENV, filesUnder } from '../build/webBuild';

/** All that can be proved of the phone builds without their SDKs: they bundle, prebuild and autolink. */
const SCRATCH = resolve('.cache/phones');

const expo = (args: string[], cwd = '.') =>
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd,
    env: { ...EXPO_ENV, CI: '1' },
    stdio: ['ignore', 'pipe', 2],
  });

const textUnder = (folder: string, name: RegExp) =>
  filesUnder(join(SCRATCH, folder))
    .filter((file) => name.test(file))
    .map((file) => readFileSync(file, 'latin1'))
    .join('\n');

function expectIn(what: string, text: string, wanted: string[], unwanted: string[] = []) {
  for (const part of wanted) assert(text.includes(part), `${what} lacks ${part}`);
  for (const part of unwanted) assert(!text.includes(part), `${what} holds ${part}`);
  console.log(`ok: ${what}`);
}

function bundle() {
  // Hermes's compiler is published for x64 alone. Where it runs, it also proves that Hermes takes our syntax.
  const bytecode = process.arch === 'x64' || process.platform === 'darwin' ? [] : ['--no-bytecode'];
  expo(['export', '-p', 'android', '-p', 'ios', ...bytecode, '--output-dir', join(SCRATCH, 'bundles')]);
  for (const platform of ['android', 'ios']) {
    const code = textUnder(`bundles/_expo/static/js/${platform}`, /\.(hbc|js)$/);
    expectIn(
      `the ${platform} bundle`,
      code,
      ['setparams', 'generativelanguage.googleapis.com'],
      // Importing a module that iOS does not link would end the app as it starts.
      ['/control/', 'studio-files-', ...(platform === 'ios' ? ['RNBackgroundActions', 'NitroModules'] : [])],
    );
  }
}

/** In a copy, so that a contributor's own `android/` and `ios/` are left alone. */
function prebuild() {
  for (const path of ['package.json', 'app.config.ts', 'plugins', 'modules', 'src/assets/images']) {
    cpSync(path, join(SCRATCH, 'app', path), { recursive: true });
  }
  const template = join(require.resolve('expo/package.json'), '../template.tgz');
  expo(
    ['prebuild', '--no-install', ...(existsSync(template) ? ['--template', template] : [])],
    join(SCRATCH, 'app'),
  );
  expectIn('the Android manifest', textUnder('app/android/app/src/main', /AndroidManifest\.xml$/), [
    'android:allowBackup="false"',
    'FOREGROUND_SERVICE_DATA_SYNC',
    'android:foregroundServiceType="dataSync',
    'android.intent.action.SEND',
  ]);
  const manifest = textUnder('app/android/app/src/main', /AndroidManifest\.xml$/);
  const asked = [...manifest.matchAll(/<uses-permission [^>]*permission\.(\w+)"[^>]*>/g)]
    .filter(([tag]) => !tag.includes('tools:node="remove"'))
    .map(([, name]) => name);
  expectIn(
    `the Android permissions (${asked.join(', ')})`,
    asked.join(),
    [],
    ['CAMERA', 'RECORD_AUDIO', 'READ_MEDIA', 'ALERT'],
  );
  expectIn('the Gradle properties', textUnder('app/android', /gradle\.properties$/), [
    'reactNativeArchitectures=arm64-v8a\n',
    'AsyncStorage_db_size_in_MB=',
  ]);
  expectIn(
    'the iOS property lists',
    textUnder('app/ios', /Info\.plist$/),
    [
      'NSPhotoLibraryUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'BGTaskSchedulerPermittedIdentifiers',
      'NSExtensionActivationSupportsMovieWithMaxCount',
    ],
    ['NSMicrophoneUsageDescription', 'NSCameraUsageDescription'],
  );
}

function autolink() {
  const autolinking = join(require.resolve('expo/package.json'), '../bin/autolinking');
  const ask = (...args: string[]) =>
    execFileSync(process.execPath, [autolinking, ...args, '--json']).toString();
  for (const platform of ['android', 'ios']) {
    const linked =
      ask('resolve', '-p', platform === 'ios' ? 'apple' : platform) +
      ask('react-native-config', '-p', platform);
    const everywhere = ['modules/ffmpeg', 'react-native-skia', 'expo-video'];
    const androidOnly = ['react-native-background-actions', 'react-native-nitro-google-signin'];
    if (platform === 'android') expectIn('autolinking for android', linked, [...everywhere, ...androidOnly]);
    else expectIn('autolinking for ios', linked, everywhere, androidOnly);
  }
}

rmSync(SCRATCH, { recursive: true, force: true });
mkdirSync(SCRATCH, { recursive: true });
autolink();
prebuild();
bundle();
