import {
  listingAdded,
  quantityChanged,
  selectCartLines,
} from '../../src/redux/cartSlice';
import { startCheckout, syncCheckout } from '../../src/redux/checkoutThunks';
import { fakeApi } from '../fakes/api';
import {
  buildBuyerOrder,
  buildCheckout,
  buildListing,
} from '../fakes/fixtures';
import { createTestStore, restartStore } from '../helpers/store';

const listing = buildListing();
const checkout = buildCheckout();
const declinedOrder = buildBuyerOrder({
  status: 'cancelled',
  cancelReason: 'paymentFailed',
});
const changeCart = quantityChanged({ listingId: listing.id, quantity: 1 });

const createCart = () =>
  createTestStore({ actions: [listingAdded({ listing, quantity: 2 })] });

const createPendingCheckout = async syncedOrder => {
  const context = await createCart();
  await context.store.dispatch(startCheckout());
  fakeApi.on('POST /orders/{id}/sync-payment', syncedOrder);
  return context;
};

const getSentKeys = () =>
  fakeApi
    .getRequests('POST /orders')
    .map(request => request.headers['Idempotency-Key']);

beforeEach(() => {
  fakeApi.on('POST /orders', checkout);
  fakeApi.on(
    'POST /orders/{id}/cancel',
    buildBuyerOrder({ status: 'cancelled', cancelReason: 'buyer' }),
  );
});

test('the order request holds the cart and its total', async () => {
  await createPendingCheckout();

  expect(fakeApi.getRequests('POST /orders')[0].body).toEqual({
    items: [{ listingId: listing.id, quantity: 2 }],
    expectedTotalCents: 998,
  });
});

test('the key is stored before the request is sent', async () => {
  const { store, services } = await createCart();
  let storedState;
  fakeApi.on('POST /orders', () => {
    storedState = services.storage.items.get('persist:root');
    return checkout;
  });

  await store.dispatch(startCheckout());

  expect(storedState).toContain(getSentKeys()[0]);
});

test('a lost response is retried with the same key after a restart', async () => {
  const context = await createCart();
  fakeApi.timeOut('POST /orders');
  await context.store.dispatch(startCheckout()).catch(() => {});
  fakeApi.on('POST /orders', checkout);

  const { store } = await restartStore(context);
  await store.dispatch(startCheckout());

  const [firstKey] = getSentKeys();
  expect(getSentKeys()).toEqual([firstKey, firstKey]);
});

test('the client secret never enters the store', async () => {
  const { store } = await createPendingCheckout();

  expect(JSON.stringify(store.getState())).not.toContain(
    checkout.payment.clientSecret,
  );
});

test('a paid order empties the cart', async () => {
  const { store } = await createPendingCheckout(buildBuyerOrder());

  await store.dispatch(syncCheckout());

  expect(selectCartLines(store.getState())).toEqual([]);
});

test('a decline keeps the cart', async () => {
  const { store } = await createPendingCheckout(declinedOrder);

  await store.dispatch(syncCheckout());

  expect(selectCartLines(store.getState())).toHaveLength(1);
});

test('another attempt after a decline uses a new key', async () => {
  const { store } = await createPendingCheckout(declinedOrder);

  await store.dispatch(startCheckout());

  expect(new Set(getSentKeys()).size).toBe(2);
});

test('a changed cart cancels the unpaid earlier order', async () => {
  const { store } = await createPendingCheckout(checkout.order);
  store.dispatch(changeCart);

  await store.dispatch(startCheckout());

  expect(fakeApi.getRequests('POST /orders/{id}/cancel')).toHaveLength(1);
});

test('a changed cart returns the earlier order if it was paid', async () => {
  const paidOrder = buildBuyerOrder();
  const { store } = await createPendingCheckout(paidOrder);
  store.dispatch(changeCart);

  expect(await store.dispatch(startCheckout())).toEqual({
    order: paidOrder,
    payment: null,
  });
});

test('no second order is created while the first cannot be synced', async () => {
  const { store } = await createPendingCheckout();
  fakeApi.disconnect('POST /orders/{id}/sync-payment');
  store.dispatch(changeCart);

  await expect(store.dispatch(startCheckout())).rejects.toMatchObject({
    code: 'networkError',
  });
  expect(getSentKeys()).toHaveLength(1);
});

test('cartChanged updates the line to the current values', async () => {
  const { store } = await createCart();
  const item = {
    listingId: listing.id,
    priceCents: 599,
    quantityLeft: 1,
    isAvailable: true,
  };
  fakeApi.fail('POST /orders', 409, {
    code: 'cartChanged',
    details: { totalCents: 1198, items: [item] },
  });

  await store.dispatch(startCheckout()).catch(() => {});

  expect(selectCartLines(store.getState())).toMatchObject([item]);
});
