import { accessSync, constants, statSync } from 'node:fs';
import { dirname } from 'node:path';

/** Refuses, before any work, an output that could not be written or that is one of the inputs. */
export function checkDestination(out: string, inputs: (string | undefined)[]) {
  try {
    accessSync(`${dirname(out)}/`, constants.W_OK);
  } catch (cause) {
    throw new Error(`Cannot write in the folder ${dirname(out)}.`, { cause });
  }
  const target = statSync(out, { throwIfNoEntry: false, bigint: true });
  if (!target) return;
  if (!target.isFile()) throw new Error(`${out} is not a file.`);
  for (const input of inputs) {
    const stats = input && statSync(input, { throwIfNoEntry: false, bigint: true });
    if (stats && stats.dev === target.dev && stats.ino === target.ino) {
      throw new Error(`--out would overwrite the source ${input}.`);
    }
  }
}
