/** Whether the browser has not promised to keep the site's storage. Some WebKit browsers cannot be asked. */
export const mayBeCleared = async (): Promise<boolean> =>
  !(await (navigator.storage as StorageManager | undefined)?.persisted());
