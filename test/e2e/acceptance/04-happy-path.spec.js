import { CARDS, expect, test } from '../support';
import { getPickupCode, getTimelineStep, payByCard } from '../support/checkout';

test('Happy path', async ({ api, openApp }) => {
  const listing = await api.createListing(await api.createStore());
  const buyer = await api.createBuyer();
  const page = await openApp(buyer, { link: `listings/${listing.id}` });

  await page.getByRole('button', { name: 'Increase quantity' }).click();
  await page.getByRole('button', { name: /^Add to cart/ }).click();
  await page.getByRole('button', { name: 'Checkout' }).click();
  await payByCard(page, CARDS.success);

  await expect(getTimelineStep(page, 'Paid')).toBeVisible();
  await expect(getPickupCode(page)).toHaveText(/^[A-Z2-9]{6}$/);
  await expect(page.getByRole('img', { name: /^QR code/ })).toBeVisible();
  expect(await api.get(buyer, `/listings/${listing.id}`)).toMatchObject({
    quantityLeft: listing.quantityLeft - 2,
  });
});
