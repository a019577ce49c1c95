const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

module.exports = defineConfig([
  globalIgnores([
    'build/',
    'mobile/{.expo,android,dist,ios}/',
    'mobile/services/api/generated/',
    '**/{playwright-report,test-results}/',
  ]),
  expoConfig,
  {
    // These rules parse every imported package to repeat what the type check already reports.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['mobile/**'],
    ignores: ['mobile/test/**', '**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '/(test|backend)/',
              message: 'Bundled code must not import test or dev code.',
            },
          ],
        },
      ],
    },
  },
  {
    // Playwright requires a fixture's first parameter to be an object pattern.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
