import sampleVideo from '@/assets/sample/sample.mp4';
import sampleWords from '@/assets/sample/sample.words.json';
import { buildSegments } from '@/captions/lines';
import type { Project } from '@/types/project';
import type { Workspace } from '../workspace/workspace';
import { bundledFile } from './bundledFile';
import { importVideo } from './importVideo';

/** A captioned project to edit and export before the user has a key or a video. */
export async function createSampleProject(workspace: Workspace, name: string): Promise<Project> {
  const file = { ...(await bundledFile(sampleVideo)), name: `${name}.mp4` };
  return importVideo(workspace, file, {
    languageMode: 'mixed',
    sample: true,
    prepare: (blank, video) => ({ ...blank, segments: buildSegments(sampleWords, video) }),
  });
}
