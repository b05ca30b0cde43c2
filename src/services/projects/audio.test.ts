import { withProject } from './testing/projects';
import { setSound } from '@/captions/edits/shape';
import { media } from '../media/engine';
import { readAudioOf } from './audio';

test('alignment, cutting and the waveform hear the sound track that is chosen now', async () => {
  const { workspace, project, openTab } = await withProject();
  const session = await openTab();
  media.decodeAudio = jest.fn();
  const readAudio = readAudioOf(workspace, project, undefined, session);
  await readAudio({ startMs: 0, endMs: 100 });
  session.edit((captions) => setSound(captions, { track: 1 }));
  await readAudio({ startMs: 0, endMs: 100 });
  expect(media.decodeAudio.mock.calls.map((call) => call[3])).toEqual([undefined, 1]);
  await session.flush();
});
