import { screen, waitFor } from '@testing-library/react-native';

import { selectMode } from '../../../src/redux/sessionSlice';
import MenuScreen from '../../../src/screens/account/MenuScreen';
import { buildUser } from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';
import { expectText, pressButton } from '../../helpers/interactions';

test.each([
  ['buyer', /Open a store/, 'StoreSetup'],
  ['buyer', /Allergen filter/, 'AllergenFilter'],
  ['buyer', /Help and support/, 'SupportThreads'],
  ['operator', /Store settings/, 'StoreSettings'],
  ['operator', /Weekly schedules/, 'Schedules'],
  ['support', /Notifications/, 'NotificationSettings'],
])('in %s mode %s opens %s', async (mode, name, expectedRouteName) => {
  const { navigationRef } = await renderScreen(MenuScreen, { mode });

  await pressButton(name);

  expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
});

test.each([
  ['operator', /Switch to store mode/],
  ['support', /Switch to support mode/],
])('the %s role can switch to its mode', async (role, name) => {
  const user = buildUser({ roles: ['buyer', role] });
  const { store } = await renderScreen(MenuScreen, { user });

  await pressButton(name);

  expect(selectMode(store.getState())).toBe(role);
});

test('a buyer without other roles has no mode switch', async () => {
  await renderScreen(MenuScreen);

  expect(screen.queryByText(/Switch to/)).toBeNull();
});

test('savings are shown for each currency', async () => {
  fakeApi.on('GET /me/impact', {
    collectedItemCount: 3,
    savings: [
      { currency: 'USD', savedCents: 2002 },
      { currency: 'JPY', savedCents: 500 },
    ],
  });

  await renderScreen(MenuScreen);

  expect(
    await screen.findByLabelText('Money saved: $20.02, ¥500'),
  ).toBeOnTheScreen();
});

test('a buyer with no collected order is invited to collect one', async () => {
  fakeApi.on('GET /me/impact', { collectedItemCount: 0, savings: [] });

  await renderScreen(MenuScreen);

  await expectText('Your first rescue awaits');
});

test('"Download my data" opens the signed link', async () => {
  const url = 'https://api.test/links/export?token=abc';
  fakeApi.on('POST /me/export-link', { url });
  const { services } = await renderScreen(MenuScreen);

  await pressButton(/Download my data/);

  await waitFor(() =>
    expect(services.linking.openUrl).toHaveBeenCalledWith(url),
  );
});

test('signing out asks for confirmation', async () => {
  await renderScreen(MenuScreen);

  await pressButton('Sign out');

  await expectText('Sign out?');
});
