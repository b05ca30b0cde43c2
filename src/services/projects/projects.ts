import { keptRanges, outputLength } from '@/captions/cuts';
import type { Captions } from '@/captions/model';
import { DEFAULT_LOOK } from '@/captions/styles/presets';
import type { LocalFile } from '@/types/files';
import type { Project, ProjectDetails, ProjectSource } from '@/types/project';
import type { VideoInfo } from '@/types/video';
import { AppError } from '@/utils/errors';
import { type Collection, createCollection } from '../storage/collection';
import { guardedDocuments, readDocument } from '../storage/documents';
import { type Replacement, type SaveResult, STALE } from '../storage/documentSource';
import { isDamage } from '../storage/format';
import { createListEncoder } from '../storage/listEncoder';
import { perWorkspace } from '../workspace/workspace';
import { earlierCaptions } from './earlierCaptions';
import { CAPTIONS_FORMAT, PROJECT_FORMAT } from './formats';
import { captionsPath, isSourceName, projectFolder, sourceLinkPath, thumbnailPath } from './paths';
import { projectFiles } from './projectFiles';
import { sharedSources } from './sources';

export const NO_CAPTIONS: Captions = { segments: [], look: DEFAULT_LOOK, wordsPerCaption: null };

/** A project to add. It is dated now, unless it comes with its own dates. */
export type NewProject = ProjectDetails & ProjectSource & Partial<Pick<Project, 'createdAt' | 'updatedAt'>>;

/** What lists show of a document, kept in its record so that they need not read it. */
const summaryOf = ({ segments, cuts }: Captions, { durationMs }: VideoInfo) => ({
  captioned: segments.length > 0,
  lengthMs: outputLength(keptRanges(cuts, durationMs)),
});

