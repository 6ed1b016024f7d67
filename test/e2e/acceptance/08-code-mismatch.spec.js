import { expect, test } from '../support';
import { enterPickupCode, pressOrderAction } from '../support/storeOrders';

// No generated code contains a zero.
const WRONG_CODE = '000000';

test('Code mismatch', async ({ api, openApp }) => {
  const store = await api.createStore();
  const order = await api.createReadyOrder(await api.createListing(store));
  const getStatus = async () =>
    (await api.get(order.buyer, `/orders/${order.id}`)).status;
  const page = await openApp(store.operator);
  await page.getByRole('tab', { name: /^Ready/ }).click();
  await pressOrderAction(page, order, 'Verify pickup');

  await enterPickupCode(page, WRONG_CODE);
  await expect(page.getByText('That code doesn’t match')).toBeVisible();
  expect(await getStatus()).toBe('ready');

  await enterPickupCode(page, order.pickupCode);
  await expect(
    page.getByRole('heading', { name: `Order ${order.number} collected` }),
  ).toBeVisible();
  expect(await getStatus()).toBe('completed');
});
