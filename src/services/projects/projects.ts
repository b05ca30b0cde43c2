import { type Captions, captionsSchema } from '@/captions/model';
import type { LocalFile } from '@/types/files';
import { type Project, projectSchema } from '@/types/project';
import { AppError } from '@/utils/errors';
import { createCollection } from '../storage/collection';
import { guardedDocuments, readDocument } from '../storage/documents';
import { createListEncoder } from '../storage/listEncoder';
import { perWorkspace } from '../workspace/workspace';

const CAPTIONS_FORMAT = { schema: captionsSchema };

/** Everything a project holds lies in this folder, and goes with it. */
export const projectFolder = (projectId: string): string => `projects/${projectId}`;
export const thumbnailPath = (projectId: string): string => `${projectFolder(projectId)}/thumbnail.jpg`;
const captionsPath = (projectId: string) => `${projectFolder(projectId)}/captions.json`;

export const projectsOf = perWorkspace((workspace) => {
  const { files, withLock } = workspace;
  const records = createCollection(workspace, 'projects', { schema: projectSchema });
  const documents = guardedDocuments(files, CAPTIONS_FORMAT, createListEncoder(CAPTIONS_FORMAT, 'segments'));

  const change = (id: string, fields: (project: Project) => Partial<Project>) =>
    records.update(id, (project) => ({
      ...project,
      ...fields(project),
      updatedAt: new Date().toISOString(),
    }));

  return {
    records,

    /** Gives undefined when the project has been deleted. */
    update: (id: string, fields: Partial<Project>) => change(id, () => fields),

    async openVideo(project: Pick<Project, 'videoPath'>): Promise<LocalFile> {
      const file = await files.open(project.videoPath);
      if (!file) throw new AppError('common.errors.videoMissing');
      return file;
    },

    /** Null until the project has captions. */
    readCaptions: (id: string) => readDocument(files, captionsPath(id), CAPTIONS_FORMAT),

    /** The spare copy of captions that are damaged or lost, or null. */
    recoverCaptions: (id: string) => documents.recover(captionsPath(id)),

    /** Stores the captions and makes the project ready. Gives undefined when it has been deleted. */
    saveCaptions: (id: string, captions: Captions) =>
      withLock(`project:${id}`, async () => {
        await records.ready;
        if (!records.get().items.has(id)) return undefined;
        await documents.write(captionsPath(id), captions);
        return change(id, ({ revision }) => ({ revision: revision + 1, status: 'ready', error: undefined }));
      }),

    remove: (id: string) =>
      withLock(`project:${id}`, async () => {
        await records.remove(id);
        await files.remove(projectFolder(id));
      }),
  };
});
