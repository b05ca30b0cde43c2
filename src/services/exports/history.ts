import { z } from 'zod';
import type { LocalFile } from '@/types/files';
import type { Project } from '@/types/project';
import { AppError } from '@/utils/errors';
import { logFailure } from '@/utils/log';
import { projectFolder } from '../projects/paths';
import { projectsOf } from '../projects/projects';
import { safeFileName } from '../sharing/fileNames';
import { createCollection } from '../storage/collection';
import { perWorkspace } from '../workspace/workspace';
import { PRESET_IDS } from './presets';

export const MIME_TYPES = {
  mp4: 'video/mp4',
  srt: 'application/x-subrip',
  vtt: 'text/vtt',
  ass: 'text/x-ssa',
} as const;
export type ExportKind = keyof typeof MIME_TYPES;
export const EXPORT_KINDS = Object.keys(MIME_TYPES) as ExportKind[];

const exportSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  kind: z.enum(EXPORT_KINDS),
  name: z.string(),
  sizeBytes: z.int(),
  /** The project's revision that it shows. */
  revision: z.int(),
  video: z
    .object({ preset: z.enum(PRESET_IDS), width: z.int(), height: z.int(), lastResortEncoder: z.boolean() })
    .optional(),
  createdAt: z.iso.datetime(),
});
export type ExportRecord = z.infer<typeof exportSchema>;

export const exportName = (project: Pick<Project, 'name'>, kind: ExportKind): string =>
  safeFileName(`${project.name}${kind === 'mp4' ? ' captioned' : ''}.${kind}`);

/** A project's exports, newest first. */
export const exportsOfProject = (
  items: ReadonlyMap<string, ExportRecord>,
  projectId: string,
): ExportRecord[] =>
  [...items.values()]
    .filter((record) => record.projectId === projectId)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

/** Each file has a folder of its own, so that it keeps its real name and a phone shares it without a copy. */
const folderOf = (record: ExportRecord) => `${projectFolder(record.projectId)}/exports/${record.id}`;
const pathOf = (record: ExportRecord) => `${folderOf(record)}/${record.name}`;

/** The finished exports. Their files lie in their project's folder, and go with it. */
export const exportHistoryOf = perWorkspace((workspace) => {
  const { files, withLock } = workspace;
  const projects = projectsOf(workspace).records;
  const records = createCollection(workspace, 'exports', { schema: exportSchema });

  async function remove(record: ExportRecord) {
    await files.remove(folderOf(record));
    await records.remove(record.id);
  }

  /** A kill between storing a file and its record leaves a whole video that no list shows. */
  async function freeUnlisted(projectId: string) {
    const folder = `${projectFolder(projectId)}/exports`;
    for (const id of await files.list(folder))
      if (!(await records.isStored(id))) await files.remove(`${folder}/${id}`);
  }

  async function forgetDeletedProjects() {
    await Promise.all([projects.ready, records.ready]);
    for (const record of records.get().items.values()) {
      const { items, damaged } = projects.get();
      if (!items.has(record.projectId) && !damaged.includes(record.projectId))
        await records.remove(record.id);
    }
  }
  const tidy = () => void forgetDeletedProjects().catch((error) => logFailure('tidy exports', error));
  workspace.closed.addEventListener('abort', projects.subscribe(tidy));
  tidy();

  return {
    records,
    remove,

    /** Stores text, or moves a scratch file in. It replaces an earlier export of the same thing. */
    add: (project: Project, kind: ExportKind, content: string | LocalFile, video?: ExportRecord['video']) =>
      withLock(`project:${project.id}`, async (): Promise<ExportRecord> => {
        if (!projects.get().items.has(project.id)) throw new AppError('common.errors.projectMissing');
        const isText = typeof content === 'string';
        const record = {
          id: workspace.newId(),
          projectId: project.id,
          kind,
          name: exportName(project, kind),
          sizeBytes: isText ? new TextEncoder().encode(content).length : content.sizeBytes,
          revision: project.revision,
          video,
          createdAt: new Date().toISOString(),
        };
        await records.ready;
        await freeUnlisted(project.id);
        const replaced = exportsOfProject(records.get().items, project.id).filter(
          (old) =>
            old.kind === kind && old.revision === project.revision && old.video?.preset === video?.preset,
        );
        try {
          await (isText
            ? files.write(pathOf(record), content)
            : files.adopt(pathOf(record), content, 'move'));
          await records.put(record);
        } catch (error) {
          await files.remove(folderOf(record));
          throw error;
        }
        for (const old of replaced) await remove(old);
        return record;
      }),

    /** An export whose file has gone is dropped, so that it can be made again. */
    async open(record: ExportRecord): Promise<LocalFile> {
      const file = await files.open(pathOf(record));
      if (file) return file;
      await remove(record);
      throw new AppError('exports.errors.fileMissing');
    },
  };
});
