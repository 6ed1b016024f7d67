import { expect, offsetPoint, test } from './support';
import { getOfferCards, goBack, openPickupWindow } from './support/browse';
import { waitForPushConnection } from './support/push';

test('search finds an offer regardless of case and accents', async ({
  api,
  openApp,
}) => {
  const store = await api.createStore();
  await api.createListing(store, { title: 'Crème brûlée' });
  await api.createListing(store, { title: 'Sourdough loaf' });
  const page = await openApp(await api.createBuyer());
  await expect(getOfferCards(page)).toHaveCount(2);

  await page.getByRole('searchbox').fill('CREME');

  await expect(getOfferCards(page)).toHaveText([/Crème brûlée/]);
});

test('collect now keeps only offers whose pickup is open', async ({
  api,
  openApp,
  stack,
}) => {
  const store = await api.createStore();
  await api.createListing(store, { title: 'Sourdough loaf' });
  await openPickupWindow(
    stack,
    await api.createListing(store, { title: 'Apple pie' }),
  );
  const page = await openApp(await api.createBuyer());
  await expect(getOfferCards(page)).toHaveCount(2);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('switch', { name: 'Collect now' }).click();
  await page.getByRole('button', { name: 'Show offers' }).click();

  await expect(getOfferCards(page)).toHaveText([/Apple pie/]);
});

test('the allergen filter keeps only offers declared free of the allergen', async ({
  api,
  openApp,
}) => {
  const store = await api.createStore();
  await api.createListing(store, { title: 'Cheesecake', allergens: ['milk'] });
  await api.createListing(store, { title: 'Mystery bag', allergens: null });
  await api.createListing(store, { title: 'Fruit box', allergens: [] });
  const page = await openApp(await api.createBuyer());
  await expect(getOfferCards(page)).toHaveCount(3);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Milk' }).click();
  await page.getByRole('button', { name: 'Show offers' }).click();

  await expect(getOfferCards(page)).toHaveText([/Fruit box/]);
});

test('the Following tab lists the offers of a followed store', async ({
  api,
  openApp,
}) => {
  const bakery = await api.createStore({ name: 'Fog & Flour' });
  const kitchen = await api.createStore({ name: 'Kumo Kitchen' });
  await api.createListing(bakery, { title: 'Sourdough loaf' });
  await api.createListing(kitchen, { title: 'Sushi set' });
  const page = await openApp(await api.createBuyer());

  await getOfferCards(page, 'Sushi set').click();
  await page.getByRole('button', { name: 'Follow Kumo Kitchen' }).click();
  await expect(page.getByText(/^Following Kumo Kitchen/)).toBeVisible();
  await goBack(page);
  await page.getByRole('tab', { name: 'Following' }).click();

  await expect(getOfferCards(page)).toHaveText([/Sushi set/]);
});

test('a follower is alerted to a new offer and opens it', async ({
  api,
  openApp,
}) => {
  const store = await api.createStore();
  const buyer = await api.createBuyer();
  await api.put(buyer, `/stores/${store.id}/follow`);
  const page = await openApp(buyer, { permissions: ['notifications'] });
  await waitForPushConnection(page);

  await api.createListing(store, { title: 'Apple pie' });
  await page
    .getByRole('log', { name: 'Notifications' })
    .getByRole('button', { name: /New at Fog & Flour/ })
    .click();

  await expect(page.getByRole('heading', { name: 'Apple pie' })).toBeVisible();
});

test('an offer leads to its store’s page', async ({ api, openApp }) => {
  const store = await api.createStore({ pickupInstructions: 'Ring the bell.' });
  const listing = await api.createListing(store);
  await api.createListing(store, { title: 'Apple pie' });
  const page = await openApp(await api.createBuyer(), {
    link: `listings/${listing.id}`,
  });

  await page.getByRole('link', { name: /^Fog & Flour/ }).click();

  await expect(page.getByText('Ring the bell.')).toBeVisible();
  await expect(getOfferCards(page)).toHaveCount(2);
});

test('a pin on the map leads to its store', async ({
  api,
  openApp,
  origin,
}) => {
  await api.createListing(await api.createStore());
  const kitchen = await api.createStore({
    name: 'Kumo Kitchen',
    point: offsetPoint(origin, 0.4),
  });
  await api.createListing(kitchen, { title: 'Sushi set' });
  const page = await openApp(await api.createBuyer());

  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await page.getByRole('button', { name: 'Kumo Kitchen', exact: true }).click();
  await page.getByRole('button', { name: 'View store' }).click();

  await expect(getOfferCards(page)).toHaveText([/Sushi set/]);
});
