import {
  CARDS,
  MAP_CENTER,
  PASSWORD,
  createEmailAddress,
  expect,
  getPhotoPath,
  test,
} from './support';
import { openMenuItem, signUp } from './support/account';
import { checkOut, getPickupCode, payByCard } from './support/checkout';
import {
  fillFields,
  getListingRow,
  openListingsTab,
} from './support/storeListings';

const fillStoreDetails = async page => {
  await fillFields(page, {
    'Store name': 'Crumb & Co',
    Phone: '(415) 555-0142',
    Address: '1420 Haight Street, San Francisco 94117',
  });
  await page.getByRole('radio', { name: 'Bakery' }).click();
  await page.getByRole('button', { name: 'Find on the map' }).click();
  await page.getByRole('button', { name: 'The pin is already right' }).click();
  await page.getByRole('button', { name: 'Continue to payouts' }).click();
};

const completePayoutOnboarding = async page => {
  const onboardingPromise = page.context().waitForEvent('page');
  await page
    .getByRole('button', { name: /^Set up payouts|payout setup/ })
    .click();
  const onboarding = await onboardingPromise;
  await onboarding.getByRole('button', { name: 'Finish payout setup' }).click();
  await onboarding.getByRole('link', { name: 'Back to Lastloaf' }).click();
  await page.getByRole('button', { name: 'Start listing' }).click();
};

const publishListingWithPhoto = async (page, title) => {
  await page.getByRole('button', { name: 'Add a listing' }).click();
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await chooserPromise).setFiles(getPhotoPath('apple-pie'));
  await expect(page.getByText('Cover')).toBeVisible();
  await fillFields(page, {
    Title: title,
    'Original price': '12',
    'Discounted price': '4,5',
  });
  await page.getByRole('button', { name: 'Publish' }).click();
};

test('a new operator publishes a listing that a second account buys', async ({
  api,
  openApp,
}) => {
  const title = `Apple pie ${Date.now()}`;
  const operatorPage = await openApp(null);
  await signUp(operatorPage, {
    displayName: 'Rosa Alvarez',
    email: createEmailAddress(),
    password: PASSWORD,
  });
  await operatorPage.getByRole('button', { name: 'Not now' }).click();
  await openMenuItem(operatorPage, /Open a store/);
  await fillStoreDetails(operatorPage);
  await expect(operatorPage.getByText('Step 2 of 2')).toBeVisible();
  await completePayoutOnboarding(operatorPage);
  await publishListingWithPhoto(operatorPage, title);
  await expect(getListingRow(operatorPage, title, 'Live')).toBeVisible();

  const buyerPage = await openApp(await api.createBuyer(), {
    point: MAP_CENTER,
  });
  await checkOut(buyerPage, title);
  await payByCard(buyerPage, CARDS.success);

  await expect(getPickupCode(buyerPage)).toBeVisible();
  await expect(getListingRow(operatorPage, title, 'Sold out')).toBeVisible();
});

test('an operator resumes payout setup later', async ({ api, openApp }) => {
  const store = await api.createStore({ isActive: false });
  const page = await openApp(store.operator);
  await openListingsTab(page);

  await page.getByRole('button', { name: 'Set up payouts' }).click();
  await completePayoutOnboarding(page);

  await expect(page.getByText('Nothing on the shelf')).toBeVisible();
  await expect(page.getByText('Your store isn’t open yet')).toHaveCount(0);
});

test('a changed address moves the store to its new pin', async ({
  api,
  openApp,
}) => {
  const store = await api.createStore({
    address: '1 rue de Rivoli, Paris',
    point: { lat: 48.8556, lng: 2.3608 },
    phone: '+33142685300',
    countryCode: 'FR',
    timeZone: 'Europe/Paris',
  });
  const page = await openApp(store.operator);
  await openMenuItem(page, /Store settings/);

  await fillFields(page, { Address: '5 rue Serpenoise, Metz' });
  await page.getByRole('button', { name: 'Find on the map' }).click();
  await page.getByRole('button', { name: 'The pin is already right' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Store updated')).toBeVisible();
  const { point } = await api.get(store.operator, '/me/store');
  expect(point.lng).toBeCloseTo(6.17, 1);
});
