import { AppError, isCancelled, throwIfCancelled } from '@/utils/errors';
import { googleOf } from '../google/google';
import { kitsOf } from '../kits';
import { planOf } from '../plan/plan';
import { settingsOf } from '../settings/settings';
import { tasksOf } from '../tasks';
import { perWorkspace } from '../workspace/workspace';
import { voiceProblems } from './brief';
import { findPart, sameDraft } from './draft';
import { changePart } from './edits';
import { libraryOf, type NewVersion } from './library';
import type { Brief, Draft } from './model';
import { voiceOf } from './preferences';
import type { ScriptSession } from './session';
import { paceOf } from './pace';
import { askGoogle } from './writing/ask';
import type { Change } from './writing/requests';
import {
  type WritingContext,
  rewritePart,
  rewriteScript,
  type WriteOptions,
  writeScript,
} from './writing/writer';

/** The rewrite under way in a script. Its stage is the id of the part that it changes, if only one. */
export const rewriteTask = (scriptId: string): string => `rewrite/${scriptId}`;

/** `late`: the user changed that text meanwhile, so the reply is kept as a version and nothing is replaced. */
export type RewriteOutcome = { late: false } | { late: true; use: () => Promise<void> };

/** Joins the writer to the user's key, voice, pace and library. */
export const studioOf = perWorkspace((workspace) => {
  const library = libraryOf(workspace);

  async function contextFor(brief: Brief): Promise<WritingContext> {
    const [voice, settings, google] = [voiceOf(workspace), settingsOf(workspace), googleOf(workspace)];
    const [pace] = await Promise.all([
      paceOf(workspace).refresh(),
      voice.ready,
      kitsOf(workspace).records.ready,
      settings.ready,
      google.ready,
    ]);
    const chosen = kitsOf(workspace).find(brief.kitId)?.voice ?? voice.get();
    if (Object.keys(voiceProblems(chosen)).length) throw new AppError('scripts.errors.longVoice');
    const glossary = [chosen.glossary, ...settings.get().glossary].join('\n');
    const ask = askGoogle(google.client());
    return { brief, pace, voice: { ...chosen, glossary }, ask, newId: workspace.newId };
  }

  const recordUse = ({ seconds }: Draft) => void planOf(workspace).recordUsage('script', seconds);

  /** What a reply would change, and whether the text that it replaces is still as it was sent. */
  async function propose(session: ScriptSession, partId: string | null, change: Change, signal: AbortSignal) {
    const sent = session.get().draft;
    const context = await contextFor(await library.readBrief(session.id));
    const part = partId === null ? undefined : findPart(sent, partId);
    if (!part) {
      const first = (await library.readVersions(session.id)).find(({ reason }) => reason === 'first')?.draft;
      const draft = await rewriteScript(context, sent, change, { signal, first });
      return { sent, apply: () => draft, isCurrent: (now: Draft) => sameDraft(now, sent) };
    }
    const fields = await rewritePart(context, sent, part, change, { signal });
    return {
      sent,
      apply: (now: Draft) => changePart(findPart(now, part.id) ? now : sent, part.id, fields),
      isCurrent: (now: Draft) => {
        const current = findPart(now, part.id);
        return current?.spoken === part.spoken && current.shot === part.shot;
      },
    };
  }

  return {
    /** Writes and stores a script. Cancelling during its repair keeps the first draft. */
    async write(brief: Brief, options: WriteOptions = {}): Promise<{ id: string; repairError?: unknown }> {
      const { draft, other, repairError } = await writeScript(await contextFor(brief), options);
      const versions: NewVersion[] = [{ reason: 'first', draft }];
      if (other) versions.push({ reason: 'otherDraft', draft: other });
      const id = await library.create(brief, draft, versions);
      recordUse(draft);
      return { id, repairError: isCancelled(repairError) ? undefined : repairError };
    },

    /** Rewrites one part, or all for a null `partId`. It replaces any rewrite under way in that script. */
    rewrite: (session: ScriptSession, partId: string | null, change: Change) =>
      tasksOf(workspace).run(
        rewriteTask(session.id),
        async ({ signal, onStage }): Promise<RewriteOutcome> => {
          if (partId !== null) onStage(partId);
          // A watched session stays open, so the reply still meets the latest text if the user comes back.
          const release = session.subscribe(() => undefined);
          try {
            const { sent, apply, isCurrent } = await propose(session, partId, change, signal);
            throwIfCancelled(signal);
            recordUse(sent);
            if (isCurrent(session.get().draft)) await session.keep('beforeRewrite');
            // Storing the version took time, in which the user may have typed.
            if (isCurrent(session.get().draft)) {
              session.edit(apply);
              return { late: false };
            }
            await library.addVersion(session.id, { reason: 'lateReply', draft: apply(session.get().draft) });
            return { late: true, use: () => session.restore(apply(session.get().draft)) };
          } finally {
            release();
          }
        },
      ),
  };
});
