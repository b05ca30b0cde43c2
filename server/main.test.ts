import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { Client } from 'pg';
import { startLocalIssuer } from '../tools/local-issuer/issuer';
import { freePort } from '../tools/start/backend';
import { call, newEmail, receipt, signIn, usage } from './testing/client';
import { startPostgres } from './testing/postgres';
import { startServer } from './testing/processes';

// The two commands as an operator runs them: bundled, in another folder.

const folder = mkdtempSync(join(tmpdir(), 'studio-server-'));
let issuer, postgres;
let running = [];

async function start(env = {}) {
  const settings = {
    GOOGLE_ISSUER: issuer.url,
    GOOGLE_CLIENT_IDS: 'web, ios',
    DATABASE_URL: postgres.url,
    ...env,
  };
  running.push(await startServer(join(folder, 'main.js'), settings, folder));
  return running.at(-1);
}

const device = (server, { claims, ...options } = {}) =>
  signIn(server.url, issuer, { ...options, claims: { aud: 'ios', ...claims } });

const grantPro = (args, env = { DATABASE_URL: postgres.url }) =>
  new Promise((resolve) =>
    execFile(process.execPath, ['grantPro.js', ...args], { cwd: folder, env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, said: stdout + stderr }),
    ),
  );

beforeAll(async () => {
  buildSync({
    entryPoints: [join(__dirname, 'main.ts'), join(__dirname, 'grantPro.ts')],
    outdir: folder,
    bundle: true,
    platform: 'node',
    external: ['@electric-sql/pglite', '@fastify/swagger-ui'],
  });
  cpSync(join(__dirname, 'migrations'), join(folder, 'migrations'), { recursive: true });
  symlinkSync(join(__dirname, '../node_modules'), join(folder, 'node_modules'));
  [issuer, postgres] = await Promise.all([startLocalIssuer(), startPostgres()]);
});
afterEach(async () => {
  await Promise.all(running.map((server) => server.stop()));
  running = [];
});
afterAll(async () => {
  await Promise.all([issuer.close(), postgres.stop()]);
  rmSync(folder, { recursive: true });
});

it('keeps the daily limit exact on two instances that migrate one database together', async () => {
  const servers = await Promise.all([start(), start()]);
  for (let round = 0; round < 10; round++) {
    const user = await device(servers[round % 2]);
    const post = (_, i) => call(servers[i % 2].url, 'POST /usage', { token: user.token, body: usage() });
    const replies = await Promise.all(Array.from({ length: 20 }, post));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, ...Array(17).fill(403)]);
    expect((await user.entitlement()).today.transcriptions).toBe(3);
  }
});

it("takes neither local receipts nor the local issuer's tokens, whatever is set", async () => {
  const server = await start({ DEVELOPMENT: '1', NODE_ENV: 'development' });
  const user = await device(server);
  expect(await user.redeem(receipt())).toMatchObject({
    status: 403,
    body: { error: 'purchases_unavailable' },
  });
  expect(await user.entitlement()).toMatchObject({ isPro: false, canPurchase: false });
  const body = { idToken: await issuer.idToken(newEmail()) };
  expect((await call(server.url, 'POST /auth/google', { body })).status).toBe(401);
  expect((await call(server.url, 'GET /docs')).body).toContain('swagger-ui');
});

it('gives development a database of its own, whatever is set', async () => {
  const shared = { DATA_DIR: join(folder, 'both'), GOOGLE_ISSUER: issuer.url, GOOGLE_CLIENT_IDS: 'ios' };
  const development = await startServer(join(__dirname, 'development/main.ts'), {
    ...shared,
    DATABASE_URL: postgres.url,
    HOST: '0.0.0.0',
  });
  running.push(development);
  expect(development.output().match(/listening at http:\/\/[\d.]+/g)).toEqual([
    'listening at http://127.0.0.1',
  ]);
  const buyer = await device(development);
  expect((await buyer.redeem(receipt())).body.isPro).toBe(true);

  for (const DATABASE_URL of [postgres.url, '']) {
    const same = await device(await start({ ...shared, DATABASE_URL }), { email: buyer.email });
    expect([same.id, (await same.entitlement()).isPro]).toEqual([buyer.id, false]);
  }
});

