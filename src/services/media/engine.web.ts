import type { MediaEngine } from './types';
import { burnIn } from './web/burnIn';
import { encodeFrames } from './web/writing/encodeFrames';
import { probe, thumbnail } from './web/reading/probe';
import { makeCopiesSafe } from './web/sound/safeCopies';
import { decodeAudio, encodeSpeech } from './web/sound/speech';

makeCopiesSafe();

/** The browser's engine, on Mediabunny and WebCodecs. It sets no timers, so a hidden tab does not slow it. */
export const media: MediaEngine = { probe, thumbnail, decodeAudio, encodeSpeech, burnIn, encodeFrames };
