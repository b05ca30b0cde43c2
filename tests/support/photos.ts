import { readFileSync } from 'node:fs';
import { makeFile } from './videos';

export const PRIVATE_NOTE = 'taken at 6.9271N 79.8612E';

function exifSegment(orientation: number): Buffer {
  const tiff = Buffer.from(
    `4d4d002a00000008000101120003000000010${orientation.toString(16).padStart(3, '0')}000000000000`,
    'hex',
  );
  const body = Buffer.concat([Buffer.from('Exif\0\0'), tiff, Buffer.from(PRIVATE_NOTE)]);
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, body.length + 2]), body]);
}

/**
 * A 1500×2000 portrait, stored on its side as phones do, with EXIF that turns it upright. It has a blue mark
 * in the sky, and a red one on the figure that the stand-in reports.
 */
export function sidewaysPhoto(): Buffer {
  const marks = ['x=700:y=100:w=100:h=100:c=blue', 'x=700:y=1200:w=100:h=100:c=red'].map(
    (box) => `drawbox=${box}:t=fill`,
  );
  const graph = ['color=0xb0b0b0:1500x2000', ...marks, 'transpose=cclock'].join(',');
  const jpeg = readFileSync(
    makeFile('sideways.jpg', ['-f', 'lavfi', '-i', graph, '-frames:v', '1', '-q:v', '2']),
  );
  return Buffer.concat([jpeg.subarray(0, 2), exifSegment(6), jpeg.subarray(2)]);
}

/** The centre of the pixels that are mostly one channel, in shares of the picture. */
export function markIn(picture: { width: number; height: number; rgba: Uint8Array }, colour: 'red' | 'blue') {
  const { width, height, rgba } = picture;
  const [own, other] = colour === 'red' ? [0, 2] : [2, 0];
  let [x, y, count] = [0, 0, 0];
  for (let pixel = 0; pixel < width * height; pixel++) {
    if (rgba[pixel * 4 + own]! - rgba[pixel * 4 + other]! < 100) continue;
    x += pixel % width;
    y += Math.floor(pixel / width);
    count++;
  }
  return { x: x / count / width, y: y / count / height };
}
