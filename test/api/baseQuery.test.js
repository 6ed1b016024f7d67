import { waitFor } from '@testing-library/react-native';

import { selectIsSignedIn, selectToken } from '../../src/redux/sessionSlice';
import { fakeApi } from '../fakes/api';
import { POINT, buildPage, buildSession } from '../fakes/fixtures';
import { callEndpoint, createTestStore } from '../helpers/store';

test('a request carries the bearer token', async () => {
  const { store } = await createTestStore();

  await callEndpoint(store, 'getMe');

  expect(fakeApi.getRequests('GET /me')[0].headers.Authorization).toBe(
    `Bearer ${selectToken(store.getState())}`,
  );
});

test.each([
  [
    'drops empty values',
    { query: '', category: null, collectNow: false, excludedAllergens: [] },
    {},
  ],
  [
    'joins arrays',
    { excludedAllergens: ['milk', 'soy'] },
    { excludedAllergens: 'milk,soy' },
  ],
  ['keeps zero', { lat: 0 }, { lat: 0 }],
])('parameter serialization %s', async (_name, params, expectedParams) => {
  const { store } = await createTestStore();
  fakeApi.on('GET /listings', buildPage());

  await callEndpoint(store, 'getNearbyListings', { ...POINT, ...params });

  expect(fakeApi.getRequests('GET /listings')[0].params).toEqual({
    ...POINT,
    ...expectedParams,
  });
});

test('an API error keeps its status, code and fields', async () => {
  const { store } = await createTestStore();
  const fields = { displayName: 'tooLong' };
  fakeApi.fail('PATCH /me', 422, { code: 'validationFailed', fields });

  const { error } = await callEndpoint(store, 'updateMe', {});

  expect(error).toEqual({
    status: 422,
    code: 'validationFailed',
    fields,
    details: null,
  });
});

test.each([
  ['networkError', route => fakeApi.disconnect(route)],
  ['timeout', route => fakeApi.timeOut(route)],
  ['serviceUnavailable', route => fakeApi.fail(route, 502)],
])('a failure with no API error body becomes %s', async (code, breakRoute) => {
  const { store } = await createTestStore();
  breakRoute('GET /me');

  const { error } = await callEndpoint(store, 'getMe');

  expect(error.code).toBe(code);
});

test('a rejected token signs out', async () => {
  const { store } = await createTestStore();
  fakeApi.fail('GET /me', 401, { code: 'unauthorized' });

  await callEndpoint(store, 'getMe');

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('a late 401 for a replaced token keeps the session', async () => {
  const { store } = await createTestStore();
  const session = buildSession();
  fakeApi.on('PUT /me/password', { ...session, token: `${session.token}2` });
  fakeApi.on(
    'GET /me/impact',
    async () => {
      await callEndpoint(store, 'changePassword', { password: 'long enough' });
      return { code: 'unauthorized' };
    },
    401,
  );

  await callEndpoint(store, 'getImpact');

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('a 401 that overtakes the password change keeps the session', async () => {
  const { store } = await createTestStore();
  const session = buildSession();
  fakeApi.fail('GET /me/impact', 401, { code: 'unauthorized' });
  fakeApi.on('PUT /me/password', async () => {
    await callEndpoint(store, 'getImpact');
    return { ...session, token: `${session.token}2` };
  });

  await callEndpoint(store, 'changePassword', { password: 'long enough' });

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('a token rejected by a mutation signs out', async () => {
  const { store } = await createTestStore();
  fakeApi.fail('PUT /me/password', 401, { code: 'unauthorized' });

  await callEndpoint(store, 'changePassword', { password: 'long enough' });

  await waitFor(() => expect(selectIsSignedIn(store.getState())).toBe(false));
});

test('a photo upload reports its progress', async () => {
  const { store } = await createTestStore();
  const onProgress = jest.fn();
  fakeApi.on('POST /photos', request => {
    request.reportUploadProgress(0.5);
    return { url: 'https://api.test/photos/1.jpg' };
  });

  await callEndpoint(store, 'uploadPhoto', { file: 'bytes', onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.5);
});
