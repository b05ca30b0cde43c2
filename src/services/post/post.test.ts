import { google, workspace } from '../../../tests/support/keyedAccount';
import { createCaptions } from '@/captions/create';
import { addCuts, clipOf, keptRanges } from '@/captions/cuts';
import { planOf } from '../plan/plan';
import { libraryOf } from '../scripts/library';
import { FIRST_BRIEF } from '../scripts/model';
import { draftWith } from '../scripts/testing/drafts';
import { chaptersText, postOfScript, writePost } from '.';

const DURATION_MS = 300_000;
/** Thirty sentences, one every ten seconds. */
const TALK = createCaptions(
  Array.from({ length: 30 }, (_, n) => ({
    text: `Point ${n + 1} costs Rs.500.`,
    startMs: n * 10_000 + 700,
    endMs: n * 10_000 + 4000,
  })),
  { durationMs: DURATION_MS },
);
const POST = { title: 'Rice', description: 'How to cook it.', hashtags: ['#rice'] };
const chapter = (sentence, title) => ({ sentence, title });
const cutting = (startMs, endMs) => addCuts(TALK, [{ startMs, endMs, reason: 'words' }], DURATION_MS);
const linesOf = ({ chapters }, { cuts } = TALK) => chaptersText(chapters, keptRanges(cuts, DURATION_MS));

async function answered(reply, captions = TALK, fields = {}) {
  await google.fail({
    fault: 'say',
    text: typeof reply === 'string' ? reply : JSON.stringify(reply),
    ...fields,
  });
  return writePost(workspace, captions, DURATION_MS);
}

test('a long video gets post text and chapters, as one use of the script writer', async () => {
  const usage = jest.spyOn(planOf(workspace), 'recordUsage').mockResolvedValue();
  const post = await writePost(workspace, TALK, DURATION_MS);
  expect(post.title).toBe('Point 1 costs Rs.500.');
  expect(linesOf(post)).toMatch(/^0:00 Point 1 .*\n0:50 Point 6 /);
  expect(usage.mock.calls).toEqual([['script', 300]]);
});

test('what is cut is not sent, and a video that is short after its cuts gets no chapters', async () => {
  const post = await answered({ ...POST, chapters: [chapter(1, 'A')] }, cutting(20_000, 290_000));
  const { prompt } = (await google.generations())[0];
  expect(JSON.parse(prompt.split('\n').at(-1)).map(({ at, text }) => `${at} ${text}`)).toEqual([
    '1 Point 1 costs Rs.500.',
    '11 Point 2 costs Rs.500.',
    '21 Point 30 costs Rs.500.',
  ]);
  expect(post).toEqual({ ...POST, hashtags: '#rice', chapters: [] });
});

test('chapters out of order, doubled, out of range or with times of their own become ones that YouTube takes', async () => {
  const chapters = [
    ...[
      chapter(20, '3:10 - **Serving**'),
      chapter('3', 'Washing <rice>'),
      chapter(3, 'Again'),
      chapter(99, 'Invented'),
    ],
    ...[
      chapter(0, 'Before'),
      chapter(10, '[01:30] Boiling\nit'),
      chapter(15, ' '),
      'Outro',
      { title: 'No place' },
    ],
  ];
  const post = await answered(`\`\`\`json\n${JSON.stringify({ ...POST, chapters })}\n\`\`\``);
  expect(linesOf(post).split('\n')).toEqual([
    expect.stringMatching(/^0:00 Washing/),
    '1:30 Boiling it',
    '3:10 Serving',
  ]);
  expect(linesOf(post)).not.toMatch(/[<>]/);
});

test('chapters follow later cuts, and go when YouTube would refuse them', async () => {
  const post = await answered({ ...POST, chapters: [1, 7, 13, 25].map((n) => chapter(n, `Part ${n}`)) });
  expect(linesOf(post, cutting(30_000, 45_000))).toBe('0:00 Part 1\n0:45 Part 7\n1:45 Part 13\n3:45 Part 25');
  expect(linesOf(post, cutting(65_000, 119_000))).toBe('0:00 Part 1\n1:06 Part 13\n3:06 Part 25');
  expect(linesOf(post, cutting(125_000, DURATION_MS))).toBe('');
  expect(clipOf({ ...TALK, post }, { startMs: 0, endMs: 30_000 }, DURATION_MS).post).toBeUndefined();
});

test('an invented price or link is a blank, and a long title is cut between words', async () => {
  const description = '**Only** Rs. 500, not Rs. 900. See www.rice.lk';
  const post = await answered({ title: 'long title '.repeat(20), description, hashtags: 'rice #Sri-Lanka' });
  expect(post).toMatchObject({
    title: 'long title '.repeat(9).trim(),
    description: 'Only Rs. 500, not [price]. See [link]',
    hashtags: '#rice #SriLanka',
  });
});

test.each([
  ['prose', 'Sure! Here is a title: Rice', {}, 'google.errors.badReply'],
  ['empty', { ...POST, description: ' ' }, {}, 'google.errors.badReply'],
  [
    'cut off',
    '{"title": "Rice", "description": "How to co',
    { finishReason: 'MAX_TOKENS' },
    'google.errors.badReply',
  ],
  ['in Hindi', { ...POST, title: 'चावल' }, {}, 'post.errors.wrongLanguage'],
  ['in Sinhala, for English', { ...POST, title: 'බත්' }, {}, 'post.errors.wrongLanguage'],
])('a reply that is %s is refused, and not counted', async (_, reply, fields, code) => {
  const usage = jest.spyOn(planOf(workspace), 'recordUsage');
  await expect(answered(reply, TALK, fields)).rejects.toMatchObject({ code });
  expect(usage).not.toHaveBeenCalled();
});

test('a script gives its own post text for as long as it exists', async () => {
  const id = await libraryOf(workspace).create(FIRST_BRIEF, draftWith());
  expect(await postOfScript(workspace, id)).toEqual({
    title: 'Rice',
    description: 'How to cook it',
    hashtags: '#rice',
    chapters: [],
  });
  await libraryOf(workspace).remove(id);
  expect(await postOfScript(workspace, id)).toBeUndefined();
});
