import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { copyFileSync, existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const EXPO_CLI = require.resolve('expo/bin/cli');
/** Expo then calls no server, downloads no debugger and announces nothing on the network. */
export const EXPO_ENV = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const WEB_BUILD = resolve('.cache/web');

const INPUTS = [
  'src',
  'contract',
  'modules',
  'public/index.html',
  'index.web.ts',
  'app.config.ts',
  'tools/fonts',
  'package-lock.json',
];

export const filesUnder = (path: string): string[] =>
  statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesUnder(join(path, name))) : [path];

function inputsHash(): string {
  const hash = createHash('sha256');
  for (const file of INPUTS.filter(existsSync).flatMap(filesUnder)) {
    if (!/\.(test|corpus)\.|generated/.test(file)) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Skia's engine is served from our own origin. */
export const copyCanvasKit = (): void =>
  copyFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), 'public/canvaskit.wasm');

/** Exports the web app, unless it is already there for this source. */
export function buildWeb(): void {
  const [stamp, hash] = [`${WEB_BUILD}.hash`, inputsHash()];
  if (existsSync(WEB_BUILD) && existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;
  copyCanvasKit();
  const args = [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', WEB_BUILD];
  const { status, stdout } = spawnSync(process.execPath, args, {
    env: EXPO_ENV,
    stdio: ['ignore', 'pipe', 2],
  });
  if (status !== 0) throw new Error(`The web build failed.\n${stdout.toString()}`);
  writeFileSync(stamp, hash);
}
