import { createStore, promisifyRequest, update } from 'idb-keyval';

const KEY = 'files';
const inbox = createStore('studio-shared', 'inbox');

/** The service worker leaves what another app shared here, where it waits out a sign-in. Null marks a loss. */
export const leaveSharedFiles = (files: File[] | null): Promise<void> =>
  update<File[] | null>(KEY, (held) => files && [...(held ?? []), ...files], inbox);

/** Empties the inbox in one step, so that only one tab gets its files. */
export async function takeSharedFiles(): Promise<File[]> {
  const files = await inbox('readwrite', (store) => {
    const held = promisifyRequest(store.get(KEY) as IDBRequest<File[] | null | undefined>);
    store.delete(KEY);
    return held;
  });
  if (files === null) throw new Error('The shared files could not be kept.');
  return files ?? [];
}
