import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  type InputAudioTrack,
  Mp4OutputFormat,
  type Output,
} from 'mediabunny';
import type { LocalFile } from '@/types/files';
import { sum } from '@/utils/numbers';
import { createPacer } from '@/utils/pacer';
import type { JoinedSound } from '../../burnIn/types';
import type { Piece } from '../../plan';
import type { Watch } from '../../types';
import { REC_709 } from '../picture/yuv';
import { withInput } from '../reading/input';
import type { Source } from '../reading/probe';
import { AAC_FRAME } from '../sound/encodeSound';
import { withWritten } from './inspect';
import { writeFile } from './writeFile';

type Part = { piece: Piece; file: LocalFile };
/** A stretch of an AAC track, in seconds on its file's clock. The output starts where it does. */
type Sound = { track: InputAudioTrack; start: number; end: number };

/** An AAC frame needs the one before it. The output's edit list hides what lies before time 0. */
const LEAD_IN_SECONDS = 0.1;

/** Adds the sound's track, and gives a function that copies its packets up to a time of the output. */
async function addSound(output: Output, { track, start, end }: Sound) {
  const copy = new EncodedAudioPacketSource('aac');
  const { packetCount } = await track.computePacketStats();
  // The muxer may fill gaps with packets of silence.
  const room = Math.ceil(((end - start) * (await track.getSampleRate())) / AAC_FRAME);
  output.addAudioTrack(copy, { maximumPacketCount: Math.max(packetCount, room) + 16 });
  let metadata: EncodedAudioChunkMetadata | undefined = { decoderConfig: (await track.getDecoderConfig())! };
  const packets = new EncodedPacketSink(track).packets();
  let reached = -Infinity;

  return async (seconds: number) => {
    while (reached < seconds) {
      const { value: packet } = await packets.next();
      reached = packet && packet.timestamp < end ? packet.timestamp - start : Infinity;
      if (reached === Infinity) copy.close();
      else if (reached >= -LEAD_IN_SECONDS) {
        await copy.add(packet!.clone({ timestamp: reached }), metadata);
        metadata = undefined;
      }
    }
  };
}

function mux(parts: readonly Part[], sound: Sound | undefined, watch: Watch): Promise<LocalFile> {
  const pacer = createPacer(watch);
  return writeFile(new Mp4OutputFormat({ fastStart: 'reserve' }), async (output) => {
    const copy = new EncodedVideoPacketSource('avc');
    output.addVideoTrack(copy, { maximumPacketCount: sum(parts.map(({ piece }) => piece.frames.length)) });
    const copySoundUntil = sound && (await addSound(output, sound));
    await output.start();

    for (const [index, { piece, file }] of parts.entries()) {
      await withWritten(file, watch.signal, async (video) => {
        let metadata = index
          ? undefined
          : { decoderConfig: { ...(await video.getDecoderConfig())!, colorSpace: REC_709 } };
        for await (const packet of new EncodedPacketSink(video).packets()) {
          await pacer.breathe();
          const timestamp = piece.startUs / 1e6 + packet.timestamp;
          await copy.add(packet.clone({ timestamp }), metadata);
          metadata = undefined;
          // Sound is written beside the pictures that it goes with, so the file plays while it downloads.
          await copySoundUntil?.(timestamp);
        }
      });
      pacer.report((index + 1) / parts.length);
    }
    await copySoundUntil?.(Infinity);
  });
}

/** Copies the pieces and the sound into one fast-start MP4. */
export function join(
  source: Source,
  parts: readonly Part[],
  sound: JoinedSound,
  watch: Watch,
): Promise<LocalFile> {
  if (sound.kind === 'none') return mux(parts, undefined, watch);
  if (sound.kind === 'copy') {
    const { sounds, start, soundEnds } = source;
    return mux(parts, { track: sounds[sound.track]!, start, end: soundEnds[sound.track]! }, watch);
  }
  return withInput(sound.file, watch.signal, async (input) => {
    const track = (await input.getPrimaryAudioTrack())!;
    return mux(parts, { track, start: 0, end: await track.computeDuration() }, watch);
  });
}
