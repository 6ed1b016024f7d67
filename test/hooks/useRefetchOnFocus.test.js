import { act, waitFor } from '@testing-library/react-native';
import { useBuyerOrder } from '../../src/hooks/useBuyerOrder';
import { buildBuyerOrder } from '../fakes/fixtures';
import { fakeApi, renderAppHook } from '../helpers';

const order = buildBuyerOrder();

test('a screen refetches when it regains focus', async () => {
  fakeApi.on('GET /orders/{id}', order);
  const { result, navigationRef } = await renderAppHook(() =>
    useBuyerOrder(order.id),
  );
  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  fakeApi.on('GET /orders/{id}', buildBuyerOrder({ status: 'ready' }));

  act(() => navigationRef.navigate('Profile'));
  act(() => navigationRef.goBack());

  await waitFor(() => expect(result.current.data.status).toBe('ready'));
});
