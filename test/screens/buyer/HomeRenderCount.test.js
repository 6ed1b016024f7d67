import { act, screen } from '@testing-library/react-native';
import { api } from '../../../src/api';
import Price from '../../../src/components/Price';
import { listingAdded } from '../../../src/redux/cartSlice';
import {
  buildId,
  buildListing,
  buildListingSummary,
  buildPage,
} from '../../fakes/fixtures';
import { getLatestSocket } from '../../fakes/socket';
import { fakeApi, renderApp } from '../../helpers';

// Each card renders one Price, and each listing has a distinct price.
jest.mock('../../../src/components/Price', () => jest.fn(() => null));

const LISTINGS = Array.from({ length: 500 }, (_, index) =>
  buildListingSummary({
    id: buildId(1000 + index),
    title: `Offer ${index}`,
    priceCents: 100 + index,
  }),
);

let store;
let mountedPrices;

const getRenderedPrices = () =>
  Price.mock.calls.map(([props]) => props.priceCents);

// FlatList mounts further cards in batches, which are not re-renders.
const getRerenderedPrices = () =>
  getRenderedPrices().filter(price => mountedPrices.includes(price));

beforeEach(async () => {
  Price.mockClear();
  fakeApi.on('GET /listings', buildPage(LISTINGS));
  ({ store } = await renderApp());
  await screen.findByText('Offer 0');
  mountedPrices = getRenderedPrices();
  Price.mockClear();
});

test('mounts only the first cards of 500', () => {
  expect(mountedPrices.length).toBeLessThan(50);
});

test('a cart change re-renders no card', async () => {
  act(() => {
    store.dispatch(listingAdded({ listing: buildListing(), quantity: 2 }));
  });

  await screen.findByLabelText('Cart, 2 items');
  expect(getRerenderedPrices()).toEqual([]);
});

test.each([
  [
    'order:update',
    { orderId: buildId(1), storeId: buildId(200), status: 'ready' },
  ],
  ['store:update', { storeId: buildId(200) }],
  ['connect', undefined],
])('the socket event %s re-renders no card', async (event, payload) => {
  await act(async () => getLatestSocket().emitFromServer(event, payload));

  expect(getRerenderedPrices()).toEqual([]);
});

test('a refetch re-renders only the card that changed', async () => {
  const [, changedListing, ...unchangedListings] = LISTINGS;
  fakeApi.on(
    'GET /listings',
    buildPage([{ ...changedListing, quantityLeft: 1 }, ...unchangedListings]),
  );

  act(() => {
    store.dispatch(api.util.invalidateTags(['OfferList']));
  });

  await screen.findByText('1 left');
  expect(getRerenderedPrices()).toEqual([changedListing.priceCents]);
});
