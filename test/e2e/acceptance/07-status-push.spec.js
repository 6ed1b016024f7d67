import { expect, test } from '../support';
import { getTimelineStep } from '../support/checkout';
import { getPushTitles, waitForPushConnection } from '../support/push';
import { confirmOrder, markOrderReady } from '../support/storeOrders';

const EXPECTED_TITLES = [
  'Your order is confirmed',
  'Your order is ready for pickup',
];

test('Status push', async ({ api, openApp }) => {
  const store = await api.createStore();
  const order = await api.createPaidOrder(await api.createListing(store));
  const buyerPage = await openApp(order.buyer, {
    permissions: ['notifications'],
  });
  await waitForPushConnection(buyerPage);
  await buyerPage.getByRole('tab', { name: /^Orders/ }).click();
  await buyerPage.getByRole('button', { name: new RegExp(store.name) }).click();
  const operatorPage = await openApp(store.operator);

  await confirmOrder(operatorPage, order);
  await expect(getTimelineStep(buyerPage, 'Confirmed')).toBeVisible();
  await markOrderReady(operatorPage, order);
  await expect(getTimelineStep(buyerPage, 'Ready')).toBeVisible();
  await expect.poll(() => getPushTitles(buyerPage)).toEqual(EXPECTED_TITLES);

  // A later event on the same socket shows that no third message was in flight.
  await api.post(store.operator, `/stores/${store.id}/verify-pickup`, {
    code: order.pickupCode,
  });
  await expect(getTimelineStep(buyerPage, 'Collected')).toBeVisible();
  expect(await getPushTitles(buyerPage)).toEqual(EXPECTED_TITLES);
});
