import { FREE, mp4, PRO, styled, withProjects } from './testing/exporter';
import { addCuts } from '@/captions/cuts';
import { setSegmentText } from '@/captions/edits';

const delivered = async (send) => {
  const deliver = jest.fn(async () => true);
  await send(deliver);
  const [{ uri }, name] = deliver.mock.lastCall;
  return { text: uri, name };
};

test('a burn lands in the history, inside its project, and counts as one use', async () => {
  const app = await withProjects();
  const record = await app.burn('a', mp4('whatsapp'));
  expect(app.jobs[0]).toMatchObject({ captions: FREE, shrink: { shortSide: 720 } });
  expect(record).toMatchObject({
    preset: 'whatsapp',
    style: { id: FREE.look.style.id },
    video: { lastResortEncoder: true },
  });
  expect(app.stored()).toEqual([`projects/a/exports/${record.id}/Clip a captioned.mp4`]);
  expect(app.usage.mock.calls).toEqual([['export', 4]]);
});

test('an export is out of date only while it would show something else', async () => {
  const app = await withProjects();
  const video = await app.burn('a');
  await app.deliverSubtitles(app.project('a'), FREE, { kind: 'srt' }, async () => true);
  const srt = app.records().at(-1);
  const after = async (captions) => {
    await app.projects.changeCaptions('a', () => captions);
    return [await app.isFresh(video), await app.isFresh(srt)];
  };
  expect(await after(setSegmentText(FREE, FREE.segments[0].id, 'Sri'))).toEqual([false, false]);
  expect(await after(styled({ color: '#FF0000' }))).toEqual([false, true]);
  expect(await after(addCuts(FREE, [{ startMs: 1000, endMs: 2000, reason: 'pause' }], 4000))).toEqual([
    false,
    false,
  ]);
  expect(await after({ ...FREE, gaps: [{ startMs: 1000, endMs: 2000 }] })).toEqual([true, true]);
});

test('removing a font outdates the video, and renaming the project renames its file', async () => {
  const app = await withProjects({
    captions: styled({ englishFontId: 'mine' }, setSegmentText(FREE, FREE.segments[0].id, 'Sri')),
  });
  const record = await app.burn('a');
  await app.projects.update('a', { name: 'ගාල්ල' });
  expect(await app.isFresh(record)).toBe(true);
  expect((await delivered((deliver) => app.deliver(record, deliver))).name).toBe('ගාල්ල captioned.mp4');
  app.removed.set(['mine']);
  expect(await app.isFresh(record)).toBe(false);
});

test('subtitle files follow the cuts', async () => {
  const app = await withProjects();
  const cut = addCuts(FREE, [{ startMs: 0, endMs: 2500, reason: 'words' }], 4000);
  const { text } = await delivered((deliver) =>
    app.deliverSubtitles(app.project('a'), cut, { kind: 'srt' }, deliver),
  );
  expect(text.trim().split(/\r?\n/)).toEqual(['1', '00:00:00,500 --> 00:00:01,400', 'ලංකාව']);
});

test('too little space is refused before any work, with both amounts', async () => {
  const app = await withProjects();
  app.workspace.files.freeBytes = async () => 2 ** 20;
  expect(await app.burn('a')).toMatchObject({
    code: 'exports.errors.noRoom',
    params: { needed: '32 MB', free: '1 MB' },
  });
  expect(app.jobs).toEqual([]);
});

test('three projects at most keep pieces, and none but its own when an export needs the room', async () => {
  const ids = ['a', 'b', 'c', 'd', 'e'];
  const app = await withProjects({ ids });
  for (const id of ids) await app.burn(id);
  expect(app.stored('pieces')).toHaveLength(3);
  app.workspace.files.freeBytes = async () => (app.stored('pieces').length > 1 ? 0 : 2 ** 30);
  expect(await app.burn('e')).toMatchObject({ kind: 'mp4' });
  expect(app.stored('pieces')).toEqual(['projects/e/pieces/piece']);
});

test('the same export replaces its twin, while other sizes and older captions are kept', async () => {
  const app = await withProjects();
  for (const preset of ['source', 'source', 'whatsapp']) await app.burn('a', mp4(preset));
  await app.projects.changeCaptions('a', () => styled({ color: '#FF0000' }));
  await app.burn('a');
  expect(app.records().map(({ preset }) => preset)).toEqual(['source', 'whatsapp', 'source']);
  expect(app.stored()).toHaveLength(3);
});

test("a file that a kill left without its record goes at the project's next export", async () => {
  const app = await withProjects();
  await app.workspace.files.write('projects/a/exports/unlisted/Clip.mp4', 'a whole video');
  await app.burn('a');
  expect(app.stored()).toEqual([expect.stringContaining('captioned.mp4')]);
});

test('an export whose file has gone says so and can be made again', async () => {
  const app = await withProjects();
  const record = await app.burn('a');
  await app.workspace.files.remove('projects/a/exports');
  await expect(app.deliver(record, async () => true)).rejects.toThrow('exports.errors.fileMissing');
  expect(app.records()).toEqual([]);
});

test('without Pro, only exports that carry a Pro look, and captions alone, are refused', async () => {
  const app = await withProjects({ captions: PRO });
  const subtitles = (kind) => app.deliverSubtitles(app.project('a'), PRO, { kind }, async () => true);
  expect((await app.burn('a')).code).toBe('exports.errors.needsPro');
  await expect(subtitles('ass')).rejects.toThrow('exports.errors.needsPro');
  expect([await subtitles('srt'), await subtitles('vtt')]).toEqual([true, true]);

  const green = { ...mp4(), overlay: 'green' };
  expect((await (await withProjects()).burn('a', green)).code).toBe('exports.alone.needsPro');
  const pro = await withProjects({ captions: PRO, isPro: true });
  expect([(await pro.burn('a')).name, (await pro.burn('a', green)).name]).toEqual([
    'Clip a captioned.mp4',
    'Clip a captions.mp4',
  ]);
});

test('subtitles are remembered only once delivered, and still come out of a full device', async () => {
  const app = await withProjects();
  const deliver = jest.fn(async () => true).mockResolvedValueOnce(false);
  const save = () => app.deliverSubtitles(app.project('a'), FREE, { kind: 'srt' }, deliver);
  expect([await save(), app.records()]).toEqual([false, []]);
  expect([await save(), app.records()]).toMatchObject([true, [{ name: 'Clip a.srt' }]]);
  expect(deliver.mock.lastCall[0].uri).toContain('00:00:00,000 --> 00:00:00,900');
  app.workspace.disk.full = true;
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  expect([await save(), app.stored().length]).toEqual([true, 1]);
});
