import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { GoogleClient } from '@/api/google/client';
import { MODELS } from '@/config/models';
import { clientFromEnvironment } from '../pipeline/transcribeFile';
import { causeOf } from './eachModel';
import type { Check } from './types';

function report(mark: string, name: string, lines: string[]) {
  console.log([`${mark} ${name}`, ...lines.flatMap((line) => line.split('\n'))].join('\n    '));
}

async function checkKey(client: GoogleClient) {
  await client.testKey();
  const listed = await client.listModels();
  const known: string[] = Object.values(MODELS).flat();
  report('ok  ', 'Key', [
    `Listed, and used by the app: ${listed.filter((model) => known.includes(model)).join(', ') || 'none'}`,
    `Listed, but not in src/config/models.ts: ${listed.filter((model) => !known.includes(model)).join(', ') || 'none'}`,
  ]);
}

/** Runs every check in `checks/`, or those whose file name holds the argument. */
async function main(filter = '') {
  const client = clientFromEnvironment();
  await checkKey(client);
  // The transcription check comes first, while the key has requests to spare.
  const files = readdirSync(join(__dirname, 'checks')).filter((file) => file.includes(filter));
  for (const file of files.sort().reverse()) {
    const { check } = (await import(`./checks/${file}`)) as { check: Check };
    try {
      report('ok  ', check.name, await check.run(client));
    } catch (error) {
      report('FAIL', check.name, [causeOf(error)]);
      process.exitCode = 1;
    }
  }
}

main(process.argv[2]).catch((error: unknown) => {
  console.error(causeOf(error));
  process.exitCode = 1;
});
