// Lint rules for all code, tests too. Beyond the usual sets, they keep imports
// pointing one way and keep networking, logging and timers out of the app.

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = [
  '**/*.test.*',
  '**/*.spec.*',
  '**/testing/**',
  '**/jest.setup.js',
];
const ENGINE = 'packages/engine/src/**';
const APP = [
  'packages/mobile/{App.tsx,index.js}',
  'packages/mobile/{src,specs}/**',
];

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const TIMERS = ['setTimeout', 'setInterval'];

const REACT = ['react', 'react-native*', '@react-native*/*'];
const ours = (...names) => names.map(name => `@stop-alarm/${name}`);
const banImports = (files, group) => ({
  files,
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group,
            message: 'Imports point one way: see docs/architecture.md.',
          },
          {
            regex:
              '^@stop-alarm/[^/]+/|^(\\.\\./)+(engine|mobile|simulator|timetables)/',
            message: 'Import another package by its name alone.',
          },
          ...(files[0].includes('timetables')
            ? [
                {
                  group: ours('engine'),
                  allowTypeImports: true,
                  message: 'Take only types from the engine.',
                },
              ]
            : []),
        ],
      },
    ],
  },
});

export default ts.config(
  { ignores: ['**/dist/', 'packages/mobile/{android,ios}/'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // Metro loads a module lazily only through require().
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['packages/mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    ...reactHooks.configs['recommended-latest'],
  },
  banImports([ENGINE], [...ours('*'), ...REACT, 'node:*']),
  banImports(
    ['packages/timetables/src/**'],
    [...ours('mobile', 'simulator'), ...REACT]
  ),
  banImports(['packages/simulator/src/**'], [...ours('mobile'), ...REACT]),
  banImports(APP, [...ours('simulator'), '**/web/*', 'node:*']),
  {
    files: [ENGINE, ...APP],
    ignores: TESTS,
    rules: {
      // A log line could carry a coordinate.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK.map(name => ({
          name,
          message: 'The app makes no network call.',
        })),
        ...TIMERS.map(name => ({
          name,
          message: 'Timers stop with the screen off: use the clock port.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK, 'sendBeacon'].map(property => ({
          property,
          message: 'The app makes no network call.',
        })),
      ],
    },
  }
);
