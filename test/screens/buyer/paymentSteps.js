import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listingAdded } from '../../../src/redux/cartSlice';
import CartScreen from '../../../src/screens/buyer/CartScreen';
import {
  buildBuyerOrder,
  buildCheckout,
  buildListing,
} from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';
import { pressButton } from '../../helpers/interactions';

export const CONFIRM_ROUTE = 'POST /v1/payment_intents/{id}/confirm';
export const SYNC_ROUTE = 'POST /orders/{id}/sync-payment';
export const PENDING = { status: 'pendingPayment' };
export const PAID = { status: 'paid' };
export const DECLINED = { status: 'cancelled', cancelReason: 'paymentFailed' };

export const setSyncResult = fields =>
  fakeApi.on(SYNC_ROUTE, buildBuyerOrder(fields));

export const openSheet = async (listing = buildListing()) => {
  fakeApi.onDefault('GET /listings/{id}', listing);
  fakeApi.onDefault('POST /orders', buildCheckout());
  fakeApi.onDefault(CONFIRM_ROUTE, { status: 'succeeded' });
  fakeApi.onDefault(SYNC_ROUTE, buildBuyerOrder(PAID));
  const context = await renderScreen(CartScreen, {
    actions: [listingAdded({ listing, quantity: 2 })],
  });
  await pressButton('Checkout');
  return context;
};

export const payByCard = async (number = '4242424242424242') => {
  const context = await openSheet();
  fireEvent.changeText(screen.getByLabelText('Card number'), number);
  fireEvent.changeText(screen.getByLabelText('Expiry'), '8/49');
  fireEvent.changeText(screen.getByLabelText('Security code'), '123');
  await pressButton('Pay $9.98');
  return context;
};

export const expectOrderToOpen = ({ navigationRef }) =>
  waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'OrderDetail',
      params: { orderId: buildBuyerOrder().id, isNewOrder: true },
    }),
  );
