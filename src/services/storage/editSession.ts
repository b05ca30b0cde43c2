import { type History, record, redo, startHistory, undo } from '@/captions/history';
import { logFailure } from '@/utils/log';
import { createMutex } from '@/utils/mutex';
import { createStore, type Store } from '@/utils/store';
import { createAutosave } from './autosave';
import { type DocumentSource, type Recovery, type Replacement, STALE } from './documentSource';
import { isDamage } from './format';
import { merge } from './merge';

export interface EditStatus {
  canUndo: boolean;
  canRedo: boolean;
  /** Why the last autosave failed. The edits are still here, and saving is tried again. */
  saveError?: unknown;
  /** The stored document was damaged: what it began again from, until the user has read the notice. */
  recovered?: Recovery<unknown>['from'];
}

export interface EditOptions {
  /** Edits that follow each other with the same group make one undo step. */
  group?: string;
  /** The edit replaces the user's work wholesale, so what was there is stored, to be restored after a restart. */
  replaces?: Replacement;
}

/** A stored document while screens edit it, with undo and autosave. The document is at `Key` in the state. */
export interface EditSession<Key extends string, T> extends Store<EditStatus & Record<Key, T>> {
  /** The document's id. */
  id: string;
  edit: (change: (value: T) => T, options?: EditOptions) => void;
  /** Changes the present without an undo step, as late alignment does. */
  amend: (change: (value: T) => T) => void;
  undo: () => void;
  redo: () => void;
  /** Saves now. A failure shows in `saveError`. */
  flush: () => Promise<void>;
  isSaved: () => boolean;
  dismissRecovery: () => void;
}

const KEPT_SESSIONS = 3;

async function openSession<Key extends string, T>(
  source: DocumentSource<Key, T>,
  id: string,
  closed: AbortSignal,
) {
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
  const listedRevision = () => source.records.get().items.get(id)?.revision;
  let revision = listedRevision();
  let basis = source.basisOf?.(id);
  /** What storage held at `revision`. Undefined while that is nothing readable. */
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
  let watchers = 0;
  const toKeep: [T, Replacement][] = [];
  const state = createStore(stateOf(history));
  const inTurn = createMutex();
  const autosave = createAutosave(() => void flush());
  const isSaved = () => history.present === saved && toKeep.length === 0;

  function move(next: History<T>) {
    if (next !== history) state.set(stateOf((history = next), state.get().saveError));
    if (!isSaved()) autosave.soon();
  }

  /** What the queue or another tab saved is joined with the edits here, and arrives as a step that Undo can take back. */
  async function catchUp(stored: number | undefined) {
    if (stored === revision || stored === undefined) return;
    const theirs: T | undefined = await source.read(id).catch((error: unknown) => {
      if (!isDamage(error)) throw error;
      return undefined;
    });
    revision = stored;
    if (theirs === undefined) {
      // What is here is the best copy left.
      saved = undefined;
      return autosave.soon();
    }
    const mine = history.present;
    const { value, conflict } = (source.merge ?? merge<T>)(saved ?? mine, mine, theirs);
    if (conflict) toKeep.push([theirs, 'otherTab']);
    saved = mine === saved ? value : theirs;
    // Undo must not take a first transcription back to nothing.
    const isFirst = source.isBlank?.(mine) && !source.isBlank(value);
    const isRebased = basis !== (basis = source.basisOf?.(id));
    move(isFirst || isRebased ? startHistory(value) : record(history, value));
  }

  async function save() {
    while (!isSaved()) {
      for (; toKeep[0]; toKeep.shift()) await source.keep?.(id, ...toKeep[0]);
      const value = history.present;
      const result = value === saved ? revision : await source.save(id, value, revision);
      if (result === STALE) {
        await catchUp((await source.records.read(id))?.revision);
        continue;
      }
      const before = saved;
      [saved, revision] = [value, result];
      if (before)
        await source.onSaved?.(id, before, value).catch((error) => logFailure('after a save', error));
      return;
    }
  }

  const flush = () =>
    inTurn('storage', async () => {
      autosave.cancel();
      try {
        await save();
        if (state.get().saveError) state.set(stateOf(history));
        // An undo during the save can bring back what was stored before it.
        if (!isSaved()) autosave.soon();
      } catch (saveError) {
        state.set(stateOf(history, saveError));
        if (!closed.aborted) autosave.retry();
      }
    });

  const follow = () => inTurn('storage', () => catchUp(listedRevision()));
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
    edit(change, { group, replaces } = {}) {
      const next = record(history, change(history.present), group);
      if (replaces && next !== history) toKeep.push([history.present, replaces]);
      move(next);
    },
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
