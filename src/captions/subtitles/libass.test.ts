import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { inkOf } from '../../../tests/support/frames';
import { scratchFolder } from '../../../tests/support/videos';
import { bundledFontPath } from '../../../tools/skia/nodeRenderer';
import { createCaptions } from '../create';
import { BUNDLED_FONTS, bundledFont } from '../styles/fonts';
import { DEFAULT_LOOK } from '../styles/presets';
import { say } from '../testing/captions';
import { writeSubtitles } from '.';
import { LINE_HEIGHTS_EM } from './assFormat';

const frame = { width: 540, height: 960 };

/** Draws on a system whose only fonts are the bundled ones. */
function drawn(text, { look = DEFAULT_LOOK, atMs = 0 } = {}) {
  const cwd = scratchFolder();
  const captions = createCaptions(say(text), { look });
  const fontFamily = (id) => bundledFont(id).family;
  writeFileSync(join(cwd, 'captions.ass'), writeSubtitles(captions, 'ass', { frame, fontFamily }));
  const fonts = `<dir>${dirname(bundledFontPath('inter'))}</dir><cachedir>${cwd}</cachedir>`;
  writeFileSync(join(cwd, 'fonts.conf'), `<fontconfig>${fonts}</fontconfig>`);
  const args = `-v error -f lavfi -i color=0x305070:size=${frame.width}x${frame.height}:rate=100
    -vf setpts=${atMs / 1000}/TB,ass=captions.ass -frames:v 1 -pix_fmt rgba -f rawvideo -`;
  const env = { ...process.env, FONTCONFIG_FILE: join(cwd, 'fonts.conf') };
  return { ...frame, rgba: execFileSync('ffmpeg', args.split(/\s+/), { cwd, env, maxBuffer: 2 ** 24 }) };
}

function widthOf(text) {
  const { left, right } = inkOf(drawn(text));
  return right - left;
}

test('the caption is centred on its position', () => {
  const ink = inkOf(drawn('ශ්‍රී ලංකා', { look: { ...DEFAULT_LOOK, position: { x: 0.4, y: 0.25 } } }));
  expect(Math.abs((ink.left + ink.right) / 2 - 0.4 * frame.width)).toBeLessThan(6);
  expect(Math.abs((ink.top + ink.bottom) / 2 - 0.25 * frame.height)).toBeLessThan(10);
});

test('a conjunct is shaped into one letter', () => {
  expect(widthOf('ශ්‍රී')).toBeLessThan(0.75 * widthOf('ශ්රී'));
});

test('the highlight reaches a word when it is spoken', () => {
  const yellow = ({ rgba }) =>
    rgba.filter((red, at) => at % 4 === 0 && red > 200 && rgba[at + 2] < 90).length;
  const [first, justBefore, second] = [10, 280, 320].map((atMs) => yellow(drawn('මම මම', { atMs })));
  expect(justBefore).toBe(first);
  expect(second / first).toBeCloseTo(2, 0);
});

test('two full lines stay inside a portrait frame', () => {
  const ink = inkOf(drawn('අධ්‍යාපන කටයුතු උදෙසා බාරදෙන ලද පොත් ටික wonderful mammoth summer memories'));
  expect(ink.left).toBeGreaterThan(10);
  expect(ink.right).toBeLessThan(frame.width - 10);
});

test.each(['{hidden}', '{\\b1}hide', 'a\\Nb\\hcdef'])('%s is drawn in full, on one line', (text) => {
  const ink = inkOf(drawn(text));
  expect(ink.right - ink.left).toBeGreaterThan(0.9 * widthOf(text.replace(/[{}\\]/g, '/')));
  expect(ink.bottom - ink.top).toBeLessThan(60);
});

test.each(BUNDLED_FONTS)('the line height listed for $id is the one in its file', ({ id }) => {
  const font = readFileSync(bundledFontPath(id));
  const table = (tag) => font.readUInt32BE(font.indexOf(tag) + 8);
  const height = font.readUInt16BE(table('OS/2') + 74) + font.readUInt16BE(table('OS/2') + 76);
  expect(LINE_HEIGHTS_EM[id]).toBeCloseTo(height / font.readUInt16BE(table('head') + 18), 2);
});
