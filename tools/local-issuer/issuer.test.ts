import { hash } from 'node:crypto';
import { createRemoteJWKSet, decodeJwt, jwtVerify } from 'jose';
import { startLocalIssuer } from './issuer';

const CODE_FLOW = {
  client_id: 'local',
  redirect_uri: 'studio://signed-in',
  response_type: 'code',
  state: 'a&b',
  code_challenge: hash('sha256', 'verifier', 'base64url'),
};

const post = (url, form) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(form), redirect: 'manual' });
const answer = (issuer, email, query = {}) =>
  post(`${issuer.url}/authorize?${new URLSearchParams({ ...CODE_FLOW, ...query })}`, { email });
const redirectOf = async (reply) => new URL((await reply).headers.get('location'));

let issuer;
beforeAll(async () => (issuer = await startLocalIssuer()));
afterAll(() => issuer.close());

it('exchanges a code once, and only with its verifier', async () => {
  const newCode = async () => (await redirectOf(answer(issuer, 'a@example.com'))).searchParams.get('code');
  const exchange = (code, code_verifier) =>
    post(`${issuer.url}/token`, { ...CODE_FLOW, code, code_verifier });
  expect((await exchange(await newCode(), 'another')).status).toBe(400);

  const code = await newCode();
  const { id_token } = await (await exchange(code, 'verifier')).json();
  const keys = createRemoteJWKSet(new URL(`${issuer.url}/jwks`));
  const { payload } = await jwtVerify(id_token, keys, { issuer: issuer.url, audience: 'local' });
  expect(payload.email).toBe('a@example.com');
  expect((await exchange(code, 'verifier')).status).toBe(400);
});

it('gives one address one subject, on any issuer and in any case', async () => {
  const other = await startLocalIssuer();
  const web = { response_type: 'id_token', nonce: 'n', redirect_uri: 'http://localhost:8081' };
  const back = await redirectOf(answer(other, ' A@Example.com ', web)).finally(other.close);
  const params = new URLSearchParams(back.hash.slice(1));
  expect(params.get('state')).toBe('a&b');
  expect(decodeJwt(params.get('id_token'))).toMatchObject({
    nonce: 'n',
    sub: decodeJwt(await issuer.idToken('a@example.com')).sub,
  });
});

it.each([
  ['a@example.com', { redirect_uri: 'https://site.example' }],
  ['a@example.com', { client_id: 'another' }],
  ['<b>not an address', {}],
])('refuses %s with %j', async (email, query) => {
  expect((await answer(issuer, email, query)).status).toBe(400);
});
