import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { AppError } from '@/utils/errors';
import { markIn, PRIVATE_NOTE, sidewaysPhoto } from '../../../tests/support/photos';
import { ffmpeg, makeFile } from '../../../tests/support/videos';
import { loadNodeGraphics } from '../../../tools/skia/nodeRenderer';
import { preparePhoto } from './photo';

let graphics;
beforeAll(async () => (graphics = await loadNodeGraphics()));

const prepare = (bytes) => preparePhoto(graphics, { name: 'photo', bytes });
const picture = (name, source) =>
  readFileSync(makeFile(name, ['-f', 'lavfi', '-i', source, '-frames:v', '1']));
const pixelsOf = ({ jpeg }) =>
  ffmpeg(['-i', '-', '-pix_fmt', 'rgba', '-f', 'rawvideo', '-'], Buffer.from(jpeg, 'base64'));

test('a photo comes out upright, smaller and without its metadata', () => {
  const photo = prepare(sidewaysPhoto());
  expect(photo).toMatchObject({ width: 1152, height: 1536 });
  expect(markIn({ ...photo, rgba: pixelsOf(photo) }, 'blue').y).toBeCloseTo(0.075, 2);
  expect(atob(photo.jpeg)).not.toMatch(new RegExp(`Exif|${PRIVATE_NOTE}`));
});

test('a small photo keeps its size, and what is clear turns white', () => {
  const photo = prepare(picture('clear.png', 'color=black@0:90x70,format=rgba'));
  expect(photo).toMatchObject({ width: 90, height: 70 });
  expect([...pixelsOf(photo).subarray(0, 4)]).toEqual([255, 255, 255, 255]);
});

test('a photo past the limit is refused by its header', () => {
  const bytes = picture('small.jpg', 'color=red:64x64');
  const size = bytes.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  bytes.writeUInt16BE(9000, size);
  bytes.writeUInt16BE(9000, size + 2);
  expect(() => prepare(bytes)).toThrow('photoTooLarge');
});

test.each(['jpg', 'png'])('a %s that is cut off opens, or is refused by name', (extension) => {
  const bytes = picture(`card.${extension}`, 'testsrc=96x64');
  expect(() => prepare(bytes.subarray(0, 12))).toThrow('unreadablePhoto');
  fc.assert(
    fc.property(fc.nat(bytes.length), (length) => {
      let outcome;
      try {
        outcome = prepare(bytes.subarray(0, length)).width;
      } catch (error) {
        outcome = error instanceof AppError ? error.code : error;
      }
      expect([96, 'exports.errors.unreadablePhoto']).toContain(outcome);
    }),
  );
});
