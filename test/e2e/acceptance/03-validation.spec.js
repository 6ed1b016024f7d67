import { expect, test } from '../support';
import { fillFields, openListingEditor } from '../support/storeListings';

test('Validation', async ({ api, openApp }) => {
  const store = await api.createStore();
  const page = await openApp(store.operator);
  await openListingEditor(page);

  await fillFields(page, {
    Title: 'Sourdough loaf',
    'Original price': '400',
    'Discounted price': '500',
  });
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(
    page.getByText('The discounted price must be lower than the original.'),
  ).toBeInViewport();
  const listings = await api.get(
    store.operator,
    `/stores/${store.id}/listings`,
  );
  expect(listings.items).toEqual([]);
});
