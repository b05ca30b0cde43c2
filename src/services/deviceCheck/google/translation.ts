import { translateSentences } from '../../translation/translate';
import type { GoogleCheck } from '../types';

/** Each target gets a sentence in every language, so that four requests try every direction. */
const SENTENCES = [
  'මම ඊයේ Dialog app එකෙන් රුපියල් 2,500 ගෙව්වා.',
  'The train to Galle leaves at 6.30 tomorrow.',
  'நாங்கள் 3 நாட்கள் யாழ்ப்பாணத்தில் தங்கினோம்.',
  'mama heta gedara yanawa.',
];
const TARGETS = [{ id: 'en' }, { id: 'ta' }, { id: 'si' }, { id: 'si', formal: true }] as const;

export const translation: GoogleCheck = {
  id: 'translation',
  async run({ client }) {
    const lines: string[] = [];
    let missing = 0;
    for (const target of TARGETS) {
      const texts = new Map<number, string>();
      await translateSentences(client, {
        sentences: SENTENCES,
        wanted: SENTENCES.map((_, id) => id),
        target: { ...target, glossary: ['Dialog'] },
        keep: (translations) => translations.forEach((text, id) => texts.set(id, text)),
      });
      missing += SENTENCES.length - texts.size;
      const name = 'formal' in target ? 'formal si' : target.id;
      lines.push(`into ${name}: ${SENTENCES.map((_, id) => texts.get(id) ?? '(missing)').join(' | ')}`);
    }
    if (missing > 0) throw new Error(`Sentences that failed the checks: ${missing}. ${lines.join('; ')}`);
    return lines;
  },
};
