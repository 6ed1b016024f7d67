import { blockApi, expect, test as baseTest } from './support';
import { getPickupCode } from './support/checkout';

const test = baseTest.extend({
  openOrder: ({ openApp }, provide) =>
    provide((order, options) =>
      openApp(order.buyer, { link: `orders/${order.id}`, ...options }),
    ),
});

test('a buyer cancels a paid order and is refunded', async ({
  api,
  listing,
  openOrder,
}) => {
  const page = await openOrder(await api.createPaidOrder(listing));

  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel order' })
    .click();

  await expect(page.getByText('You cancelled this order.')).toBeVisible();
  await expect(page.getByText('Refunded', { exact: true })).toBeVisible();
});

test('a rating counts towards the store', async ({
  api,
  listing,
  openOrder,
}) => {
  const order = await api.createCompletedOrder(listing);
  const page = await openOrder(order);

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('button', { name: 'Send rating' }).click();

  await expect(page.getByText('Thanks for your rating')).toBeVisible();
  expect(await api.get(order.buyer, `/stores/${order.store.id}`)).toMatchObject(
    { ratingAverage: 4, ratingCount: 1 },
  );
});

test('a shared pickup holds the code and the address', async ({
  api,
  listing,
  openOrder,
}) => {
  const order = await api.createPaidOrder(listing);
  const page = await openOrder(order);

  await page.getByRole('button', { name: 'Share pickup' }).click();

  const shareSheet = page.getByRole('dialog', { name: 'Share' });
  await expect(shareSheet).toContainText(order.pickupCode);
  await expect(shareSheet).toContainText(order.store.address);
});

test('a reminder fires before the pickup window opens', async ({
  api,
  listing,
  openOrder,
}) => {
  const order = await api.createPaidOrder(listing);
  const page = await openOrder(order, { permissions: ['notifications'] });
  await page.waitForFunction(
    orderId =>
      localStorage.getItem('preview:scheduledNotifications')?.includes(orderId),
    order.id,
  );

  await page.clock.install({ time: Date.parse(order.pickupStart) - 60_000 });
  await page.reload();

  await expect(
    page.getByRole('button', { name: /Pickup opens soon/ }),
  ).toBeVisible();
});

test('the pickup code survives an offline restart', async ({
  api,
  listing,
  openOrder,
}) => {
  const order = await api.createPaidOrder(listing);
  const page = await openOrder(order);
  // The Orders tab needs the list, whose response can follow the order's.
  await page.waitForFunction(() =>
    Object.values(localStorage).some(value =>
      /buyerOrderLists\W+active/.test(value),
    ),
  );

  await blockApi(page);
  await page.reload();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('button', { name: /1 × Morning pastry box/ }).click();

  await expect(getPickupCode(page)).toHaveText(order.pickupCode);
});
