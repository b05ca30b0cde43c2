import type { GenerateRequest } from '@/api/google/wire';
import { type Pace, syllablesMs } from '@/captions/speaking/pace';
import { splitWords } from '@/captions/units';
import { clamp } from '@/utils/numbers';
import { allParts, BLANK, hookOf, spokenText, syllablesOf } from '../draft';
import type { Brief, Draft, Part, ScriptLanguage, Voice } from '../model';
import { CRAFT, FORMAT_NOTES, PLATFORM_NOTES, REGISTERS, REWRITE_NOTES, TONE_NOTES } from './instructions';
import type { LanguageFault } from './language';

export interface Commission {
  brief: Brief;
  voice: Voice;
  pace: Pace;
}

export type Change =
  | { kind: 'shorter' | 'longer' | 'simpler' | 'funnier' | 'fit' }
  | { kind: 'language'; language: ScriptLanguage }
  | { kind: 'own'; instruction: string };

export interface Target {
  language: ScriptLanguage;
  seconds: number;
}

const text = { type: 'string' };
const PART_SCHEMA = {
  type: 'object',
  required: ['spoken', 'shot'],
  properties: { spoken: text, shot: text },
};
// The post comes last, so a reply that is cut short loses it first.
const SCRIPT_SCHEMA = {
  type: 'object',
  required: ['hooks', 'beats', 'ending', 'title', 'description', 'hashtags'],
  properties: {
    hooks: { type: 'array', minItems: 3, maxItems: 3, items: PART_SCHEMA },
    beats: { type: 'array', minItems: 1, items: PART_SCHEMA },
    ending: PART_SCHEMA,
    title: text,
    description: text,
    hashtags: { type: 'array', items: text },
  },
};

/** The syllables in an average word of each kind of script. */
const AVERAGE_WORD = {
  spoken: { sinhala: 2.6, latin: 0 },
  formal: { sinhala: 2.8, latin: 0 },
  mixed: { sinhala: 1.9, latin: 0.4 },
  english: { sinhala: 0, latin: 1.35 },
};

const countWords = (spoken: string) => splitWords(spoken).length;

/** Models count words better than seconds. Given text in the same language, its own words set the rate. */
export function wordsFor({ language, seconds }: Target, pace: Pace, like = ''): number {
  const likeMs = syllablesMs(syllablesOf(like, language), pace);
  const wordMs = likeMs > 3000 ? likeMs / countWords(like) : syllablesMs(AVERAGE_WORD[language], pace);
  return Math.max(2, Math.round((1000 * seconds) / wordMs));
}

function scriptLength(words: number, seconds: number, keptBeats?: number): string {
  const share = (usual: number, mostSeconds: number) =>
    Math.round(words * Math.min(0.25, clamp(seconds * usual, 3, mostSeconds) / seconds));
  const [hook, ending] = [share(0.1, 10), share(0.12, 20)];
  const beats = keptBeats || clamp(Math.round(Math.sqrt(seconds) * 0.55), 2, 14);
  const each = Math.round((words - hook - ending) / beats);
  return `LENGTH: ${words} spoken words in total, within 5%, counting one hook, the beats and the ending. That is ${seconds} seconds at this creator's pace.
Aim for ${hook} words in each hook, ${beats} beats of about ${each} words, and ${ending} words in the ending.`;
}

const SCRIPT_SHAPE = `REPLY: JSON with "hooks", "beats", "ending", "title", "description" and "hashtags".
Give three hooks that differ in kind: a question, a bold claim, and a moment from a story. Any of them must lead into the first beat.
The title has at most 70 characters. Give 3 to 6 hashtags.`;

const FAULT_NOTES: Record<LanguageFault, string> = {
  language: 'The script is in the wrong language. Rewrite all of it in the language described above.',
  register: 'The script uses written Sinhala grammar. Rewrite every sentence as people say it.',
};

const lines = (list: string) =>
  list
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

const onWire = ({ spoken, shot }: Part) => ({ spoken: spoken.replace(BLANK, '[$&]'), shot });

/** The chosen hook goes first, since a reply's first hook is the one that is chosen. */
const scriptOnWire = (draft: Draft) => ({
  hooks: [hookOf(draft), ...draft.hooks.filter((hook) => hook !== hookOf(draft))].map(onWire),
  beats: draft.beats.map(onWire),
  ending: onWire(draft.ending),
  title: draft.title,
  description: draft.description,
  hashtags: draft.hashtags.split(/\s+/).filter(Boolean),
});

