import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import SalesScreen from '../../../src/screens/operator/SalesScreen';
import { addDays } from '../../../src/utils/wallTime';
import { buildSalesFigures } from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';

const SALES_ROUTE = 'GET /stores/{id}/sales';
const EXPORT_ROUTE = 'POST /stores/{id}/sales-export-link';

const renderSales = totals => {
  fakeApi.onDefault(SALES_ROUTE, {
    currency: 'USD',
    totals: buildSalesFigures(totals),
    days: [
      { date: '2027-01-09', ...buildSalesFigures({ netCents: 1200 }) },
      {
        date: '2027-01-10',
        ...buildSalesFigures({ netCents: 600, noShowCount: 1 }),
      },
    ],
  });
  return renderScreen(SalesScreen, { mode: 'operator' });
};

test.each([
  ['Net revenue', '$18.00'],
  ['Items rescued', '4'],
  ['Sell-through', '80%'],
  ['No-shows', '0'],
])('shows the total of %s', async (label, expectedValue) => {
  await renderSales();

  expect(await screen.findByRole('radio', { name: label })).toHaveTextContent(
    label + expectedValue,
    { exact: false },
  );
});

test('the chart describes the selected metric to screen readers', async () => {
  await renderSales();

  fireEvent.press(await screen.findByRole('radio', { name: 'No-shows' }));

  expect(
    screen.getByLabelText('No-shows by day. Highest: 1 on Sun, Jan 10'),
  ).toBeOnTheScreen();
});

test('lists each day’s figures', async () => {
  await renderSales();

  expect(
    await screen.findByText('4 items rescued · 80% sold · 1 no-show'),
  ).toBeOnTheScreen();
});

test('a period tab requests its dates', async () => {
  await renderSales();

  fireEvent.press(screen.getByRole('button', { name: '30 days' }));

  await screen.findByText('Your earnings');
  const { startDate, endDate } = fakeApi.getRequests(SALES_ROUTE).at(-1).params;
  expect(addDays(startDate, 29)).toBe(endDate);
});

test('Export CSV opens the download link', async () => {
  const url = 'https://api.test/links/sales.csv?token=abc';
  fakeApi.on(EXPORT_ROUTE, { url });
  const { services } = await renderSales();

  fireEvent.press(await screen.findByRole('button', { name: 'Export CSV' }));

  await waitFor(() =>
    expect(services.linking.openUrl).toHaveBeenCalledWith(url),
  );
});

test('a failed export is reported', async () => {
  fakeApi.disconnect(EXPORT_ROUTE);
  await renderSales();

  fireEvent.press(await screen.findByRole('button', { name: 'Export CSV' }));

  expect(await screen.findByText(/can’t reach Lastloaf/)).toBeOnTheScreen();
});

test('a period without activity shows the empty state', async () => {
  await renderSales({ orderCount: 0, listedItemCount: 0 });

  expect(await screen.findByText('No sales in this period')).toBeOnTheScreen();
});
