import isEqual from 'fast-deep-equal';
import { clamp } from '@/utils/numbers';
import { type Captions, type Look, lookOf, type Size } from '../model';
import type { Area } from '../placement';
import { changeLook } from './look';

/** A line with its outline, shadow or plate, in text sizes. Sinhala's signs make it tall. */
const LINE_EM = 1.6;
/** Text sizes are points on a frame with this shorter side. */
const SIDE_PT = 1080;

const rounded = (share: number) => Math.round(share * 1000) / 1000;

function withinZone({ style, position, box }: Look, zone: Area, frame: Size, lines: number) {
  // The zones lie left of the middle. A centred caption stays centred, and gives up the difference.
  const centredRoom = 2 * Math.min(0.5 - zone.x, zone.x + zone.width - 0.5);
  const width = rounded(Math.min((box.mode === 'fixed' ? box.width : box.maxWidth) ?? 1, centredRoom));
  const emShare = (style.sizePt * Math.min(frame.width, frame.height)) / SIDE_PT / frame.height;
  const tallest = box.mode === 'fixed' ? box.height : lines * LINE_EM * (style.lineSpacing ?? 1) * emShare;
  const height = Math.min(tallest, zone.height);
  return {
    box: box.mode === 'fixed' ? { ...box, width, height } : { ...box, maxWidth: width },
    position: {
      x: rounded(clamp(position.x, zone.x + width / 2, zone.x + zone.width - width / 2)),
      y: rounded(clamp(position.y, zone.y + height / 2, zone.y + zone.height - height / 2)),
    },
  };
}

/** Narrows and moves one caption or, with no id, all of them, as little as keeps them inside a safe zone. */
export function keepInZone(captions: Captions, segmentId: string | null, zone: Area, frame: Size): Captions {
  const lines = (captions.wordsPerCaption ? 2 : 3) + (captions.show?.second ? 1.5 : 0);
  function fit(held: Captions, id: string | null, look: Look) {
    const { box, position } = withinZone(look, zone, frame, lines);
    if (isEqual([box, position], [look.box, look.position])) return held;
    return changeLook(
      changeLook(held, id, 'box', () => box),
      id,
      'position',
      () => position,
    );
  }
  const shared = segmentId === null ? fit(captions, null, captions.look) : captions;
  return shared.segments
    .filter(({ id, look }) => (segmentId === null ? look : id === segmentId))
    .reduce((held, segment) => fit(held, segment.id, lookOf(held, segment)), shared);
}
