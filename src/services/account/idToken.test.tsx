import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import { deployment } from '@/config/deployment';
import { Cancelled } from '@/utils/errors';
import { requestIdToken } from './idToken';

// expo-auth-session is real here. The system's browser, Credential Manager and the token endpoint are not.

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path) => `captionstudio://${path}` }));
jest.mock('expo-crypto', () => {
  const { hash, randomFillSync } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    getRandomValues: randomFillSync,
    digestStringAsync: async (_, text) => hash('sha256', text, 'base64'),
  };
});
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
  },
}));

const queryOf = (address) => Object.fromEntries(new URLSearchParams(address.split('?').at(-1)));

const browserReturns = (answer) =>
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?${new URLSearchParams({ state: queryOf(url).state, ...answer })}`,
  }));

async function expectCodeFlow(authorizeUrl, tokenUrl, client) {
  browserReturns({ code: 'the-code' });
  expect(await requestIdToken()).toBe('the-id-token');
  const [opened] = openAuthSessionAsync.mock.lastCall;
  const [posted, { body }] = fetch.mock.lastCall;
  const code_challenge = require('node:crypto').hash(
    'sha256',
    queryOf(String(body)).code_verifier,
    'base64url',
  );
  expect([opened.split('?')[0], posted]).toEqual([authorizeUrl, tokenUrl]);
  expect(queryOf(opened)).toMatchObject({
    ...client,
    response_type: 'code',
    scope: 'openid email',
    code_challenge,
  });
  expect(queryOf(String(body))).toMatchObject({ ...client, code: 'the-code' });
}

beforeEach(() => {
  Object.assign(deployment, {
    localIssuer: undefined,
    googleWebClientId: 'web-id',
    googleIosClientId: '12-ab.apps.googleusercontent.com',
  });
  const reply = { access_token: 'unused', id_token: 'the-id-token' };
  global.fetch = jest.fn(async () => ({
    headers: new Map([['content-type', 'application/json']]),
    json: async () => reply,
  }));
});

it('uses the local issuer where one is set', async () => {
  deployment.localIssuer = 'http://127.0.0.1:9000';
  const client = { client_id: 'local', redirect_uri: 'captionstudio://signed-in' };
  await expectCodeFlow('http://127.0.0.1:9000/authorize', 'http://127.0.0.1:9000/token', client);

  browserReturns({ code: 'the-code', state: 'of another request' });
  await expect(requestIdToken()).rejects.toThrow('account.errors.signInFailed');
  browserReturns({ error: 'access_denied' });
  await expect(requestIdToken()).rejects.toBeInstanceOf(Cancelled);
});

it('says when the build has no client id', async () => {
  Object.assign(deployment, { googleWebClientId: undefined, googleIosClientId: undefined });
  await expect(requestIdToken()).rejects.toThrow('account.errors.signInNotSetUp');
});

if (Platform.OS === 'ios') {
  it('returns from Google to the reversed client id', () =>
    expectCodeFlow('https://accounts.google.com/o/oauth2/v2/auth', 'https://oauth2.googleapis.com/token', {
      client_id: deployment.googleIosClientId,
      redirect_uri: 'com.googleusercontent.apps.12-ab:/oauthredirect',
    }));
} else {
  it('asks Credential Manager for a token that names the web client', async () => {
    const { configure, checkPlayServices, presentExplicitSignIn } = GoogleOneTapSignIn;
    checkPlayServices.mockResolvedValue().mockRejectedValueOnce(new Error('missing'));
    await expect(requestIdToken()).rejects.toThrow('account.errors.playServices');
    presentExplicitSignIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
    await expect(requestIdToken()).rejects.toBeInstanceOf(Cancelled);
    presentExplicitSignIn.mockResolvedValueOnce({ type: 'success', data: { idToken: 'from-android' } });
    expect(await requestIdToken()).toBe('from-android');
    expect(configure).toHaveBeenCalledWith({ webClientId: 'web-id' });
  });
}
