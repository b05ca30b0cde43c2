import '../../../../tests/storage/withoutDevice';
import { textOf } from '@/captions/model';
import { captionsOf } from '@/captions/testing/captions';
import { memoryWorkspace } from '../../../../tests/support/memoryWorkspace';
import { captionSessionsOf } from '../captionSession';
import { importVideo } from '../importVideo';
import { projectsOf } from '../projects';

export const picked = (name) => ({ name: `${name}.mp4`, uri: `the video ${name}`, sizeBytes: 7 });

export const threeCaptions = () =>
  captionsOf(
    [
      ['ශ්‍රී', 0, 400],
      ['ලංකාව', 400, 900],
    ],
    [['phone', 1500, 2400]],
    [['එක', 3000, 3900]],
  );

export const textsOf = ({ segments }) => segments.map(textOf);

/** An account with one captioned project. */
export async function withProject(captions = threeCaptions(), workspace = memoryWorkspace()) {
  const project = await importVideo(workspace, picked('talk'), {
    languageMode: 'mixed',
    prepare: () => captions,
  });
  return {
    workspace,
    project,
    id: project.id,
    projects: projectsOf(workspace),
    /** The project's session in another tab. */
    openTab: () => captionSessionsOf(memoryWorkspace(workspace.disk)).open(project.id),
    videos: () => [...workspace.disk.files.keys()].filter((path) => path.includes('/video.')),
  };
}
