import { act, waitFor } from '@testing-library/react-native';

import { useLeaveConfirmation } from '../../src/hooks/useLeaveConfirmation';
import { renderAppHook } from '../helpers';
import { pressButton } from '../helpers/interactions';

test.each([
  ['Discard', 'Tabs'],
  ['Keep editing', 'Subject'],
])('answering %s for a dirty form ends on %s', async (name, expectedRoute) => {
  const { navigationRef } = await renderAppHook(() =>
    useLeaveConfirmation(true),
  );
  act(() => navigationRef.goBack());

  await pressButton(name);

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute().name).toBe(expectedRoute),
  );
});

test('allowLeave skips the question', async () => {
  const { navigationRef, result } = await renderAppHook(() =>
    useLeaveConfirmation(true),
  );

  result.current();
  await act(async () => navigationRef.goBack());

  expect(navigationRef.getCurrentRoute().name).toBe('Tabs');
});
