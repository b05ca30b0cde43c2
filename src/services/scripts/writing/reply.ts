import { jsonrepair } from 'jsonrepair';
import { z } from 'zod';
import { AppError } from '@/utils/errors';
import { spokenText } from '../draft';
import { type Draft, type Part, SCRIPT_LIMITS } from '../model';
import { cleanHashtags, cleanSpoken, plainText } from './spoken';

const MOST_HOOKS = 3;
const MOST_BEATS = 60;

const optionalText = z.string().catch('');
const wholePart = z.object({ spoken: z.string(), shot: optionalText });
const partReply = z.union([wholePart, z.string().transform((spoken) => ({ spoken, shot: '' }))]);
const scriptReply = z.object({
  hooks: z.array(partReply),
  beats: z.array(partReply).max(MOST_BEATS),
  ending: partReply,
  title: optionalText,
  description: optionalText,
  hashtags: z.union([z.array(z.string()), z.string().transform((tags) => tags.split(/\s+/))]).catch([]),
});

export const unusableReply = (cause?: unknown) => new AppError('scripts.errors.malformed', {}, { cause });

/** Reads JSON through a model's usual slips: prose or a fence around it, stray commas, missing brackets. */
function parse<T>(schema: z.ZodType<T>, text: string): T {
  try {
    const body = text.slice(Math.max(0, text.indexOf('{'))).replace(/\}[^{}"]*$/, '}');
    return schema.parse(JSON.parse(jsonrepair(body)));
  } catch (cause) {
    throw unusableReply(cause);
  }
}

/** Applied to everything that the audience would hear or read. */
type Censor = (text: string) => string;

function cleanPart(reply: z.infer<typeof partReply>, censor: Censor): Omit<Part, 'id'> {
  if (reply.spoken.length > SCRIPT_LIMITS.spoken) throw unusableReply();
  const { spoken, directions } = cleanSpoken(reply.spoken);
  const shot = [plainText(reply.shot), ...directions].filter(Boolean).join(' · ');
  return { spoken: censor(spoken), shot: censor(shot) };
}

export function readPart(text: string, censor: Censor): Omit<Part, 'id'> {
  const part = cleanPart(parse(wholePart, text), censor);
  if (!part.spoken) throw unusableReply();
  return part;
}

/** Needs a hook, a beat and an ending. The post's text is optional, so a reply cut off there still serves. */
export function readDraft(
  text: string,
  target: Pick<Draft, 'language' | 'seconds'>,
  { censor, newId }: { censor: Censor; newId: () => string },
): Draft {
  const reply = parse(scriptReply, text);
  const parts = (replies: z.infer<typeof partReply>[]) =>
    replies
      .map((each) => ({ id: newId(), ...cleanPart(each, censor) }))
      // A model that loops repeats a part word for word.
      .filter((part, at, all) => part.spoken && part.spoken !== all[at - 1]?.spoken);
  const [hooks, beats, [ending]] = [parts(reply.hooks), parts(reply.beats), parts([reply.ending])];
  if (!hooks.length || !beats.length || !ending) throw unusableReply();

  const draft = {
    language: target.language,
    seconds: target.seconds,
    hooks: hooks.slice(0, MOST_HOOKS),
    chosenHook: 0,
    beats,
    ending,
    title: censor(plainText(reply.title)).replaceAll('\n', ' '),
    description: censor(plainText(reply.description)),
    hashtags: cleanHashtags(reply.hashtags),
  };
  if (spokenText(draft).length > SCRIPT_LIMITS.spoken) throw unusableReply();
  return draft;
}
