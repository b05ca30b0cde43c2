import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { buildSync } from 'esbuild';
import { isHashedPath } from '../../server/web/webServer';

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
  'public',
  'service-worker',
  'index.web.ts',
  'app.config.ts',
  'metro.config.js',
  'tools/build',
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

/**
 * Expo puts what its lazy chunks share into one more script of the page. Sign-in needs none of it, so the page
 * only names it, and `src/navigation/loading.web.ts` fetches it with the rest.
 */
function postponeSharedCode() {
  const page = join(WEB_BUILD, 'index.html');
  const script = /<script src="([^"]*\/__common[^"]*)" defer><\/script>/;
  writeFileSync(page, readFileSync(page, 'utf8').replace(script, '<meta name="shared-code" content="$1">'));
}

/** Bundles the service worker with the list of every file that the app can ask for. */
function buildServiceWorker(hash: string) {
  const files = filesUnder(WEB_BUILD)
    .map((file) => `/${relative(WEB_BUILD, file).replaceAll('\\', '/')}`)
    .filter((url) => !['/metadata.json', '/settings.json'].includes(url))
    .map((url) => ({ url, revision: isHashedPath(url) ? null : hash }));
  buildSync({
    entryPoints: ['service-worker/main.ts'],
    outfile: join(WEB_BUILD, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files) },
    logLevel: 'warning',
  });
}

/** Exports the web app, unless it is already there for this source. */
export function buildWeb(): void {
  const [stamp, hash] = [`${WEB_BUILD}.hash`, inputsHash()];
  if (existsSync(WEB_BUILD) && existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;
  const args = [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', WEB_BUILD];
  const { status, stdout } = spawnSync(process.execPath, args, {
    env: EXPO_ENV,
    stdio: ['ignore', 'pipe', 2],
  });
  if (status !== 0) throw new Error(`The web build failed.\n${stdout.toString()}`);
  postponeSharedCode();
  buildServiceWorker(hash);
  writeFileSync(stamp, hash);
}
