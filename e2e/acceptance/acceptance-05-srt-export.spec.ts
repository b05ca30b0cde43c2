import { readFileSync } from 'node:fs';
import { captionsOf } from '@/captions/testing/captions';
import { ffmpeg, makeVideo } from '../../tests/support/videos';
import { button, choice, download, expect, startAsNewUser, test } from '../support/app';
import { openExport } from '../support/exportScreen';

const captions = captionsOf(
  [
    ['ශ්‍රී', 250, 600],
    ['ලංකාව', 600, 1200],
  ],
  [
    ['ක්‍රීඩා', 1500, 2000],
    ['news', 2000, 2750],
  ],
);

test('an SRT parses, has commas in its times and keeps its Sinhala, offline too', async ({
  page,
  context,
}) => {
  await startAsNewUser(page);
  await openExport(page, makeVideo({ seconds: 3, name: 'පුවත්.mp4' }), captions);
  await context.setOffline(true);
  const save = async (format) => {
    await choice(page, format).click();
    return download(page, button(page, 'Save'));
  };

  const srt = await save('SRT');
  expect(srt.name).toBe('පුවත්.srt');
  const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(srt.path));
  expect(text.trim().split(/\r?\n/)).toEqual([
    ...['1', '00:00:00,250 --> 00:00:01,200', 'ශ්‍රී ලංකාව', ''],
    ...['2', '00:00:01,500 --> 00:00:02,750', 'ක්‍රීඩා news'],
  ]);

  // Another program reads all three formats.
  for (const { path } of [srt, await save('VTT'), await save('ASS')]) {
    const read = ffmpeg(['-i', path, '-f', 'webvtt', '-']).toString().replace(/<.*?>/g, '');
    expect(read).toMatch(/00:00\.250 --> 00:01\.200\nශ්‍රී ලංකාව\s+00:01\.500 --> 00:02\.750\nක්‍රීඩා news/);
  }
});
