import type { Project } from '@/types/project';
import { invoicesOf } from '../invoices/invoices';
import { captionSessionsOf } from '../projects/captionSession';
import { PROJECT_FORMAT } from '../projects/formats';
import { captionsPath, thumbnailPath } from '../projects/paths';
import { projectsOf } from '../projects/projects';
import { scriptSessionsOf } from '../scripts/session';
import { encodeStored } from '../storage/format';
import type { Workspace } from '../workspace/workspace';
import { type Manifest, MANIFEST, MANIFEST_FORMAT, packedCaptions, recordName } from './manifest';
import { readPreferences } from './preferences';
import { type Shelf, shelvesOf } from './shelves';
import type { ZipEntry } from './zip/write';

const manifestEntry = (fields: Omit<Manifest, 'createdAt'>): ZipEntry => ({
  name: MANIFEST,
  text: () => encodeStored(MANIFEST_FORMAT, { ...fields, createdAt: new Date().toISOString() }),
});

/** A file that is lost is left out. */
async function fileEntries({ files }: Workspace, paths: Iterable<string>): Promise<ZipEntry[]> {
  const entries: ZipEntry[] = [];
  for (const name of new Set(paths)) {
    const file = await files.open(name);
    if (file) entries.push({ name, file });
  }
  return entries;
}

async function recordingsIn({ files }: Workspace, folder: string): Promise<string[]> {
  const pathsIn = async (path: string) => (await files.list(path)).map((name) => `${path}/${name}`);
  return (await Promise.all((await pathsIn(folder)).map(pathsIn))).flat();
}

interface Choice {
  isWanted?: (id: string) => boolean;
  withVideos?: boolean;
}

async function shelfEntries(workspace: Workspace, shelf: Shelf, { isWanted, withVideos }: Choice) {
  await shelf.records.reload();
  const entries: ZipEntry[] = [];
  for (const item of shelf.records.get().items.values()) {
    if (isWanted?.(item.id) === false || shelf.isRemoved?.(item)) continue;
    const files = await fileEntries(workspace, shelf.paths(item));
    if (files[0]?.name !== shelf.paths(item)[0]) continue;
    entries.push({ name: recordName(shelf.name, item.id), text: () => shelf.records.encode(item) }, ...files);
    if (withVideos && shelf.videoFolder)
      entries.push(...(await fileEntries(workspace, await recordingsIn(workspace, shelf.videoFolder(item)))));
  }
  return entries;
}

async function projectEntries(workspace: Workspace, listed: Project[], withVideos: boolean) {
  const projects = projectsOf(workspace);
  const texts = listed.flatMap(({ id }): ZipEntry[] => {
    let project: Project;
    async function captionsText() {
      const stored = await projects.read(id);
      project = stored.project;
      return packedCaptions(stored.captions);
    }
    return [
      { name: captionsPath(id), text: captionsText },
      { name: recordName('projects', id), text: () => encodeStored(PROJECT_FORMAT, project) },
    ];
  });
  const paths = listed.flatMap(({ id, videoPath }) => [
    thumbnailPath(id),
    ...(withVideos ? [videoPath] : []),
  ]);
  return [...texts, ...(await fileEntries(workspace, paths))];
}

/** One project, with the fonts and pictures that its document names. */
export async function projectContents(
  workspace: Workspace,
  id: string,
  withVideo: boolean,
): Promise<ZipEntry[]> {
  await captionSessionsOf(workspace).flush();
  const { project, captions } = await projectsOf(workspace).read(id);
  const document = JSON.stringify(captions);
  const isUsed = (name: string) => document.includes(JSON.stringify(name));
  const shelves = shelvesOf(workspace).filter(({ name }) => name === 'fonts' || name === 'pictures');
  const used = await Promise.all(
    shelves.map((shelf) => shelfEntries(workspace, shelf, { isWanted: isUsed })),
  );
  return [
    manifestEntry({ kind: 'project' }),
    ...used.flat(),
    ...(await projectEntries(workspace, [project], withVideo)),
  ];
}

/** All of the user's own work. Exports are left out, since they can be made again. */
export async function backupContents(workspace: Workspace, withVideos: boolean): Promise<ZipEntry[]> {
  const { records } = projectsOf(workspace);
  const editing = [captionSessionsOf(workspace), scriptSessionsOf(workspace), invoicesOf(workspace).sessions];
  await Promise.all(editing.map((sessions) => sessions.flush()));
  await records.reload();
  const shelves = await Promise.all(
    shelvesOf(workspace).map((shelf) => shelfEntries(workspace, shelf, { withVideos })),
  );
  return [
    manifestEntry({ kind: 'backup', preferences: await readPreferences(workspace) }),
    ...shelves.flat(),
    ...(await projectEntries(workspace, [...records.get().items.values()], withVideos)),
  ];
}
