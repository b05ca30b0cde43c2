import { transcribe } from '@/services/transcription/transcribe';
import { sum } from '@/utils/numbers';
import { compareWords } from '../compare';
import { eachModel } from './eachModel';
import type { GoogleCheck } from '../types';

export const transcription: GoogleCheck = {
  id: 'transcription',
  run: ({ client, media, sample }) =>
    eachModel(client, 'audio', async (pinned) => {
      const waitsMs: number[] = [];
      const generate: typeof pinned.generate = (...call) => {
        const startedMs = Date.now();
        return pinned.generate(...call).finally(() => waitsMs.push(Date.now() - startedMs));
      };
      const { words } = await transcribe({
        client: { generate },
        guide: { languageMode: 'mixed' },
        checkpoints: { read: async () => null, write: async () => {}, clear: async () => {} },
        span: { startMs: 0, endMs: (await media.probe(sample.file)).durationMs },
        readAudio: (span) => media.decodeAudio(sample.file, span),
        encodeSpeech: (samples) => media.encodeSpeech(samples),
      });
      const { found, lost, added, onTime } = compareWords(words, sample.words);
      const figures = [
        `${found} of ${found + lost} words right`,
        `${added} wrong or added`,
        `${onTime} within 100 ms`,
        `requests ${waitsMs.length}`,
        `${(sum(waitsMs) / 1000).toFixed(1)} s`,
      ];
      return `${figures.join(', ')}\n  ${words.map(({ text }) => text).join(' ')}`;
    }),
};
