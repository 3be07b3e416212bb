const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Metro bundles everything behind a root import: megabytes, for these packages.
const rootImports = [
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name>.',
    allowTypeImports: true,
  },
  { name: 'date-fns', message: 'Import date-fns/<function>.', allowTypeImports: true },
  { name: 'date-fns/locale', message: 'Import date-fns/locale/<code>.', allowTypeImports: true },
  { name: '@expo-google-fonts/inter', message: 'Import @expo-google-fonts/inter/<weight>.' },
];

// Jest and Chromium have these APIs, so no test would show the failure on a phone.
const HERMES_MESSAGE = 'Hermes does not implement this.';
const missingInHermes = [
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['toSorted', 'groupBy', 'fromAsync'].map((property) => ({ property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const developmentImports = {
  regex: '^(@/|\\./)?(\\.\\./)*(dev|test)(/|$)',
  message: 'Production code must not import dev/ or test/.',
};
const screenImports = {
  regex: '^@/screens/',
  message: 'Move code that several areas share to components/shared, hooks or utils.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'server/',
    'ios/',
    'android/',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      // These parse every imported package, and tsc reports the same mistakes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.ts', 'src/**/*.ts', 'src/**/*.tsx'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: rootImports, patterns: [developmentImports, screenImports] },
      ],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: `${HERMES_MESSAGE} Use expo-crypto.` },
      ],
    },
  },
  {
    files: ['src/navigation/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { paths: rootImports, patterns: [developmentImports] }],
    },
  },
  {
    // Jest hoists mock factories above imports, and reloads modules through require.
    files: ['**/*.test.*'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
    files: ['test/e2e/support/fixtures.ts'],
    rules: { 'no-empty-pattern': 'off' },
  },
]);
