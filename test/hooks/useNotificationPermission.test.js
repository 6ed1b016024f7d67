import { act } from '@testing-library/react-native';

import { useNotificationPermission } from '../../src/hooks/useNotificationPermission';
import { renderAppHook } from '../helpers';

test.each([
  ['denied', 1],
  ['granted', 0],
  ['blocked', 0],
])('status %s shows %i system prompts', async (status, promptCount) => {
  const { result, services } = await renderAppHook(useNotificationPermission, {
    services: { permissions: { checkPermission: async () => status } },
  });

  await act(() => result.current.requestPermission());

  expect(services.permissions.requestPermission).toHaveBeenCalledTimes(
    promptCount,
  );
});
