import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

declare const afterAll: ((cleanUp: () => void) => void) | undefined;

let root: string | undefined;

/** Removes every folder that `scratchFolder` made. */
export function removeScratch() {
  if (root) rmSync(root, { recursive: true, force: true });
  root = undefined;
}

// Jest's sandbox never sees its process exit.
if (typeof afterAll === 'function') afterAll(removeScratch);
else process.once('exit', removeScratch);

/** An empty folder that goes when the test file ends. */
export function scratchFolder(): string {
  root ??= mkdtempSync(join(tmpdir(), 'caption-tests-'));
  return mkdtempSync(join(root, 'case-'));
}

/** Runs the FFmpeg on the PATH, whichever build is under test, and returns its standard output. */
export const ffmpeg = (args: string[], input?: Uint8Array): Buffer =>
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...args], { input, maxBuffer: 2 ** 31, stdio: 'pipe' });

/** Makes a file from FFmpeg's arguments, and returns its path. */
export function makeFile(name: string, args: string[]): string {
  const path = join(scratchFolder(), name);
  ffmpeg([...args, `file:${path}`]);
  return path;
}

export interface VideoOptions {
  width?: number;
  height?: number;
  seconds?: number;
  frameRate?: number | string;
  /** A sound file, padded or cut to the video's length; false for none. The default is a tone. */
  audio?: string | false;
  /** One flat colour, as FFmpeg names it, or 'pattern' for a moving test card. */
  background?: string;
  /** More video filters, and more output arguments, which override the defaults. */
  filters?: string;
  args?: string[];
  name?: string;
}

/** An H.264 and AAC video tagged BT.709. Its flat default background makes caption pixels easy to find. */
export function makeVideo(options: VideoOptions = {}): string {
  const { width = 360, height = 640, seconds = 2, frameRate = 30, background = '0x305070', audio } = options;
  const shape = `size=${width}x${height}:rate=${frameRate}:duration=${seconds}`;
  const picture = background === 'pattern' ? `testsrc2=${shape}` : `color=${background}:${shape}`;
  const sound = audio ? ['-i', audio] : ['-f', 'lavfi', '-i', 'sine=440:sample_rate=48000'];
  const filters = ['scale=out_color_matrix=bt709:out_range=tv', 'format=yuv420p', options.filters];
  return makeFile(options.name ?? 'video.mp4', [
    ...['-f', 'lavfi', '-i', `${picture},format=rgb24`],
    ...(audio === false ? [] : [...sound, '-af', `apad,atrim=end=${seconds}`, '-c:a', 'aac']),
    ...['-vf', filters.filter(Boolean).join(','), '-c:v', 'libx264', '-preset', 'ultrafast', '-crf', '18'],
    ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709', '-color_range', 'tv'],
    ...(options.args ?? []),
  ]);
}
