import { sum } from '@/utils/numbers';
import { projectFolder, PROJECTS_FOLDER } from '../projects/paths';
import { projectsOf } from '../projects/projects';
import type { Workspace } from '../workspace/workspace';

/** What takes the account's space on this device, in bytes. */
export interface SpaceUse {
  total: number;
  /** Infinity where the browser does not say. */
  free: number;
  parts: Record<'videos' | 'exports' | 'tools' | 'rest', number>;
  /** Largest first. A source that several share counts with the project that it came in with. */
  projects: { id: string; name: string; bytes: number }[];
}

export async function spaceUse(workspace: Workspace): Promise<SpaceUse> {
  const { files } = workspace;
  const { records } = projectsOf(workspace);
  await records.ready;
  const listed = [...records.get().items.values()];
  const within = async (folders: string[]) =>
    sum(await Promise.all(folders.map((each) => files.usedBytes(each))));
  const sources = [...new Set(listed.map(({ videoPath }) => videoPath))];
  const folders = (await files.list(PROJECTS_FOLDER)).map(projectFolder);

  const total = await files.usedBytes();
  const videos = sum(
    await Promise.all(sources.map(async (path) => (await files.open(path))?.sizeBytes ?? 0)),
  );
  const exports = await within(folders.flatMap((folder) => [`${folder}/exports`, `${folder}/pieces`]));
  const tools = await within(['assets', 'voiceover-takes', 'scripts']);
  const projects = await Promise.all(
    listed.map(async ({ id, name }) => ({ id, name, bytes: await within([projectFolder(id)]) })),
  );
  return {
    total,
    free: await files.freeBytes(),
    parts: { videos, exports, tools, rest: Math.max(0, total - videos - exports - tools) },
    projects: projects.sort((a, b) => b.bytes - a.bytes),
  };
}
