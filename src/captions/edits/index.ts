/**
 * Every edit is pure and keeps the timing rules. Segments and words that it leaves alone keep their
 * identity, and an edit that changes nothing gives back the same captions.
 */
export { createFinder, type Match, replaceAll, type Search } from './replace';
export {
  addSegment,
  deleteSegment,
  freeSpanFrom,
  mergeWithNext,
  rebuildLines,
  replaceSpan,
  spanForNewSegment,
  splitSegment,
} from './segments';
export { shiftAll } from './shift';
export { confirmSegment, retypeSegment, roomAround, setSegmentText, touchSegment } from './text';
export { moveWord, moveWordEdge, retimeWords, roomFor, setSegmentTimes } from './times';
