/** Cuts are a view of the source: its words and times stay whole, so restoring a cut moves nothing. */
export { applyCuts, segmentsInOutput, spansInOutput } from './apply';
export { clipOf } from './clip';
export {
  addCuts,
  keepOnly,
  type NewCut,
  restoreCuts,
  restoreSpan,
  setTrim,
  SHORTEST_OUTPUT_MS,
  trimOf,
} from './edits';
export { cutsAround, restorePassage, spanAround } from './joins';
export { keptSentences } from './keptSentences';
export { createListener, type Listen } from './listener';
export { findPauses, type Pause, pauseCuts, removePauses, wordsOf } from './pauses';
export { findFillers } from './fillers';
export { bare, type CutOffer, offerOf } from './offers';
export { findRepeatedTakes } from './takes';
export type { Cut } from './schema';
export {
  isCut,
  keptLength,
  type KeptRange,
  keptRanges,
  outputLength,
  outputTime,
  sourceTime,
} from './timeMap';
