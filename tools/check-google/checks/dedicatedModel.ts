import { failedAs } from '@/api/google/errors';
import { scriptOf } from '@/captions/units';
import { readTranscript } from '@/services/transcription/replies/reply';
import { dedicatedRequest } from '@/services/transcription/requests/request';
import { readTimes } from '@/services/transcription/replies/times';
import { desktopMedia, localFile } from '../../ffmpeg/desktopMedia';
import { compareWords } from '../compare';
import { eachModel } from '../eachModel';
import { SAMPLE_VIDEO, sampleWords } from '../sample';
import type { Check } from '../types';

export const check: Check = {
  name: 'Dedicated transcription models (the app assumes that they lack Sinhala)',
  async run(client) {
    const file = localFile(SAMPLE_VIDEO);
    const { durationMs } = await desktopMedia.probe(file);
    const audio = await desktopMedia.encodeSpeech(
      await desktopMedia.decodeAudio(file, { startMs: 0, endMs: durationMs }),
    );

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
          const truth = sampleWords().filter(({ text }) => scriptOf(text) === script);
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
