import { concat, durationOf } from '../../alignment/testing/fixtures';
import { createCaptions } from '../../create';
import { holds } from '../../spans';
import { followCut, lostPassages, matchCut } from '..';

const PER_MS = 16;

const heard = (samples) => ({
  durationMs: durationOf(samples),
  async readAudio({ startMs, endMs }) {
    const span = new Int16Array((endMs - startMs) * PER_MS);
    span.set(samples.subarray(startMs * PER_MS, endMs * PER_MS));
    return span;
  },
});

/**
 * Splices a recording from `parts`, each `[fromMs, toMs]` of it or other samples, and carries its captions over.
 * `truth` holds the words that lie wholly inside a part, at their true new times.
 */
export async function recut({ samples, words }, parts, { change = (audio) => audio, fields = {} } = {}) {
  const old = { ...createCaptions(words, { durationMs: durationOf(samples) }), ...fields };
  const oldWords = old.segments.flatMap((segment) => segment.words);
  const truth = new Map();
  const inPart = (word) => (part) => Array.isArray(part) && holds({ startMs: part[0], endMs: part[1] }, word);
  const heardAtAll = new Set(oldWords.filter((word) => parts.some(inPart(word))).map(({ id }) => id));
  let atMs = 0;
  const pieces = parts.map((part) => {
    const piece = Array.isArray(part) ? samples.subarray(part[0] * PER_MS, part[1] * PER_MS) : part;
    for (const { id, startMs, endMs } of Array.isArray(part) ? oldWords : [])
      if (startMs >= part[0] && endMs <= part[1]) truth.set(id, startMs - part[0] + atMs);
    atMs += durationOf(piece);
    return piece;
  });
  const next = change(concat(...pieces));
  const match = await matchCut(heard(samples), heard(next), oldWords);
  const captions = followCut(old, match, durationOf(next));
  const found = captions.segments.flatMap((segment) => segment.words);
  return {
    captions,
    found,
    added: match.added,
    lost: lostPassages(old, match),
    /** The share of the kept words that start within 20 ms of the truth. */
    onTime: found.filter(({ id, startMs }) => Math.abs(truth.get(id) - startMs) <= 20).length / truth.size,
    /** Words that were kept, though their middle is not in the new cut. */
    ghosts: found.filter(({ id }) => !heardAtAll.has(id)).length,
  };
}
