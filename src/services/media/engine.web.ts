import type { MediaEngine } from './types';
import { burnIn } from './web/burnIn';
import { encodeFrames } from './web/writing/encodeFrames';
import { probe, thumbnail } from './web/reading/probe';
import { decodeAudio, encodeSpeech } from './web/sound/speech';

/** The browser's engine, on Mediabunny and WebCodecs. It sets no timers, so a hidden tab does not slow it. */
export const media: MediaEngine = { probe, thumbnail, decodeAudio, encodeSpeech, burnIn, encodeFrames };
