import { writeSubtitles } from '../../src/captions/subtitles';
import { button, choice, expect, pickFiles, storedCaptions, test } from '../support/app';
import { asSpoken, field, openTranscript, row, shareOnTime } from '../support/transcript';

const file = (name, text, encoding = 'utf8') => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(text, encoding),
});
const spans = (segments) => segments.map(({ startMs, endMs }) => [startMs, endMs]);

test('an imported file keeps its cue times and gets word times; a bad one changes nothing', async ({
  page,
}) => {
  const { words, saved, savedWords } = await openTranscript(page);
  const padded = asSpoken(words).segments.map((each) => ({ ...each, startMs: each.startMs - 300 }));
  const srt = `${writeSubtitles({ segments: padded }, 'srt')}9\n00:00:11,000 --> later\nbroken\n`;
  const importing = button(page, 'Import a subtitle file');

  await pickFiles(page, importing, file('talk.srt', `\uFEFF${srt}`, 'utf16le'));
  await expect(page.getByText(`Captions imported: ${padded.length}. Broken cues skipped: 1.`)).toBeVisible();
  await expect.poll(async () => shareOnTime(await savedWords(), words)).toBeGreaterThan(0.8);
  expect(spans(await saved())).toEqual(spans(padded));

  await button(page, 'More').click();
  await pickFiles(page, importing, file('list.srt', 'rice\ndhal\n'));
  await expect(page.getByText("This isn't a subtitle file.")).toBeVisible();

  await button(page, 'More').click();
  await pickFiles(page, importing, file('other.vtt', 'WEBVTT\n\n00:01.000 --> 00:02.000\n&lt;b&gt;text'));
  await button(page, 'Replace').click();
  await expect(row(page, '<b>text')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(row(page, 'camera')).toBeVisible();
});

test('a pasted transcript is timed with no key, and none of it is sent anywhere', async ({ page }) => {
  const { words, savedWords } = await openTranscript(page);
  const sent = [];
  page.on('request', (request) => request.postData() && sent.push(request.url()));
  const transcript = words.map((word) => word.text).join(' ');

  await button(page, 'Paste a transcript').click();
  await field(page, 'What is said in the video').fill(transcript.repeat(20));
  await button(page, 'Time it to the video').click();
  await expect(page.getByText('more text than this video has time for')).toBeVisible();
  await field(page, 'What is said in the video').fill(transcript);
  await button(page, 'Close').click();

  await button(page, 'Paste a transcript').click();
  await button(page, 'Time it to the video').click();
  await expect.poll(async () => shareOnTime(await savedWords(), words)).toBeGreaterThan(0.8);
  expect(sent).toEqual([]);
});

test('a video with no sound says so, and its captions are typed one after another', async ({ page }) => {
  const { saved, savedTexts } = await openTranscript(page, { audio: false });
  await expect(page.getByText('nothing to transcribe')).toBeVisible();
  await expect(button(page, 'Paste a transcript')).toBeHidden();
  await button(page, 'Type captions').click();
  await field(page, "New caption's text").fill('ආයුබෝවන්');
  await button(page, 'Add and type the next').click();
  await field(page, "New caption's text").fill('Welcome back');
  await button(page, 'Add caption').click();
  await expect.poll(savedTexts).toEqual(['ආයුබෝවන්', 'Welcome back']);
  expect(spans(await saved())).toEqual([
    [0, 2500],
    [2500, 5000],
  ]);
});

test('a project with no captions can be sent to Google later', async ({ page }) => {
  const { words, savedWords } = await openTranscript(page, { key: true });
  await button(page, 'Transcribe with Google').click();
  await button(page, 'Agree and continue').click();
  await expect(page).toHaveURL(/\/queue$/);
  await expect.poll(async () => (await savedWords()).length).toBe(words.length);
});

test('a video transcribed in the wrong language is transcribed again, and keeps its style', async ({
  page,
}) => {
  const { words, google, savedWords } = await openTranscript(page, {
    key: true,
    captions: (said) => {
      const captions = asSpoken(said.map((word) => ({ ...word, text: 'wrong' })));
      return { ...captions, look: { ...captions.look, position: { x: 0.5, y: 0.25 } } };
    },
  });
  const projectId = /projects\/([^/]+)/.exec(page.url())[1];
  await button(page, 'More').click();
  await button(page, /Transcribe it all again/).click();
  await choice(page, 'Sinhala').click();
  await button(page, 'Transcribe').click();
  await button(page, 'Agree and continue').click();
  await expect(page.getByTestId('job')).toContainText(/Sinhala.*Ready/s);
  expect((await savedWords()).map(({ text }) => text)).toEqual(words.map(({ text }) => text));
  expect((await storedCaptions(page, projectId)).look.position.y).toBe(0.25);
  expect((await google.generations()).filter(({ audio }) => audio)).toHaveLength(1);
});
