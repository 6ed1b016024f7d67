import { CARDS, expect, test } from '../support';
import { checkOut, payByCard } from '../support/checkout';

test('Failed payment', async ({ api, openApp }) => {
  const listing = await api.createListing(await api.createStore());
  const buyer = await api.createBuyer();
  const page = await openApp(buyer);

  await checkOut(page, listing.title);
  await payByCard(page, CARDS.declined);

  await expect(page.getByText(/^Your card was declined/)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(
    page.getByRole('button', { name: `Remove ${listing.title}` }),
  ).toBeVisible();
  expect(await api.get(buyer, `/listings/${listing.id}`)).toMatchObject({
    quantityLeft: listing.quantityLeft,
  });
});
