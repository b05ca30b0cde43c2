import { SAMPLE_RATE } from '@/captions/model';
import { runFfmpeg } from '../programs';

export interface Decoded {
  samples: Int16Array;
  /** Of the file as it was sent. */
  channels: number;
  sampleRate: number;
  hasVideo: boolean;
}

/** Decodes a media file's sound to mono 16 kHz. */
export async function decode(bytes: Uint8Array): Promise<Decoded> {
  const { output, log } = await runFfmpeg(
    ['-vn', '-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 's16le'],
    bytes,
  );
  const [, rate, layout] = /Audio: .*?(\d+) Hz, ([^,]+)/.exec(log) ?? [];
  return {
    samples: new Int16Array(new Uint8Array(output).buffer),
    channels: layout === 'mono' || layout === '1 channels' ? 1 : 2,
    sampleRate: Number(rate),
    hasVideo: /Stream .*Video:/.test(log),
  };
}
