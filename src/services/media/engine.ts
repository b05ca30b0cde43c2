import { createFFmpegEngine } from './ffmpeg/engine';
import { phoneRunner } from './ffmpeg/phoneRunner';
import type { MediaEngine } from './types';

export const media: MediaEngine = createFFmpegEngine(phoneRunner);
