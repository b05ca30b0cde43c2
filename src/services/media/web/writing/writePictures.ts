import { EncodedVideoPacketSource, Mp4OutputFormat } from 'mediabunny';
import type { LocalFile } from '@/types/files';
import { throwIfCancelled } from '@/utils/errors';
import { createPacer } from '@/utils/pacer';
import type { Watch } from '../../types';
import { createPicture, type Picture, REC_709 } from '../picture/yuv';
import { asEncoderFailure, type Encoded, openEncoder } from './h264';
import { writeFile } from './writeFile';

/** When each frame starts, and then when the last one ends, in seconds. */
type Times = readonly number[];

/** A silent, fast-start H.264 MP4. `painterOf` gives the function that puts each frame into the picture. */
export function writePictures(
  config: VideoEncoderConfig,
  times: Times,
  painterOf: (picture: Picture) => (index: number) => Promise<void> | void,
  { signal, onProgress }: Watch,
): Promise<LocalFile> {
  const count = times.length - 1;
  const picture = createPicture(config);
  const paint = painterOf(picture);
  const pacer = createPacer({ signal });

  return writeFile(new Mp4OutputFormat({ fastStart: 'reserve' }), async (output) => {
    const track = new EncodedVideoPacketSource('avc');
    output.addVideoTrack(track, { maximumPacketCount: count });
    await output.start();
    async function add(packets: Encoded[]) {
      for (const { packet, decoderConfig } of packets) {
        await track
          .add(packet, { decoderConfig: { ...decoderConfig, colorSpace: REC_709 } })
          .catch(asEncoderFailure);
      }
    }

    const encoder = openEncoder(config, signal);
    try {
      for (let index = 0; index < count; index++) {
        await pacer.breathe();
        await paint(index);
        await add(await encoder.encode(picture, times[index]!, times[index + 1]! - times[index]!));
        onProgress?.((index + 1) / count);
      }
      await add(await encoder.flush(picture));
    } catch (error) {
      throwIfCancelled(signal);
      throw error;
    } finally {
      encoder.close();
    }
  });
}
