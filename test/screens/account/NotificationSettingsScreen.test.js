import { screen, waitFor } from '@testing-library/react-native';

import { notificationPermissionChanged } from '../../../src/redux/deviceSlice';
import { selectUser } from '../../../src/redux/sessionSlice';
import NotificationSettingsScreen from '../../../src/screens/account/NotificationSettingsScreen';
import { fakeApi, renderScreen } from '../../helpers';
import {
  expectText,
  pressButton,
  pressControl,
} from '../../helpers/interactions';

const renderWithPermission = status =>
  renderScreen(NotificationSettingsScreen, {
    actions: [notificationPermissionChanged(status)],
    services: { permissions: { checkPermission: async () => status } },
  });

const toggleSwitch = label => pressControl('switch', label);

test.each([
  ['Push notifications', 'pushEnabled', false],
  ['Offer emails', 'alertEmailsEnabled', true],
])('"%s" saves %s', async (label, fieldName, value) => {
  const { store } = await renderWithPermission('granted');

  await toggleSwitch(label);

  await waitFor(() =>
    expect(selectUser(store.getState())[fieldName]).toBe(value),
  );
});

test('a failed save reverts the switch', async () => {
  fakeApi.disconnect('PATCH /me');
  await renderWithPermission('granted');

  await toggleSwitch('Offer emails');

  await expectText(/can’t reach Lastloaf/);
  expect(screen.getByLabelText('Offer emails')).not.toBeChecked();
});

test('a denied permission can be requested', async () => {
  const { services } = await renderWithPermission('denied');

  await pressButton('Allow notifications');

  expect(services.permissions.requestPermission).toHaveBeenCalledWith(
    'notifications',
  );
});

test('a blocked permission leads to the system settings', async () => {
  const { services } = await renderWithPermission('blocked');

  await pressButton('Open settings');

  expect(services.permissions.openSettings).toHaveBeenCalled();
});
