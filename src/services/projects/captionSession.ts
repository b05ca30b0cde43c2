import { type History, record, redo, startHistory, undo } from '@/captions/history';
import type { Captions } from '@/captions/model';
import { DEFAULT_LOOK } from '@/captions/styles/presets';
import { createMutex } from '@/utils/mutex';
import { logFailure } from '@/utils/log';
import { createStore, type Store } from '@/utils/store';
import { perWorkspace } from '../workspace/workspace';
import { type Projects, projectsOf } from './projects';

export interface SessionState {
  captions: Captions;
  canUndo: boolean;
  canRedo: boolean;
  /** Why the last autosave failed. The edits are still here, and saving is tried again. */
  saveError?: unknown;
}

/** One project's captions while screens edit them, with undo and autosave. */
export interface CaptionSession extends Store<SessionState> {
  projectId: string;
  /** Edits that follow each other with the same `group` make one undo step. */
  edit: (change: (captions: Captions) => Captions, options?: { group?: string }) => void;
  /** Changes the present without an undo step, as late alignment does. */
  amend: (change: (captions: Captions) => Captions) => void;
  undo: () => void;
  redo: () => void;
  /** Saves now. A failure shows in `saveError`. */
  flush: () => Promise<void>;
  isSaved: () => boolean;
}

const AUTOSAVE_MS = 400;
const RETRY_MS = 5000;
const KEPT_SESSIONS = 3;
const NO_CAPTIONS: Captions = { segments: [], look: DEFAULT_LOOK, wordsPerCaption: null };

const stateOf = ({ past, present, future }: History<Captions>): SessionState => ({
  captions: present,
  canUndo: past.length > 0,
  canRedo: future.length > 0,
});

async function openSession(projects: Projects, projectId: string, closed: AbortSignal) {
  const storedRevision = () => projects.records.get().items.get(projectId)?.revision;
  const read = async () => (await projects.readCaptions(projectId)) ?? NO_CAPTIONS;

  await projects.records.ready;
  let revision = storedRevision();
  let saved = await read();
  let history = startHistory(saved);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let watchers = 0;
  const state = createStore(stateOf(history));
  const inTurn = createMutex();
  const isSaved = () => history.present === saved;

  function saveIn(ms: number) {
    clearTimeout(timer);
    timer = setTimeout(() => void flush(), ms);
  }

  function move(next: History<Captions>) {
    if (next === history) return;
    history = next;
    state.set({ ...stateOf(history), saveError: state.get().saveError });
    if (!isSaved()) saveIn(AUTOSAVE_MS);
  }

  const flush = () =>
    inTurn('storage', async () => {
      clearTimeout(timer);
      const captions = history.present;
      try {
        if (captions !== saved) revision = (await projects.saveCaptions(projectId, captions))?.revision;
        saved = captions;
        if (state.get().saveError) state.set(stateOf(history));
      } catch (saveError) {
        state.set({ ...stateOf(history), saveError });
        if (!closed.aborted) saveIn(RETRY_MS);
      }
    });

  /** Captions that the queue or another tab saved arrive as an edit, so Undo brings back what was here. */
  const follow = () =>
    inTurn('storage', async () => {
      const stored = storedRevision();
      if (stored === revision || stored === undefined) return;
      saved = await read();
      revision = stored;
      move(record(history, saved));
    });

  const stopFollowing = projects.records.subscribe(
    () => void follow().catch((error) => logFailure('follow', error)),
  );

  const session: CaptionSession = {
    projectId,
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
  };
  return { session, follow, close: stopFollowing, isIdle: () => watchers === 0 && isSaved() };
}

/** Screens share one session per project. The last few stay open, so Undo survives leaving a screen. */
export const captionSessionsOf = perWorkspace((workspace) => {
  const open = new Map<string, Awaited<ReturnType<typeof openSession>>>();
  const inTurn = createMutex();
  const sessions = () => [...open.values()].map(({ session }) => session);
  const flush = async () => void (await Promise.all(sessions().map((session) => session.flush())));
  workspace.closed.addEventListener('abort', () => void flush());

  return {
    open: (projectId: string): Promise<CaptionSession> =>
      inTurn(projectId, async () => {
        const entry =
          open.get(projectId) ?? (await openSession(projectsOf(workspace), projectId, workspace.closed));
        await entry.follow();
        open.delete(projectId);
        for (const [id, other] of open) {
          if (open.size < KEPT_SESSIONS || !other.isIdle()) continue;
          other.close();
          open.delete(id);
        }
        open.set(projectId, entry);
        return entry.session;
      }),
    flush,
    allSaved: () => sessions().every((session) => session.isSaved()),
  };
});
