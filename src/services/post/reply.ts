import { z } from 'zod';
import { GoogleError } from '@/api/google/errors';
import { parseJsonReply } from '@/api/google/jsonReply';
import { textOf } from '@/captions/model';
import type { Post } from '@/captions/post';
import type { Sentence } from '@/captions/sentences';
import { AppError } from '@/utils/errors';
import { cleanerFor, hashtagsReply } from '../scripts/writing/reply';
import { cleanHashtags } from '../scripts/writing/spoken';
import { hasForeignScript } from '../transcription/replies/text';

/** YouTube refuses a longer title. The description leaves room for chapters and hashtags in its 5,000. */
const LONGEST = { title: 100, description: 3000, chapter: 80 };
const MOST_HASHTAGS = 10;

const replySchema = z.object({
  title: z.string(),
  description: z.string(),
  hashtags: hashtagsReply,
  chapters: z.array(z.unknown()).catch([]),
});
const chapterSchema = z.object({ sentence: z.coerce.number().int(), title: z.string() });

const SINHALA = /[\u0D80-\u0DFF]/;
/** YouTube would read a time in a chapter's title as its start. */
const LEADING_TIME = /^[[(]?\d+(?::\d\d)+[\])]?\s*[-–:]?\s*/;

/** Cuts between words. YouTube takes no angle brackets. */
function fitted(text: string, longest: number): string {
  const safe = text.replace(/[<>]/g, '').trim();
  return safe.length <= longest ? safe : safe.slice(0, longest + 1).replace(/\s+\S*$|.$/, '');
}

/** Reads the reply about these sentences. A chapter that names none of them is dropped. */
export function readPost(text: string, sentences: readonly Sentence[]): Post {
  const reply = parseJsonReply(replySchema, text);
  if (!reply) throw new GoogleError('badReply');
  const said = sentences.map(textOf).join('\n');
  const { plain } = cleanerFor(text, said, SINHALA.test(said) ? 'mixed' : 'english');
  const line = (written: string, longest: number) => fitted(plain(written).replaceAll('\n', ' '), longest);

  const titles = new Map<number, string>();
  for (const item of reply.chapters) {
    const chapter = chapterSchema.safeParse(item).data;
    const startMs = chapter && sentences[chapter.sentence - 1]?.startMs;
    const title = line(chapter?.title.replace(LEADING_TIME, '') ?? '', LONGEST.chapter);
    if (startMs !== undefined && title && !titles.has(startMs)) titles.set(startMs, title);
  }
  const post = {
    title: line(reply.title, LONGEST.title),
    description: fitted(plain(reply.description), LONGEST.description),
    hashtags: cleanHashtags(reply.hashtags).split(' ', MOST_HASHTAGS).join(' '),
    chapters: [...titles].sort(([a], [b]) => a - b).map(([startMs, title]) => ({ startMs, title })),
  };
  if (!post.title || !post.description) throw new GoogleError('badReply');
  const written = `${post.title} ${post.description}`;
  const isWrongLanguage = hasForeignScript(written)
    ? !hasForeignScript(said)
    : SINHALA.test(written) && !SINHALA.test(said);
  if (isWrongLanguage) throw new AppError('post.errors.wrongLanguage');
  return post;
}
