import { INPUT_LIMITS } from '@/config/limits';
import { AppError } from '@/utils/errors';

export const hasWords = (text: string): boolean => /[\p{L}\p{N}]/u.test(text);

export function lengthError({ length }: string): AppError | undefined {
  const limit = INPUT_LIMITS.textCharacters;
  return length > limit
    ? new AppError('tools.errors.textTooLong', { over: length - limit, limit })
    : undefined;
}

export function checkText(text: string): void {
  const error = hasWords(text) ? lengthError(text) : new AppError('tools.errors.noText');
  if (error) throw error;
}
