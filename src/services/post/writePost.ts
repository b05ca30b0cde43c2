import { GoogleError } from '@/api/google/errors';
import { keptRanges, keptSentences, outputLength, outputTime } from '@/captions/cuts';
import { type Captions, textOf } from '@/captions/model';
import type { Post } from '@/captions/post';
import { AppError, throwIfCancelled } from '@/utils/errors';
import { googleOf } from '../google/google';
import { planOf } from '../plan/plan';
import { libraryOf } from '../scripts/library';
import { scriptSessionsOf } from '../scripts/session';
import type { Workspace } from '../workspace/workspace';
import { LONG_VIDEO_MS } from './chapters';
import { readPost } from './reply';
import { postRequest } from './request';

/** The post text of the script that a project was made from, as it is now. Undefined if it has none, or is deleted. */
export async function postOfScript(workspace: Workspace, scriptId?: string): Promise<Post | undefined> {
  if (!scriptId || !(await libraryOf(workspace).summaries.read(scriptId))) return undefined;
  const { title, description, hashtags } = (await scriptSessionsOf(workspace).open(scriptId)).get().draft;
  return `${title}${description}${hashtags}`.trim()
    ? { title, description, hashtags, chapters: [] }
    : undefined;
}

/** Sends the words that the output keeps to Google, once the user has agreed. A long video gets chapters too. */
export async function writePost(
  workspace: Workspace,
  captions: Captions,
  durationMs: number,
  signal?: AbortSignal,
): Promise<Post> {
  const google = googleOf(workspace);
  await google.ready;
  const kept = keptRanges(captions.cuts, durationMs);
  const sentences = keptSentences(captions.segments, kept);
  if (!sentences.length) throw new AppError('scripts.errors.emptyTranscript');
  const onWire = sentences.map((sentence, index) => ({
    n: index + 1,
    at: Math.round(outputTime(kept, sentence.startMs) / 1000),
    text: textOf(sentence),
  }));
  const isLong = outputLength(kept) >= LONG_VIDEO_MS;
  const reply = await google.client().generate('text', postRequest(onWire, isLong), { signal });
  throwIfCancelled(signal);
  // A reply that was cut off would pass for a whole one, with half a sentence or half the chapters.
  if (reply.finishReason === 'MAX_TOKENS') throw new GoogleError('badReply');
  const post = readPost(reply.text, sentences);
  await planOf(workspace).recordUsage('script', Math.round(outputLength(kept) / 1000));
  return isLong ? post : { ...post, chapters: [] };
}
