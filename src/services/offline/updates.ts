import { Workbox } from 'workbox-window';
import { AppError } from '@/utils/errors';

/** Saving an edit takes far less than this. */
const SAVING_MS = 3000;
const POLL_MS = 100;

/** Whatever would be lost by leaving the page objects to this event, and unsaved edits start to save. */
const mayLeave = () => dispatchEvent(new Event('beforeunload', { cancelable: true }));

async function update(worker: Workbox): Promise<void> {
  for (const until = Date.now() + SAVING_MS; !mayLeave();) {
    if (Date.now() > until) throw new AppError('browser.errors.updateBusy');
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
  if (!(await worker.messageSW({ type: 'take over' }))) throw new AppError('browser.errors.updateOtherTabs');
}

/**
 * Has the whole app kept for use offline. A new version downloads beside the one that runs. It takes over by
 * itself only while the page is untouched; after that, `offer` gets the function that switches to it.
 */
export async function installApp(offer: (update: () => Promise<void>) => void): Promise<void> {
  if (!('serviceWorker' in navigator)) return;
  if (__DEV__) return void (await (await navigator.serviceWorker.getRegistration())?.unregister());

  const worker = new Workbox('/service-worker.js');
  const offerUpdate = () => offer(() => update(worker));
  worker.addEventListener('waiting', () => {
    if ((navigator.userActivation as UserActivation | undefined)?.hasBeenActive ?? true) offerUpdate();
    else update(worker).catch(offerUpdate);
  });
  let replacesOne = navigator.serviceWorker.controller !== null;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    if (replacesOne) location.reload();
    replacesOne = true;
  });

  const registration = await worker.register();
  // An installed app can stay open for weeks.
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) return;
    if (registration?.waiting) offerUpdate();
    else registration?.update().catch(() => undefined);
  });
}
