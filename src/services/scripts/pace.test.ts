import { readerOf, timeText } from '@/captions/alignment';
import { pinkNoise } from '@/captions/alignment/testing/fixtures';
import { createCaptions } from '@/captions/create';
import { USUAL_PACE } from '@/captions/speaking/pace';
import { memoryDisk, memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { makeSpeech } from '../../../tests/support/speech';
import { projectsOf } from '../projects/projects';
import { paceOf } from './pace';

const { words, samples } = makeSpeech({ language: 'en', seconds: 40 });
const text = words.map((word) => word.text).join(' ');
const timed = async (audio) => (await timeText(readerOf(audio), audio.length / 16, text)).words;

async function add(workspace, spoken, { hasAudio = true, ...fields } = {}) {
  const id = workspace.newId();
  const video = { durationMs: 40_000, width: 360, height: 640, frameRate: 30, hasAudio, startMs: 0 };
  const project = {
    name: 'Take',
    languageMode: 'en',
    video,
    videoPath: `projects/${id}/video.mp4`,
    ...fields,
  };
  await projectsOf(workspace).add(id, project, createCaptions(spoken, video));
}

async function paceAfter(...project) {
  const workspace = memoryWorkspace();
  await add(workspace, ...project);
  return paceOf(workspace).refresh();
}

test('text that was never read does not quicken the pace', async () => {
  const whole = await paceAfter(await timed(samples));
  const half = await paceAfter(await timed(samples.subarray(0, samples.length / 2)));
  expect(whole.learned).toBe(true);
  expect(Math.abs(half.latin / whole.latin - 1)).toBeLessThan(0.08);
});

test('words that nobody was heard to say teach nothing', async () => {
  expect(await paceAfter(words)).toBe(USUAL_PACE);
  expect(await paceAfter(words, { hasAudio: false })).toBe(USUAL_PACE);
  expect(await paceAfter(await timed(pinkNoise(20_000)))).toBe(USUAL_PACE);
  expect(await paceAfter(await timed(samples), { voiceover: true })).toBe(USUAL_PACE);
});

test('a reset lasts through a restart, and later videos teach again', async () => {
  const disk = memoryDisk();
  const [workspace, spoken] = [memoryWorkspace(disk), await timed(samples)];
  await add(workspace, spoken);
  await paceOf(workspace).reset();
  const restarted = memoryWorkspace(disk);
  expect(await paceOf(restarted).refresh()).toBe(USUAL_PACE);
  await new Promise((resolve) => setTimeout(resolve, 2));
  await add(restarted, spoken);
  expect((await paceOf(restarted).refresh()).learned).toBe(true);
});
