const nativePluralRules = Intl.PluralRules;

afterEach(() => {
  Intl.PluralRules = nativePluralRules;
});

test('loading i18n provides Intl.PluralRules on an engine that lacks it', () => {
  delete Intl.PluralRules;

  require('../../src/i18n');

  expect(new Intl.PluralRules('es').select(1)).toBe('one');
});
