import { AppError } from '@/utils/errors';

const FULL = /QuotaExceeded|ENOSPC|SQLITE_FULL|disk is full|no space|(enough|out of) space/i;

/** Runs a write, turning its failure into one that says what to do. */
export async function explainingFailure<T>(write: () => Promise<T>): Promise<T> {
  try {
    return await write();
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    const code = FULL.test(String(cause)) ? 'common.errors.storageFull' : 'common.errors.saveFailed';
    throw new AppError(code, {}, { cause });
  }
}
