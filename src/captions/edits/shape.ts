import isEqual from 'fast-deep-equal';
import { cropAround, type Shape, type Sound } from '../framing';
import { followShape } from '../layouts';
import type { Captions, Size } from '../model';
import { byStart, gapsIn } from '../spans';

const MIDDLE = { x: 0.5, y: 0.5 };

const withShape = (captions: Captions, shape: Shape): Captions =>
  isEqual(shape, captions.shape) ? captions : { ...captions, shape };

/** Chooses the export's proportions, or with null the source's own. Crops keep their centres. */
export function setRatio(captions: Captions, source: Size, ratio: Shape['ratio'] | null): Captions {
  const { shape, ...unshaped } = captions;
  if (ratio === (shape?.ratio ?? null)) return captions;
  const shaped = ratio ? withShape(captions, { fill: 'crop', centre: MIDDLE, ...shape, ratio }) : unshaped;
  return followShape(captions, shaped, source);
}

export const setFill = (captions: Captions, fill: Shape['fill']): Captions =>
  captions.shape ? withShape(captions, { ...captions.shape, fill }) : captions;

/** The line along which a crop's centre can move, in shares of the source. Null if the crop is the whole of it. */
export function cropTravel(source: Size, ratio: Shape['ratio']) {
  const crop = cropAround(source, ratio, MIDDLE);
  const spare = { x: 1 - crop.width / source.width, y: 1 - crop.height / source.height };
  const axis = spare.x > spare.y ? 'x' : 'y';
  const length = spare[axis];
  return length < 0.01 ? null : ({ axis, from: (1 - length) / 2, length } as const);
}

/**
 * Moves the crop of the whole video or of one caption. A caption's crop lasts until the next caption, so that the
 * picture does not jump in the pause between them.
 */
export function setCropCentre(
  captions: Captions,
  segmentId: string | null,
  centre: Shape['centre'] | null,
  durationMs: number,
): Captions {
  const { shape, segments } = captions;
  if (!shape) return captions;
  if (segmentId === null) return withShape(captions, { ...shape, centre: centre ?? MIDDLE });
  const index = segments.findIndex(({ id }) => id === segmentId);
  if (index < 0) return captions;
  const span = {
    startMs: index === 0 ? 0 : segments[index]!.startMs,
    endMs: segments[index + 1]?.startMs ?? durationMs,
  };
  const { reframes: held = [], ...shared } = shape;
  const reframes = held.flatMap((each) => gapsIn([span], each).map((part) => ({ ...each, ...part })));
  if (centre) reframes.push({ ...span, centre });
  return withShape(captions, reframes.length > 0 ? { ...shared, reframes: reframes.sort(byStart) } : shared);
}

/** A setting that is off or unchosen is left out, so that untouched sound is known as such. */
export function setSound(captions: Captions, change: Sound): Captions {
  const { sound: held = {}, ...plain } = captions;
  const { level, track } = { ...held, ...change };
  const sound = { ...(level && { level }), ...(track !== undefined && { track }) };
  if (isEqual(sound, held)) return captions;
  return Object.keys(sound).length > 0 ? { ...plain, sound } : plain;
}
