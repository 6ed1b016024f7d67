import fs from 'node:fs/promises';
import { expect, test } from './support';

const sumColumnCents = (csv, columnName) => {
  const [header, ...rows] = csv
    .trim()
    .split('\r\n')
    .map(line => line.split(','));
  const columnIndex = header.indexOf(columnName);
  return rows.reduce((sum, row) => sum + Math.round(row[columnIndex] * 100), 0);
};

/** Opens Sales after a collected order of $10 and a rejected one of $5. */
const openSales = async (api, openApp) => {
  const store = await api.createStore();
  const listing = await api.createListing(store, { priceCents: 500 });
  const { netCents } = await api.createCompletedOrder(listing, { quantity: 2 });
  const rejectedOrder = await api.createPaidOrder(listing);
  await api.post(store.operator, `/orders/${rejectedOrder.id}/reject`, {
    reason: 'Sold out',
  });
  const page = await openApp(store.operator);
  await page.getByRole('tab', { name: 'Sales' }).click();
  return { page, netCents };
};

test('the totals match the orders and refunds', async ({ api, openApp }) => {
  const { page, netCents } = await openSales(api, openApp);

  await expect(page.getByRole('radio', { name: /Net revenue/ })).toContainText(
    `$${(netCents / 100).toFixed(2)}`,
  );
  await expect(
    page.getByRole('radio', { name: /Items rescued 2$/ }),
  ).toBeVisible();
});

test('the CSV export matches the orders and refunds', async ({
  api,
  openApp,
}) => {
  const { page, netCents } = await openSales(api, openApp);

  const downloadEvent = page.context().waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();

  const csv = await fs.readFile(await (await downloadEvent).path(), 'utf8');
  expect(
    ['Gross', 'Refunded', 'Net'].map(name => sumColumnCents(csv, name)),
  ).toEqual([1500, 500, netCents]);
});
