const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

module.exports = [
  { ignores: ['build/', 'ios/', 'server/', 'test-results/', '**/.expo/'] },
  ...reactNativeConfig,
  {
    languageOptions: {
      globals: {
        performance: 'readonly',
        TextDecoder: 'readonly',
        TextEncoder: 'readonly',
      },
    },
    rules: {
      'react/react-in-jsx-scope': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      // The project has no Flow annotations.
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect*', 'fc.assert'] },
      ],
    },
  },
  {
    files: ['App.js', 'index.js', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/dev/**'],
              message: 'Release code must not import from dev/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: [
      '{bench,dev,e2e,integration,scripts}/**',
      '**/__tests__/**',
      '*.config.js',
    ],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['{dev,e2e}/**'],
    languageOptions: { globals: globals.browser },
  },
];
