import { threeCaptions, withProject } from '../projects/testing/projects';
import { addCuts } from '@/captions/cuts';
import { readSource } from './transcripts';

test('words that were cut from the video are not sent as material for a script', async () => {
  const cut = addCuts(threeCaptions(), [{ startMs: 1400, endMs: 2500, reason: 'retake' }], 4000);
  const { workspace, project } = await withProject(cut);
  expect((await readSource(workspace, project)).text).toBe('ශ්‍රී ලංකාව එක');
});
