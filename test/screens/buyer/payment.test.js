import { screen } from '@testing-library/react-native';

import CartScreen from '../../../src/screens/buyer/CartScreen';
import { buildInstant, buildListing } from '../../fakes/fixtures';
import { fakeApi, renderScreen, restartStore } from '../../helpers';
import { pressButton } from '../../helpers/interactions';
import {
  CONFIRM_ROUTE,
  SYNC_ROUTE,
  PENDING,
  PAID,
  DECLINED,
  setSyncResult,
  openSheet,
  payByCard,
  expectOrderToOpen,
} from './paymentSteps';

const declineCard = error => {
  fakeApi.fail(CONFIRM_ROUTE, 402, { error: { type: 'card_error', ...error } });
  setSyncResult(DECLINED);
};

test('a successful payment opens the order', async () => {
  await expectOrderToOpen(await payByCard());
});

test('the processor gets the card with its own key', async () => {
  await expectOrderToOpen(await payByCard());

  const [{ body, headers }] = fakeApi.getRequests(CONFIRM_ROUTE);
  expect(headers.Authorization).toBe('Bearer pk_test');
  expect(Object.fromEntries(new URLSearchParams(body))).toEqual({
    client_secret: 'pi_1_secret_abc',
    return_url: 'lastloaf://payment-return',
    'payment_method_data[type]': 'card',
    'payment_method_data[card][number]': '4242424242424242',
    'payment_method_data[card][exp_month]': '8',
    'payment_method_data[card][exp_year]': '2049',
    'payment_method_data[card][cvc]': '123',
  });
});

test('the confirmation has a timeout', async () => {
  await expectOrderToOpen(await payByCard());

  expect(fakeApi.getRequests(CONFIRM_ROUTE)[0].timeout).toBe(15_000);
});

test('neither the card nor the client secret reaches the store', async () => {
  declineCard({ code: 'card_declined' });
  const { store } = await payByCard();
  await screen.findByText(/was declined/);

  expect(JSON.stringify(store.getState())).not.toMatch(/4242 ?4242|_secret_/);
});

test('a mistyped number creates no order', async () => {
  await payByCard('4242424242424241');

  await screen.findByText('Check the card number for a typo.');
  expect(fakeApi.getRequests('POST /orders')).toEqual([]);
});

test.each([
  ['card_declined', 'generic_decline', /card was declined/],
  ['card_declined', 'stolen_card', /card was declined/],
  ['card_declined', 'insufficient_funds', /insufficient funds/],
  ['expired_card', null, /card has expired/],
  ['incorrect_cvc', null, /security code isn’t right/],
  ['processing_error', null, /couldn’t process/],
])('decline %s (%s) is explained', async (code, declineCode, expected) => {
  declineCard({ code, decline_code: declineCode });

  await payByCard();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a decline keeps the card details', async () => {
  declineCard({ code: 'incorrect_cvc' });

  await payByCard();

  await screen.findByText('Check this code.');
  expect(screen.getByDisplayValue('4242 4242 4242 4242')).toBeOnTheScreen();
});

test('a sold-out payment is explained', async () => {
  setSyncResult({ status: 'cancelled', cancelReason: 'soldOut' });

  await payByCard();

  expect(
    await screen.findByText('Sold out before your payment completed'),
  ).toBeOnTheScreen();
});

test('a changed cart closes the sheet', async () => {
  fakeApi.fail('POST /orders', 409, {
    code: 'cartChanged',
    details: { items: [] },
  });

  await payByCard();

  await screen.findByText(/Prices or stock have changed/);
  expect(screen.queryByText('Pay and reserve')).toBeNull();
});

test.each([
  [29, 1],
  [35, 0],
])('a window closing in %i minutes has %i warnings', async (minutes, count) => {
  await openSheet(
    buildListing({
      pickupStart: buildInstant(-30),
      pickupEnd: buildInstant(minutes),
    }),
  );

  expect(screen.queryAllByText(/get there in time/)).toHaveLength(count);
});

describe('with no response', () => {
  test.each([
    ['timeOut', CONFIRM_ROUTE, /taking longer than usual/],
    ['disconnect', CONFIRM_ROUTE, /couldn’t reach the payment service/],
    ['timeOut', 'POST /orders', /taking longer than usual/],
  ])('%s on %s offers a retry', async (fault, route, expected) => {
    fakeApi[fault](route);
    setSyncResult(PENDING);

    await payByCard();

    await screen.findByText(expected);
    expect(screen.getByRole('button', { name: 'Retry payment' })).toBeEnabled();
  });

  test('a charged card opens the order', async () => {
    fakeApi.timeOut(CONFIRM_ROUTE);

    await expectOrderToOpen(await payByCard());
  });

  test('a retry does not confirm a paid order again', async () => {
    fakeApi.disconnect(SYNC_ROUTE);
    const context = await payByCard();
    await screen.findByText('Retry payment');
    setSyncResult(PAID);

    await pressButton('Retry payment');

    await expectOrderToOpen(context);
    expect(fakeApi.getRequests(CONFIRM_ROUTE)).toHaveLength(1);
  });

  test('a restart opens the paid order', async () => {
    fakeApi.disconnect(SYNC_ROUTE);
    const earlierContext = await payByCard();
    await screen.findByText('Retry payment');
    screen.unmount();
    setSyncResult(PAID);

    const context = await restartStore(earlierContext);

    await expectOrderToOpen(await renderScreen(CartScreen, { context }));
  });
});
