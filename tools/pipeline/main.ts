import { createRequire } from 'node:module';
import { AppError } from '@/utils/errors';

/** Each command is a file in `commands/`, loaded alone so that the others cost no start-up time. */
const COMMANDS = ['transcribe', 'align', 'export', 'list'];

const load = createRequire(__filename);

interface Command {
  run(args: string[]): Promise<void>;
}

function causeOf(error: unknown): string {
  if (error instanceof AppError)
    return (load('@/i18n/i18n') as typeof import('@/i18n/i18n')).describeError(error);
  return error instanceof Error ? error.message : String(error);
}

async function main([name = '', ...args]: string[]) {
  if (!COMMANDS.includes(name)) throw new Error(`Usage: pipeline ${COMMANDS.join('|')} …`);
  // npm runs scripts in the project's folder; paths are meant from where the user typed them.
  process.chdir(process.env.INIT_CWD ?? '.');
  await (load(`./commands/${name}.ts`) as Command).run(args);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(causeOf(error).replace(/\s*\n\s*/g, ' '));
  process.exitCode = 1;
});
