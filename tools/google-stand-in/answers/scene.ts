import { invalid } from '../failures';
import type { Responder } from '../types';

/** It cannot see, so every photo has a figure in the middle, standing near the bottom edge. */
const SCENE = {
  horizon: 450,
  box_2d: [300, 350, 950, 650],
  outline: [
    [300, 420],
    [300, 580],
    [420, 650],
    [950, 650],
    [950, 350],
    [420, 350],
  ],
};

export const responder: Responder = {
  matches: ({ body }) =>
    JSON.stringify(body.generationConfig?.responseJsonSchema ?? {}).includes('"horizon"'),

  answer: ({ body }) =>
    body.contents[0]?.parts.some(({ inlineData }) => inlineData?.mimeType.startsWith('image/'))
      ? { parts: [{ text: JSON.stringify(SCENE) }] }
      : invalid('There is no photo.'),
};
