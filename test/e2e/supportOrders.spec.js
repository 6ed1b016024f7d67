import { expect, test } from './support';

test('an agent finds an order by email and refunds it', async ({
  api,
  openApp,
}) => {
  const listing = await api.createListing(await api.createStore(), {
    priceCents: 499,
  });
  const order = await api.createCompletedOrder(listing);
  const page = await openApp(await api.createAgent());

  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('searchbox').fill(order.buyer.email);
  await page.getByRole('searchbox').press('Enter');
  await page.getByRole('button', { name: `Order ${order.number}` }).click();
  await page.getByRole('button', { name: 'Refund order' }).click();
  await page.getByRole('radio', { name: 'Poor quality' }).click();
  await page.getByRole('button', { name: 'Refund $4.99' }).click();

  await expect(page.getByText('Refund of $4.99 sent')).toBeVisible();
  expect(await api.get(order.buyer, `/orders/${order.id}`)).toMatchObject({
    status: 'refunded',
    refunds: [{ amountCents: 499, actor: 'support', reason: 'Poor quality' }],
  });
});
