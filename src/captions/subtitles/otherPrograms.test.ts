import { DEFAULT_LOOK } from '../styles/presets';
import { textsOf, timesOf } from '../testing/captions';
import { assOf, cuesOf, read, srtOf } from './testing/files';

describe('words that are written many times come once', () => {
  const ROLLING = [
    [1000, 2990, ' \nwe<00:00:01.400><c> left</c><00:00:02.000><c> early</c>'],
    [2990, 3000, 'we left early\n '],
    [3000, 4990, 'we left early\nwe<00:00:03.500><c> left</c><00:00:04.100><c> early</c>'],
    [4990, 5000, 'we left early\n '],
    [5000, 6000, 'we left early\ntoday'],
  ];

  test('in rolling captions, at their own times, while a line said twice stays twice', () => {
    const file = read(`WEBVTT\n\n${srtOf(...ROLLING)}`);
    expect(textsOf(file)).toEqual(['we left early', 'we left early', 'today']);
    expect(timesOf(file).map(([, startMs]) => startMs)).toEqual([1000, 1400, 2000, 3000, 3500, 4100, 5000]);
    expect(file.guessed.size).toBe(0);
  });

  test('in rolling captions that were converted to SRT', () => {
    const plain = ROLLING.map(([start, end, text]) => [start, end, text.replace(/<.*?>/g, '')]);
    expect(textsOf(read(srtOf(...plain)))).toEqual(['we left early', 'we left early', 'today']);
    const rollUp = srtOf(
      [0, 1000, 'a b'],
      [1000, 2000, 'a b\nc d'],
      [2000, 3000, 'a b\nc d\ne'],
      [3000, 4000, 'c d\ne\nf'],
    );
    expect(textsOf(read(rollUp))).toEqual(['a b', 'c d', 'e', 'f']);
  });

  test('in cues that grow by a word', () => {
    const file = read(
      srtOf(
        [0, 300, 'we'],
        [300, 700, 'we left'],
        [700, 1500, 'we left early'],
        [1500, 1800, 'so'],
        [1800, 2500, 'so early'],
      ),
    );
    expect(textsOf(file)).toEqual(['we left early', 'so early']);
    expect(timesOf(file).map(([, startMs]) => startMs)).toEqual([0, 300, 700, 1500, 1800]);
  });

  const lit = (mark) => (index) =>
    ['go', 'go', 'home'].map((word, at) => (at === index ? mark(word) : word)).join(' ');
  const travelling = (line, fromMs) =>
    [0, 1, 2].map((n) => [fromMs + n * 400, fromMs + n * 400 + 300, line(n)]);
  test.each([
    ['underlined', srtOf, lit((word) => `<u>${word}</u>`)],
    ['coloured inside bold', srtOf, (n) => `<b>${lit((word) => `<font color="#0f0">${word}</font>`)(n)}</b>`],
    [
      'coloured up to the spoken word',
      srtOf,
      (n) => ['<i>go</i> go home', '<i>go go</i> home', '<i>go go home</i>'][n],
    ],
    ['recoloured in ASS', assOf, lit((word) => `{\\c&H00FFFF&}${word}{\\c&HFFFFFF&}`)],
    ['enlarged in ASS', assOf, lit((word) => `{\\fscx120}${word}{\\r}`)],
  ])('in a cue for each word, %s', (_, write, line) => {
    const file = read(write(...travelling(line, 1000), ...travelling(line, 2200)));
    expect(textsOf(file)).toEqual(['go go home', 'go go home']);
    expect(timesOf(file).slice(2, 4)).toEqual([
      ['home', 1800, 2100],
      ['go', 2200, 2500],
    ]);
  });

  test('but a chorus keeps every line', () => {
    const rows = [
      'row your boat',
      'row your boat',
      '<i>row</i> your boat',
      '<i>row</i> your boat',
      'row your boat\ngently',
      'merrily',
    ];
    const file = read(srtOf(...rows.map((text, n) => [n * 1000, n * 1000 + 1000, text])));
    expect(file.segments).toHaveLength(6);
    expect(timesOf(file)).toHaveLength(17);
  });
});

test('a cue for each word makes lines, and a cue of no length keeps its word', () => {
  const file = read(
    srtOf([400, 600, 'it'], [700, 700, 'is'], [700, 1100, 'not'], [1100, 1500, 'far'], [3000, 3400, 'Come']),
  );
  expect(textsOf(file)).toEqual(['it is not far', 'Come']);
  expect(timesOf(file)[3]).toEqual(['far', 1100, 1500]);
  expect(cuesOf(srtOf([1000, 1000, 'a blink'], [5000, 6000, 'then this']))[0]).toEqual([
    1000,
    1800,
    'a blink',
  ]);
});

