import { expect, test } from './support';
import { waitForPushConnection } from './support/push';
import { confirmOrder, markOrderReady } from './support/storeOrders';

test('status emails arrive when push is denied', async ({
  api,
  inbox,
  openApp,
}) => {
  const store = await api.createStore();
  const order = await api.createPaidOrder(await api.createListing(store));
  await openApp(order.buyer, { permissions: [] });
  const operatorPage = await openApp(store.operator);
  const getStatusSubjects = async () =>
    (await inbox.getEmails(order.buyer.email))
      .map(({ subject }) => subject)
      .filter(subject => !subject.includes('receipt'))
      .sort();

  await confirmOrder(operatorPage, order);
  await markOrderReady(operatorPage, order);

  await expect
    .poll(getStatusSubjects)
    .toEqual(['Your order is confirmed', 'Your order is ready for pickup']);
});

test('tapping a notification opens the order', async ({ api, openApp }) => {
  const store = await api.createStore();
  const listing = await api.createListing(store);
  const page = await openApp(store.operator, {
    permissions: ['notifications'],
  });
  await waitForPushConnection(page);
  const { number } = await api.createPaidOrder(listing);

  await page
    .getByRole('log', { name: 'Notifications' })
    .getByRole('button', { name: `New order #${number}` })
    .click();

  await expect(
    page.getByRole('heading', { name: `Order ${number}` }),
  ).toBeVisible();
});
