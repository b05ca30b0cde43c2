import type { Span } from '@/captions/model';
import type { LocalFile } from '@/types/files';
import { AppError } from '@/utils/errors';
import { decodeAudio } from './speech';

export interface DecodeRequest {
  file: LocalFile;
  span: Span;
  track?: number;
}

export type DecodeReply = { samples: Int16Array } | Pick<AppError, 'code' | 'params'>;

/** Each request brings the port for its reply. */
addEventListener('message', ({ data: { file, span, track }, ports: [port] }: MessageEvent<DecodeRequest>) => {
  const reply = (message: DecodeReply, transfer: Transferable[] = []) => port!.postMessage(message, transfer);
  decodeAudio(file, span, undefined, track).then(
    (samples) => reply({ samples }, [samples.buffer]),
    (error: unknown) => {
      const { code, params } = error instanceof AppError ? error : new AppError('media.errors.unsupported');
      reply({ code, params });
    },
  );
});