test('a short cue inside a sentence joins it, while a sign gives way to speech', () => {
  expect(cuesOf(srtOf([0, 6000, 'We open on Monday'], [2000, 2400, 'Right.']))).toEqual([
    [0, 6000, 'We open on Monday\nRight.'],
  ]);
  expect(cuesOf(srtOf([0, 50_000, 'GALLE'], [3000, 4000, 'We are here'], [9000, 9900, 'At last']))).toEqual([
    [0, 3000, 'GALLE'],
    [3000, 4000, 'We are here'],
    [9000, 9900, 'At last'],
  ]);
});

test.each(['01', '10'])('a timeline that starts at %s:00:00 is moved onto a short video', (hour) => {
  const file = `1\n${hour}:00:01,000 --> ${hour}:00:02,000\nhello there\n`;
  expect(read(file, { durationMs: 9000 })).toMatchObject({
    hoursRemoved: Number(hour),
    segments: [{ startMs: 1000 }],
  });
  expect(read(file).hoursRemoved).toBe(0);
});

test.each([
  '01:02:500 --> 01:04:000',
  '00:01:02:500 --> 00:01:04:000',
  '0:01:02,500.0000000000582 --> 0:01:04',
  '00:01:02,5000 --> 00:01:03,1000',
  '00:01:02.499999 --> 00:01:04.000001',
  '00: 01: 02, 500 - -> 00: 01: 04, 000',
  '62.5 --> 64.0',
  '00:01:02,500 - 00:01:04,000',
  '0:01:02.500,0:01:04.000',
  '00:01:02,500 --&gt; 00:01:04,000',
])('%s is a time', (timing) => {
  expect(cuesOf(`1\n${timing}\nhello there\n`)).toEqual([[62_500, 64_000, 'hello there']]);
});

test("Whisper's printed lines are cues", () => {
  expect(textsOf(read('[00:00.000 --> 00:02.000]  Hello.\n[00:02.000 --> 00:03.500]  Come in.'))).toEqual([
    'Hello.',
    'Come in.',
  ]);
});

test('text after the times is kept, settings are not, and an arrow between amounts is text', () => {
  const file = '00:00 --> 00:02 Hello.\n00:02 --> 00:04 X1:40 X2:600\n1.5 -> 2.5 kilos';
  expect(textsOf(read(file))).toEqual(['Hello.', '1.5 -> 2.5 kilos']);
});

test('times in frames are refused with their line', () => {
  expect(() => read('1\n00:00:01:12 --> 00:00:02:05\nhello')).toThrow(
    expect.objectContaining({
      code: 'subtitles.errors.badTimes',
      params: expect.objectContaining({ line: 2 }),
    }),
  );
});

test("a number after a blank line is text, and so is Teams's text after one", () => {
  const numbered = read(
    srtOf([0, 1000, 'in\n\n2\nweeks'], [1000, 2000, '3'], [2000, 3000, 'year\n\n1999\nended']),
  );
  expect(textsOf(numbered)).toEqual(['in 2 weeks', '3', 'year 1999 ended']);
  expect(
    textsOf(read('WEBVTT\n\n00:01.000 --> 00:02.000\n\nHello.\n\n00:03.000 --> 00:04.000\n\nBye.')),
  ).toEqual(['Hello.', 'Bye.']);
});

test.each([
  ['srt', srtOf([0, 1000, 'hello there'])],
  ['vtt', `WEBVTT\n\n${srtOf([0, 1000, 'hello there'])}`],
  ['', assOf([0, 1000, 'hello there'])],
])('a chat’s words around a fenced %s file are left out', (kind, file) => {
  expect(textsOf(read(`Sure:\n\n\`\`\`${kind}\n${file}\`\`\`\n\nAnything else?`))).toEqual(['hello there']);
});

describe('a look', () => {
  const styled = (alignment, ...rows) =>
    `[Script Info]\nPlayResY: 1080\nPlayResX: 1920\n[V4+ Styles]\nFormat: Name, Fontsize, PrimaryColour, Alignment\nStyle: Default,60,&H0000FFFF,${alignment}\n${assOf(...rows)}`;

  test("another program's style is offered, and not put on", () => {
    const file = read(styled(2, [0, 1000, 'a b']));
    expect(file.look).toBe(DEFAULT_LOOK);
    expect(file.offeredStyle.color).toBe('#FFFF00');
  });

  test('top alignment is followed, for the file and for one cue', () => {
    const file = read(styled(8, [0, 1000, 'a b'], [1000, 2000, 'c d'], [2000, 3000, '{\\an2}e f']));
    expect(file.look.position.y).toBeLessThan(0.25);
    expect(file.segments.map(({ look }) => look?.position)).toEqual([
      undefined,
      undefined,
      DEFAULT_LOOK.position,
    ]);
    for (const text of [
      srtOf([0, 1000, 'a b'], [1000, 2000, '{\\an8}c d']),
      'WEBVTT\n\n00:00.000 --> 00:01.000\na b\n\n00:01.000 --> 00:02.000 line:5%\nc d',
    ])
      expect(read(text).segments.map(({ look }) => look?.position.y < 0.25)).toEqual([false, true]);
  });
});
