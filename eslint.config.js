const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**', 'bench/**', 'scripts/**', '*.config.{js,ts}'];

// Top to bottom. A layer imports only from those after it.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'contexts',
  'navigation',
  'services/register',
  'services/storage',
  'services/rules',
];
// The register's folders, bottom to top. A folder imports only from those before it.
const SUBJECTS = [
  'base',
  'holders',
  'capital',
  'ledger',
  'dividends',
  'batches',
  'corrections',
  'paste',
  'statement',
  'open',
  'recovery',
];
const PLATFORM = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-*/*'];

const zones = [
  ...LAYERS.map((layer, index) => ({
    target: `./${layer}`,
    from: ['tests', ...LAYERS.slice(0, index)].map((above) => `./${above}`),
  })),
  ...SUBJECTS.map((subject, index) => ({
    target: `./services/register/${subject}`,
    from: ['index.ts', ...SUBJECTS.slice(index + 1)].map((above) => `./services/register/${above}`),
  })),
  { target: './services', from: './theme' },
  { target: './services/rules/money', from: './services/rules/input' },
];

const CLOCK = [
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.name='Date']",
  "MemberExpression[object.name=/^(Date|performance)$/][property.name='now']",
].map((selector) => ({ selector, message: 'Rules and commands are handed the date.' }));

const NOT_IN_HERMES = [
  ...['toSorted', 'toSpliced', 'toReversed', 'with', 'groupBy', 'fromAsync', 'isWellFormed', 'toWellFormed'],
  ...['union', 'intersection', 'difference', 'isSubsetOf'],
].map((property) => ({ property, message: 'Hermes lacks it.' }));

// Hermes has no more of Intl than this app needs, and its number formats go through doubles.
const NOT_IN_HERMES_INTL = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'NumberFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
].map((property) => ({ object: 'Intl', property, message: 'Hermes lacks it, or it is not exact there.' }));

module.exports = defineConfig([
  { ignores: ['dist', 'dist-native', 'android', 'ios', '.expo', 'test-results', 'bench/.build'] },
  expo,
  // Parsing every library for its exports takes half of the run, and tsc checks those.
  { settings: { 'import/ignore': ['node_modules'] } },
  {
    files: ['services/{rules,register}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: PLATFORM }],
      'no-restricted-syntax': ['error', ...CLOCK],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES,
        ...NOT_IN_HERMES_INTL,
        ...['toFixed', 'toLocaleString'].map((property) => ({
          property,
          message: 'It goes through a double.',
        })),
      ],
    },
  },
  {
    files: ['{app,components,contexts,hooks}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react',
          importNames: ['useDeferredValue', 'useTransition', 'startTransition'],
          message: 'A list cannot be part of a render that React may drop: see RecordList.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours live in the theme.' },
      ],
    },
  },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
]);
