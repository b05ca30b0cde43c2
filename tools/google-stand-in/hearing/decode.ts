import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { SAMPLE_RATE } from '@/captions/model';

export interface Decoded {
  samples: Int16Array;
  /** Of the file as it was sent. */
  channels: number;
  sampleRate: number;
  hasVideo: boolean;
}

/** Decodes a media file's sound to mono 16 kHz. It goes through a file because MP4 cannot be read from a pipe. */
export async function decode(bytes: Uint8Array): Promise<Decoded> {
  const folder = await mkdtemp(join(tmpdir(), 'stand-in-'));
  try {
    const input = join(folder, 'media');
    await writeFile(input, bytes);
    const { stdout, stderr } = await promisify(execFile)(
      join(process.env.FFMPEG_DIR ?? '', 'ffmpeg'),
      ['-hide_banner', '-i', input, '-vn', '-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 's16le', '-'],
      { encoding: 'buffer', maxBuffer: Infinity },
    );
    const [, rate, layout] = /Audio: .*?(\d+) Hz, ([^,]+)/.exec(stderr.toString()) ?? [];
    return {
      samples: new Int16Array(new Uint8Array(stdout).buffer),
      channels: layout === 'mono' || layout === '1 channels' ? 1 : 2,
      sampleRate: Number(rate),
      hasVideo: /Stream .*Video:/.test(stderr.toString()),
    };
  } finally {
    await rm(folder, { recursive: true });
  }
}
