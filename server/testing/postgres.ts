import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { freePort } from '../../tools/start/backend';
import { untilPrinted } from './processes';

const DEBIAN_HOME = '/usr/lib/postgresql';
const NOBODY = 65534;

function programFolder(): string {
  const debian = existsSync(DEBIAN_HOME)
    ? readdirSync(DEBIAN_HOME).map((version) => join(DEBIAN_HOME, version, 'bin'))
    : [];
  const folder = [...debian, ...(process.env.PATH ?? '').split(delimiter)].find((each) =>
    existsSync(join(each, 'initdb')),
  );
  if (!folder) throw new Error('PostgreSQL is not installed. On Debian: apt-get install postgresql');
  return folder;
}

/** A PostgreSQL server of its own, with its default settings, in a folder that goes when it stops. */
export async function startPostgres() {
  const programs = programFolder();
  const folder = mkdtempSync(join(tmpdir(), 'studio-postgres-'));
  // PostgreSQL refuses to run as root.
  const asRoot = process.getuid?.() === 0;
  if (asRoot) chownSync(folder, NOBODY, NOBODY);
  const options = { cwd: folder, ...(asRoot && { uid: NOBODY, gid: NOBODY }) };

  execFileSync(
    join(programs, 'initdb'),
    ['-D', folder, '-U', 'studio', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'],
    options,
  );
  const port = await freePort();
  const child = spawn(
    join(programs, 'postgres'),
    ['-D', folder, '-h', '127.0.0.1', '-p', String(port), '-k', ''],
    options,
  );
  process.once('exit', () => child.kill('SIGQUIT'));
  await untilPrinted(child, /ready to accept connections/);

  return {
    url: `postgres://studio@127.0.0.1:${port}/postgres`,
    async stop() {
      child.kill('SIGQUIT');
      await once(child, 'exit');
      rmSync(folder, { recursive: true });
    },
  };
}
