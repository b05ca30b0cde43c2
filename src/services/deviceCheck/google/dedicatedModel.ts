import { failedAs } from '@/api/google/errors';
import { scriptOf } from '@/captions/units';
import { readTranscript } from '@/services/transcription/replies/reply';
import { dedicatedRequest } from '@/services/transcription/requests/request';
import { readTimes } from '@/services/transcription/replies/times';
import { compareWords } from '../compare';
import { eachModel } from './eachModel';
import type { GoogleCheck } from '../types';

export const dedicatedModel: GoogleCheck = {
  id: 'dedicatedModel',
  async run({ client, media, sample }) {
    const { file } = sample;
    const { durationMs } = await media.probe(file);
    const audio = await media.encodeSpeech(await media.decodeAudio(file, { startMs: 0, endMs: durationMs }));

    return eachModel(
      client,
      'transcribe',
      async ({ generate }) => {
        async function score(label: string, script: string, request: ReturnType<typeof dedicatedRequest>) {
          const reply = await generate('transcribe', request, { retryBadReply: false }).catch(
            (error: unknown) => {
              if (failedAs(error, ['emptyReply', 'badRequest', 'refused'])) return undefined;
              throw error;
            },
          );
          const words = reply ? readTimes(readTranscript(reply).lines, durationMs) : [];
          const truth = sample.words.filter(({ text }) => scriptOf(text) === script);
          const { found, onTime } = compareWords(words, truth);
          return `${label} ${found} of ${truth.length} words right, ${onTime} within 100 ms`;
        }
        const english = await score('English', 'latin', dedicatedRequest(audio));
        return `${english}; ${await score('Sinhala', 'sinhala', dedicatedRequest(audio, 'si-LK'))}`;
      },
      { required: false },
    );
  },
};
