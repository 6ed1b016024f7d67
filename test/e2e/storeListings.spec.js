import { expect, test } from './support';
import {
  chooseListingAction,
  fillFields,
  getListingRow,
  openListingEditor,
  openListingsTab,
} from './support/storeListings';

const TITLE = 'Morning pastry box';
const PREVIOUS_TITLES = ['Bagels', 'Baguette', 'Buns', 'Pie', 'Rye', 'Scones'];

const openListings = async (openApp, store) => {
  const page = await openApp(store.operator);
  await openListingsTab(page);
  return page;
};

test('an operator pauses a listing', async ({ api, openApp }) => {
  const store = await api.createStore();
  await api.createListing(store);
  const page = await openListings(openApp, store);

  await chooseListingAction(page, TITLE, 'Pause');

  await expect(getListingRow(page, TITLE, 'Paused')).toBeVisible();
});

test('an operator resumes a paused listing', async ({ api, openApp }) => {
  const store = await api.createStore();
  const { id } = await api.createListing(store);
  await api.patch(store.operator, `/listings/${id}`, { status: 'paused' });
  const page = await openListings(openApp, store);

  await chooseListingAction(page, TITLE, 'Resume');

  await expect(getListingRow(page, TITLE, 'Live')).toBeVisible();
});

test('an operator deletes a listing', async ({ api, openApp }) => {
  const store = await api.createStore();
  await api.createListing(store);
  const page = await openListings(openApp, store);

  await chooseListingAction(page, TITLE, 'Delete');
  await page
    .getByRole('dialog', { name: `Delete ${TITLE}?` })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByText('Nothing on the shelf')).toBeVisible();
});

test('an operator lowers the price of a live listing', async ({
  api,
  openApp,
}) => {
  const store = await api.createStore();
  await api.createListing(store);
  const page = await openListings(openApp, store);

  await chooseListingAction(page, TITLE, 'Edit');
  await fillFields(page, { 'Discounted price': '3,5' });
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(getListingRow(page, TITLE)).toContainText('$3.50');
});

test('six previous items go live in two taps', async ({ api, openApp }) => {
  const store = await api.createStore();
  const listings = await Promise.all(
    PREVIOUS_TITLES.map(title =>
      api.createListing(store, { title, quantityTotal: 2, photo: null }),
    ),
  );
  await api.createPaidOrder(listings, { quantity: 2 });
  const page = await openApp(store.operator);

  await openListingsTab(page);
  await page.getByRole('button', { name: 'Publish 6 listings' }).click();

  await expect(page.getByText('6 listings are live')).toBeVisible();
  const offers = await api.get(store.operator, `/stores/${store.id}/offers`);
  expect(offers.items.map(({ title }) => title).sort()).toEqual(
    PREVIOUS_TITLES,
  );
});

test('"Save and add another" keeps the category and discount', async ({
  api,
  openApp,
}) => {
  const store = await api.createStore();
  const page = await openApp(store.operator);
  await openListingEditor(page);
  await page.getByRole('radio', { name: 'Drinks' }).click();
  await fillFields(page, {
    Title: 'Cold brew',
    'Original price': '10',
    'Discounted price': '4',
  });

  await page.getByRole('button', { name: 'Save and add another' }).click();
  await expect(page.getByText('Cold brew is live')).toBeVisible();
  await fillFields(page, { Title: 'Orange juice', 'Original price': '5' });
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(getListingRow(page, 'Orange juice', 'Live')).toBeVisible();
  const offers = await api.get(store.operator, `/stores/${store.id}/offers`);
  expect(offers.items).toMatchObject([
    { category: 'drinks', percentSaved: 60 },
    { category: 'drinks', percentSaved: 60 },
  ]);
});

test('an operator repeats a listing weekly', async ({ api, openApp }) => {
  const store = await api.createStore();
  await api.createListing(store, {
    pickupStart: '2099-01-02T01:30:00Z',
    pickupEnd: '2099-01-02T02:30:00Z',
  });
  const page = await openListings(openApp, store);

  await chooseListingAction(page, TITLE, 'Repeat weekly');
  await page.getByRole('checkbox', { name: 'Mon' }).click();
  await page.getByRole('checkbox', { name: 'Fri' }).click();
  await page.getByRole('button', { name: 'Save schedule' }).click();

  await expect(
    page.getByRole('button', { name: /^Morning pastry box, Mon, Fri/ }),
  ).toBeVisible();
  await expect(page.getByText(/^Next: .* 2:00\sPM$/)).toBeVisible();
});
