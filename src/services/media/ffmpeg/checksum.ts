import type { LocalFile } from '@/types/files';
import { fileArg } from './args';
import { ffmpegBytes } from './execute';
import type { FFmpegRunner } from './runner';

/** Any file's CRC-32, as ZIP uses it. JavaScript without a JIT would take many times as long as copying the file. */
export async function checksumOf(
  runner: FFmpegRunner,
  file: LocalFile,
  signal?: AbortSignal,
): Promise<number> {
  const input = ['-f', 'data', '-raw_packet_size', String(2 ** 20), '-i', fileArg(file)];
  const args = [...input, '-map', '0', '-c', 'copy', '-f', 'hash', '-hash', 'crc32'];
  const report = await ffmpegBytes(runner, 'txt', { args, signal, failure: 'common.errors.saveFailed' });
  return parseInt(new TextDecoder().decode(report).replace('CRC32=', ''), 16);
}
