import { clamp } from '@/utils/numbers';
import { createStore } from '@/utils/store';

/** Timeline points per millisecond. */
const CLOSEST = 0.8;
const USUAL = { narrow: 0.2, wide: 0.15 };
/** Below these scales, words give way to captions, and captions to bare marks. */
const LEAST = { words: 0.08, captions: 0.008 };

/** The room before and after the video, for the trim handles. */
export const TRACK_MARGIN = 28;

export const detailAt = (scale: number) =>
  scale >= LEAST.words ? 'words' : scale >= LEAST.captions ? 'captions' : 'marks';

/** The timeline's scale, from half a second across a phone to the whole video. */
export function createZoom(durationMs: number) {
  const scale = createStore(USUAL.narrow);
  let width = 360;
  /** Zero asks for the whole video, whatever the width. */
  let wanted: number | undefined;
  const whole = () => Math.min(CLOSEST, (width - 2 * TRACK_MARGIN) / durationMs);

  function want(next: number | undefined) {
    wanted = next;
    scale.set(clamp(wanted ?? (width > 800 ? USUAL.wide : USUAL.narrow), whole(), CLOSEST));
  }
  const by = (factor: number) => want(scale.get() * factor);

  return {
    get: scale.get,
    subscribe: scale.subscribe,
    by,
    /** A button's step, which is longer where no words show. */
    step: (direction: -1 | 1) =>
      by((scale.get() * 1.5 ** Math.min(0, direction) < LEAST.words ? 3 : 1.5) ** direction),
    toWhole: () => want(0),
    toWords: () => want(detailAt(scale.get()) === 'words' ? wanted : undefined),
    showsWhole: () => scale.get() <= whole(),
    fitTo: (points: number) => {
      width = points;
      want(wanted);
    },
  };
}
