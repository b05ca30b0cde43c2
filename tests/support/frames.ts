import { execFileSync } from 'node:child_process';
import { ffmpeg } from './videos';

export interface Frame {
  /** On the file's own clock. */
  timeMs: number;
  width: number;
  height: number;
  rgba: Uint8Array;
}

function ffprobe(path: string, args: string[]) {
  const report = execFileSync('ffprobe', ['-v', 'error', ...args, '-of', 'json', `file:${path}`], {
    maxBuffer: 2 ** 28,
  });
  return JSON.parse(report.toString());
}

/** FFprobe's report on a file, with its first video and audio streams picked out. */
export function inspect(path: string) {
  const report = ffprobe(path, ['-show_streams', '-show_format']);
  const first = (type: string) =>
    report.streams.find((stream: { codec_type: string }) => stream.codec_type === type);
  return { ...report, video: first('video'), audio: first('audio') };
}

/** When each frame shows, on the file's own clock. */
export function frameTimesMs(path: string): number[] {
  const { packets } = ffprobe(path, ['-select_streams', 'v:0', '-show_entries', 'packet=pts_time,flags']);
  return (packets as { pts_time: string; flags: string }[])
    .filter(({ flags }) => !flags.includes('D'))
    .map((packet) => Number(packet.pts_time) * 1000)
    .sort((a, b) => a - b);
}

interface DecodeOptions {
  /** The frames to keep, by index. The default is all. */
  indexes?: number[];
  /** Scales the upright picture to this size. */
  size?: { width: number; height: number };
}

/** Decodes frames to upright RGBA, by the colour that the file is tagged with. */
export function decodeFrames(path: string, { indexes, size }: DecodeOptions = {}): Frame[] {
  const { width, height } = size ?? inspect(path).video;
  const times = frameTimesMs(path).filter((_, index) => indexes?.includes(index) ?? true);
  const select = indexes ? `select='${indexes.map((index) => `eq(n,${index})`).join('+')}',` : '';
  const bytes = ffmpeg([
    ...[
      '-i',
      `file:${path}`,
      '-vf',
      `${select}scale=${width}:${height}:flags=area+accurate_rnd+full_chroma_int`,
    ],
    ...['-frames:v', String(times.length), '-fps_mode', 'passthrough', '-enc_time_base', '1/90000'],
    ...['-pix_fmt', 'rgba', '-f', 'rawvideo', '-'],
  ]);
  const length = width * height * 4;
  return times.slice(0, bytes.length / length).map((timeMs, index) => ({
    timeMs,
    width,
    height,
    rgba: bytes.subarray(index * length, (index + 1) * length),
  }));
}

/** The frame on screen at a time. */
export function frameAt(path: string, timeMs: number): Frame {
  const shown = frameTimesMs(path).filter((time) => time <= timeMs + 0.001).length;
  return decodeFrames(path, { indexes: [Math.max(0, shown - 1)] })[0]!;
}

export function pixelAt({ width, rgba }: Pick<Frame, 'width' | 'rgba'>, x: number, y: number): number[] {
  const at = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [...rgba.subarray(at, at + 3)];
}

export const colourDistance = (a: number[], b: number[]): number =>
  Math.max(...a.map((value, channel) => Math.abs(value - b[channel]!)));

/** The pixels that stand out from a flat background, taken from the top left corner: their count and box. */
export function inkOf(frame: Frame, threshold = 48) {
  const { width, height, rgba } = frame;
  const ink = { count: 0, left: width, top: height, right: 0, bottom: 0 };
  const differs = (at: number, channel: number) => Math.abs(rgba[at + channel]! - rgba[channel]!) > threshold;
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      if (!differs(at, 0) && !differs(at, 1) && !differs(at, 2)) continue;
      ink.count++;
      ink.left = Math.min(ink.left, x);
      ink.top = Math.min(ink.top, y);
      ink.right = Math.max(ink.right, x + 1);
      ink.bottom = y + 1;
    }
  }
  return ink;
}
