import { readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, constants } from 'node:zlib';
import { filesUnder } from './webBuild';

/** Sign-in waits for the first bundle, so it is worth the slowest and best compression. */
const qualityFor = (file: string) => (/[/\\]index-\w+\.js$/.test(file) ? 11 : 7);

/** Writes a Brotli twin beside each large file of a web build, which the server then prefers. */
export function compressWeb(folder: string): void {
  for (const file of filesUnder(folder).filter((each) => /\.(js|wasm|ttf)$/.test(each))) {
    const params = { [constants.BROTLI_PARAM_QUALITY]: qualityFor(file) };
    writeFileSync(`${file}.br`, brotliCompressSync(readFileSync(file), { params }));
  }
}
