import { randomUUID } from 'node:crypto';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { addMonths } from '../contract/days';
import { USAGE_KINDS } from '../contract/plans';
import { startLocalIssuer } from '../tools/local-issuer/issuer';
import { call, daysAgo, newEmail, receipt, signIn, usage } from './testing/client';
import { startPostgres } from './testing/postgres';
import { startOpenServer } from './testing/processes';

const ORIGIN = 'http://127.0.0.1:8081';
const SESSION_ROUTES = [
  'GET /entitlement',
  'POST /entitlement/verify',
  'POST /usage',
  'POST /auth/sign-out',
  'DELETE /account',
];
const TABLES = ['entitlements', 'purchases', 'sessions', 'usage_events', 'users'];

describe.each(['PGlite', 'PostgreSQL'])('the API on %s', (engine) => {
  let issuer, postgres, server;
  const device = (options) => signIn(server.url, issuer, options);
  const statuses = (replies) => replies.map(({ status }) => status).sort();
  const eventsOf = ({ id }) => server.query(`select id, day::text from usage_events where user_id = '${id}'`);
  const everyRow = async () => {
    const rows = TABLES.map((table) => `select ${table}::text as row from ${table}`).join(' union all ');
    return JSON.stringify(await server.query(rows));
  };

  beforeAll(async () => {
    issuer = await startLocalIssuer();
    postgres = engine === 'PostgreSQL' ? await startPostgres() : undefined;
    server = await startOpenServer({
      GOOGLE_ISSUER: issuer.url,
      WEB_ORIGINS: ORIGIN,
      DATABASE_URL: postgres?.url ?? '',
    });
  });
  afterAll(async () => {
    await server?.stop();
    await Promise.all([postgres?.stop(), issuer.close()]);
  });

  describe('signing in', () => {
    it('starts an account on Free, in Colombo time', async () => {
      expect(await (await device({ timeZone: undefined })).entitlement()).toMatchObject({
        isPro: false,
        plan: 'none',
        expiresAt: null,
        timeZone: 'Asia/Colombo',
        today: { transcriptions: 0 },
      });
    });

    it('makes one account from simultaneous first sign-ins', async () => {
      const email = newEmail();
      const devices = await Promise.all(Array.from({ length: 8 }, () => device({ email })));
      expect(new Set(devices.map(({ id }) => id)).size).toBe(1);
      expect(new Set(devices.map(({ token }) => token)).size).toBe(8);
    });

    it('knows a user by subject, not by address', async () => {
      const first = await device({ claims: { sub: 'one' } });
      expect((await device({ claims: { sub: 'one' } })).id).toBe(first.id);
      expect((await device({ email: first.email, claims: { sub: 'two' } })).id).not.toBe(first.id);
    });

    const genuine = () => issuer.idToken('a@example.com');
    const badTokens = {
      expired: () => issuer.idToken('a@example.com', { exp: Math.floor(Date.now() / 1000) - 60 }),
      'without an expiry': () => issuer.idToken('a@example.com', { exp: undefined }),
      'for another app': () => issuer.idToken('a@example.com', { aud: 'another-app' }),
      'from another issuer': () => issuer.idToken('a@example.com', { iss: 'another-issuer' }),
      'without an address': () => issuer.idToken('a@example.com', { email: undefined }),
      'signed with another key': async () =>
        new SignJWT(decodeJwt(await genuine()))
          .setProtectedHeader(decodeProtectedHeader(await genuine()))
          .sign((await generateKeyPair('RS256')).privateKey),
      unsigned: async () => new UnsecuredJWT(decodeJwt(await genuine())).encode(),
      'not a token': async () => 'hello',
    };
    it.each(Object.keys(badTokens))('refuses a token that is %s', async (name) => {
      const reply = await call(server.url, 'POST /auth/google', {
        body: { idToken: await badTokens[name]() },
      });
      expect(reply).toMatchObject({ status: 401, body: { error: 'invalid_id_token' } });
    });

    it('moves the time zone once a week', async () => {
      const { email, id } = await device({ timeZone: 'Asia/Colombo' });
      const zoneAfter = async (timeZone) =>
        (await (await device({ email, timeZone })).entitlement()).timeZone;
      expect(await zoneAfter('Asia/Dubai')).toBe('Asia/Colombo');
      await server.query(`update users set time_zone_set_at = now() - interval '8 days' where id = '${id}'`);
      expect(await zoneAfter('Asia/Colombo')).toBe('Asia/Colombo');
      expect(await zoneAfter('Asia/Dubai')).toBe('Asia/Dubai');
      expect(await zoneAfter('Europe/Rome')).toBe('Asia/Dubai');
    });
  });

  describe('sessions', () => {
    it.each(SESSION_ROUTES)('%s needs one', async (route) => {
      for (const token of [undefined, 'unknown', await issuer.idToken(newEmail())]) {
        expect(await call(server.url, route, { token })).toMatchObject({
          status: 401,
          body: { error: 'invalid_session' },
        });
      }
    });

    it('signs one device out and leaves the other', async () => {
      const phone = await device();
      const laptop = await device({ email: phone.email });
      expect((await phone.send('POST /auth/sign-out')).status).toBe(204);
      expect((await phone.send('GET /entitlement')).status).toBe(401);
      expect((await laptop.send('GET /entitlement')).status).toBe(200);
    });

    it('expires', async () => {
      const user = await device();
      await server.query(`update sessions set expires_at = now() where user_id = '${user.id}'`);
      expect((await user.send('GET /entitlement')).status).toBe(401);
    });

    it('keeps tokens out of the database and the log', async () => {
      const user = await device();
      await user.send(`GET /missing?token=${user.token}`);
      await call(server.url, 'POST /auth/google', { text: `{"idToken": ${user.idToken}` });
      const kept = (await everyRow()) + server.output();
      expect(kept).toContain(user.id);
      expect(kept).not.toContain(user.token);
      expect(kept).not.toContain(user.idToken.slice(0, 10));
      expect(server.output()).not.toContain(user.email);
    });
  });

  describe('usage', () => {
    it('allows Free three transcriptions a day, and any number of the rest', async () => {
      const user = await device();
      for (const count of [1, 2, 3]) expect((await user.post()).body.today.transcriptions).toBe(count);
      expect(await user.post()).toMatchObject({ status: 403, body: { error: 'daily_limit' } });
      for (const kind of USAGE_KINDS.slice(1)) expect((await user.post({ kind })).status).toBe(200);
      expect((await user.entitlement()).today.transcriptions).toBe(3);
      expect(await eventsOf(user)).toHaveLength(8);
    });

    it('keeps the limit exact under simultaneous posts', async () => {
      const user = await device();
      const replies = await Promise.all(Array.from({ length: 30 }, () => user.post()));
      expect(statuses(replies)).toEqual([200, 200, 200, ...Array(27).fill(403)]);
    });

    it('counts a resent event once, even at the limit', async () => {
      const user = await device();
      const id = randomUUID();
      const copies = [id, id.toUpperCase(), id, id.toUpperCase()].map((copy) => user.post({ id: copy }));
      expect(statuses(await Promise.all(copies))).toEqual([200, 200, 200, 200]);
      await user.post();
      await user.post();
      expect(await user.post({ id })).toMatchObject({ status: 200, body: { today: { transcriptions: 3 } } });
      expect(await eventsOf(user)).toHaveLength(3);
    });

    it("keeps one account's ids apart from another's", async () => {
      const id = randomUUID();
      for (const user of [await device(), await device()]) {
        expect((await user.post({ id })).body.today.transcriptions).toBe(1);
      }
    });

    it('counts an event on its own day within the past week, and otherwise today', async () => {
      const user = await device();
      for (const days of [1, 1, 1, 6]) expect((await user.post({ at: daysAgo(days) })).status).toBe(200);
      expect((await user.post({ at: daysAgo(1) })).status).toBe(403);
      expect((await user.entitlement()).today.transcriptions).toBe(0);
      for (const at of [daysAgo(8), daysAgo(-2), '0000-01-01T00:00:00Z']) await user.post({ at });
      expect((await user.entitlement()).today.transcriptions).toBe(3);
    });

    it("turns the day at the account's midnight", async () => {
      const user = await device({ timeZone: 'Asia/Colombo' });
      const [before, after] = [daysAgo(3).slice(0, 10), daysAgo(2).slice(0, 10)];
      await user.post({ at: `${before}T18:29:59Z` });
      await user.post({ at: `${before}T18:30:00Z` });
      expect((await eventsOf(user)).map(({ day }) => day).sort()).toEqual([before, after]);
    });

    it('has no daily cap on Pro', async () => {
      const user = await device();
      await user.redeem(receipt());
      await Promise.all(Array.from({ length: 10 }, () => user.post()));
      expect((await user.entitlement()).today.transcriptions).toBe(10);
    });
  });

  describe('receipts', () => {
    it.each([
      ['monthly', 1],
      ['yearly', 12],
    ])('makes every device Pro on the %s plan', async (plan, months) => {
      const buyer = await device();
      const purchasedAt = daysAgo(1);
      const pro = { isPro: true, plan, expiresAt: addMonths(new Date(purchasedAt), months).toISOString() };
      expect((await buyer.redeem(receipt({ plan, purchasedAt }))).body).toMatchObject(pro);
      expect(await (await device({ email: buyer.email })).entitlement()).toMatchObject(pro);
    });

    it('adds no time for a receipt shown again, and takes none for a shorter one', async () => {
      const user = await device();
      const id = randomUUID();
      const { body } = await user.redeem(receipt({ id, plan: 'yearly', purchasedAt: daysAgo(5) }));
      expect((await user.redeem(receipt({ id, plan: 'yearly' }))).body).toEqual(body);
      expect((await user.redeem(receipt({ plan: 'monthly' }))).body).toEqual(body);
    });

    it('gives one receipt to one account', async () => {
      const users = await Promise.all([device(), device(), device()]);
      const shared = receipt();
      expect(statuses(await Promise.all(users.map((user) => user.redeem(shared))))).toEqual([200, 409, 409]);
      const plans = await Promise.all(users.map((user) => user.entitlement()));
      expect(plans.filter(({ isPro }) => isPro)).toHaveLength(1);
    });

    it.each([
      ['receipt_invalid', 'paid, honestly'],
      ['receipt_expired', receipt({ purchasedAt: daysAgo(40) })],
      ['receipt_expired', receipt({ purchasedAt: '0000-01-01T00:00:00Z' })],
    ])('leaves the user on Free with %s', async (error, text) => {
      const user = await device();
      expect(await user.redeem(text)).toMatchObject({ status: 402, body: { error } });
      expect((await user.entitlement()).isPro).toBe(false);
    });

    it('ends Pro when it expires', async () => {
      const user = await device();
      await user.redeem(receipt());
      await Promise.all([user.post(), user.post(), user.post()]);
      await server.query(`update entitlements set expires_at = now() where user_id = '${user.id}'`);
      expect(await user.entitlement()).toMatchObject({ isPro: false, plan: 'none' });
      expect((await user.post()).status).toBe(403);
    });
  });

  describe('deleting an account', () => {
    it("removes its every row and nobody else's", async () => {
      const [user, neighbour] = [await device(), await device()];
      const laptop = await device({ email: user.email });
      await user.redeem(receipt());
      await user.post();
      expect((await user.send('DELETE /account')).status).toBe(204);

      const rows = await everyRow();
      expect(rows).not.toContain(user.id);
      expect(rows).not.toContain(user.email);
      expect(rows).toContain(neighbour.email);
      expect((await laptop.send('GET /entitlement')).status).toBe(401);
      expect(await (await device({ email: user.email })).entitlement()).toMatchObject({
        isPro: false,
        today: { transcriptions: 0 },
      });
    });

    it('answers posts that race with it', async () => {
      const user = await device();
      const post = (kind) => Array.from({ length: 10 }, () => user.post({ kind }));
      const replies = await Promise.all([
        ...post('transcribe'),
        user.send('DELETE /account'),
        ...post('export'),
      ]);
      expect(statuses(replies).filter((status) => status >= 500)).toEqual([]);
      expect(await eventsOf(user)).toEqual([]);
    });
  });

  describe('bad input', () => {
    it.each([
      ['transcript', usage({ transcript: 'ආයුබෝවන්' })],
      ['id', usage({ id: 'my video' })],
      ['kind', usage({ kind: 'upload' })],
      ['seconds', usage({ seconds: -1 })],
      ['seconds', usage({ seconds: 1.5 })],
      ['seconds', usage({ seconds: '60' })],
      ['seconds', usage({ seconds: 2 ** 31 })],
      ['at', usage({ at: 'yesterday' })],
    ])('names a bad %s and stores nothing', async (field, body) => {
      const user = await device();
      const reply = await user.send('POST /usage', body);
      expect(reply).toMatchObject({
        status: 400,
        body: { error: 'bad_request', message: expect.stringContaining(field) },
      });
      expect(await eventsOf(user)).toEqual([]);
    });

    it.each(['{', '', 'null', '[]', '{}', '{"idToken":1}', '{"idToken":"a","timeZone":"Mars/Olympus"}'])(
      'refuses the body %j',
      async (text) => {
        expect((await call(server.url, 'POST /auth/google', { text })).status).toBe(400);
      },
    );

    it('refuses media, and a body over 16 KB', async () => {
      const { token } = await device();
      const audio = { token, text: 'RIFF', headers: { 'content-type': 'audio/wav' } };
      expect((await call(server.url, 'POST /usage', audio)).status).toBe(400);
      const large = { body: { idToken: 'a'.repeat(16 * 1024) } };
      expect(await call(server.url, 'POST /auth/google', large)).toMatchObject({
        status: 413,
        body: { error: 'too_large' },
      });
    });
  });

  it('has no table but those of accounts, plans and usage', async () => {
    const tables = await server.query(
      "select tablename from pg_tables where schemaname = 'public' order by 1",
    );
    expect(tables.map(({ tablename }) => tablename)).toEqual(TABLES);
  });

  it('lets only the listed pages call it', async () => {
    const allowed = async (origin) => {
      const headers = { origin, 'access-control-request-method': 'DELETE' };
      return (await call(server.url, 'OPTIONS /account', { headers })).headers.get(
        'access-control-allow-origin',
      );
    };
    expect(await allowed(ORIGIN)).toBe(ORIGIN);
    expect(await allowed('http://127.0.0.1:8082')).toBeNull();
  });

  it('describes every route from the contract', async () => {
    const { paths } = (await call(server.url, 'GET /docs/json')).body;
    const described = Object.keys(paths).flatMap((path) =>
      Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`),
    );
    expect(described.sort()).toEqual([...SESSION_ROUTES, 'GET /health', 'POST /auth/google'].sort());
    expect(paths['/usage'].post.requestBody.content['application/json'].schema).toMatchObject({
      required: ['id', 'kind', 'seconds'],
      additionalProperties: false,
    });
  });
});
