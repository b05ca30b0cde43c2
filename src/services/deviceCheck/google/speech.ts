import { speak } from '@/services/voiceover/speak';
import { durationMsOf } from '@/services/voiceover/wav';
import { eachModel } from './eachModel';
import type { GoogleCheck } from '../types';

export const speech: GoogleCheck = {
  id: 'speech',
  run: ({ client }) =>
    eachModel(client, 'speech', async (pinned) => {
      const take = await speak(pinned, { text: 'ආයුබෝවන්, කොහොමද?', voice: 'Kore', language: 'si' });
      if (!take) throw new Error('stopped before the end of two words');
      return `${durationMsOf(take.sound)} ms of speech at ${take.sound.sampleRate} Hz`;
    }),
};
