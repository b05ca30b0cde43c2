import { INPUT_LIMITS } from '@/config/limits';
import type { PickedFile } from '@/types/files';
import { AppError } from '@/utils/errors';
import { logFailure } from '@/utils/log';
import { createStore } from '@/utils/store';
import { extensionOf } from '../sharing/fileNames';
import type { Workspace } from '../workspace/workspace';
import type { Part, Recorder } from './types';

export interface Take {
  scriptId: string;
  /** Also tells one take of a script from another. */
  startedAtMs: number;
}

export interface Recorded {
  take: Take;
  /** Why it ended before it was stopped. What was filmed until then is kept. */
  cutShort?: 'storageFull' | 'interrupted';
}

/** Left free, so that the take can still be closed and the app can still save. */
const SPARE_BYTES = 100 * 2 ** 20;
/** About ten seconds. */
const LEAST_BYTES = 10 * 2 ** 20;
/** Written before the camera starts, so that a take which never ended is known to be this script's. */
const BEGUN = 'begun';

/** Inside the script's folder, so that the takes go when it does. */
export const takesFolder = (scriptId: string) => `scripts/${scriptId}/takes`;
const folderOf = ({ scriptId, startedAtMs }: Take) => `${takesFolder(scriptId)}/${startedAtMs}`;

/** The videos filmed in the teleprompter. A take is a folder of numbered parts, and needs no record. */
export function createTakes({ files }: Workspace, findLeftover: (startedAtMs: number) => Part | undefined) {
  const changes = createStore(0);
  const filming = new Set<string>();

  const partsOf = async (take: Take) =>
    (await files.list(folderOf(take))).filter((name) => name !== BEGUN).sort();
  const store = (take: Take, index: number, part: Part) =>
    files.adopt(`${folderOf(take)}/${String(index).padStart(5, '0')}.${part.extension}`, part, 'move');

  /** Gives a take that has no video what the camera left behind, or else removes it. */
  async function settle(take: Take): Promise<boolean> {
    if ((await partsOf(take)).length) return true;
    const leftover = findLeftover(take.startedAtMs);
    await (leftover ? store(take, 0, leftover) : files.remove(folderOf(take)));
    return leftover !== undefined;
  }

  /** Throws where there is no room for a take. */
  async function roomBytes(): Promise<number> {
    const room = Math.min((await files.freeBytes()) - SPARE_BYTES, INPUT_LIMITS.videoBytes - SPARE_BYTES);
    if (room < LEAST_BYTES) throw new AppError('recording.errors.noSpace');
    return room;
  }

  /** Gives the first failure, after which nothing more is stored: a part is no use without those before it. */
  async function film(take: Take, recorder: Recorder, stop: AbortSignal, maxBytes: number) {
    const end = new AbortController();
    stop.addEventListener('abort', () => end.abort());
    let failure: unknown;
    let storing = Promise.resolve();
    let count = 0;
    const fail = (error: unknown) => {
      logFailure('record a take', error);
      failure ??= error;
      end.abort();
    };
    const onPart = (part: Part) => {
      storing = storing.then(() => (failure ? undefined : store(take, count++, part))).catch(fail);
    };
    const recorded = stop.aborted
      ? undefined
      : recorder({ stop: end.signal, maxBytes, maxMs: INPUT_LIMITS.videoMs, onPart });
    await recorded?.catch((error: unknown) => storing.then(() => fail(error)));
    await storing;
    return failure;
  }

  return {
    /** Rises whenever a take is added or removed. */
    changes: { get: changes.get, subscribe: changes.subscribe },
    roomBytes,

    /** Films until `stop` aborts. Undefined if that came before the first frame. */
    async record(scriptId: string, recorder: Recorder, stop: AbortSignal): Promise<Recorded | undefined> {
      const maxBytes = await roomBytes();
      const take = { scriptId, startedAtMs: Date.now() };
      filming.add(folderOf(take));
      try {
        await files.write(`${folderOf(take)}/${BEGUN}`, '');
        const failure = await film(take, recorder, stop, maxBytes);
        const isFull =
          (failure instanceof AppError && failure.code === 'common.errors.storageFull') ||
          (await files.freeBytes()) < SPARE_BYTES + LEAST_BYTES;
        const wasStopped = stop.aborted && !(failure instanceof AppError);
        if (await settle(take))
          return { take, cutShort: wasStopped ? undefined : isFull ? 'storageFull' : 'interrupted' };
        if (wasStopped) return undefined;
        throw new AppError(
          isFull ? 'recording.errors.noSpace' : 'recording.errors.cameraFailed',
          {},
          { cause: failure },
        );
      } finally {
        filming.delete(folderOf(take));
        changes.set(changes.get() + 1);
      }
    },

    /** Oldest first. */
    async list(scriptId: string): Promise<Take[]> {
      const times = (await files.list(takesFolder(scriptId))).map(Number).sort((a, b) => a - b);
      const takes: Take[] = [];
      for (const take of times.map((startedAtMs) => ({ scriptId, startedAtMs }))) {
        if (!filming.has(folderOf(take)) && (await settle(take))) takes.push(take);
      }
      return takes;
    },

    /** The take as one video. Only a browser's has several parts, which join without being copied. */
    async open(take: Take, name: string): Promise<PickedFile> {
      const names = await partsOf(take);
      const parts = await Promise.all(names.map((each) => files.open(`${folderOf(take)}/${each}`)));
      if (!parts[0]) throw new AppError('tools.errors.fileMissing');
      const extension = extensionOf(names[0]!);
      const whole = { ...parts[0], name: `${name}.${extension}` };
      if (parts.length === 1) return whole;
      const blob = new Blob(
        parts.map((part) => part!.blob!),
        { type: `video/${extension}` },
      );
      return { ...whole, uri: URL.createObjectURL(blob), blob, sizeBytes: blob.size };
    },

    async remove(take: Take): Promise<void> {
      await files.remove(folderOf(take));
      changes.set(changes.get() + 1);
    },
  };
}
