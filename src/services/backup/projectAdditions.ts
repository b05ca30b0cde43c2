import isEqual from 'fast-deep-equal';
import type { Captions } from '@/captions/model';
import type { Project } from '@/types/project';
import { CAPTIONS_FORMAT, PROJECT_FORMAT } from '../projects/formats';
import { captionsPath, sourcePath, thumbnailPath } from '../projects/paths';
import { projectsOf } from '../projects/projects';
import { decodeStored } from '../storage/format';
import type { Workspace } from '../workspace/workspace';
import { type Addition, copyId, copyName, decoded, type Place, recordsIn } from './additions';
import { type Manifest, packedCaptions } from './manifest';
import type { OpenZip } from './zip/read';

/** An agreement to send text to Google belongs to the account that gave it, so it is asked for again. */
const withoutConsent = (captions: Captions): Captions =>
  captions.tracks
    ? { ...captions, tracks: captions.tracks.map(({ agreed: _, ...track }) => track) }
    : captions;

/**
 * Nothing here is overwritten. A project that differs from the one here is added beside it, if it is the later or
 * if the user has opened its own file. One that is here without its video is given it.
 */
export async function projectAdditions(workspace: Workspace, zip: OpenZip, { kind }: Manifest) {
  const [{ files }, projects] = [workspace, projectsOf(workspace)];
  await projects.records.reload();
  const { items, damaged } = projects.records.get();
  const packed = await recordsIn(zip, 'projects', (text) => decodeStored(PROJECT_FORMAT, text));

  /** Where each source of the ZIP file is on this device. Its own path is only ever a name in the file. */
  const sources = new Map<string, string>();
  for (const { id, videoPath, video } of packed) {
    const own = items.get(id);
    const file = own && isEqual(own.video, video) && (await files.open(own.videoPath));
    if (file && (!zip.has(videoPath) || zip.sizeOf(videoPath) === file.sizeBytes))
      sources.set(videoPath, own.videoPath);
  }

  async function captionsOf({ id }: Project) {
    const text = await zip.text(captionsPath(id));
    return withoutConsent(decoded(() => decodeStored(CAPTIONS_FORMAT, text)));
  }

  /** Where a project's source will be. The first to use one that the file holds stores it. */
  function sourceFor({ videoPath: name }: Project, id: string, mark?: number) {
    const isBrought = !sources.has(name) && zip.has(name);
    const videoPath = sources.get(name) ?? sourcePath(id, name, mark);
    if (isBrought) sources.set(name, videoPath);
    const store = async (place: Place) => (isBrought ? place(name, videoPath) : undefined);
    return { videoPath, needs: isBrought ? [name] : [], store };
  }

  function adding(project: Project, id: string, name: string): Addition {
    // A deleted project's folder may still hold its clip's source, which can be another cut.
    const isTaken = [...items.values()].some((own) => own.videoPath === sourcePath(id, project.videoPath));
    const source = sourceFor(project, id, isTaken ? Date.now() : undefined);
    const thumbnail = thumbnailPath(project.id);
    return {
      kind: 'projects',
      id,
      needs: [...source.needs, ...(zip.has(thumbnail) ? [thumbnail] : [])],
      // The document is read again, so that a large backup's are never all in memory.
      store: async (place) =>
        projects.add(
          id,
          { ...project, name, videoPath: source.videoPath },
          await captionsOf(project),
          async () => {
            await source.store(place);
            await place(thumbnail, thumbnailPath(id));
          },
        ),
    };
  }

  async function keeping(project: Project, own: Project): Promise<Addition> {
    const { id, video } = own;
    const isHeld = sources.has(project.videoPath) || zip.has(project.videoPath);
    if (!isHeld || !isEqual(video, project.video) || (await files.open(own.videoPath)))
      return { kind: 'projects', id, needs: [] };
    const { videoPath, needs, store } = sourceFor(project, id, Date.now());
    return {
      kind: 'videos',
      id,
      needs,
      store: (place) =>
        projects.changeSource(
          id,
          { videoPath, video },
          (same) => same,
          () => store(place),
        ),
    };
  }

  async function differs(project: Project, own: Project) {
    const here = packedCaptions(withoutConsent((await projects.read(own.id)).captions));
    return !isEqual(JSON.parse(here), JSON.parse(packedCaptions(await captionsOf(project))));
  }

  const additions: Addition[] = [];
  for (const project of packed) {
    await captionsOf(project);
    const [own, age] = [items.get(project.id), Date.parse(project.updatedAt)];
    const copy = copyId(project.id, age);
    const mayCopy = !own || kind === 'project' || age > Date.parse(own.updatedAt);
    if (!own && !damaged.includes(project.id)) additions.push(adding(project, project.id, project.name));
    else if (own && !(mayCopy && (await differs(project, own)))) additions.push(await keeping(project, own));
    else if (items.has(copy)) additions.push(await keeping(project, items.get(copy)!));
    else additions.push(adding(project, copy, copyName(project.name)));
  }
  return additions;
}
