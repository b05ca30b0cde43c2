import { createEditSessions, type EditSession } from '../storage/editSession';
import { perWorkspace } from '../workspace/workspace';
import { sameDraft } from './draft';
import { libraryOf } from './library';
import type { Draft } from './model';

export interface ScriptSession extends EditSession<'draft', Draft> {
  /** Stores the present text as a version, unless a version already holds it. */
  keep: (reason: 'beforeRewrite' | 'beforeRestore') => Promise<void>;
  /** Replaces the text, after keeping it. */
  restore: (draft: Draft) => Promise<void>;
}

export const scriptSessionsOf = perWorkspace((workspace) => {
  const library = libraryOf(workspace);
  const sessions = createEditSessions(
    {
      key: 'draft',
      records: library.summaries,
      read: library.readDraft,
      recover: library.recoverDraft,
      save: library.save,
      keep: (id, draft) => library.addVersion(id, { reason: 'otherTab', draft }),
    },
    workspace.closed,
  );

  async function open(id: string): Promise<ScriptSession> {
    const session = await sessions.open(id);
    const keep: ScriptSession['keep'] = async (reason) => {
      const { draft } = session.get();
      const versions = await library.readVersions(id);
      // An older match could be pushed out by the versions that follow; the first never is.
      const held = [versions[0], versions.at(-1)].some(
        (version) => version && sameDraft(version.draft, draft),
      );
      if (!held) await library.addVersion(id, { reason, draft });
    };
    return {
      ...session,
      keep,
      async restore(draft) {
        await keep('beforeRestore');
        session.edit(() => draft);
      },
    };
  }

  return { ...sessions, open };
});
