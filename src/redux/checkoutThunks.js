import { api } from '../api';
import {
  lineRemoved,
  selectCartLines,
  selectCartTotalCents,
} from './cartSlice';
import {
  checkoutEnded,
  checkoutOrderCreated,
  checkoutStarted,
  selectCheckout,
  selectCheckoutOrderId,
  wasOrderPaid,
} from './checkoutSlice';

// Untracked results stay out of the store, and so does the client secret.
const sendMutation = (endpointName, argument) => dispatch =>
  dispatch(
    api.endpoints[endpointName].initiate(argument, { track: false }),
  ).unwrap();

const selectOrderBody = state => ({
  items: selectCartLines(state).map(({ listingId, quantity }) => ({
    listingId,
    quantity,
  })),
  expectedTotalCents: selectCartTotalCents(state),
});

const isCheckoutCurrent = state =>
  JSON.stringify(selectCheckout(state).body) ===
  JSON.stringify(selectOrderBody(state));

const settleCheckout = order => dispatch => {
  if (order.status !== 'pendingPayment') {
    dispatch(checkoutEnded());
  }
  if (wasOrderPaid(order)) {
    order.items.forEach(item => dispatch(lineRemoved(item.listingId)));
  }
  return order;
};

/** Reads the checkout's order from the processor. Resolves null with none. */
export const syncCheckout = () => async (dispatch, getState) => {
  const orderId = selectCheckoutOrderId(getState());
  if (!orderId) {
    return null;
  }
  const order = await dispatch(sendMutation('syncPayment', orderId));
  return dispatch(settleCheckout(order));
};

/** Cancels the checkout's order unless it has been paid meanwhile. */
export const cancelCheckout = () => async dispatch => {
  const order = await dispatch(syncCheckout());
  if (order?.status !== 'pendingPayment') {
    return order;
  }
  const cancelledOrder = await dispatch(sendMutation('cancelOrder', order.id));
  dispatch(checkoutEnded());
  return cancelledOrder;
};

const submitCheckout =
  () =>
  async (dispatch, getState, { flushState }) => {
    await flushState();
    const { idempotencyKey, body } = selectCheckout(getState());
    const { order, payment } = await dispatch(
      sendMutation('createOrder', { idempotencyKey, body }),
    );
    dispatch(checkoutOrderCreated(order.id));
    dispatch(settleCheckout(order));
    // The order id is stored before a card can be charged, so a stored key
    // with no order id is always safe to discard.
    await flushState();
    return { order, payment };
  };

/**
 * Creates the cart's order, or resumes the one that is already pending.
 * Resolves `{order, payment}`; `payment` is null if there is nothing to pay.
 */
export const startCheckout = () => async (dispatch, getState) => {
  const earlierOrder = await dispatch(
    isCheckoutCurrent(getState()) ? syncCheckout() : cancelCheckout(),
  );
  const wasEarlierOrderCharged =
    earlierOrder &&
    (wasOrderPaid(earlierOrder) || earlierOrder.cancelReason === 'soldOut');
  if (wasEarlierOrderCharged) {
    return { order: earlierOrder, payment: null };
  }
  if (!isCheckoutCurrent(getState())) {
    dispatch(checkoutStarted(selectOrderBody(getState())));
  }
  return dispatch(submitCheckout());
};
