import fc from 'fast-check';
import { createResampler } from './resample';

const tone = (hertz, rate) => (index) => Math.sin((2 * Math.PI * hertz * index) / rate);

function resample(resampler, signal, from, to) {
  const [first, last] = resampler.inputRange(from, to);
  return resampler.run(
    Float32Array.from({ length: last - first }, (_, i) => signal(first + i)),
    from,
    to,
  );
}

const peak = (values) => Math.max(...values.map(Math.abs));

describe.each([8000, 22_050, 44_100, 48_000, 96_000])('from %d Hz to 16 kHz', (rate) => {
  const resampler = createResampler(rate, 16_000);

  test('speech keeps its level and its time, an hour in', () => {
    const from = 3600 * 16_000;
    const output = resample(resampler, tone(3000, rate), from, from + 500);
    expect(peak(output.map((value, i) => value - tone(3000, 16_000)(from + i)))).toBeLessThan(0.002);
  });

  test('windows join exactly', () => {
    const whole = resample(resampler, tone(440, rate), -200, 200);
    fc.assert(
      fc.property(fc.integer({ min: -199, max: 199 }), (cut) => {
        const parts = [
          resample(resampler, tone(440, rate), -200, cut),
          resample(resampler, tone(440, rate), cut, 200),
        ];
        expect(Float32Array.of(...parts[0], ...parts[1])).toEqual(whole);
      }),
      { numRuns: 10 },
    );
  });
});

test.each([8100, 12_000, 20_000])('a note at %d Hz is cut by 70 dB instead of folding back', (hertz) => {
  const output = resample(createResampler(44_100, 16_000), tone(hertz, 44_100), 0, 500);
  expect(20 * Math.log10(peak(output))).toBeLessThan(-70);
});
