import { Output, type OutputFormat } from 'mediabunny';
import type { LocalFile } from '@/types/files';
import { fileOfBlob } from '../blobs';
import { blobTarget } from './blobTarget';

/** Gives the scratch file that `write` has filled. `write` adds the tracks and starts the output. */
export async function writeFile(
  format: OutputFormat,
  write: (output: Output) => Promise<void>,
): Promise<LocalFile> {
  const scratch = blobTarget(format.mimeType);
  const output = new Output({ format, target: scratch.target });
  try {
    await write(output);
    await output.finalize();
    return fileOfBlob(await scratch.finish());
  } catch (error) {
    if (output.state !== 'finalized') await output.cancel().catch(() => undefined);
    scratch.discard();
    throw error;
  }
}
