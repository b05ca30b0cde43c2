/**
 * Every constant of the aligner that was chosen by measuring. After changing one, run `npm run bench -- alignment`
 * and `npm run bench -- takes`. A frame is 20 ms. Costs and scores are log likelihoods, and a right word earns about 6.
 */

/** Telling speech from quiet, noise and music. */
export const SPEECH = {
  rangeDb: 34, // Sound this far under the peak is the room's.
  sureDb: 5.5, // A rise over the noise floor that makes a frame surely speech,
  maybeDb: 4, // and one that carries speech on. Steady noise makes neither.
  leastSwingDb: 1, // Syllables swing the level by more than this; hum and held notes by less.
  swingReachFrames: 100, // Syllables must be heard this near.
  shortestPauseMs: 200, // A shorter pause does not end a stretch of speech.
  shortestSpeechFrames: 4, // A shorter sound is a click.
  marginMs: { clear: 20, noisy: 80 }, // Added at each edge, since noise hides the weak sounds there.
  clearDb: 22, // Speech that rises this far over the noise is clear.
};

/** Scoring each frame for each sound, before the speaker is known. */
export const EVIDENCE = {
  levelWeight: 0.33, // Neighbouring frames and bands repeat each other, so each cue counts for less than 1:
  formantWeight: 0.3, // the balance of two bands,
  riseWeight: 0.3, // and a frame's rise over its neighbours.
  noiseLiftDb: 1.5, // The background lies this far above its floor,
  noiseSpreadDb: 3.2, // and wavers by this much.
  changeWeight: 0.6, // How much a sharp change in the spectrum favours a sound starting there.
  apartBonus: 2, // Far from any speech, music and noise are a pause, however like a vowel they sound.
  contextFrames: 300, // The level and the noise are measured over this much on each side.
  quieterSpeakerDb: 18, // A stretch this much quieter than the speech is a pause, not a quiet speaker.
  worstFrame: 5, // No frame costs more, so that one click cannot move a word.
  breathCost: 0.3, // A pause is likelier to be silent than breathed.
  noiseShare: 1, // How far from the best sound towards chance a noise in a pause scores,
  anySpeechShare: 0.45, // other speech in a word's place,
  asideShare: 0.4, // and speech that the text leaves out.
};

/** What the search pays for each liberty that it takes. */
export const SEARCH = {
  pauseCost: 4, // A pause between two words,
  phrasePauseCost: 1, // and one after punctuation.
  asideCost: 40, // Leaving the text, however long for, so that words stay together.
  skipOpenCost: 14, // Starting to pass over words.
  otherWordCost: 8, // Other speech in a word's place.
  shortestPauseMs: 60, // A shorter gap belongs to the words beside it.
  shortestWordMs: 100, // The least that other speech in a word's place lasts.
  consonantGive: 0.75, // Slow speech stretches consonants by this power of the tempo, and vowels by more.
  lengthSpread: 0.42, // How much a sound's length varies, as a logarithm.
  longestStretch: 3.2, // No sound lasts more than this many times its usual length,
  finalStretch: 1.25, // or this much more again at the end of a word.
  droppedSoundCost: 5, // A sound that is not said at all.
  gapWeight: 0.15, // Each frame by which a pause differs from the one that the rough times leave,
  gapSlackFrames: 20, // after this many,
  gapWorstFrames: 100, // and up to this many.
  tempoScale: 0.95, // Lengths lean long, so a typical sound is a little shorter than its word suggests.
  wordShare: 0.9, // Words fill this share of a stretch of speech, which takes in its short pauses.
};

/** The coarse search, and how far rough times are believed. */
export const LOCATING = {
  driftReachMs: 12_000, // The wide search looks this far either side of a rough time,
  driftWords: 40, // moved by the drift of this many words before it,
  pull: 0.3, // and is drawn to it this hard.
  driftShare: 0.04, // Rough times stray by about this share of a recording's length.
  closeReachMs: 1500, // The close search looks this far,
  closePull: 0.5, // and is drawn this hard.
  addedMs: 90_000, // With no times: the most speech that may be added to the text at once,
  passedMs: 90_000, // the most text that may be passed over,
  unheardMs: 10_000, // and the room after the last speech found, in case some was too faint.
  earnedMisfit: 0.04, // Words move far from their rough times only for this much less misfit.
  freeFrames: 60, // Shorter moves need no proof, as the exact search can undo them.
};

/** How firmly a rough start holds its word in the exact search. */
export const HINTS = {
  driftWords: 12, // The drift is measured over this many words each side,
  spreadWords: 40, // and the scatter over this many.
  goodFrames: 3, // Starts this close to the audio's are as good as the aligner's own.
  goodSpread: 1.5, // They hold within this many frames,
  goodWeight: 3, // this hard.
  leastSpread: 6, // Others hold within at least this many,
  hintWeight: 1, // this hard.
};

