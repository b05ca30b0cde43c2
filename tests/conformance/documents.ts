import { captionsOf } from '@/captions/testing/captions';

/** A document with one caption for each list of `[text, startMs, endMs]`. */
export const documentOf = (captions, parts = {}) => ({ ...captionsOf(...captions), ...parts });

export const cutsOf = (spans) =>
  spans.map(([startMs, endMs], index) => ({ id: `cut-${index}`, reason: 'words', startMs, endMs }));

export const shapeOf = (ratio, more = {}) => ({ ratio, fill: 'crop', centre: { x: 0.5, y: 0.5 }, ...more });
