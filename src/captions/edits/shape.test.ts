import { cropAt } from '../framing';
import { captionsSchema } from '../model';
import { captionsOf } from '../testing/captions';
import { cropTravel, setCropCentre, setRatio, setSound } from './shape';

const HD = { width: 1920, height: 1080 };
const VIDEO_MS = 9000;
const captions = captionsOf([['one', 500, 1500]], [['දෙක', 3000, 4000]], [['three', 6000, 7000]]);
const reel = setRatio(captions, HD, '9:16');
const leftEdges = ({ shape }) => [0, 2999, 3000, 5999, 6000].map((ms) => cropAt(HD, shape, ms).x);

test('a crop travels from one edge of the picture to the other', () => {
  const { axis, from, length } = cropTravel(HD, '9:16');
  const edgeAt = (x) => leftEdges(setCropCentre(reel, null, { x, y: 0.5 }, VIDEO_MS))[0];
  expect([axis, edgeAt(from), edgeAt(from + length)]).toEqual(['x', 0, 1920 - 608]);
  expect(cropTravel({ width: 1080, height: 1920 }, '1:1').axis).toBe('y');
  expect(cropTravel(HD, '16:9')).toBeNull();
});

test('one caption’s crop lasts until the next caption, outlives a move of the rest, and can be taken back', () => {
  const { id } = captions.segments[1];
  const own = setCropCentre(reel, id, { x: 1, y: 0.5 }, VIDEO_MS);
  expect(leftEdges(own)).toEqual([656, 656, 1312, 1312, 656]);
  expect(leftEdges(setCropCentre(own, null, { x: 0, y: 0.5 }, VIDEO_MS))).toEqual([0, 0, 1312, 1312, 0]);
  expect(captionsSchema.parse(own)).toEqual(own);
  expect(setCropCentre(own, id, null, VIDEO_MS)).toEqual(reel);
});

test('sound that is put back as it was leaves no trace', () => {
  const chosen = setSound(setSound(captions, { level: true }), { track: 0 });
  expect(chosen.sound).toEqual({ level: true, track: 0 });
  expect(setSound(chosen, { level: false, track: undefined })).toStrictEqual(captions);
});
