import { z } from 'zod';
import { parseJsonReply } from '@/api/google/jsonReply';
import { AppError } from '@/utils/errors';
import { spokenText } from '../draft';
import { type Draft, type Part, SCRIPT_LIMITS, type ScriptLanguage } from '../model';
import { blankInvented } from './invented';
import { shieldOwnText } from './ownText';
import { cleanHashtags, cleanSpoken, plainText } from './spoken';

const MOST_HOOKS = 3;
const MOST_BEATS = 60;

const optionalText = z.string().catch('');
const wholePart = z.object({ spoken: z.string(), shot: optionalText });
const partReply = z.union([wholePart, z.string().transform((spoken) => ({ spoken, shot: '' }))]);
export const hashtagsReply = z
  .union([z.array(z.string()), z.string().transform((tags) => tags.split(/\s+/))])
  .catch([]);
const scriptReply = z.object({
  hooks: z.array(partReply),
  beats: z.array(partReply).max(MOST_BEATS),
  ending: partReply,
  title: optionalText,
  description: optionalText,
  hashtags: hashtagsReply,
});

const unusableReply = () => new AppError('scripts.errors.malformed');

function parse<T>(schema: z.ZodType<T>, text: string): T {
  const reply = parseJsonReply(schema, text);
  if (!reply) throw unusableReply();
  return reply;
}

/** Cleans the pieces of one reply, for all that the audience would hear or read. `given` is what the user wrote. */
export function cleanerFor(reply: string, given: string, language: ScriptLanguage) {
  const shield = shieldOwnText(given);
  const censor = blankInvented(given, language, reply);

  function plain(text: string): string {
    const { masked, unmask } = shield(text);
    return censor(unmask(plainText(masked)));
  }

  function part(written: z.infer<typeof partReply>): Omit<Part, 'id'> {
    if (written.spoken.length > SCRIPT_LIMITS.spoken) throw unusableReply();
    const { masked, unmask } = shield(written.spoken);
    const { spoken, directions } = cleanSpoken(masked);
    const said = censor(unmask(spoken));
    const notes = directions.map((direction) => censor(unmask(direction)));
    return { spoken: said, shot: [plain(written.shot), ...notes].filter(Boolean).join(' · ') };
  }

  return { plain, part };
}

export function readPart(text: string, language: ScriptLanguage, given: string): Omit<Part, 'id'> {
  const part = cleanerFor(text, given, language).part(parse(wholePart, text));
  if (!part.spoken) throw unusableReply();
  return part;
}

/** Needs a hook, a beat and an ending. The post's text is optional, so a reply cut off there still serves. */
export function readDraft(
  text: string,
  target: Pick<Draft, 'language' | 'seconds'>,
  { given, newId }: { given: string; newId: () => string },
): Draft {
  const reply = parse(scriptReply, text);
  const clean = cleanerFor(text, given, target.language);
  const parts = (replies: z.infer<typeof partReply>[]) =>
    replies
      // A model that loops repeats a part word for word.
      .filter((part, at, all) => part.spoken !== all[at - 1]?.spoken)
      .map((each) => ({ id: newId(), ...clean.part(each) }))
      .filter((part) => part.spoken);
  const [hooks, beats, [ending]] = [parts(reply.hooks), parts(reply.beats), parts([reply.ending])];
  if (!hooks.length || !beats.length || !ending) throw unusableReply();

  const draft = {
    language: target.language,
    seconds: target.seconds,
    hooks: hooks.slice(0, MOST_HOOKS),
    chosenHook: 0,
    beats,
    ending,
    title: clean.plain(reply.title).replaceAll('\n', ' '),
    description: clean.plain(reply.description),
    hashtags: cleanHashtags(reply.hashtags),
  };
  if (spokenText(draft).length > SCRIPT_LIMITS.spoken) throw unusableReply();
  return draft;
}
