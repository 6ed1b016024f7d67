import { act, screen, waitFor } from '@testing-library/react-native';

import { locationPromptDismissed } from '../../src/redux/locationSlice';
import { signOut } from '../../src/redux/signOut';
import { buildId, buildSession, buildUser } from '../fakes/fixtures';
import { callEndpoint, fakeApi, renderApp } from '../helpers';
import { pressButton } from '../helpers/interactions';

const id = buildId(1);
const user = buildUser({ roles: ['buyer', 'operator', 'support'] });

const waitForRoute = (navigationRef, expectedRoute) =>
  waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute),
  );

test.each([
  ['SignIn', { user: null }],
  ['LocationPrompt', { place: null }],
  ['Home', {}],
  ['StoreOrders', { mode: 'operator' }],
  ['Inbox', { mode: 'support' }],
])('the app starts on %s', async (name, options) => {
  const { navigationRef } = await renderApp(options);

  expect(navigationRef.getCurrentRoute().name).toBe(name);
});

test.each([
  ['register', 'POST /auth/register', 201, 'LocationPrompt'],
  ['login', 'POST /auth/login', 200, 'Home'],
])(
  '%s with no saved place picks the first screen',
  async (endpointName, route, status, name) => {
    fakeApi.on(
      route,
      buildSession({ user: buildUser({ homePoint: null }) }),
      status,
    );
    const { navigationRef, store } = await renderApp({ user: null });

    await act(() => callEndpoint(store, endpointName, {}));

    await waitForRoute(navigationRef, { name });
  },
);

test.each([
  ['operator', 1],
  ['support', 1],
  ['buyer', 0],
])('%s mode asks for notifications %i times', async (mode, promptCount) => {
  const { services } = await renderApp({
    mode,
    services: { permissions: { checkPermission: async () => 'denied' } },
  });

  expect(services.permissions.requestPermission).toHaveBeenCalledTimes(
    promptCount,
  );
});

test('dismissing the location prompt leads to Home', async () => {
  const { navigationRef, store } = await renderApp({ place: null });

  await act(async () => store.dispatch(locationPromptDismissed()));

  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});

test('signing out of operator mode leads to SignIn', async () => {
  const { navigationRef, store } = await renderApp({ mode: 'operator' });

  await act(() => store.dispatch(signOut()));

  expect(navigationRef.getCurrentRoute().name).toBe('SignIn');
});

test('the Orders tab counts new orders', async () => {
  fakeApi.on('GET /stores/{id}/order-counts', {
    new: 7,
    confirmed: 0,
    ready: 0,
  });

  await renderApp({ mode: 'operator' });

  expect(
    await screen.findByRole('button', { name: /Orders.*7/ }),
  ).toBeOnTheScreen();
});

describe('links', () => {
  test.each([
    [`orders/${id}`, 'OrderDetail', { orderId: id }],
    [`listings/${id}`, 'ListingDetail', { listingId: id }],
    [`support/${id}`, 'SupportThread', { threadId: id }],
    [`store-orders/${id}`, 'StoreOrderDetail', { orderId: id }],
    [`inbox/${id}`, 'SupportThread', { threadId: id }],
  ])('%s opens %s', async (path, name, params) => {
    const { navigationRef, services } = await renderApp({ user });

    await act(async () => services.linking.emitUrl(`lastloaf://${path}`));

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });
  });

  test.each([
    `store-orders/${id}`,
    'orders/../me',
    'orders',
    'constructor',
    'payment-return',
    'sign-in?code=abc',
  ])('%s is ignored for a signed-in buyer', async path => {
    const { navigationRef, services } = await renderApp();

    await act(async () => services.linking.emitUrl(`lastloaf://${path}`));

    expect(navigationRef.getCurrentRoute().name).toBe('Home');
  });

  test('a cold start by notification leaves the tabs underneath', async () => {
    const { navigationRef } = await renderApp({
      user,
      services: {
        notifications: { getInitialLink: async () => `store-orders/${id}` },
      },
    });
    await waitForRoute(navigationRef, { name: 'StoreOrderDetail' });

    await act(async () => navigationRef.goBack());

    expect(navigationRef.getCurrentRoute().name).toBe('StoreOrders');
  });

  test('a cold start by email link opens its redemption', async () => {
    const { navigationRef } = await renderApp({
      user: null,
      services: {
        linking: { getInitialUrl: async () => 'lastloaf://sign-in?code=a-B_1' },
      },
    });

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'EmailLinkRedeem',
      params: { code: 'a-B_1' },
    });
  });

  test('a link waits for sign-in', async () => {
    const { navigationRef, services, store } = await renderApp({ user: null });
    fakeApi.on('POST /auth/login', buildSession());
    await act(async () => services.notifications.emitPress(`orders/${id}`));

    await act(() => callEndpoint(store, 'login', {}));

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute().name).toBe('OrderDetail'),
    );
  });
});

test('the end of a session closes an open dialog', async () => {
  const { navigationRef, store } = await renderApp();
  await act(async () => navigationRef.navigate('Menu'));
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await act(() => store.dispatch(signOut()));

  expect(screen.queryByText('Sign out?')).toBeNull();
});
