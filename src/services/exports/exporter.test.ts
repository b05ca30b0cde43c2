import { captionsOf } from '@/captions/testing/captions';
import { AppError, Cancelled } from '@/utils/errors';
import { memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { planOf } from '../plan/plan';
import { cachePlan } from '../plan/testing/cachePlan';
import { projectsOf } from '../projects/projects';
import { isUnderWay } from './burnQueue';
import { createExporter } from './exporter';

const FREE = captionsOf([['ශ්‍රී', 0, 900]]);
const PRO = { ...FREE, look: { ...FREE.look, style: { ...FREE.look.style, animation: 'pop' } } };
const turn = () => new Promise(setImmediate);

async function setUp({ isPro = false, captions = FREE } = {}) {
  const workspace = memoryWorkspace();
  await cachePlan(workspace, { isPro });
  const projects = projectsOf(workspace);
  for (const id of ['a', 'b']) {
    const [createdAt, videoPath] = [new Date().toISOString(), `projects/${id}/video.mp4`];
    const video = { durationMs: 4000, width: 1080, height: 1920, frameRate: 30, hasAudio: true };
    const fields = { languageMode: 'si', captioned: false, revision: 0, createdAt, updatedAt: createdAt };
    await projects.records.put({ id, name: `Clip: ${id}`, videoPath, video, ...fields });
    await workspace.files.write(videoPath, id);
    await projects.saveCaptions(id, captions, 0);
  }

  /** The burns that have reached the engine, which each test ends by hand. */
  const jobs = [];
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
    fontFamily: (id) => id,
    textFile: async (text) => ({ uri: text, sizeBytes: text.length }),
    keepRunning: jest.fn((work) => work()),
    discardScratch: jest.fn(async () => {}),
    copiesWhileStoring: 1,
  };
  const exporter = createExporter(workspace, tools);
  return {
    ...exporter,
    ...{ workspace, projects, jobs, tools },
    usage: jest.spyOn(planOf(workspace), 'recordUsage').mockResolvedValue(undefined),
    project: (id) => projects.records.get().items.get(id),
    records: () => [...exporter.history.records.get().items.values()],
    stored: () => [...workspace.disk.files.keys()].filter((path) => path.includes('/exports/')),
    async burn(id, preset = 'source') {
      const count = jobs.length;
      exporter.burns.start(id, preset);
      await turn();
      jobs[count]?.finish();
      await turn();
      return exporter.burns.get().get(id);
    },
  };
}

test('a burn lands in the history, inside its project, and counts as one use', async () => {
  const app = await setUp();
  const { record } = await app.burn('a', 'whatsapp');
  expect(app.jobs[0]).toMatchObject({ captions: FREE, shrink: { shortSide: 720 } });
  expect(record).toMatchObject({ revision: 1, video: { preset: 'whatsapp', lastResortEncoder: true } });
  expect(app.stored()).toEqual([`projects/a/exports/${record.id}/Clip a captioned.mp4`]);
  expect(app.usage.mock.calls).toEqual([['export', 4]]);
});

test('burns run one at a time in one background run, past a failure and a double tap', async () => {
  const app = await setUp();
  for (const id of ['a', 'a', 'b']) app.burns.start(id, 'source');
  await turn();
  app.jobs[0].onProgress(0.4);
  expect([...app.burns.get().values()]).toMatchObject([
    { state: 'running', share: 0.4 },
    { state: 'waiting' },
  ]);
  app.jobs[0].fail(new AppError('media.errors.damaged'));
  await turn();
  app.jobs[1].finish();
  await turn();
  expect([...app.burns.get().values()].map(({ state }) => state)).toEqual(['failed', 'done']);
  expect([app.jobs.length, app.tools.keepRunning.mock.calls.length]).toEqual([2, 1]);
});

