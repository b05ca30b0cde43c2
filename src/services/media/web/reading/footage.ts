import { EncodedPacketSink, type InputVideoTrack, IsobmffInputFormat, type VideoSample } from 'mediabunny';
import type { Span } from '@/captions/model';
import { AppError } from '@/utils/errors';
import { createPacer } from '@/utils/pacer';
import type { SourceFrames } from '../../plan';
import { firstFrom } from '../../plan/frames';
import { canStartAt, framesFrom, isCleanStart } from './decoding';
import { holdsEveryBox } from './mp4Boxes';
import type { Source } from './probe';

const TIMES_ONLY = { metadataOnly: true };
/** A decoder may rightly skip a few frames, such as those that lean on a part cut away. */
const SKIPPABLE_US = 500_000;
/** Frames are stored out of order, by less than this. */
const REORDER_SECONDS = 1;
/** Starting a decoder again costs about as much as decoding this many frames. */
const FRAMES_WORTH_A_SEEK = 8;
const TRIED_KEYS = 4;
/** Containers and decoders round times differently. */
const SLACK_US = 50;

const damaged = (cause?: unknown) => new AppError('media.errors.damaged', {}, { cause });
const microseconds = (seconds: number, { start }: Source) => Math.round((seconds - start) * 1e6);

/** A file whose download or copy stopped early still states its whole length. */
async function refuseCutShort({ input, blob, video, sounds }: Source) {
  // Some recorders misstate the length of a whole file.
  if ((await input.getFormat()) instanceof IsobmffInputFormat && (await holdsEveryBox(blob))) return;
  const stated = (await input.getDurationFromMetadata([video!, ...sounds])) ?? 0;
  if (stated - (await input.computeDuration()) > SKIPPABLE_US / 1e6) throw damaged();
}

/** Whether the edit list leaves any of a frame in view. One of no length can lie at the very end. */
const isShown = ({ timestamp, duration }: { timestamp: number; duration: number }, source: Source) =>
  (timestamp >= source.start || timestamp + duration > source.start + 0.001) &&
  (timestamp < source.videoEnd - 0.001 || timestamp + duration <= source.videoEnd);

/** The key frames that a piece may start at: all of them, or only the clean ones if a few trials fail. */
async function usableKeys(video: InputVideoTrack, keyTimes: number[]): Promise<number[]> {
  const packets = new EncodedPacketSink(video);
  async function those(times: number[], passes: typeof canStartAt) {
    const passing = [];
    for (const time of times)
      if (await passes(video, (await packets.getKeyPacket(time))!)) passing.push(time);
    return passing;
  }
  const tried = keyTimes.slice(1, 1 + TRIED_KEYS);
  if ((await those(tried, canStartAt)).length === tried.length) return keyTimes;
  return [keyTimes[0]!, ...(await those(keyTimes.slice(1), isCleanStart))];
}

export async function listFrames(source: Source, span: Span, signal?: AbortSignal): Promise<SourceFrames> {
  await refuseCutShort(source);
  const pacer = createPacer({ signal });
  const packets = new EncodedPacketSink(source.video!);
  const first =
    (await packets.getKeyPacket(source.start + span.startMs / 1000, TIMES_ONLY)) ??
    (await packets.getFirstKeyPacket(TIMES_ONLY));
  if (!first) throw damaged();
  const until = Math.max(first.timestamp, source.start + span.endMs / 1000) + REORDER_SECONDS;
  const [times, keyTimes]: [number[], number[]] = [[], []];
  for await (const packet of packets.packets(first, undefined, TIMES_ONLY)) {
    await pacer.breathe();
    if (packet.timestamp > until && packet.type === 'key') break;
    if (packet.type === 'key') keyTimes.push(packet.timestamp);
    if (packet.timestamp >= first.timestamp && isShown(packet, source)) times.push(packet.timestamp);
  }
  if (!times.length) throw damaged();
  const inOrder = (seconds: number[]) =>
    Float64Array.from(seconds, (each) => microseconds(each, source)).sort();
  return { timesUs: inOrder(times), keyTimesUs: inOrder(await usableKeys(source.video!, keyTimes)) };
}

/** Gives the source's frames at rising times, and decodes nothing of a long stretch between two of them. */
export function openFootage(source: Source, video: InputVideoTrack, { timesUs, keyTimesUs }: SourceFrames) {
  let samples: AsyncGenerator<VideoSample, void> | undefined;
  let shown: VideoSample | undefined;
  let ahead: VideoSample | undefined;
  let reached = -1;
  let lost = 0;
  const timeOf = (sample: VideoSample) => microseconds(sample.timestamp, source);

  async function close() {
    shown?.close();
    ahead?.close();
    shown = ahead = undefined;
    await samples?.return();
  }

  async function advance(index: number) {
    const wantedUs = timesUs[index]!;
    const keyUs = keyTimesUs[firstFrom(keyTimesUs, wantedUs + 1) - 1] ?? 0;
    if (!samples || firstFrom(timesUs, keyUs) - reached > FRAMES_WORTH_A_SEEK) {
      await close();
      samples = await framesFrom(video, source.start + (wantedUs + SLACK_US) / 1e6);
    }
    reached = index;
    while (!shown || timeOf(shown) < wantedUs - SLACK_US) {
      ahead ??= (await samples.next()).value ?? undefined;
      if (!ahead || (shown && timeOf(ahead) > wantedUs + SLACK_US)) break;
      shown?.close();
      [shown, ahead] = [ahead, undefined];
    }
    if (shown && Math.abs(timeOf(shown) - wantedUs) <= SLACK_US) return;
    if (!shown || ++lost > Math.max(1, (SKIPPABLE_US / 1e6) * source.info.frameRate))
      throw new Error('Frames are lost');
  }

  return {
    close,
    /** The latest frame at or before a time, or else the first. It stays open until the next call. */
    async at(timeUs: number): Promise<VideoSample> {
      const index = Math.max(0, firstFrom(timesUs, timeUs + 1) - 1);
      if (index !== reached) await advance(index).catch((cause) => Promise.reject(damaged(cause)));
      return shown!;
    },
  };
}
