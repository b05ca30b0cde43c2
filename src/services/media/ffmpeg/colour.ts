import type { Stream } from './streams';

/** How a picture's numbers map to light, in FFmpeg's names. */
export interface Colour {
  matrix: 'bt709' | 'bt470bg' | 'smpte170m' | 'bt2020nc';
  primaries: string;
  transfer: string;
}

export const BT709: Colour = { matrix: 'bt709', primaries: 'bt709', transfer: 'bt709' };

const MATRICES = ['bt709', 'bt470bg', 'smpte170m', 'bt2020nc'] as const;
const STANDARD_PRIMARIES = ['bt709', 'bt470bg', 'smpte170m'];
const WIDE_PRIMARIES = ['bt2020', 'smpte431', 'smpte432'];
const SRGB = 'iec61966-2-1';

export const isRgb = (video: Stream): boolean => /rgb|bgr|gbr|pal8/.test(video.pix_fmt ?? '');

export const rangeOf = (video: Stream): 'pc' | 'tv' =>
  video.color_range === 'pc' || /^(yuvj|gray)/.test(video.pix_fmt ?? '') || isRgb(video) ? 'pc' : 'tv';

export const isWide = (colour: Colour): boolean =>
  WIDE_PRIMARIES.includes(colour.primaries) || colour.matrix === 'bt2020nc';

/** A standard-range stream's colour. Where the file says nothing, this guesses by size as players do. */
export function colourOf(video: Stream): Colour {
  const isSmall = Math.min(video.width ?? 0, video.height ?? 0) < 720 && !isRgb(video);
  return {
    matrix: MATRICES.find((matrix) => matrix === video.color_space) ?? (isSmall ? 'smpte170m' : 'bt709'),
    primaries:
      [...STANDARD_PRIMARIES, ...WIDE_PRIMARIES].find((name) => name === video.color_primaries) ?? 'bt709',
    transfer: video.color_transfer === SRGB ? SRGB : 'bt709',
  };
}

/** The phone's FFmpeg passes no colour into a graph, so every graph starts by stating it. */
export const labelFilter = ({ matrix, primaries, transfer }: Colour, range: 'pc' | 'tv' = 'tv'): string =>
  `setparams=range=${range}:colorspace=${matrix}:color_primaries=${primaries}:color_trc=${transfer}`;

const SCALER_NAMES = { bt709: 'bt709', bt470bg: 'bt470', smpte170m: 'smpte170m', bt2020nc: 'bt2020' };

export const toRgbFilter = (colour: Colour): string =>
  `scale=in_color_matrix=${SCALER_NAMES[colour.matrix]}:in_range=tv,format=rgb24`;

/** Turns drawn RGB into the video's own YUV. Left alone, FFmpeg would use BT.601 and shift every colour. */
export const fromRgbFilter = (colour: Colour, pixelFormat: string): string =>
  `scale=out_color_matrix=${SCALER_NAMES[colour.matrix]}:out_range=tv:flags=area,format=${pixelFormat}`;

export const colourTagArgs = ({ matrix, primaries, transfer }: Colour): string[] => [
  ...['-color_range', 'tv', '-colorspace', matrix],
  ...['-color_primaries', primaries, '-color_trc', transfer],
];
