import { device } from './testing/devices';
import { picked, threeCaptions, withProject } from '../projects/testing/projects';
import { changeVideo } from '../projects/importVideo';
import { projectsOf } from '../projects/projects';

test("opening a deleted project's file leaves the source of its clip alone", async () => {
  const { workspace, projects, project, id } = await withProject();
  const clip = await projects.addFrom(id, { name: 'clip' }, threeCaptions());
  await changeVideo(workspace, id, { file: picked('new cut'), video: project.video }, (same) => same);
  const here = device(workspace);
  const file = await here.projectFile(id);
  await projects.remove(id);
  await here.restore(file);

  const sourceOf = async (each) => workspace.files.readText((await projects.read(each)).project.videoPath);
  expect([await sourceOf(clip.id), await sourceOf(id)]).toEqual(['the video talk', 'the video new cut']);
});

test('a project from a file has not agreed to send its text, and is not taken for a different one', async () => {
  const { workspace, id } = await withProject({
    ...threeCaptions(),
    tracks: [{ id: 'en', entries: [], agreed: true }],
  });
  const [here, other] = [device(workspace), device()];
  const file = await here.projectFile(id);
  await other.restore(file);
  expect((await projectsOf(other.workspace).read(id)).captions.tracks).toEqual([{ id: 'en', entries: [] }]);
  expect((await here.restore(file)).added).toEqual({});
});
