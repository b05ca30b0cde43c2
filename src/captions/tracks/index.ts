/** A project's other languages. The spoken captions are the truth, and every track follows them. */
export { changeEntries, importTrack, putTrack, removeTrack, showTrack, wordPassage } from './edits';
export { fileCodesOf } from './fileCodes';
export { languageOf, lettersOf, TRACK_LANGUAGES, type TrackLanguage } from './languages';
export { entryFor, isWanted, keyOf, type Passage, passagesOf } from './passages';
export type { Entry, Show, Track, TrackId } from './schema';
export { romanise } from './singlish';
export {
  passagesUnder,
  progressOf,
  segmentsOfTrack,
  showOf,
  spokenLanguageOf,
  trackIdsOf,
  trackOf,
} from './view';
