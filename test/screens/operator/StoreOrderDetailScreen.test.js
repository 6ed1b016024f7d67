import { screen } from '@testing-library/react-native';
import StoreOrderDetailScreen from '../../../src/screens/operator/StoreOrderDetailScreen';
import {
  buildOrder,
  buildOrderItem,
  buildStoreOrder,
} from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';
import { pressButton } from '../../helpers/interactions';

const ORDER_ROUTE = 'GET /stores/{id}/orders/{orderId}';
const MISSING_ROUTE = 'POST /orders/{id}/missing-items';
const order = buildStoreOrder({ status: 'confirmed' });

const renderOrder = async (overrides = {}) => {
  fakeApi.on(ORDER_ROUTE, { ...order, ...overrides });
  const context = await renderScreen(StoreOrderDetailScreen, {
    mode: 'operator',
    params: { orderId: order.id },
  });
  await screen.findByText('Order 1042');
  return context;
};

const selectMissingUnit = async () => {
  await pressButton(/Item missing/);
  await pressButton('Increase Morning pastry box');
};

test('shows the fee and the net amount', async () => {
  await renderOrder({ totalCents: 998, netCents: 898 });

  expect(screen.getByText('-$1.00')).toBeOnTheScreen();
  expect(screen.getByText('$8.98')).toBeOnTheScreen();
});

test('Get help opens a thread about the order', async () => {
  const { navigationRef } = await renderOrder();

  await pressButton(/Get help/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'SupportThread',
    params: { orderId: order.id },
  });
});

test('a collected order has no Item missing action', async () => {
  await renderOrder({ status: 'completed' });

  expect(screen.queryByText('Item missing')).toBeNull();
});

test('Item missing refunds the selected quantity', async () => {
  fakeApi.on(MISSING_ROUTE, buildOrder({ status: 'confirmed' }));
  await renderOrder();
  await selectMissingUnit();

  await pressButton('Refund $4.99');

  await screen.findByText('Refund of $4.99 sent');
  expect(fakeApi.getRequests(MISSING_ROUTE)[0].body.items).toEqual([
    { itemId: order.items[0].id, quantity: 1, refundedQuantity: 0 },
  ]);
});

test('selecting the last unit warns that the order will close', async () => {
  await renderOrder({ items: [buildOrderItem({ refundedQuantity: 1 })] });

  await selectMissingUnit();

  expect(screen.getByText(/whole order will be refunded/)).toBeOnTheScreen();
});

test('a refund whose response was lost cannot be repeated', async () => {
  fakeApi.timeOut(MISSING_ROUTE);
  await renderOrder();
  await selectMissingUnit();
  fakeApi.on(ORDER_ROUTE, {
    ...order,
    items: [buildOrderItem({ refundedQuantity: 1 })],
  });

  await pressButton('Refund $4.99');

  expect(
    await screen.findByRole('button', { name: 'Refund $0.00' }),
  ).toBeDisabled();
});
