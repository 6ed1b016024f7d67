import fs from 'fs';
import path from 'path';
import {
  getSupportedLanguage,
  resources,
  SUPPORTED_LANGUAGES,
} from '../../src/i18n';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const NAMESPACES = Object.keys(resources.en);
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const TRANSLATE_CALL = /\bt\(\s*['`]([\w.:]+)(['`]|\$\{)/g;
const NAMESPACED_LITERAL = new RegExp(
  `['\`]((?:${NAMESPACES.join('|')}):[\\w.]+)(['\`]|\\$\\{)`,
  'g',
);

const flattenMessages = (messages, prefix) =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );

const getMessages = language =>
  Object.entries(resources[language]).flatMap(([namespace, messages]) =>
    flattenMessages(messages, `${namespace}:`),
  );

const getKeys = language =>
  getMessages(language)
    .map(([key]) => key)
    .sort();

const getPlaceholders = language =>
  getMessages(language).flatMap(([key, text]) =>
    (text.match(/{{\w+/g) ?? []).map(name => `${key} ${name}`),
  );

const definedKeys = getKeys('en').map(key => key.replace(PLURAL_SUFFIX, ''));

/** Of a template literal, only the text before the first expression is checked. */
const findUndefinedKeys = fileName => {
  const source = fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
  const declaredNamespaces = [
    ...source.matchAll(/useTranslation\(\[?(?:'(\w+)')?/g),
  ].map(([, namespace = 'common']) => namespace);
  // A file that receives `t` as an argument may use any namespace.
  const namespaces =
    declaredNamespaces.length > 0 ? declaredNamespaces : NAMESPACES;

  return [
    ...source.matchAll(TRANSLATE_CALL),
    ...source.matchAll(NAMESPACED_LITERAL),
  ]
    .filter(([, key, terminator]) => {
      const candidates = key.includes(':')
        ? [key]
        : namespaces.map(namespace => `${namespace}:${key}`);
      return !candidates.some(candidate =>
        terminator === '${'
          ? definedKeys.some(definedKey => definedKey.startsWith(candidate))
          : definedKeys.includes(candidate),
      );
    })
    .map(([, key]) => `${fileName}: ${key}`);
};

describe.each(SUPPORTED_LANGUAGES.filter(language => language !== 'en'))(
  '%s',
  language => {
    test('defines the same keys as English', () => {
      expect(getKeys(language)).toEqual(getKeys('en'));
    });

    test('uses the same placeholders as English', () => {
      expect(getPlaceholders(language).sort()).toEqual(
        getPlaceholders('en').sort(),
      );
    });
  },
);

test.each(SUPPORTED_LANGUAGES)(
  'every %s locale file is registered',
  language => {
    const namespaces = fs
      .readdirSync(path.join(SOURCE_DIRECTORY, 'i18n/locales', language))
      .filter(fileName => fileName.endsWith('.json'))
      .map(fileName => path.basename(fileName, '.json'));

    expect(Object.keys(resources[language]).sort()).toEqual(namespaces.sort());
  },
);

test('every key used in src is defined', () => {
  const fileNames = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => fileName.endsWith('.js'));

  expect(fileNames.flatMap(findUndefinedKeys)).toEqual([]);
});

test.each([
  ['es-MX', 'es'],
  ['en-GB', 'en'],
  ['de-DE', 'en'],
])('locale %s selects language %s', (locale, expected) => {
  expect(getSupportedLanguage(locale)).toBe(expected);
});
