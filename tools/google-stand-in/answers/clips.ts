import type { Responder } from '../types';

/** It has no taste, so it offers the transcript two sentences at a time, titled by their first words. */
export const responder: Responder = {
  matches: ({ body }) =>
    JSON.stringify(body.generationConfig?.responseJsonSchema ?? {}).includes('"opening"'),

  answer({ body }) {
    const sentences = JSON.parse(body.contents[0]!.parts[0]!.text!) as { n: number; text: string }[];
    const clips = sentences
      .filter(({ n }) => n % 2 === 1)
      .map(({ n, text }) => {
        const opening = text.split(' ').slice(0, 4).join(' ');
        return { first: n, last: Math.min(n + 1, sentences.length), opening, title: opening };
      });
    return { parts: [{ text: JSON.stringify({ clips }) }] };
  },
};
