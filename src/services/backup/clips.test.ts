import { device } from './testing/devices';
import { picked, threeCaptions, withProject } from '../projects/testing/projects';
import { changeVideo } from '../projects/importVideo';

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
