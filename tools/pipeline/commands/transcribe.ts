import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { formatClock } from '@/captions/clock';
import type { Gap } from '@/captions/gaps';
import { languageModeSchema, type Span } from '@/captions/model';
import { i18n } from '@/i18n/i18n';
import { checkDestination } from '../destination';
import { clientFromEnvironment, transcribeFile } from '../transcribeFile';

const USAGE = 'Usage: pipeline transcribe VIDEO --language si|en|mixed --out WORDS.json [--glossary NAME]…';

const timesOf = ({ startMs, endMs }: Span) => `${formatClock(startMs)}–${formatClock(endMs)}`;

const describeGap = ({ dropped, ...span }: Gap) =>
  dropped
    ? `Left out at ${timesOf(span)}, as the audio does not bear it out: ${dropped.map(({ text }) => text).join(' ')}`
    : `Google gave no words for ${timesOf(span)}.`;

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
  for (const gap of transcript.gaps) console.error(describeGap(gap));
  if (transcript.lighter) console.error(i18n.t('transcription.lighter'));
  console.log(values.out);
}
