import { expect, test } from '../support';
import { goBack } from '../support/browse';
import { addToCart } from '../support/checkout';

test('Mixed cart', async ({ api, openApp }) => {
  const bakery = await api.createStore({ name: 'Fog & Flour' });
  const kitchen = await api.createStore({ name: 'Kumo Kitchen' });
  await api.createListing(bakery, { title: 'Sourdough loaf' });
  await api.createListing(kitchen, { title: 'Sushi set' });
  const page = await openApp(await api.createBuyer());
  await addToCart(page, 'Sourdough loaf');
  await expect(page.getByRole('button', { name: 'Checkout' })).toBeVisible();
  await goBack(page);
  await goBack(page);

  await addToCart(page, 'Sushi set');
  await page
    .getByRole('dialog', { name: 'Replace your cart?' })
    .getByRole('button', { name: 'Replace cart' })
    .click();

  await expect(page.getByRole('button', { name: 'Checkout' })).toBeVisible();
  await expect(
    page.getByText('Sushi set').filter({ visible: true }),
  ).toHaveCount(1);
  await expect(
    page.getByText('Sourdough loaf').filter({ visible: true }),
  ).toHaveCount(0);
});
