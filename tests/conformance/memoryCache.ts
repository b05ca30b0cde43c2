import type { PieceCache } from '@/services/media/burnIn/pieceCache';
import type { BurnJob, MediaEngine } from '@/services/media/types';
import type { LocalFile } from '@/types/files';

/** An export as JSON, which can cross into a browser's page. */
export interface ConformanceJob extends Pick<BurnJob, 'captions' | 'shrink' | 'overlay'> {
  /** The bytes of the pictures that the document names, which the renderer needs. */
  images?: Record<string, number[]>;
  /** Exports that give the same name share a cache. */
  cache?: string;
  /** Cancels the export once it has stored this many parts. */
  stopAfterStoring?: number;
}

const caches = new Map<string, Map<string, LocalFile>>();

/** Runs a job, and counts the parts that it stored and that its cache then holds. `own` takes over a scratch file. */
export async function burnCounting(
  media: Pick<MediaEngine, 'burnIn'>,
  { cache: name, stopAfterStoring, ...job }: ConformanceJob & Pick<BurnJob, 'source' | 'renderer'>,
  own: (scratch: LocalFile) => Promise<LocalFile>,
) {
  const files = caches.get(name ?? '') ?? new Map<string, LocalFile>();
  if (name) caches.set(name, files);
  const stopper = new AbortController();
  let stored = 0;
  const cache: PieceCache = {
    list: async () => [...files.keys()],
    open: async (key) => files.get(key) ?? null,
    remove: async (key) => void files.delete(key),
    async keep(key, file) {
      files.set(key, await own(file));
      if (++stored === stopAfterStoring) stopper.abort();
    },
  };
  const { file } = await media.burnIn({ ...job, cache: name ? cache : undefined, signal: stopper.signal });
  return { file, stored, held: files.size };
}
