import type { Project } from '@/types/project';
import type { Collection } from '../storage/collection';
import type { Workspace } from '../workspace/workspace';
import { projectFolder, sourceLinkPath } from './paths';

/** A source stays where it was imported for as long as any project uses it, so sharing one copies nothing. */
export function sharedSources({ files, withLock }: Workspace, records: Collection<Project>) {
  /** Keeps a source from being freed between a look at its project and the record of a new user. */
  const holding = <T>(work: () => Promise<T>) => withLock('project-sources', work);

  async function isUsed(): Promise<(path: string) => boolean> {
    await records.reload();
    const { items, damaged } = records.get();
    const links = await Promise.all(damaged.map((id) => files.readText(sourceLinkPath(id))));
    const used = new Set([...[...items.values()].map(({ videoPath }) => videoPath), ...links]);
    return (path) => used.has(path) || damaged.some((id) => path.startsWith(`${projectFolder(id)}/`));
  }

  return {
    holding,

    /** Removes those of the paths that are no project's source. True when all of them went. */
    free: (paths: string[]): Promise<boolean> =>
      holding(async () => {
        if (paths.length === 0) return true;
        const used = await isUsed();
        for (const path of paths) if (!used(path)) await files.remove(path);
        return !paths.some(used);
      }),
  };
}
