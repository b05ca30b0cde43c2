import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK = '127.0.0.1';

/** Claims a port and lets it go: the given one, which fails if it is taken, or any free one. */
export async function freePort(wanted = 0): Promise<number> {
  const probe = createServer().listen(wanted, LOOPBACK);
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Runs a child that ends with this process, and this process with it. */
export function runAlongside(args: string[], env: NodeJS.ProcessEnv): ChildProcess {
  const child = spawn(process.execPath, args, { env, stdio: 'inherit' });
  process.on('exit', () => child.kill());
  child.on('exit', (code) => process.exit(code ?? 1));
  return child;
}

export async function untilAnswering(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(200);
}

/** The development backend, trusting the local issuer if there is one. */
export function startBackend(port: number, pagePort: number, localIssuer?: string): void {
  runAlongside(['--import', 'tsx', 'server/development/main.ts'], {
    ...process.env,
    ...(localIssuer && { GOOGLE_ISSUER: localIssuer }),
    PORT: String(port),
    WEB_ORIGINS: [LOOPBACK, 'localhost'].map((host) => `http://${host}:${pagePort}`).join(','),
  });
}
