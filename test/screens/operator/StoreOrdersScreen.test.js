import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import StoreOrdersScreen from '../../../src/screens/operator/StoreOrdersScreen';
import {
  buildId,
  buildInstant,
  buildPage,
  buildStoreOrder,
} from '../../fakes/fixtures';
import { fakeApi, renderScreen, restartStore } from '../../helpers';
import { pressButton } from '../../helpers/interactions';

const LIST_ROUTE = 'GET /stores/{id}/orders';
const order = buildStoreOrder();
const secondOrder = buildStoreOrder({ id: buildId(501), number: 1043 });

const renderOrders = (orders = [order]) => {
  fakeApi.onDefault(LIST_ROUTE, buildPage(orders));
  fakeApi.on('GET /stores/{id}/order-counts', {
    new: 2,
    confirmed: 1,
    ready: 3,
  });
  return renderScreen(StoreOrdersScreen, { mode: 'operator' });
};

const acceptBatch = async (name, dialogTitle) => {
  await pressButton(name);
  await screen.findByText(dialogTitle);
  await pressButton(name);
};

test('a tab shows its order count', async () => {
  await renderOrders();

  expect(
    await screen.findByRole('button', { name: 'Ready 3' }),
  ).toBeOnTheScreen();
});

test('a tab loads its own group', async () => {
  fakeApi.on(LIST_ROUTE, ({ params }) =>
    buildPage(
      params.group === 'done' ? [buildStoreOrder({ status: 'noShow' })] : [],
    ),
  );
  await renderOrders();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(await screen.findByText('Not collected')).toBeOnTheScreen();
});

test('an empty list offers the next step', async () => {
  const { navigationRef } = await renderOrders([]);

  await pressButton('List what’s left today');

  expect(navigationRef.getCurrentRoute().name).toBe('StoreListings');
});

test('the bell opens the notification setting', async () => {
  const { navigationRef } = await renderOrders();

  await pressButton('Notification settings');

  expect(navigationRef.getCurrentRoute().name).toBe('NotificationSettings');
});

test('a near pickup window is shown as a countdown', async () => {
  await renderOrders([buildStoreOrder({ pickupStart: buildInstant(18) })]);

  expect(await screen.findByText(/^Pickup opens in/)).toBeOnTheScreen();
});

test.each([
  ['Confirm', 'paid', 'confirm', 'Order 1042 confirmed'],
  ['Mark ready', 'confirmed', 'mark-ready', 'Order 1042 is ready'],
])('%s advances a %s order', async (name, status, action, expectedMessage) => {
  fakeApi.on(`POST /orders/{id}/${action}`, order);
  await renderOrders([buildStoreOrder({ status })]);

  await pressButton(name);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a stale action shows the current status', async () => {
  fakeApi.fail('POST /orders/{id}/confirm', 409, {
    code: 'invalidTransition',
    details: { status: 'cancelled' },
  });
  await renderOrders();

  await pressButton('Confirm');

  expect(
    await screen.findByText('This order is now marked as cancelled.'),
  ).toBeOnTheScreen();
});

test('Verify pickup opens the scanner for that order', async () => {
  const { navigationRef } = await renderOrders([
    buildStoreOrder({ status: 'ready' }),
  ]);

  await pressButton('Verify pickup');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'VerifyPickup',
    params: { orderId: order.id },
  });
});

describe('rejection', () => {
  const REJECT_ROUTE = 'POST /orders/{id}/reject';

  const submitReason = async reason => {
    await renderOrders();
    await pressButton('Reject');
    fireEvent.changeText(screen.getByLabelText('Reason'), reason);
    await pressButton('Reject and refund');
  };

  test('sends the trimmed reason', async () => {
    fakeApi.on(REJECT_ROUTE, buildStoreOrder({ status: 'rejected' }));

    await submitReason(' Oven broke ');

    await screen.findByText('Order 1042 rejected');
    expect(fakeApi.getRequests(REJECT_ROUTE)[0].body).toEqual({
      reason: 'Oven broke',
    });
  });

  test('requires a reason', async () => {
    await submitReason('  ');

    expect(
      await screen.findByText('Choose or write a reason.'),
    ).toBeOnTheScreen();
  });

  test('keeps the reason after a failure', async () => {
    fakeApi.disconnect(REJECT_ROUTE);

    await submitReason('Oven broke');

    await screen.findByText(/can’t reach Lastloaf/);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Oven broke');
  });
});

describe('batch actions', () => {
  const CONFIRM_ROUTE = 'POST /stores/{id}/confirm-orders';
  const updateAllOrders = ({ body }) => ({
    updatedOrderIds: body.orderIds,
    skippedOrders: [],
  });

  test('Confirm all includes pages that were not loaded', async () => {
    fakeApi.on(LIST_ROUTE, ({ params }) =>
      params.cursor ? buildPage([secondOrder]) : buildPage([order], 'next'),
    );
    fakeApi.on(CONFIRM_ROUTE, updateAllOrders);
    await renderOrders();

    await acceptBatch('Confirm all', 'Confirm 2 orders?');

    await screen.findByText('2 orders confirmed');
    expect(fakeApi.getRequests(CONFIRM_ROUTE)[0].body.orderIds).toEqual([
      order.id,
      secondOrder.id,
    ]);
  });

  test('Confirm all sends at most 100 orders per request', async () => {
    fakeApi.on(CONFIRM_ROUTE, updateAllOrders);
    await renderOrders(
      Array.from({ length: 101 }, (_, index) =>
        buildStoreOrder({ id: buildId(index) }),
      ),
    );

    await acceptBatch('Confirm all', 'Confirm 101 orders?');

    await screen.findByText('101 orders confirmed');
    expect(
      fakeApi
        .getRequests(CONFIRM_ROUTE)
        .map(({ body }) => body.orderIds.length),
    ).toEqual([100, 1]);
  });

  test('Mark all ready reports an order that changed meanwhile', async () => {
    fakeApi.on('POST /stores/{id}/mark-orders-ready', {
      updatedOrderIds: [order.id],
      skippedOrders: [{ id: secondOrder.id, number: 1043, status: 'refunded' }],
    });
    await renderOrders([order, secondOrder]);
    fireEvent.press(screen.getByRole('button', { name: /^Confirmed/ }));

    await acceptBatch('Mark all ready', 'Mark 2 orders ready?');

    expect(await screen.findByText(/Order 1043: Refunded/)).toBeOnTheScreen();
  });
});

test('actions are disabled offline', async () => {
  const { services } = await renderOrders();
  const button = await screen.findByRole('button', { name: 'Confirm' });

  act(() => services.network.emitConnectivity(false));

  await waitFor(() => expect(button).toBeDisabled());
});

test('cached orders are shown after a restart without a connection', async () => {
  const context = await renderOrders();
  await screen.findByText('Order 1042');
  screen.unmount();
  fakeApi.disconnect(LIST_ROUTE);

  await renderScreen(StoreOrdersScreen, {
    context: await restartStore(context),
  });

  expect(await screen.findByText('Order 1042')).toBeOnTheScreen();
});
