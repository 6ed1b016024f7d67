import {
  formatMoney,
  formatPriceInput,
  getCurrencySymbol,
  getNetCents,
  getPercentSaved,
  parsePrice,
} from '../../src/utils/money';

test.each([
  ['2,4', 'EUR', 240],
  ['4.35', 'EUR', 435],
  [' €3 ', 'EUR', 300],
  ['3,50 eur', 'EUR', 350],
  ['.5', 'USD', 50],
  ['$4.', 'USD', 400],
  ['1,234.50', 'USD', 123450],
  ['1.234,50', 'EUR', 123450],
  ['1 234,50', 'EUR', 123450],
  ['1000', 'CLP', 1000],
  ['1.234', 'KWD', 1234],
])('parsePrice reads "%s" in %s as %i', (text, currency, cents) => {
  expect(parsePrice(text, currency)).toEqual({ cents });
});

test.each([
  [' ', 'EUR', 'required'],
  ['1.234', 'EUR', 'tooManyDecimals'],
  ['1.000', 'CLP', 'noDecimals'],
  ['-3', 'EUR', 'invalidPrice'],
  ['1e3', 'EUR', 'invalidPrice'],
  ['4 50', 'EUR', 'invalidPrice'],
  ['1.234.50', 'EUR', 'invalidPrice'],
  ['.', 'EUR', 'invalidPrice'],
  ['0,00', 'EUR', 'priceNotPositive'],
  ['1000000', 'EUR', 'priceTooHigh'],
])('parsePrice rejects "%s" in %s with %s', (text, currency, error) => {
  expect(parsePrice(text, currency)).toEqual({ error });
});

test.each([
  [499, 'USD', 'en-US', '$4.99'],
  [240, 'EUR', 'es-ES', '2,40\u00A0€'],
  [1000, 'CLP', 'es-CL', '$1.000'],
  [1234, 'KWD', 'en-US', 'KWD\u00A01.234'],
])(
  'formatMoney shows %i %s in %s as %s',
  (cents, currency, locale, expected) => {
    expect(formatMoney(cents, currency, locale)).toBe(expected);
  },
);

test.each(['en-US', 'de-DE', 'ar-EG'])(
  'parsePrice reads back formatPriceInput in %s',
  locale => {
    expect(parsePrice(formatPriceInput(123450, 'EUR', locale), 'EUR')).toEqual({
      cents: 123450,
    });
  },
);

test.each([
  ['USD', 'en-US', '$'],
  ['EUR', 'es-ES', '€'],
  ['JPY', 'en-US', '¥'],
])('the symbol of %s in %s is %s', (currency, locale, expected) => {
  expect(getCurrencySymbol(currency, locale)).toBe(expected);
});

test.each([
  [1500, 499, 67],
  [200, 171, 15],
  [200, 199, 1],
])(
  'a reduction from %i to %i saves %i percent',
  (original, price, expected) => {
    expect(getPercentSaved(original, price)).toBe(expected);
  },
);

test.each([
  [499, 10, 449],
  [495, 10, 445],
  [1500, 4.1, 1438],
])('%i less a fee of %d percent nets %i', (cents, feePercent, expected) => {
  expect(getNetCents(cents, feePercent)).toBe(expected);
});
