import { screen } from '@testing-library/react-native';

import ProfileScreen from '../../src/screens/account/ProfileScreen';
import { renderScreen } from '../helpers';
import { mockAndroidBack } from '../helpers/androidBack';
import { fillField, pressButton } from '../helpers/interactions';

const renderProfile = async () => {
  const pressBack = mockAndroidBack();
  const { navigationRef } = await renderScreen(ProfileScreen);
  return {
    pressBack,
    getRouteName: () => navigationRef.getCurrentRoute().name,
  };
};

test('the header’s back button leaves a pushed screen', async () => {
  const { getRouteName } = await renderProfile();

  await pressButton('Back');

  expect(getRouteName()).toBe('Tabs');
});

test('Android back leaves an unchanged form', async () => {
  const { pressBack, getRouteName } = await renderProfile();

  await pressBack();

  expect(getRouteName()).toBe('Tabs');
});

test('Android back asks before leaving a changed form', async () => {
  const { pressBack } = await renderProfile();
  await fillField('Name', 'Robin');

  await pressBack();

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('Android back closes a dialog and keeps the form', async () => {
  const { pressBack } = await renderProfile();
  await fillField('Name', 'Robin');
  await pressBack();

  await pressBack();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Robin');
});
