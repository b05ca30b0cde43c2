import { lookOf } from '../model';
import { snapPosition } from '../placement';
import { STYLE_PRESETS } from '../styles/presets';
import { captionsOf } from '../testing/captions';
import { changeLook, moveCaptions, resetLook } from './look';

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

test('a change to all reaches a caption with its own look, and never undoes what is its own', () => {
  const changed = restyle(restyle(captions, second.id, { color: '#ff0000' }), null, { sizePt: 100 });
  expect(stylesOf(changed)).toMatchObject([{ sizePt: 100 }, { sizePt: 100, color: '#ff0000' }]);
  expect(stylesOf(restyle(changed, null, { color: '#00ff00' }))).toMatchObject([
    { color: '#00ff00' },
    { color: '#ff0000' },
  ]);
  expect(restyle(changed, null, { color: '#ff0000' }).segments[1]).not.toHaveProperty('look');
});

test('a caption in a style of its own keeps all of it when the rest take another', () => {
  const [, own, shared] = STYLE_PRESETS;
  const styled = changeLook(captions, second.id, 'style', () => own);
  expect(stylesOf(changeLook(styled, null, 'style', () => shared))).toEqual([shared, own]);
});

test('a caption placed by hand moves as far when all are nudged, and stays when they are put elsewhere', () => {
  const placesOf = (all) => all.segments.map((segment) => lookOf(all, segment).position);
  const put = (base, id, position) => changeLook(base, id, 'position', () => position);
  const placed = put(put(captions, null, { x: 0.5, y: 0.7 }), second.id, { x: 0.3, y: 0.2 });
  expect(placesOf(moveCaptions(placed, null, { x: 0, y: 0.01 }))).toEqual([
    { x: 0.5, y: 0.71 },
    { x: 0.3, y: 0.21 },
  ]);
  expect(placesOf(put(placed, null, { x: 0.5, y: 0.5 }))[1]).toEqual({ x: 0.3, y: 0.2 });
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
