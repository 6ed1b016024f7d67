import { act, screen } from '@testing-library/react-native';
import StoreListingsScreen from '../../../src/screens/operator/StoreListingsScreen';
import {
  buildId,
  buildListing,
  buildOwnStore,
  buildPage,
} from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';
import { pickDateTime, pressButton } from '../../helpers/interactions';

const LIST_ROUTE = 'GET /stores/{id}/listings';
const RELIST_ROUTE = 'POST /stores/{id}/relist';
const UPDATE_ROUTE = 'PATCH /listings/{id}';
const NEXT_WINDOW = {
  pickupStart: '2099-01-02T01:30:00Z',
  pickupEnd: '2099-01-02T02:30:00Z',
};

const buildPreviousItems = (itemCount, overrides) =>
  Array.from({ length: itemCount }, (_, index) =>
    buildListing({
      id: buildId(index + 1),
      title: `Item ${index + 1}`,
      status: 'expired',
      ...overrides,
    }),
  );

const renderListings = ({ listings = [], previous = [], ...options } = {}) => {
  fakeApi.on(LIST_ROUTE, ({ params }) =>
    buildPage(params.group === 'current' ? listings : []),
  );
  fakeApi.on('GET /stores/{id}/relist-suggestions', {
    items: previous,
    ...NEXT_WINDOW,
  });
  fakeApi.on(RELIST_ROUTE, buildPage([]), 201);
  return renderScreen(StoreListingsScreen, { mode: 'operator', ...options });
};

const getRelistBody = () => fakeApi.getRequests(RELIST_ROUTE)[0].body;

test('a row shows its status and stock', async () => {
  await renderListings({ listings: [buildListing({ quantityLeft: 2 })] });

  expect(
    await screen.findByLabelText(
      'Morning pastry box, Live, $4.99 · 2 of 5 left',
    ),
  ).toBeOnTheScreen();
});

test('a suspended store’s active listing is shown as hidden', async () => {
  await renderListings({
    listings: [buildListing()],
    ownStore: buildOwnStore({ status: 'suspended' }),
  });

  expect(await screen.findByText('Hidden')).toBeOnTheScreen();
});

test('the header totals today’s sales', async () => {
  const pickupStart = new Date().toISOString();
  await renderListings({
    listings: [buildListing({ quantityLeft: 2, pickupStart })],
  });

  expect(await screen.findByText('1 today · 3 of 5 sold')).toBeOnTheScreen();
});

test.each([
  ['Drafts', 'No drafts'],
  ['Ended', 'Nothing has ended yet'],
])('the %s tab has its own empty state', async (tabName, title) => {
  await renderListings({ listings: [buildListing()] });

  await pressButton(tabName);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test.each([
  ['active', 'Pause', 'paused'],
  ['paused', 'Resume', 'active'],
])('a listing that is %s offers %s', async (status, action, nextStatus) => {
  fakeApi.on(UPDATE_ROUTE, buildListing());
  await renderListings({ listings: [buildListing({ status })] });

  await pressButton(/^Morning pastry box/);
  await pressButton(action);

  expect(fakeApi.getRequests(UPDATE_ROUTE)[0].body).toEqual({
    status: nextStatus,
  });
});

test('a cancelled deletion sends no request', async () => {
  await renderListings({ listings: [buildListing()] });
  await pressButton(/^Morning pastry box/);
  await pressButton(/Delete/);

  await pressButton('Cancel');

  expect(fakeApi.getRequests('DELETE /listings/{id}')).toEqual([]);
});

test.each([
  ['draft', 'Your store isn’t open yet', false],
  ['draft', 'Your payouts need attention', true],
  ['suspended', 'Your store is suspended', true],
])('a %s store is told "%s"', async (status, title, hasPayoutAccount) => {
  await renderListings({
    ownStore: buildOwnStore({ status, hasPayoutAccount }),
  });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

describe('relisting', () => {
  test('only the six most recent items are preselected', async () => {
    await renderListings({ previous: buildPreviousItems(8) });

    await pressButton('Publish 6 listings');

    expect(getRelistBody().items).toHaveLength(6);
  });

  test('an older item can be added', async () => {
    await renderListings({ previous: buildPreviousItems(7) });

    await pressButton('Show 1 more item');
    await pressButton('Increase Item 7');
    await pressButton('Publish 7 listings');

    expect(getRelistBody().items[6]).toEqual({
      listingId: buildId(7),
      quantity: 1,
    });
  });

  test('an item at zero is left out', async () => {
    await renderListings({
      previous: buildPreviousItems(2, { quantityTotal: 1 }),
    });

    await pressButton('Decrease Item 1');
    await pressButton('Publish 1 listing');

    expect(getRelistBody().items).toEqual([
      { listingId: buildId(2), quantity: 1 },
    ]);
  });

  test('a row shows its allergens', async () => {
    await renderListings({
      previous: buildPreviousItems(1, { allergens: ['milk'] }),
    });

    expect(await screen.findByText(/Contains milk/i)).toBeOnTheScreen();
  });

  test('the window can be changed', async () => {
    await renderListings({ previous: buildPreviousItems(1) });

    await pressButton(/^Change pickup time/);
    await pickDateTime('Pickup until', '2099-01-02T04:00:00Z');
    await pressButton('Use this time');
    await pressButton('Publish 1 listing');

    expect(getRelistBody().pickupEnd).toBe('2099-01-02T04:00:00.000Z');
  });

  test('an item past its use-by date cannot be published', async () => {
    await renderListings({
      previous: buildPreviousItems(1, {
        expiryType: 'useBy',
        expiryDate: '2098-12-31',
      }),
    });

    await screen.findByText('Past its use-by date at pickup');
    expect(screen.getByLabelText('Add a quantity to publish')).toBeDisabled();
  });

  test('publishing is disabled offline', async () => {
    const { services } = await renderListings({
      previous: buildPreviousItems(1),
    });
    await screen.findByText('Item 1');

    await act(async () => services.network.emitConnectivity(false));

    expect(screen.getByLabelText('Publish 1 listing')).toBeDisabled();
  });
});
