import fc from 'fast-check';
import { loadNodeGraphics } from '../../../tools/skia/nodeRenderer';
import { markIn, sidewaysPhoto } from '../../../tests/support/photos';
import { preparePhoto } from '../images/photo';
import { planMesh } from './camera';
import { clipSize, openFilm } from './film';
import { boxAround, readScene } from './scene';

const BOX = [300, 350, 950, 650];
const FIGURE = [
  [300, 450],
  [300, 550],
  [950, 650],
  [950, 350],
];
const read = (reply) => readScene(JSON.stringify(reply));

describe("the model's reply", () => {
  test('is read as [y, x] in thousandths, in a code fence too', () => {
    const scene = readScene(
      `\`\`\`json\n${JSON.stringify({ horizon: 400, box_2d: BOX, outline: FIGURE })}\n\`\`\``,
    );
    expect(scene).toEqual({
      horizon: 0.4,
      guessed: false,
      outline: FIGURE.map(([y, x]) => ({ x: x / 1000, y: y / 1000 })),
    });
  });

  test.each([
    ['has x and y swapped', FIGURE.map(([y, x]) => [x, y])],
    [
      'crosses itself',
      [
        [300, 350],
        [950, 650],
        [300, 650],
        [950, 350],
      ],
    ],
    ['is not points', 'none'],
    ['is empty', []],
  ])('falls back on the box where the outline %s', (_, outline) => {
    const scene = read({ horizon: 400, box_2d: BOX, outline });
    expect(scene.outline).toHaveLength(6);
    expect(boxAround(scene.outline)).toEqual({ top: 0.3, left: 0.35, bottom: 0.95, right: 0.65 });
  });

  test.each([
    'I cannot help with that.',
    '',
    '{"horizon": 0.4, "box_2d": [0.3, 0.3, 0.9, 0.6]}',
    '{"horizon": 4000, "box_2d": [300, 350, 3000, 650]}',
    '{"horizon": 400, "box_2d": [0, 0, 1000, 1000]}',
  ])('gives a guess, and says so, for %j', (text) => expect(readScene(text).guessed).toBe(true));

  test('may find an open view with no subject', () => {
    expect(read({ horizon: 300, box_2d: [], outline: [] })).toEqual({
      horizon: 0.3,
      outline: [],
      guessed: false,
    });
  });
});

test('a clip keeps the shape of its photo, and refuses a strip or a speck', () => {
  expect(clipSize({ width: 864, height: 1536 })).toEqual({ width: 720, height: 1280 });
  expect(clipSize({ width: 101, height: 101 })).toEqual({ width: 960, height: 960 });
  expect(() => clipSize({ width: 1536, height: 400 })).toThrow('photoTooLong');
  expect(() => clipSize({ width: 40, height: 40 })).toThrow('photoTooSmall');
});

test('whatever the reply, the sheet covers the frame and never folds', () => {
  const at = fc.integer({ min: 0, max: 1000 });
  const outlined = fc.array(fc.tuple(at, at), { minLength: 3, maxLength: 8 }).map((outline) => {
    const { top, left, bottom, right } = boxAround(outline.map(([y, x]) => ({ x, y })));
    return { outline, box_2d: [top, left, bottom, right] };
  });
  const subject = fc.oneof(outlined, fc.constant({ box_2d: [] }));
  fc.assert(
    fc.property(
      at,
      subject,
      fc.integer({ min: 200, max: 1800 }),
      fc.constantFrom(0, 0.3, 1),
      (horizon, found, width, time) => {
        const frame = clipSize({ width, height: 600 });
        const { corners, triangles, placesAt } = planMesh(read({ horizon, ...found }), frame);
        const places = placesAt(time);
        const inside = corners.filter((corner, index) => {
          const { x, y } = places[index];
          const sides = [
            corner.x === 0 && x > 0,
            corner.x === 1 && x < frame.width,
            corner.y === 0 && y > 0,
            corner.y === 1 && y < frame.height,
          ];
          return sides.includes(true);
        });
        expect(inside).toEqual([]);

        let smallest = Infinity;
        for (let first = 0; first < triangles.length; first += 3) {
          const [a, b, c] = triangles.slice(first, first + 3).map((index) => places[index]);
          smallest = Math.min(smallest, ((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x)) / 2);
        }
        expect(smallest).toBeGreaterThan((0.6 * frame.width * frame.height) / (triangles.length / 3));
      },
    ),
  );
});

test('frames are upright and opaque, and the subject moves more than the sky', async () => {
  const graphics = await loadNodeGraphics();
  const photo = preparePhoto(graphics, { name: 'me.jpg', bytes: sidewaysPhoto() });
  const film = openFilm(graphics, photo, read({ horizon: 450, box_2d: BOX }));
  const [first, last] = [0, film.frameCount - 1].map((index) => ({
    ...film,
    rgba: film.frame(index).slice(),
  }));
  film.dispose();

  const travel = (colour) => Math.abs(markIn(last, colour).x - markIn(first, colour).x);
  expect(markIn(first, 'blue').y).toBeLessThan(0.1);
  expect(travel('red')).toBeGreaterThan(3 * travel('blue'));
  for (const { rgba } of [first, last])
    expect(rgba.some((value, at) => at % 4 === 3 && value < 255)).toBe(false);
});
