import { google, workspace } from '../../../tests/support/keyedAccount';
import { memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { assetsOf } from '../assets/assets';
import { toolTask } from '../assets/jobs';
import { tasksOf } from '../tasks';
import { splitText } from './pieces';
import { makeVoiceover, receiveText, voiceoverFormOf } from './voiceover';
import { readWav } from './wav';

/** Padding makes three pieces of it without making minutes of speech. */
const sentence = (words) => `${words}${' '.repeat(950)}is read.`;
const LONG = Array.from({ length: 9 }, (_, index) => sentence(`Part ${index}`)).join(' ');
const PIECES = splitText(LONG);
const reading = (text, voice = 'Kore') => ({ text, voice, language: 'en' });
const sent = async () => (await google.generations()).map(({ prompt }) => prompt);
const soundOf = ({ id }) => readWav(workspace.disk.files.get(`assets/${id}.wav`)).pcm;

test('joins the pieces in order, with a pause between them', async () => {
  const whole = await makeVoiceover(workspace, reading(LONG));
  expect(PIECES).toHaveLength(3);
  expect(await sent()).toEqual(PIECES);

  const parts = [];
  for (const piece of PIECES) parts.push(soundOf(await makeVoiceover(workspace, reading(piece))));
  const pause = Buffer.alloc(12_000);
  expect(Buffer.concat([parts[0], pause, parts[1], pause, parts[2]]).equals(soundOf(whole))).toBe(true);
  expect(await workspace.files.list('voiceover-takes')).toEqual([]);
});

test('after a failure and a restart, sends only what is missing', async () => {
  await google.fail({ fault: 'perMinute', after: 2, times: 1 });
  await expect(makeVoiceover(workspace, reading(LONG))).rejects.toThrow('rateLimited');
  const restarted = memoryWorkspace(workspace.disk);
  await makeVoiceover(restarted, reading(LONG));
  restarted.close();
  expect(await sent()).toEqual([...PIECES, PIECES[2]]);
});

test('a kept piece that was damaged is sent again', async () => {
  await google.fail({ fault: 'perMinute', after: 1, times: 1 });
  await expect(makeVoiceover(workspace, reading(LONG))).rejects.toThrow('rateLimited');
  const [name] = await workspace.files.list('voiceover-takes');
  await workspace.files.write(`voiceover-takes/${name}`, 'RIFF');
  await makeVoiceover(workspace, reading(LONG));
  expect((await sent()).slice(2)).toEqual(PIECES);
});

test('a cancel keeps finished pieces, but not for another voice', async () => {
  await google.fail({ fault: 'hold', after: 1, times: 1 });
  const job = makeVoiceover(workspace, reading(LONG));
  await google.received(2);
  tasksOf(workspace).cancel(toolTask('voiceover'));
  await expect(job).rejects.toMatchObject({ name: 'AbortError' });
  expect(assetsOf(workspace).records.get().items.size).toBe(0);

  await makeVoiceover(workspace, reading(LONG, 'Puck'));
  await makeVoiceover(workspace, reading(LONG));
  expect((await sent()).slice(2)).toEqual([...PIECES, ...PIECES.slice(1)]);
});

test('a piece that Google cuts short is read in halves', async () => {
  await google.fail({ fault: 'thoughtsOnly', times: 1 });
  await makeVoiceover(workspace, reading(PIECES[0]));
  const [, ...halves] = await sent();
  expect(halves.length).toBeGreaterThan(1);
  expect(halves.join(' ').split(/\s+/)).toEqual(PIECES[0].split(/\s+/));
});

test('takes bare samples, and says when the lighter model spoke', async () => {
  await google.fail({ fault: 'dailyQuota', model: 'gemini-3.8-flash-tts' }, { fault: 'rawPcm' });
  const asset = await makeVoiceover(workspace, reading('Good morning.'));
  expect(asset.notes).toEqual(['lighterModel']);
  expect(asset.durationMs).toBeGreaterThan(500);
});

test.each([
  [' … ', 'noText'],
  ['a'.repeat(20_001), 'textTooLong'],
])('refuses bad text %# without a request', async (text, code) => {
  await expect(makeVoiceover(workspace, reading(text))).rejects.toThrow(code);
  expect(await google.requests()).toEqual([]);
});

test('a script replaces typed text only with leave', async () => {
  const form = voiceoverFormOf(workspace);
  await receiveText(workspace, 'Hello', async () => false);
  await receiveText(workspace, 'අලුත් phone', async () => false);
  expect(form.get()).toMatchObject({ text: 'Hello', language: 'en' });
  await receiveText(workspace, 'අලුත් phone', async () => true);
  expect(form.get()).toMatchObject({ text: 'අලුත් phone', language: 'mixed' });
});
