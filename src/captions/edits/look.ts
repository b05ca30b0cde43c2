import isEqual from 'fast-deep-equal';
import { type Captions, type Look, lookOf, type Segment } from '../model';
import { onSegment, splice } from './splice';

/** The segment with one part overridden. An override that equals the project's is dropped. */
function override<Part extends keyof Look>(
  segment: Segment,
  base: Look,
  part: Part,
  value: Look[Part],
): Segment {
  const { look: held, ...bare } = segment;
  const look: Partial<Look> = { ...held, [part]: value };
  if (isEqual(value, base[part])) delete look[part];
  if (isEqual(look, held ?? {})) return segment;
  return Object.keys(look).length > 0 ? { ...bare, look } : bare;
}

/**
 * Changes one part of one caption's look or, with no id, of every caption's. Captions with a look of their own
 * take the change too, and keep whatever it leaves alone.
 */
export function changeLook<Part extends keyof Look>(
  captions: Captions,
  segmentId: string | null,
  part: Part,
  change: (value: Look[Part]) => Look[Part],
): Captions {
  if (segmentId !== null) {
    return onSegment(captions, segmentId, (segment, index) =>
      splice(captions, index, index + 1, [
        override(segment, captions.look, part, change(lookOf(captions, segment)[part])),
      ]),
    );
  }
  const value = change(captions.look[part]);
  const look = isEqual(value, captions.look[part]) ? captions.look : { ...captions.look, [part]: value };
  const segments = captions.segments.map((segment) =>
    segment.look?.[part] ? override(segment, look, part, change(lookOf(captions, segment)[part])) : segment,
  );
  if (segments.some((segment, index) => segment !== captions.segments[index]))
    return { ...captions, look, segments };
  return look === captions.look ? captions : { ...captions, look };
}

/** Gives a caption the project's look again. */
export const resetLook = (captions: Captions, segmentId: string): Captions =>
  onSegment(captions, segmentId, ({ look, ...bare }, index) =>
    look ? splice(captions, index, index + 1, [bare]) : captions,
  );
