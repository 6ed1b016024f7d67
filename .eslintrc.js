module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: [
    '/.data',
    '/android',
    '/coverage',
    '/ios',
    '/server',
    '/src/api/schema.d.ts',
    '/test-results',
  ],
  rules: {
    'no-undef': 'error',
  },
  overrides: [
    {
      files: ['App.js', 'src/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: ['@env', 'react-dom', 'react-native-web'],
            patterns: ['**/dev/**', '**/test/**'],
          },
        ],
      },
    },
    { files: ['dev/**', 'test/**', '*.config.js'], env: { node: true } },
    { files: ['dev/preview/**', 'test/e2e/**'], env: { browser: true } },
    {
      files: ['test/**'],
      excludedFiles: ['test/e2e/**'],
      env: { jest: true },
    },
    {
      files: ['test/e2e/**'],
      rules: {
        // Playwright reads a fixture's dependencies from its first parameter's pattern.
        'no-empty-pattern': 'off',
        // Playwright's expect takes a message as its second argument.
        'jest/valid-expect': 'off',
      },
    },
  ],
};