test('a cancelled burn leaves nothing, even one that was just finishing, and cannot touch its successor', async () => {
  const app = await setUp();
  app.burns.start('a', 'source');
  await turn();
  app.jobs[0].finish();
  app.burns.cancel('a');
  app.burns.start('a', 'whatsapp');
  await turn();
  app.jobs[0].onProgress(0.9);
  expect(app.burns.get().get('a')).toMatchObject({ preset: 'whatsapp', state: 'running', share: 0 });
  expect([app.stored(), app.usage.mock.calls]).toEqual([[], []]);
  expect(app.tools.discardScratch).toHaveBeenCalledWith({ uri: 'scratch:0', sizeBytes: 9 });
});

test('deleting a project stops its burn and forgets its exports; signing out stops the rest', async () => {
  const app = await setUp();
  await app.burn('a');
  for (const id of ['a', 'b']) app.burns.start(id, 'dataSaver');
  await turn();
  await app.projects.remove('a');
  await turn();
  expect([app.jobs[1].signal.aborted, app.records(), app.stored()]).toEqual([true, [], []]);
  app.workspace.close();
  expect(app.jobs[2].signal.aborted).toBe(true);
  expect([...app.burns.get().values()].some(isUnderWay)).toBe(false);
});

test('too little space is refused before any work, with both amounts', async () => {
  const app = await setUp();
  app.workspace.files.freeBytes = async () => 2 ** 20;
  const { error } = await app.burn('a');
  expect(error).toMatchObject({ code: 'exports.errors.noRoom', params: { needed: '26 MB', free: '1 MB' } });
  expect(app.jobs).toEqual([]);
});

test('the same export replaces its twin, while other sizes and older captions are kept', async () => {
  const app = await setUp();
  for (const preset of ['source', 'source', 'whatsapp']) await app.burn('a', preset);
  await app.projects.changeCaptions('a', () => FREE);
  await app.burn('a');
  expect(app.records().map(({ revision, video }) => `${revision} ${video.preset}`)).toEqual([
    '1 source',
    '1 whatsapp',
    '2 source',
  ]);
  expect(app.stored()).toHaveLength(3);
});

test("a file that a kill left without its record goes at the project's next export", async () => {
  const { workspace, burn, stored } = await setUp();
  await workspace.files.write('projects/a/exports/unlisted/Clip.mp4', 'a whole video');
  await burn('a');
  expect(stored()).toEqual([expect.stringContaining('captioned.mp4')]);
});

test('an export whose file has gone says so and can be made again', async () => {
  const app = await setUp();
  const { record } = await app.burn('a');
  await app.workspace.files.remove('projects/a/exports');
  await expect(app.deliver(record, async () => true)).rejects.toThrow('exports.errors.fileMissing');
  expect(app.records()).toEqual([]);
});

test('without Pro, only exports that carry a Pro look are refused', async () => {
  const app = await setUp({ captions: PRO });
  const subtitles = (kind) => app.deliverSubtitles(app.project('a'), PRO, kind, async () => true);
  expect((await app.burn('a')).error.code).toBe('exports.errors.needsPro');
  await expect(subtitles('ass')).rejects.toThrow('exports.errors.needsPro');
  expect([await subtitles('srt'), await subtitles('vtt')]).toEqual([true, true]);
  expect((await (await setUp({ captions: PRO, isPro: true })).burn('a')).state).toBe('done');
});

test('subtitles are remembered only once delivered, and still come out of a full device', async () => {
  const app = await setUp();
  const deliver = jest.fn(async () => true).mockResolvedValueOnce(false);
  const save = () => app.deliverSubtitles(app.project('a'), FREE, 'srt', deliver);
  expect([await save(), app.records()]).toEqual([false, []]);
  expect([await save(), app.records()]).toMatchObject([true, [{ name: 'Clip a.srt' }]]);
  expect(deliver.mock.lastCall[0].uri).toContain('00:00:00,000 --> 00:00:00,900');
  app.workspace.disk.full = true;
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  expect([await save(), app.stored().length]).toEqual([true, 1]);
});
