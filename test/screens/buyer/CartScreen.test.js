import { act, fireEvent, screen } from '@testing-library/react-native';

import { listingAdded, selectCartLines } from '../../../src/redux/cartSlice';
import CartScreen from '../../../src/screens/buyer/CartScreen';
import {
  buildInstant,
  buildListing,
  buildStore,
  buildUser,
} from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';

const LISTING_ROUTE = 'GET /listings/{id}';

/** Renders a cart of 2 units, whose listing has since had `changes`. */
const renderCart = (changes, options) => {
  fakeApi.onDefault(LISTING_ROUTE, buildListing(changes));
  return renderScreen(CartScreen, {
    actions: [listingAdded({ listing: buildListing(), quantity: 2 })],
    ...options,
  });
};

const getButton = name => screen.getByRole('button', { name });

test('an empty cart leads to the offers', async () => {
  const { navigationRef } = await renderScreen(CartScreen);

  fireEvent.press(getButton('Find offers nearby'));

  expect(navigationRef.getCurrentRoute().params).toEqual({ screen: 'Home' });
});

test('the stepper changes the amounts', async () => {
  await renderCart();

  fireEvent.press(getButton('Increase Morning pastry box'));

  expect(screen.getAllByText('$14.97')).toHaveLength(2);
});

test('a line can be removed', async () => {
  const { store } = await renderCart();

  fireEvent.press(getButton('Remove Morning pastry box'));

  expect(selectCartLines(store.getState())).toEqual([]);
});

test('a changed price is shown with the previous one', async () => {
  await renderCart({ priceCents: 550 });

  expect(
    await screen.findByText('The price changed from $4.99 to $5.50.'),
  ).toBeOnTheScreen();
});

test.each([
  ['short stock', { quantityLeft: 1 }, 'Only 1 left.'],
  ['no stock', { quantityLeft: 0, status: 'soldOut' }, /has sold out/],
  ['a paused offer', { status: 'paused' }, /no longer available/],
  ['an ended offer', { availableUntil: buildInstant(-1) }, /no longer avail/],
  [
    'a suspended store',
    { store: buildStore({ status: 'suspended' }) },
    /no longer available/,
  ],
  ['a total below the minimum', { priceCents: 20 }, /start at \$0\.50/],
])('%s blocks checkout with its reason', async (_cause, changes, reason) => {
  await renderCart(changes);

  await screen.findByText(reason);

  expect(getButton('Checkout')).toBeDisabled();
});

test('a deleted listing is marked as unavailable', async () => {
  fakeApi.fail(LISTING_ROUTE, 404, { code: 'notFound' });

  await renderCart();

  expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
});

test('reducing a line to the stock enables checkout', async () => {
  await renderCart({ quantityLeft: 1 });

  fireEvent.press(await screen.findByText('Change to 1'));

  expect(getButton('Checkout')).toBeEnabled();
});

test('a line that fails the allergen filter has a warning', async () => {
  await renderCart(
    { allergens: ['milk'] },
    { user: buildUser({ excludedAllergens: ['milk'] }) },
  );

  expect(await screen.findByText(/milk/i)).toBeOnTheScreen();
});

test('checkout is disabled offline', async () => {
  const { services } = await renderCart();

  await act(async () => services.network.emitConnectivity(false));

  expect(getButton('Checkout')).toBeDisabled();
});
