import { z } from 'zod';
import type { Format } from '../storage/format';
import { type Draft, draftSchema, type InvoiceSummary, senderSchema, summarySchema } from './model';
import { defaultNumber } from './numbers';

const adding = (fields: object) => (data: unknown) => ({ ...fields, ...(data as object) });

export const DRAFT: Format<Draft> = {
  schema: draftSchema,
  migrations: [adding({ bankDetails: '', discount: '', advance: '' })],
};

export const SUMMARY: Format<InvoiceSummary> = {
  schema: summarySchema,
  migrations: [(data) => adding({ number: defaultNumber((data as InvoiceSummary).sequence) })(data)],
};

const rememberedSchema = senderSchema.extend({
  /** The number of the newest invoice, once that has been deleted. */
  deletedNumber: z.string(),
});

export const REMEMBERED: Format<z.infer<typeof rememberedSchema>> = {
  schema: rememberedSchema,
  migrations: [adding({ bankDetails: '', deletedNumber: '' })],
};
