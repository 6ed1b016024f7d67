import { CARDS, expect, test as baseTest } from './support';
import {
  checkOut,
  getPaymentSheet,
  getPickupCode,
  payByCard,
} from './support/checkout';

const CONFIRMATION_URL = '**/v1/payment_intents/*/confirm';

const test = baseTest.extend({
  buyer: async ({ api }, provide) => provide(await api.createBuyer()),
  // The page shows the payment sheet for one unit of `listing`.
  page: async ({ buyer, listing, openApp }, provide) => {
    const page = await openApp(buyer);
    await checkOut(page, listing.title);
    await provide(page);
  },
});

const listOrderStatuses = async (api, buyer) => {
  const { items } = await api.get(buyer, '/orders');
  return items.map(order => order.status);
};

const answerAuthentication = async (page, buttonName) => {
  const bankPagePromise = page.context().waitForEvent('page');
  await payByCard(page, CARDS.threeDSecure);
  const bankPage = await bankPagePromise;
  await bankPage.getByRole('button', { name: buttonName }).click();
};

test('a returning buyer reaches the payment sheet in 3 taps', async ({
  api,
  listing,
  openApp,
}) => {
  const { buyer } = await api.createCompletedOrder(listing);
  const page = await openApp(buyer);

  await page.getByRole('button', { name: /^Morning pastry box/ }).click();
  await page.getByRole('button', { name: /^Add to cart/ }).click();
  await page.getByRole('button', { name: 'Checkout' }).click();

  await expect(getPaymentSheet(page).getByLabel('Card number')).toBeVisible();
});

test('another card pays after a decline', async ({ page }) => {
  await payByCard(page, CARDS.insufficientFunds);
  await expect(page.getByText(/insufficient funds/)).toBeVisible();

  await payByCard(page, CARDS.success);

  await expect(getPickupCode(page)).toBeVisible();
});

test('approved 3-D Secure completes the order', async ({ page }) => {
  await answerAuthentication(page, 'Approve payment');

  await expect(getPickupCode(page)).toBeVisible();
});

test('failed 3-D Secure returns to the card form', async ({ page }) => {
  await answerAuthentication(page, 'Fail verification');

  await expect(page.getByText(/^Your bank didn’t approve/)).toBeVisible();
  await expect(page.getByLabel('Card number')).toBeEditable();
});

test('an offer that sells out during payment is refunded', async ({
  api,
  listing,
  page,
}) => {
  await page.route(CONFIRMATION_URL, async route => {
    await api.createPaidOrder(listing, { quantity: listing.quantityLeft });
    await route.continue();
  });

  await payByCard(page, CARDS.success);

  await expect(
    page.getByText('Sold out before your payment completed'),
  ).toBeVisible();
  await page.getByRole('button', { name: 'View order' }).click();
  await expect(page.getByText('Refunded', { exact: true })).toBeVisible();
});

test('a slow call offers a retry that pays the same order', async ({
  api,
  buyer,
  page,
}) => {
  const routePromise = new Promise(resolve => {
    page.route(CONFIRMATION_URL, resolve, { times: 1 });
  });

  await payByCard(page, CARDS.success);
  await expect(page.getByRole('button', { name: 'Paying…' })).toBeDisabled();
  await (await routePromise).abort('timedout');

  await page.getByRole('button', { name: 'Retry payment' }).click();

  await expect(getPickupCode(page)).toBeVisible();
  expect(await listOrderStatuses(api, buyer)).toEqual(['paid']);
});

test('a restart after a lost response shows the one paid order', async ({
  api,
  buyer,
  page,
}) => {
  const chargePromise = new Promise(resolve => {
    page.route(CONFIRMATION_URL, route => route.fetch().then(resolve));
  });
  await payByCard(page, CARDS.success);
  await chargePromise;

  await page.reload();

  await expect(getPickupCode(page)).toBeVisible();
  expect(await listOrderStatuses(api, buyer)).toEqual(['paid']);
});

test('paying emails a receipt', async ({ buyer, inbox, listing, page }) => {
  await payByCard(page, CARDS.success);

  const receipt = await inbox.waitForEmail(buyer.email, /receipt/i);
  expect(receipt.text).toContain(listing.title);
  expect(receipt.text).toContain('$4.99');
});