it('grants Pro to a verified address only', async () => {
  const server = await start();
  const [user, unverified] = [
    await device(server),
    await device(server, { claims: { email_verified: false } }),
  ];

  expect(await grantPro([user.email.toUpperCase(), '--months', '3'])).toMatchObject({ code: 0 });
  expect(await user.entitlement()).toMatchObject({ isPro: true, plan: 'monthly' });
  expect((await grantPro([user.email])).said).toContain(`has Pro until ${new Date().getUTCFullYear() + 1}`);

  expect(await grantPro([unverified.email])).toEqual({ code: 1, said: expect.stringContaining('verified') });
  expect((await unverified.entitlement()).isPro).toBe(false);
  expect(await grantPro([user.email, '--months', '0'])).toEqual({
    code: 1,
    said: expect.stringContaining('Usage'),
  });
});

it('keeps the embedded database through a kill, and lets one process use it at a time', async () => {
  const env = { DATABASE_URL: '', DATA_DIR: 'data' };
  const first = await start(env);
  const user = await device(first);
  await user.post();
  expect(await grantPro([user.email], env)).toEqual({
    code: 1,
    said: expect.stringContaining('Stop it first'),
  });
  await first.stop('SIGKILL');

  expect((await grantPro([user.email], env)).code).toBe(0);
  const second = await start(env);
  const { body } = await call(second.url, 'GET /entitlement', { token: user.token });
  expect(body).toMatchObject({ isPro: true, today: { transcriptions: 1 } });
  expect(await second.stop()).toBe(0);
});

it('answers a request under way before it shuts down', async () => {
  const slowIssuer = createServer().listen(0, '127.0.0.1');
  await once(slowIssuer, 'listening');
  const server = await start({ GOOGLE_ISSUER: `http://127.0.0.1:${slowIssuer.address().port}` });
  const body = { idToken: await issuer.idToken(newEmail()) };
  const reply = call(server.url, 'POST /auth/google', { body });
  const [, held] = await once(slowIssuer, 'request');

  const stopped = server.stop();
  while ((await call(server.url, 'GET /health').catch(() => null))?.status === 200);
  held.writeHead(500, { connection: 'close' }).end();
  expect(await reply).toMatchObject({ status: 503, body: { error: 'sign_in_unavailable' } });
  expect(await stopped).toBe(0);
  slowIssuer.close();
});

it('finds an issuer that was down at first', async () => {
  const port = await freePort();
  const server = await start({ GOOGLE_ISSUER: `http://127.0.0.1:${port}` });
  const body = { idToken: await issuer.idToken(newEmail()) };
  expect((await call(server.url, 'POST /auth/google', { body })).status).toBe(503);
  const late = await startLocalIssuer({ port });
  await signIn(server.url, late, { claims: { aud: 'web' } }).finally(late.close);
});

it('outlives its database connections', async () => {
  const server = await start();
  const user = await device(server);
  const admin = new Client(postgres.url);
  await admin.connect();
  await admin.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where pid <> pg_backend_pid() and backend_type = 'client backend'`);
  await admin.end();
  // The first call may still meet the broken connection.
  await user.send('GET /health');
  expect((await user.post()).status).toBe(200);
});

it('answers 503 while the database is frozen, and recovers after it', async () => {
  const server = await start();
  const user = await device(server);
  const admin = new Client(postgres.url);
  await admin.connect();
  await admin.query('begin; lock table sessions, users');
  const replies = await Promise.all(Array.from({ length: 30 }, () => user.post()));
  expect(new Set(replies.map(({ status, body }) => `${status} ${body.error}`))).toEqual(
    new Set(['503 unavailable']),
  );

  // The pool is full of connections that still wait, and gives them up.
  while ((await user.send('GET /health')).status !== 200);
  await admin.end();
  expect((await user.send('GET /entitlement')).status).toBe(200);
  expect(await server.stop()).toBe(0);
});

it('limits each address, trusting a forwarded one only from a listed proxy', async () => {
  const [direct, proxied] = await Promise.all([
    start({ RATE_LIMIT: '20' }),
    start({ RATE_LIMIT: '20', TRUSTED_PROXIES: '127.0.0.1' }),
  ]);
  const tryToSignIn = (server, from) =>
    call(server.url, 'POST /auth/google', { body: { idToken: 'x' }, headers: { 'x-forwarded-for': from } });
  for (const server of [direct, proxied]) {
    for (let i = 0; i < 2; i++) expect((await tryToSignIn(server, '192.0.2.1')).status).toBe(401);
    const refused = await tryToSignIn(server, '192.0.2.1');
    expect(refused).toMatchObject({ status: 429, body: { error: 'rate_limited' } });
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  }
  expect((await tryToSignIn(direct, '192.0.2.2')).status).toBe(429);
  expect((await tryToSignIn(proxied, '192.0.2.2')).status).toBe(401);

  const replies = await Promise.all(
    Array.from({ length: 25 }, () => call(direct.url, 'GET /entitlement', { token: 'x' })),
  );
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(5);
});
