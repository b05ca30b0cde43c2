import { eachModel } from '../eachModel';
import type { Check } from '../types';

export const check: Check = {
  name: 'Sinhala speech',
  run: (client) =>
    eachModel(client, 'speech', async ({ generate }) => {
      const { parts } = await generate('speech', {
        contents: [{ role: 'user', parts: [{ text: 'ආයුබෝවන්, කොහොමද?' }] }],
        generationConfig: {
          responseModalities: ['AUDIO'],
          speechConfig: { voiceConfig: { prebuiltVoiceConfig: { voiceName: 'Kore' } } },
        },
      });
      const audio = parts.find((part) => part.inlineData)?.inlineData;
      if (!audio) throw new Error('answered without audio');
      const bytes = Buffer.from(audio.data, 'base64');
      const header = bytes.toString('latin1', 0, 4) === 'RIFF' ? 'with' : 'without';
      return `${bytes.length} bytes of ${audio.mimeType}, ${header} a WAV header`;
    }),
};