/** The one owner of projects: nothing else takes a project's lock, or writes its record or its document. */
export const projectsOf = perWorkspace((workspace) => {
  const { files } = workspace;
  const records = createCollection(workspace, 'projects', PROJECT_FORMAT);
  const readable: Omit<Collection<Project>, 'put' | 'update' | 'remove'> = records;
  const documents = guardedDocuments(files, CAPTIONS_FORMAT, createListEncoder(CAPTIONS_FORMAT));
  const sources = sharedSources(workspace, records);
  const locked = <T>(id: string, work: () => Promise<T>) => workspace.withLock(`project:${id}`, work);
  const filesOf = (id: string, folder: string) =>
    projectFiles(files, `${projectFolder(id)}/${folder}`, () => records.isStored(id));
  const earlier = (id: string) => earlierCaptions(filesOf(id, 'earlier'));
  const pathsIn = async (id: string, chosen: (name: string) => boolean = () => true) =>
    (await files.list(projectFolder(id))).filter(chosen).map((name) => `${projectFolder(id)}/${name}`);

  async function stored(id: string): Promise<Project> {
    const project = await records.read(id);
    if (!project) throw new AppError('common.errors.projectMissing');
    return project;
  }

  const change = (id: string, fields: Partial<Project>) =>
    records.update(id, (project) => ({ ...project, ...fields, updatedAt: new Date().toISOString() }));

  async function readCaptions(id: string): Promise<Captions> {
    // The record is looked at first, since it is written last.
    const wasSaved = Boolean(records.get().items.get(id)?.revision);
    const captions = await readDocument(files, captionsPath(id), CAPTIONS_FORMAT);
    if (!captions && wasSaved) throw new AppError('common.errors.damagedRecord');
    return captions ?? NO_CAPTIONS;
  }

  const readOrRecover = (id: string) =>
    readCaptions(id).catch(async (error: unknown) => {
      if (!isDamage(error)) throw error;
      return (await documents.recover(captionsPath(id))) ?? NO_CAPTIONS;
    });

  async function write({ id, revision, video }: Project, captions: Captions, source?: ProjectSource) {
    await documents.write(captionsPath(id), captions);
    return (await change(id, {
      ...source,
      revision: revision + 1,
      ...summaryOf(captions, source?.video ?? video),
    }))!;
  }

  async function freeFolder(id: string) {
    if (await sources.free(await pathsIn(id))) await files.remove(projectFolder(id));
  }

  /** Files come before the record, so a kill leaves either a whole project or a folder that `sweep` frees. */
  async function put(id: string, fields: NewProject, captions: Captions): Promise<Project> {
    const now = new Date().toISOString();
    const project = {
      createdAt: now,
      updatedAt: now,
      ...fields,
      ...summaryOf(captions, fields.video),
      id,
      revision: 1,
    };
    if (!fields.videoPath.startsWith(`${projectFolder(id)}/`))
      await files.write(sourceLinkPath(id), fields.videoPath);
    await documents.write(captionsPath(id), captions);
    await records.put(project);
    return project;
  }

  const adding = (id: string, work: () => Promise<Project>) =>
    locked(id, () =>
      work().catch(async (error: unknown) => {
        if (!(await records.isStored(id))) await freeFolder(id);
        throw error;
      }),
    );

  return {
    records: readable,
    /** A folder of the project's own, for what belongs to it but is not its document. It goes with the project. */
    filesOf,
    /** The captions that were there before each wholesale replacement. */
    earlier,
    readCaptions,

    /** The record and the document, as they were stored together. */
    read: (id: string) =>
      locked(id, async () => ({ project: await stored(id), captions: await readOrRecover(id) })),

    /** The spare copy of captions that are damaged or lost, or null. */
    recoverCaptions: (id: string) => documents.recover(captionsPath(id)),

    async openVideo(project: Pick<Project, 'videoPath'>): Promise<LocalFile> {
      const file = await files.open(project.videoPath);
      if (!file) throw new AppError('common.errors.videoMissing');
      return file;
    },

    openThumbnail: (id: string) => files.open(thumbnailPath(id)),

    /** Adds a project, once `storeFiles` has put its source and thumbnail in place. A failure leaves nothing. */
    add: (id: string, fields: NewProject, captions: Captions, storeFiles?: () => Promise<void>) =>
      adding(id, async () => {
        await storeFiles?.();
        return put(id, fields, captions);
      }),

    /** Adds a project that shares another's source, as a clip or a duplicate does. Other details are inherited. */
    addFrom(originId: string, details: Partial<ProjectDetails>, captions: Captions): Promise<Project> {
      const id = workspace.newId();
      return adding(id, () =>
        sources.holding(async () => {
          const now = new Date().toISOString();
          const fields = { ...(await stored(originId)), ...details, createdAt: now, updatedAt: now };
          const thumbnail = await files.readBytes(thumbnailPath(originId));
          if (thumbnail) await files.write(thumbnailPath(id), thumbnail);
          return put(id, fields, captions);
        }),
      );
    },

    /** Gives undefined when the project has been deleted. */
    update: (id: string, details: Partial<ProjectDetails>) => change(id, details),

    /** Compare-and-save, for edit sessions: it writes only over the revision that the captions were made from. */
    saveCaptions: (id: string, captions: Captions, basedOn: number | undefined): Promise<SaveResult> =>
      locked(id, async () => {
        const project = await records.read(id);
        if (!project) return undefined;
        return project.revision === basedOn ? (await write(project, captions)).revision : STALE;
      }),

    /** Changes the stored document, from outside a session. Open sessions join the change with their own. */
    changeCaptions: (id: string, how: (captions: Captions) => Captions, replaces?: Replacement) =>
      locked(id, async (): Promise<Project> => {
        const [project, before] = [await stored(id), await readOrRecover(id)];
        const captions = how(before);
        if (replaces && captions !== before) await earlier(id).keep(before, replaces);
        return write(project, captions);
      }),

    /** Gives a project another source, once `storeFiles` has put it in place, and the document that fits it. */
    changeSource: (
      id: string,
      source: ProjectSource,
      fit: (captions: Captions) => Captions,
      storeFiles: () => Promise<void>,
    ) =>
      locked(id, async (): Promise<Project> => {
        const [project, before] = [await stored(id), await readOrRecover(id)];
        const captions = fit(before);
        try {
          await storeFiles();
          if (captions !== before) await earlier(id).keep(before, 'replaceVideo');
          const changed = await write(project, captions, source).catch(async (error: unknown) => {
            await documents.write(captionsPath(id), before);
            throw error;
          });
          await files.remove(sourceLinkPath(id));
          return changed;
        } finally {
          await sources.free([project.videoPath, source.videoPath]);
        }
      }),

    remove: (id: string) =>
      locked(id, async () => {
        const videoPath = records.get().items.get(id)?.videoPath;
        await records.remove(id);
        await freeFolder(id);
        if (videoPath) await sources.free([videoPath]);
      }),

    /** Frees what a kill left in one folder: a project that was half made or half deleted, or an unused source. */
    sweep: (id: string) =>
      locked(id, async () => {
        if (!(await records.isStored(id))) return freeFolder(id);
        const own = records.get().items.get(id)?.videoPath;
        await sources.free((await pathsIn(id, isSourceName)).filter((path) => path !== own));
      }),
  };
});