function request(
  { brief, voice }: Commission,
  language: ScriptLanguage,
  { task, material, schema }: { task: string[]; material: object; schema: object },
): GenerateRequest {
  const style = `STYLE: ${FORMAT_NOTES[brief.format]}.
The tone is ${TONE_NOTES[brief.tone]}.
It is for ${PLATFORM_NOTES[brief.platform]}.`;
  const data = {
    topic: brief.topic.trim(),
    audience: brief.audience.trim() || voice.audience.trim(),
    facts: lines(brief.facts),
    callToAction: brief.callToAction.trim(),
    voice: {
      channel: voice.channel,
      catchphrases: lines(voice.catchphrases),
      glossary: lines(voice.glossary),
    },
    ...material,
  };
  return {
    systemInstruction: { parts: [{ text: [CRAFT, REGISTERS[language], style, ...task].join('\n\n') }] },
    contents: [{ role: 'user', parts: [{ text: JSON.stringify(data) }] }],
    generationConfig: {
      responseMimeType: 'application/json',
      responseJsonSchema: schema,
      thinkingConfig: { thinkingLevel: 'LOW' },
      // Ten minutes of Sinhala is some 9,000 tokens, and thinking counts against the same allowance.
      maxOutputTokens: 32_768,
    },
  };
}

export function newScriptRequest(commission: Commission): GenerateRequest {
  const { brief, pace } = commission;
  return request(commission, brief.language, {
    task: ['TASK: write a new script.', scriptLength(wordsFor(brief, pace), brief.seconds), SCRIPT_SHAPE],
    material: brief.source ? { sourceTranscript: brief.source.text } : {},
    schema: SCRIPT_SCHEMA,
  });
}

const instructionOf = (change: Change) => (change.kind === 'own' ? { instruction: change.instruction } : {});

export function rewriteScriptRequest(
  commission: Commission,
  draft: Draft,
  change: Change,
  target: Target,
  fault: LanguageFault | null = null,
): GenerateRequest {
  const spoken = spokenText(draft);
  const sameLanguage = target.language === draft.language && !fault;
  const words = wordsFor(target, commission.pace, sameLanguage ? spoken : '');
  const keepsBeats = !sameLanguage || Math.abs(words / countWords(spoken) - 1) < 0.4;
  return request(commission, target.language, {
    task: [
      `TASK: rewrite "script", which now has ${countWords(spoken)} spoken words. The creator may have edited it: keep their facts, names and figures. Keep the hooks in their order.
${fault ? FAULT_NOTES[fault] : REWRITE_NOTES[change.kind]}`,
      scriptLength(words, target.seconds, keepsBeats ? draft.beats.length : undefined) +
        (change.kind === 'own' ? '\nIf "instruction" asks for another length, follow it instead.' : ''),
      SCRIPT_SHAPE,
    ],
    material: { script: scriptOnWire(draft), ...instructionOf(change) },
    schema: SCRIPT_SCHEMA,
  });
}

export function rewritePartRequest(
  commission: Commission,
  draft: Draft,
  part: Part,
  change: Change,
  target: Target,
  afterWrongLanguage: boolean,
): GenerateRequest {
  const role = draft.hooks.includes(part) ? 'a hook' : part === draft.ending ? 'the ending' : 'one beat';
  const words = wordsFor(target, commission.pace, target.language === draft.language ? part.spoken : '');
  return request(commission, target.language, {
    task: [
      `TASK: rewrite "part", which is ${role} of "script", so that it still follows from what comes before it and leads to what comes after. Keep the creator's facts, names and figures. If it is empty, write it.
${REWRITE_NOTES[change.kind]}${afterWrongLanguage ? '\nUse only the language described above.' : ''}`,
      `LENGTH: ${words} spoken words${change.kind === 'own' ? ', unless "instruction" asks for another length' : ''}.`,
      'REPLY: JSON with "spoken" and "shot", for that part alone.',
    ],
    material: {
      script: scriptOnWire(draft),
      part: { ...onWire(part), ...(role === 'one beat' && { beatNumber: draft.beats.indexOf(part) + 1 }) },
      ...instructionOf(change),
    },
    schema: PART_SCHEMA,
  });
}

/** All that the user supplied, and so all that a reply may quote figures and contacts from. */
export function givenText({ brief, voice }: Commission, draft?: Draft, change?: Change): string {
  return [
    ...[brief.topic, brief.audience, brief.facts, brief.callToAction, brief.source?.text],
    ...Object.values(voice),
    ...(draft ? [draft.title, draft.description, ...allParts(draft).flatMap((p) => [p.spoken, p.shot])] : []),
    change?.kind === 'own' ? change.instruction : '',
  ].join('\n');
}
