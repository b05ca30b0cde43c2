import isEqual from 'fast-deep-equal';
import { clamp } from '@/utils/numbers';
import { onSegment, splice } from '../edits/splice';
import { newId } from '../ids';
import type { Captions } from '../model';
import { LONGEST_TITLE, type Logo, type Title, type WordEmphasis } from './schema';
import { TITLE_PRESETS } from './titles';

export const TITLE_MS = { least: 200, usual: 3000 };
export const TITLE_SCALES = { least: 0.4, most: 3 };

/** A title in its preset's place, for three seconds from `startMs`, or for the video's last three. */
export function newTitle(
  fields: Pick<Title, 'text'> & Partial<Pick<Title, 'preset' | 'color' | 'startMs'>>,
  durationMs: number,
): Title {
  const { preset = 'headline', startMs = 0 } = fields;
  const endMs = Math.min(durationMs, Math.round(startMs) + TITLE_MS.usual);
  const { position } = TITLE_PRESETS[preset];
  const span = { startMs: Math.max(0, endMs - TITLE_MS.usual), endMs };
  return withinRules({ ...fields, ...span, id: newId(), preset, position, scale: 1 });
}

function withinRules(title: Title): Title {
  const startMs = Math.max(0, Math.round(title.startMs));
  return {
    ...title,
    text: [...title.text].slice(0, LONGEST_TITLE).join(''),
    startMs,
    endMs: Math.max(Math.round(title.endMs), startMs + TITLE_MS.least),
    position: { x: clamp(title.position.x, 0, 1), y: clamp(title.position.y, 0, 1) },
    scale: clamp(title.scale, TITLE_SCALES.least, TITLE_SCALES.most),
  };
}

const withTitles = (captions: Captions, titles: Title[]): Captions =>
  isEqual(titles, captions.titles ?? []) ? captions : { ...captions, titles };

export const addTitle = (captions: Captions, title: Title) =>
  withTitles(captions, [...(captions.titles ?? []), title]);

/** A title that takes another preset also takes its place, unless the user has moved it. */
export const changeTitle = (captions: Captions, id: string, change: Partial<Omit<Title, 'id'>>) =>
  withTitles(
    captions,
    (captions.titles ?? []).map((title) => {
      if (title.id !== id) return title;
      const unmoved = isEqual(title.position, TITLE_PRESETS[title.preset].position);
      const { position } = unmoved ? TITLE_PRESETS[change.preset ?? title.preset] : title;
      return withinRules({ ...title, position, ...change });
    }),
  );

export const removeTitle = (captions: Captions, id: string) =>
  withTitles(
    captions,
    (captions.titles ?? []).filter((title) => title.id !== id),
  );

/** Null takes the logo off. */
export function setLogo(captions: Captions, logo: Logo | null): Captions {
  const { logo: held = null, ...rest } = captions;
  if (isEqual(logo, held)) return captions;
  return logo ? { ...rest, logo } : rest;
}

/** Changes the parts of a word's emphasis that are named. `undefined` gives a part back to the style. */
export const emphasise = (captions: Captions, segmentId: string, wordId: string, change: WordEmphasis) =>
  onSegment(captions, segmentId, (segment, index) => {
    const at = segment.words.findIndex((word) => word.id === wordId);
    if (at < 0) return captions;
    const { emphasis: held = {}, ...plain } = segment.words[at]!;
    const parts = Object.entries({ ...held, ...change }).filter(
      ([part, value]) => value || (part === 'marked' && value === false),
    );
    const emphasis: WordEmphasis = Object.fromEntries(parts);
    if (isEqual(emphasis, held)) return captions;
    const words = segment.words.slice();
    words[at] = parts.length > 0 ? { ...plain, emphasis } : plain;
    return splice(captions, index, index + 1, [{ ...segment, words }]);
  });
