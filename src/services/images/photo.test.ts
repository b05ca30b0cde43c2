import fc from 'fast-check';
import { readFileSync } from 'node:fs';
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

test.each(['jpg', 'png', 'webp'])(
  'a %s that is cut short is refused as that, and extra bytes do no harm',
  (extension) => {
    const bytes = picture(`card.${extension}`, 'testsrc=96x64');
    expect(prepare(Buffer.concat([bytes, Buffer.from('a motion photo follows')])).width).toBe(96);
    fc.assert(
      fc.property(fc.integer({ min: 12, max: bytes.length - 5 }), (length) => {
        expect(() => prepare(bytes.subarray(0, length))).toThrow('photoCutShort');
      }),
    );
  },
);

test("a JPEG's thumbnail does not hide that the photo is cut short", () => {
  const [photo, thumbnail] = [picture('whole.jpg', 'testsrc=320x240'), picture('thumb.jpg', 'testsrc=16x16')];
  const header = Buffer.from([0xff, 0xe1, (thumbnail.length + 2) >> 8, (thumbnail.length + 2) & 0xff]);
  const bytes = Buffer.concat([photo.subarray(0, 2), header, thumbnail, photo.subarray(2)]);
  expect(prepare(bytes).width).toBe(320);
  expect(() => prepare(bytes.subarray(0, -2000))).toThrow('photoCutShort');
  expect(() => prepare(Buffer.from('not a photo'))).toThrow('unreadablePhoto');
});
