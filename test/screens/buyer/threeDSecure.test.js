import { act, screen, waitFor } from '@testing-library/react-native';

import { changeAppState, fakeApi } from '../../helpers';
import { pressButton } from '../../helpers/interactions';
import {
  CONFIRM_ROUTE,
  PENDING,
  DECLINED,
  setSyncResult,
  payByCard,
  expectOrderToOpen,
} from './paymentSteps';

const BANK_URL = 'https://bank.test/challenge';

const startAuthentication = async () => {
  fakeApi.on(CONFIRM_ROUTE, {
    status: 'requires_action',
    next_action: { redirect_to_url: { url: BANK_URL } },
  });
  const context = await payByCard();
  await screen.findByText('Confirm with your bank');
  return context;
};

const openReturnLink = ({ services }) =>
  act(async () => services.linking.emitUrl('lastloaf://payment-return?a=b'));

test('opens the bank’s page', async () => {
  const { services } = await startAuthentication();

  expect(services.linking.openUrl).toHaveBeenCalledWith(BANK_URL);
});

test('reads the result on return without confirming again', async () => {
  const context = await startAuthentication();

  await openReturnLink(context);

  await expectOrderToOpen(context);
  expect(fakeApi.getRequests(CONFIRM_ROUTE)).toHaveLength(1);
});

test('reads the result when the app resumes', async () => {
  const context = await startAuthentication();

  await changeAppState('background');
  await changeAppState('active');

  await expectOrderToOpen(context);
});

test('explains a failed verification', async () => {
  const context = await startAuthentication();
  setSyncResult(DECLINED);

  await openReturnLink(context);

  expect(await screen.findByText(/bank didn’t approve/)).toBeOnTheScreen();
});

test('cancels the order for another card', async () => {
  await startAuthentication();
  setSyncResult(PENDING);

  await pressButton('Use another card');

  await waitFor(() =>
    expect(fakeApi.getRequests('POST /orders/{id}/cancel')).toHaveLength(1),
  );
});
