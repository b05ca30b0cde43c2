/**
 * Runs work under a Web Lock, which holds across a browser's tabs. Chromium refuses a request whose turn comes
 * while the page is paused, as it can be inside `window.open`, so one that never began is made again.
 */
export async function withTabLock<T>(name: string, mode: LockMode, work: () => Promise<T>): Promise<T> {
  for (;;) {
    let began = false;
    try {
      return await navigator.locks.request(`studio/${name}`, { mode }, () => {
        began = true;
        return work();
      });
    } catch (error) {
      // The refusals that the standard names are DOMExceptions, and asking again would not change them.
      if (began || error instanceof DOMException) throw error;
    }
  }
}
