import { textOf } from '@/captions/model';
import { learnPace, type Pace, type PaceSample, samplePace, USUAL_PACE } from '@/captions/speaking/pace';
import { INPUT_LIMITS } from '@/config/limits';
import type { Project } from '@/types/project';
import { AppError } from '@/utils/errors';
import { logFailure } from '@/utils/log';
import { createStore } from '@/utils/store';
import { projectsOf } from '../projects/projects';
import { perWorkspace, type Workspace } from '../workspace/workspace';
import type { Brief } from './model';

const PROJECTS_HEARD = 5;
/** Enough to know a pace, and it keeps one long video from outweighing the rest. */
const WORDS_HEARD = 1500;

/** The user's own captioned projects, newest first. */
export const ownTranscripts = (projects: Iterable<Project>): Project[] =>
  [...projects]
    .filter((project) => project.captioned && !project.sample)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

/** A transcript as material for a script. One past the limit on text is refused, never cut unseen. */
export async function readSource(
  workspace: Workspace,
  project: Project,
): Promise<NonNullable<Brief['source']>> {
  const captions = await projectsOf(workspace).readCaptions(project.id);
  const text = captions.segments.map(textOf).join(' ');
  const limit = INPUT_LIMITS.textCharacters;
  if (!text) throw new AppError('scripts.errors.emptyTranscript');
  if (text.length > limit) throw new AppError('scripts.errors.longTranscript', { n: text.length, limit });
  return { name: project.name, text };
}

/** The user's pace, from their latest transcripts. It never leaves the device except as a word count. */
export const paceOf = perWorkspace((workspace) => {
  const projects = projectsOf(workspace);
  const pace = createStore(USUAL_PACE);
  let heard = new Map<string, PaceSample>();

  async function hear(project: Project): Promise<[key: string, sample: PaceSample]> {
    const key = `${project.id}@${project.updatedAt}`;
    const known = heard.get(key);
    if (known) return [key, known];
    const captions = await projects
      .readCaptions(project.id)
      .catch((error) => logFailure('learn pace', error));
    const words = captions?.segments.flatMap((segment) => segment.words) ?? [];
    return [key, samplePace(words.slice(0, WORDS_HEARD))];
  }

  return {
    get: pace.get,
    subscribe: pace.subscribe,
    async refresh(): Promise<Pace> {
      await projects.records.ready;
      const latest = ownTranscripts(projects.records.get().items.values()).slice(0, PROJECTS_HEARD);
      const samples = new Map(await Promise.all(latest.map(hear)));
      if ([...samples.keys()].join() !== [...heard.keys()].join()) pace.set(learnPace([...samples.values()]));
      heard = samples;
      return pace.get();
    },
  };
});
