import { createReadStream, createWriteStream, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Page } from '@playwright/test';
import { build } from 'esbuild';
import { isBundledFontId } from '@/captions/styles/fonts';
import { bundledFontPath } from '../skia/nodeRenderer';
import type { MediaCalls } from './page';

const ROOT = join(__dirname, '../..');
const TYPES: Record<string, string> = { js: 'text/javascript', wasm: 'application/wasm' };
const HEADERS = {
  // As strict about scripts as the app's own page.
  'content-security-policy': "script-src 'self' 'wasm-unsafe-eval'; worker-src 'self' blob:",
  // These two allow the shared memory that the benchmark's baseline needs.
  'cross-origin-opener-policy': 'same-origin',
  'cross-origin-embedder-policy': 'require-corp',
};

/** Serves a bare page that holds the browser's media engine and the caption renderer, for tests and benchmarks. */
export async function startMediaPage(sources = ROOT) {
  const folder = mkdtempSync(join(tmpdir(), 'media-page-'));
  await build({
    entryPoints: [join(sources, 'tools/media-page/page.ts')],
    outfile: join(folder, 'page.js'),
    bundle: true,
    resolveExtensions: ['.web.ts', '.web.js', '.ts', '.js'],
    external: ['fs', 'path', 'node:*', 'react-native', 'react-native/*'],
    define: { global: 'globalThis' },
    logLevel: 'error',
  });
  const files = new Map([
    ['/page.js', join(folder, 'page.js')],
    ['/canvaskit.wasm', join(ROOT, 'node_modules/canvaskit-wasm/bin/full/canvaskit.wasm')],
  ]);
  let saved = 0;

  const server = createServer((request, response) => {
    const url = request.url ?? '';
    const font = url.replace('/fonts/', '');
    const path = isBundledFontId(font) ? bundledFontPath(font) : files.get(url);
    response.writeHead(200, { ...HEADERS, 'content-type': TYPES[url.split('.').at(-1)!] ?? 'text/html' });
    if (url === '/save') {
      const target = join(folder, `saved-${saved++}`);
      void pipeline(request, createWriteStream(target)).then(() => response.end(target));
    } else if (path) createReadStream(path).pipe(response);
    else response.end('<!doctype html><meta charset="utf-8"><script src="/page.js"></script>');
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    /** Lets the page fetch a file, and gives its address. */
    serve(path: string, url = `/files/${files.size}`): string {
      files.set(url, path);
      return url;
    },
    close() {
      server.closeAllConnections();
      server.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
export type MediaPage = Awaited<ReturnType<typeof startMediaPage>>;

/** Runs one of the page's calls. An AppError comes back with its code and parameters in the message. */
export const callMedia = <Name extends keyof MediaCalls>(
  page: Page,
  name: Name,
  ...args: Parameters<MediaCalls[Name]>
) =>
  page.evaluate(
    ([name, args]) => {
      const { mediaCalls } = window as unknown as {
        mediaCalls: Record<string, (...args: unknown[]) => Promise<unknown>>;
      };
      return mediaCalls[name]!(...args).catch((error: Error & { params?: object }) => {
        throw new Error(`${error.message} ${JSON.stringify(error.params)} ${String(error.cause)}`);
      });
    },
    [name, args] as [string, unknown[]],
  ) as ReturnType<MediaCalls[Name]>;
