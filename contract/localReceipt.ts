import { z } from 'zod';
import { PAID_PLANS } from './plans';

const schema = z.strictObject({ id: z.uuid(), plan: z.enum(PAID_PLANS), purchasedAt: z.iso.datetime() });

/** What the local store hands out. Nobody signs it, so only a development server takes it. */
export type LocalReceipt = z.infer<typeof schema>;

export const writeLocalReceipt = (receipt: LocalReceipt): string => JSON.stringify(receipt);

export function readLocalReceipt(text: string): LocalReceipt | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
