import { keptRanges, outputLength } from '@/captions/cuts';
import { frameSize } from '@/captions/framing';
import type { Captions } from '@/captions/model';
import type { VideoInfo } from '@/types/video';
import { estimateBytes, planOutput } from '../media/outputPlan';
import type { BurnJob } from '../media/types';

export const PRESET_IDS = ['source', 'whatsapp', 'dataSaver'] as const;
export type PresetId = (typeof PRESET_IDS)[number];

export const SHRINK: Record<PresetId, BurnJob['shrink']> = {
  source: undefined,
  whatsapp: { shortSide: 720, bitsPerSecond: 2_000_000 },
  dataSaver: { shortSide: 480, bitsPerSecond: 800_000 },
};

/** The video as its cuts and shape leave it. */
export const outputOf = (video: VideoInfo, { cuts, shape }: Pick<Captions, 'cuts' | 'shape'>): VideoInfo => ({
  ...video,
  ...frameSize(video, shape),
  durationMs: outputLength(keptRanges(cuts, video.durationMs)),
});

/** The presets worth offering for a video: each gives a smaller file than the one before it. */
export const presetsFor = (video: VideoInfo) =>
  PRESET_IDS.map((id) => {
    const { width, height } = planOutput(video, SHRINK[id]);
    return { id, width, height, bytes: estimateBytes(video, SHRINK[id]) };
  }).filter(({ bytes }, index, all) => bytes < (all[index - 1]?.bytes ?? Infinity));

/** That preset, or the nearest larger one where it would save nothing on this video. */
export const presetFor = (video: VideoInfo, wanted: PresetId) =>
  presetsFor(video)
    .filter(({ id }) => PRESET_IDS.indexOf(id) <= PRESET_IDS.indexOf(wanted))
    .at(-1)!;
