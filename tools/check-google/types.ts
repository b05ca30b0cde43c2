import type { GoogleClient } from '@/api/google/client';

/** Each file in `checks/` exports one, named `check`. A check fails by throwing. */
export interface Check {
  name: string;
  /** Gives what it found, a line each. */
  run(client: GoogleClient): Promise<string[]>;
}
