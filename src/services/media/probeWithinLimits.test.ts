import { describeError } from '@/i18n/i18n';
import { probeWithinLimits } from './probeWithinLimits';

const lasting = (durationMs) => ({ probe: jest.fn(async () => ({ durationMs })) });
const outcome = (media, sizeBytes = 1) =>
  probeWithinLimits(media, { uri: 'file:///a.mp4', sizeBytes }).catch(describeError);

test('an hour and a frame is taken, and more is refused with its length', async () => {
  expect(await outcome(lasting(3_600_033))).toEqual({ durationMs: 3_600_033 });
  expect(await outcome(lasting(3_700_000))).toBe('This video lasts 1:01:40. The limit is 60 minutes.');
});

test('a file over 8 GB is refused without being read', async () => {
  const media = lasting(1000);
  expect(await outcome(media, 9 * 2 ** 30)).toBe('This video is 9 GB. The limit is 8 GB.');
  expect(media.probe).not.toHaveBeenCalled();
});
