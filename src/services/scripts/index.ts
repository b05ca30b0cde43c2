export { type BriefField, briefProblems, lengthProblem, nextBrief, voiceProblems } from './brief';
export { type Captioned, captionFromScript, tightenTake } from './captioning';
export { type Cue, cuesOf } from './cues';
export {
  blanksIn,
  fitOf,
  hookOf,
  lineWith,
  postText,
  sameDraft,
  spokenParts,
  spokenText,
  timeParts,
  withoutBlanks,
} from './draft';
export { addBeat, changePart, deleteBeat, emptyDraft, fillBlank, moveBeat, restoreBeat } from './edits';
export { libraryOf } from './library';
export {
  type Brief,
  type Draft,
  FORMATS,
  type Part,
  PLATFORMS,
  SCRIPT_LANGUAGES,
  SCRIPT_LIMITS,
  SCRIPT_SECONDS,
  type ScriptLanguage,
  type ScriptSummary,
  TONES,
  type Version,
  type Voice,
} from './model';
export { paceOf } from './pace';
export {
  briefOf,
  PROMPTER_SIZE,
  PROMPTER_SPEED,
  prompterOf,
  type PrompterSettings,
  voiceOf,
} from './preferences';
export { searchOf } from './search';
export { type ScriptSession, scriptSessionsOf } from './session';
export { rewriteTask, studioOf } from './studio';
export { ownTranscripts, readSource } from './transcripts';
export { clock, fitLabel, lengthLabel, partName, placesLabel, scriptSheet, spanLabel } from './wording';
export { languageFault } from './writing/language';
export { type Change, wordsFor } from './writing/requests';
export type { Stage } from './writing/writer';
