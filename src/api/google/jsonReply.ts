import { jsonrepair } from 'jsonrepair';
import type { z } from 'zod';

/** Sound JSON is never mended, since the mender misreads a string that holds an unmatched bracket. */
function parseMending(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return JSON.parse(jsonrepair(json));
  }
}

/**
 * Reads a JSON object through a model's usual slips: prose or a fence around it, stray commas, and brackets
 * missing from a reply that was cut off. Undefined when it holds no such object.
 */
export function parseJsonReply<T>(schema: z.ZodType<T>, text: string): T | undefined {
  try {
    const body = text.slice(Math.max(0, text.indexOf('{'))).replace(/\}[^{}"]*$/, '}');
    return schema.safeParse(parseMending(body)).data;
  } catch {
    return undefined;
  }
}

/** An object that holds no other. */
const FLAT_OBJECT = /\{(?:[^{}"]|"(?:[^"\\]|\\.)*")*\}/g;

/** The whole items of a list. Finding them one by one gets past code fences, wrappers and a cut-off end. */
export function jsonObjectsIn<T>(schema: z.ZodType<T>, text: string): T[] {
  return (text.match(FLAT_OBJECT) ?? []).flatMap((json) => {
    try {
      return [schema.parse(JSON.parse(json))];
    } catch {
      return [];
    }
  });
}
