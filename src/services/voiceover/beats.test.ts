import { beatsIn, photosOf } from './beats';

test.each([
  ['One. Two.\n\nThree.', ['One. Two.', 'Three.']],
  ['It is Rs. 50 now. ඉක්මනට එන්න!', ['It is Rs. 50 now.', 'ඉක්මනට එන්න!']],
  ['', []],
])('the beats of %j', (text, beats) => expect(beatsIn(text)).toEqual(beats));

test('a long text is gathered into few enough beats to give photos to, and loses no word', () => {
  const text = Array.from({ length: 500 }, (_, n) => `Line ${n}.`).join(' ');
  expect(beatsIn(text).length).toBeLessThanOrEqual(60);
  expect(beatsIn(text).join(' ')).toBe(text);
});

test('a photo comes just before its beat, and the first shows from the start', () => {
  const words = [0, 500, 1000, 3000, 3450, 4000].map((startMs) => ({
    text: 'a',
    startMs,
    endMs: startMs + 400,
  }));
  const photo = (imageId) => ({ imageId, aspect: 1 });
  const beats = [
    { text: 'a a' },
    { text: 'a', photo: photo('x') },
    { text: 'a', photo: photo('y') },
    { text: 'a a', photo: photo('z') },
  ];
  expect(photosOf(beats, words).map(({ imageId, startMs }) => [imageId, startMs])).toEqual([
    ['x', 0],
    ['y', 2850],
    ['z', 3400],
  ]);
});
