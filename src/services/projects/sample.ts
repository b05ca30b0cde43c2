import sampleVideo from '@/assets/sample/sample.mp4';
import sampleWords from '@/assets/sample/sample.words.json';
import { createCaptions } from '@/captions/create';
import type { Project } from '@/types/project';
import type { Workspace } from '../workspace/workspace';
import { bundledFile } from './bundledFile';
import { importVideo } from './importVideo';
import { projectsOf } from './projects';

/** A captioned project to edit and export before the user has a key or a video. */
export async function createSampleProject(workspace: Workspace, name: string): Promise<Project> {
  const file = { ...(await bundledFile(sampleVideo)), name: `${name}.mp4` };
  const project = await importVideo(workspace, file, { languageMode: 'mixed', sample: true });
  await projectsOf(workspace).saveCaptions(project.id, createCaptions(sampleWords, project.video));
  return project;
}
