import { spawnSync } from 'node:child_process';

/** Any complaint about the file fails the test. */
function poppler(program: string, args: string[], pdf: Uint8Array): Buffer {
  const { stdout, stderr, status, error } = spawnSync(program, args, { input: pdf, maxBuffer: 2 ** 28 });
  if (status !== 0 || stderr.length) throw error ?? new Error(`${program}: ${stderr.toString()}`);
  return stdout;
}

/** Each page's text, with runs of spaces made single. */
export const pdfPages = (pdf: Uint8Array): string[] =>
  poppler('pdftotext', ['-layout', '-', '-'], pdf).toString().replace(/ +/g, ' ').split('\f').slice(0, -1);

/** The first page, as a PNG. */
export const pdfPicture = (pdf: Uint8Array, dpi: number): Buffer =>
  poppler('pdftoppm', ['-png', '-singlefile', '-r', String(dpi), '-'], pdf);

export const pngSize = (png: Uint8Array): number[] => [16, 20].map((at) => Buffer.from(png).readUInt32BE(at));

/** How dark each 5-point square of a picture's first A4 page is, from 0 to 255. */
function darkness(png: Uint8Array): number[] {
  const filter = 'crop=iw:floor(iw*842/595):0:0,scale=119:168:flags=area,format=gray';
  const args = ['-i', '-', '-vf', filter, '-f', 'rawvideo', '-'];
  return [...spawnSync('ffmpeg', args, { input: png }).stdout].map((level) => 255 - level);
}

/** The largest difference between two pictures of a page. A missing or misplaced word makes it well over 40. */
export function pageDifference(a: Uint8Array, b: Uint8Array): number {
  const [first, second] = [darkness(a), darkness(b)];
  if (!first.length || first.length !== second.length) throw new Error('A picture could not be read');
  return first.reduce((most, level, index) => Math.max(most, Math.abs(level - second[index]!)), 0);
}
