import fc from 'fast-check';
import { safeFileName, unusedName } from './fileNames';
import { checkDocument, checkPhoto } from './pickRules';

describe('safeFileName', () => {
  test.each([
    ['ශ්‍රී ලංකා.srt', 'ශ්‍රී ලංකා.srt'],
    [`it's "live": part 1/2.mp4`, "it's live part 1 2.mp4"],
    ['../../secret.vtt', 'secret.vtt'],
    ['50% [final] #1?.ass', '50 final 1.ass'],
    ['photo\u202egnp.exe.mp4', 'photo gnp.exe.mp4'],
    ['???.srt', 'file.srt'],
    ['CON.srt', 'CON_.srt'],
  ])('%s', (name, safe) => expect(safeFileName(name)).toBe(safe));

  test('cuts a long name between Sinhala units', () => {
    expect(safeFileName(`${'ශ්‍රී'.repeat(100)}.mp4`)).toBe(`${'ශ්‍රී'.repeat(13)}.mp4`);
  });

  test('gives one short path segment, and leaves its own results alone', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (stem) => {
        const name = safeFileName(`${stem}.mp4`);
        expect(name).toMatch(/^[^./\\][^/\\]*\.mp4$/);
        expect(Buffer.byteLength(name)).toBeLessThan(230);
        expect(safeFileName(name)).toBe(name);
      }),
    );
  });
});

test('unusedName numbers past the names that a folder holds, in any case', () => {
  expect(unusedName('a.srt', ['b.srt'])).toBe('a.srt');
  expect(unusedName('a.srt', ['A.SRT', 'a (2).srt'])).toBe('a (3).srt');
});

test('a pick is refused for its kind or its size', () => {
  const request = { extensions: ['srt'], maxBytes: 100 };
  expect(() => checkDocument('a.SRT', 100, request)).not.toThrow();
  expect(() => checkDocument('a.srt', 101, request)).toThrow('exports.errors.fileTooLarge');
  expect(() => checkDocument('a.srt.zip', 1, request)).toThrow('exports.errors.wrongKind');
  expect(() => checkPhoto({ width: 10_000, height: 5001 })).toThrow('exports.errors.photoTooLarge');
});
