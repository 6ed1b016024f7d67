import { fireEvent, screen } from '@testing-library/react-native';
import OrderLookupScreen from '../../../src/screens/support/OrderLookupScreen';
import { buildPage, buildSupportOrder } from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';

const LOOKUP_ROUTE = 'GET /support/orders';
const order = buildSupportOrder();

const searchOrders = async (text, orders) => {
  fakeApi.on(LOOKUP_ROUTE, buildPage(orders));
  const context = await renderScreen(OrderLookupScreen, { mode: 'support' });
  const field = screen.getByLabelText('Email or order number');
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing');
  return context;
};

test('a result opens its order', async () => {
  const { navigationRef } = await searchOrders('1042', [order]);

  fireEvent.press(await screen.findByText('Order 1042'));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'SupportOrder',
    params: { orderId: order.id },
  });
});

test('a search without results names its query', async () => {
  await searchOrders(' maya@example.com ', []);

  expect(await screen.findByText(/“maya@example.com”/)).toBeOnTheScreen();
});

test('a blank query is not sent', async () => {
  await searchOrders('  ', []);

  await screen.findByText('Whose order is it?');
  expect(fakeApi.getRequests(LOOKUP_ROUTE)).toEqual([]);
});
