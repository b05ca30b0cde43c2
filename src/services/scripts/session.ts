import { createStore } from '@/utils/store';
import { perWorkspace, type Workspace } from '../workspace/workspace';
import { sameDraft } from './draft';
import { libraryOf } from './library';
import type { Draft } from './model';

const SAVE_AFTER_MS = 300;
const UNDO_STEPS = 50;
/** Typing in one field makes one undo step until it rests this long. */
const TYPING_REST_MS = 1500;

export interface SessionState {
  draft: Draft;
  canUndo: boolean;
  canRedo: boolean;
  /** Why the latest text is not stored. It stays in memory, and the next change or `flush` tries again. */
  saveError: unknown;
}

async function openSession(workspace: Workspace, id: string) {
  const library = libraryOf(workspace);
  const { brief, ...stored } = await library.read(id);
  let saved = stored;
  let past: Draft[] = [];
  let future: Draft[] = [];
  let lastEdit: { group?: string; at: number } = { at: 0 };
  let timer: ReturnType<typeof setTimeout> | undefined;
  const state = createStore<SessionState>({
    draft: saved.draft,
    canUndo: false,
    canRedo: false,
    saveError: null,
  });
  const inTurn = (work: () => Promise<void>) => workspace.withLock(`script-session:${id}`, work);

  const flush = () =>
    inTurn(async () => {
      clearTimeout(timer);
      const { draft } = state.get();
      let saveError: unknown = null;
      try {
        if (draft !== saved.draft) saved = { draft, revision: await library.save(id, draft, saved.revision) };
      } catch (error) {
        saveError = error;
      }
      if (saveError !== state.get().saveError) state.set({ ...state.get(), saveError });
    });

  function show(draft: Draft, group?: string) {
    lastEdit = { group, at: Date.now() };
    state.set({ ...state.get(), draft, canUndo: past.length > 0, canRedo: future.length > 0 });
    clearTimeout(timer);
    timer = setTimeout(() => void flush(), SAVE_AFTER_MS);
  }

  function edit(change: (draft: Draft) => Draft, { group }: { group?: string } = {}) {
    const before = state.get().draft;
    const after = change(before);
    if (after === before) return;
    const continues =
      group !== undefined && group === lastEdit.group && Date.now() - lastEdit.at < TYPING_REST_MS;
    if (!continues) past = [...past, before].slice(-UNDO_STEPS);
    future = [];
    show(after, group);
  }

  function step(from: Draft[], to: Draft[]) {
    const draft = from.pop();
    if (!draft) return;
    to.push(state.get().draft);
    show(draft);
  }

  /** Takes up what another tab saved, unless there is unsaved text here. */
  const follow = () =>
    inTurn(async () => {
      const revision = library.summaries.get().items.get(id)?.revision ?? 0;
      if (revision <= saved.revision) return;
      const theirs = await library.read(id).catch(() => null);
      if (!theirs || state.get().draft !== saved.draft) return;
      saved = theirs;
      edit(() => theirs.draft);
    });
  const unsubscribe = library.summaries.subscribe(() => void follow());
  workspace.closed.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(timer);
  });

  /** Stores the present text as a version, unless the newest version already holds it. */
  async function keep(reason: 'beforeRewrite' | 'beforeRestore') {
    const { draft } = state.get();
    const newest = (await library.readVersions(id)).at(-1);
    if (!newest || !sameDraft(newest.draft, draft)) await library.addVersion(id, { reason, draft });
  }

  return {
    id,
    brief,
    get: state.get,
    subscribe: state.subscribe,
    edit,
    undo: () => step(past, future),
    redo: () => step(future, past),
    flush,
    keep,
    async restore(draft: Draft) {
      await keep('beforeRestore');
      edit(() => draft);
    },
  };
}
export type ScriptSession = Awaited<ReturnType<typeof openSession>>;

/** Opens a script for editing. Every screen gets the same session, so undo outlives leaving the editor. */
export const scriptSessionsOf = perWorkspace((workspace) => {
  const sessions = new Map<string, Promise<ScriptSession>>();
  return (id: string): Promise<ScriptSession> => {
    const session = sessions.get(id) ?? openSession(workspace, id);
    sessions.set(id, session);
    session.catch(() => sessions.delete(id));
    return session;
  };
});
