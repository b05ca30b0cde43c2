import type { Input } from 'mediabunny';
import type { LocalFile } from '@/types/files';
import { blobOf } from '../blobs';
import { openInput, reading } from './input';

const IDLE_MS = 10 * 60_000;

interface Kept {
  input: Input;
  readers: number;
  timer?: ReturnType<typeof setTimeout>;
}

const kept = new Map<string, Kept>();
/** The editor and the queue can each be reading a video. */
const MOST_KEPT = 2;

function closeIfIdle(uri: string) {
  const entry = kept.get(uri);
  if (!entry || entry.readers > 0) return;
  clearTimeout(entry.timer);
  entry.input.dispose();
  kept.delete(uri);
}

/**
 * As `withInput`, for a file that is read a little at a time. It stays open between reads, since parsing an
 * hour's index holds the page for a tenth of a second. Others may share it, so `work` must itself heed `signal`.
 */
export async function withKeptInput<T>(
  file: LocalFile,
  signal: AbortSignal | undefined,
  work: (input: Input) => Promise<T>,
): Promise<T> {
  const blob = await blobOf(file);
  const entry = kept.get(file.uri) ?? { input: openInput(blob), readers: 0 };
  kept.delete(file.uri);
  kept.set(file.uri, entry);
  [...kept.keys()].slice(0, -MOST_KEPT).forEach(closeIfIdle);
  let idleMs = IDLE_MS;
  entry.readers++;
  try {
    return await reading(signal, () => work(entry.input));
  } catch (error) {
    // An input remembers a failed read.
    idleMs = 0;
    throw error;
  } finally {
    entry.readers--;
    clearTimeout(entry.timer);
    entry.timer = setTimeout(() => closeIfIdle(file.uri), idleMs);
  }
}
