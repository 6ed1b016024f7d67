import { createSlice, nanoid } from '@reduxjs/toolkit';

const initialState = { idempotencyKey: null, body: null, orderId: null };

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    checkoutStarted: {
      prepare: body => ({ payload: { idempotencyKey: nanoid(), body } }),
      reducer: (_state, { payload }) => ({ ...payload, orderId: null }),
    },
    checkoutOrderCreated: (state, { payload: orderId }) => {
      state.orderId = orderId;
    },
    checkoutEnded: () => initialState,
  },
  selectors: {
    selectCheckout: state => state,
    selectCheckoutOrderId: state => state.orderId,
  },
});

export const { checkoutEnded, checkoutOrderCreated, checkoutStarted } =
  checkoutSlice.actions;
export const { selectCheckout, selectCheckoutOrderId } =
  checkoutSlice.selectors;

/** @param {import('../api/types').BuyerOrder} order */
export const wasOrderPaid = order =>
  order.timeline.some(event => event.status === 'paid');
