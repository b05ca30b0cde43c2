import { lookOf } from '../model';
import { snapPosition } from '../placement';
import { captionsOf } from '../testing/captions';
import { changeLook, resetLook } from './look';

const captions = captionsOf([['one', 0, 900]], [['දෙක', 1000, 1900]]);
const [first, second] = captions.segments;
const restyle = (base, id, fields) => changeLook(base, id, 'style', (style) => ({ ...style, ...fields }));
const stylesOf = (all) => all.segments.map((segment) => lookOf(all, segment).style);

test('a change to one caption leaves the others, and can be reset', () => {
  const changed = restyle(captions, second.id, { color: '#ff0000' });
  expect(stylesOf(changed).map(({ color }) => color)).toEqual([captions.look.style.color, '#ff0000']);
  expect(changed.segments[0]).toBe(first);
  expect(resetLook(changed, second.id)).toEqual(captions);
});

test('a change to all reaches a caption with its own look, which keeps the rest of it', () => {
  const changed = restyle(restyle(captions, second.id, { color: '#ff0000' }), null, { sizePt: 100 });
  expect(stylesOf(changed)).toMatchObject([{ sizePt: 100 }, { sizePt: 100, color: '#ff0000' }]);
  expect(restyle(changed, null, { color: '#00ff00' }).segments[1]).not.toHaveProperty('look');
});

test('choosing what is already chosen is no edit', () => {
  expect(restyle(captions, null, {})).toBe(captions);
  expect(restyle(captions, first.id, {})).toBe(captions);
});

test('a dragged caption snaps to the middle and to a safe zone, and stays in the frame', () => {
  const size = { width: 0.4, height: 0.1 };
  const zone = { x: 0.1, y: 0.1, width: 0.8, height: 0.7 };
  expect(snapPosition({ x: 0.51, y: 0.76 }, size, zone)).toEqual({
    x: 0.5,
    y: 0.75,
    snappedX: true,
    snappedY: true,
  });
  expect(snapPosition({ x: -1, y: 0.76 }, size, null)).toEqual({
    x: 0.2,
    y: 0.76,
    snappedX: false,
    snappedY: false,
  });
});
