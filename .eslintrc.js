// Node and Chromium have these, so no test would notice that a phone does not.
const HERMES_MESSAGE = 'Missing or incomplete on Hermes.';
const UNSUPPORTED_GLOBALS =
  'crypto FinalizationRegistry Iterator structuredClone TextDecoder URL URLSearchParams';
const UNSUPPORTED_MEMBERS = {
  Array: 'fromAsync',
  Intl: 'DisplayNames DurationFormat ListFormat Locale RelativeTimeFormat Segmenter supportedValuesOf',
  Map: 'groupBy',
  Object: 'groupBy',
};
const UNSUPPORTED_METHODS = 'formatRange formatToParts throwIfAborted toSorted';
const UNSUPPORTED_INTL_OPTIONS =
  /^(compactDisplay|dayPeriod|fractionalSecondDigits|notation|numberingSystem|signDisplay)$/;

const createRestrictions = (names, key, fields) =>
  names
    .split(' ')
    .map(name => ({ [key]: name, ...fields, message: HERMES_MESSAGE }));

const PHONE_RULES = {
  'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
  'no-restricted-globals': [
    'error',
    ...createRestrictions(UNSUPPORTED_GLOBALS, 'name'),
  ],
  'no-restricted-properties': [
    'error',
    ...createRestrictions(UNSUPPORTED_METHODS, 'property'),
    ...Object.entries(UNSUPPORTED_MEMBERS).flatMap(([object, names]) =>
      createRestrictions(names, 'property', { object }),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: `Property[key.name=${UNSUPPORTED_INTL_OPTIONS}]`,
      message: HERMES_MESSAGE,
    },
    { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
    {
      selector: 'Property[key.name="fontWeight"]',
      message: 'Each weight is its own fontFamily: use `fonts`.',
    },
    {
      selector: 'JSXAttribute[name.name="aria-live"]',
      message: 'iOS has no live regions: use useAnnouncement.',
    },
    {
      selector:
        'JSXOpeningElement[name.name=/^(ActivityIndicator|Switch)$/] > JSXAttribute[name.name="aria-label"]',
      message:
        'The native component ignores aria-label: use Spinner or SwitchRow.',
    },
  ],
};

// A directory of src/ imports only from its own layer and from later ones.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'context'],
  ['redux'],
  ['api'],
  ['utils', 'theme', 'i18n'],
];

const restrictImports = directories => ({
  'no-restricted-imports': [
    'error',
    {
      paths: ['@env', 'react-dom', 'react-native-web'],
      patterns: [
        {
          group: ['dev', 'test', 'services', ...directories].map(
            name => `**/${name}`,
          ),
          message: 'See the import direction in docs/architecture.md.',
        },
      ],
    },
  ],
});

const LAYER_OVERRIDES = LAYERS.map((directories, index) => ({
  files: directories.map(name => `src/${name}/**`),
  rules: restrictImports(LAYERS.slice(0, index).flat()),
}));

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
      rules: { ...PHONE_RULES, ...restrictImports([]) },
    },
    ...LAYER_OVERRIDES,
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
