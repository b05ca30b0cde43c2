import { media } from './engine';
import type { MediaEngine } from './types';

/** Decodes sound without holding the interface. On a phone, FFmpeg has threads of its own. */
export const decodeAside: MediaEngine['decodeAudio'] = (...request) => media.decodeAudio(...request);
