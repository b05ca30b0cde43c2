import { captionsOf } from '@/captions/testing/captions';

/** A document with one caption for each list of `[text, startMs, endMs]`. */
export const documentOf = (captions, parts = {}) => ({ ...captionsOf(...captions), ...parts });

export const cutsOf = (spans) =>
  spans.map(([startMs, endMs], index) => ({ id: `cut-${index}`, reason: 'words', startMs, endMs }));

export const shapeOf = (ratio, more = {}) => ({ ratio, fill: 'crop', centre: { x: 0.5, y: 0.5 }, ...more });

/** What cuts in order leave, worked out apart from the app's own time map. */
export function keptOf(spans, durationMs) {
  let outputMs = 0;
  return [...spans, [durationMs]].flatMap(([endMs], index) => {
    const startMs = spans[index - 1]?.[1] ?? 0;
    outputMs += endMs - startMs;
    return endMs > startMs ? [{ startMs, endMs, outputMs: outputMs - (endMs - startMs) }] : [];
  });
}

/** Cuts of uneven lengths at uneven times, none on a frame. */
export const unevenCuts = (count, durationMs) =>
  Array.from({ length: count }, (_, index) => {
    const startMs = Math.round(((index + 0.5) * durationMs) / count) + ((index * 37) % 41);
    return [startMs, startMs + 23 + ((index * 53) % 97)];
  });
