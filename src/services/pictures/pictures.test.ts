import { newLogo } from '@/captions/branding';
import { layersOf } from '@/captions/layers';
import { captionsOf } from '@/captions/testing/captions';
import { drawStills } from '@/rendering/stills';
import { inkOf } from '@/rendering/testing/pictures';
import { memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { loadNodeGraphics } from '../../../tools/skia/nodeRenderer';
import { open } from '../fonts/testing/library';
import { paintImage } from '../images/photo';
import { createPictureStore } from './pictureStore';

const DAY_MS = 24 * 3600_000;
let graphics;
beforeAll(async () => (graphics = await loadNodeGraphics()));

/** Red on its left half, and on its right see-through or, as a JPEG, white. */
function picture(format = 'png', width = 400) {
  const paint = graphics.Skia.Paint();
  paint.setColor(graphics.Skia.Color('red'));
  const draw = (canvas) => canvas.drawRect({ x: 0, y: 0, width: width / 2, height: 200 }, paint);
  return Buffer.from(
    paintImage(graphics, { width, height: 200 }, format, draw, format === 'png' ? null : 'white'),
  );
}

function store(workspace = memoryWorkspace()) {
  return { pictures: createPictureStore(workspace, graphics), disk: workspace.disk };
}

test('after a restart a logo is drawn in its corner, at its size and opacity, with its transparency', async () => {
  const { pictures, disk } = store();
  const logo = {
    ...newLogo(await pictures.add(picture(), 'logo')),
    corner: 'bottomLeft',
    size: 0.2,
    opacity: 0.5,
  };
  const captions = { ...captionsOf(), logo };
  const renderer = await (await open(memoryWorkspace(disk))).library.rendererFor(captions);
  const [{ rect, pixels, startMs, endMs }] = drawStills(renderer, layersOf(captions), {
    width: 1000,
    height: 1000,
  });
  const ink = inkOf(
    { ...rect, pixels },
    (red, green, _, alpha) => red > 250 && green < 5 && Math.abs(alpha - 128) < 3,
  );
  expect([rect.x + ink.left, rect.y + ink.bottom, ink.bottom - ink.top]).toEqual([50, 950, 100]);
  expect(Math.abs(inkOf({ ...rect, pixels }).count - 100 * 100)).toBeLessThanOrEqual(100);
  expect([startMs, endMs]).toEqual([0, Infinity]);
});

test('a picture is stored once, and no larger than a video needs', async () => {
  const { pictures, disk } = store();
  const added = [
    await pictures.add(picture('jpeg', 4000), 'logo'),
    await pictures.add(picture('jpeg', 4000), 'logo'),
  ];
  expect([added[1], added[0].aspect, disk.files.size]).toEqual([added[0], 20, 1]);
});

function vast() {
  const bytes = picture();
  bytes.writeUInt32BE(30_000, 16);
  bytes.writeUInt32BE(30_000, 20);
  return bytes;
}
const half = (bytes) => bytes.subarray(0, bytes.length - 200);

test.each([
  ['an empty file', () => Buffer.alloc(0), 'pictures.errors.wrongKind'],
  ['a renamed SVG', () => Buffer.from('<svg width="1" height="1"/>'), 'pictures.errors.wrongKind'],
  ['part of a PNG', () => half(picture()), 'pictures.errors.damaged'],
  ['part of a JPEG', () => half(picture('jpeg')), 'pictures.errors.damaged'],
  ['a PNG with damage inside', () => picture().fill(7, 80, 200), 'pictures.errors.damaged'],
  ['a small file of 900 megapixels', vast, 'exports.errors.photoTooLarge'],
])('refuses %s with its cause, and stores nothing', async (_, bytes, code) => {
  const { pictures, disk } = store();
  await expect(pictures.add(bytes(), 'logo')).rejects.toMatchObject({ code });
  expect([disk.files.size, disk.records.size]).toEqual([0, 0]);
});

test('frees only pictures that have been unused for a day', async () => {
  const { pictures, disk } = store();
  const [used, unused] = [await pictures.add(picture(), 'logo'), await pictures.add(picture(), 'photo')];
  await pictures.sweep(async () => []);
  expect(disk.files.size).toBe(2);
  // Both have just been taken off a project, and Undo then brings one back.
  await pictures.sweep(async () => [], Date.now() + 2 * DAY_MS);
  expect(disk.files.size).toBe(2);
  await pictures.sweep(async () => [used.imageId], Date.now() + 4 * DAY_MS);
  await pictures.sweep(async () => [], Date.now() + 6 * DAY_MS);
  expect([pictures.has(used.imageId), pictures.has(unused.imageId), disk.files.size]).toEqual([
    true,
    false,
    1,
  ]);
});
