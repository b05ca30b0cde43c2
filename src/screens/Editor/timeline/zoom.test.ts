import { createZoom, detailAt } from './zoom';

test('an hour zooms out from words to captions and to the whole video in a few taps, and back', () => {
  const zoom = createZoom(3_600_000);
  zoom.fitTo(316);
  const seen = [];
  for (; !zoom.showsWhole(); zoom.step(-1)) seen.push(detailAt(zoom.get()));
  expect([...new Set(seen)]).toEqual(['words', 'captions', 'marks']);
  expect(seen.length).toBeLessThanOrEqual(10);
  expect(zoom.get() * 3_600_000).toBeLessThan(316);
  zoom.toWords();
  expect(detailAt(zoom.get())).toBe('words');
});
