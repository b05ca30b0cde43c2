function apiUrlOf({ isRelease, address }) {
  globalThis.__DEV__ = !isRelease;
  jest.replaceProperty(process, 'env', { EXPO_PUBLIC_API_URL: address });
  jest.resetModules();
  return require('./deployment').deployment.apiUrl;
}
afterEach(() => jest.restoreAllMocks());

test('only a development build falls back to loopback or takes plain HTTP', () => {
  expect(apiUrlOf({ isRelease: false })).toBe('http://127.0.0.1:8787');
  expect(apiUrlOf({ isRelease: true })).toBe('');
  expect(apiUrlOf({ isRelease: true, address: 'http://api.example' })).toBe('');
  expect(apiUrlOf({ isRelease: true, address: 'https://api.example' })).toBe('https://api.example');
});
