import isEqual from 'fast-deep-equal';
import { clamp } from '@/utils/numbers';
import { type Captions, type Look, lookOf, type Segment } from '../model';
import type { CaptionStyle } from '../styles/schema';
import { onSegment, sameItems, splice } from './splice';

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

/** A caption's own style after a change to all: it takes the change wherever it was like the rest. */
function followingStyle(own: CaptionStyle, before: CaptionStyle, after: CaptionStyle): CaptionStyle {
  if (own.id !== before.id && after.id !== before.id) return own;
  const keys = Object.keys({ ...own, ...before, ...after }) as (keyof CaptionStyle)[];
  const fields = keys.map((key) => [key, (isEqual(own[key], before[key]) ? after : own)[key]] as const);
  return Object.fromEntries(fields.filter(([, value]) => value !== undefined)) as CaptionStyle;
}

/** The captions under a new shared look, with `own` giving the new value of each caption's own part. */
function withShared<Part extends keyof Look>(
  captions: Captions,
  part: Part,
  value: Look[Part],
  own: (held: Look[Part]) => Look[Part],
): Captions {
  const look = isEqual(value, captions.look[part]) ? captions.look : { ...captions.look, [part]: value };
  const segments = captions.segments.map((segment) =>
    segment.look?.[part] ? override(segment, look, part, own(lookOf(captions, segment)[part])) : segment,
  );
  if (!sameItems(segments, captions.segments)) return { ...captions, look, segments };
  return look === captions.look ? captions : { ...captions, look };
}

/**
 * Changes one part of one caption's look or, with no id, of every caption's. A change to all never undoes what
 * was set for one caption.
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
  if (part !== 'style') return withShared(captions, part, value, (own) => own);
  const style = value as CaptionStyle;
  return withShared(captions, 'style', style, (own) => followingStyle(own, captions.look.style, style));
}

/** Moves one caption or, with no id, all of them, by shares of the frame. Those placed by hand move as far. */
export function moveCaptions(captions: Captions, segmentId: string | null, by: Look['position']): Captions {
  const step = (from: number, length: number) => clamp(Math.round((from + length) * 1000) / 1000, 0, 1);
  const move = ({ x, y }: Look['position']) => ({ x: step(x, by.x), y: step(y, by.y) });
  return segmentId === null
    ? withShared(captions, 'position', move(captions.look.position), move)
    : changeLook(captions, segmentId, 'position', move);
}

/** Gives a caption the project's look again. */
export const resetLook = (captions: Captions, segmentId: string): Captions =>
  onSegment(captions, segmentId, ({ look, ...bare }, index) =>
    look ? splice(captions, index, index + 1, [bare]) : captions,
  );
