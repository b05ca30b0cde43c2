import { z } from 'zod';
import type { Generated } from '@/api/google/client';
import { jsonObjectsIn } from '@/api/google/jsonReply';

const time = z.union([z.string(), z.number().transform(String)]).catch('');
const lineSchema = z.object({ text: z.string(), start: time, end: time });

/** A phrase or a word as Google wrote it, with nothing checked yet. */
export type Line = z.infer<typeof lineSchema>;

export const replySchema = z.object({
  lines: z.array(lineSchema),
  /** Why the lines may not be all that was said. */
  problem: z.enum(['cutShort', 'emptyReply', 'refused', 'recitation']).optional(),
  /** Absent where no model gave a usable answer. */
  model: z.string().optional(),
  lighter: z.boolean().optional(),
});
export type Reply = z.infer<typeof replySchema>;

export function readTranscript({ text, parts, finishReason, model, lighter }: Generated): Reply {
  const words = parts.flatMap((part) => part.audioTranscription?.words ?? []);
  const lines = words.length
    ? words.map(({ word, startOffset = '0s', endOffset = '' }) => ({
        text: word,
        start: startOffset,
        end: endOffset,
      }))
    : jsonObjectsIn(lineSchema, text);
  const unclosed = !words.length && lines.length > 0 && !/[\]}][\s`]*$/.test(text);
  if (finishReason === 'MAX_TOKENS' || unclosed) return { lines, model, lighter, problem: 'cutShort' };
  if (!lines.length && !/\[\s*\]/.test(text)) return { lines, problem: 'emptyReply' };
  return { lines, model, lighter };
}
