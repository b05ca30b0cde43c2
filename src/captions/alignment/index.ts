export { alignInSpan, alignWords, readerOf } from './align';
export { findSpeechIn, frameLevels, LEVEL_FRAME_MS } from './audio/speech';
export { alignRecording, timeText } from './recording';
export type { AlignedWord } from './report/results';
export { type Take, timeTake } from './takes/timeTake';
