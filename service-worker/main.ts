import { clientsClaim } from 'workbox-core';
import { addRoute, matchPrecache, precache } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkFirst } from 'workbox-strategies';
import { leaveSharedFiles } from '@/services/offline/sharedFiles';

/** Filled in by `tools/build/webBuild.ts`. */
declare const APP_FILES: { url: string; revision: string | null }[];
/** TypeScript cannot hold a worker's types beside a page's, so these are the parts in use. */
declare const self: {
  clients: { matchAll(options: { type: 'window'; includeUncontrolled: boolean }): Promise<unknown[]> };
  skipWaiting(): Promise<void>;
  addEventListener(
    type: string,
    listener: (event: MessageEvent & { waitUntil(work: Promise<unknown>): void }) => void,
  ): void;
};

const SETTINGS = '/settings.json';
const POLICY = 'content-security-policy';
const cacheName = 'settings';
const freshSettings = new NetworkFirst({ cacheName, networkTimeoutSeconds: 1 });

precache(APP_FILES);
clientsClaim();
self.addEventListener('install', (event) =>
  event.waitUntil(caches.open(cacheName).then((cache) => cache.add(SETTINGS))),
);

// Each screen's address gets the kept page. A deployment's addresses can change without a new build, so they
// and the content policy that names them come from the server whenever it answers at once.
registerRoute(
  new NavigationRoute(async ({ event, request }) => {
    const [page, settings] = await Promise.all([
      matchPrecache('/index.html'),
      freshSettings.handle({ event: event as unknown, request: SETTINGS }).catch(() => undefined),
    ]);
    const policy = (settings?.ok ? settings : await caches.match(SETTINGS))?.headers.get(POLICY);
    // Metro, which sends no policy, may have taken the port over.
    if (!page || !policy) return fetch(request);
    const headers = new Headers(page.headers);
    headers.set(POLICY, policy);
    return new Response(page.body, { headers });
  }),
);
registerRoute(SETTINGS, new CacheFirst({ cacheName }));
addRoute();

// The manifest's share target. The videos go no further than this worker.
registerRoute(
  '/share',
  async ({ request }) => {
    await request
      .formData()
      .then((form) =>
        leaveSharedFiles(
          (form as unknown as FormData).getAll('media').filter((file) => file instanceof File),
        ),
      )
      .catch(() => leaveSharedFiles(null));
    return Response.redirect('/', 303);
  },
  'POST',
);

// Taking over deletes the old version's files, which another open tab may yet need.
self.addEventListener('message', (event) => {
  if ((event.data as { type?: string }).type !== 'take over') return;
  const answer = async () => {
    const alone = (await self.clients.matchAll({ type: 'window', includeUncontrolled: true })).length === 1;
    event.ports[0]?.postMessage(alone);
    if (alone) await self.skipWaiting();
  };
  event.waitUntil(answer());
});
