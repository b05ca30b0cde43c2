import { picked, textsOf, threeCaptions, withProject } from './testing/projects';
import { snapshot } from '../../../tests/storage/disks';
import { memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { decodeStored, encodeStored } from '../storage/format';
import { CAPTIONS_FORMAT } from './formats';
import { restoreVideo } from './importVideo';
import { projectsOf } from './projects';
import { recoverProject, sweepProjects } from './upkeep';

test('a save over a revision that has passed writes nothing', async () => {
  const { projects, project, id } = await withProject();
  const [first, second] = [1, 2].map((wordsPerCaption) => ({ ...threeCaptions(), wordsPerCaption }));
  const saves = [first, second].map((captions) => projects.saveCaptions(id, captions, project.revision));
  expect(await Promise.all(saves)).toEqual([project.revision + 1, 'stale']);
  expect(await projects.readCaptions(id)).toEqual(first);
});

describe('a shared source', () => {
  test.each([
    [0, 1, 2],
    [2, 1, 0],
    [1, 0, 2],
  ])('goes with the last project that uses it: %i, %i, %i', async (...order) => {
    const { workspace, projects, project, videos } = await withProject();
    const clip = await projects.addFrom(project.id, { name: 'clip' }, threeCaptions());
    const all = [project, clip, await projects.addFrom(clip.id, {}, threeCaptions())];
    for (const index of order) {
      await sweepProjects(workspace);
      expect(videos()).toEqual([all[index].videoPath]);
      await projects.remove(all[index].id);
    }
    expect([...workspace.disk.files.keys()]).toEqual([]);
  });

  test('is kept for a clip whose record is damaged, and found again', async () => {
    const { workspace, projects, id } = await withProject();
    const clip = await projects.addFrom(id, {}, threeCaptions());
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    workspace.disk.records.set(`projects/${clip.id}`, '{"ver');
    await projects.remove(id);
    await sweepProjects(workspace);
    await recoverProject(workspace, clip.id, 'Recovered');
    const { project, captions } = await projects.read(clip.id);
    expect([(await projects.openVideo(project)).uri, textsOf(captions)[1]]).toEqual([
      'the video talk',
      'phone',
    ]);
  });

  test('stays for the clip when its project gets another video', async () => {
    const { workspace, projects, id, videos } = await withProject();
    const clip = await projects.addFrom(id, {}, threeCaptions());
    await restoreVideo(workspace, id, picked('second'));
    await restoreVideo(workspace, id, { ...picked('third'), name: 'third.mov' });
    expect([(await projects.openVideo(clip)).uri, videos().length]).toEqual(['the video talk', 2]);
    await projects.remove(clip.id);
    expect(videos()).toEqual([(await projects.read(id)).project.videoPath]);
  });

  test('is never freed under a clip that is being made in another tab', async () => {
    const { workspace, projects, id, videos } = await withProject();
    const other = projectsOf(memoryWorkspace(workspace.disk));
    const [made] = await Promise.allSettled([other.addFrom(id, {}, threeCaptions()), projects.remove(id)]);
    expect(videos()).toHaveLength(made.status === 'fulfilled' ? 1 : 0);
  });
});

test('a file written for a deleted project is refused and leaves nothing', async () => {
  const { workspace, projects, id } = await withProject();
  const files = projects.filesOf(id, 'exports');
  await files.write('a/b.srt', 'text');
  expect(
    await projectsOf(memoryWorkspace(snapshot(workspace.disk)))
      .filesOf(id, 'exports')
      .list(''),
  ).toEqual(['a']);
  await projects.remove(id);
  await expect(files.write('late', 'text')).rejects.toMatchObject({ code: 'common.errors.projectMissing' });
  expect([...workspace.disk.files.keys()]).toEqual([]);
});

describe('a document of version 1', () => {
  const migrated = (data) => decodeStored(CAPTIONS_FORMAT, JSON.stringify({ version: 1, data }));

  test('keeps the captions that words at once had regrouped', () => {
    const data = { ...threeCaptions(), wordsPerCaption: 2 };
    expect(migrated(data)).toEqual(data);
  });

  test('shows whole a caption that the user had made longer', () => {
    const data = { ...threeCaptions(), wordsPerCaption: 1 };
    expect(migrated(data)).toEqual({ ...data, wordsPerCaption: null });
  });

  test('is saved as version 2, which the older app refuses', () => {
    const older = { schema: CAPTIONS_FORMAT.schema };
    expect(() => decodeStored(older, encodeStored(CAPTIONS_FORMAT, threeCaptions()))).toThrow('newerFormat');
  });
});
