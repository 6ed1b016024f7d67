import { expect, offsetPoint, test } from '../support';
import { getOfferCards } from '../support/browse';

test('Location denied', async ({ api, openApp }) => {
  const buyer = await api.createBuyer();
  const { items: towns } = await api.get(buyer, '/geocode?query=Metz');
  const store = await api.createStore({
    point: offsetPoint(towns[0].point, 1.2),
  });
  await api.createListing(store, { title: 'Baguette pair' });
  const page = await openApp(buyer, { point: null, permissions: [] });

  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText(/doesn’t have permission/)).toBeVisible();
  await page.getByLabel('Postcode or town').fill('metz');
  await page.getByRole('button', { name: 'Search' }).click();

  await expect(page.getByRole('heading', { name: 'Metz' })).toBeVisible();
  await expect(getOfferCards(page, 'Baguette pair').first()).toContainText(
    '1.2 km',
  );
});
