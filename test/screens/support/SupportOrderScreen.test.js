import { fireEvent, screen } from '@testing-library/react-native';
import SupportOrderScreen from '../../../src/screens/support/SupportOrderScreen';
import { buildRefund, buildSupportOrder } from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';

const REFUND_ROUTE = 'POST /orders/{id}/refund';

const renderOrder = async overrides => {
  const order = buildSupportOrder({ status: 'completed', ...overrides });
  fakeApi.on('GET /support/orders/{id}', order);
  await renderScreen(SupportOrderScreen, {
    mode: 'support',
    params: { orderId: order.id },
  });
  await screen.findByText('Order 1042');
};

test('a full refund covers what is not yet refunded, with a reason', async () => {
  fakeApi.on(REFUND_ROUTE, buildSupportOrder({ status: 'refunded' }));
  await renderOrder({ refunds: [buildRefund({ amountCents: 499 })] });
  fireEvent.press(screen.getByRole('button', { name: 'Refund order' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Poor quality' }));

  fireEvent.press(screen.getByRole('button', { name: 'Refund $4.99' }));

  await screen.findByText('Refund of $4.99 sent');
  expect(fakeApi.getRequests(REFUND_ROUTE)[0].body).toEqual({
    reason: 'Poor quality',
  });
});

test.each(['rejected', 'completed'])(
  'a failed refund of a %s order can be sent again',
  async status => {
    fakeApi.on(
      'POST /orders/{id}/resend-refund',
      buildSupportOrder({ status }),
    );
    await renderOrder({ status, owedCents: 499 });

    fireEvent.press(screen.getByRole('button', { name: 'Send $4.99 again' }));

    expect(await screen.findByText('Refund of $4.99 sent')).toBeOnTheScreen();
  },
);

test.each([
  ['refunded in full', { status: 'refunded', refunds: [buildRefund()] }],
  ['never charged', { status: 'cancelled', cancelReason: 'paymentFailed' }],
])('an order that was %s offers no refund', async (_description, overrides) => {
  await renderOrder(overrides);

  expect(screen.queryByRole('button', { name: /refund/i })).toBeNull();
});

test('missing items can be refunded after collection', async () => {
  await renderOrder();

  fireEvent.press(screen.getByRole('button', { name: /Item missing/ }));

  expect(screen.getByText('What’s missing?')).toBeOnTheScreen();
});

test('an anonymised order names no buyer', async () => {
  await renderOrder({ buyer: null });

  expect(screen.getByText('Deleted account')).toBeOnTheScreen();
});
