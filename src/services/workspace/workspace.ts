import type { Storage } from '../storage/types';

/** What the signed-in account has on this device. Services hang off it through `perWorkspace`. */
export interface Workspace extends Storage {
  accountId: string;
  /** A new UUID. */
  newId: () => string;
  /** Aborts when the account signs out: timers, uploads and listeners stop with it. */
  closed: AbortSignal;
}

/** Makes a service the first time that a workspace asks for it, and gives the same one after that. */
export function perWorkspace<T>(create: (workspace: Workspace) => T): (workspace: Workspace) => T {
  const made = new WeakMap<Workspace, T>();
  return (workspace) => {
    if (!made.has(workspace)) made.set(workspace, create(workspace));
    return made.get(workspace) as T;
  };
}
