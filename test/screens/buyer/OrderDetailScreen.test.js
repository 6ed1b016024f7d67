import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { SOCKET_EVENT_ACTIONS } from '../../../src/redux/socketEvents';
import OrderDetailScreen from '../../../src/screens/buyer/OrderDetailScreen';
import {
  buildBuyerOrder,
  buildOrderItem,
  buildRefund,
} from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';
import { pressButton } from '../../helpers/interactions';

const ORDER_ID = buildBuyerOrder().id;
const CODE_LABEL = 'Pickup code: K, 7, M, 4, X, P';

const renderOrder = async (fields, { params, ...options } = {}) => {
  fakeApi.on('GET /orders/{id}', buildBuyerOrder(fields));
  const context = await renderScreen(OrderDetailScreen, {
    params: { orderId: ORDER_ID, ...params },
    ...options,
  });
  await screen.findByText('Get help');
  return context;
};

test('the code is read out character by character', async () => {
  await renderOrder();

  expect(screen.getByLabelText(CODE_LABEL)).toHaveTextContent('K7M4XP');
});

test.each(['completed', 'rejected', 'refunded', 'noShow'])(
  'a %s order hides the code',
  async status => {
    await renderOrder({ status });

    expect(screen.queryByLabelText(CODE_LABEL)).toBeNull();
  },
);

test.each([
  ['pendingPayment', ['Paid', 'Confirmed', 'Ready', 'Collected']],
  ['confirmed', ['Ready', 'Collected']],
  ['rejected', []],
])('the timeline of a %s order awaits %j', async (status, expected) => {
  await renderOrder({ status });

  expect(
    screen
      .queryAllByLabelText(/not yet$/)
      .map(step => step.props['aria-label']),
  ).toEqual(expected.map(label => `${label}, not yet`));
});

test('a status change is announced', async () => {
  const { store } = await renderOrder({ status: 'confirmed' });
  fakeApi.on('GET /orders/{id}', buildBuyerOrder({ status: 'ready' }));

  await act(async () =>
    store.dispatch(SOCKET_EVENT_ACTIONS['order:update']({ orderId: ORDER_ID })),
  );

  await waitFor(() =>
    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenCalledWith('Ready for pickup', { queue: true }),
  );
});

test.each([
  [
    'the reject reason',
    { status: 'rejected', rejectReason: 'Oven broke' },
    'Oven broke',
  ],
  [
    'a pending refund',
    { refunds: [buildRefund({ status: 'pending' })] },
    'Refund on its way',
  ],
  [
    'a failed refund',
    { refunds: [buildRefund({ status: 'failed' })] },
    'Refund failed',
  ],
  [
    'a refunded quantity',
    { items: [buildOrderItem({ refundedQuantity: 1 })] },
    '1 refunded',
  ],
  [
    'an added allergen',
    { items: [buildOrderItem({ addedAllergens: ['sesame'] })] },
    /added these allergens to Morning pastry box: sesame/,
  ],
  [
    'a use-by date',
    {
      items: [
        buildOrderItem({ expiryType: 'useBy', expiryDate: '2027-01-12' }),
      ],
    },
    /Use by.*Jan 12/,
  ],
  ['the saving after pickup', { status: 'completed' }, /You saved \$20\.02/],
])('shows %s', async (_subject, fields, expected) => {
  await renderOrder(fields);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a confirmed order cannot be cancelled', async () => {
  await renderOrder({ status: 'confirmed' });

  expect(screen.queryByText('Cancel order')).toBeNull();
});

test('keeping the order sends no cancellation', async () => {
  await renderOrder();

  await pressButton('Cancel order');
  await pressButton('Keep order');

  expect(fakeApi.getRequests('POST /orders/{id}/cancel')).toEqual([]);
});

test('a refused cancellation shows the current status', async () => {
  await renderOrder();
  fakeApi.fail('POST /orders/{id}/cancel', 409, { code: 'invalidTransition' });
  fakeApi.on('GET /orders/{id}', buildBuyerOrder({ status: 'confirmed' }));

  await pressButton('Cancel order');
  await pressButton('Cancel order');

  expect(await screen.findByText('Order confirmed')).toBeOnTheScreen();
});

test('Get help opens the order’s support thread', async () => {
  const { navigationRef } = await renderOrder();

  await pressButton('Get help');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'SupportThread',
    params: { orderId: ORDER_ID },
  });
});

test('sharing sends the address, the window and the code', async () => {
  const { services } = await renderOrder({
    pickupStart: '2027-01-13T01:30:00Z',
    pickupEnd: '2027-01-13T02:30:00Z',
  });

  await pressButton('Share pickup');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(
      /Fog & Flour, 1420 Haight Street\nTue, Jan 12, 5:30–6:30\sPM.*K7M4XP/s,
    ),
  );
});

test('a rated order cannot be rated again', async () => {
  fakeApi.on('GET /orders/{id}/rating', { stars: 4 });

  await renderOrder({ status: 'completed' });

  expect(await screen.findByRole('radio', { name: '5 stars' })).toBeDisabled();
});

test.each([
  [true, 1],
  [false, 0],
])(
  'isNewOrder=%s requests notification permission %i times',
  async (isNewOrder, requestCount) => {
    const checkPermission = async () => 'denied';

    const { services } = await renderOrder(
      {},
      {
        params: { isNewOrder },
        services: { permissions: { checkPermission } },
      },
    );

    expect(services.permissions.requestPermission).toHaveBeenCalledTimes(
      requestCount,
    );
  },
);
