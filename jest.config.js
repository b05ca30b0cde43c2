require('node:child_process').execFileSync(process.execPath, [require.resolve('./tools/fonts/generate.mjs')]);

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@contract/(.*)$': '<rootDir>/contract/$1',
  '^@modules/(.*)$': '<rootDir>/modules/$1',
};

/** Builds and the phone check leave copies of package.json there. */
const modulePathIgnorePatterns = ['<rootDir>/.cache/', '<rootDir>/dist/'];

/** Rules, services, the server and the tools, as plain Node code. */
const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,contract,server,modules,tools,tests}/**/*.test.ts'],
  transform: { '\\.(m?js|tsx?)$': '<rootDir>/tests/support/esbuildTransform.js' },
  transformIgnorePatterns: ['/node_modules/(?!(jose|@exodus)/)'],
  setupFiles: ['<rootDir>/tests/support/seedProperties.js'],
  // Jest's sandbox makes every global look-up slow, which audio and pixel loops feel.
  sandboxInjectedGlobals: ['Math'],
  moduleNameMapper,
  modulePathIgnorePatterns,
};

/** Screens and phone adapters, under jest-expo's native presets. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,tests}/**/*.test.tsx'],
  transform: { '\\.(ttf|mp4)$': '<rootDir>/tests/phones/support/assetPath.js' },
  sandboxInjectedGlobals: ['Math'],
  transformIgnorePatterns: [
    '/node_modules/(?!((jest-)?react-native|@react-native|@react-navigation|expo|@expo|@shopify|@exodus|reanimated-color-picker|standard-navigation))',
  ],
  moduleNameMapper,
  modulePathIgnorePatterns,
});

module.exports = { testTimeout: 120_000, projects: [node, phone('android'), phone('ios')] };
