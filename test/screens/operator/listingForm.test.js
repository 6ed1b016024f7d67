import { createListingSchema } from '../../../src/screens/operator/forms/listingSchema';
import {
  createEditValues,
  createEmptyValues,
  toListingBody,
} from '../../../src/screens/operator/forms/listingValues';
import { createValidator } from '../../../src/utils/forms';
import { formatPriceInput } from '../../../src/utils/money';
import { buildListing, buildOwnStore } from '../../fakes/fixtures';

const store = buildOwnStore({ currency: 'EUR', timeZone: 'Europe/Berlin' });

const buildValues = overrides => ({
  ...createEmptyValues(store),
  title: 'Rye loaf',
  originalPrice: '10',
  price: '4',
  ...overrides,
});

const validate = (values, options = { status: 'active' }) =>
  createValidator(createListingSchema({ store, ...options }))(values);

const validateEdit = (listing, overrides) => {
  const values = createEditValues(listing, store, (cents, currency) =>
    formatPriceInput(cents, currency, 'en-US'),
  );
  return validate({ ...values, ...overrides }, { listing });
};

const buildStartedListing = overrides =>
  buildListing({
    pickupStart: '2027-03-27T10:30:00Z',
    pickupEnd: '2027-03-27T13:00:00Z',
    availableUntil: '2027-03-27T13:00:00Z',
    ...overrides,
  });

// 12:00 in Berlin, on the day before daylight saving time starts.
beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-27T11:00Z') }));
afterEach(() => jest.useRealTimers());

test('the prefilled window is valid', () => {
  expect(validate(buildValues())).toEqual({});
});

test.each([
  ['2,4', 240],
  ['4.35', 435],
  [' €3 ', 300],
])('the price %p is sent as %i', (price, priceCents) => {
  expect(toListingBody(buildValues({ price }), store)).toMatchObject({
    priceCents,
  });
});

test('an overnight window ends on the next day', () => {
  const values = buildValues({
    pickupStartTime: '23:30',
    pickupEndTime: '00:30',
  });

  expect(toListingBody(values, store)).toMatchObject({
    pickupStart: '2027-03-27T22:30:00.000Z',
    pickupEnd: '2027-03-27T23:30:00.000Z',
  });
});

test('a window follows daylight saving time', () => {
  const values = buildValues({
    pickupDate: '2027-03-28',
    pickupStartTime: '18:00',
  });

  expect(toListingBody(values, store).pickupStart).toBe(
    '2027-03-28T16:00:00.000Z',
  );
});

test.each([
  ['notProvided', { allergens: null, mayContainAllergens: [] }],
  ['none', { allergens: [], mayContainAllergens: [] }],
  ['listed', { allergens: ['milk'], mayContainAllergens: ['nuts'] }],
])('the allergen declaration %s sets both lists', (declaration, expected) => {
  const values = buildValues({
    allergenDeclaration: declaration,
    allergens: ['milk'],
    mayContainAllergens: ['nuts'],
  });

  expect(toListingBody(values, store)).toMatchObject(expected);
});

test.each([
  [{ title: ' a ' }, { title: 'minLength|3' }],
  [{ price: '1.234' }, { price: 'tooManyDecimals' }],
  [{ price: '10' }, { price: 'priceNotBelowOriginal' }],
  [{ originalPrice: '' }, { originalPrice: 'required' }],
  [{ quantity: '0' }, { quantity: 'storeListings:errors.quantity' }],
  [{ quantity: '1000' }, { quantity: 'storeListings:errors.quantity' }],
  [{ quantity: '1.5' }, { quantity: 'storeListings:errors.quantity' }],
  [{ pickupStartTime: '12:14' }, { pickupStartTime: 'pickupTooSoon' }],
  [{ pickupEndTime: '17:30' }, { pickupEndTime: 'pickupEndNotAfterStart' }],
  [{ photoUrls: [null] }, { photoUrls: 'storeListings:errors.photoPending' }],
  [
    { allergenDeclaration: 'listed' },
    { allergens: 'storeListings:errors.allergens' },
  ],
  [{ expiryType: 'useBy' }, { expiryDate: 'required' }],
  [
    { expiryType: 'useBy', expiryDate: '2027-03-26' },
    { expiryDate: 'pickupAfterUseBy' },
  ],
  [
    {
      hasEarlyCutoff: true,
      availableUntilDate: '2027-03-27',
      availableUntilTime: '19:00',
    },
    { availableUntilTime: 'availableAfterPickupEnd' },
  ],
])('%j is refused with %j', (overrides, expectedErrors) => {
  expect(validate(buildValues(overrides))).toEqual(expectedErrors);
});

test('pickup may end after a best-before date', () => {
  const values = buildValues({
    expiryType: 'bestBefore',
    expiryDate: '2027-03-26',
  });

  expect(validate(values)).toEqual({});
});

test('a draft may start in under 15 minutes', () => {
  const values = buildValues({ pickupStartTime: '12:05' });

  expect(validate(values, { status: 'draft' })).toEqual({});
});

test('a live listing stays editable after pickup starts', () => {
  expect(validateEdit(buildStartedListing())).toEqual({});
});

test('a changed start of a live listing needs the lead time', () => {
  expect(
    validateEdit(buildStartedListing(), { pickupStartTime: '12:05' }),
  ).toEqual({ pickupStartTime: 'pickupTooSoon' });
});

test('the quantity cannot go below the quantity sold', () => {
  const listing = buildStartedListing({ quantityTotal: 5, quantityLeft: 1 });

  expect(validateEdit(listing, { quantity: '3' })).toEqual({
    quantity: 'belowQuantitySold',
  });
});
