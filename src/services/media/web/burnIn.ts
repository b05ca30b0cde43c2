import { EncodedPacketSink, type Input, IsobmffInputFormat, VideoSampleSink } from 'mediabunny';
import { layersOf } from '@/captions/layers';
import { measureCaptions, planSprites, type SpritePlan } from '@/rendering/sprites';
import { AppError, throwIfCancelled } from '@/utils/errors';
import { AUDIO_BITS_PER_SECOND, type OutputPlan, planOutput } from '../outputPlan';
import type { BurnJob, EncodedVideo } from '../types';
import { type Encoded, encoderFailure, openEncoder } from './h264';
import { withInput } from './input';
import { inLanes } from './lanes';
import { holdsEveryBox } from './mp4Boxes';
import { readSource, type Source } from './probe';

import { copiedSound, encodedSound } from './soundTrack';
import { planStretches, SHORTEST_SECONDS, type Stretch } from './stretches';
import { uprightInto } from './upright';
import { writeVideo } from './writeVideo';
import { blend, createPicture } from './yuv';

/** The finished packets that a lane may hold: about this many bytes' worth. */
const LANE_BUFFER_BYTES = 32 * 2 ** 20;
/** A decoder may rightly skip a few frames, such as those that lean on a part cut away. */
const SKIPPABLE_SECONDS = 0.5;
/** Times in seconds carry rounding errors far smaller than this, which must not tip a frame into another ms. */
const SLACK_SECONDS = 1e-7;

/** How many frames the track shows, and when its key frames come. */
async function indexFrames(source: Source) {
  const keyTimes: number[] = [];
  let packets = 0;
  let shown = 0;
  for await (const packet of new EncodedPacketSink(source.video).packets(undefined, undefined, {
    metadataOnly: true,
  })) {
    if (packet.type === 'key') keyTimes.push(packet.timestamp);
    if (isShown(packet, source)) shown++;
    packets++;
  }
  return { keyTimes, packets, shown };
}

/** Whether the edit list leaves any of a frame in view. One of no length can lie at the very end. */
const isShown = ({ timestamp, duration }: { timestamp: number; duration: number }, source: Source) =>
  (timestamp >= source.start || timestamp + duration > source.start + 0.001) &&
  (timestamp < source.videoEnd - 0.001 || timestamp + duration <= source.videoEnd);

/** One decoder, caption painter and encoder, which turn stretches of the source into packets. */
function openLane(
  sprites: SpritePlan,
  source: Source,
  plan: OutputPlan,
  config: VideoEncoderConfig,
  signal: AbortSignal,
) {
  const encoder = openEncoder(config, signal);
  const picture = createPicture(plan);
  const fill = uprightInto(picture, plan.picture);
  let sprite: { key: string | number; rgba: Uint8Array } | undefined;

  function addCaption(timeMs: number) {
    const key = sprites.keyAt(timeMs);
    if (key === null) return;
    if (key !== sprite?.key) sprite = { key, rgba: sprites.render(timeMs) };
    blend(picture, sprite.rgba, sprites.rect);
  }

  return {
    async *burn({ from, to }: Stretch, onFrame: () => void): AsyncGenerator<Encoded> {
      for await (const sample of new VideoSampleSink(source.video).samples(from, to)) {
        try {
          throwIfCancelled(signal);
          if (!isShown(sample, source) || (from > source.start && sample.timestamp < from)) continue;
          await fill(sample);
        } finally {
          sample.close();
        }
        const seconds = Math.max(0, sample.timestamp - source.start);
        const duration = sample.timestamp + sample.duration - source.start - seconds;
        addCaption(Math.floor((seconds + SLACK_SECONDS) * 1000));
        yield* await encoder.encode(picture, seconds, Math.max(0, duration));
        onFrame();
      }
      yield* await encoder.flush();
    },
    close() {
      encoder.close();
      sprites.dispose();
    },
  };
}

/** A file whose download or copy stopped early still states its whole length. */
async function refuseCutShort(input: Input, blob: Blob, { video, audio }: Source) {
  // Some recorders misstate the length of a whole file.
  if ((await input.getFormat()) instanceof IsobmffInputFormat && (await holdsEveryBox(blob))) return;
  const stated = (await input.getDurationFromMetadata(audio ? [video, audio] : [video])) ?? 0;
  if (stated - (await input.computeDuration()) > SKIPPABLE_SECONDS)
    throw new AppError('media.errors.damaged');
}

async function soundOf({ audio, start, audioEnd }: Source, { capped }: OutputPlan) {
  if (!audio) return undefined;
  const { averageBitrate } = await audio.computePacketStats(500);
  const copyable =
    (await audio.getCodec()) === 'aac' && !(capped && averageBitrate > 1.1 * AUDIO_BITS_PER_SECOND);
  const span = { from: start, to: audioEnd };
  return copyable ? copiedSound(audio, span) : encodedSound(audio, span, AUDIO_BITS_PER_SECOND);
}

export const burnIn = (job: BurnJob): Promise<EncodedVideo> =>
  withInput(job.source, job.signal, async (input, blob) => {
    const source = await readSource(input, blob);
    const { start, videoEnd: end, info } = source;
    const plan = planOutput(info, job.shrink);
    const reaches = await measureCaptions(job.renderer, layersOf(job.captions), plan.picture, job.signal);
    const openSprites = () => planSprites(job.renderer, layersOf(job.captions), plan.picture, reaches);
    const { keyTimes, packets, shown } = await indexFrames(source);
    await refuseCutShort(input, blob, source);
    const buffer = Math.ceil((LANE_BUFFER_BYTES * 8 * info.frameRate) / plan.bitsPerSecond);

    async function* encode(config: VideoEncoderConfig, laneCount: number, signal: AbortSignal) {
      const lanes = Array.from({ length: laneCount }, () =>
        openLane(openSprites(), source, plan, config, signal),
      );
      let frames = 0;
      const onFrame = () => job.onProgress?.(Math.min(1, ++frames / shown));
      try {
        const stretches = planStretches(keyTimes, { from: start, to: end }, laneCount);
        yield* inLanes(stretches, { laneCount, buffer }, (stretch, lane) =>
          lanes[lane]!.burn(stretch, onFrame),
        );
      } catch (cause) {
        throw cause instanceof AppError ? cause : new AppError('media.errors.damaged', {}, { cause });
      } finally {
        for (const lane of lanes) lane.close();
      }
      // Frames lost at a cut would not be lost by a single lane, which is tried next.
      if (laneCount > 1 && frames !== shown) throw encoderFailure();
      if (!frames || shown - frames > SKIPPABLE_SECONDS * info.frameRate)
        throw new AppError('media.errors.damaged');
    }

    return writeVideo({
      settings: plan,
      maxFrames: packets,
      maxLanes: Math.min(keyTimes.length, Math.floor((end - start) / SHORTEST_SECONDS)),
      encode,
      addSound: await soundOf(source, plan),

      signal: job.signal,
    });
  });
