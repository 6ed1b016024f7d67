import { expect, test } from './support';
import { confirmOrder, getOrderCard } from './support/storeOrders';

/** Stalls the sockets of later page loads. Resolves to a function that lets them connect. */
const blockSocket = async page => {
  let unblockSocket;
  const unblocked = new Promise(resolve => {
    unblockSocket = resolve;
  });
  await page.routeWebSocket(/socket\.io/, async socket => {
    await unblocked;
    socket.connectToServer();
  });
  return unblockSocket;
};

test('a paid order appears without a refresh', async ({ api, openApp }) => {
  const store = await api.createStore();
  const listing = await api.createListing(store);
  const page = await openApp(store.operator);
  await expect(page.getByText('All caught up')).toBeVisible();

  const order = await api.createPaidOrder(listing);

  await expect(getOrderCard(page, order)).toBeVisible();
});

test.describe('a buyer cancels while the store’s socket is down', () => {
  const cancelWhileDisconnected = async (api, openApp) => {
    const store = await api.createStore();
    const page = await openApp(store.operator);
    await expect(page.getByText('All caught up')).toBeVisible();
    // With the app closed, the order cannot enter its cache: a visible card proves a fetch.
    await page.goto('about:blank');
    const order = await api.createPaidOrder(await api.createListing(store));
    const unblockSocket = await blockSocket(page);
    await page.goto('/app/');
    await expect(getOrderCard(page, order)).toBeVisible();
    await api.post(order.buyer, `/orders/${order.id}/cancel`);
    return { order, page, unblockSocket };
  };

  test('a stale Confirm shows the current status', async ({ api, openApp }) => {
    const { order, page } = await cancelWhileDisconnected(api, openApp);

    await confirmOrder(page, order);

    await expect(
      page.getByText('This order is now marked as cancelled.'),
    ).toBeVisible();
  });

  test('the list refetches on reconnect', async ({ api, openApp }) => {
    const { page, unblockSocket } = await cancelWhileDisconnected(api, openApp);

    unblockSocket();

    await expect(page.getByText('All caught up')).toBeVisible();
  });
});

test('Confirm all reports an order that was cancelled meanwhile', async ({
  api,
  openApp,
}) => {
  const store = await api.createStore();
  const listing = await api.createListing(store);
  const cancelledOrder = await api.createPaidOrder(listing);
  await api.createPaidOrder(listing);
  await api.createPaidOrder(listing);
  const page = await openApp(store.operator);
  await page.getByRole('button', { name: 'Confirm all' }).click();
  const dialog = page.getByRole('dialog', { name: 'Confirm 3 orders?' });
  await dialog.waitFor();

  await api.post(cancelledOrder.buyer, `/orders/${cancelledOrder.id}/cancel`);
  await dialog.getByRole('button', { name: 'Confirm all' }).click();

  await expect(
    page.getByText(`Order ${cancelledOrder.number}: Cancelled`),
  ).toBeVisible();
  await page.getByRole('button', { name: 'OK' }).click();
  await expect(page.getByRole('tab', { name: 'Confirmed 2' })).toBeVisible();
});

test('Item missing refunds one unit and keeps the status', async ({
  api,
  openApp,
}) => {
  const store = await api.createStore();
  const listing = await api.createListing(store, { priceCents: 499 });
  const order = await api.createConfirmedOrder(listing, { quantity: 2 });
  const page = await openApp(store.operator, {
    link: `store-orders/${order.id}`,
  });

  await page.getByRole('button', { name: /Item missing/ }).click();
  await page.getByRole('button', { name: `Increase ${listing.title}` }).click();
  await page.getByRole('button', { name: 'Refund $4.99' }).click();

  await expect(page.getByText('-$4.99')).toBeVisible();
  expect(await api.get(order.buyer, `/orders/${order.id}`)).toMatchObject({
    status: 'confirmed',
    refunds: [{ amountCents: 499 }],
  });
});
