import { waitFor } from '@testing-library/react-native';

import { selectInstallationId } from '../../src/redux/deviceSlice';
import { selectPendingPath } from '../../src/redux/linkSlice';
import { placeChanged, selectPlace } from '../../src/redux/locationSlice';
import {
  modeChanged,
  selectIsSignedIn,
  selectMode,
  selectRoles,
  selectToken,
} from '../../src/redux/sessionSlice';
import { signOut } from '../../src/redux/signOut';
import { fakeApi } from '../fakes/api';
import {
  POINT,
  buildBuyerOrder,
  buildGeocodeResult,
  buildSession,
  buildToken,
  buildUser,
} from '../fakes/fixtures';
import { callEndpoint, createTestStore } from '../helpers/store';

describe('signing in', () => {
  test("names the user's home point and makes it the place", async () => {
    const { store } = await createTestStore({ user: null });
    fakeApi.on(
      'POST /auth/login',
      buildSession({ user: buildUser({ homePoint: POINT }) }),
    );
    fakeApi.on(
      'GET /geocode/reverse',
      buildGeocodeResult({ timeZone: 'America/Los_Angeles' }),
    );

    await callEndpoint(store, 'login', {});

    await waitFor(() =>
      expect(selectPlace(store.getState())).toMatchObject({
        point: POINT,
        name: 'San Francisco',
      }),
    );
  });

  test('by a password reset link opens the Password screen', async () => {
    const { store } = await createTestStore({ user: null });
    fakeApi.on('POST /auth/email-link', { verifier: 'verifier' });
    fakeApi.on(
      'POST /auth/email-link/redeem',
      buildSession({ isNewUser: false }),
    );
    await callEndpoint(store, 'requestEmailLink', {
      email: 'maya@example.com',
      isPasswordReset: true,
    });

    await callEndpoint(store, 'redeemEmailLink', {});

    expect(selectPendingPath(store.getState())).toBe('password');
  });
});

describe('the token', () => {
  test('is refreshed once it is a day old', async () => {
    const { store } = await createTestStore({
      token: buildToken(buildUser(), 0),
    });
    const session = buildSession();
    fakeApi.on('POST /auth/refresh', session);

    await callEndpoint(store, 'getMe');

    await waitFor(() =>
      expect(selectToken(store.getState())).toBe(session.token),
    );
  });

  test('is refreshed when the user gains a role', async () => {
    const { store } = await createTestStore();
    const user = buildUser({ roles: ['buyer', 'operator'] });
    fakeApi.on('GET /me', user);
    fakeApi.on('POST /auth/refresh', buildSession({ user }));

    await callEndpoint(store, 'getMe');

    await waitFor(() =>
      expect(selectRoles(store.getState())).toContain('operator'),
    );
  });
});

test('a mode needs its role', async () => {
  const { store } = await createTestStore({
    actions: [modeChanged('support')],
  });

  expect(selectMode(store.getState())).toBe('buyer');
});

test('a new place is saved as the home point', async () => {
  await createTestStore({
    actions: [placeChanged({ point: POINT, name: 'Castro', source: 'manual' })],
  });

  await waitFor(() =>
    expect(fakeApi.getRequests('PATCH /me')).toMatchObject([
      { body: { homePoint: POINT } },
    ]),
  );
});

describe('signing out', () => {
  test('removes the token and pickup codes from storage', async () => {
    const { store, persistor, services } = await createTestStore();
    const order = buildBuyerOrder();
    fakeApi.on('GET /orders/{id}', order);
    await callEndpoint(store, 'getOrder', order.id);

    await store.dispatch(signOut());
    await persistor.flush();

    expect(services.storage.items.get('persist:root')).not.toMatch(
      /K7M4XP|signature|maya/,
    );
  });

  test('discards a response that arrives afterwards', async () => {
    const { store } = await createTestStore();
    const order = buildBuyerOrder();
    fakeApi.on('GET /orders/{id}', async () => {
      await store.dispatch(signOut());
      return order;
    });

    await callEndpoint(store, 'getOrder', order.id);
    await new Promise(setImmediate);

    expect(JSON.stringify(store.getState())).not.toContain(order.pickupCode);
  });

  test('keeps a late position from the next user', async () => {
    const { store } = await createTestStore();
    fakeApi.on('POST /auth/login', buildSession());
    await store.dispatch(signOut());
    store.dispatch(
      placeChanged({ point: POINT, name: null, source: 'device' }),
    );

    await callEndpoint(store, 'login', {});

    expect(selectPlace(store.getState())).toBeNull();
  });

  test('unregisters the device', async () => {
    const { store } = await createTestStore();

    await store.dispatch(signOut());

    const route = `DELETE /devices/${selectInstallationId(store.getState())}`;
    expect(fakeApi.getRequests(route)).toHaveLength(1);
  });

  test('cancels scheduled notifications', async () => {
    const { store, services } = await createTestStore();

    await store.dispatch(signOut());

    await waitFor(() =>
      expect(services.notifications.cancelAllNotifications).toHaveBeenCalled(),
    );
  });

  test('works offline', async () => {
    const { store } = await createTestStore();
    fakeApi.disconnect('DELETE /devices/{token}');

    await store.dispatch(signOut());

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });
});
