import { readFileSync } from 'node:fs';
import { createGoogleClient } from '@/api/google/client';
import { writeWav } from '../../../../tests/support/speech';
import { transcribe } from '../transcribe';

/** A media engine over samples in memory, which uploads WAV and so starts no encoder. */
export const memoryMedia = (samplesOf) => ({
  async decodeAudio(file, { startMs, endMs }) {
    const samples = new Int16Array((endMs - startMs) * 16);
    samples.set(samplesOf(file).subarray(startMs * 16, endMs * 16));
    return samples;
  },
  encodeSpeech: async (samples) => ({ bytes: readFileSync(writeWav(samples)), mimeType: 'audio/wav' }),
});

/** Transcribes samples through the stand-in that `google` steers. */
export function transcribeSamples(google, samples, { languageMode = 'mixed', guide, ...job } = {}) {
  const media = memoryMedia(() => samples);
  return transcribe({
    client: createGoogleClient({ baseUrl: google.url, key: google.key }),
    guide: { languageMode, ...guide },
    span: { startMs: 0, endMs: Math.floor(samples.length / 16) },
    readAudio: (span) => media.decodeAudio(null, span),
    encodeSpeech: media.encodeSpeech,
    ...job,
  });
}

export const textsOf = (words) => words.map(({ text }) => text);
