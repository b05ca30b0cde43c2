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

/** The page holds the user's key, so it may run only its own code and connect only to our backend and Google. */
export function contentPolicy({ apiUrl, geminiUrl = GOOGLE, localIssuer }: PageSettings): string {
  const servers = [apiUrl, geminiUrl, localIssuer].flatMap((url) => (url ? [new URL(url).origin] : []));
  return [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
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
    'content-security-policy': contentPolicy(settings),
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  };
  server.addHook('onRequest', async (request, reply) => {
    // Bundles and assets carry their hash in their names.
    const hashed = /^\/(_expo|assets)\//.test(request.url);
    reply.headers({
      ...headers,
      'cache-control': hashed ? 'public, max-age=31536000, immutable' : 'no-cache',
    });
  });
  server.get('/settings.json', () => settings);
  await server.register(fastifyStatic, { root, cacheControl: false, preCompressed: true });
  server.setNotFoundHandler((request, reply) =>
    request.headers.accept?.includes('text/html') ? reply.sendFile('index.html') : reply.code(404).send(),
  );
  return server;
}
