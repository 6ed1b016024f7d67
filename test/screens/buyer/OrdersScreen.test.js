import { fireEvent, screen } from '@testing-library/react-native';

import OrdersScreen from '../../../src/screens/buyer/OrdersScreen';
import { buildBuyerOrder, buildId, buildPage } from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';

const renderOrders = statusesByGroup => {
  fakeApi.on('GET /orders', ({ params }) =>
    buildPage(
      (statusesByGroup[params.group] ?? []).map((status, index) =>
        buildBuyerOrder({ id: buildId(index), status }),
      ),
    ),
  );
  return renderScreen(OrdersScreen);
};

test('active orders are grouped by status, ready first', async () => {
  await renderOrders({ active: ['paid', 'ready', 'confirmed', 'ready'] });

  await screen.findByText('Ready for pickup');

  expect(
    screen.getAllByRole('heading').map(heading => heading.props.children),
  ).toEqual([
    'Your orders',
    'Ready for pickup',
    'Being prepared',
    'Waiting for the store',
  ]);
});

test('the Past tab lists finished orders', async () => {
  await renderOrders({ past: ['completed'] });

  fireEvent.press(screen.getByRole('button', { name: 'Past' }));

  expect(await screen.findByText('Collected')).toBeOnTheScreen();
});

test('a card opens its order', async () => {
  const { navigationRef } = await renderOrders({ active: ['paid'] });

  fireEvent.press(await screen.findByText('Fog & Flour'));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'OrderDetail',
    params: { orderId: buildId(0) },
  });
});

test('an empty list leads to the offers', async () => {
  const { navigationRef } = await renderOrders({});

  fireEvent.press(await screen.findByText('Find offers nearby'));

  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});
