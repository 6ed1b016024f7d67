import {
  cardSchema,
  formatCardNumber,
  formatExpiry,
} from '../../src/utils/cardDetails';
import { createValidator } from '../../src/utils/forms';

const CARD = { number: '4242 4242 4242 4242', expiry: '08 / 29', cvc: '123' };

const validateCard = changes =>
  createValidator(cardSchema)({ ...CARD, ...changes });

const typeExpiry = keys =>
  [...keys].reduce((text, key) => formatExpiry(text + key), '');

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 2, 31, 23, 59) }));
afterAll(() => jest.useRealTimers());

test.each([
  ['4242424242424242', '4242 4242 4242 4242'],
  [' 4242-4242-4242-4242\n', '4242 4242 4242 4242'],
  ['４２４２４２', '4242 42'],
  ['378282246310005', '3782 822463 10005'],
  ['4242 ', '4242'],
  ['', ''],
])('card number %j is formatted as %j', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

describe.each([
  ['pasted', formatExpiry],
  ['typed', typeExpiry],
])('%s expiry', (_inputMethod, enterExpiry) => {
  test.each([
    ['0829', '08 / 29'],
    ['829', '08 / 29'],
    ['8/29', '08 / 29'],
    ['1/29', '01 / 29'],
    ['1229', '12 / 29'],
    ['131', '01 / 31'],
    ['08-2029', '08 / 2029'],
    ['082029', '08 / 2029'],
    [' 08 / 29 ', '08 / 29'],
  ])('%j is formatted as %j', (text, expected) => {
    expect(enterExpiry(text)).toBe(expected);
  });
});

test('an autofilled expiry may start with the year', () => {
  expect(formatExpiry('2029-08')).toBe('08 / 2029');
});

test('deleting the year deletes the separator', () => {
  expect(formatExpiry('08 / ')).toBe('08');
});

test.each(['08 / 29', '08 / 2029'])('expiry %j is parsed', expiry => {
  expect(cardSchema.parse({ ...CARD, expiry }).expiry).toEqual({
    month: 8,
    year: 2029,
  });
});

test('a card is valid until its expiry month ends', () => {
  expect(validateCard({ expiry: '03 / 27' })).toEqual({});
});

test.each([
  ['number', '4242 4242', 'numberIncomplete'],
  ['number', '4242 4242 4242 4241', 'numberInvalid'],
  ['expiry', '13 / 29', 'expiryInvalid'],
  ['expiry', '12 / 9', 'expiryInvalid'],
  ['expiry', '08 / 99', 'expiryInvalid'],
  ['expiry', '02 / 27', 'expiryPassed'],
  ['cvc', '12', 'cvcInvalid'],
])('%s %j is refused with %s', (field, value, code) => {
  expect(validateCard({ [field]: value })).toEqual({
    [field]: `checkout:card.errors.${code}`,
  });
});

test.each(['number', 'expiry', 'cvc'])('%s is required', field => {
  expect(validateCard({ [field]: '' })).toEqual({ [field]: 'required' });
});
