import { expect, test } from './support';
import { getPickupCode } from './support/checkout';
import { enterPickupCode } from './support/storeOrders';

const openScanner = async (openApp, store) => {
  const page = await openApp(store.operator, { permissions: ['camera'] });
  await page.getByRole('tab', { name: 'Verify' }).click();
  return page;
};

const getSuccessHeading = (page, { number }) =>
  page.getByRole('heading', { name: `Order ${number} collected` });

// The preview's scanner decodes with jsQR, which shares no code with the encoder.
test('the QR code in a screenshot of Order detail completes the pickup', async ({
  api,
  openApp,
}) => {
  const store = await api.createStore();
  const order = await api.createReadyOrder(await api.createListing(store));
  const buyerPage = await openApp(order.buyer, { link: `orders/${order.id}` });
  await expect(getPickupCode(buyerPage)).toBeVisible();
  const screenshot = await buyerPage.screenshot();
  const operatorPage = await openScanner(openApp, store);

  await operatorPage.getByLabel('QR code image').setInputFiles({
    name: 'order.png',
    mimeType: 'image/png',
    buffer: screenshot,
  });

  await expect(getSuccessHeading(operatorPage, order)).toBeVisible();
});

test('an unconfirmed order is confirmed and completed at the counter', async ({
  api,
  openApp,
}) => {
  const store = await api.createStore();
  const order = await api.createPaidOrder(await api.createListing(store));
  const page = await openScanner(openApp, store);

  await enterPickupCode(page, order.pickupCode);
  await page.getByRole('button', { name: 'Confirm and complete' }).click();

  await expect(getSuccessHeading(page, order)).toBeVisible();
});
