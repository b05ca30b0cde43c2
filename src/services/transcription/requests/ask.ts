import { type GoogleClient, MODEL_FAILURES } from '@/api/google/client';
import { failedAs } from '@/api/google/errors';
import type { MediaEngine } from '../../media/types';
import type { Audio } from '../audio';
import { readTranscript, type Reply } from '../replies/reply';
import { dedicatedRequest, type Guide, promptedRequest, suitsDedicatedModel } from './request';

/** Long enough to upload a chunk on a slow connection and to wait for all its text. */
const TIMEOUT_MS = 300_000;

export interface Asker {
  client: Pick<GoogleClient, 'generate'>;
  encodeSpeech: MediaEngine['encodeSpeech'];
  guide: Guide;
  signal?: AbortSignal;
}

/**
 * Sends audio to Google. A reply that is bad because of this audio is given as a `problem`; a failure of the
 * key, the quota or the network is thrown. Repairs go to a general model, which may do better than the first.
 */
export async function askGoogle(
  { client, encodeSpeech, guide, signal }: Asker,
  { samples, bounds }: Audio,
  { isRepair, onUpload }: { isRepair: boolean; onUpload: (share: number) => void },
): Promise<Reply> {
  const audio = await encodeSpeech(samples, signal);
  const options = { signal, onUpload, timeoutMs: TIMEOUT_MS, retryBadReply: false };
  onUpload(0);

  async function generate() {
    if (!isRepair && suitsDedicatedModel(guide)) {
      try {
        return await client.generate('transcribe', dedicatedRequest(audio), {
          ...options,
          hasAlternative: true,
        });
      } catch (error) {
        if (!failedAs(error, [...MODEL_FAILURES, 'badRequest'])) throw error;
      }
    }
    return client.generate('audio', promptedRequest(audio, bounds.endMs, guide), options);
  }

  try {
    return readTranscript(await generate());
  } catch (error) {
    if (failedAs(error, ['refused'])) return { lines: [], problem: 'refused' };
    if (failedAs(error, ['recitation'])) return { lines: [], problem: 'recitation' };
    if (failedAs(error, ['emptyReply', 'badReply'])) return { lines: [], problem: 'emptyReply' };
    throw error;
  }
}
