import { FREE, launch, mp4, PRO, turn, withProjects } from './testing/exporter';
import { AppError } from '@/utils/errors';
import { alignTask, captionSessionsOf } from '../projects/captionSession';
import { tasksOf } from '../tasks';
import { burnTask } from './burnQueue';

async function startAll(app, ids, choice = mp4()) {
  for (const id of ids) await app.burns.start(id, choice);
  await turn();
}

/** What a kill leaves: the disk as it stands, with no lock held. */
async function relaunch({ workspace: { disk } }) {
  const { disk: copy } = launch().workspace;
  for (const part of ['records', 'files']) disk[part].forEach((value, key) => copy[part].set(key, value));
  const app = launch(copy);
  app.burns.resume();
  await turn();
  return app;
}

test('burns run one at a time in one background run, past a failure and a double tap', async () => {
  const app = await withProjects();
  await startAll(app, ['a', 'a', 'b']);
  app.jobs[0].onProgress(0.4);
  expect(app.queued().map((burn) => tasksOf(app.workspace).get().get(burnTask(burn))?.share)).toEqual([
    0.4,
    undefined,
  ]);
  app.jobs[0].fail(new AppError('media.errors.damaged'));
  await turn();
  app.jobs[1].finish();
  await turn();
  expect(app.queued()).toMatchObject([{ projectId: 'a', failure: { code: 'media.errors.damaged' } }]);
  expect(app.records()).toMatchObject([{ projectId: 'b' }]);
  expect([app.jobs.length, app.tools.keepRunning.mock.calls.length]).toEqual([2, 1]);
});

test('a cancelled burn leaves no export, even one that was just finishing, and cannot touch its successor', async () => {
  const app = await withProjects();
  await startAll(app, ['a']);
  app.jobs[0].finish();
  await app.burns.cancel('a');
  await startAll(app, ['a'], mp4('whatsapp'));
  app.jobs[0].onProgress(0.9);
  await turn();
  expect(app.queued()).toMatchObject([{ preset: 'whatsapp', share: 0 }]);
  expect([app.stored(), app.usage.mock.calls]).toEqual([[], []]);
  expect(app.tools.discardScratch).toHaveBeenCalledWith({ uri: 'scratch:0', sizeBytes: 9 });
});

test('a batch goes on after a kill, in its order and with its pieces', async () => {
  const killed = await withProjects({ ids: ['a', 'b', 'c'] });
  await startAll(killed, ['b', 'c', 'a'], mp4('whatsapp'));
  killed.jobs[0].finish();
  await turn();
  await killed.jobs[1].cache.keep('first-piece', { uri: 'a piece', sizeBytes: 7 });

  const app = await relaunch(killed);
  expect(app.jobs[0]).toMatchObject({ sourceId: 'projects/c/video.mp4', shrink: { shortSide: 720 } });
  expect(await app.jobs[0].cache.list()).toEqual(['first-piece']);
  for (const at of [0, 1]) await turn(app.jobs[at].finish());
  expect([app.records().map(({ projectId }) => projectId), app.queued()]).toEqual([['b', 'c', 'a'], []]);
});

test('a burn that keeps taking the app down is given up, unless it gets further each time', async () => {
  let app = await withProjects();
  await startAll(app, ['a']);
  for (const share of [0.2, 0.4, 0.6, 0.8, 0.8, 0.8]) {
    await turn(app.jobs[0].onProgress(share));
    app = await relaunch(app);
  }
  expect([app.jobs, app.queued()[0].failure.code]).toEqual([[], 'exports.errors.interrupted']);
});

test('signing out stops the burns, and signing in goes on with them', async () => {
  const app = await withProjects();
  await startAll(app, ['a', 'b']);
  await turn(app.workspace.close());
  expect(app.jobs.map(({ signal }) => signal.aborted)).toEqual([true]);
  const again = await relaunch(app);
  expect([again.jobs.length, again.queued().length]).toEqual([1, 2]);
});

test('a second tab does not burn the same video, and can cancel it', async () => {
  const app = await withProjects();
  await startAll(app, ['a']);
  const tab = launch(app.workspace.disk);
  await turn(tab.burns.resume());
  await turn(await tab.burns.cancel('a'));
  expect([tab.jobs, app.jobs[0].signal.aborted, app.queued()]).toEqual([[], true, []]);
});

test('deleting a project stops its burn, and frees its exports and pieces', async () => {
  const app = await withProjects();
  await app.burn('a');
  await startAll(app, ['a'], mp4('dataSaver'));
  await turn(await app.projects.remove('a'));
  expect([app.jobs[1].signal.aborted, app.records(), app.stored(), app.stored('pieces')]).toEqual([
    true,
    [],
    [],
    [],
  ]);
});

test('a burn waits for imported words that are still being timed', async () => {
  const app = await withProjects();
  const session = await captionSessionsOf(app.workspace).open('a');
  let finish;
  void tasksOf(app.workspace).run(alignTask('a'), () => new Promise((resolve) => (finish = resolve)));
  await startAll(app, ['a']);
  expect(app.jobs).toEqual([]);
  session.amend((captions) => ({ ...captions, segments: captions.segments.slice(1) }));
  finish();
  while (!app.jobs.length) await turn();
  expect(app.jobs[0].captions.segments).toHaveLength(1);
});

test('the Pro error goes once the style is switched', async () => {
  const app = await withProjects({ captions: PRO });
  expect((await app.burn('a')).code).toBe('exports.errors.needsPro');
  await new Promise((resolve) => setTimeout(resolve, 2));
  await turn(await app.projects.changeCaptions('a', () => FREE));
  expect(app.queued()).toEqual([]);
});
