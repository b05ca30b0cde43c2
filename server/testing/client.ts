import { randomUUID } from 'node:crypto';
import { writeLocalReceipt } from '../../contract/localReceipt';

export async function call(url, route, { token, body, text = JSON.stringify(body), headers } = {}) {
  const [method, path] = route.split(' ');
  const response = await fetch(url + path, {
    method,
    body: text,
    headers: {
      ...(text !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: await (isJson ? response.json() : response.text()),
  };
}

export const newEmail = () => `${randomUUID()}@example.com`;
export const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
export const usage = (fields = {}) => ({ id: randomUUID(), kind: 'transcribe', seconds: 60, ...fields });
export const receipt = (fields = {}) =>
  writeLocalReceipt({ id: randomUUID(), plan: 'monthly', purchasedAt: daysAgo(0), ...fields });

/** A zone where it is about noon, so that no test runs across midnight. */
export function zoneAtNoon() {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

/** One device, signed in. */
export async function signIn(url, issuer, { email = newEmail(), claims, ...rest } = {}) {
  const idToken = await issuer.idToken(email, claims);
  const { status, body } = await call(url, 'POST /auth/google', {
    body: { idToken, timeZone: zoneAtNoon(), ...rest },
  });
  expect(status).toBe(200);
  const send = (route, sent) => call(url, route, { token: body.token, body: sent });
  return {
    email,
    idToken,
    token: body.token,
    id: body.account.id,
    send,
    entitlement: async () => (await send('GET /entitlement')).body,
    post: (fields) => send('POST /usage', usage(fields)),
    redeem: (text) => send('POST /entitlement/verify', { receipt: text }),
  };
}
