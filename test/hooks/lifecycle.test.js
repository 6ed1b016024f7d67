import { act, waitFor } from '@testing-library/react-native';

import i18n from '../../src/i18n';
import { languageOverrideChanged } from '../../src/redux/deviceSlice';
import { selectIsSignedIn } from '../../src/redux/sessionSlice';
import { signOut } from '../../src/redux/signOut';
import {
  buildBuyerOrder,
  buildId,
  buildPage,
  buildUser,
} from '../fakes/fixtures';
import { getLatestSocket } from '../fakes/socket';
import {
  callEndpoint,
  changeAppState,
  fakeApi,
  renderLifecycle,
} from '../helpers';

const order = buildBuyerOrder();
const push = {
  id: buildId(1),
  title: 'Ready',
  body: 'Come and collect.',
  link: `orders/${order.id}`,
};
const ACKNOWLEDGE_ROUTE = 'POST /notifications/{id}/acknowledge';

const emitFromServer = (eventName, payload) =>
  act(async () => {
    await getLatestSocket().emitFromServer(eventName, payload);
  });

const waitForRequestCount = (route, count) =>
  waitFor(() => expect(fakeApi.getRequests(route)).toHaveLength(count));

const renderWithOrder = async () => {
  fakeApi.on('GET /orders/{id}', order);
  const context = await renderLifecycle();
  await act(() => callEndpoint(context.store, 'getOrder', order.id));
  return context;
};

describe('an open order is refetched', () => {
  test.each([
    [
      'on its order:update',
      () => emitFromServer('order:update', { orderId: order.id }),
    ],
    ['when the socket reconnects', () => emitFromServer('connect')],
    [
      'when the app resumes',
      async () => {
        await changeAppState('background');
        await changeAppState('active');
      },
    ],
    [
      'when the network returns',
      ({ network }) => {
        act(() => network.emitConnectivity(false));
        act(() => network.emitConnectivity(true));
      },
    ],
  ])('%s', async (_name, trigger) => {
    const { services } = await renderWithOrder();

    await trigger(services);

    await waitForRequestCount('GET /orders/{id}', 2);
  });
});

test.each([
  ['getStoreOrders', 'GET /stores/{id}/orders'],
  ['getStoreListings', 'GET /stores/{id}/listings'],
  ['getSales', 'GET /stores/{id}/sales'],
])(
  '%s is refetched when the socket reconnects',
  async (endpointName, route) => {
    const { store } = await renderLifecycle({ mode: 'operator' });
    await act(() =>
      callEndpoint(store, endpointName, { storeId: buildId(200) }),
    );

    await emitFromServer('connect');

    await waitForRequestCount(route, 2);
  },
);

test("another order's update refetches the list but not this order", async () => {
  fakeApi.on('GET /orders', buildPage());
  await renderWithOrder();

  await emitFromServer('order:update', { orderId: buildId(2) });

  await waitForRequestCount('GET /orders', 2);
  expect(fakeApi.getRequests('GET /orders/{id}')).toHaveLength(1);
});

test.each([
  ['in the background', () => changeAppState('background')],
  ['on sign-out', store => act(() => store.dispatch(signOut()))],
])('the socket closes %s', async (_name, trigger) => {
  const { store } = await renderLifecycle();

  await trigger(store);

  expect(getLatestSocket().disconnect).toHaveBeenCalled();
});

test('a socket closed for a revoked token signs out', async () => {
  const { store } = await renderLifecycle();
  fakeApi.fail('GET /me', 401, { code: 'unauthorized' });

  await emitFromServer('disconnect', 'io server disconnect');

  await waitFor(() => expect(selectIsSignedIn(store.getState())).toBe(false));
});

describe('a push', () => {
  test('is shown and then acknowledged', async () => {
    const { services } = await renderLifecycle();

    await emitFromServer('push', push);

    expect(services.notifications.showNotification).toHaveBeenCalledWith(push);
    expect(fakeApi.getRequests(ACKNOWLEDGE_ROUTE)).toHaveLength(1);
  });

  test('that cannot be shown is not acknowledged', async () => {
    const showNotification = jest.fn().mockRejectedValue(new Error('blocked'));
    await renderLifecycle({
      services: { notifications: { showNotification } },
    });

    await emitFromServer('push', push);

    expect(fakeApi.getRequests(ACKNOWLEDGE_ROUTE)).toEqual([]);
  });
});

test.each([
  ['granted', true, 'PUT'],
  ['granted', false, 'DELETE'],
  ['denied', true, 'DELETE'],
])(
  'permission %s with pushEnabled %s sends %s for the device',
  async (status, pushEnabled, method) => {
    await renderLifecycle({
      user: buildUser({ pushEnabled }),
      services: { permissions: { checkPermission: async () => status } },
    });

    await waitFor(() =>
      expect(fakeApi.getRequests('{method} /devices/{token}')).toMatchObject([
        { method },
      ]),
    );
  },
);

describe('the language', () => {
  const services = { device: { getLocale: () => 'es-MX' } };

  test('follows the device', async () => {
    await renderLifecycle({ services });

    expect(i18n.language).toBe('es');
  });

  test('follows the override first', async () => {
    await renderLifecycle({
      services,
      actions: [languageOverrideChanged('en')],
    });

    expect(i18n.language).toBe('en');
  });

  test('is saved to the account', async () => {
    await renderLifecycle({ services });

    await waitFor(() =>
      expect(fakeApi.getRequests('PATCH /me')[0].body).toEqual({
        language: 'es',
      }),
    );
  });
});
