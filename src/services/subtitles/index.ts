export { fontsToOffer } from './ass/fonts';
export { assLimitsOf } from './ass/limits';
export { importSubtitles, redoPassage, timeTranscript } from './fill';
export { readSubtitleFile } from './readFile';
export { alignChanged, alignSegments, type Recording, segmentIn } from './realign';
export { createTypist } from './typing';
