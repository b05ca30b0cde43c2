import type { z } from 'zod';

/** Checks environment variables, and names each faulty one in the error. */
export function parseVariables<T>(schema: z.ZodType<T>, variables: object): T {
  const parsed = schema.safeParse(variables);
  if (parsed.success) return parsed.data;
  throw new Error(
    parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('; '),
  );
}
