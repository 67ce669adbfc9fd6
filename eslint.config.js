const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      curly: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/platform/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/platform/**', '**/dev/**', '**/test/**'],
              message: 'Entry files pass services in as arguments.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', '.*.js', '{dev,functions,plugins,scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
  },
]);
