import type { SentenceOnWire } from '@/services/post/request';
import type { Responder } from '../types';

const CHAPTER_SECONDS = 45;

const opening = ({ text }: SentenceOnWire) => text.split(' ', 4).join(' ');

/** It cannot sum up, so it quotes: the first sentences as the post, and one every so often as a chapter. */
export const responder: Responder = {
  matches({ body }) {
    const schema = JSON.stringify(body.generationConfig?.responseJsonSchema ?? {});
    return schema.includes('"hashtags"') && !schema.includes('"hooks"');
  },

  answer({ body }) {
    const sentences = JSON.parse(body.contents[0]!.parts[0]!.text!) as SentenceOnWire[];
    const partOf = (sentence?: SentenceOnWire) => sentence && Math.floor(sentence.at / CHAPTER_SECONDS);
    const chapters = sentences
      .filter((sentence, at) => partOf(sentence) !== partOf(sentences[at - 1]))
      .map((sentence) => ({ sentence: sentence.n, title: opening(sentence) }));
    const post = {
      title: opening(sentences[0]!),
      description: sentences
        .slice(0, 2)
        .map(({ text }) => text)
        .join(' '),
      hashtags: ['#SriLanka', '#video'],
      ...(JSON.stringify(body.generationConfig).includes('"chapters"') && { chapters }),
    };
    return { parts: [{ text: JSON.stringify(post) }] };
  },
};
