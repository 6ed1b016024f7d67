import { expect, test } from '../support';
import { goBack } from '../support/browse';
import { addToCart, getPickupCode } from '../support/checkout';

test('Offline', async ({ api, openApp }) => {
  const listing = await api.createListing(await api.createStore());
  const order = await api.createPaidOrder(listing);
  const page = await openApp(order.buyer);
  await addToCart(page, listing.title);
  await expect(page.getByRole('button', { name: 'Checkout' })).toBeEnabled();
  await goBack(page);
  await goBack(page);
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('button', { name: /1 × Morning pastry box/ }).click();

  await page.context().setOffline(true);

  await expect(page.getByText('Offline. Your code still works.')).toBeVisible();
  await expect(getPickupCode(page)).toHaveText(order.pickupCode);
  await goBack(page);
  await page.getByRole('tab', { name: 'Nearby' }).click();
  await page.getByRole('button', { name: /^Cart/ }).click();
  await expect(page.getByRole('button', { name: 'Checkout' })).toBeDisabled();
});
