import '../../../../tests/storage/withoutDevice';
import { captionsOf } from '@/captions/testing/captions';
import { Cancelled } from '@/utils/errors';
import { createStore } from '@/utils/store';
import { memoryWorkspace } from '../../../../tests/support/memoryWorkspace';
import { loadNodeTypesetting } from '../../../../tools/skia/nodeRenderer';
import { planOf } from '../../plan/plan';
import { cachePlan } from '../../plan/testing/cachePlan';
import { projectsOf } from '../../projects/projects';
import { createExporter } from '../exporter';

export const FREE = captionsOf([['ශ්‍රී', 0, 900]], [['ලංකාව', 3000, 3900]]);
export const styled = (fields, captions = FREE) => ({
  ...captions,
  look: { ...captions.look, style: { ...captions.look.style, ...fields } },
});
export const PRO = styled({ animation: 'pop' });
export const turn = () => new Promise(setImmediate);
export const mp4 = (preset = 'source') => ({ kind: 'mp4', preset });

/** The app on a disk, as after a launch. Each test ends by hand the burns that reach the engine. */
export function launch(disk?) {
  const workspace = memoryWorkspace(disk);
  const projects = projectsOf(workspace);
  const jobs = [];
  const removed = createStore([]);
  const tools = {
    burnIn: (job) =>
      new Promise((resolve, fail) => {
        const file = { uri: `scratch:${jobs.length}`, sizeBytes: 9 };
        jobs.push({
          ...job,
          fail,
          finish: () => resolve({ file, width: 720, height: 1280, lastResortEncoder: true }),
        });
        job.signal.addEventListener('abort', () => fail(new Cancelled()));
      }),
    rendererFor: async () => ({ dispose() {} }),
    assets: { ...removed, ready: Promise.resolve(), has: (id) => !removed.get().includes(id) },
    typesettingFor: loadNodeTypesetting,
    textFile: async (text) => ({ uri: text, sizeBytes: text.length }),
    keepRunning: jest.fn((work) => work()),
    discardScratch: jest.fn(async () => {}),
    copiesWhileStoring: 1,
  };
  const exporter = createExporter(workspace, tools);
  const records = () => [...exporter.history.records.get().items.values()];
  return {
    ...exporter,
    ...{ workspace, projects, jobs, tools, records, removed },
    usage: jest.spyOn(planOf(workspace), 'recordUsage').mockResolvedValue(undefined),
    project: (id) => projects.records.get().items.get(id),
    queued: () => [...exporter.burns.get().items.values()],
    stored: (folder = 'exports') =>
      [...workspace.disk.files.keys()].filter((path) => path.includes(`/${folder}/`)),
    async isFresh(record) {
      const { project, captions } = await projects.read(record.projectId);
      return exporter.isCurrent(record, project, captions);
    },
    /** Gives the export, or the failure. */
    async burn(id, choice = mp4()) {
      const count = jobs.length;
      await exporter.burns.start(id, choice);
      await turn();
      await jobs[count]?.cache.keep('piece', { uri: 'a piece', sizeBytes: 7 });
      jobs[count]?.finish();
      await turn();
      return this.queued().find(({ projectId }) => projectId === id)?.failure ?? records().at(-1);
    },
  };
}

export async function withProjects({ isPro = false, captions = FREE, ids = ['a', 'b'] } = {}) {
  const first = memoryWorkspace();
  await cachePlan(first, { isPro });
  for (const id of ids) {
    const videoPath = `projects/${id}/video.mp4`;
    const video = { durationMs: 4000, width: 1080, height: 1920, frameRate: 30, hasAudio: true };
    const fields = { name: `Clip: ${id}`, languageMode: 'si', videoPath, video };
    await projectsOf(first).add(id, fields, captions, () => first.files.write(videoPath, id));
  }
  first.close();
  const app = launch(first.disk);
  await turn();
  return app;
}
