import { USUAL_PACE } from '@/captions/speaking/pace';
import { blanksIn, fitOf, spokenText } from '@/services/scripts/draft';
import { type Brief, FIRST_BRIEF, NO_VOICE } from '@/services/scripts/model';
import { askGoogle } from '@/services/scripts/writing/ask';
import { languageFault } from '@/services/scripts/writing/language';
import { type WritingContext, writeScript } from '@/services/scripts/writing/writer';
import { GoogleError } from '@/api/google/errors';
import type { GoogleCheck } from '../types';

/** One script in each language: four requests, and more where one needs repair. */
const BRIEFS: Partial<Brief>[] = [
  { language: 'spoken', seconds: 30, format: 'tutorial', topic: 'How to make kiribath' },
  { language: 'mixed', seconds: 60, format: 'promotion', topic: 'A new phone repair shop in Kandy' },
  { language: 'formal', seconds: 45, format: 'explainer', topic: 'ඩෙංගු මදුරුවන් බෝවීම වළක්වන ආකාරය' },
  { language: 'english', seconds: 180, format: 'list', topic: 'Five things to do in Ella' },
];

export const script: GoogleCheck = {
  id: 'script',
  async run({ client, newId }) {
    const lines: string[] = [];
    let missed = 0;
    for (const choices of BRIEFS) {
      let requests = 0;
      const ask: WritingContext['ask'] = async (request) => {
        const send = () => askGoogle(client)(request);
        requests++;
        return send().catch(async (error: unknown) => {
          if (!(error instanceof GoogleError) || error.kind !== 'rateLimited') throw error;
          await new Promise((resolve) => setTimeout(resolve, error.retryAtMs! - Date.now()));
          return send();
        });
      };
      const brief = { ...FIRST_BRIEF, ...choices };
      const { draft } = await writeScript({
        brief,
        voice: NO_VOICE,
        pace: USUAL_PACE,
        ask,
        newId,
      });

      const spoken = spokenText(draft);
      const { offMs, targetMs, fits } = fitOf(draft, USUAL_PACE);
      const fault = languageFault(spoken, brief.language);
      if (!fits || fault) missed++;
      const scores = [
        `length ${offMs < 0 ? '' : '+'}${Math.round((100 * offMs) / targetMs)}%`,
        fault ? `wrong ${fault}` : 'right language',
        `hooks ${draft.hooks.length}`,
        `blanks ${blanksIn(spoken).length}`,
        `requests ${requests}`,
      ];
      lines.push(
        `${brief.language}, ${brief.seconds} s: ${scores.join(', ')}`,
        `  ${spoken.replace(/\n+/g, ' ')}`,
      );
    }
    if (missed)
      throw new Error([`${missed} of ${BRIEFS.length} scripts missed their brief.`, ...lines].join('\n'));
    return lines;
  },
};
