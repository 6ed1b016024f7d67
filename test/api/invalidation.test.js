import { waitFor } from '@testing-library/react-native';

import { api } from '../../src/api';
import { fakeApi } from '../fakes/api';
import { buildId, buildPage } from '../fakes/fixtures';
import { callEndpoint, createTestStore } from '../helpers/store';

const id = buildId(1);
const storeId = buildId(2);

test.each([
  [
    'createListing',
    { storeId },
    'getStoreListings',
    'GET /stores/{id}/listings',
  ],
  [
    'updateListing',
    { listingId: id },
    'getStoreListings',
    'GET /stores/{id}/listings',
  ],
  ['deleteSchedule', id, 'getSchedules', 'GET /stores/{id}/schedules'],
  ['confirmOrder', id, 'getStoreOrders', 'GET /stores/{id}/orders'],
  ['setFollow', { storeId }, 'getFollowedStores', 'GET /following/stores'],
  ['sendMessage', { threadId: id }, 'getThreads', 'GET /support/threads'],
])('%s refetches its list', async (mutation, argument, query, route) => {
  const { store } = await createTestStore();
  fakeApi.on(route, buildPage());
  await callEndpoint(store, query, { storeId });

  await callEndpoint(store, mutation, argument);

  await waitFor(() => expect(fakeApi.getRequests(route)).toHaveLength(2));
});

test('following shows before the response arrives', async () => {
  const { store } = await createTestStore();
  fakeApi.on('GET /stores/{id}/follow', { isFollowing: false });
  fakeApi.on('PUT /stores/{id}/follow', new Promise(() => {}));
  await callEndpoint(store, 'getFollow', storeId);

  callEndpoint(store, 'setFollow', { storeId, isFollowing: true });

  const selectFollow = api.endpoints.getFollow.select(storeId);
  await waitFor(() =>
    expect(selectFollow(store.getState()).data.isFollowing).toBe(true),
  );
});
