import { readConfig } from './config';

it("defaults to loopback, Google's issuer and no development", () => {
  expect(readConfig({ PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    issuer: 'https://accounts.google.com',
    clientIds: [],
    webOrigins: [],
    development: false,
  });
});

it.each([
  [{ DEVELOPMENT: '1', HOST: '0.0.0.0' }, /loopback/],
  [{ DEVELOPMENT: '1', HOST: '127.0.0.1.example' }, /loopback/],
  [{ GOOGLE_CLIENT_IDS: 'web,local' }, /DEVELOPMENT=1/],
  [{ GOOGLE_ISSUER: 'http://issuer.example' }, /https/],
  [{ PORT: 'eighty' }, /^PORT/],
  [{ WEB_ORIGINS: '*' }, /^WEB_ORIGINS/],
  [{ DATABASE_URL: 'mysql://studio:secret@db/studio' }, /^DATABASE_URL(?!.*secret)/],
])('refuses %j', (env, cause) => {
  expect(() => readConfig(env)).toThrow(cause);
});
