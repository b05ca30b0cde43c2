import { textsOf } from '../testing/captions';
import { readSubtitles } from '.';
import { assOf, read, srtOf } from './testing/files';
import { spokenText } from './transcript';

describe('legacy Sinhala', () => {
  const FM = "uu fyg fld<U hkjd' Tn;a tkjo@ m%Yakhla keye";
  const UNICODE = 'මම හෙට කොළඹ යනවා. ඔබත් එනවද? ප්‍රශ්නයක් නැහැ';

  test.each([
    ['named in a tag', srtOf([0, 4000, `<font face="FM Malithi">${FM}</font>`])],
    ['named in ASS', assOf([0, 4000, `{\\fnFMAbhaya}${FM}`])],
    ['not named at all', srtOf([0, 4000, FM])],
  ])('is converted when its font is %s', (_, file) => {
    expect(read(file).wasLegacy).toBe(true);
    expect(textsOf(read(file))).toEqual([UNICODE]);
  });

  test('leaves English in another font alone, and builds signs from their parts', () => {
    const text = 'phone <font face="FMAbhaya">wdhqfndajka fm%au ffjoH ls%hd ta re rEm fi!LH</font>';
    expect(textsOf(read(srtOf([0, 4000, text])))).toEqual(['phone ආයුබෝවන් ප්‍රේම වෛද්‍ය ක්‍රියා ඒ රු රූප සෞඛ්‍ය']);
  });

  test.each([
    'mama heta gedara yanawa kiyala',
    'is this the look of it,too',
    'the BMW costs LKR 40m, ok;thanks',
  ])('%s is not taken for it', (text) => {
    expect(read(srtOf([0, 4000, text])).wasLegacy).toBe(false);
  });
});

describe('encodings', () => {
  const bytes = (text) => Buffer.from(srtOf([0, 2000, text]), 'latin1');

  test('Windows-1252, and UTF-16 with no mark, are read', () => {
    expect(textsOf(read(bytes('It\x92s the caf\xE9 that we told you of \x96 only \xA35')))).toEqual([
      'It’s the café that we told you of – only £5',
    ]);
    expect(textsOf(read(Buffer.from(srtOf([0, 2000, 'අද tea']), 'utf16le')))).toEqual(['අද tea']);
  });

  test.each(['අද අපි යනවා', 'It’s all that we have'])(
    'UTF-8 with a cut character is refused with its line: %s',
    (text) => {
      const file = Buffer.concat([
        Buffer.from(srtOf([0, 2000, text], [2000, 3000, 'and']).trim()),
        Buffer.from([0xe0, 0xb6, 10]),
      ]);
      expect(() => readSubtitles(file)).toThrow(
        expect.objectContaining({ code: 'subtitles.errors.brokenCharacter', params: { line: 7 } }),
      );
    },
  );

  test.each([
    [
      'encoding',
      bytes('\xCF\xF0\xE8\xE2\xE5\xF2, \xEA\xE0\xEA \xE4\xE5\xEB\xE0 \xF1\xE5\xE3\xEE\xE4\xED\xFF?'),
    ],
    ['lettersLost', bytes('?? ??? phone ????.')],
    ['garbled', srtOf([0, 2000, 'à¶…à¶¯ à¶…à¶´à·’ à¶ºà¶±'])],
  ])('%s is named, and nothing is garbled', (cause, file) => {
    expect(() => read(file)).toThrow(`subtitles.errors.${cause}`);
  });
});

test.each([
  '0:00\nwe open at\n0:02\n10:30 sharp',
  '[00:00] we open at\n[00:02] 10:30 sharp',
  '0:000 secondswe open at\n1:051 minute, 5 seconds10:30 sharp',
  'Speaker 1  0:00\nwe open at\nSpeaker 2  0:02\n10:30 sharp',
  srtOf([0, 1000, 'we open at'], [1000, 2000, '10:30 sharp']),
  'we open at\n10:30 sharp',
])('a pasted transcript loses its stamps and keeps its words: %j', (pasted) => {
  expect(spokenText(pasted)).toBe('we open at\n10:30 sharp');
});

describe('a bilingual file', () => {
  const rows = [
    [0, 2000, 'Today we see a phone.\nඅද phone එකක් බලමු.'],
    [2000, 4000, 'It is good.\nඒක හොඳයි.'],
  ];

  test('is parted, with Sinhala as the speech unless the project is in English', () => {
    const file = read(srtOf(...rows));
    expect(textsOf(file)).toEqual(['අද phone එකක් බලමු.', 'ඒක හොඳයි.']);
    expect(file.translation[1]).toEqual({ startMs: 2000, endMs: 4000, text: 'It is good.' });
    expect(textsOf(read(srtOf(...rows), { spoken: 'en' }))[1]).toBe('It is good.');
  });

  test('may give each language cues of its own', () => {
    const apart = rows.flatMap(([start, end, text]) => text.split('\n').map((line) => [start, end, line]));
    expect(read(assOf(...apart)).translation).toHaveLength(2);
  });

  test('is not mixed speech with a line of English here and there', () => {
    expect(
      read(srtOf(rows[0], [2000, 3000, 'ඒක හොඳයි.'], [3000, 4000, 'very nice'])).translation,
    ).toBeUndefined();
  });
});
