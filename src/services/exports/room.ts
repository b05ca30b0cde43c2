import { AppError } from '@/utils/errors';
import { formatBytes } from '@/utils/format';
import { projectsOf } from '../projects/projects';
import type { Workspace } from '../workspace/workspace';

/** Encoders overshoot their bit rate a little, and a full device fails in other ways. */
const SIZE_MARGIN = 1.15;
const SPARE_BYTES = 20 * 2 ** 20;
/** A project's pieces take as much room as its last export, so only the most recently changed projects keep theirs. */
const PROJECTS_WITH_PIECES = 3;

export const piecesOf = (workspace: Workspace, projectId: string) =>
  projectsOf(workspace).filesOf(projectId, 'pieces');

async function bytesOfPieces(workspace: Workspace, projectId: string): Promise<number> {
  const files = piecesOf(workspace, projectId);
  let bytes = 0;
  for (const name of await files.list('')) bytes += (await files.open(name))?.sizeBytes ?? 0;
  return bytes;
}

/**
 * Frees other projects' pieces, all of them if need be, and throws unless the device has room for this project's
 * pieces and for `copies` of its video.
 */
export async function makeRoom(
  workspace: Workspace,
  projectId: string,
  videoBytes: number,
  copies: number,
): Promise<void> {
  const others = [...projectsOf(workspace).records.get().items.values()]
    .filter(({ id }) => id !== projectId)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  const holders = [];
  for (const { id } of others) if ((await piecesOf(workspace, id).list('')).length) holders.push(id);

  const bytes = videoBytes * SIZE_MARGIN;
  const needed =
    Math.max(0, bytes - (await bytesOfPieces(workspace, projectId))) + bytes * copies + SPARE_BYTES;
  let free = await workspace.files.freeBytes();
  while (holders.length >= PROJECTS_WITH_PIECES || (holders.length && free < needed)) {
    await piecesOf(workspace, holders.pop()!).remove('');
    free = await workspace.files.freeBytes();
  }
  if (free < needed)
    throw new AppError('exports.errors.noRoom', { needed: formatBytes(needed), free: formatBytes(free) });
}
