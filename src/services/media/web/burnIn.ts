import { burnIn as carryOut } from '../burnIn';
import type { ExportEngine } from '../burnIn/types';
import type { SourceFrames } from '../plan';
import type { BurnJob, EncodedVideo } from '../types';
import { listFrames } from './reading/footage';
import { withInput } from './reading/input';
import { readSource, type Source } from './reading/probe';
import { describeTrack, encodeSound, measureLoudness } from './sound/encodeSound';
import { inspect, readLuma } from './writing/inspect';
import { join } from './writing/join';
import { pieceEncoders } from './writing/pieceEncoders';

async function exportEngine(source: Source): Promise<ExportEngine> {
  let listed: SourceFrames;
  return {
    video: source.info,
    soundTracks: await Promise.all(source.sounds.map(describeTrack)),
    listFrames: async (span, signal) => (listed = await listFrames(source, span, signal)),
    encodersFor: (plan) => pieceEncoders(source, plan, () => listed),
    measureLoudness: (...args) => measureLoudness(source, ...args),
    encodeSound: (...args) => encodeSound(source, ...args),
    join: (_plan, ...args) => join(source, ...args),
    inspect,
    readLuma,
    discard: ({ uri }) => URL.revokeObjectURL(uri),
  };
}

export const burnIn = (job: BurnJob): Promise<EncodedVideo> =>
  withInput(job.source, job.signal, async (input, blob) =>
    carryOut(await exportEngine(await readSource(input, blob)), job),
  );
