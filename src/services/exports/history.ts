import { z } from 'zod';
import type { LocalFile } from '@/types/files';
import { AppError } from '@/utils/errors';
import { logFailure } from '@/utils/log';
import { projectsOf } from '../projects/projects';
import { createCollection } from '../storage/collection';
import { perWorkspace } from '../workspace/workspace';
import { choiceSchema, isSameChoice } from './choice';

const exportSchema = choiceSchema.extend({
  id: z.string(),
  projectId: z.string(),
  /** The name that its file is stored under. */
  name: z.string(),
  sizeBytes: z.int(),
  /** What it shows. Exports of the first release have none, and count as out of date. */
  fingerprint: z.string().optional(),
  style: z.object({ id: z.string(), name: z.string() }).optional(),
  video: z
    .object({
      width: z.int(),
      height: z.int(),
      durationMs: z.int().optional(),
      lastResortEncoder: z.boolean(),
    })
    .optional(),
  createdAt: z.iso.datetime(),
});
export type ExportRecord = z.infer<typeof exportSchema>;
export type NewExport = Omit<ExportRecord, 'id' | 'sizeBytes' | 'createdAt'>;

const version1 = z.looseObject({ video: z.looseObject({ preset: z.string() }).optional() });
const EXPORT_FORMAT = {
  schema: exportSchema,
  migrations: [(data: unknown) => ({ ...version1.parse(data), preset: version1.parse(data).video?.preset })],
};

/** A project's exports, newest first. */
export const exportsOfProject = (
  items: ReadonlyMap<string, ExportRecord>,
  projectId: string,
): ExportRecord[] =>
  [...items.values()]
    .filter((record) => record.projectId === projectId)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

/** Each file has a folder of its own, so that it keeps its real name and a phone shares it without a copy. */
const pathOf = (record: ExportRecord) => `${record.id}/${record.name}`;

/** The finished exports. Their files lie in their project's folder, and go with it. */
export const exportHistoryOf = perWorkspace((workspace) => {
  const projects = projectsOf(workspace);
  const records = createCollection(workspace, 'exports', EXPORT_FORMAT);
  const filesOf = (projectId: string) => projects.filesOf(projectId, 'exports');

  async function remove(record: ExportRecord) {
    await filesOf(record.projectId).remove(record.id);
    await records.remove(record.id);
  }

  /** A kill between storing a file and its record leaves a whole video that no list shows. */
  async function freeUnlisted(projectId: string) {
    const files = filesOf(projectId);
    for (const id of await files.list('')) if (!(await records.isStored(id))) await files.remove(id);
  }

  async function forgetDeletedProjects() {
    await Promise.all([projects.records.ready, records.ready]);
    for (const { id, projectId } of records.get().items.values()) {
      const isListed = projects.records.get().items.has(projectId);
      if (!isListed && !(await projects.records.isStored(projectId))) await records.remove(id);
    }
  }
  const tidy = () => void forgetDeletedProjects().catch((error) => logFailure('tidy exports', error));
  workspace.closed.addEventListener('abort', projects.records.subscribe(tidy));
  tidy();

  return {
    records,
    remove,

    /** Stores text, or moves a scratch file in. It replaces an earlier export that shows the same. */
    add: (fields: NewExport, content: string | LocalFile) =>
      workspace.withLock(`exports:${fields.projectId}`, async (): Promise<ExportRecord> => {
        const files = filesOf(fields.projectId);
        const isText = typeof content === 'string';
        const record = {
          ...fields,
          id: workspace.newId(),
          sizeBytes: isText ? new TextEncoder().encode(content).length : content.sizeBytes,
          createdAt: new Date().toISOString(),
        };
        await records.ready;
        await freeUnlisted(record.projectId);
        const replaced = exportsOfProject(records.get().items, record.projectId).filter(
          (old) => isSameChoice(old, record) && old.fingerprint === record.fingerprint,
        );
        try {
          await (isText
            ? files.write(pathOf(record), content)
            : files.adopt(pathOf(record), content, 'move'));
          await records.put(record);
        } catch (error) {
          await files.remove(record.id);
          throw error;
        }
        for (const old of replaced) await remove(old);
        return record;
      }),

    /** An export whose file has gone is dropped, so that it can be made again. */
    async open(record: ExportRecord): Promise<LocalFile> {
      const file = await filesOf(record.projectId).open(pathOf(record));
      if (file) return file;
      await remove(record);
      throw new AppError('exports.errors.fileMissing');
    },
  };
});
