import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

/** The addresses that the page reads from `/settings.json` before the app starts. */
export interface PageSettings {
  apiUrl: string;
  geminiUrl?: string;
  localIssuer?: string;
  googleWebClientId?: string;
}

const GOOGLE = 'https://generativelanguage.googleapis.com';

/** Bundles and assets carry their hash in their names. */
export const isHashedPath = (path: string): boolean => /^\/(_expo|assets)\//.test(path);

const hashesOfInlineScripts = (html: string) =>
  [...html.matchAll(/<script>(.*?)<\/script>/gs)].map(
    ([, code]) => `'sha256-${createHash('sha256').update(code!).digest('base64')}'`,
  );

/** The page holds the user's key, so it may run only its own code and connect only to our backend and Google. */
function contentPolicy({ apiUrl, geminiUrl = GOOGLE, localIssuer }: PageSettings, html: string): string {
  const servers = [apiUrl, geminiUrl, localIssuer].flatMap((url) => (url ? [new URL(url).origin] : []));
  return [
    "default-src 'self'",
    ["script-src 'self' 'wasm-unsafe-eval'", ...hashesOfInlineScripts(html)].join(' '),
    "worker-src 'self' blob:",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "font-src 'self' blob: data:",
    "media-src 'self' blob:",
    `connect-src 'self' blob: data: ${servers.join(' ')}`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Serves a web build. It stores and logs nothing. */
export async function createWebServer(root: string, settings: PageSettings) {
  const server = Fastify({ forceCloseConnections: true });
  const headers = {
    'content-security-policy': contentPolicy(settings, readFileSync(join(root, 'index.html'), 'utf8')),
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  };
  server.addHook('onRequest', async (request, reply) => {
    reply.headers({
      ...headers,
      'cache-control': isHashedPath(request.url) ? 'public, max-age=31536000, immutable' : 'no-cache',
    });
    // The service worker takes shared videos. Should the browser have lost it, the upload is cut off unread.
    if (request.method === 'POST') return reply.header('connection', 'close').redirect('/', 303);
  });
  server.get('/settings.json', () => settings);
  await server.register(fastifyStatic, { root, cacheControl: false, preCompressed: true });
  server.setNotFoundHandler((request, reply) =>
    request.headers.accept?.includes('text/html') ? reply.sendFile('index.html') : reply.code(404).send(),
  );
  return server;
}
