import type { Logo, Title } from './branding/schema';
import { type Captions, firstEndingAfter, lookOf, type Span } from './model';
import { pagesOf } from './pages';
import { stacked } from './secondLine';
import type { Shown, ShownLook } from './shown';
import { emphasesOf, shownText } from './styles/emphasis';
import { segmentsOfTrack, showOf } from './tracks/view';

/** What shows over the picture, as plain data. The preview, the sprites and an export's fingerprint all take it. */
export interface Layers {
  look: ShownLook;
  /** The main captions, a page at a time. In time order, never overlapping. */
  segments: readonly Shown[];
  /** The smaller line under them. In time order, never overlapping. */
  second: readonly Shown[];
  titles: readonly Title[];
  logo: Logo | null;
}

const known = new WeakMap<Captions, Layers>();

/** The same document gives the same layers, and an edit costs only a look at the captions that it changed. */
export function layersOf(captions: Captions): Layers {
  let layers = known.get(captions);
  if (!layers) {
    const { look, wordsPerCaption, titles = [], logo = null } = captions;
    const { main, second } = showOf(captions);
    const segments = segmentsOfTrack(captions, main);
    layers = {
      ...stacked(look, segments, second ? segmentsOfTrack(captions, second) : []),
      segments: wordsPerCaption === null ? segments : pagesOf(segments, wordsPerCaption),
      titles,
      logo,
    };
    known.set(captions, layers);
  }
  return layers;
}

function showingIn(segments: readonly Shown[], { startMs, endMs }: Span): Shown[] {
  const from = firstEndingAfter(segments, startMs);
  let to = from;
  while (to < segments.length && segments[to]!.startMs < endMs) to++;
  return segments.slice(from, to);
}

/** Only what shows at some time in the span, with its times unchanged. Its cost follows the span's length. */
export const layersWithin = (layers: Layers, span: Span): Layers => ({
  ...layers,
  segments: showingIn(layers.segments, span),
  second: showingIn(layers.second, span),
  titles: layers.titles.filter(({ startMs, endMs }) => startMs < span.endMs && endMs > span.startMs),
});

const WHOLE: Span = { startMs: 0, endMs: Infinity };

/**
 * All that decides the layers' pixels in a span, but for the fonts' files, as data to hash. It holds no ids or
 * names, and its times count from the span's start, so a stretch that has only moved is still known.
 */
export function appearanceOf(layers: Layers, span = WHOLE): unknown {
  const { segments, second, titles, logo } = layersWithin(layers, span);
  const times = ({ startMs, endMs }: Span) => [startMs - span.startMs, endMs - span.startMs];
  const looks = new Map<string, number>();
  const numbers = new Map<Shown['look'], number>();
  function numberOfLook(segment: Shown) {
    if (!numbers.has(segment.look)) {
      const look = lookOf(layers, segment);
      const key = JSON.stringify({ ...look, style: { ...look.style, id: undefined, name: undefined } });
      if (!looks.has(key)) looks.set(key, looks.size);
      numbers.set(segment.look, looks.get(key)!);
    }
    return numbers.get(segment.look);
  }
  const caption = (segment: Shown) => [
    times(segment),
    numberOfLook(segment),
    segment.words.map((word) => [shownText(word), times(word), word.breakAfter]),
    emphasesOf(segment, lookOf(layers, segment).style),
  ];
  const { sinhalaFontId, englishFontId } = layers.look.style;
  const title = (each: Title) => [
    { ...each, id: undefined, startMs: undefined, endMs: undefined, sinhalaFontId, englishFontId },
    times({ startMs: Math.max(each.startMs, span.startMs), endMs: Math.min(each.endMs, span.endMs) }),
  ];
  return [segments.map(caption), second.map(caption), titles.map(title), logo, [...looks.keys()]];
}
