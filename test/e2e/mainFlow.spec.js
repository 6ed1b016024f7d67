import { CARDS, PASSWORD, createEmailAddress, expect, test } from './support';
import { signUp } from './support/account';
import {
  checkOut,
  getPickupCode,
  getTimelineStep,
  payByCard,
} from './support/checkout';
import { enterPickupCode } from './support/storeOrders';

test('a new buyer finds an offer, pays, and collects it with the code', async ({
  api,
  openApp,
}) => {
  const listing = await api.createListing(await api.createStore());
  const buyerPage = await openApp(null, { permissions: ['geolocation'] });
  const operatorPage = await openApp(listing.operator);
  const pressOperatorButton = name =>
    operatorPage.getByRole('button', { name, exact: true }).click();

  await test.step('the buyer signs up and sets a location', async () => {
    await signUp(buyerPage, {
      displayName: 'Maya',
      email: createEmailAddress(),
      password: PASSWORD,
    });
    await buyerPage.getByRole('button', { name: 'Use my location' }).click();
  });

  await test.step('the buyer pays and gets a code', async () => {
    await checkOut(buyerPage, listing.title);
    await payByCard(buyerPage, CARDS.success);
    await expect(buyerPage.getByRole('img', { name: /^QR/ })).toBeVisible();
  });

  await test.step('the timeline follows the operator live', async () => {
    await pressOperatorButton('Confirm');
    await expect(getTimelineStep(buyerPage, 'Confirmed')).toBeVisible();
    await operatorPage.getByRole('tab', { name: /^Confirmed/ }).click();
    await pressOperatorButton('Mark ready');
    await expect(getTimelineStep(buyerPage, 'Ready')).toBeVisible();
  });

  await test.step('the code completes the order', async () => {
    const pickupCode = await getPickupCode(buyerPage).textContent();
    await operatorPage.getByRole('tab', { name: 'Verify' }).click();
    await enterPickupCode(operatorPage, pickupCode);
    await expect(getTimelineStep(buyerPage, 'Collected')).toBeVisible();
  });
});
