import { expect, test } from '../support';
import { pressOrderAction } from '../support/storeOrders';

const REASON = 'The oven broke down';

test('Rejection', async ({ api, openApp }) => {
  const store = await api.createStore();
  const order = await api.createPaidOrder(await api.createListing(store));
  const buyerPage = await openApp(order.buyer, { link: `orders/${order.id}` });
  const operatorPage = await openApp(store.operator);

  await pressOrderAction(operatorPage, order, 'Reject');
  await operatorPage.getByRole('textbox', { name: 'Reason' }).fill(REASON);
  await operatorPage.getByRole('button', { name: 'Reject and refund' }).click();

  await expect(
    buyerPage.getByRole('heading', { name: 'Order rejected' }),
  ).toBeVisible();
  await expect(buyerPage.getByText(REASON)).toBeVisible();
  await expect
    .poll(
      async () => (await api.get(order.buyer, `/orders/${order.id}`)).refunds,
    )
    .toMatchObject([
      { amountCents: order.totalCents, actor: 'operator', status: 'succeeded' },
    ]);
});
