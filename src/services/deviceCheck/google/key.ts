import { MODELS } from '@/config/models';
import type { GoogleCheck } from '../types';

export const key: GoogleCheck = {
  id: 'key',
  essential: true,
  async run({ client }) {
    await client.testKey();
    const listed = await client.listModels();
    const known: string[] = Object.values(MODELS).flat();
    const names = (isKnown: boolean) =>
      listed.filter((model) => known.includes(model) === isKnown).join(', ') || 'none';
    return [
      `Listed, and used by the app: ${names(true)}`,
      `Listed, but not in src/config/models.ts: ${names(false)}`,
    ];
  },
};
