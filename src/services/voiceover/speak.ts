import { z } from 'zod';
import { GoogleError } from '@/api/google/errors';
import { languageModeSchema } from '@/captions/model';
import { inlineBytes } from '../assets/inlineBytes';
import type { Asker } from '../assets/model';
import { readSpeech, readWav, type Sound, writeWav } from './wav';

/** A few of Google's thirty, far enough apart to choose between. */
export const VOICES = ['Kore', 'Aoede', 'Sulafat', 'Puck', 'Charon', 'Orus'] as const;

export const readingSchema = z.object({
  text: z.string(),
  voice: z.enum(VOICES),
  language: languageModeSchema,
});
export type Reading = z.infer<typeof readingSchema>;

/** These go beside the text, since directions inside it may be read aloud. */
const STYLES: Record<Reading['language'], string> = {
  si: 'natural Sinhala, as spoken in Sri Lanka',
  en: 'natural, clear English',
  mixed: 'natural Sri Lankan speech that mixes Sinhala and English, each word in its own language',
};
const TIMEOUT_MS = 6 * 60_000;

export interface Take {
  sound: Sound;
  lighter: boolean;
}

/** One request. Null means that Google stopped before the end of the text. */
export async function speak(client: Asker, reading: Reading, signal?: AbortSignal): Promise<Take | null> {
  const { parts, finishReason, lighter } = await client.generate(
    'speech',
    {
      contents: [
        {
          role: 'user',
          parts: [{ text: reading.text, speechMetadata: { style: STYLES[reading.language] } }],
        },
      ],
      generationConfig: {
        responseModalities: ['AUDIO'],
        speechConfig: { voiceConfig: { prebuiltVoiceConfig: { voiceName: reading.voice } } },
      },
    },
    { signal, timeoutMs: TIMEOUT_MS },
  );
  if (finishReason === 'MAX_TOKENS') return null;
  const sounds = parts.flatMap(({ inlineData }) =>
    inlineData ? readSpeech(inlineBytes(inlineData), inlineData.mimeType) : [],
  );
  if (!sounds.length) throw new GoogleError('emptyReply');
  return { sound: readWav(writeWav(sounds)), lighter };
}
