import assert from 'node:assert/strict';
import { colourDistance, pixelAt } from '../support/frames';

export const assertNear = (actual, expected, slack, what) =>
  assert.ok(Math.abs(actual - expected) <= slack, `${what} is ${actual}, not within ${slack} of ${expected}`);

export const assertAtMost = (actual, limit, what) =>
  assert.ok(actual <= limit, `${what} is ${actual}, over ${limit}`);

export function assertColour(frame, x, y, rgb, slack = 14) {
  const found = pixelAt(frame, x, y);
  assert.ok(
    colourDistance(found, rgb) <= slack,
    `(${x}, ${y}) at ${frame.timeMs} ms is ${found}, not ${rgb}`,
  );
}
