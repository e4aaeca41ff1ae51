import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const NON_PRODUCT_DIRECTORIES = ['dev', 'test', 'bench'];

// Hermes has neither the browser's nor Node's globals, and Chromium would hide their use.
const HERMES_GLOBALS = Object.fromEntries(
  [
    '__DEV__',
    'AbortController',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'fetch',
    'FileReader',
    'requestAnimationFrame',
    'setInterval',
    'setTimeout',
  ].map((name) => [name, 'readonly']),
);

const NODE_MODULE_PATTERN = { regex: '^node:', message: 'Node modules do not exist on a phone.' };

// Built-ins that Chromium and Node have, and the Hermes of React Native 0.86 lacks.
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat'] },
].map((entry) => ({ ...entry, message: 'Hermes lacks this, in whole or in part.' }));

function forbidImportsFrom(directories, extraPatterns = []) {
  const forbiddenDirectories = [...directories, ...NON_PRODUCT_DIRECTORIES];
  const directoryPattern = {
    regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})/`,
    message: `This directory must not import from: ${forbiddenDirectories.join(', ')}.`,
  };
  return { 'no-restricted-imports': ['error', { patterns: [directoryPattern, ...extraPatterns] }] };
}

export default [
  { ignores: ['android/', 'ios/', 'dist/', '.data/', 'test-results/'] },
  js.configs.recommended,
  {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'device/**', 'ops/**', 'dev/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['domain/**', 'src/**', 'device/**'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES] },
  },
  {
    files: ['domain/**'],
    rules: {
      ...forbidImportsFrom(['src', 'device', 'server', 'ops'], [NODE_MODULE_PATTERN]),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'domain/ has no clock. Take the time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    languageOptions: { globals: HERMES_GLOBALS },
    rules: forbidImportsFrom(['device', 'server', 'ops'], [NODE_MODULE_PATTERN]),
  },
  {
    files: ['device/**'],
    languageOptions: { globals: HERMES_GLOBALS },
    rules: forbidImportsFrom(['domain', 'server', 'ops'], [NODE_MODULE_PATTERN]),
  },
  {
    files: ['index.js'],
    languageOptions: { globals: HERMES_GLOBALS },
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^\\./(?!src/|device/|app\\.json)' }] },
      ],
    },
  },
  {
    files: ['ops/**'],
    languageOptions: { globals: globals.browser },
    rules: forbidImportsFrom(['device', 'server', 'src/screens', 'src/navigation']),
  },
  {
    files: ['server/**'],
    languageOptions: { globals: globals.nodeBuiltin },
    rules: forbidImportsFrom(['src', 'device', 'ops']),
  },
  {
    // From a feature's directory, ../ops/ is server/ops/ and ../../ops/ is the console.
    files: ['server/*/*.js'],
    rules: forbidImportsFrom(['src', 'device'], [{ regex: '^\\.\\./\\.\\./ops/' }]),
  },
  {
    files: ['dev/**', 'test/**', 'bench/**', '*.config.js', '**/*.cjs'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
];
