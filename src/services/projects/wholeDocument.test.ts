import '../../../tests/storage/withoutDevice';
import { OPERATIONS, VIDEO, withEveryPart } from './testing/operations';
import fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';
import { createCaptions } from '@/captions/create';
import {
  applyCuts,
  keptRanges,
  outputLength,
  removePauses,
  setTrim,
  SHORTEST_OUTPUT_MS,
} from '@/captions/cuts';
import { layersOf } from '@/captions/layers';
import { followCut } from '@/captions/recut';
import { writePlainText } from '@/captions/subtitles';
import { textCuesOf } from '@/captions/subtitles/lines';
import { anySpeech, timingFaults, VOCABULARY } from '@/captions/testing/captions';
import { AppError } from '@/utils/errors';
import { exportFingerprint, planExport } from '../media/plan';
import { mergeCaptions } from './mergeCaptions';

const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  n: fc.nat(),
  ms: fc.integer({ min: -3000, max: 3000 }),
  text: fc.array(fc.constantFrom(...VOCABULARY), { minLength: 1, maxLength: 4 }).map((all) => all.join(' ')),
});
const steps = (maxLength) => fc.array(anyStep, { maxLength, size: 'max' });

const anyProject = anySpeech
  .filter((words) => words.length >= 6)
  .map((words) => {
    const durationMs = words.at(-1).endMs + 3000;
    return { durationMs, first: withEveryPart(createCaptions(words, { durationMs }), durationMs) };
  });

/** The document after a step, or as it was if the step is refused. */
function run(captions, step, project) {
  const segment = captions.segments[step.n % captions.segments.length];
  if (!segment) return captions;
  const at = (step.n >> 8) % segment.words.length;
  const word = segment.words[at];
  const span = {
    startMs: word.startMs,
    endMs: Math.min(project.durationMs, word.endMs + Math.abs(step.ms) * 2),
  };
  try {
    return OPERATIONS[step.name][1](captions, { ...step, ...project, segment, at, word, span });
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return captions;
  }
}

const isInOrder = (spans = [], untilMs) =>
  spans.every(
    ({ startMs, endMs }, at) => startMs >= (spans[at - 1]?.endMs ?? 0) && endMs > startMs && endMs <= untilMs,
  );

/** What is wrong with a document, or with what would be exported from it. */
function faultsOf(captions, durationMs) {
  const lengthMs = outputLength(keptRanges(captions.cuts, durationMs));
  if (lengthMs < SHORTEST_OUTPUT_MS) return ['everything is cut'];
  const output = applyCuts(captions, durationMs);
  const { segments, second } = layersOf(output);
  exportFingerprint(planExport({ captions, video: { ...VIDEO, durationMs } }));
  writePlainText(output);
  const rows = {
    segments,
    second,
    cues: textCuesOf(output),
    pages: textCuesOf(output, { pages: true }),
    reframes: output.shape?.reframes,
  };
  const count = (reason) => captions.cuts?.filter((cut) => cut.reason === reason).length;
  return [
    ...timingFaults(captions, durationMs),
    ...timingFaults(output, lengthMs).map((fault) => `in the output: ${fault}`),
    ...Object.keys(rows).filter((name) => !isInOrder(rows[name], lengthMs)),
    captions.titles?.some(({ startMs, endMs }) => endMs <= startMs) && 'a title ends before it starts',
    (count('trimStart') > 1 || count('trimEnd') > 1) && 'two trims at one end',
  ].filter(Boolean);
}

const stored = (part) => JSON.parse(JSON.stringify(part ?? null));
const changedParts = (before, after) =>
  Object.keys({ ...before, ...after }).filter(
    (part) => before[part] !== after[part] && !isDeepStrictEqual(stored(before[part]), stored(after[part])),
  );

test('any sequence of operations leaves a sound document and export, and keeps the parts it does not concern', () => {
  const applied = new Set();
  fc.assert(
    fc.property(anyProject, steps(14), (project, all) => {
      let captions = project.first;
      for (const step of all) {
        const before = captions;
        captions = run(before, step, project);
        if (captions !== before) applied.add(step.name);
        const mayChange = OPERATIONS[step.name][0].split(' ');
        const others = changedParts(before, captions).filter((part) => !mayChange.includes(part));
        expect([step.name, ...others, ...faultsOf(captions, project.durationMs)]).toEqual([step.name]);
      }
    }),
    { numRuns: 200, endOnFailure: true },
  );
  expect([...applied].sort()).toEqual(Object.keys(OPERATIONS).sort());
});

test('a trim that a new intro parts from the start is not taken for a pause, which Remove pauses would restore', () => {
  const trimmed = setTrim(createCaptions([], {}), { startMs: 5000, endMs: 9000 }, 9000);
  const pieces = [{ startMs: 0, endMs: 9000, shiftMs: 2000 }];
  const recut = followCut(trimmed, { pieces, added: [] }, 11_000);
  expect(removePauses(recut, [], 500, 11_000).cuts).toMatchObject([{ startMs: 2000, endMs: 7000 }]);
});

test('chapters follow a new cut of the video', () => {
  const post = { title: '', description: '', hashtags: '', chapters: [{ title: 'Rice', startMs: 5000 }] };
  const match = { pieces: [{ startMs: 0, endMs: 9000, shiftMs: 2000 }], added: [] };
  const recut = followCut({ ...createCaptions([], {}), post }, match, 11_000);
  expect(recut.post.chapters).toEqual([{ title: 'Rice', startMs: 7000 }]);
});

test('what two tabs make of one document joins into a sound one', () => {
  fc.assert(
    fc.property(anyProject, steps(4), steps(4), (project, ...tabs) => {
      const [mine, theirs] = tabs.map((all) =>
        all.reduce((held, step) => run(held, step, project), project.first),
      );
      const { value } = mergeCaptions(project.first, mine, stored(theirs));
      // Between them the tabs may cut everything, which the export refuses.
      fc.pre(outputLength(keptRanges(value.cuts, project.durationMs)) >= SHORTEST_OUTPUT_MS);
      expect(faultsOf(value, project.durationMs)).toEqual([]);
    }),
    { numRuns: 200, endOnFailure: true },
  );
});
