import { INPUT_LIMITS } from '@/config/limits';
import type { LocalFile } from '@/types/files';
import { AppError, throwIfCancelled } from '@/utils/errors';
import { formatBytes } from '@/utils/format';
import { sum } from '@/utils/numbers';
import type { WorkOptions } from '@/utils/pacer';
import { decodeStored } from '../storage/format';
import type { Workspace } from '../workspace/workspace';
import { type Addition, decoded, type Place, shelfAdditions } from './additions';
import { MANIFEST, MANIFEST_FORMAT } from './manifest';
import { restorePreferences } from './preferences';
import { projectAdditions } from './projectAdditions';
import { shelvesOf } from './shelves';
import { readZip, refusal } from './zip/read';
import type { ZipDevice } from './zip/types';

export interface Restored {
  /** The project to open, when the file was one project's. */
  projectId?: string;
  added: Partial<Record<Addition['kind'], number>>;
  /** How many things were here already, as they are or newer. */
  kept: number;
}

export async function checkRoom({ files }: Workspace, bytes: number): Promise<void> {
  const free = await files.freeBytes();
  if (bytes > free)
    throw new AppError('backup.errors.noRoom', { needed: formatBytes(bytes), free: formatBytes(free) });
}

/**
 * Adds what a project file or a backup holds. All of it is unpacked and checked before anything is stored, so a
 * refused file changes nothing. Each thing is then stored whole, so after a kill the same file adds the rest.
 */
export const restore = (workspace: Workspace, device: ZipDevice, file: LocalFile, options: WorkOptions) =>
  workspace.withLock('restore', () =>
    readZip(device, { file, firstName: MANIFEST }, async (zip): Promise<Restored> => {
      if (!zip.has(MANIFEST)) throw refusal('foreign');
      const text = await zip.text(MANIFEST);
      const manifest = decoded(() => decodeStored(MANIFEST_FORMAT, text));

      const all: Addition[] = [];
      for (const shelf of shelvesOf(workspace)) all.push(...(await shelfAdditions(zip, shelf)));
      const projects = await projectAdditions(workspace, zip, manifest);
      all.push(...projects);

      const needs = [...new Set(all.flatMap((addition) => addition.needs))];
      if (needs.some((name) => zip.sizeOf(name) > INPUT_LIMITS.videoBytes)) throw refusal('oversize');
      await checkRoom(workspace, sum(needs.map(zip.sizeOf)));
      const unpacked = await zip.unpack(needs, options);
      const place: Place = async (name, path) => {
        const each = unpacked.get(name);
        if (each) await workspace.files.adopt(path, each, each.temporary ? 'move' : 'copy');
      };

      throwIfCancelled(options.signal);
      // Numbering comes first, so that no kill leaves an invoice whose number could be given again.
      if (manifest.preferences) await restorePreferences(workspace, manifest.preferences);
      const added: Restored['added'] = {};
      for (const { kind, store } of all) {
        throwIfCancelled(workspace.closed);
        if (store) added[kind] = await store(place).then(() => (added[kind] ?? 0) + 1);
      }
      const projectId = manifest.kind === 'project' ? projects[0]?.id : undefined;
      return { projectId, added, kept: all.filter(({ store }) => !store).length };
    }),
  );
