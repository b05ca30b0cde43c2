import { addMonths } from '../../contract/days';
import { readLocalReceipt } from '../../contract/localReceipt';
import { PLAN_MONTHS } from '../../contract/plans';
import type { ReceiptReader } from '../entitlements';
import { Refusal } from '../errors';

/** Believes the local store's unsigned receipts. No release holds this file. */
export const readUnsignedReceipt: ReceiptReader = async (text) => {
  const receipt = readLocalReceipt(text);
  if (!receipt) throw new Refusal('receipt_invalid', 'The receipt is not valid.');
  const start = new Date(Math.min(Date.parse(receipt.purchasedAt), Date.now()));
  return {
    id: receipt.id.toLowerCase(),
    plan: receipt.plan,
    expiresAt: addMonths(start, PLAN_MONTHS[receipt.plan]),
  };
};
