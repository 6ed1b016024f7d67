import fs from 'node:fs/promises';

import { expect, test } from './support';
import { openMenuItem, signIn } from './support/account';

const deleteAccount = async page => {
  await openMenuItem(page, 'Delete account');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
};

const chooseSpanish = async page => {
  await openMenuItem(page, 'Language');
  await page.getByRole('radio', { name: 'Español' }).click();
};

test('the menu shows the savings of collected orders', async ({
  api,
  openApp,
}) => {
  const listing = await api.createListing(await api.createStore(), {
    originalPriceCents: 1500,
    priceCents: 499,
  });
  const order = await api.createCompletedOrder(listing, { quantity: 2 });
  const page = await openApp(order.buyer);

  await page.getByRole('tab', { name: 'Menu' }).click();

  await expect(page.getByLabel('Money saved: $20.02')).toBeVisible();
});

test('a deleted account cannot sign in', async ({ api, openApp }) => {
  const buyer = await api.createBuyer();
  const page = await openApp(buyer);

  await deleteAccount(page);
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await signIn(page, buyer);

  await expect(page.getByRole('alert')).toContainText('don’t match');
});

test('deletion is refused while an order is open', async ({ api, openApp }) => {
  const listing = await api.createListing(await api.createStore());
  const { buyer } = await api.createPaidOrder(listing);
  const page = await openApp(buyer);

  await deleteAccount(page);

  await expect(page.getByRole('alert')).toContainText('still have open orders');
});

test('"Download my data" saves the user’s data', async ({ api, openApp }) => {
  const buyer = await api.createBuyer();
  const page = await openApp(buyer);

  const download = page.context().waitForEvent('download');
  await openMenuItem(page, 'Download my data');

  const filePath = await (await download).path();
  expect(await fs.readFile(filePath, 'utf8')).toContain(buyer.email);
});

test('Spanish stays selected after a restart', async ({ api, openApp }) => {
  const page = await openApp(await api.createBuyer());
  await chooseSpanish(page);
  await page.waitForFunction(() =>
    Object.values(localStorage).some(value =>
      /languageOverride\W+es/.test(value),
    ),
  );

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Menú' })).toBeVisible();
});

test('choosing Spanish translates later emails', async ({
  api,
  inbox,
  openApp,
}) => {
  const buyer = await api.createBuyer();
  const listing = await api.createListing(await api.createStore());
  await chooseSpanish(await openApp(buyer));
  await expect
    .poll(() => api.get(buyer, '/me'))
    .toMatchObject({ language: 'es' });

  await api.createPaidOrder(listing, { buyer });

  const { subject } = await inbox.waitForEmail(buyer.email);
  expect(subject).toMatch(/^Tu recibo del pedido/);
});

test('the unsubscribe link turns off offer emails', async ({
  api,
  inbox,
  openApp,
}) => {
  const buyer = await api.createBuyer();
  const store = await api.createStore();
  await api.put(buyer, `/stores/${store.id}/follow`);
  const page = await openApp(buyer);
  await openMenuItem(page, 'Notifications');
  const offerEmailSwitch = page.getByRole('switch', { name: 'Offer emails' });
  await offerEmailSwitch.check();
  await expect(offerEmailSwitch).toBeEnabled();
  await api.createListing(store);
  const { links } = await inbox.waitForEmail(buyer.email, /^New at/);

  const browserPage = await page.context().newPage();
  await browserPage.goto(links.find(link => link.includes('/unsubscribe')));
  await browserPage.getByRole('button', { name: 'Stop offer emails' }).click();
  await expect(browserPage.getByText('No more offer emails')).toBeVisible();

  await page.reload();
  await openMenuItem(page, 'Notifications');
  await expect(offerEmailSwitch).not.toBeChecked();
});
