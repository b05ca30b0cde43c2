import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export function untilPrinted(child: ChildProcess, pattern: RegExp) {
  let output = '';
  return new Promise<{ match: RegExpExecArray; output: () => string }>((resolve, reject) => {
    let match: RegExpExecArray | null = null;
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on('data', (chunk: Buffer) => {
        output += chunk.toString();
        match ??= pattern.exec(output);
        if (match) resolve({ match, output: () => output });
      });
    }
    child.on('close', () => reject(new Error(output)));
  });
}

/** Runs a server on a free port, as a process of its own: Jest can't load PGlite. */
export async function startServer(entry: string, env: Record<string, string>, cwd?: string) {
  const child = fork(entry, {
    cwd,
    silent: true,
    execArgv: entry.endsWith('.ts') ? ['--import', 'tsx'] : [],
    env: { NODE_ENV: 'test', PORT: '0', DATA_DIR: 'memory://', ...env },
  });
  const closed = once(child, 'close');
  const kill = () => child.kill();
  process.once('exit', kill);
  child.once('exit', () => process.off('exit', kill));
  const { match, output } = await untilPrinted(child, /listening at (http:[^"\s]+)/);
  return {
    child,
    url: match[1]!,
    output,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0] as number | null;
    },
  };
}

/** The API, with a side door through which a test reads and ages the rows. */
export async function startOpenServer(env: Record<string, string>) {
  const server = await startServer(join(__dirname, 'openServer.ts'), env);
  return {
    ...server,
    async query(text: string) {
      server.child.send(text);
      return (await once(server.child, 'message'))[0] as Record<string, unknown>[];
    },
  };
}
