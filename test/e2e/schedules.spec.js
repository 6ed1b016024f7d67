import { expect, test } from './support';
import { openListingsTab } from './support/storeListings';

/** Returns a time zone in which it is now between 12:00 and 13:00. */
const getMiddayTimeZone = () => {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
};

/** Opens a store's one schedule, which is due later today. */
const openDailySchedule = async (api, openApp) => {
  const store = await api.createStore({ timeZone: getMiddayTimeZone() });
  const listing = await api.createListing(store);
  await api.post(store.operator, `/stores/${store.id}/schedules`, {
    listingId: listing.id,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    publishTime: '19:00',
    pickupStartTime: '20:00',
    pickupEndTime: '21:00',
    quantity: 4,
  });
  const page = await openApp(store.operator);
  await openListingsTab(page);
  await page.getByRole('button', { name: 'Weekly schedules' }).click();
  await expect(page.getByText(/^Next: Today/)).toBeVisible();
  return page;
};

test('skipping today moves a schedule to tomorrow', async ({
  api,
  openApp,
}) => {
  const page = await openDailySchedule(api, openApp);

  await page.getByRole('switch', { name: 'Skip today' }).click();

  await expect(page.getByText(/^Next: Tomorrow/)).toBeVisible();
});

test('a closed store resumes its schedule on the chosen day', async ({
  api,
  openApp,
}) => {
  const page = await openDailySchedule(api, openApp);

  await page.getByRole('button', { name: /^Closed until/ }).click();
  await page.getByLabel('Date', { exact: true }).fill('2099-03-02');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText(/^Next: Mar 2, 2099/)).toBeVisible();
});
