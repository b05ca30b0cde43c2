import { z } from 'zod';
import { AppError } from '@/utils/errors';

/** How one kind of stored value is written. Its version is one more than its number of migrations. */
export interface Format<T> {
  schema: z.ZodType<T>;
  /** `migrations[0]` turns version 1 into version 2, and so on. */
  migrations?: ((data: unknown) => unknown)[];
}

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

export const encodeStored = <T>({ migrations = [] }: Format<T>, data: T): string =>
  JSON.stringify({ version: migrations.length + 1, data });

export function decodeStored<T>({ schema, migrations = [] }: Format<T>, text: string): T {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > migrations.length + 1) throw new AppError('common.errors.newerFormat');
    return schema.parse(migrations.slice(version - 1).reduce((value, migrate) => migrate(value), data));
  } catch (cause) {
    throw cause instanceof AppError ? cause : new AppError('common.errors.damagedRecord', {}, { cause });
  }
}

/** Data from a newer version is not damage: it must be left as it is. */
export const isDamage = (error: unknown): boolean =>
  error instanceof AppError && error.code === 'common.errors.damagedRecord';