/** Learning the speaker, and placing the words again. */
export const REFINING = {
  sectionFrames: 2000, // A section this long has one speaker in one room.
  learningRounds: 2, // How often the speaker is learned anew.
  leastLessonFrames: 300, // Less audio teaches nothing.
  pauseEdgeFrames: 75, // Only this much of a pause teaches, or it would drown the speech.
  quietMargin: 1.5, // A frame of a pause that fits quiet worse than this teaches nothing.
  firstReach: 60, // How many frames the first round may move a word,
  laterReach: 40, // a later round,
  hintedReach: 200, // a round towards the word's rough time,
  unhintedReach: 120, // a round with no rough times,
  lostReach: 750, // and a round that looks for a word not yet found.
  foldFrames: 150, // Each stretch this long is scored by a model of all the others.
  priorFrames: 8, // A sound heard for fewer frames is mostly taken from those made in the same manner.
  noiseDb: 1.5, // No measure is trusted to better than this.
  learnedWeight: 0.36, // The weight of what is learned,
  describedWeight: 0.45, // beside that of general phonetics.
  halfTrustFrames: 200, // With this much to learn from, it gets half its weight.
};

/** Which words are marked. See `search/support.ts` for support, and `search/misfit.ts` for misfit. */
export const DOUBTS = {
  slackFrames: 2, // A word's edges may move this far while it is checked.
  unsureUnder: 3.6, // A word is unsure when its support is this far under that of the poorer words near it:
  poorerShare: 0.25, // this share of the words
  neighbourWords: 15, // within this many places.
  poorerLeast: -2, // Their support counts as no less than this, so that a wrong passage cannot excuse itself,
  poorerMost: 1, // and as no more than this.
  weakMisfit: 0.6, // A word that misfits by more is weak.
  agreementMs: 30, // A given time this near the one found is as likely to be right, so it stays.
};

/** Whether a recording says what its text does. */
export const STRAYS = {
  strayWrongness: 0.35, // The bar. Right words have a wrongness of about 0.25, and wrong ones about 0.45.
  worstWrongness: 0.75, // That of a word with other speech in its place.
  absentWrongness: 0.55, // That of a word passed over, which noise alone can cause.
  rhythmWeight: 0.1, // How much squeezed and stretched sounds add,
  worstDeviations: 3, // each by at most this many deviations.
  betterShare: 0.3, // This share of the words shows how well right words can fit this recording.
  betterUsual: 0.13, // Their usual wrongness,
  betterLeast: 0.03, // which counts from this
  betterMost: 0.21, // up to this, or a wholly wrong text would excuse itself,
  barGive: 0.5, // and moves the bar by this share of the difference.
  switchCost: 0.82, // The evidence, in words of usual length, that it takes to leave the text or come back.
  endingShare: 0.3, // A run that reaches the end never has to come back, and needs this share of it.
  leastAddedMs: 1500, // Less added speech is not reported,
  plainSwingDb: 2.2, // nor any that swings less than this, which may be music.
  joinMs: 1000, // Strays this close are one.
  strayingBelow: 0.85, // A recording strays when less than this share matches,
  strayingMs: 15_000, // or when more than this differs.
  noisyRangeDb: 24, // It is too noisy to say so when its speech stands less than this over the background,
  noisySupport: 1.8, // and even its better words have less support than this.
};

/** Following a speaker who goes back and forth in a script. */
export const TAKES = {
  firstPass: { reward: 16, asideShare: 0.1 }, // See `Reader` in `takes/follow.ts`.
  secondPass: { reward: 10, asideShare: 0.2 },
  slowestGuess: 1.1, // The slowest tempo that the first pass assumes.
  beam: 150, // A path this far behind the best is dropped.
  pauseCost: 3, // A pause between two words.
  asideCost: 12, // Talk outside the script, which a take is expected to have.
  skippedWordCost: 12, // One word that is not said.
  jumpCost: 22, // Going on at another place in the script,
  lineBonus: 12, // less this where a line opens,
  forwardCost: 10, // and this more where it lies ahead.
  jumpWords: 80, // Further than this, a speaker goes only to where a line opens.
  jumpPauseMs: 200, // A jump follows a pause this long,
  quietMargin: 1.2, // whose frames fit quiet to within this.
  linePauseMs: 100, // A word opens a line after punctuation, or where the speaker paused this long.
  slurredMs: 450, // A shorter run of words that was not found was slurred, and stays in the captions,
  replacedShare: 0.5, // as does one with speech in its place for this share of its length.
};

/** Which reading stays, and which attempts start out ticked. See `search/support.ts` for support. */
export const ATTEMPTS = {
  remarkWords: 5, // The most words at the start of a new reading that may be a remark instead,
  remarkPauseMs: 250, // if this long a pause follows them
  worse: 1, // and their support is this much less than in the earlier reading,
  worseAtLine: 2.5, // or this much where they open a line.
  fewestWords: 3, // An attempt is ticked from this many words,
  fewestInLine: 5, // or this many where no pause comes before it.
  support: 1, // Both readings have this mean support, times the square root of their words,
  unlike: 1, // and differ in it by no more than this,
  unlikePerWord: 0.1, // and this for each word.
};
