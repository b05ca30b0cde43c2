import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = [
  '**/*.test.{ts,tsx}',
  '**/*.corpus.ts',
  '**/testing/**',
  'tests/**',
  'e2e/**',
  'bench/browser/**',
];

/** The folders of `src/`, lowest first. A folder imports only from those before it. */
const LAYERS = [
  'utils',
  'captions',
  'types',
  'config',
  'assets',
  'rendering',
  'api',
  'locales',
  'i18n',
  'services',
  'constants',
  'contexts',
  'hooks',
  'components',
  'providers',
  'screens',
  'navigation',
];

const ban = (regex, message) => ({ regex, message, caseSensitive: true });
const folders = (names) => `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`;
const NO_REACT = ban('^(react|react-dom|react-i18next)$', 'React belongs in hooks, components and screens.');
const NO_DEVICE = ban(
  '^(react-native|@react-native|expo|@expo|node:|@modules/)',
  'Keep this layer free of I/O.',
);
const NO_TOOLS = ban(
  '^(\\.\\./)+(server|tools|bench|e2e|tests)/',
  'The app ships without the server and tools.',
);

/** A platform's own view may use that platform's adapter, which no entry point can export to the others. */
const SERVICE_ENTRIES = ban(
  '^@/services/\\w+/(?!web/|(browser|phone)Camera$)',
  "Import a service through its folder's index.ts.",
);

const EXTRA_BANS = {
  utils: [NO_REACT, NO_DEVICE],
  captions: [NO_REACT, NO_DEVICE, ban('^(@shopify|@contract|axios)', 'Caption rules are pure.')],
  rendering: [NO_REACT, ban('^@(contract|modules)/', 'The renderer draws captions and nothing else.')],
  api: [NO_REACT, NO_DEVICE, ban(folders(['captions', 'rendering']), 'Clients only speak to servers.')],
  services: [NO_REACT],
  screens: [
    ban(
      `^@/screens/|${folders(readdirSync(new URL('src/screens', import.meta.url)))}`,
      'What two features share belongs in components or hooks.',
    ),
  ],
};

const restrict = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

const layerRules = LAYERS.map((layer, index) => {
  const above = LAYERS.slice(index + 1);
  const upwards = { ...ban(folders(above), `${layer}/ imports downwards only.`) };
  // Screens name their routes with the navigator's types.
  if (index >= LAYERS.indexOf('hooks')) upwards.allowTypeImports = true;
  return restrict(
    [`src/${layer}/**`],
    [
      ...(above.length ? [upwards] : []),
      ...(index > LAYERS.indexOf('services') ? [SERVICE_ENTRIES] : []),
      NO_TOOLS,
      ...(EXTRA_BANS[layer] ?? []),
    ],
  );
});

export default defineConfig(
  { ignores: ['dist', 'android', 'ios', '.expo', '.cache', '.data', 'test-results'] },
  js.configs.recommended,
  ts.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // Adapters fulfil asynchronous interfaces with synchronous calls, whose throws must become rejections.
      '@typescript-eslint/require-await': 'off',
    },
  },
  { files: ['src/**'], ...reactHooks.configs.flat.recommended },
  { files: ['src/**'], ignores: TESTS, rules: { 'no-console': 'error' } },
  ...layerRules,
  restrict(['contract/**'], [ban('^(@/|@modules/|\\.\\./)', 'The contract imports nothing of ours.')]),
  restrict(
    ['server/**'],
    [ban('^(@/|@modules/|(\\.\\./)+(src|tools)/)', 'The server imports only the contract.')],
  ),
  {
    files: ['**/*.{js,mjs}', ...TESTS],
    extends: [ts.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest, ...globals.browser } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
