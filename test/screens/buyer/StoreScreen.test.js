import { act, fireEvent, screen } from '@testing-library/react-native';
import StoreScreen from '../../../src/screens/buyer/StoreScreen';
import {
  buildListingSummary,
  buildPage,
  buildStore,
} from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';

const renderStore = async ({ offers = [], services, ...overrides } = {}) => {
  const store = buildStore(overrides);
  fakeApi.on('GET /stores/{id}', store);
  fakeApi.on('GET /stores/{id}/offers', buildPage(offers));
  fakeApi.on('GET /stores/{id}/follow', () => ({
    isFollowing: fakeApi.getRequests('PUT /stores/{id}/follow').length > 0,
  }));
  fakeApi.on('PUT /stores/{id}/follow', { isFollowing: true });
  const context = await renderScreen(StoreScreen, {
    params: { storeId: store.id },
    services,
  });
  await screen.findByText('Visit the store');
  return context;
};

test.each([
  [{ offers: [buildListingSummary()] }, 'Morning pastry box'],
  [{ offers: [] }, 'No offers right now'],
  [{ ratingAverage: 4.8, ratingCount: 126 }, '4.8 (126)'],
  [{ ratingCount: 0 }, 'No ratings yet'],
  [{ pickupInstructions: 'Ring the bell.' }, 'Ring the bell.'],
])('shows the store’s data (%#)', async (overrides, expectedText) => {
  await renderStore(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('calls the store', async () => {
  const { services } = await renderStore();

  await act(async () => fireEvent.press(screen.getByText('Call the store')));

  expect(services.linking.openUrl).toHaveBeenCalledWith('tel:+14155550123');
});

test('follows the store', async () => {
  await renderStore();

  fireEvent.press(screen.getByText('Follow'));

  await screen.findByText(/We’ll tell you about new offers/);
  expect(screen.getByLabelText('Unfollow Fog & Flour')).toBeOnTheScreen();
});

test('tells a follower without notifications to turn them on', async () => {
  const checkPermission = async () => 'blocked';
  await renderStore({ services: { permissions: { checkPermission } } });

  fireEvent.press(screen.getByText('Follow'));

  expect(await screen.findByText(/Turn on notifications/)).toBeOnTheScreen();
});

test('reports a failed follow', async () => {
  await renderStore();
  fakeApi.disconnect('PUT /stores/{id}/follow');

  fireEvent.press(screen.getByText('Follow'));

  expect(await screen.findByText(/can’t reach Lastloaf/)).toBeOnTheScreen();
});
