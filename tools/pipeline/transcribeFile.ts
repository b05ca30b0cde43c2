import { setTimeout as sleep } from 'node:timers/promises';
import { createGoogleClient, type GoogleClient } from '@/api/google/client';
import { GoogleError } from '@/api/google/errors';
import { GOOGLE_GEMINI_URL } from '@/config/deployment.types';
import { describeError } from '@/i18n/i18n';
import { probeWithinLimits } from '@/services/media/probeWithinLimits';
import { checkVideo } from '@/services/queue/limits';
import { BACKOFF_MS } from '@/services/queue/setback';
import type { Checkpoints, Checkpoint } from '@/services/transcription/checkpoints';
import type { Guide } from '@/services/transcription/requests/request';
import { transcribe, type Transcript } from '@/services/transcription/transcribe';
import { desktopMedia, localFile } from '../ffmpeg/desktopMedia';

/** Unlike the app's queue, a command cannot wait for ever. */
const MOST_RATE_LIMIT_PAUSES = 5;

export function clientFromEnvironment(): GoogleClient {
  const { GEMINI_API_KEY: key, GEMINI_BASE_URL: baseUrl } = process.env;
  if (!key) throw new Error('Set GEMINI_API_KEY to a key from Google AI Studio.');
  const url = new URL(baseUrl || GOOGLE_GEMINI_URL);
  if (url.pathname === '/') url.pathname = new URL(GOOGLE_GEMINI_URL).pathname;
  return createGoogleClient({ baseUrl: url.href, key });
}

function memoryCheckpoints(): Checkpoints {
  const saved = new Map<number, Checkpoint>();
  return {
    read: async (startMs) => saved.get(startMs) ?? null,
    write: async (startMs, checkpoint) => void saved.set(startMs, checkpoint),
    clear: async () => saved.clear(),
  };
}

/** Transcribes a video on disk as the queue does, with its pauses and its backoff. */
export async function transcribeFile(
  client: Pick<GoogleClient, 'generate'>,
  path: string,
  guide: Guide,
  { patient = true } = {},
): Promise<Transcript> {
  const file = localFile(path);
  const video = await probeWithinLimits(desktopMedia, file);
  checkVideo(video);
  const checkpoints = memoryCheckpoints();
  let attempts = 0;
  let pauses = 0;

  function waitAfter({ kind, retryAtMs = 0, mayPass }: GoogleError): number | undefined {
    if (kind === 'rateLimited' && pauses++ < MOST_RATE_LIMIT_PAUSES) return retryAtMs - Date.now();
    return mayPass ? BACKOFF_MS[attempts++] : undefined;
  }

  for (;;) {
    try {
      return await transcribe({
        client,
        guide,
        checkpoints,
        span: { startMs: 0, endMs: video.durationMs },
        readAudio: (span) => desktopMedia.decodeAudio(file, span),
        encodeSpeech: (samples) => desktopMedia.encodeSpeech(samples),
        onReply: () => (attempts = pauses = 0),
      });
    } catch (error) {
      const waitMs = patient && error instanceof GoogleError ? waitAfter(error) : undefined;
      if (waitMs === undefined) throw error;
      console.error(`${describeError(error)} Waiting ${Math.round(waitMs / 1000)} s.`);
      await sleep(waitMs);
    }
  }
}
