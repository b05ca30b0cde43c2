/**
 * Every constant of transcription that was chosen by judgement or by measuring. After changing one, run
 * `npm run test:corpus` and `npm run bench -- transcription`.
 */

/** What is sent to Google, and what is left out as silence. */
export const SOUND = {
  silenceUnderSpeechDb: 20, // Sound that is not speech is silence this far below the speech,
  silenceDb: -48, // or below this level where there is none.
  loudUnderSpeechDb: 8, // Sound within this of the speech is as loud as a voice.
  clickMs: 80, // A shorter sound is a click.
  marginMs: 400, // Kept on each side of sound, so that no soft edge of a word is lost.
  skippedSilenceMs: 2000, // Shorter silences are sent, since the model hears sentences by them.
  shortestPauseMs: 150, // Audio is cut only in a pause this long.
};

/** How a recording is divided into requests. */
export const CHUNKS = {
  shortestMs: 185_000, // A chunk is cut after this, so that 3 minutes are one request and an hour at most 20,
  longestMs: 215_000, // and before this,
  shortestLastMs: 10_000, // leaving at least this.
  unsafeEdgeMs: 1500, // Where no pause is found, the words this close to the cut are left to the next chunk.
  mostRepairs: 4, // The most further requests that one chunk may cost.
  shortestHalvedMs: 16_000, // Shorter audio is not halved: models invent more on a few seconds of sound.
};

/** Speech that has no words. */
export const HOLES = {
  askedMs: 1000, // Less between two words may be a breath or a laugh, and is not worth a request,
  askedAtSeamMs: 250, // except beside a cut between chunks, where models do lose single words.
  shownMs: 400, // Review still shows this much,
  shownLoudMs: 160, // if this much of it is as loud as a voice.
  wordFringeMs: 120, // Sound can reach this far past a word's edge and still be that word.
  slipMs: 700, // Google's times can be this far out,
  drift: 0.08, // and further by this share of the time so far.
  contextMs: 2000, // A repair takes in this much on each side, to join its words to their neighbours.
  edgeMs: 400, // A hole's edges are not exact, so this much of it stays in reach of its neighbours.
  wordLinesShare: 0.8, // With fewer lines than this for each word, Google has timed phrases and not words.
  gapContextMs: 2000, // A gap that the user asks about is sent with this much on each side,
  gapEdgeMs: 400, // and the words beside it may have been stretched over this much of it.
};

/** Joining a repair to the words so far. */
export const MERGING = {
  reachOfOneWordMs: 700, // One word that both hold is the same speech when its times are this near,
  reachPerWordMs: 2500, // and each further word that agrees allows this much more.
  roomForNewWordsMs: 600, // Where no text agrees, new words go only into a gap this long.
};

/** Lines that nobody said. Times are shares of what this speaker would take to say the line. */
export const INVENTED = {
  mostly: 0.6, // A line is mostly weak from this share of its words,
  partly: 0.3, // and partly from this.
  hurried: 0.6, // A hurried phrase can take this little time,
  impossible: 0.3, // but none takes this little.
  crushed: 0.38, // The aligner found no real place for a line that it gave less,
  leastCrushedWords: 4, // unless it has fewer words than this, which someone may have talked over.
  leisurely: 1.6, // Google gives a true line no more time than this, unless it has pauses in it.
  patchy: 0.75, // Google's time for a line is patchy with sound in less than this share of it,
  silent: 0.4, // and silent with less than this.
};

/** Reading what Google wrote. */
export const REPLIES = {
  longestUnit: 300, // The longest passage, in words, that is looked for as a loop.
  leastRepeats: 4, // People do repeat themselves, but rarely this often
  leastWords: 12, // and for this many words.
  passageWords: 20, // A passage this long is suspect when it comes twice.
  fastestWordsPerSecond: 7, // A repeat that is faster was not spoken.
  overlapMs: 300, // Lines that overlap by less are only roughly timed.
  overshootMs: 1500, // Times may pass the audio's end by this much before they count as stretched.
  romanisedShare: 0.12, // A reply is Sinhala in Latin letters from this share of telltale words,
  leastWordsToJudge: 6, // if it has this many words.
};
