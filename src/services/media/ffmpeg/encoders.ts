import { KEY_FRAME_SECONDS, type OutputPlan } from '../outputPlan';

export interface Encoder {
  /** FFmpeg's name for the encoder. */
  name: string;
  codec: 'h264' | 'mpeg4' | 'prores';
  hardware?: boolean;
  pixelFormat: 'nv12' | 'yuv420p' | 'yuva444p10le';
  /** Ticks a second. A fine clock keeps the frame times of a variable rate as they are. */
  clock: number;
  keyFrameSeconds: number;
  settings(plan: OutputPlan): string[];
}

const H264 = {
  codec: 'h264',
  pixelFormat: 'yuv420p',
  clock: 90_000,
  keyFrameSeconds: KEY_FRAME_SECONDS,
} as const;

/** Without a bit rate, FFmpeg asks for 200 kbit/s. */
const bitRate = (plan: OutputPlan) => ['-b:v', String(plan.bitsPerSecond)];
const ceiling = ({ bitsPerSecond }: OutputPlan) =>
  ['-maxrate', '-bufsize'].flatMap((option) => [option, String(bitsPerSecond)]);

/** Most chips take only NV12, and a few only planar frames. */
const hardware = (name: string, settings: string[]): Encoder[] =>
  (['nv12', 'yuv420p'] as const).map((pixelFormat) => ({
    ...H264,
    name,
    hardware: true,
    pixelFormat,
    settings: (plan) => [...bitRate(plan), ...settings],
  }));

/** Two FFmpegs keep the cores busier than one, but above 720p they would take an export past 500 MB. */
export const encodesAtOnce = ({ width, height }: OutputPlan): number => (width * height > 1280 * 720 ? 1 : 2);

export const threadsFor = (plan: OutputPlan, cores: number): number => Math.ceil(cores / encodesAtOnce(plan));

/** The fastest preset, plus the few tools that save the most bits for their time. Looking further ahead costs memory. */
const X264_TOOLS = [
  'cabac=1:deblock=0,0:8x8dct=1:partitions=i8x8:subme=1',
  'mbtree=1:rc-lookahead=5:sync-lookahead=2:aq-mode=1:aq-strength=0.75:stitchable=1',
].join(':');

/** Left alone, x264 runs half as many threads again as there are cores. Each holds frames, and none is faster. */
const x264 = (cores: number): Encoder => ({
  ...H264,
  name: 'libx264',
  // Each piece of an export starts with a key frame anyway.
  keyFrameSeconds: 12,
  settings: (plan) => [
    ...[
      '-preset',
      'ultrafast',
      '-crf',
      '20.9',
      '-x264-params',
      `${X264_TOOLS}:threads=${threadsFor(plan, cores)}`,
    ],
    // Without a limit on the quantiser, x264 keeps to a ceiling by leaving out bands of the picture.
    ...(plan.capped ? [...ceiling(plan), '-qmax', '45'] : []),
  ],
});

const openH264: Encoder = { ...H264, name: 'libopenh264', settings: bitRate };

/** In every build. Its clock cannot pass 65,535, and it needs more bits than H.264 for the same picture. */
const lastResort: Encoder = {
  name: 'mpeg4',
  codec: 'mpeg4',
  pixelFormat: 'yuv420p',
  clock: 60_000,
  keyFrameSeconds: KEY_FRAME_SECONDS,
  settings: (plan) =>
    plan.capped
      ? [...bitRate(plan), ...ceiling(plan)]
      : ['-b:v', String(Math.round(plan.bitsPerSecond * 1.5))],
};

/** ProRes 4444 is the one format with transparency that Premiere, Resolve and CapCut all import. */
export const TRANSPARENT_ENCODER: Encoder = {
  name: 'prores_aw',
  codec: 'prores',
  pixelFormat: 'yuva444p10le',
  clock: 90_000,
  keyFrameSeconds: 0,
  settings: () => ['-profile:v', '4', '-vendor', 'apl0'],
};

/**
 * To fill MP4's global header, FFmpeg feeds MediaCodec a dummy frame and flushes it, after which some chips give
 * no first key frame. Without that flag, the muxer takes the header from the first real frame.
 */
const MEDIA_CODEC = ['-bitrate_mode', 'vbr', '-flags:v', '-global_header'];

/** The encoders to try, in order. One that a build lacks fails at once. */
export const ENCODERS = {
  android: [...hardware('h264_mediacodec', MEDIA_CODEC), lastResort],
  ios: [...hardware('h264_videotoolbox', ['-profile:v', 'high', '-allow_sw', '1']), lastResort],
  desktop: (cores: number) => [x264(cores), openH264, lastResort],
};
