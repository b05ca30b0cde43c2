import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { languageModeSchema } from '@/captions/model';
import { caveatsOf } from '@/services/queue/results';
import { checkDestination } from '../destination';
import { clientFromEnvironment, transcribeFile } from '../transcribeFile';

const USAGE = 'Usage: pipeline transcribe VIDEO --language si|en|mixed --out WORDS.json [--glossary NAME]…';

export async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      language: { type: 'string' },
      out: { type: 'string' },
      glossary: { type: 'string', multiple: true },
    },
  });
  const languageMode = languageModeSchema.safeParse(values.language).data;
  if (positionals.length !== 1 || !languageMode || !values.out) throw new Error(USAGE);
  // Before any request is spent on a result that could not be written.
  await mkdir(dirname(values.out), { recursive: true });
  checkDestination(values.out, positionals);

  const guide = { languageMode, glossary: values.glossary };
  const transcript = await transcribeFile(clientFromEnvironment(), positionals[0]!, guide);
  await writeFile(values.out, `${JSON.stringify(transcript.words, null, 1)}\n`);
  for (const caveat of caveatsOf(transcript)) console.error(caveat);
  console.log(values.out);
}
