import { type History, record, redo, startHistory, undo } from '@/captions/history';
import { logFailure } from '@/utils/log';
import { createMutex } from '@/utils/mutex';
import { createStore, type Store } from '@/utils/store';
import { isDamage } from './format';

export interface EditStatus {
  canUndo: boolean;
  canRedo: boolean;
  /** Why the last autosave failed. The edits are still here, and saving is tried again. */
  saveError?: unknown;
  /** The stored document was damaged: what it began again from, until the user has read the notice. */
  recovered?: Recovery<unknown>['from'];
}

export interface Recovery<T> {
  value: T;
  from: 'copy' | 'nothing';
}

/** A stored document while screens edit it, with undo and autosave. The document is at `Key` in the state. */
export interface EditSession<Key extends string, T> extends Store<EditStatus & Record<Key, T>> {
  /** The document's id. */
  id: string;
  /** Edits that follow each other with the same `group` make one undo step. */
  edit: (change: (value: T) => T, options?: { group?: string }) => void;
  /** Changes the present without an undo step, as late alignment does. */
  amend: (change: (value: T) => T) => void;
  undo: () => void;
  redo: () => void;
  /** Saves now. A failure shows in `saveError`. */
  flush: () => Promise<void>;
  isSaved: () => boolean;
  dismissRecovery: () => void;
}

export interface DocumentSource<Key extends string, T> {
  key: Key;
  /** The small records that count each document's saves. */
  records: Store<{ items: ReadonlyMap<string, { revision: number }> }> & { ready: Promise<void> };
  read(id: string): Promise<T>;
  /** The best that is left of a document that `read` found damaged. */
  recover(id: string): Promise<Recovery<T>>;
  /** Gives the new revision, or undefined when the document has been deleted. */
  save(id: string, value: T, basedOn: number | undefined): Promise<number | undefined>;
}

const AUTOSAVE_MS = 400;
const RETRY_MS = 5000;
const KEPT_SESSIONS = 3;

async function openSession<Key extends string, T>(
  source: DocumentSource<Key, T>,
  id: string,
  closed: AbortSignal,
) {
  const storedRevision = () => source.records.get().items.get(id)?.revision;
  let recovered: EditStatus['recovered'];
  const stateOf = ({ past, present, future }: History<T>, saveError?: unknown) =>
    ({
      [source.key]: present,
      canUndo: past.length > 0,
      canRedo: future.length > 0,
      saveError,
      recovered,
    }) as EditStatus & Record<Key, T>;

  await source.records.ready;
  let revision = storedRevision();
  /** Undefined while storage holds nothing readable. */
  let saved: T | undefined;
  let history: History<T>;
  try {
    history = startHistory((saved = await source.read(id)));
  } catch (error) {
    if (!isDamage(error)) throw error;
    const recovery = await source.recover(id);
    history = startHistory(recovery.value);
    recovered = recovery.from;
  }
  let timer: ReturnType<typeof setTimeout> | undefined;
  let watchers = 0;
  const state = createStore(stateOf(history));
  const inTurn = createMutex();
  const isSaved = () => history.present === saved;

  function saveIn(ms: number) {
    clearTimeout(timer);
    timer = setTimeout(() => void flush(), ms);
  }

  function move(next: History<T>) {
    if (next === history) return;
    history = next;
    state.set(stateOf(history, state.get().saveError));
    if (!isSaved()) saveIn(AUTOSAVE_MS);
  }

  const flush = () =>
    inTurn('storage', async () => {
      clearTimeout(timer);
      const value = history.present;
      try {
        if (value !== saved) revision = await source.save(id, value, revision);
        saved = value;
        if (state.get().saveError) state.set(stateOf(history));
        // An undo during the save can bring back what was stored before it.
        if (!isSaved()) saveIn(AUTOSAVE_MS);
      } catch (saveError) {
        state.set(stateOf(history, saveError));
        if (!closed.aborted) saveIn(RETRY_MS);
      }
    });

  /** What something else saved, such as the queue or another tab, arrives as an edit, so Undo brings back what was here. */
  const follow = () =>
    inTurn('storage', async () => {
      const stored = storedRevision();
      if (stored === revision || stored === undefined) return;
      try {
        const theirs = await source.read(id);
        // Undo must not take a first transcription back to nothing.
        const isFirst = revision === 0 && isSaved();
        saved = theirs;
        move(isFirst ? startHistory(theirs) : record(history, theirs));
      } catch (error) {
        if (!isDamage(error)) throw error;
        // What is here is the best copy left.
        saved = undefined;
        saveIn(AUTOSAVE_MS);
      }
      revision = stored;
    });
  const close = source.records.subscribe(() => void follow().catch((error) => logFailure('follow', error)));

  const session: EditSession<Key, T> = {
    id,
    get: state.get,
    subscribe(listener) {
      const unsubscribe = state.subscribe(listener);
      watchers++;
      return () => {
        watchers--;
        unsubscribe();
      };
    },
    edit: (change, options) => move(record(history, change(history.present), options?.group)),
    amend(change) {
      const present = change(history.present);
      if (present !== history.present) move({ ...history, present });
    },
    undo: () => move(undo(history)),
    redo: () => move(redo(history)),
    flush,
    isSaved,
    dismissRecovery() {
      recovered = undefined;
      state.set({ ...state.get(), recovered });
    },
  };
  if (recovered) await flush();
  return { session, follow, close, isIdle: () => watchers === 0 && isSaved() };
}

/** Screens share one session per document. The last few stay open, so Undo survives leaving a screen. */
export function createEditSessions<Key extends string, T>(
  source: DocumentSource<Key, T>,
  closed: AbortSignal,
) {
  const open = new Map<string, Awaited<ReturnType<typeof openSession<Key, T>>>>();
  const inTurn = createMutex();
  const sessions = () => [...open.values()].map(({ session }) => session);
  const flush = async () => void (await Promise.all(sessions().map((session) => session.flush())));
  closed.addEventListener('abort', () => void flush());

  return {
    open: (id: string): Promise<EditSession<Key, T>> =>
      inTurn(id, async () => {
        const entry = open.get(id) ?? (await openSession(source, id, closed));
        await entry.follow();
        open.delete(id);
        for (const [otherId, other] of open) {
          if (open.size < KEPT_SESSIONS || !other.isIdle()) continue;
          other.close();
          open.delete(otherId);
        }
        open.set(id, entry);
        return entry.session;
      }),
    flush,
    allSaved: () => sessions().every((session) => session.isSaved()),
  };
}
