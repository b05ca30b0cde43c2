import { jsonrepair } from 'jsonrepair';
import type { z } from 'zod';

/**
 * Reads a JSON object through a model's usual slips: prose or a fence around it, stray commas, and brackets
 * missing from a reply that was cut off. Undefined when it holds no such object.
 */
export function parseJsonReply<T>(schema: z.ZodType<T>, text: string): T | undefined {
  try {
    const body = text.slice(Math.max(0, text.indexOf('{'))).replace(/\}[^{}"]*$/, '}');
    return schema.safeParse(JSON.parse(jsonrepair(body))).data;
  } catch {
    return undefined;
  }
}
