import { AppError, Cancelled, throwIfCancelled } from '@/utils/errors';
import type { MediaEngine } from './types';
import type { DecodeReply, DecodeRequest } from './web/sound/decoder.worker';

let worker: Worker | undefined;

/** Decodes sound in a worker, since reading an hour's index would hold the page for a tenth of a second. */
export const decodeAside: MediaEngine['decodeAudio'] = (file, span, signal, track) =>
  new Promise((resolve, reject) => {
    throwIfCancelled(signal);
    const decoder = (worker ??= new Worker(new URL('./web/sound/decoder.worker', window.location.href)));
    const { port1, port2 } = new MessageChannel();
    const answered = new AbortController();
    function settle(how: () => void) {
      answered.abort();
      port1.close();
      how();
    }
    function fail({ message }: ErrorEvent) {
      if (worker === decoder) worker = undefined;
      decoder.terminate();
      settle(() => reject(new Error(`The sound decoder stopped: ${message}`)));
    }

    port1.onmessage = ({ data }: MessageEvent<DecodeReply>) =>
      settle(() =>
        'samples' in data ? resolve(data.samples) : reject(new AppError(data.code, data.params)),
      );
    signal?.addEventListener('abort', () => settle(() => reject(new Cancelled())), answered);
    decoder.addEventListener('error', fail, answered);
    const request: DecodeRequest = { file, span: { startMs: span.startMs, endMs: span.endMs }, track };
    decoder.postMessage(request, [port2]);
  });
