import { act, screen, waitFor } from '@testing-library/react-native';

import { selectUser } from '../../../src/redux/sessionSlice';
import PasswordScreen from '../../../src/screens/account/PasswordScreen';
import ProfileScreen from '../../../src/screens/account/ProfileScreen';
import { buildUser } from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';
import { expectText, fillField, pressButton } from '../../helpers/interactions';

describe('ProfileScreen', () => {
  test('saving changes the display name', async () => {
    const { store } = await renderScreen(ProfileScreen);
    await fillField('Name', 'Maya Chen');

    await pressButton('Save');

    await waitFor(() =>
      expect(selectUser(store.getState()).displayName).toBe('Maya Chen'),
    );
  });

  test('leaving with an unsaved name asks first', async () => {
    const { navigationRef } = await renderScreen(ProfileScreen);
    await fillField('Name', 'Maya Chen');

    await act(async () => navigationRef.goBack());

    await expectText('Discard your changes?');
  });
});

describe('PasswordScreen', () => {
  const hasNoPassword = { user: buildUser({ hasPassword: false }) };

  const submitRefusedPassword = async code => {
    fakeApi.fail('PUT /me/password', 422, {
      code: 'validationFailed',
      fields: { currentPassword: code },
    });
    await fillField('New password', 'a new password');
    await pressButton('Save password');
  };

  test('a user without a password is not asked for one', async () => {
    await renderScreen(PasswordScreen, hasNoPassword);

    expect(screen.queryByLabelText('Current password')).toBeNull();
  });

  test('an incorrect current password shows a field error', async () => {
    await renderScreen(PasswordScreen);
    await fillField('Current password', 'incorrect');

    await submitRefusedPassword('incorrectPassword');

    await expectText('That isn’t your current password.');
  });

  test('the current password field appears when the server requires it', async () => {
    await renderScreen(PasswordScreen, hasNoPassword);

    await submitRefusedPassword('required');

    expect(await screen.findByLabelText('Current password')).toBeOnTheScreen();
  });
});
