import { waitFor } from '@testing-library/react-native';

import { useBuyerOrder } from '../../src/hooks/useBuyerOrder';
import { useNearbyListings } from '../../src/hooks/useNearbyListings';
import { useStoreOrders } from '../../src/hooks/useStoreOrders';
import { getPageItems } from '../../src/utils/pages';
import {
  POINT,
  buildBuyerOrder,
  buildListingSummary,
  buildPage,
  buildStoreOrder,
} from '../fakes/fixtures';
import {
  callEndpoint,
  createTestStore,
  fakeApi,
  renderAppHook,
  restartStore,
} from '../helpers';

const listing = buildListingSummary();
const order = buildBuyerOrder();

const restartAfterLoading = async (endpointName, argument, options) => {
  const context = await createTestStore(options);
  await callEndpoint(context.store, endpointName, argument);
  return restartStore(context);
};

const restartWithNearbyList = async () => {
  fakeApi.on('GET /listings', buildPage([listing]));
  const context = await restartAfterLoading('getNearbyListings', {
    ...POINT,
    radiusKm: 3,
  });
  fakeApi.on('GET /listings', new Promise(() => {}));
  return context;
};

test('a cold start shows the last Home list before any response', async () => {
  const context = await restartWithNearbyList();

  const { result } = await renderAppHook(() => useNearbyListings(), {
    context,
  });

  expect(getPageItems(result.current.data)).toEqual([listing]);
});

test('a filtered list does not show the cached unfiltered one', async () => {
  const context = await restartWithNearbyList();

  const { result } = await renderAppHook(
    () => useNearbyListings({ category: 'drinks' }),
    { context },
  );

  expect(result.current.data).toBeUndefined();
});

test('a pickup code from the order list is readable offline after a restart', async () => {
  fakeApi.on('GET /orders', buildPage([order]));
  const context = await restartAfterLoading('getOrders', 'active');
  fakeApi.disconnect('GET /orders/{id}');

  const { result } = await renderAppHook(() => useBuyerOrder(order.id), {
    context,
  });

  await waitFor(() => expect(result.current.isError).toBe(true));
  expect(result.current.data.pickupCode).toBe(order.pickupCode);
});

test('store orders are readable offline after a restart', async () => {
  const storeOrder = buildStoreOrder();
  fakeApi.on('GET /stores/{id}/orders', buildPage([storeOrder]));
  const context = await restartAfterLoading(
    'getStoreOrders',
    { storeId: storeOrder.store.id, group: 'new' },
    { mode: 'operator' },
  );
  fakeApi.disconnect('GET /stores/{id}/orders');

  const { result } = await renderAppHook(() => useStoreOrders('new'), {
    context,
  });

  expect(getPageItems(result.current.data)).toEqual([storeOrder]);
});
