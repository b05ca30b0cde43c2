import type { GoogleClient } from '@/api/google/client';
import type { Desk } from './writer';

export const askGoogle =
  (client: GoogleClient): Desk['ask'] =>
  async (request, signal) => {
    const { text, finishReason } = await client.generate('text', request, { signal });
    return { text, truncated: finishReason === 'MAX_TOKENS' };
  };
