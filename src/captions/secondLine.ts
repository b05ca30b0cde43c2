import { clamp } from '@/utils/numbers';
import { firstEndingAfter, type Look, type Segment } from './model';
import type { Shown, ShownLook } from './shown';
import { FALLBACK_FONT_IDS } from './styles/fonts';
import type { CaptionStyle } from './styles/schema';

const SIZE = { share: 0.64, leastPt: 36, mostPt: 46 };

/** Plain and still, since it is read whole and must not compete. Small letters need a plate to read on any footage. */
function quietStyle({ sizePt }: CaptionStyle): CaptionStyle {
  return {
    id: 'second',
    name: 'second',
    sinhalaFontId: FALLBACK_FONT_IDS.sinhala,
    englishFontId: FALLBACK_FONT_IDS.latin,
    sizePt: Math.min(0.8 * sizePt, clamp(sizePt * SIZE.share, SIZE.leastPt, SIZE.mostPt)),
    color: '#FFFFFF',
    outline: null,
    background: '#000000A6',
    highlight: null,
    smart: null,
    animation: null,
    lineSpacing: 0.95,
  };
}

const known = new WeakMap<Look, { above: ShownLook; below: ShownLook }>();

/** The looks of the main caption and of the second line, on either side of the project's position. */
function sidesOf(look: Look) {
  if (!known.has(look)) {
    const box = look.box.mode === 'fit' ? look.box : ({ mode: 'fit', maxWidth: look.box.width } as const);
    const below: ShownLook = { style: quietStyle(look.style), position: look.position, box, side: 'below' };
    known.set(look, { above: { ...look, side: 'above' }, below });
  }
  return known.get(look)!;
}

/** Sets the second line under the main captions. It goes along wherever a caption has a place of its own. */
export function stacked(look: Look, segments: readonly Segment[], lines: readonly Segment[]) {
  if (lines.length === 0) return { look, second: [] };
  const { above, below } = sidesOf(look);
  const moved = segments.filter((segment) => segment.look?.position);
  const second: Shown[] = [];
  for (const line of lines) {
    let fromMs = line.startMs;
    const showUntil = (endMs: number, own: ShownLook) => {
      if (endMs > fromMs) second.push({ ...line, startMs: fromMs, endMs, look: own });
      fromMs = Math.max(fromMs, endMs);
    };
    for (let at = firstEndingAfter(moved, fromMs); (moved[at]?.startMs ?? Infinity) < line.endMs; at++) {
      const { startMs, endMs, look: own } = moved[at]!;
      showUntil(startMs, below);
      showUntil(Math.min(endMs, line.endMs), { ...below, position: own!.position! });
    }
    showUntil(line.endMs, below);
  }
  return { look: above, second };
}
