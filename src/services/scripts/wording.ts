import type { Span } from '@/captions/model';
import type { Pace } from '@/captions/speaking/pace';
import { i18n } from '@/i18n/i18n';
import { formatDuration } from '@/utils/format';
import { type Fit, postText, timeParts } from './draft';
import type { Draft } from './model';

/** An estimate on a clock, to the nearest second. */
export const clock = (ms: number): string => formatDuration(ms + 500);

/** `45 s` or `3 min`, and else as on a clock. */
export function lengthLabel(seconds: number): string {
  if (seconds < 60) return i18n.t('scripts.seconds', { n: seconds });
  return seconds % 60 ? clock(seconds * 1000) : i18n.t('scripts.minutes', { n: seconds / 60 });
}

export function fitLabel({ fits, offMs }: Fit): string {
  const time = lengthLabel(Math.round(Math.abs(offMs) / 1000));
  return fits
    ? i18n.t('scripts.fit.fits')
    : i18n.t(offMs > 0 ? 'scripts.fit.over' : 'scripts.fit.under', { time });
}

/** The name of the part at `index` among the `count` that are spoken. */
export function partName(index: number, count: number): string {
  if (index === 0) return i18n.t('scripts.editor.hook');
  return index === count - 1 ? i18n.t('scripts.editor.ending') : i18n.t('scripts.editor.beat', { n: index });
}

export const spanLabel = ({ startMs, endMs }: Span): string => `${clock(startMs)}–${clock(endMs)}`;

const PLACES_NAMED = 3;

/** Where a recording differs from its script. Empty where it does not. */
export function placesLabel(strays: Span[]): string {
  const places = strays.slice(0, PLACES_NAMED).map(spanLabel).join(', ');
  return places && i18n.t('scripts.captioning.straysAt', { places });
}

/** The whole script as plain text, with its times and shots, for a crew or a client. */
export function scriptSheet(draft: Draft, pace: Pace): string {
  const sections = timeParts(draft, pace).map((timed, index, all) => {
    const { spoken, shot } = timed.part;
    const heading = `${partName(index, all.length)} (${spanLabel(timed)})`;
    return [heading, spoken.trim(), shot.trim() && i18n.t('scripts.file.shot', { shot })]
      .filter(Boolean)
      .join('\n');
  });
  return `${[draft.title, ...sections, postText({ ...draft, title: '' })].filter(Boolean).join('\n\n')}\n`;
}
