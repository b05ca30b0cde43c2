import type { GoogleClient } from '@/api/google/client';
import type { WritingContext } from './writer';

export const askGoogle =
  (client: GoogleClient): WritingContext['ask'] =>
  async (request, signal) => {
    const { text, finishReason } = await client.generate('text', request, { signal });
    return { text, truncated: finishReason === 'MAX_TOKENS' };
  };
