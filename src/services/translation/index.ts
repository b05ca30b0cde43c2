import { z } from 'zod';
import { totalLength } from '@/captions/spans';
import {
  changeEntries,
  entryFor,
  isWanted,
  keyOf,
  type Passage,
  passagesOf,
  progressOf,
  TRACK_LANGUAGES,
  type TrackLanguage,
  trackOf,
} from '@/captions/tracks';
import { Cancelled } from '@/utils/errors';
import { googleOf } from '../google/google';
import { planOf } from '../plan/plan';
import { type CaptionSession, captionSessionsOf } from '../projects/captionSession';
import { glossaryFor } from '../kits';
import { projectsOf } from '../projects/projects';
import { createSingleRecord } from '../storage/singleRecord';
import { type TaskControls, tasksOf } from '../tasks';
import { perWorkspace, type Workspace } from '../workspace/workspace';
import { patientClient, type Wait } from './patience';
import { translateSentences } from './translate';

export type { TranslationStage } from './patience';

export const translationTask = (projectId: string, language: TrackLanguage): string =>
  `translate/${projectId}/${language}`;

const runSchema = z.object({ projectId: z.string(), language: z.enum(TRACK_LANGUAGES) });
export type Run = z.infer<typeof runSchema>;

/** A reply belongs to the words that were sent, and replaces only the wording that was there then. */
const identityOf = (passage: Passage) => [keyOf(passage), passage.source, passage.entry?.text].join('\n');

export function createTranslator(workspace: Workspace, wait?: Wait) {
  /** The translations that were begun and have not ended. All that they have done is in their projects. */
  const unfinished = createSingleRecord<Run[]>(workspace, 'translations', { schema: z.array(runSchema) }, []);
  const note = ({ projectId, language }: Run, running: boolean) =>
    unfinished.update((runs) => [
      ...runs.filter((run) => run.projectId !== projectId || run.language !== language),
      ...(running ? [{ projectId, language }] : []),
    ]);

  async function fill(
    session: CaptionSession,
    language: TrackLanguage,
    controls: TaskControls,
    only?: string,
  ) {
    const google = googleOf(workspace);
    const project = projectsOf(workspace).records.get().items.get(session.id);
    const [glossary] = await Promise.all([glossaryFor(workspace, project ?? {}), google.ready]);
    const { captions } = session.get();
    const track = trackOf(captions, language);
    if (!track?.agreed) throw new Cancelled();
    const passages = passagesOf(captions, track);
    const wanted = passages.flatMap((passage, at) =>
      passage.source && (only ? keyOf(passage) === only : isWanted(passage)) ? at : [],
    );
    const done: Passage[] = [];

    async function keep(translations: ReadonlyMap<number, string>) {
      if (!trackOf(session.get().captions, language)) throw new Cancelled();
      const texts = new Map([...translations].map(([at, text]) => [identityOf(passages[at]!), text]));
      const entryOf = (passage: Passage) => {
        const text = texts.get(identityOf(passage));
        return text === undefined ? undefined : entryFor(passage, text);
      };
      session.edit((now) => changeEntries(now, language, entryOf), {
        group: translationTask(session.id, language),
      });
      done.push(...[...translations.keys()].map((at) => passages[at]!));
      await session.flush();
      // A reply that can't be stored would have to be asked for again.
      if (session.get().saveError) throw session.get().saveError;
    }

    try {
      await translateSentences(patientClient(google.client(), controls, wait), {
        ...controls,
        sentences: passages.map(({ source }) => source),
        wanted,
        target: { id: language, formal: track.formal, glossary },
        keep,
      });
    } finally {
      if (done.length > 0) void planOf(workspace).recordUsage('script', Math.ceil(totalLength(done) / 1000));
    }
  }

  /**
   * Translates what a track lacks and refreshes what is stale, leaving the user's own wording. With `only`, it
   * translates the passage of that key, whoever worded it. Gives what is still left to do.
   */
  const translate = (run: Run, only?: string) =>
    tasksOf(workspace).run(translationTask(run.projectId, run.language), (controls) =>
      // One at a time, so that a second tab finds the work done and three languages stay within the rate limit.
      workspace.withLock(`translate:${run.projectId}`, async () => {
        const session = await captionSessionsOf(workspace).open(run.projectId);
        const release = session.subscribe(() => undefined);
        try {
          await session.flush();
          await fill(session, run.language, controls, only);
          const { captions } = session.get();
          return progressOf(captions, trackOf(captions, run.language) ?? { entries: [] });
        } finally {
          release();
        }
      }),
    );

  async function start(run: Run) {
    const noted = note(run, true);
    try {
      return (await Promise.all([translate(run), noted]))[0];
    } finally {
      // Signing out stops the work, and signing in again carries it on.
      const goesOn = tasksOf(workspace).get().has(translationTask(run.projectId, run.language));
      if (!workspace.closed.aborted && !goesOn) await note(run, false);
    }
  }

  return {
    start,
    translateAgain: translate,
    /** The translations that a kill cut short, for `start` to carry on. */
    async interrupted(): Promise<Run[]> {
      const { records } = projectsOf(workspace);
      await Promise.all([unfinished.ready, records.ready]);
      const exists = ({ projectId }: Run) => records.get().items.has(projectId);
      if (!unfinished.get().every(exists)) await unfinished.update((runs) => runs.filter(exists));
      const running = tasksOf(workspace).get();
      return unfinished.get().filter((run) => !running.has(translationTask(run.projectId, run.language)));
    },
  };
}

export const translatorOf = perWorkspace((workspace) => createTranslator(workspace));
