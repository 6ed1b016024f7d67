import { fireEvent, screen } from '@testing-library/react-native';
import {
  MAX_CART_LINES,
  listingAdded,
  selectCartLines,
} from '../../../src/redux/cartSlice';
import ListingDetailScreen from '../../../src/screens/buyer/ListingDetailScreen';
import {
  POINT,
  buildId,
  buildInstant,
  buildListing,
  buildListingSummary,
  buildPage,
  buildStore,
  buildUser,
} from '../../fakes/fixtures';
import {
  callEndpoint,
  createTestStore,
  fakeApi,
  renderScreen,
} from '../../helpers';
import { pressButton } from '../../helpers/interactions';

const LISTING = buildListing();
const params = { listingId: LISTING.id };

const renderListing = async (overrides, options) => {
  fakeApi.on('GET /listings/{id}', { ...LISTING, ...overrides });
  const context = await renderScreen(ListingDetailScreen, {
    params,
    ...options,
  });
  await screen.findByText(LISTING.title);
  return context;
};

const buildCartAction = (overrides, quantity = 1) =>
  listingAdded({ listing: buildListing(overrides), quantity });

const getCartListingIds = store =>
  selectCartLines(store.getState()).map(line => line.listingId);

test.each([
  [{ allergens: ['gluten', 'milk'] }, 'Contains gluten, milk'],
  [{ mayContainAllergens: ['nuts'] }, 'May contain tree nuts'],
  [{ allergens: [] }, 'No allergens in the ingredients'],
  [{ allergens: null }, 'Allergens not provided'],
  [{ dietTags: ['vegan'] }, 'Vegan'],
  [{ expiryDate: '2030-01-12', expiryType: 'useBy' }, 'Use by Sat, Jan 12'],
])('labels %j as "%s"', async (overrides, expectedText) => {
  await renderListing(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [['milk'], /may contain milk, which you avoid/],
  [null, /can’t check this against your filter/],
])('warns that allergens %j fail the saved filter', async (allergens, text) => {
  const user = buildUser({ excludedAllergens: ['milk'] });

  await renderListing({ allergens }, { user });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('has a page for each photo', async () => {
  await renderListing({
    photoUrls: ['https://api.test/a.jpg', 'https://api.test/b.jpg'],
  });

  expect(screen.getAllByLabelText(/photo \d of 2$/)).toHaveLength(2);
});

test('the store name opens the store page', async () => {
  const { navigationRef } = await renderListing();

  fireEvent.press(screen.getByRole('link', { name: /Fog & Flour/ }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Store',
    params: { storeId: LISTING.store.id },
  });
});

test.each([
  ['Sold out', { status: 'soldOut', quantityLeft: 0 }],
  ['Ended', { status: 'expired' }],
  ['Ended', { availableUntil: buildInstant(-1) }],
  ['Not available', { status: 'paused' }],
  ['Not available', { store: buildStore({ status: 'suspended' }) }],
])('shows "%s" in place of the cart button (%#)', async (tag, overrides) => {
  await renderListing(overrides);

  expect(screen.getByText(tag)).toBeOnTheScreen();
  expect(screen.queryByText(/^Add to cart/)).toBeNull();
});

test('says that a deleted offer is gone', async () => {
  fakeApi.fail('GET /listings/{id}', 404, { code: 'notFound' });

  await renderScreen(ListingDetailScreen, { params });

  expect(await screen.findByText('This offer is gone')).toBeOnTheScreen();
});

describe('quantity', () => {
  test('stops at the quantity left', async () => {
    await renderListing({ quantityLeft: 2 });

    await pressButton('Increase quantity');

    expect(screen.getByLabelText('Increase quantity')).toBeDisabled();
  });

  test('starts at the quantity already in the cart', async () => {
    await renderListing({}, { actions: [buildCartAction({}, 3)] });

    expect(screen.getByText('Update cart · $14.97')).toBeOnTheScreen();
  });

  test('is added to the cart', async () => {
    const { store } = await renderListing();

    await pressButton('Increase quantity');
    await pressButton('Add to cart · $9.98');

    expect(selectCartLines(store.getState())).toMatchObject([{ quantity: 2 }]);
  });
});

describe.each([
  ['another store', { store: buildStore({ id: buildId(2) }) }, /one store/],
  [
    'a disjoint pickup window',
    { pickupStart: buildInstant(300), pickupEnd: buildInstant(360) },
    /doesn’t overlap/,
  ],
])('with a cart from %s', (_description, overrides, expectedReason) => {
  let store;

  beforeEach(async () => {
    const actions = [buildCartAction({ id: buildId(1), ...overrides })];
    ({ store } = await renderListing({}, { actions }));
    await pressButton(/^Add to cart/);
  });

  test('the prompt gives the reason', () => {
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  test('confirming replaces the cart', async () => {
    await pressButton('Replace cart');

    expect(getCartListingIds(store)).toEqual([LISTING.id]);
  });

  test('declining keeps the cart', async () => {
    await pressButton('Keep my cart');

    expect(getCartListingIds(store)).toEqual([buildId(1)]);
  });
});

test('names the limit of a full cart', async () => {
  const actions = Array.from({ length: MAX_CART_LINES }, (_, index) =>
    buildCartAction({ id: buildId(index) }),
  );
  await renderListing({}, { actions });

  await pressButton(/^Add to cart/);

  expect(screen.getByText(/up to 50 different offers/)).toBeOnTheScreen();
});

test('shows the cached summary when the listing is unreachable', async () => {
  const context = await createTestStore();
  fakeApi.on('GET /listings', buildPage([buildListingSummary()]));
  await callEndpoint(context.store, 'getNearbyListings', {
    ...POINT,
    radiusKm: 3,
  });
  fakeApi.disconnect('GET /listings/{id}');

  await renderScreen(ListingDetailScreen, { params, context });

  expect(await screen.findByText(LISTING.title)).toBeOnTheScreen();
});
