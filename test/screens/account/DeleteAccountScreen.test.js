import { waitFor } from '@testing-library/react-native';

import { selectIsSignedIn } from '../../../src/redux/sessionSlice';
import DeleteAccountScreen from '../../../src/screens/account/DeleteAccountScreen';
import { fakeApi, renderScreen } from '../../helpers';
import { expectText, pressButton } from '../../helpers/interactions';

const answerConfirmation = async (buttonName, options) => {
  const context = await renderScreen(DeleteAccountScreen, options);
  await pressButton(/Delete my account/);
  await pressButton(buttonName);
  return context;
};

test('an operator is told that listings are removed', async () => {
  await renderScreen(DeleteAccountScreen, { mode: 'operator' });

  await expectText('Your listings and photos');
});

test('cancelling the confirmation sends no request', async () => {
  await answerConfirmation('Cancel');

  expect(fakeApi.getRequests('DELETE /me')).toEqual([]);
});

test('deletion ends the session', async () => {
  fakeApi.on('DELETE /me');

  const { store } = await answerConfirmation('Delete for good');

  await waitFor(() => expect(selectIsSignedIn(store.getState())).toBe(false));
});

test.each([
  ['buyer', 'Orders'],
  ['operator', 'StoreOrders'],
])('a refusal in %s mode leads to %s', async (mode, expectedTab) => {
  fakeApi.fail('DELETE /me', 409, { code: 'openOrdersExist' });
  const { navigationRef } = await answerConfirmation('Delete for good', {
    mode,
  });

  await pressButton('View orders');

  expect(navigationRef.getCurrentRoute().params).toEqual({
    screen: expectedTab,
  });
});
