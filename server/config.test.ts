import { readConfig } from './config';

it("defaults to loopback and Google's issuer", () => {
  expect(readConfig({ PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    issuer: 'https://accounts.google.com',
    clientIds: [],
    webOrigins: [],
  });
});

it.each([
  [{ GOOGLE_CLIENT_IDS: 'web,local' }, /anyone sign in/],
  [{ GOOGLE_ISSUER: 'http://issuer.example' }, /https/],
  [{ GOOGLE_ISSUER: 'http://127.0.0.1.example' }, /https/],
  [{ PORT: 'eighty' }, /^PORT/],
  [{ WEB_ORIGINS: '*' }, /^WEB_ORIGINS/],
  [{ DATABASE_URL: 'mysql://studio:secret@db/studio' }, /^DATABASE_URL(?!.*secret)/],
])('refuses %j', (env, cause) => {
  expect(() => readConfig(env)).toThrow(cause);
});
