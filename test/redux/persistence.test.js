import { listingAdded, selectCartLines } from '../../src/redux/cartSlice';
import { selectInstallationId } from '../../src/redux/deviceSlice';
import { MAX_CACHED_ITEMS } from '../../src/redux/offlineCacheSlice';
import { selectIsSignedIn } from '../../src/redux/sessionSlice';
import { fakeApi } from '../fakes/api';
import {
  buildBuyerOrder,
  buildId,
  buildListing,
  buildPage,
} from '../fakes/fixtures';
import {
  callEndpoint,
  createSeededServices,
  createTestStore,
  restartStore,
  startStore,
} from '../helpers/store';

const replaceSlice = (name, value) => stored =>
  JSON.stringify({ ...JSON.parse(stored), [name]: JSON.stringify(value) });

test.each([
  ['session', selectIsSignedIn],
  ['cart', selectCartLines],
  ['installation id', selectInstallationId],
])('the %s survives a restart', async (_name, selectValue) => {
  const context = await createTestStore({
    actions: [listingAdded({ listing: buildListing(), quantity: 1 })],
  });

  const { store } = await restartStore(context);

  expect(selectValue(store.getState())).toEqual(
    selectValue(context.store.getState()),
  );
});

test.each([
  ['truncated JSON', stored => stored.slice(0, 40)],
  ['a malformed cart', replaceSlice('cart', { lines: 3 })],
  [
    'a malformed token',
    replaceSlice('session', { token: 'x', user: { id: 'x' } }),
  ],
  ['an unknown version', replaceSlice('_persist', { version: 'x' })],
])('%s leads to a clean start', async (_name, corrupt) => {
  const services = await createSeededServices();
  const { items } = services.storage;
  items.set('persist:root', corrupt(items.get('persist:root')));

  const { store } = await startStore(services);

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('the offline cache is bounded', async () => {
  const { store } = await createTestStore();
  const orders = Array.from({ length: MAX_CACHED_ITEMS + 1 }, (_item, index) =>
    buildBuyerOrder({ id: buildId(index) }),
  );
  fakeApi.on('GET /orders', buildPage(orders));

  await callEndpoint(store, 'getOrders', 'past');

  expect(store.getState().offlineCache.buyerOrders).toHaveLength(
    MAX_CACHED_ITEMS,
  );
});
