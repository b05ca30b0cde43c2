import { statSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { createFFmpegEngine } from '@/services/media/ffmpeg/engine';
import type { MediaEngine } from '@/services/media/types';
import type { LocalFile } from '@/types/files';
import { desktopRunner } from './desktopRunner';

/** The phone's media engine, on desktop FFmpeg. */
export const desktopMedia: MediaEngine = createFFmpegEngine(desktopRunner());

export function localFile(path: string): LocalFile {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`No such file: ${path}`);
  return { uri: pathToFileURL(path).href, sizeBytes: stats.size };
}
