import { renameSync } from 'node:fs';
import { burnCounting } from '../../../../../tests/conformance/memoryCache';
import { scratchFolder } from '../../../../../tests/support/videos';
import { localFile } from '../../../../../tools/ffmpeg/desktopMedia';
import { desktopRunner } from '../../../../../tools/ffmpeg/desktopRunner';
import { loadNodeRenderer } from '../../../../../tools/skia/nodeRenderer';
import { pathOf } from '../args';
import { createFFmpegEngine } from '../engine';

async function moved(file) {
  renameSync(pathOf(file), `${pathOf(file)}.kept`);
  return localFile(`${pathOf(file)}.kept`);
}

/** The phone's engine, as the conformance cases take one. */
export function conformingEngine(programFolder) {
  const media = createFFmpegEngine(desktopRunner(scratchFolder(), programFolder));
  return {
    probe: (path) => media.probe(localFile(path)),
    decodeAudio: (path, span, track) => media.decodeAudio(localFile(path), span, undefined, track),
    async burn(path, job) {
      const images = Object.entries(job.images ?? {}).map(([id, bytes]) => [id, Uint8Array.from(bytes)]);
      const renderer = await loadNodeRenderer(job.captions, new Map(images));
      const { file, ...counts } = await burnCounting(
        media,
        { ...job, source: localFile(path), renderer },
        moved,
      );
      return { path: pathOf(file), ...counts };
    },
  };
}
