import { keepInZone } from '@/captions/edits/safeZone';
import { layersOf } from '@/captions/layers';
import { lookOf } from '@/captions/model';
import { SAFE_ZONES } from '@/captions/placement';
import { loadNodeRenderer } from '../../tools/skia/nodeRenderer';
import { caption, inkOf, lookWith, PORTRAIT, preview } from './testing/pictures';

const TEXTS = [
  'ශ්‍රී ලංකාවේ අධ්‍යාපනය ගැන කෞතුකාගාරයේ ප්‍රදර්ශනය බලන්න',
  'what a long caption looks like when somebody talks',
];

let renderer;
beforeAll(async () => (renderer = await loadNodeRenderer()));

const cases = Object.keys(SAFE_ZONES).flatMap((name) => [
  [name, null],
  [name, 3],
]);

test.each(cases)(
  'choosing the %s zone brings every caption inside it, with %s words at once',
  (name, wordsPerCaption) => {
    const zone = SAFE_ZONES[name];
    const [shared, placed] = TEXTS.map((text, index) => ({
      ...caption(text, index * 20_000),
      id: `${index}`,
    }));
    const before = {
      look: lookWith('classic', {}, { position: { x: 0.5, y: 0.9 }, box: { mode: 'fit' } }),
      segments: [shared, { ...placed, look: { position: { x: 0.9, y: 0.02 } } }],
      wordsPerCaption,
    };
    const layers = layersOf(keepInZone(before, null, zone, PORTRAIT));
    for (const page of layers.segments) {
      const ink = inkOf(preview(renderer, page, lookOf(layers, page), page.endMs - 1));
      const margins = [
        ink.left / PORTRAIT.width - zone.x,
        ink.top / PORTRAIT.height - zone.y,
        zone.x + zone.width - ink.right / PORTRAIT.width,
        zone.y + zone.height - ink.bottom / PORTRAIT.height,
      ];
      expect(ink.count).toBeGreaterThan(0);
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
    }
  },
);
