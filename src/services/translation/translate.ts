import type { GoogleClient } from '@/api/google/client';
import { failedAs, GoogleError } from '@/api/google/errors';
import { sum } from '@/utils/numbers';
import { throwIfCancelled } from '@/utils/errors';
import type { WorkOptions } from '@/utils/pacer';
import { readTranslations, type Translated } from './reply';
import { type RequestLine, type Target, translationRequest } from './request';

/** A quarter of an hour of brisk talk, whose Tamil fits a reply with room to spare. */
const BATCH_CHARACTERS = 22_000;
/** A free key has about 20 requests a day, so lines that went wrong are gathered, and get this many more. */
const REPAIRS = 2;
const REPLY_TIMEOUT_MS = 300_000;

export interface Job extends WorkOptions {
  /** Every sentence, in order. */
  sentences: readonly string[];
  /** Which of them to translate. The others are context. */
  wanted: readonly number[];
  target: Target;
  /** Takes translations by sentence. Nothing more is sent until it has resolved. */
  keep(translations: ReadonlyMap<number, string>): Promise<void> | void;
}

/** Even batches, as few as the size allows. */
function batchesOf(ids: readonly number[], sentences: readonly string[]): number[][] {
  const total = sum(ids.map((id) => sentences[id]!.length));
  const size = total / Math.ceil(total / BATCH_CHARACTERS);
  const batches: number[][] = [];
  let before = 0;
  for (const id of ids) {
    (batches[Math.floor(before / size)] ??= []).push(id);
    before += sentences[id]!.length;
  }
  return batches.filter(Boolean);
}

/** The batch's sentences, each run of them between the one before it and the one after. */
function linesOf(ids: readonly number[], sentences: readonly string[]): RequestLine[] {
  const asked = new Set(ids);
  const shown = [...new Set(ids.flatMap((id) => [id - 1, id, id + 1]))].filter((id) => sentences[id]);
  return shown.map((id) => (asked.has(id) ? { id, text: sentences[id]! } : { context: sentences[id]! }));
}

/** Failures of one reply, which say nothing about the next. */
const BAD_REPLIES = ['refused', 'recitation', 'emptyReply', 'badReply'] as const;

/** Translates sentences, and keeps each batch as it comes. Throws the cause if not one could be translated. */
export async function translateSentences(client: Pick<GoogleClient, 'generate'>, job: Job): Promise<void> {
  const { sentences, wanted, target, signal, onProgress } = job;
  const left = new Set(wanted);
  const done = new Map<number, Translated>();
  const tries = new Map<number, number>();
  let failure = new GoogleError('badReply');
  async function keep(translations: ReadonlyMap<number, string>) {
    if (translations.size > 0) await job.keep(translations);
    for (const [id, text] of translations) {
      left.delete(id);
      done.set(id, { source: sentences[id]!, text });
    }
    onProgress?.(1 - left.size / wanted.length);
  }

  async function ask(ids: readonly number[]) {
    throwIfCancelled(signal);
    const asked = ids.map((id) => ({ id, text: sentences[id]!, again: tries.has(id) }));
    for (const id of ids) tries.set(id, (tries.get(id) ?? 0) + 1);
    try {
      const request = translationRequest(linesOf(ids, sentences), target);
      const options = { signal, timeoutMs: REPLY_TIMEOUT_MS, retryBadReply: false };
      const { text, finishReason } = await client.generate('text', request, options);
      const reply = { text, cutShort: finishReason === 'MAX_TOKENS' };
      const { translations, unreached } = readTranslations(reply, asked, target, done);
      if (translations.size > 0) for (const id of unreached) tries.delete(id);
      await keep(translations);
    } catch (error) {
      if (!failedAs(error, BAD_REPLIES)) throw error;
      failure = error;
    }
  }

  // Lines with no letters send some models into a loop (https://github.com/MaKTaiL/gemini-srt-translator/issues/76).
  await keep(new Map(wanted.flatMap((id) => (/\p{L}/u.test(sentences[id]!) ? [] : [[id, sentences[id]!]]))));
  const sent = left.size;
  for (const batch of batchesOf([...left], sentences)) await ask(batch);
  for (let repairs = 0; repairs < REPAIRS; repairs++) {
    const [batch] = batchesOf(
      [...left].filter((id) => (tries.get(id) ?? 0) < 2),
      sentences,
    );
    if (batch) await ask(batch);
  }
  if (sent > 0 && left.size === sent) throw failure;
}
