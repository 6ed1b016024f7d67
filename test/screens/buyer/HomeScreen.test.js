import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { radiusChanged } from '../../../src/redux/locationSlice';
import HomeScreen from '../../../src/screens/buyer/HomeScreen';
import {
  buildId,
  buildInstant,
  buildListingSummary,
  buildPage,
} from '../../fakes/fixtures';
import { fakeApi, renderScreen, restartStore } from '../../helpers';

const PASTRY_BOX = buildListingSummary();
const APPLE_PIE = buildListingSummary({ id: buildId(1), title: 'Apple pie' });

const renderOffers = async (page = buildPage([PASTRY_BOX])) => {
  fakeApi.on('GET /listings', page);
  const context = await renderScreen(HomeScreen);
  await screen.findByText(PASTRY_BOX.title);
  return context;
};

const getList = () => screen.UNSAFE_getByType(FlatList);

test('shows the place entry when there is no place', async () => {
  await renderScreen(HomeScreen, { place: null });

  expect(screen.getByLabelText('Postcode or town')).toBeOnTheScreen();
});

test('loads the first page with one API request', async () => {
  await renderOffers();

  expect(fakeApi.getAllRequests().map(({ path }) => path)).toEqual([
    '/listings',
  ]);
});

test.each([
  'Fog & Flour',
  '$4.99',
  '$15.00',
  'Save 67%',
  '· 0.4 km',
  '5 left',
  /^(Today|Tomorrow) \d/,
])('a card shows %s', async text => {
  await renderOffers();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a card whose pickup window has passed is marked as ended', async () => {
  await renderOffers(
    buildPage([
      {
        ...PASTRY_BOX,
        pickupStart: buildInstant(-90),
        pickupEnd: buildInstant(-30),
      },
    ]),
  );

  expect(screen.getByText('Ended')).toBeOnTheScreen();
});

test.each([
  [/^Morning pastry box/, 'ListingDetail'],
  [/Change location$/, 'ChangeLocation'],
  ['Map', 'StoreMap'],
  ['Cart', 'Cart'],
])('the button %s opens %s', async (name, expectedRouteName) => {
  const { navigationRef } = await renderOffers();

  fireEvent.press(screen.getByRole('button', { name }));

  expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
});

test('loads the next page at the end of the list', async () => {
  await renderOffers(({ params }) =>
    params.cursor ? buildPage([APPLE_PIE]) : buildPage([PASTRY_BOX], 'next'),
  );

  act(() => getList().props.onEndReached());

  expect(await screen.findByText('Apple pie')).toBeOnTheScreen();
});

test('pull-to-refresh reloads the list', async () => {
  await renderOffers();
  fakeApi.on('GET /listings', buildPage([APPLE_PIE]));

  await act(async () => getList().props.refreshControl.props.onRefresh());

  expect(await screen.findByText('Apple pie')).toBeOnTheScreen();
});

test('retries a failed first page', async () => {
  fakeApi.fail('GET /listings', 500, { code: 'internalError' });
  await renderScreen(HomeScreen);
  const retryButton = await screen.findByText('Retry');
  fakeApi.on('GET /listings', buildPage([APPLE_PIE]));

  fireEvent.press(retryButton);

  expect(await screen.findByText('Apple pie')).toBeOnTheScreen();
});

describe('after a cold start', () => {
  const restartApp = async () => {
    const context = await renderOffers();
    screen.unmount();
    return restartStore(context);
  };

  test('shows the cached list before any request returns', async () => {
    const context = await restartApp();
    fakeApi.on('GET /listings', new Promise(() => {}));

    await renderScreen(HomeScreen, { context });

    expect(screen.getByText(PASTRY_BOX.title)).toBeOnTheScreen();
  });

  test('shows the cached list under the banner when offline', async () => {
    const context = await restartApp();
    fakeApi.disconnect('GET /listings');
    await renderScreen(HomeScreen, { context });

    act(() => context.services.network.emitConnectivity(false));

    expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
    expect(screen.getByText(PASTRY_BOX.title)).toBeOnTheScreen();
  });
});

describe('with no offer nearby', () => {
  test('widens the radius to the next option', async () => {
    fakeApi.on('GET /listings', ({ params }) =>
      buildPage(params.radiusKm === 5 ? [APPLE_PIE] : []),
    );
    await renderScreen(HomeScreen);

    fireEvent.press(await screen.findByText('Widen radius to 5 km'));

    expect(await screen.findByText('Apple pie')).toBeOnTheScreen();
  });

  test('offers another location at the widest radius', async () => {
    fakeApi.on('GET /listings', buildPage());
    const { navigationRef } = await renderScreen(HomeScreen, {
      actions: [radiusChanged(25)],
    });

    fireEvent.press(await screen.findByText('Try another location'));

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute().name).toBe('ChangeLocation'),
    );
  });
});
