import { z } from 'zod';
import type { TimedWord } from '@/captions/model';
import { learnPace, type Pace, type PaceSample, samplePace, USUAL_PACE } from '@/captions/speaking/pace';
import type { Project } from '@/types/project';
import { logFailure } from '@/utils/log';
import { createStore } from '@/utils/store';
import { projectsOf } from '../projects/projects';
import { createSingleRecord } from '../storage/singleRecord';
import { perWorkspace } from '../workspace/workspace';
import { ownTranscripts } from './transcripts';

const PROJECTS_HEARD = 5;
/** Enough to know a pace, and it keeps one long video from outweighing the rest. */
const WORDS_HEARD = 1500;

/** The aligner gives a level only to a word that it found in the audio. Any other time is a guess or a file's. */
const wasHeard = ({ loudnessDb, unsure }: TimedWord) => Boolean(loudnessDb) && !unsure;

/** Videos added before `sinceMs` teach nothing, since the user reset their pace then. */
export const paceResetOf = perWorkspace((workspace) =>
  createSingleRecord(workspace, 'script-pace', { schema: z.object({ sinceMs: z.number() }) }, { sinceMs: 0 }),
);

/** The user's pace, from their latest transcripts. It never leaves the device except as a word count. */
export const paceOf = perWorkspace((workspace) => {
  const projects = projectsOf(workspace);
  const lastReset = paceResetOf(workspace);
  const pace = createStore(USUAL_PACE);
  let known = new Map<string, PaceSample>();

  async function sampleOf(project: Project): Promise<[key: string, sample: PaceSample]> {
    const key = `${project.id}@${project.revision}`;
    if (known.has(key)) return [key, known.get(key)!];
    const captions = await projects
      .readCaptions(project.id)
      .catch((error) => logFailure('learn pace', error));
    const words = captions?.segments.flatMap((segment) => segment.words) ?? [];
    return [key, samplePace(words.slice(0, WORDS_HEARD), wasHeard)];
  }

  async function refresh(): Promise<Pace> {
    await Promise.all([projects.records.ready, lastReset.ready]);
    const spoken = ownTranscripts(projects.records.get().items.values()).filter(
      ({ video, voiceover, createdAt }) =>
        video.hasAudio && !voiceover && Date.parse(createdAt) > lastReset.get().sinceMs,
    );
    // Clips and duplicates share a recording, which counts once: by its first project.
    const latest = [...new Map(spoken.map((project) => [project.videoPath, project])).values()];
    const samples = new Map(await Promise.all(latest.slice(0, PROJECTS_HEARD).map(sampleOf)));
    if ([...samples.keys()].join() !== [...known.keys()].join()) pace.set(learnPace([...samples.values()]));
    known = samples;
    return pace.get();
  }

  return {
    get: pace.get,
    subscribe: pace.subscribe,
    refresh,
    /** Goes back to the usual pace, and learns only from the videos that come after. */
    async reset(): Promise<void> {
      await lastReset.update(() => ({ sinceMs: Date.now() }));
      await refresh();
    },
  };
});
