import { sum } from '@/utils/numbers';
import { transcribeFile } from '../../pipeline/transcribeFile';
import { compareWords } from '../compare';
import { eachModel } from '../eachModel';
import { SAMPLE_VIDEO, sampleWords } from '../sample';
import type { Check } from '../types';

export const check: Check = {
  name: 'Transcription of the sample, by each general model',
  run: (client) =>
    eachModel(client, 'audio', async (pinned) => {
      const waitsMs: number[] = [];
      const generate: typeof pinned.generate = (...call) => {
        const startedMs = Date.now();
        return pinned.generate(...call).finally(() => waitsMs.push(Date.now() - startedMs));
      };
      const { words } = await transcribeFile(
        { generate },
        SAMPLE_VIDEO,
        { languageMode: 'mixed' },
        { patient: false },
      );
      const { found, lost, added, onTime } = compareWords(words, sampleWords());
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
