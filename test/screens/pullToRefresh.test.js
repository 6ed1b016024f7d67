import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import FollowingScreen from '../../src/screens/buyer/FollowingScreen';
import ListingDetailScreen from '../../src/screens/buyer/ListingDetailScreen';
import OrderDetailScreen from '../../src/screens/buyer/OrderDetailScreen';
import OrdersScreen from '../../src/screens/buyer/OrdersScreen';
import StoreListingsScreen from '../../src/screens/operator/StoreListingsScreen';
import StoreOrderDetailScreen from '../../src/screens/operator/StoreOrderDetailScreen';
import StoreOrdersScreen from '../../src/screens/operator/StoreOrdersScreen';
import InboxScreen from '../../src/screens/support/InboxScreen';
import {
  buildBuyerOrder,
  buildId,
  buildListing,
  buildPage,
  buildStoreOrder,
} from '../fakes/fixtures';
import { fakeApi, renderScreen } from '../helpers';

const params = { orderId: buildId(1), listingId: buildId(1) };

test.each([
  ['GET /following/listings', 'buyer', FollowingScreen, buildPage()],
  ['GET /listings/{id}', 'buyer', ListingDetailScreen, buildListing()],
  ['GET /orders', 'buyer', OrdersScreen, buildPage()],
  ['GET /orders/{id}', 'buyer', OrderDetailScreen, buildBuyerOrder()],
  ['GET /stores/{id}/listings', 'operator', StoreListingsScreen, buildPage()],
  ['GET /stores/{id}/orders', 'operator', StoreOrdersScreen, buildPage()],
  [
    'GET /stores/{id}/orders/{orderId}',
    'operator',
    StoreOrderDetailScreen,
    buildStoreOrder(),
  ],
  ['GET /support/inbox', 'support', InboxScreen, buildPage()],
])('pull-to-refresh repeats %s', async (route, mode, Screen, response) => {
  fakeApi.on(route, response);
  await renderScreen(Screen, { mode, params });
  const requestCount = fakeApi.getRequests(route).length;

  await act(async () =>
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
  );

  expect(fakeApi.getRequests(route)).toHaveLength(requestCount + 1);
});
