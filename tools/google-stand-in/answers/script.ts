import { SCRIPT_LINES, type Wording } from '../scriptLines';
import type { Answer, Call, Responder } from '../types';

/**
 * Writes stock sentences in the language and at the word count that a script request asks for.
 * Its faults: scriptTooLong, scriptTooShort, scriptWrongLanguage, scriptLiterary, scriptMarkup,
 * scriptInvents, scriptSloppyJson, scriptProse, scriptCutInBeats and scriptCutInPost.
 */
export const responder: Responder = {
  matches: ({ body }) => JSON.stringify(body.generationConfig?.responseJsonSchema ?? {}).includes('"shot"'),
  answer(call) {
    const rules = call.body.systemInstruction?.parts[0]?.text ?? '';
    const { topic, part } = JSON.parse(call.body.contents[0]?.parts[0]?.text ?? '') as Material;
    const lines = SCRIPT_LINES[wordingFor(rules, call.fault)];
    const words = Number(/LENGTH: (\d+)/.exec(rules)?.[1]) * (LENGTH_FAULTS[call.fault ?? ''] ?? 1);
    const spoil = TEXT_FAULTS[call.fault ?? ''] ?? ((spoken: string) => spoken);
    const shot = (index: number) => lines.shots[index % lines.shots.length]!;

    if (part) {
      const fresh = lines.sentences.filter((sentence) => !part.spoken.includes(sentence));
      const spoken = take(fresh.length ? fresh : lines.sentences, words).join(' ');
      return send(call, { spoken: spoil(spoken), shot: shot(1) });
    }

    const body = take(lines.sentences, words - countWords(`${lines.hooks[0]} ${lines.ending}`));
    const beats = Math.min(body.length, Number(/(\d+) beats of/.exec(rules)?.[1]));
    const edge = (beat: number) => Math.round((beat * body.length) / beats);
    return send(call, {
      hooks: lines.hooks.map((spoken, index) => ({ spoken, shot: shot(index) })),
      beats: Array.from({ length: beats }, (_, index) => ({
        spoken: spoil(body.slice(edge(index), edge(index + 1)).join(' ')),
        shot: shot(index + 1),
      })),
      ending: { spoken: lines.ending, shot: shot(0) },
      title: topic.split(/\s+/).slice(0, 10).join(' ') || lines.hooks[0],
      description: lines.description,
      hashtags: ['#SriLanka', 'creator tips', '#සිංහල'],
    });
  },
};

interface Material {
  topic: string;
  part?: { spoken: string };
}

const LENGTH_FAULTS: Record<string, number> = { scriptTooLong: 1.6, scriptTooShort: 0.5 };

const TEXT_FAULTS: Record<string, (spoken: string) => string> = {
  scriptMarkup: (spoken) => `**Host:** (smiles) ${spoken.replace(/\S+/, '**$&**')} [Cut to the kitchen] 🎉`,
  scriptInvents: (spoken) => `${spoken} Rs. 2,500. 077 123 4567.`,
};

function wordingFor(rules: string, fault?: string): Wording {
  const described = /LANGUAGE: (.*)/.exec(rules)?.[1] ?? '';
  const wanted =
    (['mixed', 'formal', 'everyday'] as const).find((word) => described.includes(word)) ?? 'english';
  if (fault === 'scriptWrongLanguage') return wanted === 'english' ? 'everyday' : 'english';
  return fault === 'scriptLiterary' ? 'formal' : wanted;
}

const countWords = (text: string) => text.split(' ').length;

/** Whole sentences, round and round, up to the nearest count of words. Each round starts one later. */
function take(sentences: string[], words: number): string[] {
  const taken: string[] = [];
  for (let left = words; ;) {
    const next = sentences[(taken.length + Math.floor(taken.length / sentences.length)) % sentences.length]!;
    if (taken.length > 0 && left < countWords(next) / 2) return taken;
    taken.push(next);
    left -= countWords(next);
  }
}

function send({ fault }: Call, reply: object): Answer {
  const json = JSON.stringify(reply, null, 1);
  const say = (text: string, finishReason?: string) => ({ parts: [{ text }], finishReason });
  const cutIn = (field: string) => say(json.slice(0, json.indexOf(`"${field}"`) + 40), 'MAX_TOKENS');
  if (fault === 'scriptCutInBeats') return cutIn('beats');
  if (fault === 'scriptCutInPost') return cutIn('description');
  if (fault === 'scriptProse') return say('Certainly! I would love to help with your video.');
  if (fault === 'scriptSloppyJson')
    return say(`Here it is:\n\`\`\`json\n${json.replace(/\n\}$/, ',\n}')}\n\`\`\`\nEnjoy!`);
  return say(json);
}
