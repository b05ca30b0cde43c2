import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expectIn, expo, SCRATCH, textUnder } from './expect';
import { prebuild } from './prebuild';

// All that can be proved of the phone builds without their SDKs: they bundle, prebuild and autolink.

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
      [
        '/control/',
        'studio-files-',
        '127.0.0.1:8787',
        ...(platform === 'ios' ? ['RNBackgroundActions', 'NitroModules'] : []),
      ],
    );
  }
}

function autolink() {
  const autolinking = join(require.resolve('expo/package.json'), '../bin/autolinking');
  const ask = (...args: string[]) =>
    execFileSync(process.execPath, [autolinking, ...args, '--json']).toString();
  for (const platform of ['android', 'ios']) {
    const linked =
      ask('resolve', '-p', platform === 'ios' ? 'apple' : platform) +
      ask('react-native-config', '-p', platform);
    const everywhere = ['modules/ffmpeg', 'react-native-skia', 'expo-video', 'expo-camera'];
    const androidOnly = ['react-native-background-actions', 'react-native-nitro-google-signin'];
    if (platform === 'android') expectIn('autolinking for android', linked, [...everywhere, ...androidOnly]);
    else expectIn('autolinking for ios', linked, everywhere, androidOnly);
  }
}

rmSync(SCRATCH, { recursive: true, force: true });
mkdirSync(SCRATCH, { recursive: true });
const named = process.argv.slice(2);
for (const step of [autolink, prebuild, bundle]) if (!named.length || named.includes(step.name)) step();
